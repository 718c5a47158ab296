import { createSource } from '../../common/source.js';
import { selectSpans } from './sentences.js';

const MIN_OCR_CONFIDENCE = 0.85;

/** A mention is `{sentence, index, text}`: a substring of a sentence. */
export const getMentionLines = ({ sentence, index, text }) =>
  selectSpans(sentence.spans, index, index + text.length).map(({ line }) => line);

export const createMentionSource = (mention) => {
  const lines = getMentionLines(mention);
  const lineText = lines.map(({ text }) => text).join(' ');
  // A line of pasted text can be a whole paragraph.
  const { text: sentenceText, spans } = mention.sentence;
  if (lineText.length <= sentenceText.length || lines[0].offset === undefined)
    return createSource(lines);
  return { quote: sentenceText, offset: spans[0].line.offset - spans[0].start };
};

/** Applies `findMatches(text)` to each sentence and returns the matches as mentions. */
export const findMentions = (sentences, findMatches) =>
  sentences.flatMap((sentence) =>
    findMatches(sentence.text).map((match) => ({ ...match, sentence })),
  );

export const getTextBefore = ({ sentence, index }, length) =>
  sentence.foldedText.slice(Math.max(0, index - length), index);

export const getTextAfter = ({ sentence, index, text }, length) =>
  sentence.foldedText.slice(index + text.length, index + text.length + length);

export const hasLowConfidence = (mention) =>
  getMentionLines(mention).some(({ confidence }) => confidence < MIN_OCR_CONFIDENCE);

export const findPatternMentions = (sentences, pattern) =>
  findMentions(sentences, (text) =>
    [...text.matchAll(pattern)].map((match) => ({ index: match.index, text: match[0] })),
  );

export const createSentenceMention = (sentence) => ({ sentence, index: 0, text: sentence.text });
