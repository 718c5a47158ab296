import { AMBIGUOUS_MARKERS, CURRENCY_MARKERS, SUFFIX_EXPONENTS } from './currencies.js';

const joinAlternatives = (words) =>
  words
    .toSorted((a, b) => b.length - a.length)
    .map((word) => word.replace('$', '\\$'))
    .join('|');

const LATIN = String.raw`\p{Script=Latin}`;
const MARKERS = [...Object.values(CURRENCY_MARKERS).flat(), ...Object.keys(AMBIGUOUS_MARKERS)];
const SYMBOL = joinAlternatives(MARKERS.filter((marker) => /^\p{Sc}$/u.test(marker)));
const CODE = joinAlternatives(MARKERS.filter((marker) => /^[a-z][a-z$]{1,2}$/.test(marker)));

const PREFIX = String.raw`(?<prefix>${SYMBOL}|(?<!${LATIN})(?:${CODE}))(?:[.:](?= |\d+[.,]\d)|(?<=${LATIN})\.)? ?`;
const NUMBER = [
  String.raw`\d{1,3}(?:[.,'’]\d{3}){1,3}(?:[.,]\d{1,2})?`,
  String.raw`\d{1,3}(?:, \d\d0| 000)`,
  String.raw`\d{1,2} \d\d0(?= ?(?:kč|huf|円|원|₫|đ))`,
  String.raw`\d{1,3}[.,] \d[059](?! ?${LATIN})`,
  String.raw`\d{1,7}(?:[.,·'’]\d{1,2})?`,
  String.raw`(?<=^|[\s\p{Sc}])\.\d\d(?![.,]\d)`,
].join('|');
const SCALE = String.raw` ?(?<scale>${joinAlternatives(Object.keys(SUFFIX_EXPONENTS))})(?!${LATIN})`;
const CENTS = String.raw`(?: (?=€ \d\d$))?(?<infix>€)(?: (?=\d\d$))?(?<cents>\d\d)(?![\d€]|[.,]\d)`;
// In "$5 $7" the second symbol belongs to the next amount.
const SUFFIX = String.raw`(?! ?(?:${SYMBOL}|${CODE})\d)(?: ?(?<suffix>${joinAlternatives(MARKERS)}))(?!(?<=${LATIN})${LATIN})`;
const DASH = String.raw`(?<dash>[.,:/][-–—=]{1,2})(?!\d)`;
const SERVING = String.raw`(?<serving> ?/ ?(?:\d{0,3} ?(?:[小大中半]?[份个個只隻串斤两例位人杯瓶碗盘盤条條支根罐听扎套桌锅鍋笼籠块塊片包盒壶壺打张粒颗顆对客本枚皿]|(?:kg|g|lb|pcs?|ea|each|person|pp|pax|glass|bottle|doz)\b)|\p{Script=Han}?$)| (?:each|ea|pp|p\.p\.|per \w+)(?!${LATIN})\.?| ?(?:から|より|起|[~〜](?!\d)))`;

const AMOUNT_PATTERN = new RegExp(
  String.raw`(?:${PREFIX})?(?<!\d)(?<number>${NUMBER})(?!\d)(?:${CENTS}|(?:${DASH})?(?:${SCALE})?(?:${SUFFIX})?)${SERVING}?`,
  'giu',
);

const UNIT_AFTER = new RegExp(
  String.raw`^(?:[-–/x]\d{1,4})?[ -]?(?:[%°"”″]|(?:k?g|gr|gms?|grams?|mg|[mcd]?l|ltr?|lit(?:er|re|ro)s?|cc|oz|lbs?|[cm]m|inch(?:es)?|k?cals?|kj|pcs?|pieces?|pz|pezzi|stk|stück|stuks?|uds?|adet|pax|pers\w*|people|mins?|minutes?|years?|yrs?|ans|años|anni|[ap]\.?m|h|uhr|st|nd|rd|th)(?!${LATIN}))|^ ?(?:[个個只隻人位号號年克斤两寸度种種枚貫本件片粒串份折点時时月日]|毫升|小时|分钟|인분|개|ชิ้น|กรัม|γρ|τεμ)(?<! \p{Script=Han})`,
  'iu',
);
const CODE_BEFORE = /(?:#|\bno\.? ?|\bnr\.? ?|(?<!\p{L})[a-z]|\d:|[x×*])$/iu;
const TIME_AFTER = /^:\d/;
const FRACTION = /(?<![\d.,])[123]\/[2348](?![\d.,])/g;
const DIGIT_SEQUENCE =
  /\(?\d{2,5}\)?[- ]\d{3,4}[- ]\d{4}|\d{3,5}-\d{4,8}|\+\d{1,3}(?: ?\d){7,12}|\d{1,2}[./]\d{1,2}[./]20\d\d|\b0\d(?:[ .]\d\d){4}|(?<![\d.,])\d{1,2}(?:,\d{1,2}){2,13}(?![\d.])/g;

const maskText = (text) => '_'.repeat(text.length);

const isQuantity = (text, { start, end }) => {
  const before = text.slice(Math.max(0, start - 5), start);
  const after = text.slice(end, end + 16);
  return UNIT_AFTER.test(after) || TIME_AFTER.test(after) || CODE_BEFORE.test(before);
};

const createAmount = ({ 0: text, index, groups }) => {
  const marker = (groups.prefix ?? groups.infix ?? groups.suffix)?.toLowerCase() ?? null;
  const number = groups.number.replace(/(?<=[.,]) /, '') + (groups.cents ? `.${groups.cents}` : '');
  let notation = /\D/.test(number) ? 'decimal' : 'integer';
  if (marker || groups.scale || groups.dash || groups.serving) notation = 'marked';
  return {
    text,
    start: index,
    end: index + text.length,
    number,
    marker,
    exponent: SUFFIX_EXPONENTS[groups.scale?.toLowerCase()] ?? 0,
    notation,
  };
};

/**
 * Returns the numbers in `text` that can be prices, which excludes quantities, times, fractions and
 * telephone numbers. `notation` is "marked" (has a currency or a price suffix), "decimal" (has a
 * separator) or "integer".
 */
export const findAmounts = (text) => {
  const maskedText = text.replace(DIGIT_SEQUENCE, maskText).replace(FRACTION, maskText);
  return [...maskedText.matchAll(AMOUNT_PATTERN)]
    .map(createAmount)
    .filter((amount) => amount.notation === 'marked' || !isQuantity(text, amount));
};
