import { AMBIGUOUS_MARKERS, CURRENCY_MARKERS, THREE_DECIMAL_CURRENCIES } from './currencies.js';

const CURRENCIES_BY_MARKER = new Map(
  Object.entries(CURRENCY_MARKERS).flatMap(([currency, markers]) =>
    markers.map((marker) => [marker, currency]),
  ),
);

export const getMarkerCurrency = (marker) => CURRENCIES_BY_MARKER.get(marker) ?? null;

const resolveCurrency = (marker, pageCurrency) => {
  if (!marker || AMBIGUOUS_MARKERS[marker]?.includes(pageCurrency)) return pageCurrency;
  return getMarkerCurrency(marker);
};

/** A final group of three digits is thousands, except in currencies with three decimals. */
const splitNumber = (number, currency) => {
  const groups = number.split(/\D/);
  const hasFraction =
    groups.length > 1 && (groups.at(-1).length < 3 || THREE_DECIMAL_CURRENCIES.includes(currency));
  const fraction = hasFraction ? groups.pop() : '';
  return { integer: groups.join(''), fraction };
};

const shiftDecimalPoint = ({ integer, fraction }, exponent) => ({
  integer: integer + fraction.padEnd(exponent, '0').slice(0, exponent),
  fraction: fraction.slice(exponent),
});

/** Converts an amount from findAmounts to a decimal string and a currency, without floats. */
export const parsePrice = (amount, convention) => {
  const currency = resolveCurrency(amount.marker, convention.currency);
  const printed = splitNumber(amount.number, currency);
  const impliedExponent = convention.omitsThousands && printed.integer.length <= 3 ? 3 : 0;
  const { integer, fraction } = shiftDecimalPoint(printed, amount.exponent || impliedExponent);
  const units = integer.replace(/^0+/, '') || '0';
  return { price: fraction ? `${units}.${fraction}` : units, currency };
};
