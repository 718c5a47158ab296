import { createMentionSource, hasLowConfidence } from '../text/mentions.js';

export const createFact = (label, mention, value = mention.text) => ({
  label,
  value,
  lowConfidence: hasLowConfidence(mention),
  source: createMentionSource(mention),
});
