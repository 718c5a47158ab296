import { NON_FINAL_WORDS } from '../english/functionWords.js';
import { hasUnspacedScript } from '../phrases.js';

// Bounds the work per block, whatever the length of a paragraph.
const MAX_GROUP_LINE_COUNT = 60;
// Distances are in line heights.
const MAX_LINE_GAP = 0.9;
const MAX_FIRST_LINE_INDENT = 2.5;
const MIN_WRAPPED_WIDTH = 8;
const MAX_HEIGHT_RATIO = 1.45;
const RAGGED_MARGIN_SHARE = 0.12;
const LABEL_PATTERN = /^[^:：.,]{1,40}(:\s|：)/;

const getRight = ({ box }) => box.x + box.width;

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

const continuesGroup = (group, line, rightEdge) => {
  const previous = group.at(-1);
  if (line.marker || previous.marker === 'heading' || !isAdjacent(previous, line)) return false;
  if (group.length >= MAX_GROUP_LINE_COUNT || /[.?!:。？！：]$/.test(previous.text)) return false;

  const isIndented = line.indent - previous.indent > line.box.height;
  const startsLowerCase = /^["“'(<]?\p{Ll}/u.test(line.text);
  if (endsMidPhrase(previous) && (startsLowerCase || !isIndented)) return true;
  if (!isFullWidth(previous, line, rightEdge)) return false;
  if (LABEL_PATTERN.test(line.text) && LABEL_PATTERN.test(group[0].text)) return false;
  if (line.text.includes('=') && previous.text.includes('=')) return false;
  if (hasUnspacedScript(previous.text))
    return rightEdge - getRight(previous) < 1.5 * line.box.height;

  // A capital starts a name or a new item. Only running prose or a hanging indent suggests a name.
  const isProse = group.length > 1 || /[.,] /.test(previous.text);
  const isHanging = Boolean(group[0].marker) && !isIndented && line.indent > group[0].box.x;
  return (
    startsLowerCase ||
    /^[(\d]/.test(line.text) ||
    isHanging ||
    (isProse && /\.( |$)/.test(line.text))
  );
};

/** Groups the `lines` of one column into paragraphs and list items. */
export const groupWrappedLines = (lines) => {
  const rightEdge = lines.reduce((edge, line) => Math.max(edge, getRight(line)), 0);
  const groups = [];
  for (const line of lines) {
    const group = groups.at(-1);
    if (group && continuesGroup(group, line, rightEdge)) group.push(line);
    else groups.push([line]);
  }
  return groups;
};
