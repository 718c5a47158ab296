import { once } from 'es-toolkit';
import { romanize } from 'es-hangul';
import greekUtils from 'greek-utils';
import { pinyin } from 'pinyin-pro';
import { isKana, toKatakana, toRomaji } from 'wanakana';
import { simplifyChinese } from './matching/keys.js';
import { readTable } from './readTable.js';
import { tokenizeRuns } from './tokenizeText.js';

const LOANWORD_SYLLABLES = {
  てぃ: 'ti',
  でぃ: 'di',
  ふぁ: 'fa',
  ふぃ: 'fi',
  ふぇ: 'fe',
  ふぉ: 'fo',
  うぃ: 'wi',
  うぇ: 'we',
  うぉ: 'wo',
  しぇ: 'she',
  じぇ: 'je',
  ちぇ: 'che',
};
const NON_LATIN_LETTER = /(?!\p{Script=Latin})\p{L}/u;

const getCulinaryPinyin = once(
  () => new Map(readTable('zh/readings.tsv').map(({ character, reading }) => [character, reading])),
);

const transliterateChinese = (name) =>
  pinyin(simplifyChinese(name), { type: 'all', nonZh: 'consecutive' })
    .map(({ origin, pinyin: reading }) => getCulinaryPinyin().get(origin) ?? (reading || origin))
    .join(' ');

// wanakana resolves the long vowel mark only in katakana.
const romanizeKana = (kana) =>
  toRomaji(toKatakana(kana), { customRomajiMapping: LOANWORD_SYLLABLES });

const readJapaneseToken = ({ text, entry }) => {
  const kana = [text, entry?.reading, entry?.terms?.[0]].find((spelling) => isKana(spelling));
  return kana ? romanizeKana(kana) : text;
};

const createTokenReader = (language, readToken) => (name) =>
  tokenizeRuns(name, language)
    .flatMap((run) => (run.language === language ? run.tokens.map(readToken) : run.text))
    .join(' ');

const TRANSLITERATORS = {
  zh: transliterateChinese,
  ja: createTokenReader('ja', readJapaneseToken),
  ko: (name) => name.replace(/[가-힣]+/g, (word) => romanize(word)),
  th: createTokenReader('th', ({ text, entry }) => entry?.reading || text),
  el: (name) => greekUtils.toPhoneticLatin(name.toLowerCase()),
};

/** Returns `name` in Latin letters, or null when the reading of one of its words is unknown. */
export const transliterateName = (name, language) => {
  const transliteration = TRANSLITERATORS[language](name.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,)])|(?<=\() /g, '')
    .trim();
  return NON_LATIN_LETTER.test(transliteration) ? null : transliteration;
};
