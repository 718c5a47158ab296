import { countWords } from '../phrases.js';
import { parseListMarker } from './listMarkers.js';
import { attachMarkers, groupRows } from './rows.js';

const MAX_COLUMN_DEPTH = 2;
const MAX_COLUMN_COUNT = 12;
const MAX_ROW_LABEL_WORD_COUNT = 8;
const MIN_ALIGNED_ROW_SHARE = 0.8;
// Two lists side by side have lines of similar length; a two-column table does not.
const MIN_TABLE_LENGTH_RATIO = 1.6;

const SPAN_INSET_SHARE = 0.025;
// In line heights.
const STRIP_INSET = 0.15;
const MAX_BAND_PITCH = 2.2;

/** Returns the disjoint horizontal spans that `spans` and the lines of `row` cover together. */
const mergeSpans = (spans, row) => {
  const rowSpans = row.map(({ box }) => {
    // The long lines of handwritten columns nearly touch.
    const inset = Math.min(box.height / 3, SPAN_INSET_SHARE * box.width);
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

/** Groups `lines` that overlap vertically, as the lines of neighboring columns do. */
const groupStrips = (lines) => {
  const strips = [];
  let bottom = -Infinity;
  for (const line of lines) {
    const inset = STRIP_INSET * line.box.height;
    if (line.box.y + inset < bottom) strips.at(-1).push(line);
    else strips.push([line]);
    bottom = Math.max(bottom, line.box.y + line.box.height - inset);
  }
  return strips;
};

const followsWideGap = ([{ box }], { box: previousBox }) =>
  box.y - previousBox.y > MAX_BAND_PITCH * Math.max(previousBox.height, box.height);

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

const isTable = (band) => {
  const columns = splitColumns(band);
  const labels = new Set(columns[0]);
  const alignedRows = groupRows(band.lines).filter((row) => row.length > 1 && labels.has(row[0]));
  if (alignedRows.length < MIN_ALIGNED_ROW_SHARE * labels.size) return false;
  if (!alignedRows.some((row) => row.length >= columns.length)) return false;
  if (columns[1].some(({ text }) => parseListMarker(text).marker)) return false;

  const [labelLength, valueLength] = columns.map(getMeanLength);
  if (labelLength >= MIN_TABLE_LENGTH_RATIO * valueLength) return true;
  if (columns[0].some(({ text }) => countWords(text) > MAX_ROW_LABEL_WORD_COUNT)) return false;
  return columns.length > 2 || valueLength >= MIN_TABLE_LENGTH_RATIO * labelLength;
};

/** Returns rows of cells, each a list of lines. A line in the first column starts a row. */
const groupTableRows = (band) => {
  const columns = splitColumns(band);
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

/** Moves the last lines of `region` into `band` where one of its columns starts higher up. */
const extendBandUpward = (band, region) => {
  while (region?.lines?.length > 0) {
    const line = region.lines.at(-1);
    const spans = mergeSpans(band.spans, [line]);
    if (
      spans.length !== band.spans.length ||
      line.box.y > band.lines[0].box.y ||
      followsWideGap(band.lines, line)
    )
      return;
    band.spans = spans;
    band.lines.unshift(region.lines.pop());
  }
};

/** Splits the `lines` of a page into regions in reading order: `{lines}` or `{tableRows}`. */
export const splitRegions = (lines, depth = 0) => {
  const regions = [];
  for (const band of groupBands(groupStrips(groupRows(lines).flatMap(attachMarkers)))) {
    const columnCount = band.spans.length;
    if (columnCount === 1 || columnCount > MAX_COLUMN_COUNT || depth === MAX_COLUMN_DEPTH) {
      regions.push({ lines: band.lines });
    } else if (isTable(band)) {
      regions.push({ tableRows: groupTableRows(band) });
    } else {
      extendBandUpward(band, regions.at(-1));
      regions.push(...splitColumns(band).flatMap((column) => splitRegions(column, depth + 1)));
    }
  }
  return regions;
};
