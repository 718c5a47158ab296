import { hasUnspacedScript } from '../phrases.js';
import { createSource } from '../source.js';

const appendLine = (text, lineText) => {
  if (/\p{Ll}-$/u.test(text.slice(-2)) && /^\p{Ll}/u.test(lineText)) {
    return text.slice(0, -1) + lineText;
  }
  const needsSpace = text && !(hasUnspacedScript(text.at(-1)) && hasUnspacedScript(lineText[0]));
  return needsSpace ? `${text} ${lineText}` : text + lineText;
};

/** Creates an outline block, without a parent, from the `lines` of one paragraph or list item. */
export const createBlock = (lines) => {
  let text = '';
  const lineIndexes = [];
  for (const line of lines) {
    text = appendLine(text, line.text);
    lineIndexes.push(text.length - line.text.length);
  }
  return { text, lines, lineIndexes, marker: lines[0]?.marker, parent: null, children: [] };
};

/** Returns the `source` field for the part `{text, index}` of `block`, by default all of it. */
export const createBlockSource = (block, { text, index } = { text: block.text, index: 0 }) => {
  const first = block.lineIndexes.findLastIndex((lineIndex) => lineIndex <= index);
  const last = block.lineIndexes.findLastIndex((lineIndex) => lineIndex < index + text.length);
  const source = createSource(block.lines.slice(first, last + 1), text);
  if (source.offset === undefined) return source;
  return { ...source, offset: source.offset + index - block.lineIndexes[first] };
};

/** Returns the blocks that contain `block`, nearest first. */
export const listAncestors = ({ parent }) => (parent ? [parent, ...listAncestors(parent)] : []);
