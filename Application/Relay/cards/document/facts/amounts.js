import { uniqBy } from 'es-toolkit';
import { findFirstRule, hasCue } from '../text/cues.js';
import { getCellLabels, getInlineLabel } from '../text/labels.js';
import { findMentions, getTextAfter } from '../text/mentions.js';
import { findMoney } from '../text/money.js';
import {
  AMOUNT_DUE_LABEL,
  AMOUNT_RULES,
  PAID_CUE,
  PAID_EXCEPTION_CUE,
  PAID_LABEL,
  TAX_LABEL,
  TOTAL_LABEL,
} from '../vocabulary/amounts.js';

const MAX_LABEL_DISTANCE = 60;

const findAmountRule = (mention, previousMention) => {
  const inlineLabel = getInlineLabel(mention, previousMention).slice(-MAX_LABEL_DISTANCE);
  // In running text, a number without a currency is a clause number or a quantity.
  if (!mention.hasCurrency && /[a-z]{2}/.test(getTextAfter(mention, 12))) return undefined;
  if (!mention.hasCurrency && mention.sentence.text.length > MAX_LABEL_DISTANCE) return undefined;
  return [inlineLabel, ...getCellLabels(mention)]
    .map((label) => findFirstRule(label, AMOUNT_RULES))
    .find(Boolean);
};

// Of several totals the largest is the grand total; for other labels the first one counts.
const compareAmounts = (first, second) =>
  first.priority - second.priority ||
  first.label.localeCompare(second.label) ||
  (first.label === TOTAL_LABEL ? second.units - first.units : second.isPositive - first.isPositive);

/** Returns one money mention for each amount label in the document, most important first. */
export const findLabelledAmounts = (sentences) => {
  const amounts = findMentions(sentences, findMoney)
    .map((mention, index, mentions) => ({
      ...mention,
      ...findAmountRule(mention, mentions[index - 1]),
    }))
    .filter(({ label }) => label);
  // With several tax rates or a tax base on the page, no single figure is "the tax".
  const taxValues = new Set(
    amounts.filter(({ label }) => label === TAX_LABEL).map(({ text }) => text),
  );
  return uniqBy(amounts.sort(compareAmounts), ({ label }) => label).filter(
    ({ label }) => label !== TAX_LABEL || taxValues.size === 1,
  );
};

/** Returns the sentence that says a bill is settled, unless an amount contradicts it. */
export const findPaidSentence = ({ sentences, lines, amounts }) => {
  const amountDue = amounts.find(({ label }) => label === AMOUNT_DUE_LABEL);
  if (amountDue && !amountDue.isPositive) return amountDue.sentence;

  const [total, paid] = [TOTAL_LABEL, PAID_LABEL].map((name) =>
    amounts.find(({ label }) => label === name),
  );
  if (!amountDue && paid && paid.text === total?.text) return paid.sentence;

  // "Already paid   40.00" is a row of a calculation, not a status.
  const rowLabels = new Set(
    lines.filter(({ text }) => findMoney(text).length > 0).flatMap((line) => [line, line.left]),
  );
  return sentences.find(
    ({ foldedText, spans }) =>
      hasCue(foldedText, PAID_CUE) &&
      !hasCue(foldedText, PAID_EXCEPTION_CUE) &&
      !(amountDue && rowLabels.has(spans[0].line)),
  );
};
