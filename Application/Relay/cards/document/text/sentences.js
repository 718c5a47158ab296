import { sortedIndexBy } from 'es-toolkit/compat';
import { foldPreservingIndexes } from '../../common/foldText.js';
import { ABBREVIATION_PATTERN } from '../vocabulary/abbreviations.js';
import { groupParagraphs } from './paragraphs.js';

const MAX_SENTENCE_LENGTH = 1200;
const MAX_ABBREVIATION_LENGTH = 12;
const SECTION_SENTENCE_COUNT = 3;
const SENTENCE_BOUNDARY_PATTERN =
  /[.!?]["”)]? (?=["“(¿]?\p{Lu}|§|(?:\d\d?\.[\d.]{0,8}|\([a-z]\)) \p{Lu})/gu;

const SECTION_NUMBER = String.raw`(?:(?:Section|SECTION|Article|ARTICLE|§) ?)?(?:[\dIVX][\d.IVX]{0,6} )?`;
const SECTION_TITLE = String.raw`\p{Lu}[\p{L}()]{2,24}(?:[ ;,/&-]{1,3}[\p{L}()]{1,24}){0,3}`;
const SECTION_HEADING_PATTERN = new RegExp(`^${SECTION_NUMBER}${SECTION_TITLE}(?:\\.?$|:)`, 'u');

const findSentenceEnds = (text) =>
  [...text.matchAll(SENTENCE_BOUNDARY_PATTERN)]
    .filter(
      ({ index }) =>
        !ABBREVIATION_PATTERN.test(text.slice(Math.max(0, index - MAX_ABBREVIATION_LENGTH), index)),
    )
    .map((match) => match.index + match[0].length);

const findSentenceRanges = (text) => {
  const ranges = [];
  let start = 0;
  for (const end of [...findSentenceEnds(text), text.length]) {
    while (end - start > MAX_SENTENCE_LENGTH) {
      const lengthOfWholeWords =
        text.slice(start, start + MAX_SENTENCE_LENGTH).lastIndexOf(' ') + 1;
      const length = lengthOfWholeWords || MAX_SENTENCE_LENGTH;
      ranges.push({ start, end: start + length });
      start += length;
    }
    ranges.push({ start, end });
    start = end;
  }
  return ranges;
};

/** Returns the members of the sorted `spans` that overlap the range from `start` to `end`. */
export const selectSpans = (spans, start, end) =>
  spans.slice(
    sortedIndexBy(spans, { end: start + 1 }, (span) => span.end),
    sortedIndexBy(spans, { start: end }, (span) => span.start),
  );

// "month-to-" keeps its hyphen; "agree-" loses it.
const getTextForJoining = ({ text }) => {
  if (!/\p{Ll}{2}-$/u.test(text)) return `${text} `;
  return /-\p{Ll}{1,12}-$/u.test(text) ? text : text.slice(0, -1);
};

const splitParagraph = (lines) => {
  let paragraphText = '';
  const spans = lines.map((line) => {
    const start = paragraphText.length;
    paragraphText += getTextForJoining(line);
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

const getOwnHeading = ({ text, foldedText }) =>
  foldedText.slice(0, text.match(SECTION_HEADING_PATTERN)?.[0].length ?? 0);

/**
 * Joins wrapped lines and splits them into sentences; a table cell is a sentence of its own. Each
 * has `text`, `foldedText`, the `spans` of its lines, the folded `previousText` and the folded
 * `sectionHeading` that closely precedes it, or ''.
 */
export const splitSentences = (lines) => {
  const sentences = groupParagraphs(lines).flatMap(splitParagraph);
  const headings = sentences.map(getOwnHeading);
  return sentences.map((sentence, index) => ({
    ...sentence,
    previousText: sentences[index - 1]?.foldedText ?? '',
    sectionHeading:
      headings.slice(Math.max(0, index - SECTION_SENTENCE_COUNT), index + 1).findLast(Boolean) ??
      '',
  }));
};
