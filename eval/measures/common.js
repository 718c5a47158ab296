import { foldText } from '@pocketcue/relay/cards/common/foldText.js';

/** Removes case, diacritics, whitespace and punctuation. */
export const foldForComparison = (text) => foldText(text).replace(/[^\p{L}\p{N}]/gu, '');

export const computePercent = (numerator, denominator) =>
  denominator ? (100 * numerator) / denominator : null;
