import { convertFromUpperCase } from '../common/english/convertFromUpperCase.js';
import { capitalizeText, countWords } from '../common/phrases.js';
import { findTopic } from '../common/speech/findTopic.js';
import { startsWithTaskVerb } from './classifyVerb.js';

const MAX_TITLE_WORD_COUNT = 10;

const isTitleEntry = ({ block, text, section, sentences }) =>
  section === null &&
  (block.isHeading ||
    (!block.marker &&
      !block.cells &&
      !/[.?!。？！]$/.test(text) &&
      !startsWithTaskVerb(sentences[0]?.tokens ?? []))) &&
  countWords(text) <= MAX_TITLE_WORD_COUNT;

/** Returns the heading of written notes or the topic of a conversation, or null. */
export const findMeetingTitle = ({ entries, sentences }) =>
  entries.length > 0 && isTitleEntry(entries[0])
    ? capitalizeText(convertFromUpperCase(entries[0].text.replace(/[:：]$/, '')))
    : findTopic(sentences);
