const COMPATIBILITY_CHARACTER = /[\u00a0\u202f\u3000０-９Ａ-Ｚａ-ｚ＄．／￥￦￡]/g;
const SUPERSCRIPT_CODES = /⁽?([⁰¹²³⁴-⁹]{1,2}(?:[, ][⁰¹²³⁴-⁹]{1,2}){0,13})⁾?/g;
const LEADER = /(?:[.·•_] ?){2,}|[…⋯‥]+|[-–—]{3,}/g;
const LEADER_BEFORE_PRICE = /^[.·](?= ?(?:\p{Sc}|\d+[.,]\d|\d+ ?元))/u;
const MISREAD_CURRENCY_SYMBOL = /^(?:[vyY=>关羊半](?=\d{1,4}$)|[SLE](?=\d{1,3}\.\d\d$))/;
const LETTER_IN_NUMBER = /(?<=\d[.,]?)[Oo]{1,3}(?![A-Za-z])/g;
const HYPHEN_AS_DECIMAL_POINT = /(?<=\b\d{1,2})-(?=00\b)|(?<=[£$€]\d)-(?=[4-9][059]\b)/g;
const KANJI_DIGITS = '〇一二三四五六七八九';
const KANJI_UNITS = { 十: 10, 百: 100, 千: 1000 };
const POSITIONAL_KANJI_PRICE =
  /[一二三四五六七八九][〇一二三四五六七八九○◯0Oo]{0,3}(?:[〇○◯0Oo](?![\p{L}\d])|[〇○◯0Oo](?=[円元])|[一二三四五六七八九](?=円))/gu;
const KANJI_PRICE = /[一二三四五六七八九十百千]{1,7}(?=[円元](?:$|[ /]))/g;

const convertKanjiDigit = (character) => Math.max(0, KANJI_DIGITS.indexOf(character));

const convertKanjiNumber = (text) => {
  let total = 0;
  let digit = 0;
  for (const character of text) {
    if (character in KANJI_UNITS) total += (digit || 1) * KANJI_UNITS[character];
    digit = convertKanjiDigit(character);
  }
  return String(total + digit);
};

const convertToTabs = (text) => '\t'.repeat(text.length);

/** Writes prices in ASCII digits and replaces each character of a dot leader with a tab. */
export const normalizeText = (text) =>
  text
    .replace(COMPATIBILITY_CHARACTER, (character) => character.normalize('NFKC'))
    .replace(SUPERSCRIPT_CODES, (_, codes) => ` [${codes.normalize('NFKC')}]`)
    .replace(/(?<![\d.])\.?(\d\d) ?¢/g, '0.$1')
    .replaceAll('−', '–')
    .replace(LEADER, convertToTabs)
    .replace(LEADER_BEFORE_PRICE, convertToTabs)
    .replace(MISREAD_CURRENCY_SYMBOL, convertToTabs)
    .replace(POSITIONAL_KANJI_PRICE, (digits) => [...digits].map(convertKanjiDigit).join(''))
    .replace(KANJI_PRICE, convertKanjiNumber)
    .replace(LETTER_IN_NUMBER, (letters) => '0'.repeat(letters.length))
    .replace(HYPHEN_AS_DECIMAL_POINT, '.')
    .replace(/(?<=\d[.,]000) ?d\b/g, 'đ')
    .replace(/^(\d) (\d ?元)/, '$1$2');
