import { foldPreservingIndexes } from '../../common/foldText.js';
import { ABBREVIATION_PATTERN } from '../vocabulary/abbreviations.js';

const MIN_WRAPPED_LINE_LENGTH = 40;
const MIN_WRAPPED_WIDTH_RATIO = 0.75;
const MAX_SENTENCE_LENGTH = 1200;
const FIELD_LABEL_PATTERN = /^\p{Lu}[^:.,]{1,30}:/u;
const TRAILING_FUNCTION_WORD_PATTERN = / \p{Ll}{1,3}$/u;
const BULLET_PATTERN = /^[•▪■●*–-]/;
const SENTENCE_BOUNDARY_PATTERN = /[.!?]["”)]? (?=["“(¿]?\p{Lu}|\d\d?\.[\d.]* \p{Lu})/gu;

const isWrappedFromAbove = ({ above, box, text }) => {
  if (!above || BULLET_PATTERN.test(text)) return false;
  if (FIELD_LABEL_PATTERN.test(text) && !TRAILING_FUNCTION_WORD_PATTERN.test(above.text))
    return false;
  if (/ \p{Ll}+ ?:$/u.test(above.text) && /^\p{Sc}.* \p{Ll}/u.test(text)) return true;
  if (box.y - above.box.y - above.box.height > 1.1 * box.height) return false;
  if (/^\p{Ll}+(?![\w.@-]*[@./]\w)/u.test(text)) return above.text.includes(' ');
  return (
    above.text.length >= MIN_WRAPPED_LINE_LENGTH &&
    above.box.width >= MIN_WRAPPED_WIDTH_RATIO * box.width
  );
};

const groupParagraphs = (lines) => {
  const paragraphs = [];
  const paragraphsByLastLine = new Map();
  const rowLabels = new Set(
    lines.filter(({ text }) => !/\p{L}{4}/u.test(text)).map(({ left }) => left),
  );
  for (const line of lines) {
    const startsTableRow =
      rowLabels.has(line) && (rowLabels.has(line.above) || /^\p{Lu}/u.test(line.text));
    const isContinuation = isWrappedFromAbove(line) && !startsTableRow;
    const paragraph = (isContinuation && paragraphsByLastLine.get(line.above)) || [];
    if (paragraph.length === 0) paragraphs.push(paragraph);
    paragraphsByLastLine.delete(paragraph.at(-1));
    paragraph.push(line);
    paragraphsByLastLine.set(line, paragraph);
  }
  return paragraphs;
};

const findSentenceRanges = (text) => {
  const ends = [...text.matchAll(SENTENCE_BOUNDARY_PATTERN)]
    .filter(({ index }) => !ABBREVIATION_PATTERN.test(text.slice(Math.max(0, index - 12), index)))
    .map((match) => match.index + match[0].length);
  const ranges = [];
  let start = 0;
  for (const boundary of [...ends, text.length]) {
    while (start < boundary) {
      const lastSpaceIndex = text.lastIndexOf(' ', start + MAX_SENTENCE_LENGTH);
      const splitIndex = lastSpaceIndex > start ? lastSpaceIndex + 1 : start + MAX_SENTENCE_LENGTH;
      const end = boundary - start > MAX_SENTENCE_LENGTH ? splitIndex : boundary;
      ranges.push({ start, end });
      start = end;
    }
  }
  return ranges;
};

export const selectSpans = (spans, start, end) =>
  spans.filter((span) => span.start < end && span.end > start);

const splitParagraph = (lines) => {
  let paragraphText = '';
  const spans = lines.map((line) => {
    const start = paragraphText.length;
    paragraphText += /\p{Ll}{2}-$/u.test(line.text) ? line.text.slice(0, -1) : `${line.text} `;
    return { line, start, end: paragraphText.length };
  });
  return findSentenceRanges(paragraphText).map(({ start, end }) => {
    const text = paragraphText.slice(start, end).trimEnd();
    return {
      text,
      foldedText: foldPreservingIndexes(text),
      spans: selectSpans(spans, start, end).map((span) => ({
        line: span.line,
        start: span.start - start,
        end: span.end - start,
      })),
    };
  });
};

/** Joins wrapped lines and splits them into sentences. A table cell is a sentence of its own. */
export const splitSentences = (lines) => groupParagraphs(lines).flatMap(splitParagraph);
