// CJK menus justify short names by spacing out their glyphs, which are then detected one by one.
import { mapInSequence } from '../mapInSequence.js';
import { computeMean } from '../statistics.js';
import {
  countCjkCharacters,
  getConfidence,
  getText,
  getVisibleCharacters,
  isCovered,
} from './recognitions.js';
import { getAspectRatio, getRegionOffset, sliceRegion } from './regions.js';

// In line heights.
const ROW_TOLERANCE = 0.4;
const MAX_ADJACENT_GAP = 0.5;
const MAX_UNPRICED_GAP = 1.2;
const MAX_FRAGMENT_GAP = 3;
const MAX_GLYPH_PAIR_GAP = 8;
const MIN_SPACED_PITCH = 1.1;
const MIN_GLYPH_DISTANCE = 0.3;

const MAX_HEIGHT_RATIO = 1.6;
const MAX_FRAGMENT_LENGTH = 2;
const MIN_CONFIDENCE = 0.9;

const getGap = (left, right) =>
  (getRegionOffset(left.region, right.region).x - (left.region.width + right.region.width) / 2) /
  left.region.height;

const findRightNeighbour = (line, lines) => {
  let nearest = { distance: Infinity };
  for (const other of lines) {
    const { x, y } = getRegionOffset(line.region, other.region);
    if (x > 0 && x < nearest.distance && Math.abs(y) < ROW_TOLERANCE * line.region.height)
      nearest = { other, distance: x };
  }
  return nearest.other;
};

const hasDigit = (line) => line !== undefined && /\d/.test(getText(line));

const countLeadingGlyphs = (line) => countCjkCharacters(getText(line).split(/[\d\p{Sc}]/u)[0]);

const isFragment = (line) =>
  countLeadingGlyphs(line) <= MAX_FRAGMENT_LENGTH ||
  getAspectRatio(line.region) >= MIN_SPACED_PITCH * getVisibleCharacters(line).length;

const getMaxGap = (left, right, following) => {
  const isGlyphPair = left.characters.length + right.characters.length === 2;
  if (isGlyphPair && hasDigit(following) && countLeadingGlyphs(following) === 0)
    return MAX_GLYPH_PAIR_GAP;
  return isFragment(left) && isFragment(right) ? MAX_FRAGMENT_GAP : MAX_ADJACENT_GAP;
};

const canJoin = (left, right, following) => {
  if (!right || hasDigit(left)) return false;
  const heightRatio = left.region.height / right.region.height;
  return (
    Math.min(countLeadingGlyphs(left), countLeadingGlyphs(right)) === 1 &&
    Math.max(heightRatio, 1 / heightRatio) < MAX_HEIGHT_RATIO &&
    getGap(left, right) < getMaxGap(left, right, following)
  );
};

/** Returns the runs of fragments that form one name. Wide gaps count only if a price ends the run. */
const findChains = (lines) => {
  const neighbours = new Map(
    lines.filter(countLeadingGlyphs).map((line) => [line, findRightNeighbour(line, lines)]),
  );
  const links = new Map(
    [...neighbours].filter(([left, right]) => canJoin(left, right, neighbours.get(right))),
  );
  const unvisited = new Set(links.values());
  const heads = [...links.keys()].filter((line) => !unvisited.has(line));
  return heads
    .map((head) => {
      const chain = [head];
      while (unvisited.delete(links.get(chain.at(-1)))) chain.push(links.get(chain.at(-1)));
      return chain;
    })
    .filter((chain) => {
      const isPriced = hasDigit(chain.at(-1)) || hasDigit(neighbours.get(chain.at(-1)));
      const gaps = chain.slice(1).map((line, index) => getGap(chain[index], line));
      return gaps.length > 0 && (isPriced || Math.max(...gaps) < MAX_UNPRICED_GAP);
    });
};

const getJoinedRegion = (chain) => {
  const start = sliceRegion(chain[0].region, 0, 0);
  const end = sliceRegion(chain.at(-1).region, 1, 1);
  return {
    x: (start.x + end.x) / 2,
    y: (start.y + end.y) / 2,
    width: Math.hypot(end.x - start.x, end.y - start.y),
    height: computeMean(chain, ({ region }) => region.height),
    angle: Math.atan2(end.y - start.y, end.x - start.x),
  };
};

/** Concatenates the fragments' characters, without those that overlapping fragments share. */
const concatenateCharacters = (chain, region) => {
  const minDistance = MIN_GLYPH_DISTANCE / getAspectRatio(region);
  const characters = [];
  for (const line of chain) {
    const minPosition = (characters.at(-1)?.position ?? -Infinity) + minDistance;
    for (const character of line.characters) {
      const point = sliceRegion(line.region, character.position, character.position);
      const position = getRegionOffset(region, point).x / region.width + 0.5;
      if (position > minPosition) characters.push({ ...character, position });
    }
  }
  return characters;
};

const removeGlyphSpacing = (characters) =>
  characters.filter(
    ({ text }, index) => text !== ' ' || !countCjkCharacters(characters[index + 1]?.text ?? ''),
  );

const joinChain = async (chain, recognizeRegion) => {
  const region = getJoinedRegion(chain);
  const concatenated = { characters: concatenateCharacters(chain, region) };
  // The whole row gives the model context, and holds any glyph that the detector missed.
  const whole = await recognizeRegion(region);
  const isWholeBetter =
    getConfidence(whole) >= MIN_CONFIDENCE &&
    getVisibleCharacters(whole).length >= getVisibleCharacters(concatenated).length;
  return {
    region,
    characters: removeGlyphSpacing((isWholeBetter ? whole : concatenated).characters),
  };
};

export const joinSpacedGlyphs = async (recognitions, recognizeRegion) => {
  const chains = findChains(
    recognitions.filter((line) => !line.isVertical && line.characters.length > 0),
  );
  const fragments = new Set(chains.flat());
  const joined = await mapInSequence(chains, (chain) => joinChain(chain, recognizeRegion));
  const others = recognitions.filter(
    (line) => !fragments.has(line) && !(line.isVertical && isCovered(line.region, joined)),
  );
  return [...others, ...joined];
};
