import { getContentStems } from '../common/contentStems.js';

const MIN_SHARED_STEM_SHARE = 0.75;
// Bounds the comparisons per task, so that time stays linear in the number of tasks.
const MAX_COMPARED_TASK_COUNT = 200;
const SENDING_VERB_PATTERN = /^(E-?mail|Mail|Forward|Circulate)\b/;

const isCompatible = (first, second) => first === null || second === null || first === second;

const isRepeat = (first, second) => {
  const [smaller, larger] = [first.stems, second.stems].sort((a, b) => a.size - b.size);
  const missingStems = [...smaller].filter((stem) => !larger.has(stem));
  // "Send the report to Ana" and "Send the report to Ben" differ in one word of the same position.
  const isVariant = missingStems.length > 0 && smaller.size === larger.size;
  return (
    isCompatible(first.item.owner, second.item.owner) &&
    !isVariant &&
    smaller.size - missingStems.length >=
      Math.max(MIN_SHARED_STEM_SHARE * smaller.size, Math.min(2, larger.size))
  );
};

/** Keeps the fuller wording, and the later deadline since it corrects the earlier one. */
const mergePair = (earlier, later) => {
  const { item, stems } = later.stems.size > earlier.stems.size ? later : earlier;
  const { dueDate, computedFrom } = later.item.dueDate ? later.item : earlier.item;
  const owner = earlier.item.owner ?? later.item.owner;
  return { item: { ...item, owner, dueDate, computedFrom }, stems };
};

/** Merges action items that state the same task, in order of first mention. */
export const mergeRepeatedTasks = (items) => {
  const tasks = [];
  for (const item of items) {
    const task = { item, stems: getContentStems(item.text.replace(SENDING_VERB_PATTERN, 'Send')) };
    const repeated = tasks
      .slice(-MAX_COMPARED_TASK_COUNT)
      .findLast((other) => isRepeat(other, task));
    if (repeated) Object.assign(repeated, mergePair(repeated, task));
    else tasks.push(task);
  }
  return tasks.map(({ item }) => item);
};
