// A narrow space groups digits in every locale, whereas "," and "." can be read as a decimal mark.
const GROUP_SEPARATOR = '\u202F';

const groupDigits = (price) =>
  price.replace(/^\d{5,}/, (integer) => integer.replace(/\B(?=(\d{3})+$)/g, GROUP_SEPARATOR));

/** Returns null without a price. `price` is a decimal string and is never parsed as a number. */
export const formatPrice = ({ price, currency }) =>
  price === null ? null : [groupDigits(price), currency].filter(Boolean).join(' ');
