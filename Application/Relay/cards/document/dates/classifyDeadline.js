import { findFirstRule, hasCue } from '../text/cues.js';
import { getCellLabels } from '../text/labels.js';
import { getTextAfter, getTextBefore, splitClauses } from '../text/mentions.js';
import { findMoney } from '../text/money.js';
import { DEADLINE_RULES, DISCOUNT_CUE } from '../vocabulary/deadlines.js';
import { NET_CUE } from '../vocabulary/periods.js';

/** Returns what the deadline at `mention` is for, from its clause or else its sentence. */
export const classifyDeadline = (mention) => {
  const textAfter = getTextAfter(mention);
  if (hasCue(textAfter, NET_CUE)) return 'due';

  const clause = [
    ...getCellLabels(mention),
    splitClauses(getTextBefore(mention)).at(-1),
    splitClauses(textAfter)[0],
  ].join(' ');
  const clauseRule = findFirstRule(clause, DEADLINE_RULES);
  if (hasCue(clause, DISCOUNT_CUE) && clauseRule?.role !== 'reply') return 'discount';
  if (clauseRule) return clauseRule.role;
  if (findMoney(clause).some(({ hasCurrency }) => hasCurrency)) return 'due';
  return findFirstRule(mention.sentence.foldedText, DEADLINE_RULES)?.role ?? 'deadline';
};
