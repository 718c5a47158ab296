import { foldText } from '../../common/foldText.js';
import { createMentionSource, hasLowConfidence } from '../text/mentions.js';

export const createFact = (label, mention, value = mention.text) => ({
  label,
  value,
  lowConfidence: Boolean(mention.lowConfidence) || hasLowConfidence(mention),
  source: createMentionSource(mention),
});

/** Removes case, accents, spaces and punctuation, so that spellings of one value are equal. */
export const getComparisonKey = (text) => foldText(text).replace(/[^\p{L}\d]/gu, '');
