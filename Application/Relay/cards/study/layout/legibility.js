import { meanBy } from 'es-toolkit';
import { NON_FINAL_WORDS } from '../../common/english/functionWords.js';
import { isDictionaryWord } from '../../common/english/lexicon.js';

const MAX_HANDWRITING_CONFIDENCE = 0.93;
const MIN_TEXT_LINE_LENGTH = 10;
const MIN_FORMULA_CONFIDENCE = 0.96;
const MAX_MISSPELLED_SHARE = 0.3;

/** True for a page that OCR was unsure of throughout, as with hasty handwriting. */
export const isHardToRead = ({ lines }) =>
  meanBy(
    lines.filter(({ text }) => text.length >= MIN_TEXT_LINE_LENGTH),
    ({ confidence }) => confidence,
  ) <= MAX_HANDWRITING_CONFIDENCE;

/** Marks the lines of an English `page` that is hard to read, for `isGarbled` to check. */
export const markUncertainLines = (page) =>
  isHardToRead(page)
    ? { ...page, lines: page.lines.map((line) => ({ ...line, isUncertain: true })) }
    : page;

/**
 * True when `text`, read from `lines`, is too likely to be misread to be memorized. Misreadings
 * are never corrected: the nearest dictionary word is often a different one.
 */
export const isGarbled = (text, lines, maxMisspelledShare = MAX_MISSPELLED_SHARE) => {
  if (!lines.some(({ isUncertain }) => isUncertain)) return false;
  // A dangling connective means that the rest of the sentence was not read.
  if (NON_FINAL_WORDS.has(text.match(/ ([a-z]{1,8}) ?\.?$/)?.[1])) return true;

  const words = (text.toLowerCase().match(/[\p{L}\d]+/gu) ?? []).filter((word) =>
    /\p{L}{3}/u.test(word),
  );
  if (words.length === 0 || /[=+]/.test(text)) {
    return lines.some(({ confidence }) => confidence < MIN_FORMULA_CONFIDENCE);
  }
  return words.filter((word) => !isDictionaryWord(word)).length > maxMisspelledShare * words.length;
};
