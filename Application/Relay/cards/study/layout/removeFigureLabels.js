import { foldText } from '../../common/foldText.js';
import { parseListMarker } from '../../common/outline/listMarkers.js';
import { countWords } from '../../common/phrases.js';
import { SKIPPED_BLOCK_PATTERN } from '../vocabulary/noise.js';

const MIN_BODY_WORD_COUNT = 5;
const NEIGHBOR_COUNT = 12;
// Distances are in line heights.
const MAX_BODY_GAP = 2;
const MAX_INDENT = 3;
const MAX_MISALIGNMENT = 0.4;

const isBodyText = ({ text }) =>
  (countWords(text) >= MIN_BODY_WORD_COUNT ||
    /[:：=]|\p{Lo}[.。]$/u.test(text) ||
    (parseListMarker(text).marker && /\p{L}{2}|^.{1,3}$/u.test(text))) &&
  !SKIPPED_BLOCK_PATTERN.test(foldText(text));

const isNear = ({ box: first }, { box: second }, maxOffset) => {
  const height = Math.max(first.height, second.height);
  const gap = Math.max(first.y - second.y - second.height, second.y - first.y - first.height);
  const offsets = [first.x - second.x, first.x + first.width / 2 - second.x - second.width / 2];
  return (
    gap <= MAX_BODY_GAP * height &&
    (Math.abs(offsets[0]) <= maxOffset * height ||
      Math.abs(offsets[1]) <= MAX_MISALIGNMENT * height)
  );
};

/**
 * Removes the scattered words of diagrams and charts from the `lines` of a page. A short line
 * stays if it is the title, is linked to body text, or is stacked like a list or a table column.
 */
export const removeFigureLabels = (lines) => {
  const listNeighbors = (index, maxOffset) =>
    lines
      .slice(Math.max(0, index - NEIGHBOR_COUNT), index + NEIGHBOR_COUNT + 1)
      .filter((line) => line !== lines[index] && isNear(line, lines[index], maxOffset));
  const indexes = new Map(lines.map((line, index) => [line, index]));
  const keptLines = new Set(
    lines.filter(
      (line, index) =>
        index === 0 || isBodyText(line) || listNeighbors(index, MAX_MISALIGNMENT).length >= 2,
    ),
  );
  // Iterating a Set also visits the members added on the way.
  for (const line of keptLines) {
    for (const neighbor of listNeighbors(indexes.get(line), MAX_INDENT)) keptLines.add(neighbor);
  }
  return lines.filter((line) => keptLines.has(line));
};
