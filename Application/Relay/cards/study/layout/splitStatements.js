import { foldPreservingIndexes, foldText } from '../../common/foldText.js';
import { createBlockSource } from '../../common/outline/blocks.js';
import { splitSentences } from '../../common/phrases.js';
import {
  CROSS_REFERENCE_PATTERN,
  DISCOURSE_LABEL_PATTERN,
  EXAMPLE_LABEL_PATTERN,
} from '../vocabulary/noise.js';
import { isGarbled } from './legibility.js';

const MAX_STATEMENT_LENGTH = 600;
// A run-in heading such as "Ionic Bonds." is not a sentence of its own.
const RUN_IN_HEADING_PATTERN = /^\p{Lu}\S{1,30}(?: (?:of|for|and|[\p{Lu}\d]\S{0,30})){0,3}\.$/u;

const removeDiscourseLabel = (text) =>
  text.slice(foldPreservingIndexes(text).match(DISCOURSE_LABEL_PATTERN)?.[0].length);

/** Returns the legible sentences of `block` as `{text, source}`, without examples. */
export const splitStatements = (block) => {
  const sentences = splitSentences(block.text);
  if (sentences.length > 1 && RUN_IN_HEADING_PATTERN.test(sentences[0].text)) {
    sentences.splice(0, 2, { text: `${sentences[0].text} ${sentences[1].text}`, index: 0 });
  }
  return sentences
    .filter(({ text }) => text.length <= MAX_STATEMENT_LENGTH && /[\p{L}\p{N}]/u.test(text))
    .filter(
      ({ text }) => !EXAMPLE_LABEL_PATTERN.test(foldText(text)) && !isGarbled(text, block.lines),
    )
    .map((sentence) => ({
      text: removeDiscourseLabel(sentence.text).replace(CROSS_REFERENCE_PATTERN, ''),
      source: createBlockSource(block, sentence),
    }));
};
