import { tokenizeText } from './lexicon/tokenizeText.js';

const IDEOGRAPH = /^[\u3040-\u9fff]$/;

const findTerm = (text, character, language) =>
  tokenizeText(text, language).find((token) => token.entry && token.text.includes(character));

/**
 * Replaces a doubtful ideograph that the lexicon does not know with one of OCR's alternatives, where
 * that completes a food word of two or more characters.
 */
export const correctMisreadings = (line, language) => {
  let { text } = line;
  for (const { index, characters } of line.alternatives ?? []) {
    if (!IDEOGRAPH.test(text[index]) || findTerm(text, text[index], language)) continue;
    const correctedText = characters
      .filter((character) => IDEOGRAPH.test(character))
      .map((character) => text.slice(0, index) + character + text.slice(index + 1))
      .find((candidate) => findTerm(candidate, candidate[index], language)?.text.length > 1);
    text = correctedText ?? text;
  }
  return { ...line, text, isCorrected: text !== line.text };
};
