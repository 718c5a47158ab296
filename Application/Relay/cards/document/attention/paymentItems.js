import { formatLongDate } from '../../common/dates/calendar.js';
import { hasCue } from '../text/cues.js';
import { createMentionSource } from '../text/mentions.js';
import {
  AMOUNT_DUE_LABEL,
  DIRECT_DEBIT_CUE,
  MINIMUM_PAYMENT_LABEL,
  OVERDUE_LABEL,
  TOTAL_LABEL,
} from '../vocabulary/amounts.js';
import { createQuotedItem } from './quotedItem.js';

const findPayableAmount = ({ amounts, kind }, dueDate) => {
  const labels = [MINIMUM_PAYMENT_LABEL, AMOUNT_DUE_LABEL];
  if (kind?.isBill || dueDate) labels.push(TOTAL_LABEL);
  return labels
    .map((label) => amounts.find((amount) => amount.label === label && amount.isPositive))
    .find(Boolean);
};

const createAmountItem = (document, keyDates) => {
  const dueDate = keyDates.find(({ role }) => role === 'due' || role === 'debit');
  const amount = document.isContract ? null : findPayableAmount(document, dueDate);
  if (!amount) return null;

  // A date that needs checking is displayed only in the list of dates, where it is marked.
  const dateText = dueDate && !dueDate.lowConfidence ? formatLongDate(dueDate.date) : null;
  const debitSentence = document.sentences.find(({ foldedText }) =>
    hasCue(foldedText, DIRECT_DEBIT_CUE),
  );
  if (debitSentence) {
    const summary = `${amount.text} will be taken from your account${dateText ? ` from ${dateText}` : ''}`;
    return createQuotedItem({ summary, severity: 'info', sentence: debitSentence });
  }
  const qualifier = amount.label === MINIMUM_PAYMENT_LABEL ? 'A minimum payment' : 'A payment';
  return {
    text: `${qualifier} of ${amount.text} is due${dateText ? ` by ${dateText}` : ''}.`,
    severity: 'warning',
    source: createMentionSource(amount),
  };
};

const createOverdueItem = ({ amounts }) => {
  const amount = amounts.find(({ label, isPositive }) => label === OVERDUE_LABEL && isPositive);
  return (
    amount && {
      text: `${amount.text} is already overdue.`,
      severity: 'warning',
      source: createMentionSource(amount),
    }
  );
};

const createInvalidIbanItem = ({ iban }) =>
  iban?.isValid === false && {
    text: 'The IBAN could not be verified, so it is left out. Copy it from the original.',
    severity: 'info',
    source: createMentionSource(iban),
  };

/** Returns the items that say whether, how much and when to pay. */
export const createPaymentItems = (document, keyDates) => {
  if (document.paidSentence) {
    return [
      createQuotedItem({
        summary: 'Nothing left to pay',
        severity: 'info',
        sentence: document.paidSentence,
      }),
    ];
  }
  return [
    createAmountItem(document, keyDates),
    createOverdueItem(document),
    createInvalidIbanItem(document),
  ].filter(Boolean);
};
