import { MAX_ACTION_ITEM_LENGTH } from '@pocketcue/contract/limits.js';
import { capitalizeText, truncateText } from '../common/phrases.js';
import { findDueDate } from './findDueDate.js';

const EDGE_PUNCTUATION_PATTERN = /^[\s,;:–—→¿-]+|[\s,;:.!?。，！？–—→-]+$/g;
// What the deadline "tomorrow" leaves of "today or tomorrow".
const EARLIER_ALTERNATIVE_PATTERN = / ((by|on) )?(today|tonight|tomorrow|[A-Z][a-z]{2,5}day) or ?$/;

/** Removes the brackets and separators that an extracted owner or deadline leaves behind. */
export const trimTaskText = (text) =>
  text
    .replace(/[,;\s]+([)\]])/g, '$1')
    .replace(/ ?[([][)\]]/g, '')
    .replace(EARLIER_ALTERNATIVE_PATTERN, '')
    .replace(EDGE_PUNCTUATION_PATTERN, '');

/** Creates an action item, moving a deadline in `text` into `dueDate`. */
export const createActionItem = ({ text, owner = null, source }, context) => {
  const boundedText = truncateText(text, 2 * MAX_ACTION_ITEM_LENGTH);
  const deadline = findDueDate(boundedText, context);
  const taskText = trimTaskText(deadline?.remainingText ?? boundedText);
  return {
    text: truncateText(capitalizeText(taskText), MAX_ACTION_ITEM_LENGTH),
    owner,
    dueDate: deadline?.dueDate ?? null,
    computedFrom: deadline?.computedFrom ?? null,
    source,
  };
};

/** Moves the optional `topic` of an action item into its text: "Open an issue (re: login page)". */
export const appendTaskTopic = ({ topic, ...item }) =>
  topic
    ? { ...item, text: truncateText(`${item.text} (re: ${topic})`, MAX_ACTION_ITEM_LENGTH) }
    : item;
