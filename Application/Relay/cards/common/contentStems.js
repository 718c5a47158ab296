import { FUNCTION_WORDS } from './english/functionWords.js';
import { getStem } from './english/lexicon.js';
import { foldText } from './foldText.js';
import { splitWords } from './phrases.js';

/** Returns the stems of the words in `text` that carry meaning, for comparing two phrases. */
export const getContentStems = (text) =>
  new Set(
    splitWords(foldText(text).replaceAll('-', ' '))
      .filter((word) => !FUNCTION_WORDS.has(word))
      .map(getStem),
  );
