import { recognizeHeading } from '../lexicon/recognizeHeading.js';
import {
  ADD_ON,
  ALLERGEN_LABEL,
  CHOICE_HEADING,
  DAY_PREFIX,
  DIET_CODE,
  NOTICE_PATTERNS,
  TIME_RANGE,
} from '../vocabulary.js';
import { joinFragments } from './joinFragments.js';
import { orientLines } from './orientLines.js';
import { scoreProse } from './scoreProse.js';
import { isSizeLabel, splitLine } from './splitLine.js';
import { splitLeadingNumbers } from './splitLeadingNumbers.js';
import { measureStyle } from './textStyle.js';

const BULLET = /^[^\p{L}\p{N}("“„«'‘（【[&+]+|^[+«] (?=\p{Lu})/u;
const ITEM_NUMBER =
  /^(?:(?:no\.? ?|#)?[a-z]{0,2}\d{1,3}[a-z]? ?(?:[.)、:]|[-–] )(?!\d)|[a-z]{1,2}\d{1,3} |0\d{1,2}(?= |\p{Lo})|[①-⑳])\s*/iu;

const isIcon = ({ text, prices }) =>
  !prices &&
  (DIET_CODE.test(text.replace(/\P{L}/gu, ''))
    ? text.length < 6
    : !/\p{Lo}|\p{L}.?\p{L}|\d{4}/u.test(text));

const isNotice = ({ text, lines: [line] }) =>
  line.isLegend ||
  line.hasTimeRange ||
  NOTICE_PATTERNS.some((pattern) => pattern.test(text.replace(ALLERGEN_LABEL, '')));

/** A size, a surcharge or an allergen list always belongs to the dish above it. */
const isOption = (text) =>
  isSizeLabel(text) || ADD_ON.test(text.split(' ', 2).join(' ')) || ALLERGEN_LABEL.test(text);

const describeText = (cell, language) => {
  const unbulleted = cell.text.replace(DAY_PREFIX, '').replace(BULLET, '');
  const text = unbulleted.replace(ITEM_NUMBER, '') || unbulleted;
  const style = measureStyle(cell, text);
  return {
    ...cell,
    text,
    isOption: cell.isOption || isOption(text),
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
  const cells = splitLeadingNumbers(
    joinFragments(fragments.filter((cell) => !isIcon(cell))),
    convention,
  );
  return cells.map((cell) => (cell.prices ? cell : describeText(cell, page.language)));
};
