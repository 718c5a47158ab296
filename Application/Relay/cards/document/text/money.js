import { AMBIGUOUS_MARKERS, CURRENCY_MARKERS } from '../../menu/prices/currencies.js';

const MARKER = [...Object.values(CURRENCY_MARKERS).flat(), ...Object.keys(AMBIGUOUS_MARKERS)]
  .sort((first, second) => second.length - first.length)
  .map((marker) => marker.replace(/[$.]/g, '\\$&'))
  .join('|');
const INTEGER = String.raw`\d{1,3}(?:(?:[.,'’]\d{3}){1,3}|(?:,\d\d){1,2},\d{3}|(?: \d{3}){1,3}(?=,\d\d| ?€))|\d{1,9}`;
const MONEY_PATTERN = new RegExp(
  String.raw`(?:(?<!\S)-)?(?<prefix>(?:\p{Sc}|(?<![a-z])(?:${MARKER})) ?-?)?(?<!\d[.,/]?)(?<integer>${INTEGER})` +
    String.raw`(?:[.,](?<fraction>\d\d|--?))?(?![.,/]?\d| ?%)(?: (?:million|billion|mio\.?))?(?<suffix> ?(?:${MARKER})(?![a-z]| ?\d))?`,
  'giu',
);

/**
 * Returns the numbers in `text` that have a currency marker or two decimals. `text` is displayed as
 * printed; `units` is the integer part, for comparisons only.
 */
export const findMoney = (text) =>
  [...text.matchAll(MONEY_PATTERN)]
    .filter(({ groups }) => groups.prefix || groups.suffix || groups.fraction)
    .map(({ 0: matchedText, index, groups }) => ({
      index,
      text: matchedText,
      hasCurrency: Boolean(groups.prefix || groups.suffix),
      units: Number(groups.integer.replace(/\D/g, '')),
      isPositive:
        /[1-9]/.test(matchedText) &&
        !/^\D*-/.test(matchedText) &&
        !/^ ?(CR\b|-(?!\S)(?! \w))/.test(text.slice(index + matchedText.length)),
    }));
