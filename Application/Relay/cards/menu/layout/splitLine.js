import { PROTEIN_LABEL, SIZE_LABEL, TRAILING_SIZE_LABEL } from '../vocabulary.js';
import { findLinePrices } from './findLinePrices.js';
import { getGlyphWidth } from './textStyle.js';

const TEXT_SEGMENT = /[□☐■●◆★]?[^\s□☐■●◆★][^□☐■●◆★]*/g;

/** Returns the x coordinate of every character boundary of `text` within `extent`. */
const distributeCharacters = (text, extent) => {
  const offsets = [0];
  for (const character of text.split('')) offsets.push(offsets.at(-1) + getGlyphWidth(character));
  return offsets.map((offset) => extent.x + (extent.width * offset) / (offsets.at(-1) || 1));
};

const locateCharacters = ({ text, words = [], box }) => {
  const positions = words.flatMap((word) => distributeCharacters(word.text, word));
  return positions.length === text.length + 1 ? positions : distributeCharacters(text, box);
};

const getLabelWords = (text) =>
  text
    .replace(/\d ?(?:g|ml|cl|oz|cm|pcs?|pieces?|inch|lb)\b/gi, '')
    .replace(/[^\p{L}\p{M}]+/gu, ' ')
    .trim();

/** True for text such as "Large", "(大)", "6 pcs" or "Small (350 g)". */
export const isSizeLabel = (text) => {
  const words = getLabelWords(text);
  return words ? SIZE_LABEL.test(words) : /\p{L}/u.test(text);
};

const isProteinLabel = (text) => PROTEIN_LABEL.test(getLabelWords(text));

const isPriceSeparator = (text) =>
  !getLabelWords(text) || isSizeLabel(text) || isProteinLabel(text);

/** Groups adjacent prices, with their size labels: "S 3.50 / L 4.50" is one span. */
const groupPrices = (text, prices) => {
  const spans = [];
  for (const price of prices) {
    const span = spans.at(-1);
    if (span && isPriceSeparator(text.slice(span.end, price.start))) {
      span.prices.push(price);
      span.end = price.end;
    } else {
      spans.push({ start: price.start, end: price.end, prices: [price] });
    }
  }
  for (const [index, span] of spans.entries()) {
    const before = text.slice(spans[index - 1]?.end ?? 0, span.start);
    if (span.prices.length > 1) span.start -= TRAILING_SIZE_LABEL.exec(before)?.[0].length ?? 0;
  }
  const lastSpan = spans.at(-1);
  if (lastSpan && isSizeLabel(text.slice(lastSpan.end))) lastSpan.end = text.length;
  return spans;
};

const findTextSpans = (text, start, end) =>
  [...text.slice(start, end).matchAll(TEXT_SEGMENT)]
    .filter(([segment]) => /\p{L}|\d{4}/u.test(segment))
    .map(({ 0: segment, index }) => ({
      start: start + index,
      end: start + index + segment.trimEnd().length,
    }));

/**
 * Splits a line into cells, each holding either text or `prices`. A cell is
 * `{text, box, lines, prices?}`.
 */
export const splitLine = (line, convention) => {
  const { text } = line;
  const priceSpans = groupPrices(text, findLinePrices(text, convention));
  const spans = [
    ...priceSpans.flatMap((span, index) => [
      ...findTextSpans(text, priceSpans[index - 1]?.end ?? 0, span.start),
      span,
    ]),
    ...findTextSpans(text, priceSpans.at(-1)?.end ?? 0, text.length),
  ];
  const positions = locateCharacters(line);
  return spans.map(({ start, end, prices }, index) => ({
    text: text.slice(start, end).replace(/\s+/g, ' '),
    prices,
    isOption:
      spans[index + 1]?.prices?.length > 1 &&
      isProteinLabel(text.slice(start, end)) &&
      /\p{L}{3}/u.test(text.slice(end, spans[index + 1].end)),
    precedesPrice: Boolean(spans[index + 1]?.prices),
    lines: [line],
    box: {
      ...line.box,
      x: positions[start],
      width: Math.max(1, positions[end] - positions[start]),
    },
  }));
};
