import { inRange } from 'es-toolkit';

// Multiples of the page's median price.
const LOST_POINT_RATIOS = [50, 200];
const PLAUSIBLE_INTEGER_RATIOS = [0.05, 6];
const MIN_CENTS_ONLY_RATIO = 4;

// Among two-digit prices, a lone "1" is a rule or half of a number.
const MIN_TWO_DIGIT_PRICE = 10;

/** Among prices with cents, "650" has lost its decimal point and "95" its integer part. */
const checkAgainstCents = (amount, ratio) => {
  if (inRange(ratio, ...LOST_POINT_RATIOS) && /^(?!19|20)\d{2,3}[059]$/.test(amount.price)) {
    return { ...amount, price: amount.price.replace(/\d\d$/, '.$&'), isRepaired: true };
  }
  return { ...amount, isImplausible: ratio > MIN_CENTS_ONLY_RATIO && /^\d[59]$/.test(amount.text) };
};

/** Compares a parsed amount with the rest of its page, and sets `isRepaired` or `isImplausible`. */
export const checkReading = (amount, convention) => {
  const { hasCents, mayHaveSuperscriptCents, avoidsIntegers, medianPrice } = convention;
  // Among whole prices, ".15" starts with the last dot of a leader.
  if (!hasCents && (amount.start === 0 || amount.marker) && /^\.[1-9]/.test(amount.text)) {
    return { ...amount, price: amount.number.slice(1) };
  }
  if (/\D/.test(amount.number)) return amount;
  if (mayHaveSuperscriptCents && amount.number.length > 2)
    return { ...amount, isImplausible: true };

  const ratio = Number(amount.price) / medianPrice;
  if (hasCents && amount.price === amount.number) return checkAgainstCents(amount, ratio);

  if (amount.text === '1' && medianPrice >= MIN_TWO_DIGIT_PRICE)
    return { ...amount, isImplausible: true };

  const isStrayInteger = avoidsIntegers && amount.notation === 'integer';
  return {
    ...amount,
    isImplausible: isStrayInteger && !inRange(ratio, ...PLAUSIBLE_INTEGER_RATIOS),
  };
};
