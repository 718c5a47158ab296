import { findAmounts } from '../prices/findAmounts.js';
import { parsePrice } from '../prices/parsePrice.js';
import { ADD_ON, MARKET_PRICE, TRAILING_SIZE_LABEL } from '../vocabulary.js';

// An unmarked number this many times larger than the median price is a vintage or a code.
const MAX_UNMARKED_RATIO = 25;
const YEAR = /^(?:19[5-9]|20[0-3])\d$/;

const INTEGER_PREFIX = /(?:^|[\s/|:：~–—)）.·\p{Lo}\p{M}-]|\p{L}{3})$/u;
const INTEGER_SUFFIX = /^(?:[ .*·|–—-]{0,3}(?:$|\t|\|)| ?[/|·] ?\d| \d| \(?(?:V|VG|GF|DF)\b)/;
const NEXT_IDEOGRAPHIC_NAME = /^ ?\p{Lo}{2}/u;

const isDelimitedInteger = (text, { start, end }, { allowsIntegers }) => {
  const before = text.slice(Math.max(0, start - 4), start);
  const after = text.slice(end, end + 6);
  if (/(?:^|\t)[^\p{L}\d(（]{0,2}$/u.test(before) && /^[^\p{L}\d]{0,2}$/u.test(after)) return true;
  if (allowsIntegers && TRAILING_SIZE_LABEL.test(text.slice(Math.max(0, start - 12), start)))
    return true;
  if (!allowsIntegers || !INTEGER_PREFIX.test(before) || /\d ?[-–]\s?$/.test(before)) return false;
  return (
    INTEGER_SUFFIX.test(after) ||
    (/\p{Lu}[ |/·–-]+$/u.test(before) && /^ \p{L}\p{Ll}/u.test(after)) ||
    (/\p{Lo}{2}/u.test(before) && NEXT_IDEOGRAPHIC_NAME.test(after))
  );
};

const isParenthesized = (text, { start }) =>
  /\p{L}.*[(（][^)）]*$|[(（][^)）]*\p{L}[^)）]*$/u.test(
    text.slice(Math.max(0, start - 100), start),
  );

const isSurcharge = (text, { start }) => {
  const before = text.slice(Math.max(0, start - 100), start);
  return /\+ ?$/.test(before) || ADD_ON.test(before);
};

const isPrice = (text, amount, convention) => {
  if (Number(amount.price) === 0 || isSurcharge(text, amount)) return false;
  const isAloneInParentheses = /^\(.+\)$/.test(text.slice(amount.start - 1, amount.end + 1));
  if (amount.notation === 'marked') return isAloneInParentheses || !isParenthesized(text, amount);

  if (isParenthesized(text, amount)) return false;
  if (Number(amount.price) > MAX_UNMARKED_RATIO * convention.medianPrice) return false;
  if (YEAR.test(amount.text) && !(amount.text.endsWith('0') && convention.medianPrice > 200)) {
    return false;
  }
  return amount.notation === 'decimal' || isDelimitedInteger(text, amount, convention);
};

/**
 * Among whole prices, ".15" starts with the last dot of a leader. Among prices with cents, "650" has
 * lost its decimal point and "95" its integer part.
 */
const checkDecimalPoint = (amount, { hasCents, avoidsIntegers, medianPrice }) => {
  const ratio = Number(amount.price) / medianPrice;
  if (!hasCents && avoidsIntegers && amount.notation === 'integer') {
    return { ...amount, isImplausible: ratio > 6 || ratio < 0.05 };
  }
  if (!hasCents && /^\.[1-9]/.test(amount.text))
    return { ...amount, price: amount.number.slice(1) };
  if (!hasCents || amount.price !== amount.number || /\D/.test(amount.number)) return amount;
  if (ratio > 50 && ratio < 200 && /^\d{2,3}[059]$/.test(amount.price) && !YEAR.test(amount.text)) {
    return { ...amount, price: amount.price.replace(/\d\d$/, '.$&'), isRepaired: true };
  }
  return { ...amount, isImplausible: ratio > 4 && /^\d[59]$/.test(amount.text) };
};

const findMarketPrice = (text) => {
  const match = MARKET_PRICE.exec(text);
  if (!match) return [];
  const end = match.index + match[0].length;
  return [{ text: match[0], start: match.index, end, price: null, currency: null }];
};

/** Returns the prices in one line of text, in order. "Market price" has a null `price`. */
export const findLinePrices = (text, convention) => {
  const prices = findAmounts(text)
    .map((amount) => ({ ...amount, ...parsePrice(amount, convention) }))
    .map((amount) => checkDecimalPoint(amount, convention))
    .filter((amount) => isPrice(text, amount, convention));
  return prices.length > 0 ? prices : findMarketPrice(text);
};
