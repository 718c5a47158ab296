import { escapeRegExp } from 'es-toolkit';
import { AMBIGUOUS_MARKERS, CURRENCY_MARKERS } from '../../menu/prices/currencies.js';

const MARKER = [...Object.values(CURRENCY_MARKERS).flat(), ...Object.keys(AMBIGUOUS_MARKERS)]
  .sort((first, second) => second.length - first.length)
  .map(escapeRegExp)
  .join('|');

const SIGN = String.raw`(?<!\S)[-−]`;
const PREFIX = String.raw`(?:\p{Sc}|(?<![a-z])(?:rs\.|${MARKER})) ?-?`;
const INTEGER = [
  String.raw`\d{1,3}(?:[.,'’]\d{3}){1,3}`,
  // Indian grouping: 1,25,000.
  String.raw`\d{1,2}(?:,\d\d){1,2},\d{3}`,
  String.raw`\d{1,3}(?: \d{3}){1,3}(?=,\d\d| ?€| euro)`,
  String.raw`\d{1,9}`,
].join('|');
const FRACTION = String.raw`\d\d|--?|\d(?= (?:[mb]illion|mio))`;
const NUMBER = String.raw`(?<!\d[.,/]?)(?<integer>${INTEGER})(?:[.,](?<fraction>${FRACTION}))?(?![.,/]?\d| ?%|(?:st|nd|rd|th)\b)`;
const SCALE = String.raw` (?:million|billion|mio\.?)`;
const SUFFIX = String.raw` ?(?:${MARKER}|dollars)(?![a-z]| ?\d)`;
const MONEY_PATTERN = new RegExp(
  `(?:${SIGN})?(?<prefix>${PREFIX})?${NUMBER}(?:${SCALE})?(?<suffix>${SUFFIX})?`,
  'giu',
);
const NEGATIVE_PREFIX_PATTERN = /^\D*[-−]/;
const CREDIT_SUFFIX_PATTERN = /^ ?(?:CR\b|Cr\b|in credit|-(?!\S)(?! \w))/;

const parseCents = ({ integer, fraction }) =>
  Number(integer.replace(/\D/g, '')) * 100 + (Number(fraction) || 0);

/**
 * Returns the numbers in `text` that have a currency marker or two decimals. `text` is displayed as
 * printed; the unsigned `cents` is for comparisons only.
 */
export const findMoney = (text) =>
  [...text.matchAll(MONEY_PATTERN)]
    .filter(({ groups }) => groups.prefix || groups.suffix || groups.fraction)
    .map(({ 0: matchedText, index, groups }) => ({
      index,
      text: matchedText,
      hasCurrency: Boolean(groups.prefix || groups.suffix),
      cents: parseCents(groups),
      isPositive:
        parseCents(groups) > 0 &&
        !NEGATIVE_PREFIX_PATTERN.test(matchedText) &&
        !CREDIT_SUFFIX_PATTERN.test(text.slice(index + matchedText.length)),
    }));
