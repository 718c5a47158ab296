import { capitalize, partition } from 'es-toolkit';
import { getTextBefore } from '../text/mentions.js';
import {
  AMOUNT_DUE_LABEL,
  BALANCE_LABEL,
  FEE_LABEL,
  GENERIC_AMOUNT_LABEL,
  PRIMARY_AMOUNT_LABELS,
  TOTAL_LABEL,
} from '../vocabulary/amounts.js';
import { findContactFacts } from './contacts.js';
import { createFact, getComparisonKey } from './createFact.js';
import { findDetailFacts } from './details.js';
import { createIbanFact } from './ibans.js';
import { findPrintedFieldFacts } from './printedFields.js';
import { findReferenceFacts } from './references.js';

const MAX_FACT_COUNT = 12;
const GENERIC_LABELS = [BALANCE_LABEL, TOTAL_LABEL, GENERIC_AMOUNT_LABEL, FEE_LABEL];
// "a set-up fee of"
const FEE_NAME_PATTERN =
  /\ban? ((?:[a-z-]+ ){0,3}(?:fee|retainer|royalty|bonus)) (?:of|in the amount of|equal to)[^\d]{0,60}$/;

const isInformative = (amount, index, amounts) => {
  const isRepeated = amounts.slice(0, index).some(({ cents }) => cents === amount.cents);
  if (isRepeated && GENERIC_LABELS.includes(amount.label)) return false;
  return amount.cents > 0 || amount.label === AMOUNT_DUE_LABEL;
};

const createAmountFacts = (amount) => {
  const feeName = amount.label === FEE_LABEL && getTextBefore(amount).match(FEE_NAME_PATTERN)?.[1];
  const label = feeName ? capitalize(feeName) : amount.label;
  return amount.oldAmount
    ? [createFact(`${label} (new)`, amount), createFact(`${label} (old)`, amount.oldAmount)]
    : [createFact(label, amount)];
};

/** Returns `facts` followed by the members of `otherFacts` whose values are new. */
const appendDistinctFacts = (facts, otherFacts) => {
  const keys = new Set(facts.map(({ value }) => getComparisonKey(value)));
  const distinctFacts = [...facts];
  for (const fact of otherFacts) {
    const key = getComparisonKey(fact.value);
    if (!keys.has(key)) distinctFacts.push(fact);
    keys.add(key);
  }
  return distinctFacts;
};

/** Returns the facts in display order: who, how much, what to quote, then the details. */
export const extractKeyFacts = (document) => {
  const { sentences, partyFacts, otherNameFacts, iban } = document;
  const [primaryAmounts, secondaryAmounts] = partition(
    document.amounts.filter(isInformative),
    ({ label }) => PRIMARY_AMOUNT_LABELS.includes(label),
  );
  return appendDistinctFacts(
    [...partyFacts, ...primaryAmounts.flatMap(createAmountFacts)],
    [
      ...(iban?.isValid ? [createIbanFact(iban)] : []),
      ...findReferenceFacts(sentences),
      ...findDetailFacts(document),
      ...secondaryAmounts.flatMap(createAmountFacts),
      ...otherNameFacts,
      ...findContactFacts(document),
      ...findPrintedFieldFacts(sentences),
    ],
  ).slice(0, MAX_FACT_COUNT);
};
