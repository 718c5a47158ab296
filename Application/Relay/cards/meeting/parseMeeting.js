import { resolveLanguage } from '../common/english/resolveLanguage.js';
import { tagText } from '../common/english/tagTokens.js';
import { createBlockSource } from '../common/outline/blocks.js';
import { buildOutline } from '../common/outline/buildOutline.js';
import { splitSentences } from '../common/phrases.js';
import { isSpokenText } from '../common/speech/isSpokenText.js';
import { splitSpokenSentences } from '../common/speech/splitSpokenSentences.js';
import { assignSections } from './notes/sections.js';

const splitBlockSentences = (block, language) =>
  splitSentences(block.text).map((sentence) => ({
    text: sentence.text,
    tokens: language === 'en' ? tagText(sentence.text) : [],
    speaker: null,
    source: createBlockSource(block, sentence),
  }));

/**
 * Parses a meeting into `{language, sentences, entries}`. Written notes have one entry,
 * `{block, text, section, sentences}`, per item or paragraph; English speech has none.
 */
export const parseMeeting = ({ pages, transcript }) => {
  const language = resolveLanguage(pages);
  if (language === 'en' && transcript && isSpokenText(transcript)) {
    return { language, sentences: splitSpokenSentences(transcript), entries: [] };
  }
  const entries = pages
    .flatMap((page) => assignSections(buildOutline(page)))
    .map((entry) => ({ ...entry, sentences: splitBlockSentences(entry.block, language) }));
  return { language, sentences: entries.flatMap(({ sentences }) => sentences), entries };
};
