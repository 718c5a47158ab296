const MAX_BLOCK_LENGTH = 500;
const MIN_PREFIX_LENGTH = 12;
const PAGE_SEPARATOR = '\n\n';
const BLOCK_PATTERN = new RegExp(
  `\\S.{0,${MAX_BLOCK_LENGTH - 1}}(?=\\s|$)|\\S{1,${MAX_BLOCK_LENGTH}}`,
  'gu',
);

/** Splits `text` into its non-blank lines, and long lines into blocks small enough for list rows. */
export const splitIntoBlocks = (text) => text.match(BLOCK_PATTERN) ?? [];

const removeWhitespace = (text) => text.replace(/\s+/g, '');

/** Converts an index into `removeWhitespace(text)` to the index of that character in `text`. */
const getOriginalIndex = (text, compactIndex) => {
  let remainingCount = compactIndex;
  for (const { 0: word, index } of text.matchAll(/\S+/g)) {
    if (remainingCount < word.length) return index + remainingCount;
    remainingCount -= word.length;
  }
  return text.length;
};

/** Binary search for the longest prefix of `quote` that occurs in `text`. */
const findLongestPrefix = (text, quote) => {
  let low = 0;
  let high = quote.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (text.includes(quote.slice(0, middle))) low = middle;
    else high = middle - 1;
  }
  return quote.slice(0, low);
};

// Whitespace is ignored, because a quote joins lines. A quote that another column's lines
// interrupt matches by its prefix.
const findRangeFromOffset = (text, quote, offset) => {
  const compactText = removeWhitespace(text);
  const compactQuote = removeWhitespace(quote);
  const prefix = findLongestPrefix(compactText, compactQuote);
  if (prefix.length < Math.min(compactQuote.length, MIN_PREFIX_LENGTH)) return null;

  const compactOffset = removeWhitespace(text.slice(0, offset)).length;
  const indexAfterOffset = compactText.indexOf(prefix, compactOffset);
  const index = indexAfterOffset >= 0 ? indexAfterOffset : compactText.lastIndexOf(prefix);
  return {
    start: getOriginalIndex(text, index),
    end: getOriginalIndex(text, index + prefix.length - 1) + 1,
  };
};

const findRangeOnPage = (text, quote, pageNumber) => {
  const pages = text.split(PAGE_SEPARATOR);
  const range = findRangeFromOffset(pages[pageNumber - 1] ?? '', quote, 0);
  const pageStart = pages
    .slice(0, pageNumber - 1)
    .reduce((length, page) => length + page.length + PAGE_SEPARATOR.length, 0);
  return range && { start: pageStart + range.start, end: pageStart + range.end };
};

/**
 * Returns the `{ start, end }` of `source.quote` in `text`, or null. Of several occurrences, it
 * selects the one on `source.page` or at `source.offset`.
 */
export const findQuoteRange = (text, { quote, page, offset = 0 }) =>
  (page && findRangeOnPage(text, quote, page)) ?? findRangeFromOffset(text, quote, offset);
