import { hasCue } from '../text/cues.js';
import { createMention } from '../text/mentions.js';
import { findMoney } from '../text/money.js';
import {
  AMOUNT_DUE_LABEL,
  BALANCE_LABEL,
  PAID_LABEL,
  PREVIOUS_BALANCE_LABEL,
  TOTAL_LABEL,
} from '../vocabulary/amounts.js';
import { PAID_CUE, PAID_EXCEPTION_CUE } from '../vocabulary/paymentStatus.js';

const findByLabel = (amounts, label) => amounts.find((amount) => amount.label === label);

/** Returns the zero balance or the full payment that settles the bill. */
const findSettlingAmount = ({ amounts, labelledAmounts }) => {
  const amountDue = findByLabel(amounts, AMOUNT_DUE_LABEL);
  if (amountDue && !amountDue.isPositive) return amountDue;

  const billedAmount = amountDue ?? findByLabel(amounts, TOTAL_LABEL);
  const payment = labelledAmounts.find(
    ({ label, cents }) => label === PAID_LABEL && cents === billedAmount?.cents,
  );
  const finalBalance = labelledAmounts.findLast(({ label }) =>
    [AMOUNT_DUE_LABEL, BALANCE_LABEL].includes(label),
  );
  // On a recurring bill, a payment of the same amount settled the previous one.
  if (findByLabel(amounts, PREVIOUS_BALANCE_LABEL) || finalBalance?.isPositive) return undefined;
  return amountDue ? payment && finalBalance : (payment ?? (billedAmount && finalBalance));
};

const findPaidStatement = ({ sentences, lines, amounts }) => {
  const moneyLines = lines.filter(({ text }) => findMoney(text).length > 0);
  // "Already paid" beside or above an amount is part of a calculation, not a status.
  const amountLabels = new Set(moneyLines.flatMap(({ left, above }) => [left, above]));
  const hasAmountDue = Boolean(findByLabel(amounts, AMOUNT_DUE_LABEL));
  const isPartOfCalculation = ({ text, spans }) =>
    (amountLabels.has(spans[0].line) && !/^\p{Lu}+$|\.$/u.test(text)) ||
    (hasAmountDue && findMoney(text).length > 0);

  const sentence = sentences.find(
    (candidate) =>
      hasCue(candidate.foldedText, PAID_CUE) &&
      !hasCue(candidate.foldedText, PAID_EXCEPTION_CUE) &&
      !candidate.text.endsWith('?') &&
      !isPartOfCalculation(candidate),
  );
  return sentence && createMention(sentence);
};

/** Returns the amount or sentence which shows that a bill is settled, if there is one. */
export const findPaidMention = (document) =>
  document.isContract ? undefined : (findSettlingAmount(document) ?? findPaidStatement(document));
