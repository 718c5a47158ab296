import { isDictionaryWord } from '../../common/english/lexicon.js';
import { foldText } from '../../common/foldText.js';
import { listAncestors } from '../../common/outline/blocks.js';
import { capitalizeText, countWords } from '../../common/phrases.js';
import { trimPunctuation } from '../facts.js';
import { GENERIC_HEADING_PATTERN } from '../vocabulary/noise.js';

const MAX_TOPIC_WORD_COUNT = 8;
const MAX_HEADING_LENGTH = 200;
const MAX_ACRONYM_LENGTH = 4;

const convertFromUpperCase = (text) =>
  /\p{Ll}/u.test(text) || !/\p{Lu}{5}/u.test(text)
    ? text
    : text.replace(/\p{Lu}+/gu, (word) =>
        word.length > MAX_ACRONYM_LENGTH || isDictionaryWord(word.toLowerCase())
          ? word.toLowerCase()
          : word,
      );

/** Returns `heading` without its numbering and generic parts ("Lecture 3: Tides (cont.)"), or null. */
export const cleanHeading = (heading) => {
  const parts = trimPunctuation(heading.slice(0, MAX_HEADING_LENGTH))
    .replace(/^\d{1,2}\.? (?=\p{Lu})| ?\((?:cont[^)]*|\d+(?:\/\d+)?)\)$/gu, '')
    .split(/[:：] ?| [-–—|] /)
    .filter(
      (part) => /\p{L}{2}/u.test(part) && !GENERIC_HEADING_PATTERN.test(foldText(part).trim()),
    );
  return parts.length > 0 ? capitalizeText(convertFromUpperCase(parts.join(': '))) : null;
};

/** Returns the nearest heading above `block` that is short and specific enough to give context. */
export const findBlockTopic = (block) =>
  listAncestors(block)
    .map(({ text, isHeading }) => cleanHeading(isHeading ? text : text.split(/[:：]/, 1)[0]))
    .find((topic) => topic && countWords(topic) <= MAX_TOPIC_WORD_COUNT && !/[?？=]/.test(topic)) ??
  null;
