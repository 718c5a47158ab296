import { findFirstRule, hasCue } from '../text/cues.js';
import { getColumnLabels, getInlineLabel, getRowLabels } from '../text/labels.js';
import { getMentionLines, getTextAfter, splitClauses } from '../text/mentions.js';
import { isProse } from '../text/paragraphs.js';
import {
  AMOUNT_DUE_LABEL,
  AMOUNT_RULES,
  BALANCE_LABEL,
  BILL_ONLY_LABELS,
  DEPOSIT_LABEL,
  GENERIC_AMOUNT_LABEL,
  LATE_FEE_LABEL,
  MONTHLY_CUE,
  PAID_LABEL,
  REGULAR_PAYMENT_LABEL,
  RENT_LABEL,
  SHARE_CAPITAL_CUE,
  TOTAL_LABEL,
  TRAILING_AMOUNT_RULES,
} from '../vocabulary/amounts.js';

const MAX_LABEL_DISTANCE = 60;
const CONTRACT_RULES = AMOUNT_RULES.filter(({ label }) => !BILL_ONLY_LABELS.includes(label));
const VAGUE_LABELS = [undefined, GENERIC_AMOUNT_LABEL, REGULAR_PAYMENT_LABEL];
const SECTION_RULES = AMOUNT_RULES.filter(({ label }) =>
  [LATE_FEE_LABEL, DEPOSIT_LABEL, RENT_LABEL, 'Salary', 'Purchase price'].includes(label),
);
const SUMMARY_LABELS = [AMOUNT_DUE_LABEL, BALANCE_LABEL, TOTAL_LABEL, PAID_LABEL];
const LEADING_DATE_PATTERN = /^(?:\d\d?[./-]\d\d[./ -]|\d\d\/\d\d$|\d\d? [A-Z][a-z]{2}\b)/;

const findLabel = (texts, rules) =>
  texts.map((text) => findFirstRule(text, rules)).find(Boolean)?.label;

// In running text, a number without a currency is a clause number or a quantity.
const isPlainNumber = (mention) =>
  !mention.hasCurrency &&
  (/^\W*[a-z]{2}/.test(getTextAfter(mention)) || mention.sentence.text.length > MAX_LABEL_DISTANCE);

const isInTransactionRow = (mention) =>
  LEADING_DATE_PATTERN.test(getMentionLines(mention)[0].rowStart.text);

const findPrecedingLabel = (mention, inlineLabel, rules) => {
  const nearText = inlineLabel.slice(-MAX_LABEL_DISTANCE);
  const rowTexts = [splitClauses(nearText).at(-1), nearText, ...getRowLabels(mention)];
  const rowLabel = findLabel(rowTexts, rules);
  // The description of a transaction, such as "Rent", says nothing about the document.
  const isDescription = isInTransactionRow(mention) && !SUMMARY_LABELS.includes(rowLabel);
  return rowLabel === undefined || isDescription
    ? findLabel(getColumnLabels(mention), rules)
    : rowLabel;
};

/** Replaces a vague label such as "the sum of" with the subject of the sentence or section. */
const refineVagueLabel = (label, mention, inlineLabel, { isContract, kind }) => {
  const isMonthly = label === REGULAR_PAYMENT_LABEL || hasCue(getTextAfter(mention), MONTHLY_CUE);
  const fallbackLabel = isMonthly ? REGULAR_PAYMENT_LABEL : GENERIC_AMOUNT_LABEL;
  const { foldedText, sectionHeading, text } = mention.sentence;
  // The unlabelled amounts of a bill are its line items and small print.
  if (!isContract) return kind?.isBill || !isProse(text) ? label : fallbackLabel;

  const isConditional = /\b(?:if|in the event)\b/.test(foldedText);
  const subject = !isConditional && findLabel([inlineLabel, sectionHeading], SECTION_RULES);
  if (subject) return subject;
  if (findLabel([sectionHeading], SECTION_RULES) === LATE_FEE_LABEL) return LATE_FEE_LABEL;
  if (isMonthly && kind.name === 'Lease' && !isConditional) return RENT_LABEL;
  return mention.hasCurrency ? fallbackLabel : label;
};

/** Returns the label of a money `mention`, or a falsy value when it is not worth displaying. */
export const findAmountLabel = (mention, previousMention, document) => {
  if (isPlainNumber(mention)) return undefined;
  const trailingLabel = findLabel([getTextAfter(mention)], TRAILING_AMOUNT_RULES);
  if (trailingLabel) return trailingLabel;

  const inlineLabel = getInlineLabel(mention, previousMention);
  if (hasCue(inlineLabel, SHARE_CAPITAL_CUE)) return undefined;
  const rules = document.isContract ? CONTRACT_RULES : AMOUNT_RULES;
  const label = findPrecedingLabel(mention, inlineLabel, rules);
  return VAGUE_LABELS.includes(label)
    ? refineVagueLabel(label, mention, inlineLabel, document)
    : label;
};
