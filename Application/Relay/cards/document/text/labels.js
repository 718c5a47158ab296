import { foldPreservingIndexes } from '../../common/foldText.js';
import { getMentionLines, getTextBefore } from './mentions.js';

const MAX_INLINE_LABEL_LENGTH = 110;
const MAX_CELL_EXTRA_LENGTH = 18;

// OCR can merge neighboring column headers into one line.
const getColumnHeader = ({ above, box }) => {
  if (!above?.words || above.box.width < 3 * box.width) return above?.text;
  return above.words
    .filter(({ x, width }) => x + width > box.x - box.height && x < box.x + box.width + box.height)
    .map(({ text }) => text)
    .join(' ');
};

/** Returns the folded text between `previousMention` (or the sentence start) and `mention`. */
export const getInlineLabel = (mention, previousMention) => {
  const previousEnd =
    previousMention?.sentence === mention.sentence
      ? previousMention.index + previousMention.text.length
      : 0;
  return getTextBefore(mention, Math.min(MAX_INLINE_LABEL_LENGTH, mention.index - previousEnd));
};

/** Returns the folded row label and column header of a mention that fills a table cell. */
export const getCellLabels = (mention) => {
  const [line] = getMentionLines(mention);
  if (line.text.length > mention.text.length + MAX_CELL_EXTRA_LENGTH) return [];
  const header = getColumnHeader(line);
  const wrappedHeader =
    header && !/\d/.test(header) && line.above.above && `${getColumnHeader(line.above)} ${header}`;
  const headers = [header, wrappedHeader].filter((text) => text && !/\d\d/.test(text));
  return [line.left?.text, ...headers]
    .filter(Boolean)
    .map((text) => foldPreservingIndexes(text.slice(-MAX_INLINE_LABEL_LENGTH)));
};
