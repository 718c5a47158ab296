import { countWords } from '../phrases.js';
import { parseListMarker } from './listMarkers.js';

const MAX_COLUMN_DEPTH = 2;
const MAX_COLUMN_COUNT = 12;
const MAX_ROW_LABEL_WORD_COUNT = 8;
const MIN_ALIGNED_ROW_SHARE = 0.8;
// Two lists side by side have lines of similar length; a two-column table does not.
const MIN_TABLE_LENGTH_RATIO = 1.6;

const getCenterY = ({ box }) => box.y + box.height / 2;

const isSameRow = (first, second) =>
  Math.abs(getCenterY(first) - getCenterY(second)) <
  Math.min(first.box.height, second.box.height) / 2;

const isBareMarker = ({ text }) => parseListMarker(text).length === text.length;

// OCR and PDF text often report a bullet or number apart from its item.
const attachMarkers = (row) =>
  row.flatMap((line, index) => {
    if (isBareMarker(line)) return [];
    const previous = row[index - 1];
    if (!previous || !isBareMarker(previous)) return [line];
    const words = [{ text: previous.text, x: previous.box.x }, ...(line.words ?? [line.box])];
    return [{ ...line, text: `${previous.text} ${line.text}`, offset: previous.offset, words }];
  });

const groupRows = (lines) => {
  const rows = [];
  for (const line of lines.toSorted((first, second) => getCenterY(first) - getCenterY(second))) {
    if (rows.length > 0 && isSameRow(rows.at(-1)[0], line)) rows.at(-1).push(line);
    else rows.push([line]);
  }
  return rows.map((row) => row.sort((first, second) => first.box.x - second.box.x));
};

/** Returns the disjoint horizontal spans that `spans` and the lines of `row` cover together. */
const mergeSpans = (spans, row) => {
  const rowSpans = row.map(({ box }) => {
    const inset = Math.min(box.height, box.width) / 3;
    return { left: box.x + inset, right: box.x + box.width - inset };
  });
  const merged = [];
  for (const span of [...spans, ...rowSpans].sort((first, second) => first.left - second.left)) {
    const last = merged.at(-1);
    if (last && span.left <= last.right) last.right = Math.max(last.right, span.right);
    else merged.push({ ...span });
  }
  return merged;
};

const followsWideGap = (row, previousLine) =>
  row[0].box.y - previousLine.box.y > 2.2 * Math.max(previousLine.box.height, row[0].box.height);

/** Groups consecutive rows into bands that either share a vertical gutter or have none. */
const groupBands = (rows) => {
  const bands = [];
  for (const row of rows) {
    const band = bands.at(-1);
    const rowSpans = mergeSpans([], row);
    const spans = band && band.spans.length <= MAX_COLUMN_COUNT ? mergeSpans(band.spans, row) : [];
    const keepsGutter =
      band?.spans.length > 1 &&
      spans.length > 1 &&
      (rowSpans.length > 1 || !followsWideGap(row, band.lines.at(-1)));
    if (keepsGutter || (band?.spans.length === 1 && rowSpans.length === 1)) {
      for (const line of row) band.lines.push(line);
      if (keepsGutter) band.spans = spans;
    } else {
      bands.push({ spans: rowSpans, lines: [...row] });
    }
  }
  return bands;
};

const splitColumns = ({ spans, lines }) =>
  spans.map(({ left, right }) =>
    lines.filter(({ box }) => box.x + box.width / 2 >= left && box.x + box.width / 2 <= right),
  );

const getMeanLength = (lines) => lines.map(({ text }) => text).join('').length / lines.length;

const isTable = (band, columns) => {
  const labels = new Set(columns[0]);
  const alignedRows = groupRows(band.lines).filter((row) => row.length > 1 && labels.has(row[0]));
  if (alignedRows.length < MIN_ALIGNED_ROW_SHARE * labels.size) return false;
  if (columns[1].some(({ text }) => parseListMarker(text).marker)) return false;

  const [labelLength, valueLength] = columns.map(getMeanLength);
  if (labelLength >= MIN_TABLE_LENGTH_RATIO * valueLength) return true;
  if (columns[0].some(({ text }) => countWords(text) > MAX_ROW_LABEL_WORD_COUNT)) return false;
  return columns.length > 2 || valueLength >= MIN_TABLE_LENGTH_RATIO * labelLength;
};

/** Returns rows of cells, each a list of lines. A line in the first column starts a row. */
const groupTableRows = (band, columns) => {
  const columnIndexes = new Map(
    columns.flatMap((lines, columnIndex) => lines.map((line) => [line, columnIndex])),
  );
  const tableRows = [];
  for (const row of groupRows(band.lines)) {
    const startsRow = columnIndexes.get(row[0]) === 0 || tableRows.length === 0;
    if (startsRow) tableRows.push(columns.map(() => []));
    for (const line of row) tableRows.at(-1)[columnIndexes.get(line)].push(line);
  }
  return tableRows;
};

/** Splits the `lines` of a page into regions in reading order: `{lines}` or `{tableRows}`. */
export const splitRegions = (lines, depth = 0) => {
  const rows = groupRows(lines)
    .map(attachMarkers)
    .filter((row) => row.length > 0);
  return groupBands(rows).flatMap((band) => {
    const columnCount = band.spans.length;
    if (columnCount === 1 || columnCount > MAX_COLUMN_COUNT || depth === MAX_COLUMN_DEPTH) {
      return [{ lines: band.lines }];
    }
    const columns = splitColumns(band);
    if (isTable(band, columns)) return [{ tableRows: groupTableRows(band, columns) }];
    return columns.flatMap((column) => splitRegions(column, depth + 1));
  });
};
