import { medianBy } from 'es-toolkit';
import { detectChineseScript } from '../chineseScript.js';
import { computeShare, getMode } from '../collections.js';
import {
  AMBIGUOUS_MARKERS,
  CURRENCY_EVIDENCE,
  CURRENCY_MARKERS,
  HIGH_VALUE_CURRENCIES,
  THOUSANDS_CURRENCIES,
  THOUSANDS_LANGUAGES,
} from './currencies.js';
import { findAmounts } from './findAmounts.js';
import { getMarkerCurrency, parsePrice } from './parsePrice.js';

const MIN_INTEGER_SHARE = 0.3;
const PRICE_ENDING = /^(?:[^\p{L}\d)]*$|\|| \(?(?:vg?|[gd]f)\b)/iu;
const JOINED_CENTS = /^\d{1,2}(?:[2-9][05]|[2-9]9)$/;
const PRICE_NOTE = /price|preis|prix|precio|prezzi|preço|prijzen|fiyat|τιμές|harga|giá|单位|單位/iu;

/** Finds a note such as "All prices in euros". */
const findDeclaredCurrency = (texts) => {
  const words = texts
    .filter((text) => PRICE_NOTE.test(text))
    .flatMap((text) => text.toLowerCase().split(/[\s.,:()]+/));
  return Object.keys(CURRENCY_MARKERS).find((currency) =>
    CURRENCY_MARKERS[currency].some((marker) => words.includes(marker)),
  );
};

const getScriptCurrency = (text, language) => {
  if (language === 'ja') return 'JPY';
  return language === 'zh' && detectChineseScript(text) === 'simplified' ? 'CNY' : null;
};

const inferCurrency = (amounts, texts, language) => {
  const markers = amounts.map(({ marker }) => marker).filter(Boolean);
  const mainMarker = getMode(markers);
  const candidates = AMBIGUOUS_MARKERS[mainMarker];
  if (!candidates) return getMarkerCurrency(mainMarker) ?? findDeclaredCurrency(texts) ?? null;

  const pageText = texts.join('\n');
  const evidence = [
    ...markers.map(getMarkerCurrency),
    findDeclaredCurrency(texts),
    ...candidates.filter((currency) => CURRENCY_EVIDENCE[currency]?.test(pageText)),
    getScriptCurrency(pageText, language),
  ];
  return evidence.find((currency) => candidates.includes(currency)) ?? null;
};

const findLikelyPrices = (text) =>
  findAmounts(text).filter(
    ({ notation, end }) => notation !== 'integer' || PRICE_ENDING.test(text.slice(end, end + 5)),
  );

/** Bare integers may be item codes, so they count only where little else is printed. */
const selectCertainPrices = (amounts) => {
  const certainAmounts = amounts.filter(({ notation }) => notation !== 'integer');
  return certainAmounts.length >= amounts.length / 3 ? certainAmounts : amounts;
};

const getMedianPrice = (amounts, convention) =>
  medianBy(amounts, (amount) => Number(parsePrice(amount, convention).price));

/** OCR reads $9⁹⁵ as "$995", which only the currency tells apart from a real price. */
const suspectSuperscriptCents = (amounts, currency, language) => {
  const isDollarMenu =
    !currency && language === 'en' && amounts.some(({ marker }) => marker === '$');
  return (
    (isDollarMenu || HIGH_VALUE_CURRENCIES.includes(currency)) &&
    computeShare(amounts, ({ number }) => JOINED_CENTS.test(number)) > 0.5
  );
};

/**
 * Infers how a menu writes its prices from the text of all its lines. `medianPrice` is for
 * plausibility checks only and is undefined when no price is printed.
 */
export const inferConvention = (texts, language) => {
  const amounts = texts.flatMap(findLikelyPrices);
  const currency = inferCurrency(amounts, texts, language);
  const hasMarkers = computeShare(amounts, ({ marker }) => marker) > 0.5;
  const hasCents = computeShare(amounts, ({ number }) => /\D\d\d$/.test(number)) > 0.5;
  const usesThousands =
    THOUSANDS_CURRENCIES.includes(currency) ||
    (THOUSANDS_LANGUAGES.includes(language) && !hasMarkers && !hasCents);
  const omitsThousands = usesThousands && getMedianPrice(amounts, { currency }) < 1000;
  return {
    currency,
    hasCents,
    mayHaveSuperscriptCents: suspectSuperscriptCents(
      selectCertainPrices(amounts),
      currency,
      language,
    ),
    avoidsIntegers: computeShare(amounts, ({ notation }) => notation === 'integer') < 0.2,
    omitsThousands,
    allowsIntegers:
      computeShare(amounts, ({ text }) => /^\d+(?:[.,]\d)?$/.test(text)) >= MIN_INTEGER_SHARE,
    medianPrice: getMedianPrice(selectCertainPrices(amounts), { currency, omitsThousands }),
  };
};
