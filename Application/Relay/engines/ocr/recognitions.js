// A recognition is `{region, characters}`: what a recognizer returned for one region.
import { sumBy } from 'es-toolkit';
import { countMatches } from '../../cards/common/countMatches.js';
import { computeMean } from '../statistics.js';
import { joinCharacters } from '../textLines.js';
import { computeCoverage, getAspectRatio } from './regions.js';

const CJK_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/gu;
const MIN_LEGIBLE_CONFIDENCE = 0.82;
// Brush-written Japanese scores low, and no other script is mistaken for hiragana.
const HIRAGANA_WORD_PATTERN = /\p{sc=Hiragana}{2}/u;
const MIN_HIRAGANA_CONFIDENCE = 0.6;
// The recognizer skips glyphs that are not in its alphabet, which leaves a line nearly empty.
const MIN_CHARACTERS_PER_LINE_HEIGHT = 0.35;
const MIN_WORD_ASPECT_RATIO = 1.8;
const MIN_COVERAGE = 0.45;

export const getText = ({ characters }) => joinCharacters(characters);

export const getVisibleCharacters = ({ characters }) =>
  characters.filter(({ text }) => text.trim());

export const getConfidence = (recognition) =>
  computeMean(getVisibleCharacters(recognition), ({ confidence }) => confidence);

/** Scores competing recognitions of the same pixels: more and surer characters are better. */
export const computeScore = (recognition) =>
  sumBy(getVisibleCharacters(recognition), ({ confidence }) => confidence ** 4);

export const countCjkCharacters = (text) => countMatches(text, CJK_PATTERN);

export const isLegible = (recognition) =>
  getConfidence(recognition) >=
    (HIRAGANA_WORD_PATTERN.test(getText(recognition))
      ? MIN_HIRAGANA_CONFIDENCE
      : MIN_LEGIBLE_CONFIDENCE) &&
  recognition.characters.length >=
    MIN_CHARACTERS_PER_LINE_HEIGHT * getAspectRatio(recognition.region);

/** True for a region that holds words, as opposed to a number, a symbol or an ornament. */
export const holdsWords = (recognition) => {
  const aspectRatio = getAspectRatio(recognition.region);
  const isNumeric = countMatches(getText(recognition), /[\d\p{P}\p{S}]/gu) >= aspectRatio;
  const letterCount = countMatches(getText(recognition), /\p{L}/gu);
  return aspectRatio >= MIN_WORD_ASPECT_RATIO && (!isNumeric || letterCount > aspectRatio);
};

/** Returns the longest stretch of the region that gave no character, in line heights. */
export const getLongestGap = ({ region, characters }) => {
  const positions = [0, ...characters.map(({ position }) => position), 1];
  const gaps = positions.slice(1).map((position, index) => position - positions[index]);
  return Math.max(...gaps) * getAspectRatio(region);
};

export const isCovered = (region, recognitions) =>
  sumBy(recognitions, (cover) => computeCoverage(region, cover.region)) >= MIN_COVERAGE;
