import { sumBy } from 'es-toolkit';
import { countMatches } from '../../common/countMatches.js';
import { computeShare } from '../collections.js';
import { CONNECTOR } from '../vocabulary.js';

const WIDE_CHARACTER = /[\u2e80-\u9fff\uac00-\ud7af\uf900-\ufaff\uff01-\uff60\uffe0-\uffe6]/;

// Approximate advance widths in ems; the first match applies.
const GLYPH_WIDTHS = [
  [WIDE_CHARACTER, 1],
  [/\p{M}/u, 0],
  [/[iljI.,:;'’!| \t]/, 0.27],
  [/[tfr()/-]/, 0.35],
  [/[mwMW]/, 0.82],
  [/[\p{Lu}&]/u, 0.65],
];
const DEFAULT_GLYPH_WIDTH = 0.54;
const SIZE_FACTOR = 0.5;
const STROKE_FACTOR = 0.7;
const MIN_PROMINENCE_STEP = 0.17;
const SIZE_TOLERANCE = 0.21;
const WEIGHT_TOLERANCE = 0.13;

export const getGlyphWidth = (character) =>
  GLYPH_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_GLYPH_WIDTH;

export const isLatinText = (text) =>
  countMatches(text, /\p{Script=Latin}/gu) > 8 * countMatches(text, /[^\P{L}\p{Script=Latin}]/gu);

/** Classifies the opening words, since a description can follow the name on one line. */
const getLetterCase = (text) => {
  if (countMatches(text, /\p{Lo}/gu) > 1) return 'none';
  const [opening] = text.split(/(?<=\p{L}{3}) ?[(–—:|]| - /u);
  const allWords = opening.match(/(?<![\d\p{L}])\p{L}[\p{L}'’-]+/gu) ?? [];
  const words = allWords.filter((word) => !CONNECTOR.test(word)).slice(0, 5);
  if (allWords.length === 0) return /\p{Lu}/u.test(opening) ? 'capitalized' : 'lower';
  if (/^\p{Ll}{2}/u.test(allWords[0])) return 'lower';

  // An abbreviation such as BLT is upper case in any style.
  if (allWords.length === 1 && /^\p{Lu}{3}$/u.test(allWords[0])) return 'abbreviation';

  const isUpper = (word) => /^\p{Lu}['’]?\p{Lu}/u.test(word);
  if (/^\p{Lu}{4}/u.test(allWords[0]) || computeShare(allWords, isUpper) > 0.6) return 'upper';
  if (words.length < 2) return 'capitalized';
  return computeShare(words.slice(1), (word) => /^\p{Lu}/u.test(word)) >= 0.5
    ? 'title'
    : 'sentence';
};

// The box height varies with ascenders and the width with letter spacing, so both contribute.
const estimateFontSize = ({ text, box }, letterCase) => {
  const emWidth = box.width / (sumBy([...text], getGlyphWidth) || 1);
  if (letterCase === 'none') return Math.sqrt(box.height * Math.min(emWidth, 0.9 * box.height));
  return box.height ** 0.35 * emWidth ** 0.65;
};

/** `wording` is the text of `cell` without its bullet or item number. */
export const measureStyle = (cell, wording) => {
  const letterCase = getLetterCase(wording);
  const isPlainText = cell.lines[0].offset !== undefined;
  return {
    letterCase,
    isLatin: isLatinText(wording),
    strokeWidth: cell.lines[0].strokeWidth,
    size: isPlainText ? cell.box.height : estimateFontSize(cell, letterCase),
  };
};

const CASE_PROMINENCE = { upper: 3, title: 2, capitalized: 1.5, sentence: 1, lower: 0 };

/** Positive when the letter case of `a` is the more prominent; 0 when they may be equal. */
export const compareCase = (a, b) => {
  const difference = CASE_PROMINENCE[a.style.letterCase] - CASE_PROMINENCE[b.style.letterCase];
  return Math.abs(difference) >= 1 ? Math.sign(difference) : 0;
};

const compareSize = (a, b) => Math.log(a.style.size / b.style.size);

/**
 * The logarithm of the ratio of two cells' visual weight; positive when `a` is larger or bolder.
 * Only OCR lines have a stroke width.
 */
export const compareWeight = (a, b) => {
  const sizeRatio = compareSize(a, b);
  if (!a.style.strokeWidth || !b.style.strokeWidth) return sizeRatio;
  return (
    SIZE_FACTOR * sizeRatio + STROKE_FACTOR * Math.log(a.style.strokeWidth / b.style.strokeWidth)
  );
};

export const hasSameStyle = (a, b) =>
  a.style.isLatin === b.style.isLatin &&
  compareCase(a, b) === 0 &&
  Math.abs(compareSize(a, b)) < SIZE_TOLERANCE &&
  Math.abs(compareWeight(a, b)) < WEIGHT_TOLERANCE;

export const isMoreProminent = (a, b) =>
  Math.max(compareSize(a, b), compareWeight(a, b)) > MIN_PROMINENCE_STEP ||
  (a.style.letterCase === 'upper' &&
    compareCase(a, b) > 0 &&
    compareWeight(a, b) > -WEIGHT_TOLERANCE);
