import { groupBy, maxBy } from 'es-toolkit';
import { getRowGap } from './geometry.js';

const MIN_WRAPPED_LINE_LENGTH = 40;
const MIN_WRAPPED_WIDTH_RATIO = 0.75;
const MAX_SINGLE_SPACED_GAP = 1.1;
const MAX_PAGE_HEADER_PARAGRAPH_COUNT = 6;

const BULLET_PATTERN = /^[•▪■●*–-]|^§ \d+ \p{Lu}\p{Ll}+$/u;
const FIELD_LABEL_PATTERN = /^\p{Lu}[^:.,]{1,30}:/u;
const ROW_LABEL_PATTERN = /^\p{Lu}\D{1,30}$/u;
const LEADING_AMOUNT_PATTERN = /^\p{Sc}.* \p{Ll}/u;
// Excludes email addresses and domains.
const LEADING_LOWER_CASE_PATTERN = /^\p{Ll}(?![\w.@-]{0,80}[@./]\w)/u;
const TRAILING_COLON_PATTERN = / \p{Ll}+ ?:$/u;
const TRAILING_FUNCTION_WORD_PATTERN = /\S \S{1,40} \p{Ll}{1,3}$/u;
const TERMINAL_PUNCTUATION_PATTERN = /[.!?:;]["”)]?$/;
const PROSE_PATTERN = /(?: \p{Ll}{1,30},?){3}/u;

/** True for running text, as opposed to a heading, a label or a table cell. */
export const isProse = (text) => PROSE_PATTERN.test(text);

const isWrappedFromAbove = (line) => {
  const { above, box, text } = line;
  if (!above || BULLET_PATTERN.test(text)) return false;

  const isAboveFull =
    above.text.length >= MIN_WRAPPED_LINE_LENGTH &&
    above.box.width >= MIN_WRAPPED_WIDTH_RATIO * box.width;
  if (isAboveFull && TRAILING_FUNCTION_WORD_PATTERN.test(above.text)) return true;
  if (FIELD_LABEL_PATTERN.test(text) || /\p{Lu}:$/u.test(above.text)) return false;
  if (LEADING_AMOUNT_PATTERN.test(text) && TRAILING_COLON_PATTERN.test(above.text)) return true;

  const isSingleSpaced = getRowGap(above, line) <= MAX_SINGLE_SPACED_GAP;
  if (!LEADING_LOWER_CASE_PATTERN.test(text)) return isSingleSpaced && isAboveFull;
  return isAboveFull || (isSingleSpaced && above.text.includes(' '));
};

const hasOwnRowLabel = ({ left, above, text }) =>
  Boolean(left && above?.left) &&
  left !== above.left &&
  ROW_LABEL_PATTERN.test(left.text) &&
  !LEADING_LOWER_CASE_PATTERN.test(text) &&
  (left.text.endsWith(':') || !isProse(above.text));

const groupWrappedLines = (lines) => {
  const paragraphs = [];
  const paragraphsByLastLine = new Map();
  const valueCells = lines.filter(({ text }) => /\d/.test(text) && !/\p{L}{4}/u.test(text));
  const rowLabels = new Set(valueCells.map(({ left }) => left));
  for (const line of lines) {
    const startsTableRow =
      rowLabels.has(line) && (rowLabels.has(line.above) || /^\p{Lu}/u.test(line.text));
    const isContinuation = !startsTableRow && !hasOwnRowLabel(line) && isWrappedFromAbove(line);
    const paragraph = (isContinuation && paragraphsByLastLine.get(line.above)) || [];
    if (paragraph.length === 0) paragraphs.push(paragraph);
    paragraphsByLastLine.delete(paragraph.at(-1));
    paragraph.push(line);
    paragraphsByLastLine.set(line, paragraph);
  }
  return paragraphs;
};

const isProseParagraph = (paragraph) => paragraph.some(({ text }) => isProse(text));

/** Returns the lowest paragraph of running text on a page, if it stops in mid-sentence. */
const findUnfinishedParagraph = (paragraphs) => {
  const paragraph = maxBy(paragraphs.filter(isProseParagraph), (lines) => lines.at(-1).box.y);
  const text = paragraph?.at(-1).text ?? '';
  return text.length >= MIN_WRAPPED_LINE_LENGTH && !TERMINAL_PUNCTUATION_PATTERN.test(text)
    ? paragraph
    : undefined;
};

/** Groups `lines` into paragraphs. A paragraph continues past page footers and headers. */
export const groupParagraphs = (lines) => {
  const pages = Object.values(groupBy(lines, ({ pageNumber }) => pageNumber)).map(
    groupWrappedLines,
  );
  for (const [index, paragraphs] of pages.entries()) {
    const unfinishedParagraph = findUnfinishedParagraph(pages[index - 1] ?? []);
    const continuationIndex = paragraphs
      .slice(0, MAX_PAGE_HEADER_PARAGRAPH_COUNT)
      .findIndex(isProseParagraph);
    if (unfinishedParagraph && continuationIndex !== -1) {
      const [continuation] = paragraphs.splice(continuationIndex, 1);
      unfinishedParagraph.push(...continuation);
    }
  }
  return pages.flat();
};
