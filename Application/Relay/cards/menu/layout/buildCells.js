import { minBy } from 'es-toolkit';
import { mergeBoxes } from '../../common/source.js';
import { recognizeHeading } from '../lexicon/recognizeHeading.js';
import {
  ADD_ON,
  CHOICE_HEADING,
  DAY_PREFIX,
  DIET_CODE,
  NOTICE_PATTERNS,
  TIME_RANGE,
} from '../vocabulary.js';
import {
  createCellSearch,
  extendBox,
  getCenterX,
  getRight,
  isSameRow,
  sortLeftToRight,
} from './geometry.js';
import { orientLines } from './orientLines.js';
import { scoreProse } from './scoreProse.js';
import { isSizeLabel, splitLine } from './splitLine.js';
import { splitLeadingNumbers } from './splitLeadingNumbers.js';
import { measureStyle } from './textStyle.js';

// In multiples of the text height.
const MAX_LETTER_SPACING = 9;
const MAX_WORD_SPACING = 0.35;
const MAX_IDEOGRAPH_SPACING = 0.9;
const MAX_FRAGMENT_COUNT = 12;

const IDEOGRAPHS = /^[\u3040-\u9fff]{2,10}$/;
const BULLET = /^[^\p{L}\p{N}("“„«'‘（【[&+]+|^[+«] (?=\p{Lu})/u;
const ITEM_NUMBER =
  /^(?:(?:no\.? ?|#)?[a-z]{0,2}\d{1,3}[a-z]? ?(?:[.)、:]|[-–] )(?!\d)|[a-z]{1,2}\d{1,3} |0\d{1,2}(?= |\p{Lo})|[①-⑳])\s*/iu;

const isSingleCharacter = (cell) => /^\P{L}?\p{Lo}\P{L}?$/u.test(cell.text) && !cell.prices;

const findNextInRow = (cell, searchCells) =>
  minBy(
    searchCells(extendBox(cell, { right: MAX_LETTER_SPACING })).filter(
      (other) => getCenterX(other) > getRight(cell) && isSameRow(cell, other),
    ),
    (other) => other.box.x,
  );

const isSamePhrase = (cell, next) => {
  if (cell.prices || next.prices || cell.lines[0] === next.lines[0]) return false;
  const heights = [cell.box.height, next.box.height];
  if (Math.max(...heights) > 1.6 * Math.min(...heights)) return false;

  const gap = (next.box.x - getRight(cell)) / cell.box.height;
  if (isSingleCharacter(cell) && isSingleCharacter(next)) return true;
  if (isSingleCharacter(cell) || isSingleCharacter(next))
    return gap < (isSingleCharacter(cell) && next.text.length <= 3 ? MAX_LETTER_SPACING : 2);
  if (IDEOGRAPHS.test(cell.text + next.text)) return gap < MAX_IDEOGRAPH_SPACING;
  return Math.abs(gap) < MAX_WORD_SPACING && /^[\p{Ll}\p{Lu}&(]/u.test(next.text);
};

/** Joins the pieces of a phrase that was detected word by word or character by character. */
const joinFragments = (cells) => {
  const searchCells = createCellSearch(cells);
  const joined = new Set();
  return sortLeftToRight(cells).flatMap((cell) => {
    if (joined.has(cell)) return [];
    const fragments = [cell];
    while (fragments.length < MAX_FRAGMENT_COUNT) {
      const next = findNextInRow(fragments.at(-1), searchCells);
      if (!next || joined.has(next) || !isSamePhrase(fragments.at(-1), next)) break;
      joined.add(next);
      fragments.push(next);
    }
    return {
      ...cell,
      text: fragments.map(({ text }) => text).join(fragments.some(isSingleCharacter) ? '' : ' '),
      box: mergeBoxes(fragments.map(({ box }) => box)),
      lines: fragments.flatMap(({ lines }) => lines),
    };
  });
};

const isIcon = ({ text, prices }) =>
  !prices &&
  (DIET_CODE.test(text.replace(/\P{L}/gu, ''))
    ? text.length < 6
    : !/\p{Lo}|\p{L}.?\p{L}|\d{4}/u.test(text));

const isNotice = ({ text, lines: [line] }) =>
  line.isLegend || line.hasTimeRange || NOTICE_PATTERNS.some((pattern) => pattern.test(text));

const describeText = (cell, language) => {
  const unbulleted = cell.text.replace(DAY_PREFIX, '').replace(BULLET, '');
  const text = unbulleted.replace(ITEM_NUMBER, '') || unbulleted;
  const style = measureStyle(cell, text);
  return {
    ...cell,
    text,
    isOption: cell.isOption || isSizeLabel(text) || ADD_ON.test(text.slice(0, 14)),
    hasBullet: unbulleted !== cell.text,
    hasItemNumber: text !== unbulleted,
    style,
    proseScore: scoreProse(text, style),
    heading: CHOICE_HEADING.test(text) ? { isChoice: true } : recognizeHeading(text, language),
    isNotice: isNotice(cell),
  };
};

/** Converts a page to text cells, which have a `style`, and price cells, which have `prices`. */
export const buildCells = (page, convention) => {
  const fragments = orientLines(page).flatMap((line) =>
    splitLine({ ...line, hasTimeRange: TIME_RANGE.test(line.text) }, convention),
  );
  return splitLeadingNumbers(
    joinFragments(fragments.filter((cell) => !isIcon(cell))),
    convention,
  ).map((cell) => (cell.prices ? cell : describeText(cell, page.language)));
};
