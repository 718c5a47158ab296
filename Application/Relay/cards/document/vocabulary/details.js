import { MONTH_PATTERN_SOURCE } from '../../common/dates/monthNames.js';
import { ORDINAL_PATTERN_SOURCE } from '../../common/dates/ordinals.js';
import { PROPER_NAME, STREET_ADDRESS } from './names.js';

const PERCENTAGE = String.raw`(?<![\d.,])\d{1,2}(?:[.,]\d{1,3})? ?%`;
const QUANTITY = String.raw`(?<![\d.,])\d{1,6}(?:[.,]\d{3})?`;
const JURISDICTION_PREFIX = '(?:the )?(?:(?:[Ss]tate|[Cc]ommonwealth|[Pp]rovince) of )?';
const JURISDICTION = `(?!State|Commonwealth|Province|Th(?:e|is)\\b|Applicable|Governing)(?:England and Wales|${PROPER_NAME})`;
const GOVERNED = '(?:governed|construed|interpreted|enforced|Agreement (?:is|shall be) subject)';

// The leading lookahead limits the costly lookbehind to positions where a value starts.
const compileValueAfter = (context, value, flags = '') =>
  new RegExp(`(?=${value})(?<=${context})${value}`, `gu${flags}`);

const compileValueBefore = (value, context, flags = '') =>
  new RegExp(`${value}(?=${context})`, `gu${flags}`);

const RECURRING_DAY_PATTERNS = [
  compileValueAfter(
    String.raw`\b(?:due|payable|pay|paid)\b.{0,100} the `,
    String.raw`(?:\d\d?(?:st|nd|rd|th)|${ORDINAL_PATTERN_SOURCE})(?: \(\w{3,4}\))?(?: business| calendar)?(?: day)? of (?:each|every)(?: calendar)? month`,
    'i',
  ),
];

/** Patterns over printed text for each label of a contract, in display order. */
export const CONTRACT_DETAIL_PATTERNS = {
  Property: [
    compileValueAfter(
      String.raw`\b(?:[Pp]remises|[Pp]roperty|[Aa]partment|dwelling|house|flat|unit|residence)\b.{0,60}(?:at|address of|known as|described as|:) `,
      `(?:(?:Flat|Unit|Apt) \\w{1,4}, )?${STREET_ADDRESS}`,
    ),
  ],
  'Governing law': [
    compileValueAfter(
      `${GOVERNED}[^.]{0,120} [Ll]aws?(?:,[^,.]{1,50},| \\([^)]{1,60}\\))? (?:of|in force in|applicable in) ${JURISDICTION_PREFIX}`,
      JURISDICTION,
    ),
    compileValueAfter(
      `[Ll]aws? of ${JURISDICTION_PREFIX}`,
      `${JURISDICTION}(?=[^.]{0,120}\\b(?:govern|appl[yi]))`,
    ),
    compileValueAfter(`${GOVERNED}[^.]{0,60} (?:by|with|under|to) `, `${JURISDICTION}(?= law)`),
    compileValueBefore(JURISDICTION, ' laws? (?:shall |will )?(?:govern|appl[yi])'),
    compileValueAfter(
      'LAWS OF THE (?:STATE|COMMONWEALTH) OF ',
      '(?:(?:NEW|NORTH|SOUTH|WEST|RHODE) )?[A-Z]{4,}',
    ),
  ],
  'Payment day': RECURRING_DAY_PATTERNS,
  'Fee or share': [
    compileValueAfter(
      String.raw`\b(?:pay|fee|commission|royalty|discount|share)\b(?:(?!interest|late )[^.]){0,100}`,
      PERCENTAGE,
      'i',
    ),
    compileValueBefore(PERCENTAGE, String.raw`\)? of (?:the |all )?(?:net|gross) `, 'i'),
  ],
  Territory: [
    compileValueBefore(PROPER_NAME, String.raw` \((?:the )?["“]Territory`),
    compileValueAfter('Territory["”]? (?:means|shall mean|is) (?:the )?', PROPER_NAME),
  ],
  Courts: [
    compileValueAfter(
      String.raw`\bcourts? (?:located |sitting )?(?:in|of) (?:the )?(?:federal )?`,
      PROPER_NAME,
    ),
  ],
};

const MONTH_AND_YEAR = String.raw`(?:(?:${MONTH_PATTERN_SOURCE})\.? (?:de )?|[01]\d/)20\d\d`;

/** Patterns over printed text for each label of a bill or letter, in display order. */
export const LETTER_DETAIL_PATTERNS = {
  Creditor: [
    compileValueAfter(
      String.raw`(?:\bowed? to|\bour client,?|\bon behalf of|\bdeuda[^.]{0,30} con) (?:the |el |la )?`,
      PROPER_NAME,
    ),
  ],
  'Filed by': [compileValueAfter(String.raw`\bfiled by (?:the )?`, PROPER_NAME)],
  Case: [new RegExp(String.raw`${PROPER_NAME} vs?\. ${PROPER_NAME}`, 'gu')],
  VIN: [compileValueAfter(String.raw`\bVIN:? `, String.raw`[A-Z\d]{17}\b`)],
  Room: [
    compileValueAfter(
      String.raw`\b(?:Courtroom|in Room) `,
      String.raw`(?:[A-Z]-?)?\d{1,4}[A-Z]?\b`,
    ),
  ],
  Judge: [compileValueAfter(String.raw`\b(?:before Judge|Honorable|Hon\.) `, PROPER_NAME)],
  'Account ending': [
    compileValueAfter(
      String.raw`\b(?:account|card|number) ending(?: in)?:? `,
      String.raw`\d{4,5}\b`,
      'i',
    ),
  ],
  Usage: [
    compileValueBefore(`${QUANTITY} ?(?:kWh|m³|m3|Smc|CCF|therms|gallons)`, String.raw`$|[ .,:)]`),
  ],
  'Interest rate': [
    compileValueAfter(String.raw`\b(?:APR|[Ii]nterest [Rr]ate)\)?(?::| is| of)? `, PERCENTAGE),
  ],
  'Payment day': RECURRING_DAY_PATTERNS,
};

/** A month without a day cannot be a key date, so it is displayed as a fact. */
export const MONTH_DETAIL_PATTERNS = {
  Ends: [
    compileValueAfter(
      String.raw`\b(?:expires?|expiry(?: date)?|ends|valid until|endet|gültig bis|scade|eindigt):? (?:in |im )?`,
      MONTH_AND_YEAR,
      'i',
    ),
  ],
  Due: [compileValueAfter(String.raw`\b(?:due|payable):? (?:in |by )?`, MONTH_AND_YEAR, 'i')],
  Renews: [compileValueAfter(String.raw`\brenew(?:s|al):? (?:in )?`, MONTH_AND_YEAR, 'i')],
};
