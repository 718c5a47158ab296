import { countWords } from '../../common/phrases.js';
import { DIET_CODE, NAME_SUFFIX } from '../vocabulary.js';

const MAX_NAME_WORD_COUNT = 16;

const DESCRIPTION_BOUNDARIES = [
  /\|/,
  // A dash: "Ribeye – with pepper sauce".
  /(?<=[\p{L})"”*]) ?(?:[–—]|(?<= )-|-(?= ))(?= ?[\p{L}\d]\S* \S)/u,
  // Upper case followed by lower case: "RIBEYE with pepper sauce".
  /(?<=^\P{Ll}{0,80}\p{Lu}{3}[^\p{L}\d]{0,3}(?:\(\d{1,2}\))?) (?=\p{Lu}?\p{Ll}\S* \S*\p{Ll}|\p{Ll}\S* \p{Lu}?\p{Ll}|\d(?: \p{Ll}\S*){3})/u,
  // Another script followed by its English translation.
  /(?<=^\P{Script=Latin}{0,60}[^\P{L}\p{Script=Latin}]\p{M}?\)?)[ /]{0,3}(?=\(?[A-Za-z]{3}[ -~]{3,}$)/u,
  // English followed by another script.
  /(?<=^[ -~]{3,80}[A-Za-z)])[ /]{1,3}(?=\(?[^\P{L}\p{Script=Latin}]\P{Script=Latin}+$)/u,
  // A price in kanji numerals that was not read completely.
  /(?<=[\u3040-\u30ff])[一二三四五六七八九]{2}.?$/,
  // A colon before at least four words.
  /[:：](?= ?\S+ \S+ \S+ \S)/,
];
const TRAILING_CODES =
  /(?:[ ,/]{1,2}(?:V|VE|VG|GF|DF)){1,4}$| (?:[A-Za-z]|\d{1,2})(?:, ?(?:[A-Za-z]|\d{1,2})){1,13}$| \[[\d, ]+\]/;
const PARENTHESES = / ?[(（]([^()（）]*)(?:[)）]|$)/g;
const EDGE_PUNCTUATION = /^[\s,.:;|/·•*~–—-]{1,8}|[\s(,.:：;|/·•*~$€£¥–—-]{1,8}$/g;

export const trimPunctuation = (text) => text.replace(EDGE_PUNCTUATION, '');

const isRemark = (content, name) =>
  /kcal|\bcal\b|\p{Sc}/iu.test(content) ||
  content.split(/[ ,/]+/).every((code) => DIET_CODE.test(code)) ||
  /^\w{1,2}(?:, ?\w{1,2})+$/.test(content) ||
  (content.length > 4 && content.length > 0.42 * name.length);

export const findDescriptionStart = (text) => {
  const indexes = [...DESCRIPTION_BOUNDARIES, TRAILING_CODES, NAME_SUFFIX]
    .map((boundary) => text.search(boundary))
    .filter((index) => index > 1 && !/[(（][^)）]*$/.test(text.slice(0, index)));
  if (indexes.length > 0) return Math.min(...indexes);
  const commaIndex = text.indexOf(',');
  return countWords(text) > MAX_NAME_WORD_COUNT && commaIndex > 0 ? commaIndex : text.length;
};

/** Separates a dish's name from the description and remarks that share its line. */
export const splitName = (text) => {
  const descriptionStart = findDescriptionStart(text);
  const opening = text.slice(0, descriptionStart);
  const remarks = [];
  const name = opening.replace(PARENTHESES, (match, content, index) => {
    if (index === 0 || !isRemark(content, opening)) return match;
    remarks.push(`(${content})`);
    return '';
  });
  return {
    name: trimPunctuation(name).replace(/(?<=[\u3040-\u9fff]) (?=[\u3040-\u9fff])/g, ''),
    details: [...remarks, trimPunctuation(text.slice(descriptionStart))].filter(Boolean),
  };
};
