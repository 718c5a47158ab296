import { foldText } from '../../common/foldText.js';
import { findNearestRule, hasCue } from '../text/cues.js';
import { getCellLabels, getInlineLabel } from '../text/labels.js';
import { getMentionLines, getTextAfter } from '../text/mentions.js';
import { DIRECT_DEBIT_CUE } from '../vocabulary/amounts.js';
import { PRICE_CHANGE_CUE } from '../vocabulary/clauses.js';
import {
  DATE_ROLE_RULES,
  DEFINED_DATE_PATTERN,
  PERIOD_BEFORE_PATTERN,
  RANGE_SEPARATOR_PATTERN,
  WEAK_DATE_ROLE_RULES,
} from '../vocabulary/dateRoles.js';
import { AGREEMENT_CUE } from '../vocabulary/durations.js';
import { PREAMBLE_CUE } from '../vocabulary/parties.js';
import { classifyDeadline } from './classifyDeadline.js';

const MAX_LABEL_DISTANCE = 60;
const MAX_PREPOSITION_DISTANCE = 24;
const MAX_DATELINE_EXTRA_LENGTH = 28;
const LIST_SEPARATOR_PATTERN = /^[ ,;]*(?:and|und|et|y|e|en)? ?$/;

const findRule = (labels, rules, maxDistance) =>
  labels.map((label) => findNearestRule(label.slice(-maxDistance), rules)).find(Boolean);

// In a form, the label of a date can continue the row above it.
const getContextText = (mention) => {
  const [line] = getMentionLines(mention);
  return `${foldText(line.left?.above?.text ?? '')} ${mention.sentence.foldedText}`;
};

const refineRole = (role, mention) => {
  const { foldedText } = mention.sentence;
  if (role === 'deadline') return classifyDeadline(mention);
  if (role === 'due' && classifyDeadline(mention) === 'discount') return 'discount';
  if (role !== 'start' && role !== 'other') return role;
  if (hasCue(foldedText, PRICE_CHANGE_CUE)) return 'priceChange';
  return hasCue(getContextText(mention), DIRECT_DEBIT_CUE) ? 'debit' : role;
};

const classifyPreposition = (role, mention) => {
  const { foldedText } = mention.sentence;
  const refinedRole = refineRole(role, mention);
  if (!['start', 'end'].includes(refinedRole) || hasCue(foldedText, AGREEMENT_CUE))
    return refinedRole;
  // "Until" introduces a deadline in a sentence that asks for an action.
  const deadlineRole = classifyDeadline(mention);
  return role === 'end' && deadlineRole !== 'deadline' ? deadlineRole : 'other';
};

const classifyByLabel = (mention, inlineLabel) => {
  if (PERIOD_BEFORE_PATTERN.test(inlineLabel)) return { role: 'other' };
  const definedTerm = getTextAfter(mention, 70).match(DEFINED_DATE_PATTERN)?.[1];
  const labels = [definedTerm ?? inlineLabel, ...getCellLabels(mention)];
  const rule = findRule(labels, DATE_ROLE_RULES, MAX_LABEL_DISTANCE);
  const weakRole = findRule(labels, WEAK_DATE_ROLE_RULES, MAX_PREPOSITION_DISTANCE)?.role;
  // "To stop the renewal, cancel by 1 May": the preposition outranks the earlier noun.
  const isOutranked = weakRole === 'deadline' && !['due', 'debit'].includes(rule?.role);
  if (rule && !isOutranked) return { role: refineRole(rule.role, mention) };
  return { role: classifyPreposition(weakRole ?? 'other', mention), isInferred: true };
};

const isDateline = (mention) =>
  mention.sentence.text.length <= mention.text.length + MAX_DATELINE_EXTRA_LENGTH;

const isInPreamble = ({ sentence }) => hasCue(sentence.foldedText, PREAMBLE_CUE);

/** Adds a `role` (a key of DATE_LABELS, or null) to each date mention. */
export const classifyDates = (mentions, { isContract }) => {
  const dates = [];
  for (const mention of mentions) {
    const previous = dates.at(-1);
    const inlineLabel = getInlineLabel(mention, previous);
    const followsDate = previous?.sentence === mention.sentence;
    if (followsDate && RANGE_SEPARATOR_PATTERN.test(inlineLabel)) {
      Object.assign(previous, {
        role: isContract ? 'start' : 'periodStart',
        isRangeStart: true,
        isInferred: false,
      });
      dates.push({ ...mention, role: isContract ? 'end' : 'periodEnd' });
    } else if (followsDate && LIST_SEPARATOR_PATTERN.test(inlineLabel) && inlineLabel.trim()) {
      dates.push({ ...mention, role: previous.role });
    } else {
      dates.push({ ...mention, ...classifyByLabel(mention, inlineLabel) });
    }
  }

  const dateline =
    dates.find((date) => date.role === 'issued') ??
    dates.find(
      (date) =>
        date.role === 'other' &&
        date.year &&
        (isDateline(date) || (isContract && isInPreamble(date))),
    );
  return dates.map((date) => {
    if (date === dateline) return { ...date, role: 'issued' };
    return date.role === 'issued' ? { ...date, role: 'other' } : date;
  });
};
