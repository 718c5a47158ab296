/** Returns null without a price. `price` is a decimal string and is never parsed as a number. */
export const formatPrice = ({ price, currency }) =>
  price === null ? null : [price, currency].filter(Boolean).join(' ');
