import { computeMean } from '../statistics.js';
import { getSourceBox, joinCharacters, sortLines, splitIntoCells } from '../textLines.js';
import { createUprightFrame } from './createUprightFrame.js';
import { cropLine } from './cropRegion.js';
import { measureStrokeWidth } from './ink.js';
import { countCjkCharacters } from './recognitions.js';
import { alignRegion, getAspectRatio, getCorners, sliceRegion } from './regions.js';

// Lengths in line heights.
const LATIN_GLYPH_RADIUS = 0.25;
const CJK_GLYPH_RADIUS = 0.4;
const REGION_PADDING = 0.15;
const EDGE_SNAP_DISTANCE = 0.7;

const getGlyphRadius = ({ text }) =>
  countCjkCharacters(text) > 0 ? CJK_GLYPH_RADIUS : LATIN_GLYPH_RADIUS;

/** Returns the part of `region` that holds `characters`. Its own ends are the more exact. */
const getSpan = (region, characters) => {
  const length = getAspectRatio(region);
  const padding = Math.min(REGION_PADDING, length / 4);
  const start = characters[0].position * length - getGlyphRadius(characters[0]);
  const end = characters.at(-1).position * length + getGlyphRadius(characters.at(-1));
  return sliceRegion(
    region,
    (start < EDGE_SNAP_DISTANCE ? padding : start) / length,
    (end > length - EDGE_SNAP_DISTANCE ? length - padding : end) / length,
  );
};

const getStrokeWidth = (bitmap, region) => {
  const crop = cropLine(bitmap, region);
  return (measureStrokeWidth(crop) * region.height) / crop.height;
};

/** Lists the runners-up for doubtful characters, by their index in the line's text. */
const listAlternatives = (cell) => {
  const alternatives = [];
  let index = 0;
  for (const word of cell) {
    for (const character of word) {
      if (character.alternatives?.length > 0)
        alternatives.push({ index, characters: character.alternatives });
      index += character.text.length;
    }
    index += 1;
  }
  return alternatives;
};

/** Converts recognitions to the `{width, height, lines}` of a page whose rows run at `angle`. */
export const buildLines = (recognitions, { bitmap, angle, pageNumber }) => {
  const regions = recognitions.map(({ region }) => alignRegion(region, angle));
  const frame = createUprightFrame(bitmap, regions, angle);

  const buildWord = (region, characters) => {
    const span = getSpan(region, characters);
    const { x, width } = frame.getBox(alignRegion(span, angle));
    return {
      text: joinCharacters(characters),
      x,
      width,
      strokeWidth: getStrokeWidth(bitmap, span),
    };
  };

  const buildLine = ({ region, isVertical }, cell) => {
    const span = getSpan(region, cell.flat());
    return {
      text: cell.map(joinCharacters).join(' '),
      confidence: computeMean(cell.flat(), ({ confidence }) => confidence),
      pageNumber,
      box: frame.getBox(alignRegion(span, angle)),
      sourceBox: getSourceBox(getCorners(span), bitmap),
      words: cell.map((characters) => buildWord(region, characters)),
      alternatives: listAlternatives(cell),
      strokeWidth: getStrokeWidth(bitmap, span),
      ...(isVertical && { isVertical }),
    };
  };

  const lines = recognitions.flatMap((recognition) =>
    splitIntoCells(recognition.characters).map((cell) => buildLine(recognition, cell)),
  );
  return { width: frame.width, height: frame.height, lines: sortLines(lines) };
};
