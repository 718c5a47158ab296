import { formatLongDate } from '../../common/dates/calendar.js';
import { hasCue } from '../text/cues.js';
import { createMentionSource } from '../text/mentions.js';
import {
  AMOUNT_DUE_LABEL,
  BALANCE_LABEL,
  FINE_LABEL,
  GENERIC_AMOUNT_LABEL,
  MINIMUM_PAYMENT_LABEL,
  OVERDUE_LABEL,
  PREMIUM_LABEL,
  REFUND_LABEL,
  TOTAL_LABEL,
} from '../vocabulary/amounts.js';
import { PAYMENT_ROLES } from '../vocabulary/dateRoles.js';
import { CONDITION_CUE, DIRECT_DEBIT_CUE, NOT_A_BILL_CUE } from '../vocabulary/paymentStatus.js';
import { createQuotedItem } from './quotedItem.js';

const EXPLICIT_LABELS = [MINIMUM_PAYMENT_LABEL, AMOUNT_DUE_LABEL];
const BILL_LABELS = [...EXPLICIT_LABELS, BALANCE_LABEL, TOTAL_LABEL];
// With a payment date on the page, any of these is the amount to pay.
const DATED_LABELS = [...BILL_LABELS, PREMIUM_LABEL, FINE_LABEL, GENERIC_AMOUNT_LABEL];

const findPositiveAmount = (amounts, labels) =>
  labels
    .map((label) => amounts.find((amount) => amount.label === label && amount.isPositive))
    .find(Boolean);

const findPayableAmount = ({ amounts, kind }, paymentDate) => {
  // An annual bill that ends in a refund also prints the total for the year.
  if (findPositiveAmount(amounts, [REFUND_LABEL]))
    return findPositiveAmount(amounts, EXPLICIT_LABELS);
  if (paymentDate) return findPositiveAmount(amounts, DATED_LABELS);
  return findPositiveAmount(amounts, kind?.isBill ? BILL_LABELS : EXPLICIT_LABELS);
};

const createItem = (text, severity, mention) => ({
  text,
  severity,
  source: createMentionSource(mention),
});

// A date that needs checking is displayed only in the list of dates, where it is marked.
const formatDatePhrase = (preposition, keyDate) =>
  keyDate && !keyDate.lowConfidence ? ` ${preposition} ${formatLongDate(keyDate.date)}` : '';

const createDebitItem = ({ sentences }, amount, paymentDates) => {
  const sentence = sentences.find(
    ({ foldedText }) => hasCue(foldedText, DIRECT_DEBIT_CUE) && !hasCue(foldedText, CONDITION_CUE),
  );
  if (!sentence) return null;
  const debitDate = paymentDates.find(({ role }) => role === 'debit') ?? paymentDates[0];
  const summary = `${amount.text} will be taken from your account${formatDatePhrase('on or after', debitDate)}`;
  return createQuotedItem({ summary, severity: 'info', sentence });
};

const describePayment = (amount, dueDate) => {
  // A shop's invoice often states neither a due date nor that the order was prepaid.
  if (!dueDate && amount.label === TOTAL_LABEL) {
    return `A payment of ${amount.text} is due, unless you have already paid.`;
  }
  const subject = amount.label === MINIMUM_PAYMENT_LABEL ? 'A minimum payment' : 'A payment';
  const verb = dueDate?.role === 'overdue' ? 'was due' : 'is due';
  const preposition = dueDate?.isInSchedule ? 'in parts, the first by' : 'by';
  return `${subject} of ${amount.text} ${verb}${formatDatePhrase(preposition, dueDate)}.`;
};

const createAmountItem = (document, keyDates) => {
  const paymentDates = keyDates.filter(({ role }) => PAYMENT_ROLES.includes(role));
  const amount = findPayableAmount(document, paymentDates[0]);
  if (!amount) return null;
  const dueDate =
    paymentDates.find(({ sentence, role }) => role === 'due' && sentence === amount.sentence) ??
    paymentDates[0];
  return (
    createDebitItem(document, amount, paymentDates) ??
    createItem(describePayment(amount, dueDate), 'warning', amount)
  );
};

const createOverdueItem = ({ amounts }) => {
  const amount = findPositiveAmount(amounts, [OVERDUE_LABEL]);
  return amount && createItem(`${amount.text} is already overdue.`, 'warning', amount);
};

const createRefundItem = ({ amounts, kind }) => {
  const labels = kind?.name === 'Credit note' ? [AMOUNT_DUE_LABEL, TOTAL_LABEL] : [REFUND_LABEL];
  const amount = amounts.find(({ label, cents }) => labels.includes(label) && cents > 0);
  return amount && createItem(`${amount.text} is a credit or refund to you.`, 'info', amount);
};

const createInvalidIbanItem = ({ iban }) =>
  iban?.isValid === false &&
  createItem(
    'The IBAN could not be verified, so it is left out. Copy it from the original.',
    'info',
    iban,
  );

const createPaidItem = (paidMention) => {
  const summary = 'Nothing left to pay';
  // An amount in a table is a sentence of its own, which says nothing without its label.
  return paidMention.label
    ? createItem(`${summary}. ${paidMention.label}: ${paidMention.text}.`, 'info', paidMention)
    : createQuotedItem({ summary, severity: 'info', sentence: paidMention.sentence });
};

/** Returns the items that say whether, how much and when to pay. */
export const createPaymentItems = (document, keyDates) => {
  if (document.isContract) return [createInvalidIbanItem(document)].filter(Boolean);
  if (document.kind?.name === 'Credit note') return [createRefundItem(document)].filter(Boolean);
  if (document.paidMention) return [createPaidItem(document.paidMention)];
  const disclaimer = document.sentences.find(({ foldedText }) =>
    hasCue(foldedText, NOT_A_BILL_CUE),
  );
  if (disclaimer) {
    return [
      createQuotedItem({
        summary: 'No payment is requested',
        severity: 'info',
        sentence: disclaimer,
      }),
    ];
  }
  return [
    createAmountItem(document, keyDates) ?? createRefundItem(document),
    createOverdueItem(document),
    createInvalidIbanItem(document),
  ].filter(Boolean);
};
