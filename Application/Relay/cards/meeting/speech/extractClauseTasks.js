import { foldPreservingIndexes } from '../../common/foldText.js';
import { countWords } from '../../common/phrases.js';
import { createActionItem, trimTaskText } from '../createActionItem.js';
import { TASK_PATTERNS_BY_LANGUAGE } from '../vocabulary/otherLanguages.js';

const MIN_WORD_COUNT = 3;
const MAX_CLAUSE_LENGTH = 240;
const CLAUSE_SEPARATOR_PATTERN = /[，；;]/;

/** Extracts action items from `sentences`, each `{text, source}`, in a language without a tagger. */
export const extractClauseTasks = (sentences, context) => {
  const patterns = TASK_PATTERNS_BY_LANGUAGE[context.language];
  if (!patterns) return [];

  return sentences.flatMap(({ text, source }) =>
    text
      .split(CLAUSE_SEPARATOR_PATTERN)
      .filter((clause) => clause.length <= MAX_CLAUSE_LENGTH)
      .map(trimTaskText)
      .flatMap((clause) => {
        const folded = foldPreservingIndexes(clause);
        const isTask =
          patterns.cue.test(folded) &&
          patterns.verb.test(folded) &&
          !patterns.exclusion.test(folded);
        const taskText = clause.slice(folded.match(patterns.preamble)?.[0].length);
        return isTask && countWords(taskText) >= MIN_WORD_COUNT
          ? [createActionItem({ text: taskText, source }, context)]
          : [];
      }),
  );
};
