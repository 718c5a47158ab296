const CURRENCY_SYMBOL_PATTERN = /\p{Sc}/gu;
const PLAIN_PATTERN = /^(\d+)(?:[.,](\d{1,2})?-?)?$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{1,3}))?$/;
const THREE_DECIMALS_PATTERN = /^(\d+)[.,](\d{3})$/;

// ISO 4217 currencies whose minor unit is a thousandth.
const THREE_DECIMAL_CURRENCIES = ['BHD', 'IQD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND'];

const joinDecimal = (integer, fraction) => (fraction ? `${integer}.${fraction}` : integer);

/**
 * Returns the decimal string for a typed price, or null. One separator before three digits groups
 * thousands ("1,200" and "35.000"), unless `currency` has three decimals.
 */
export const parseTypedPrice = (input, currency) => {
  const text = input
    .normalize('NFKC')
    .replace(CURRENCY_SYMBOL_PATTERN, '')
    .replaceAll('’', "'")
    .trim();

  const hasThreeDecimals = THREE_DECIMAL_CURRENCIES.includes(currency);
  const plain = PLAIN_PATTERN.exec(text) ?? (hasThreeDecimals && THREE_DECIMALS_PATTERN.exec(text));
  if (plain) return joinDecimal(plain[1], plain[2]);

  const grouped = GROUPED_PATTERN.exec(text);
  return grouped && joinDecimal(grouped[1].replace(/\D/g, ''), grouped[3]);
};
