import { groupRows, attachMarkers } from './rows.js';

const PIPE_CELL_PATTERN = /\|\s*([^|]*)(?=\|)/g;
const RULE_PATTERN = /^[|:=_ -]{3,}$/;

const splitCells = (row) => {
  const text = row.map((line) => line.text).join(' ');
  if (!text.startsWith('|')) return row.map((line) => [line]);
  return [...text.matchAll(PIPE_CELL_PATTERN)].map(([, cell]) =>
    cell ? [{ ...row[0], text: cell.trim() }] : [],
  );
};

/**
 * Splits the `lines` of plain text into `{lines}` and `{tableRows}` regions. Cells separated by
 * tabs or pipes do not line up, so their order decides the column.
 */
export const splitTextRegions = (lines) => {
  const regions = [];
  const rows = groupRows(lines.filter(({ text }) => !RULE_PATTERN.test(text))).map(attachMarkers);
  for (const cells of rows.map(splitCells)) {
    const key = cells.length > 1 ? 'tableRows' : 'lines';
    if (!regions.at(-1)?.[key]) regions.push({ [key]: [] });
    regions.at(-1)[key].push(...(cells.length > 1 ? [cells] : cells.flat()));
  }
  return regions;
};
