// Combines PP-OCR's recognition of a line (primary) with Tesseract's (secondary).
import { joinCharacters, matchCharacters } from '../textLines.js';
import { getConfidence, getText } from './recognitions.js';
import { getAspectRatio, sliceRegion } from './regions.js';

const MIN_NUMBER_CONFIDENCE = 0.9;
const MIN_WORD_CONFIDENCE = 0.95;
const NUMBER_PATTERN = /\p{Nd}(?:[.,:/-]?\p{Nd})*/gu;

// In line heights.
const GLYPH_RADIUS = 0.2;
const NUMBER_CROP_MARGIN = 0.5;

/** Returns the runs of PP-OCR's characters that stand whatever Tesseract returns. */
export const findRetainedRuns = (primary, script) =>
  matchCharacters(primary.characters, script.retainedPattern).filter(
    (characters) =>
      getConfidence({ characters }) >=
      (/\p{L}/u.test(characters[0].text) ? MIN_WORD_CONFIDENCE : MIN_NUMBER_CONFIDENCE),
  );

const isWithinRun = ({ position }, run, margin) =>
  position >= run[0].position - margin && position <= run.at(-1).position + margin;

/** Tesseract invents plausible numbers, so one counts only if PP-OCR finds it there too. */
const findUnconfirmedDigits = async ({ region, characters }, runs, recognizeRegion) => {
  const margin = NUMBER_CROP_MARGIN / getAspectRatio(region);
  const isConfirmed = async (number) => {
    if (runs.some((run) => number.some((digit) => isWithinRun(digit, run, margin)))) return false;
    const slice = sliceRegion(region, number[0].position - margin, number.at(-1).position + margin);
    return getText(await recognizeRegion(slice))
      .match(NUMBER_PATTERN)
      ?.includes(joinCharacters(number));
  };

  const digits = [];
  for (const number of matchCharacters(characters, NUMBER_PATTERN)) {
    if (!(await isConfirmed(number))) digits.push(...number);
  }
  return new Set(digits);
};

/** Returns Tesseract's characters, with PP-OCR's numbers and Latin words in their places. */
export const mergeRecognitions = async (primary, secondary, script, recognizeRegion) => {
  const runs = findRetainedRuns(primary, script);
  const unconfirmedDigits = await findUnconfirmedDigits(secondary, runs, recognizeRegion);
  // A unit such as "원" touches its number, so letters get no margin beside a digit.
  const getMargin = ({ text }, run) =>
    /\p{L}/u.test(text) && /\d/.test(run.at(-1).text)
      ? 0
      : GLYPH_RADIUS / getAspectRatio(primary.region);
  const merged = secondary.characters.filter(
    (character) =>
      !unconfirmedDigits.has(character) &&
      !/\p{Sc}/u.test(character.text) &&
      !runs.some((run) => isWithinRun(character, run, getMargin(character, run))),
  );

  for (const run of runs) {
    const index = merged.findLastIndex(({ position }) => position < run[0].position) + 1;
    const separator = merged[index - 1]?.text === '(' ? [] : [{ ...run[0], text: ' ' }];
    merged.splice(index, 0, ...separator, ...run);
  }
  return merged;
};
