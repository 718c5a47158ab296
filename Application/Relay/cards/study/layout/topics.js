import { convertFromUpperCase } from '../../common/english/convertFromUpperCase.js';
import { foldText } from '../../common/foldText.js';
import { listAncestors } from '../../common/outline/blocks.js';
import { capitalizeText, countWords } from '../../common/phrases.js';
import { trimPunctuation } from '../facts.js';
import { GENERIC_HEADING_PATTERN } from '../vocabulary/noise.js';
import { isGarbled } from './legibility.js';

const MAX_TOPIC_WORD_COUNT = 8;
const MAX_HEADING_LENGTH = 200;

/** Returns `heading` without its numbering and generic parts ("Lecture 3: Tides (cont.)"), or null. */
export const cleanHeading = (heading) => {
  const parts = trimPunctuation(heading.slice(0, MAX_HEADING_LENGTH))
    .replace(/^\d{1,2}\.? (?=\p{Lu})| ?\((?:cont[^)]*|\d+(?:\/\d+)?)\)$/gu, '')
    .split(/[:：] ?| [-–—|] /)
    .filter(
      (part) => /\p{L}{2}/u.test(part) && !GENERIC_HEADING_PATTERN.test(foldText(part).trim()),
    );
  return parts.length > 0 ? capitalizeText(parts.map(convertFromUpperCase).join(': ')) : null;
};

const convertToTopic = ({ text, lines, isHeading }) => {
  const label = isHeading ? text : text.slice(0, MAX_HEADING_LENGTH).split(/[:：]/, 1)[0];
  const topic = isGarbled(label, lines, 0) ? null : cleanHeading(label);
  return topic && countWords(topic) <= MAX_TOPIC_WORD_COUNT && !/[?？=]/.test(topic) ? topic : null;
};

/** Returns the nearest heading above `block` that is short and specific enough to give context. */
export const findBlockTopic = (block) =>
  listAncestors(block).map(convertToTopic).find(Boolean) ?? null;

export const findDocumentTitle = (blocks) =>
  blocks
    .filter(({ isHeading }) => isHeading)
    .map(convertToTopic)
    .find(Boolean) ?? null;
