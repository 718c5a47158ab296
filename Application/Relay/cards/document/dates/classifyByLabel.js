import { foldText } from '../../common/foldText.js';
import { findFirstRule, findNearestRule, hasCue } from '../text/cues.js';
import { getCell, getCellLabels } from '../text/labels.js';
import { getTextAfter } from '../text/mentions.js';
import {
  DATE_ROLE_RULES,
  DEFINED_DATE_PATTERN,
  PAYMENT_ROLES,
  PERIOD_BEFORE_CUE,
  SUPERSEDED_CUE,
  TRAILING_DATE_ROLE_RULES,
  WEAK_DATE_ROLE_RULES,
} from '../vocabulary/dateRoles.js';
import { DIRECT_DEBIT_CUE } from '../vocabulary/paymentStatus.js';
import { AGREEMENT_CUE } from '../vocabulary/periods.js';
import { PRICE_CHANGE_CUE } from '../vocabulary/warningClauses.js';
import { classifyDeadline } from './classifyDeadline.js';

const MAX_LABEL_DISTANCE = 60;
const MAX_PREPOSITION_DISTANCE = 24;

const findRole = (labels, rules, maxDistance) =>
  labels.map((label) => findNearestRule(label.slice(-maxDistance), rules)).find(Boolean)?.role;

export const findLabelledRole = (labels) => findRole(labels, DATE_ROLE_RULES, MAX_LABEL_DISTANCE);

// In a form, the label of a date can continue the row above it.
const isAboutDirectDebit = (mention) => {
  const textAboveLabel = getCell(mention)?.left?.above?.text.slice(-MAX_LABEL_DISTANCE) ?? '';
  return hasCue(`${foldText(textAboveLabel)} ${mention.sentence.foldedText}`, DIRECT_DEBIT_CUE);
};

const refineRole = (role, mention) => {
  if (role === 'deadline') return classifyDeadline(mention);
  if (role === 'due' && classifyDeadline(mention) === 'discount') return 'discount';
  if (role !== 'start' && role !== 'other') return role;
  if (hasCue(mention.sentence.foldedText, PRICE_CHANGE_CUE)) return 'priceChange';
  return isAboutDirectDebit(mention) ? 'debit' : role;
};

const classifyPreposition = (prepositionRole, mention) => {
  const role = refineRole(prepositionRole, mention);
  if (role !== 'start' && role !== 'end') return role;

  const { foldedText, sectionHeading } = mention.sentence;
  if (hasCue(`${sectionHeading} ${foldedText}`, AGREEMENT_CUE)) return role;
  // "Until" introduces a deadline in a sentence that asks for an action.
  const deadlineRole = classifyDeadline(mention);
  return role === 'end' && deadlineRole !== 'deadline' ? deadlineRole : 'other';
};

// "To stop the renewal, cancel by 1 May" and "from the start date until 1 May".
const isOutranked = (labelledRole, prepositionRole) =>
  (prepositionRole === 'deadline' && !PAYMENT_ROLES.includes(labelledRole)) ||
  (prepositionRole === 'end' && labelledRole === 'start');

/** Returns the `role` of a date mention. `isInferred` is set when no label names that role. */
export const classifyByLabel = (mention, inlineLabel) => {
  const textAfter = getTextAfter(mention);
  if (hasCue(textAfter, SUPERSEDED_CUE)) return { role: null };
  if (hasCue(inlineLabel, PERIOD_BEFORE_CUE)) return { role: 'other' };

  const definedTerm = textAfter.match(DEFINED_DATE_PATTERN)?.[1];
  if (definedTerm) return { role: findLabelledRole([definedTerm]) };

  const labels = [inlineLabel, ...getCellLabels(mention)];
  const labelledRole = findLabelledRole(labels);
  const prepositionRole = findRole(labels, WEAK_DATE_ROLE_RULES, MAX_PREPOSITION_DISTANCE);
  if (labelledRole !== undefined && !isOutranked(labelledRole, prepositionRole))
    return { role: refineRole(labelledRole, mention) };

  const trailingRule = !prepositionRole && findFirstRule(textAfter, TRAILING_DATE_ROLE_RULES);
  if (trailingRule) return { role: trailingRule.role };
  return { role: classifyPreposition(prepositionRole ?? 'other', mention), isInferred: true };
};
