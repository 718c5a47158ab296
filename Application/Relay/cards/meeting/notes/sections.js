import { foldText } from '../../common/foldText.js';
import { createBlock, listAncestors } from '../../common/outline/blocks.js';
import {
  DECISION_LABEL_PATTERN,
  DISCUSSION_LABEL_PATTERN,
  FINISHED_LABEL_PATTERN,
  TASK_LABEL_PATTERN,
} from '../vocabulary/notes.js';

const LABEL_PATTERNS = Object.entries({
  task: TASK_LABEL_PATTERN,
  decision: DECISION_LABEL_PATTERN,
  finished: FINISHED_LABEL_PATTERN,
  discussion: DISCUSSION_LABEL_PATTERN,
});
const MAX_BOARD_COLUMN_COUNT = 8;
const MAX_LABEL_LENGTH = 40;
const INLINE_LABEL_PATTERN = /^(?:([^:：]{1,24})[:：]|(TODO|ACTION|DONE)\b(?: [-–])?)\s*(?=\S)/;

/** Returns the section that a heading or label starts: a key of LABEL_PATTERNS, or null. */
export const classifyLabel = (text) => {
  if (text.length > MAX_LABEL_LENGTH) return null;
  const label = foldText(text)
    .replace(/ ?[:：!]{1,3}$/, '')
    .trim();
  return LABEL_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0] ?? null;
};

/** On a board with columns such as "To do" and "Done", each cell is an entry of its own. */
const splitBoardRow = ({ cells, cellLines, table }) =>
  cells === table[0]
    ? []
    : cellLines.flatMap((lines, column) =>
        cells[column]
          ? [
              {
                block: createBlock(lines),
                text: cells[column],
                section: classifyLabel(table[0][column] ?? ''),
              },
            ]
          : [],
      );

const isBoardRow = ({ table }) =>
  table?.[0].length <= MAX_BOARD_COLUMN_COUNT &&
  table[0].filter(classifyLabel).length > Math.max(1, table[0].length / 2);

/**
 * Returns `{block, text, section}` for each of `blocks` that is not a section label itself. `text`
 * lacks an inline label such as "TODO:".
 */
export const assignSections = (blocks) => {
  // Handwriting has no reliable sizes or indents, so a label holds until the next heading.
  let currentSection = null;
  return blocks.flatMap((block) => {
    if (isBoardRow(block)) return splitBoardRow(block);
    const labelSection = classifyLabel(block.text);
    if (labelSection || block.isHeading) currentSection = labelSection;
    if (labelSection) return [];

    const [prefix, label, keyword] = block.text.match(INLINE_LABEL_PATTERN) ?? [];
    const inlineSection = prefix && classifyLabel(label ?? keyword);
    if (inlineSection)
      return [{ block, text: block.text.slice(prefix.length), section: inlineSection }];

    const parentSection = listAncestors(block)
      .map(({ text }) => classifyLabel(text))
      .find(Boolean);
    return [{ block, text: block.text, section: currentSection ?? parentSection ?? null }];
  });
};
