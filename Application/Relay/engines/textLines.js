// Line building that OCR and PDF text layers share. A character is any object with a `text`.
import { clamp } from 'es-toolkit';
import { getBoundingBox } from './ocr/regions.js';

const LEADER_GLYPH = '[.·•‥…⋯・_–—─-]';
// The detector often ends a line inside a leader, which leaves a shorter run at the line's edge.
const LEADER_PATTERN = new RegExp(
  [
    '_{3,}',
    `${LEADER_GLYPH}(?: ?${LEADER_GLYPH}){2,}`,
    `^${LEADER_GLYPH}{2}|(${LEADER_GLYPH})\\1$`,
    '[.·]?[‥…⋯]+[.·]?|——',
    String.raw`^\.(?=\p{Sc}|\d+[.,]\d)`,
  ].join('|'),
  'gu',
);
const ROW_TOLERANCE = 0.5;

/** Returns a string with one UTF-16 unit per character, so that match indexes address them. */
const getSearchText = (characters) => characters.map(({ text }) => text[0]).join('');

export const joinCharacters = (characters) =>
  characters
    .map(({ text }) => text)
    .join('')
    .normalize('NFC')
    // NFC does not compose the Thai vowel SARA AM, which models and fonts split in two.
    .replaceAll('\u0e4d\u0e32', '\u0e33');

/** Returns the runs of `characters` that match the global `pattern`. */
export const matchCharacters = (characters, pattern, searchText = getSearchText(characters)) =>
  Array.from(searchText.matchAll(pattern), ({ 0: match, index }) =>
    characters.slice(index, index + match.length),
  );

/** Splits characters into cells at tabs and dot leaders, and each cell into words. */
export const splitIntoCells = (characters) => {
  const searchText = getSearchText(characters).replace(LEADER_PATTERN, ({ length }) =>
    '\t'.repeat(length),
  );
  return matchCharacters(characters, /\S+(?:[^\S\t]+\S+)*/g, searchText).map((cell) =>
    matchCharacters(cell, /\S+/g),
  );
};

/** Returns the box around `corners` in fractions of the page's size. */
export const getSourceBox = (corners, { width, height }) =>
  getBoundingBox(
    corners.map(({ x, y }) => ({ x: clamp(x / width, 0, 1), y: clamp(y / height, 0, 1) })),
  );

// A vertical line belongs to the row of its first character.
const getTextSize = ({ box, isVertical }) => (isVertical ? box.width : box.height);
const getRowPosition = (line) => line.box.y + getTextSize(line) / 2;

const isOnSameRow = (first, second) =>
  getRowPosition(second) - getRowPosition(first) <
  ROW_TOLERANCE * Math.min(getTextSize(first), getTextSize(second));

/** Sorts lines into rows from top to bottom, and each row from left to right. */
export const sortLines = (lines) => {
  const rows = [];
  for (const line of lines.toSorted(
    (first, second) => getRowPosition(first) - getRowPosition(second),
  )) {
    const row = rows.at(-1);
    if (row && isOnSameRow(row[0], line)) row.push(line);
    else rows.push([line]);
  }
  return rows.flatMap((row) => row.sort((first, second) => first.box.x - second.box.x));
};
