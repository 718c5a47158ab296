import { capitalize } from 'es-toolkit';
import { isCommonWord, isDictionaryWord, isGivenName } from './lexicon.js';

const MAX_ACRONYM_LENGTH = 4;

const convertWord = (text) => {
  const word = text.toLowerCase();
  if (isCommonWord(word) && (word.length > 1 || word === 'a')) return word;
  if (isGivenName(word)) return capitalize(word);
  if (word.length <= MAX_ACRONYM_LENGTH) return text;
  return isDictionaryWord(word) ? word : capitalize(word);
};

/** Lower-cases `text` if it is written all in capitals, except for acronyms and names. */
export const convertFromUpperCase = (text) =>
  /\p{Ll}/u.test(text) || !/\p{Lu}{5}|\p{Lu}{3} \p{Lu}{2}/u.test(text)
    ? text
    : text.replace(/\p{Lu}+/gu, convertWord).replace(/['’]S\b/g, "'s");
