import { partition, uniqBy } from 'es-toolkit';
import { AMOUNT_DUE_LABEL } from '../vocabulary/amounts.js';
import { findContactFacts } from './contacts.js';
import { findTermFacts } from './contractFacts.js';
import { createFact } from './createFact.js';
import { findPrintedFieldFacts } from './printedFields.js';
import { findReferenceFacts } from './references.js';

const MAX_FACT_COUNT = 12;
const MAX_PRIMARY_AMOUNT_PRIORITY = 5;
const GENERIC_AMOUNT_LABELS = ['Total', 'Amount', 'Fee'];

const getValueKey = (value) => value.toLowerCase().replace(/[^\p{L}\d]/gu, '');

const isInformative = (amount, index, amounts) => {
  const isRepeated = amounts
    .slice(0, index)
    .some(({ text }) => getValueKey(text) === getValueKey(amount.text));
  if (isRepeated && GENERIC_AMOUNT_LABELS.includes(amount.label)) return false;
  return /[1-9]/.test(amount.text) || amount.label === AMOUNT_DUE_LABEL;
};

const createAmountFact = (amount) => createFact(amount.label, amount);

/** Returns the facts in display order: who, how much, what to quote, then the details. */
export const extractKeyFacts = (document) => {
  const { sentences, parties, iban, isContract } = document;
  const [primaryAmounts, secondaryAmounts] = partition(
    document.amounts.filter(isInformative),
    ({ priority }) => priority <= MAX_PRIMARY_AMOUNT_PRIORITY,
  );
  const leadingFacts = [...parties, ...primaryAmounts.map(createAmountFact)];
  const leadingKeys = leadingFacts.map(({ value }) => getValueKey(value));
  const otherFacts = [
    ...(iban?.isValid ? [createFact('IBAN', iban, iban.iban)] : []),
    ...findReferenceFacts(sentences),
    ...(isContract ? findTermFacts(document) : []),
    ...secondaryAmounts.map(createAmountFact),
    ...findContactFacts(document),
    ...findPrintedFieldFacts(sentences),
  ].filter(({ value }) => !leadingKeys.includes(getValueKey(value)));
  return [...leadingFacts, ...uniqBy(otherFacts, ({ value }) => getValueKey(value))].slice(
    0,
    MAX_FACT_COUNT,
  );
};
