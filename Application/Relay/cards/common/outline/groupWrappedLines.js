import { median } from 'es-toolkit';
import { getRight } from '../boxes.js';
import { FUNCTION_WORDS, NON_FINAL_WORDS } from '../english/functionWords.js';
import { hasUnspacedScript } from '../phrases.js';

// Bounds the work per block, whatever the length of a paragraph.
const MAX_GROUP_LINE_COUNT = 60;
// Distances are in line heights.
const MAX_LINE_GAP = 0.9;
const MAX_FIRST_LINE_INDENT = 2.5;
const MIN_WRAPPED_WIDTH = 8;
const MAX_JUSTIFIED_SLACK = 1.5;

const MIN_WRAPPED_TEXT_LENGTH = 50;
const MIN_ITEM_PITCH_RATIO = 1.08;
const MAX_HEIGHT_RATIO = 1.45;
const RAGGED_MARGIN_SHARE = 0.12;
const LABEL_PATTERN = /^[^:：.,]{1,40}(:\s|：)/;

const isAdjacent = (previous, line) => {
  const heights = [previous.box.height, line.box.height];
  const height = Math.min(...heights);
  return (
    Math.max(...heights) <= MAX_HEIGHT_RATIO * height &&
    line.box.y - previous.box.y - previous.box.height <= MAX_LINE_GAP * height &&
    previous.indent - line.indent <= MAX_FIRST_LINE_INDENT * height
  );
};

/** True when the first word of `line` would not have fitted at the end of `previous`. */
const isFullWidth = (previous, line, rightEdge) => {
  const firstWordLength = hasUnspacedScript(line.text) ? 1 : line.text.split(' ', 1)[0].length;
  const firstWordWidth = (line.box.width * (firstWordLength + 1)) / line.text.length;
  const slack = RAGGED_MARGIN_SHARE * (rightEdge - previous.box.x);
  return (
    previous.box.width >= MIN_WRAPPED_WIDTH * previous.box.height &&
    getRight(previous) + firstWordWidth + slack >= rightEdge
  );
};

const endsMidPhrase = ({ text }) =>
  /[,，、(=+&/-]$/.test(text) ||
  text.lastIndexOf('(') > text.lastIndexOf(')') ||
  NON_FINAL_WORDS.has(text.slice(text.lastIndexOf(' ') + 1));

const getPitch = ({ box: upper }, { box: lower }) =>
  lower.y + lower.height / 2 - upper.y - upper.height / 2;

const startsLowerCase = ({ text }) => /^["“'(<]?\p{Ll}/u.test(text);

/** Returns the pitch that separates wrapped lines from new items, or null when spacing is even. */
const findItemPitch = (lines, rightEdge) => {
  const pairs = lines
    .slice(1)
    .map((line, index) => [lines[index], line])
    .filter((pair) => isAdjacent(...pair));
  const getMedianPitch = (predicate) =>
    median(pairs.filter(predicate).map((pair) => getPitch(...pair)));
  const wrappedPitch = getMedianPitch(
    (pair) => isFullWidth(...pair, rightEdge) && !pair[1].marker && startsLowerCase(pair[1]),
  );
  const separatePitch = getMedianPitch((pair) => !isFullWidth(...pair, rightEdge));
  return separatePitch > MIN_ITEM_PITCH_RATIO * wrappedPitch
    ? (wrappedPitch + separatePitch) / 2
    : null;
};

const repeatsNotation = (group, line) =>
  (LABEL_PATTERN.test(line.text) && LABEL_PATTERN.test(group[0].text)) ||
  (line.text.includes('=') && group.at(-1).text.includes('='));

/** A capital starts a name or a new item. Running prose or a hanging indent suggests a name. */
const isWrappedBeforeName = (group, line) => {
  const previous = group.at(-1);
  const isProse = (group.length > 1 || /[.,] /.test(previous.text)) && /\.( |$)/.test(line.text);
  const isHanging =
    Boolean(group[0].marker) && Math.abs(line.indent - previous.indent) < line.box.height / 2;
  return (isProse || isHanging) && !FUNCTION_WORDS.has(line.text.split(' ', 1)[0].toLowerCase());
};

const continuesGroup = (group, line, { rightEdge, itemPitch }) => {
  const previous = group.at(-1);
  if (line.marker || previous.marker === 'heading' || !isAdjacent(previous, line)) return false;
  if (group.length >= MAX_GROUP_LINE_COUNT || /[.?!:。？！：]$/.test(previous.text)) return false;
  if (itemPitch && getPitch(previous, line) > itemPitch && !startsLowerCase(line)) return false;

  const isIndented = line.indent - previous.indent > line.box.height;
  if (endsMidPhrase(previous) && (startsLowerCase(line) || !isIndented)) return true;
  if (!isFullWidth(previous, line, rightEdge) || repeatsNotation(group, line)) return false;
  // Typed text has no margin to wrap at unless its lines are long.
  if (line.offset !== undefined && previous.text.length < MIN_WRAPPED_TEXT_LENGTH) return false;
  if (hasUnspacedScript(previous.text))
    return rightEdge - getRight(previous) < MAX_JUSTIFIED_SLACK * line.box.height;
  return (
    startsLowerCase(line) ||
    /^[(\d]/.test(line.text) ||
    itemPitch !== null ||
    isWrappedBeforeName(group, line)
  );
};

/** Groups the `lines` of one column into paragraphs and list items. */
export const groupWrappedLines = (lines) => {
  const rightEdge = lines.reduce((edge, line) => Math.max(edge, getRight(line)), 0);
  const metrics = { rightEdge, itemPitch: findItemPitch(lines, rightEdge) };
  const groups = [];
  for (const line of lines) {
    const group = groups.at(-1);
    if (group && continuesGroup(group, line, metrics)) group.push(line);
    else groups.push([line]);
  }
  return groups;
};
