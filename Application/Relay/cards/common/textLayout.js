const CHARACTER_WIDTH = 10;
const TEXT_HEIGHT = 20;
const LINE_PITCH = 24;

// Each separator is one character long, which keeps offsets valid.
const ROW_SEPARATOR_PATTERN = /[\n\u2028\u2029]|\r(?!\n)/;
// Like the OCR detector, a tab or a run of three spaces separates two lines on one row.
const CELL_PATTERN = /\S+(?:[^\S\t]{1,2}\S+)*/g;

/** Lays `text` out as one monospaced page, so that layout analysis also accepts plain text. */
export const convertTextToPage = (text, language) => {
  const rows = text.split(ROW_SEPARATOR_PATTERN);
  const lines = [];
  let rowOffset = 0;
  let width = 0;
  for (const [rowIndex, row] of rows.entries()) {
    for (const cell of row.matchAll(CELL_PATTERN)) {
      lines.push({
        text: cell[0].replace(/\s+/g, ' ').normalize('NFC'),
        confidence: 1,
        pageNumber: 1,
        offset: rowOffset + cell.index,
        box: {
          x: cell.index * CHARACTER_WIDTH,
          y: rowIndex * LINE_PITCH,
          width: cell[0].length * CHARACTER_WIDTH,
          height: TEXT_HEIGHT,
        },
      });
    }
    rowOffset += row.length + 1;
    width = Math.max(width, row.length * CHARACTER_WIDTH);
  }
  return { pageNumber: 1, width, height: rows.length * LINE_PITCH, language, lines };
};
