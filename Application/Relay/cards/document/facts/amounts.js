import { countBy, groupBy, orderBy, uniqBy } from 'es-toolkit';
import { getInlineLabel } from '../text/labels.js';
import { findMentions, findPatternMentions } from '../text/mentions.js';
import { findMoney } from '../text/money.js';
import {
  AMOUNT_DUE_LABEL,
  BALANCE_LABEL,
  CHANGE_SEPARATOR_PATTERN,
  FEE_LABEL,
  GENERIC_AMOUNT_LABEL,
  PRIMARY_AMOUNT_LABELS,
  REFUND_LABEL,
  SECONDARY_AMOUNT_LABELS,
  TAX_LABEL,
  TOTAL_LABEL,
} from '../vocabulary/amounts.js';
import { findAmountLabel } from './amountLabels.js';

const MAX_FEE_COUNT = 3;
const TOTAL_LABELS = [AMOUNT_DUE_LABEL, TOTAL_LABEL];
const WHOLE_NUMBER_CELL_PATTERN = /^(?:[1-9]\d{1,6}|[1-9]\d{0,2}(?:,\d{2,3}){1,2})(?=(?:\/-)?$)/g;

const labelMoney = (mentions, document) => {
  const amounts = [];
  for (const mention of mentions) {
    const previous = amounts.at(-1);
    const isNewValue =
      previous?.sentence === mention.sentence &&
      CHANGE_SEPARATOR_PATTERN.test(getInlineLabel(mention, previous));
    if (isNewValue) {
      amounts.push({ ...mention, label: previous.label ?? 'Price', oldAmount: previous });
      previous.label = null;
    } else {
      amounts.push({ ...mention, label: findAmountLabel(mention, previous, document) });
    }
  }
  return amounts;
};

/** Labels an amount with unknown wording as the total if it is the sum of a tax and its base. */
const labelSums = (amounts) =>
  amounts.map((amount, index) => {
    const [base, tax] = [amounts[index - 2], amounts[index - 1]];
    const isSum =
      base && tax.label === TAX_LABEL && tax.isPositive && base.cents + tax.cents === amount.cents;
    return isSum && amount.label === undefined ? { ...amount, label: TOTAL_LABEL } : amount;
  });

// Without a currency or decimals, a "total" can also be a quantity.
const findWholeNumberTotals = (document) =>
  labelMoney(
    findPatternMentions(document.sentences, WHOLE_NUMBER_CELL_PATTERN).map((mention) => ({
      ...mention,
      cents: Number(mention.text.replaceAll(',', '')) * 100,
      isPositive: true,
      lowConfidence: true,
    })),
    document,
  ).filter(({ label }) => TOTAL_LABELS.includes(label));

/** Returns every money mention that has a `label`, in reading order. */
export const findLabelledAmounts = (document) => {
  const amounts = labelSums(
    labelMoney(findMentions(document.sentences, findMoney), document),
  ).filter(({ label }) => label);
  const lacksTotal = !amounts.some(({ label }) => TOTAL_LABELS.includes(label));
  return lacksTotal && document.kind?.isBill
    ? [...amounts, ...findWholeNumberTotals(document)]
    : amounts;
};

// A bill repeats the amount to pay, but not the smaller parts of it that share its label.
const selectAmountDue = (amounts) => {
  const counts = countBy(amounts, ({ cents }) => cents);
  const criteria = ['isPositive', ({ cents }) => counts[cents], 'cents'];
  return orderBy(amounts, criteria, ['desc'])[0];
};

const selectForLabel = (label, amountsByLabel, { kind }) => {
  const amounts = amountsByLabel[label];
  const distinctAmounts = uniqBy(amounts, ({ cents }) => cents);
  switch (label) {
    case AMOUNT_DUE_LABEL:
      return [selectAmountDue(amounts)];
    case TOTAL_LABEL:
      // Beside a balance or a refund, a total is that of one section.
      return [BALANCE_LABEL, REFUND_LABEL].some((other) => amountsByLabel[other]?.[0].isPositive)
        ? []
        : orderBy(amounts, ['cents', 'hasCurrency'], ['desc', 'desc']).slice(0, 1);
    case TAX_LABEL:
      // With several tax rates or a tax base on the page, no single figure is "the tax".
      return distinctAmounts.length === 1 ? distinctAmounts : [];
    case FEE_LABEL:
    case GENERIC_AMOUNT_LABEL:
      // In the table of a bill these are line items.
      return distinctAmounts
        .filter(({ index }) => index > 0 || !kind?.isBill)
        .slice(0, kind?.isBill ? 1 : MAX_FEE_COUNT);
    default:
      return [amounts.find(({ isPositive }) => isPositive) ?? amounts[0]];
  }
};

/** Returns the members of `labelledAmounts` that represent their labels, most important first. */
export const selectAmounts = (labelledAmounts, document) => {
  const amountsByLabel = groupBy(labelledAmounts, ({ label }) => label);
  return [...PRIMARY_AMOUNT_LABELS, ...SECONDARY_AMOUNT_LABELS]
    .filter((label) => label in amountsByLabel)
    .flatMap((label) => selectForLabel(label, amountsByLabel, document));
};
