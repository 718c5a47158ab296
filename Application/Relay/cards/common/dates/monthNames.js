import { Info } from 'luxon';
import { foldText } from '../foldText.js';

const LOCALES = ['en-US', 'en-GB', 'de', 'de-AT', 'fr', 'es', 'it', 'pt', 'nl'];

// Common spellings that are absent from the CLDR data.
const ALTERNATIVE_NAMES = { maerz: 3, marz: 3, mrz: 3, febr: 2, setiembre: 9 };

const listMonthEntries = (locale) =>
  ['long', 'short'].flatMap((length) =>
    Info.monthsFormat(length, { locale })
      .concat(Info.months(length, { locale }))
      .map((name, index) => [foldText(name).replace('.', ''), (index % 12) + 1]),
  );

/** Maps a folded month name or abbreviation to 1–12. */
export const MONTH_NUMBERS = new Map([
  ...LOCALES.flatMap(listMonthEntries),
  ...Object.entries(ALTERNATIVE_NAMES),
]);

export const MONTH_PATTERN_SOURCE = [...MONTH_NUMBERS.keys()].join('|');
