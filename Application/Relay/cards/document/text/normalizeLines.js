import { getRight } from '../../common/boxes.js';
import { mergeBoxes } from '../../common/source.js';
import { getRowDistance, isSameRow } from './geometry.js';
import { isProse } from './paragraphs.js';
import { splitMergedCells } from './splitMergedCells.js';

const MAX_FRAGMENT_COUNT = 12;
const MAX_ADJACENT_ROW_DISTANCE_IN_HEIGHTS = 2.2;
const FORM_BLANK_PATTERN = / ?_{2,} ?/g;
const INVISIBLE_PATTERN = /[\p{Cc}\p{Cf}]/gu;
// A form prints the century and leaves the rest of the year blank.
const SPLIT_YEAR_PATTERN = /, 20 (\d\d)\b(?![.,]\d)/g;
const UNFINISHED_END_PATTERN = /(?:(?:^| )\p{Ll}+|[$£€(,]|, 20)$/u;
const CONTINUATION_START_PATTERN = /^[\p{Ll},.;)]/u;

const cleanText = (text) =>
  text
    .replace(INVISIBLE_PATTERN, '')
    .replace(FORM_BLANK_PATTERN, ' ')
    .replaceAll(' ,', ',')
    .replace(SPLIT_YEAR_PATTERN, ', 20$1')
    .trim();

const groupRows = (lines) => {
  const rows = [];
  for (const line of lines) {
    const previous = rows.at(-1)?.at(-1);
    if (previous && isSameRow(previous, line) && previous.box.x < line.box.x)
      rows.at(-1).push(line);
    else rows.push([line]);
  }
  return rows;
};

// Text in an adjacent row crosses the gap of a form blank, but not the gutter between columns.
const isCrossedGap = (left, right, adjacentLines) =>
  adjacentLines.some(
    (line) =>
      getRowDistance(line, left) < MAX_ADJACENT_ROW_DISTANCE_IN_HEIGHTS * left.box.height &&
      line.box.x < (getRight(left) + right.box.x) / 2 &&
      getRight(line) > right.box.x,
  );

const isContinuation = (line, fragment, adjacentLines) => {
  if (/ [$£€]$/.test(line.text) || /^[,.]/.test(fragment.text)) return true;
  const startsInMidSentence = CONTINUATION_START_PATTERN.test(fragment.text);
  if (line.endsInBlank && startsInMidSentence) return true;
  const followsBlank = !isProse(line.text) && isProse(fragment.text);
  return (
    (startsInMidSentence || followsBlank || UNFINISHED_END_PATTERN.test(line.text)) &&
    isCrossedGap(line, fragment, adjacentLines)
  );
};

const mergeLines = (left, right) => ({
  ...left,
  text: `${left.text} ${right.text}`,
  endsInBlank: !isProse(right.text),
  confidence: Math.min(left.confidence, right.confidence),
  box: mergeBoxes([left.box, right.box]),
  sourceBox: left.sourceBox && mergeBoxes([left.sourceBox, right.sourceBox]),
  words: left.words && right.words && [...left.words, ...right.words],
});

const mergeFragments = (row, adjacentLines) => {
  const isSplitSentence =
    row.length <= MAX_FRAGMENT_COUNT && isProse(row.map(({ text }) => text).join(' '));
  if (!isSplitSentence) return row;

  const lines = [row[0]];
  for (const fragment of row.slice(1)) {
    const line = lines.at(-1);
    lines.push(
      isContinuation(line, fragment, adjacentLines) ? mergeLines(lines.pop(), fragment) : fragment,
    );
  }
  return lines;
};

/** Returns copies of the lines of `page`, with merged cells split and form blanks closed. */
export const normalizeLines = (page) =>
  groupRows(page.lines)
    .map((row, index, rows) => row.flatMap((line) => splitMergedCells(line, rows[index - 1] ?? [])))
    .flatMap((row, index, rows) =>
      mergeFragments(row, [...(rows[index - 1] ?? []), ...(rows[index + 1] ?? [])]),
    )
    .map((line) => ({ ...line, text: cleanText(line.text) }))
    .filter(({ text }) => text);
