import { findFirstRule, hasCue } from '../text/cues.js';
import { getCellLabels } from '../text/labels.js';
import { getTextAfter, getTextBefore } from '../text/mentions.js';
import { CANCELLATION_CUE, DISCOUNT_CUE, PAYMENT_CUE, REPLY_CUE } from '../vocabulary/dateRoles.js';

const MAX_CLAUSE_LENGTH = 120;
const CLAUSE_SEPARATOR_PATTERN = /[,;] (?!the |you )| (?:oder|or net) /;
const ACTION_RULES = [
  { role: 'notice', cue: CANCELLATION_CUE },
  { role: 'reply', cue: REPLY_CUE },
  { role: 'due', cue: PAYMENT_CUE },
];

/** Returns what the deadline at `mention` is for, from its clause or else its sentence. */
export const classifyDeadline = (mention) => {
  const clause = [
    ...getCellLabels(mention),
    getTextBefore(mention, MAX_CLAUSE_LENGTH).split(CLAUSE_SEPARATOR_PATTERN).at(-1),
    getTextAfter(mention, MAX_CLAUSE_LENGTH).split(CLAUSE_SEPARATOR_PATTERN)[0],
  ].join(' ');
  if (hasCue(clause, DISCOUNT_CUE)) return 'discount';
  const rule =
    findFirstRule(clause, ACTION_RULES) ?? findFirstRule(mention.sentence.foldedText, ACTION_RULES);
  return rule?.role ?? 'deadline';
};
