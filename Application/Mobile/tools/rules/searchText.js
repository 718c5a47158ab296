const TRIGRAM_LENGTH = 3;
// Two spaces precede every token, so a one- or two-character prefix is itself a trigram.
const TOKEN_PADDING = '  ';
const MAX_QUERY_LENGTH = 200;
const MAX_TERM_COUNT = 8;
// Up to 400 characters, ending at a line break if possible, else at a space.
const PASSAGE_PATTERN = /[^]{1,400}(?:\n|$)|[^]{1,400}\s|[^]{1,400}/gu;

// Latin, Greek, Cyrillic, Hebrew and Arabic diacritics. Kana and Thai marks distinguish words.
const DIACRITIC_PATTERN = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]/g;
// Apostrophes, the soft hyphen and zero-width characters do not separate words.
const IGNORED_PATTERN = /['’ʼ\u00ad\u200b-\u200d]/g;
const SEPARATOR_PATTERN = /[^\p{L}\p{N}\p{M}]+/gu;
// Thai, kana, Han and Hangul: each character is a token, since spaces do not delimit words.
const UNSPACED_CHARACTER_PATTERN =
  /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\u{20000}-\u{323af}]/gu;

// Letters that Unicode does not decompose.
const BASE_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i', ς: 'σ' };
const BASE_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Returns `text` as padded tokens without case, accents, width variants or punctuation. */
export const foldSearchText = (text) =>
  ` ${text}`
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, '')
    .normalize('NFC')
    .replace(IGNORED_PATTERN, '')
    .replace(BASE_LETTER_PATTERN, (letter) => BASE_LETTERS[letter])
    .replace(UNSPACED_CHARACTER_PATTERN, ' $& ')
    .replace(SEPARATOR_PATTERN, TOKEN_PADDING)
    .trimEnd();

const padToTrigram = (term) => ' '.repeat(Math.max(0, TRIGRAM_LENGTH - [...term].length)) + term;

/**
 * Returns the substrings that folded text must contain to match `searchText`, longest first.
 * A term of three or more characters matches inside a word; a shorter one matches a word's start.
 */
export const parseSearchTerms = (searchText) => {
  const terms = searchText
    .slice(0, MAX_QUERY_LENGTH)
    .split(/\s+/)
    .map((word) => foldSearchText(word).trimStart())
    .filter(Boolean)
    .sort((first, second) => second.length - first.length);
  return [...new Set(terms)].slice(0, MAX_TERM_COUNT).map(padToTrigram);
};

export const splitPassages = (text) => text.match(PASSAGE_PATTERN) ?? [];
