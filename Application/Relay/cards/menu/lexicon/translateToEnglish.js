import { composePhrase, formatAttribute } from './composePhrase.js';
import { LANGUAGE_RULES } from './languageRules.js';
import { isNoun, parseGloss, splitPhrases } from './parseEnglish.js';
import { INGREDIENT_ROLES } from './roles.js';

const createItem = ({ text, entry }) => {
  if (!entry) return { text, head: text, tail: '', role: 'unknown' };
  const item = { ...parseGloss(entry.english), text, isSpeciality: entry.isSpeciality };
  // A shape follows its noun in Chinese, as a cut does: "肉丝", "鸡腿".
  if (item.role === 'shape') return { ...item, role: 'cut' };
  // A named dish is a noun even where its gloss ends in an adjective or a proper name.
  const isNamedDish = entry.isSpeciality && item.role !== 'complement';
  return isNamedDish && !isNoun(item) ? { ...item, role: 'protein' } : item;
};

// German and Dutch compounds already have English word order.
const joinCompound = (first, second) => {
  const keepsFirstRole =
    second.role === 'unknown' || (second.role === 'cut' && INGREDIENT_ROLES.includes(first.role));
  return {
    ...second,
    head: `${formatAttribute(first.head)} ${second.head}`.trim(),
    tail: second.tail || first.tail,
    role: keepsFirstRole ? first.role : second.role.replace('sauce', 'seasoning'),
  };
};

const createItems = (tokens) => {
  const items = [];
  for (const token of tokens) {
    const item = createItem(token);
    items.push(token.continuesCompound ? joinCompound(items.pop(), item) : item);
  }
  return items;
};

/** Joins words and punctuation with English spacing. */
export const joinWords = (words) =>
  words
    .filter(Boolean)
    .join(' ')
    .replace(/ (?=[,)])|(?<=\() /g, '')
    .replace(/,+/g, ',')
    .replace(/ ?\(\)|^[,/] ?| ?[,/]$/g, '');

/** Arranges the glosses of `tokens`, which are in the word order of `language`, as English. */
export const composeEnglish = (tokens, language) => {
  const words = [];
  let previousText = '';
  let followsWith = false;
  for (const { boundary, items } of splitPhrases(createItems(tokens))) {
    const isList = Boolean(boundary) && boundary.role !== 'punctuation' && boundary.head !== 'or';
    const text = composePhrase(items, LANGUAGE_RULES[language], isList);
    // The second half of a bilingual name repeats the first.
    const isRepetition = text === previousText && !isList;
    const isSecondWith = boundary?.head === 'with' && followsWith;
    words.push(isSecondWith ? 'and' : boundary?.head, isRepetition ? '' : text);
    followsWith = boundary?.head === 'with' || (text.includes(' with ') && !text.endsWith(')'));
    previousText = text;
  }
  return joinWords(words);
};

/** Translates the `tokens` of a text in `language`. An unknown token stays as printed. */
export const translateToEnglish = (tokens, language) =>
  language === 'en'
    ? joinWords(tokens.map(({ text, entry }) => entry?.english ?? text))
    : composeEnglish(tokens, language);
