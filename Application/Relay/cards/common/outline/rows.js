import { getCenterY } from '../boxes.js';
import { parseListMarker } from './listMarkers.js';

const isSameRow = (first, second) =>
  Math.abs(getCenterY(first) - getCenterY(second)) <
  Math.min(first.box.height, second.box.height) / 2;

const isBareMarker = ({ text }) => parseListMarker(text).length === text.length;

/** Joins a bullet or number to its item, since OCR and PDF text often report the two apart. */
export const attachMarkers = (row) =>
  row.flatMap((line, index) => {
    if (isBareMarker(line)) return [];
    const previous = row[index - 1];
    if (!previous || !isBareMarker(previous)) return [line];
    const words = [{ text: previous.text, x: previous.box.x }, ...(line.words ?? [line.box])];
    return [{ ...line, text: `${previous.text} ${line.text}`, offset: previous.offset, words }];
  });

/** Groups `lines` into rows, top to bottom, each ordered left to right. */
export const groupRows = (lines) => {
  const rows = [];
  for (const line of lines.toSorted((first, second) => getCenterY(first) - getCenterY(second))) {
    if (rows.length > 0 && isSameRow(rows.at(-1)[0], line)) rows.at(-1).push(line);
    else rows.push([line]);
  }
  return rows.map((row) => row.sort((first, second) => first.box.x - second.box.x));
};
