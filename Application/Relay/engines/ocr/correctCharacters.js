import { computeMedian } from '../statistics.js';
import { matchCharacters } from '../textLines.js';
import { getAspectRatio } from './regions.js';

// Distances between character centres, in line heights.
const MIN_DIGIT_GAP = 0.7;
const MIN_GLYPH_GAP = 1.2;
const MIN_GAP_TO_PITCH_RATIO = 1.8;

const LETTER_O_IN_NUMBER_PATTERN = /(?<=(?<![\p{L}\d])\d{1,6}[.,]?)[Oo]{1,3}(?![\p{sc=Latin}'’])/gu;

// Tesseract confuses the small marks above Thai letters, giving sequences that Thai does not use.
const THAI_CORRECTIONS = [
  // MAI HAN-AKAT before MO MA or a vowel is the tone mark MAI THO, except in Pali loanwords.
  [/\u0e31(?=ม(?![ผพภปมห])|[อา])/gu, '\u0e49'],
  // A doubled tone mark before SARA AA stands for the ring of SARA AM.
  [/(?<=\u0e49)\u0e49(?=า)/gu, '\u0e4d'],
];

/** Restores the spaces that the recognizer omits between neighbouring cells, as in "7,409,40". */
const insertSpaces = (characters, region) => {
  const getGap = (index) =>
    (characters[index + 1].position - characters[index].position) * getAspectRatio(region);
  const gaps = characters.slice(1).map((_, index) => getGap(index));
  const pitch = computeMedian(gaps, (gap) => gap);

  return characters.flatMap((character, index) => {
    const isBetweenDigits = /^\d\d$/.test(character.text + characters[index + 1]?.text);
    const minGap = Math.max(
      isBetweenDigits ? MIN_DIGIT_GAP : MIN_GLYPH_GAP,
      MIN_GAP_TO_PITCH_RATIO * pitch,
    );
    return gaps[index] > minGap ? [character, { ...character, text: ' ' }] : [character];
  });
};

const replaceCharacters = (characters, pattern, text) => {
  const matches = new Set(matchCharacters(characters, pattern).flat());
  return characters.flatMap((character) =>
    matches.has(character)
      ? Array.from(text, (letter) => ({ ...character, text: letter }))
      : character,
  );
};

/** Corrects the systematic errors in PP-OCR's characters for `region`. */
export const correctCharacters = (characters, region) =>
  insertSpaces(replaceCharacters(characters, LETTER_O_IN_NUMBER_PATTERN, '0'), region);

/** PP-OCR prefers "i" to the Turkish "ı". Where it hesitates, vowel harmony decides. */
export const restoreDotlessI = (characters) => {
  let followsBackVowel = false;
  return characters.map((character) => {
    const isDotless =
      character.text === 'i' && followsBackVowel && character.alternatives?.includes('ı');
    const text = isDotless ? 'ı' : character.text;
    if (/[aeıioöuü\P{L}]/iu.test(text)) followsBackVowel = /[aıAI]/.test(text);
    return { ...character, text };
  });
};

export const correctThaiMarks = (characters) =>
  THAI_CORRECTIONS.reduce(
    (result, [pattern, text]) => replaceCharacters(result, pattern, text),
    characters,
  );
