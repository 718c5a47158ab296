import { measureFoodShare } from './lexicon/measureFoodShare.js';

const IDEOGRAPH = /^[\u3040-\u9fff]$/;

/** Replaces a doubtful ideograph with one of OCR's runners-up where that forms a food word. */
export const correctMisreadings = (line, language) => {
  let { text } = line;
  for (const { index, characters } of line.alternatives ?? []) {
    if (!IDEOGRAPH.test(text[index])) continue;
    for (const character of characters.filter((candidate) => IDEOGRAPH.test(candidate))) {
      const candidate = text.slice(0, index) + character + text.slice(index + 1);
      if (measureFoodShare(candidate, language) > measureFoodShare(text, language))
        text = candidate;
    }
  }
  return { ...line, text };
};
