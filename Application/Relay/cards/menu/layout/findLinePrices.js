import { checkReading } from '../prices/checkReading.js';
import { findAmounts } from '../prices/findAmounts.js';
import { parsePrice } from '../prices/parsePrice.js';
import { ADD_ON, MARKET_PRICE, TRAILING_SIZE_LABEL } from '../vocabulary.js';

// An unmarked number this many times larger than the median price is a vintage or a code.
const MAX_UNMARKED_RATIO = 25;
const YEAR = /^(?:19[5-9]|20[0-3])\d$/;

const CONTEXT_LENGTH = 100;

const CELL_START = /(?:^|\t)[^\p{L}\d(（]{0,2}$/u;
const CELL_END = /^[^\p{L}\d]{0,2}$/u;
const NAME_END = /(?:^|[\s/|:：~–—)）.·\p{Lo}\p{M}-]|\p{L}{3})(?<!\d ?[-–]\s?)$/u;

// The text before and after a bare integer that is a price, on a page that has such prices.
const INTEGER_CONTEXTS = [
  // The last word, or one before another price or a diet code: "Soup 7", "Soup 7 / 9", "Soup 7 GF".
  [NAME_END, /^(?:[ .*·|–—-]{0,3}(?:$|\t|\|)| ?[/|·] ?\d| \d| \(?(?:vg?|[gd]f)\b)/i],
  // After a size: "Cup 5 Bowl 8".
  [TRAILING_SIZE_LABEL, /^[ ,/]+\p{L}+\.? ?\d/u],
  // Between an upper-case name and its description: "SOUP 7 with bread".
  [/(?:\p{Lu}{2}|\))[ |/·–-]{1,3}$/u, /^ \p{L}\p{Ll}/u],
  // Between two ideographic names.
  [/\p{Lo}{2}\s{0,2}$/u, /^ ?\p{Lo}{2}/u],
];

const getContext = (text, { start, end }) => ({
  before: text.slice(Math.max(0, start - CONTEXT_LENGTH), start),
  after: text.slice(end, end + CONTEXT_LENGTH),
});

const isDelimitedInteger = ({ before, after }, { allowsIntegers }) =>
  (CELL_START.test(before) && CELL_END.test(after)) ||
  /[大中小半][份碗杯]$/.test(before) ||
  (allowsIntegers &&
    INTEGER_CONTEXTS.some(([prefix, suffix]) => prefix.test(before) && suffix.test(after)));

const isInRemark = ({ before }) => /[(（][^)）]*$/.test(before) && /\p{L}/u.test(before);

const isSurcharge = ({ before }) => /\+ ?$/.test(before) || ADD_ON.test(before);

const isVintageOrCode = ({ text, price }, { medianPrice }) =>
  Number(price) > MAX_UNMARKED_RATIO * medianPrice ||
  (YEAR.test(text) && !(text.endsWith('0') && medianPrice > 200));

const isCount = ({ text }, { after }) => /^[1-4]$/.test(text) && /^ \p{L}{3}/u.test(after);

const isPrice = (amount, context, convention) => {
  if (Number(amount.price) === 0 || isSurcharge(context)) return false;
  const fillsParentheses = context.before.endsWith('(') && context.after.startsWith(')');
  if (amount.notation === 'marked') return fillsParentheses || !isInRemark(context);

  if (isInRemark(context)) return fillsParentheses && /\.\d\d$/.test(amount.text);
  if (isVintageOrCode(amount, convention) || isCount(amount, context)) return false;
  return amount.notation === 'decimal' || isDelimitedInteger(context, convention);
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
    .map((amount) => checkReading(amount, convention))
    .filter((amount) => isPrice(amount, getContext(text, amount), convention));
  return prices.length > 0 ? prices : findMarketPrice(text);
};
