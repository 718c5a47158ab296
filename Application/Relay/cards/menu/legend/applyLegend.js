import { maxBy, partition } from 'es-toolkit';
import { getRight } from '../../common/boxes.js';
import { createCellSearch, extendBox, getBottom, isSameRow } from '../layout/geometry.js';
import { CODE, findLegend } from './findLegend.js';

const MAX_ROW_DISTANCE = 70;

const CODE_LIST = new RegExp(
  String.raw`[([](?<enclosed>${CODE}(?:[,./ -]{1,2}${CODE}){0,13})[)\]]` +
    String.raw`|(?<=^|[\p{L}):] |\p{L}(?=\d))(?<bare>${CODE}(?:(?:, ?|/)${CODE}){0,13})(?=$|\t| [\d\s\p{Sc}])`,
  'gu',
);

const isFollowedByNumber = (line, end, searchLines) =>
  /\d/.test(line.text.slice(end, end + 200)) ||
  searchLines(extendBox(line, { right: MAX_ROW_DISTANCE })).some(
    (other) => other !== line && isSameRow(line, other) && /^\D{0,4}\d/.test(other.text),
  );

const resolveCodes = (line, allergensByCode, searchLines) => {
  const allergens = [];
  const text = line.text.replace(CODE_LIST, (match, enclosed, bare, index) => {
    const codes = (enclosed ?? bare).toUpperCase().split(/[,./ -]+/);
    const knownCodes = codes.filter((code) => allergensByCode.has(code));
    if (knownCodes.length < codes.length / 2) return match;
    // "Soup 1,7" holds either two codes or the price.
    const canBePrice = /^\d+(?:[,/]\d+)?$/.test(match);
    if (
      canBePrice &&
      (knownCodes.length < codes.length ||
        !isFollowedByNumber(line, index + match.length, searchLines))
    )
      return match;

    allergens.push(...knownCodes.flatMap((code) => allergensByCode.get(code)));
    return ' '.repeat(match.length);
  });
  return { ...line, text, allergens };
};

/** Codes that are a line of their own belong to the nearest text on their left, or above them. */
const mergeCodeLines = (lines) => {
  const [textLines, codeLines] = partition(lines, ({ text }) => text.trim());
  const searchLines = createCellSearch(textLines);
  for (const codeLine of codeLines) {
    const rowLines = searchLines(extendBox(codeLine, { left: MAX_ROW_DISTANCE })).filter((line) =>
      isSameRow(codeLine, line),
    );
    const adjacentLines = searchLines(extendBox(codeLine, { left: 1, top: 1 }));
    const owner = maxBy(rowLines, getRight) ?? maxBy(adjacentLines, getBottom);
    owner?.allergens.push(...codeLine.allergens);
  }
  return textLines;
};

/**
 * Replaces the allergen codes in each line with `allergens`, by the legend on any of `pages`, and
 * marks the legend's own lines with `isLegend`.
 */
export const applyLegend = (pages) => {
  const legend = findLegend(pages);
  return pages.map((page) => {
    const searchLines = createCellSearch(page.lines);
    const lines = page.lines.map((line) =>
      legend.lines.has(line)
        ? { ...line, isLegend: true, allergens: [] }
        : resolveCodes(line, legend.allergensByCode, searchLines),
    );
    return { ...page, lines: mergeCodeLines(lines) };
  });
};
