import { createSource } from '../../common/source.js';
import { selectSpans } from './sentences.js';

const MIN_OCR_CONFIDENCE = 0.85;
const CONTEXT_LENGTH = 120;
const CLAUSE_SEPARATOR_PATTERN = /[,;] (?!the |you |to )| (?:oder|or net) /;

/** A mention is `{sentence, index, text}`: a substring of a sentence. */
export const getEndIndex = ({ index, text }) => index + text.length;

export const getMentionLines = (mention) =>
  selectSpans(mention.sentence.spans, mention.index, getEndIndex(mention)).map(({ line }) => line);

export const createMentionSource = (mention) => {
  const lines = getMentionLines(mention);
  const { text, spans } = mention.sentence;
  // A line of pasted text can be a whole paragraph.
  const isPastedParagraph = lines.some(
    (line) => line.offset !== undefined && line.text.length > text.length,
  );
  return isPastedParagraph
    ? { quote: text, offset: spans[0].line.offset - spans[0].start }
    : createSource(lines);
};

export const hasLowConfidence = (mention) =>
  getMentionLines(mention).some(({ confidence }) => confidence < MIN_OCR_CONFIDENCE);

/** Returns the folded text of the sentence before `mention`, at most `length` long. */
export const getTextBefore = ({ sentence, index }, length = CONTEXT_LENGTH) =>
  sentence.foldedText.slice(Math.max(0, index - length), index);

/** Returns the folded text of the sentence after `mention`, at most `length` long. */
export const getTextAfter = (mention, length = CONTEXT_LENGTH) =>
  mention.sentence.foldedText.slice(getEndIndex(mention), getEndIndex(mention) + length);

export const splitClauses = (foldedText) => foldedText.split(CLAUSE_SEPARATOR_PATTERN);

/** Applies `findMatches(text)` to each sentence and returns the matches as mentions. */
export const findMentions = (sentences, findMatches) =>
  sentences.flatMap((sentence) =>
    findMatches(sentence.text).map((match) => ({ ...match, sentence })),
  );

export const findPatternMentions = (sentences, pattern) =>
  findMentions(
    sentences.filter(({ text }) => text.search(pattern) !== -1),
    (text) => [...text.matchAll(pattern)].map((match) => ({ index: match.index, text: match[0] })),
  );

/** Returns the first occurrence of `text` in `sentence` as a mention. */
export const createMention = (sentence, text = sentence.text) => ({
  sentence,
  index: sentence.text.indexOf(text),
  text,
});
