import { parseListMarker } from '../outline/listMarkers.js';

const MAX_STRUCTURED_LINE_SHARE = 0.15;
const MIN_CONVERSATIONAL_WORD_SHARE = 0.012;
const CONVERSATIONAL_WORD_PATTERN = /\b(I|[Ww]e|[Yy]ou|[Ll]et['’]s|[Uu][mh]|[Oo]kay|[Yy]eah)\b/g;

/** Distinguishes an English transcript from pasted notes or prose, which arrive in the same field. */
export const isSpokenText = (text) => {
  const lines = text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  const structuredLines = lines.filter(
    (line) => parseListMarker(line).marker || line.endsWith(':'),
  );
  if (structuredLines.length > MAX_STRUCTURED_LINE_SHARE * lines.length) return false;

  const conversationalCount = text.match(CONVERSATIONAL_WORD_PATTERN)?.length ?? 0;
  return conversationalCount >= MIN_CONVERSATIONAL_WORD_SHARE * text.split(/\s+/).length;
};
