import { parseListMarker } from '../outline/listMarkers.js';

const MAX_STRUCTURED_LINE_SHARE = 0.15;
const MIN_GLOSSARY_ENTRY_COUNT = 4;
const MIN_GLOSSARY_LINE_SHARE = 0.6;
const MIN_CONVERSATIONAL_WORD_SHARE = 0.012;
const CONVERSATIONAL_WORD_PATTERN =
  /\b(I(?=['’ ][a-z])|[Ww]e|[Yy]ou|[Ll]et['’]s|[Uu][mh]|[Oo]kay|[Yy]eah)\b/g;
// Only a recognizer ends a sentence on an article, or a line of prose on a comma before a capital.
const RECOGNIZER_PUNCTUATION_PATTERN =
  / (the|an|of|and|your|our|will)\.\s|\.\sBy \S+\.|,(?<=.{60})\n[A-Z][a-z]/;
const LABEL_PATTERN = /^([\p{L} '-]{2,40}?)(?::| [-–—]) (?!I\b|We\b|Can\b)/u;

// Speaker labels repeat; the terms of a glossary do not.
const isGlossary = (lines) => {
  const labels = new Set(lines.flatMap((line) => line.match(LABEL_PATTERN)?.[1] ?? []));
  return labels.size >= Math.max(MIN_GLOSSARY_ENTRY_COUNT, MIN_GLOSSARY_LINE_SHARE * lines.length);
};

const isStructuredLine = (line) => parseListMarker(line).marker || /:$| = /.test(line);

/** Distinguishes an English transcript from pasted notes or prose, which arrive in the same field. */
export const isSpokenText = (text) => {
  const lines = text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  const structuredCount = lines.filter(isStructuredLine).length;
  if (structuredCount > MAX_STRUCTURED_LINE_SHARE * lines.length || isGlossary(lines)) return false;
  if (RECOGNIZER_PUNCTUATION_PATTERN.test(text) && !text.includes('\n\n')) return true;

  const conversationalCount = text.match(CONVERSATIONAL_WORD_PATTERN)?.length ?? 0;
  return conversationalCount >= MIN_CONVERSATIONAL_WORD_SHARE * text.split(/\s+/).length;
};
