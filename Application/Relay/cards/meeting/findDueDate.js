import { Info } from 'luxon';
import {
  addBusinessDays,
  addDuration,
  formatIsoDate,
  formatLongDate,
  getNextOccurrence,
  parseIsoDate,
} from '../common/dates/calendar.js';
import { findDates } from '../common/dates/findDates.js';
import { foldPreservingIndexes, foldText } from '../common/foldText.js';
import {
  COUNTS_BY_WORD,
  DEADLINE_PREFIX_PATTERN,
  DEADLINE_SUFFIX_PATTERN,
  NEXT_WEEK_PATTERN,
  NON_DEADLINE_PREFIX_PATTERN,
  NON_DEADLINE_SUFFIX_PATTERN,
} from './vocabulary/deadlines.js';

const [FRIDAY, SUNDAY] = [5, 7];
const DAYS_PER_WEEK = 7;
// A date without a year that passed this recently is overdue, not due next year.
const OVERDUE_WINDOW = { days: -45 };
const CONTEXT_LENGTH = 40;

const WEEKDAY_PREFIXES = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const WEEKDAY =
  '(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|wed|thu(?:rs?)?|fri|(?<=(?:by|due) )(?:sat|sun)';
const COUNT = `\\d{1,3}|${[...COUNTS_BY_WORD.keys()].join('|')}`;

const getComingWeekday = (weekday, today) => {
  const dayCount = (weekday - parseIsoDate(today).weekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDuration(today, { days: dayCount });
};

/** "Friday" is the first one after today; "next Friday" is the one in the next calendar week. */
const resolveWeekday = (weekday, phrase, today) => {
  if (NEXT_WEEK_PATTERN.test(phrase)) {
    return parseIsoDate(today).plus({ weeks: 1 }).set({ weekday }).toISODate();
  }
  return getComingWeekday(weekday, addDuration(today, { days: /^this /.test(phrase) ? 0 : 1 }));
};

const resolvePeriodEnd = (unit, isNext, today) => {
  if (unit === 'week') {
    return isNext ? resolveWeekday(FRIDAY, 'next', today) : getComingWeekday(FRIDAY, today);
  }
  return parseIsoDate(today)
    .plus({ [unit]: isNext ? 1 : 0 })
    .endOf(unit)
    .toISODate();
};

const resolveDayOfMonth = (day, today) =>
  [0, 1, 2]
    .map((months) => parseIsoDate(today).startOf('month').plus({ months }))
    .map(({ year, month }) => formatIsoDate({ year, month, day }))
    .find((date) => date !== null && date >= today);

const createRule = (source, resolve) => ({
  pattern: new RegExp(`(?<![a-z0-9])(?:${source})(?![a-z0-9])`, 'g'),
  resolve,
});

// In priority order: "end of day tomorrow" is tomorrow.
const ENGLISH_RULES = [
  createRule('(?:the )?day after tomorrow', (_, today) => addDuration(today, { days: 2 })),
  createRule(
    `(?:(?:with)?in (?:the next )?|(?=.{1,25} from (?:now|today)))(${COUNT}) (working |business )?(day|week|month)s?(?: from (?:now|today))?`,
    ([, countText, isBusiness, unit], today) => {
      const count = COUNTS_BY_WORD.get(countText) ?? Number(countText);
      return isBusiness && unit === 'day'
        ? addBusinessDays(today, count)
        : addDuration(today, { [unit]: count });
    },
  ),
  createRule('tomorrow|tmrw', (_, today) => addDuration(today, { days: 1 })),
  createRule(
    `(?:next week,? (?:on )?|(?:this coming|this|next) )?(${WEEKDAY})(?: (?:of )?(?:next|this) week)?(?!,? the \\d)`,
    ([phrase, name], today) =>
      resolveWeekday(WEEKDAY_PREFIXES.indexOf(name.slice(0, 3)) + 1, phrase, today),
  ),
  createRule(
    '(?:the )?end of (?:the |this )?(next )?(week|month|quarter|year)',
    ([, isNext, unit], today) => resolvePeriodEnd(unit, isNext, today),
  ),
  createRule('eow', (_, today) => resolvePeriodEnd('week', false, today)),
  createRule('(?:this|over the) weekend', (_, today) => getComingWeekday(SUNDAY, today)),
  createRule(
    '(?:later )?(?:today|tonight|this (?:morning|afternoon|evening))|(?:the )?end of (?:the )?day|eod|close of business',
    (_, today) => today,
  ),
  createRule(
    `(?<=(?:by|on|before|until|due) )(?:(?:${WEEKDAY}),? )?the (\\d{1,2})(?:st|nd|rd|th)(?! (?!at |and |so |if )[a-z])`,
    ([, day], today) => resolveDayOfMonth(Number(day), today),
  ),
];

const createLocalizedRules = (locale) => {
  const formatter = new Intl.RelativeTimeFormat(locale, { numeric: 'auto' });
  const dayRules = [2, 1, 0].map((days) =>
    createRule(foldText(formatter.format(days, 'day')).replace('’', "'"), (_, today) =>
      addDuration(today, { days }),
    ),
  );
  const weekdayRules = Info.weekdays('long', { locale }).map((name, index) => {
    const variants = foldText(name)
      .replace('-feira', '(?:-feira)?')
      .replace('星期', '(?:星期|周|週)');
    const nextWeek = `(?:${NEXT_WEEK_PATTERN.source})`;
    return createRule(`(?:${nextWeek} ?)?${variants}(?: ${nextWeek})?`, ([phrase], today) =>
      resolveWeekday(index + 1, phrase, today),
    );
  });
  return [...weekdayRules, ...dayRules];
};

const findAbsoluteDates = (text, today) =>
  findDates(text).map(({ index, text: phrase, isAmbiguous, ...date }) => ({
    start: index,
    end: index + phrase.length,
    isComputed: date.year === null,
    isAmbiguous,
    date: date.year
      ? formatIsoDate(date)
      : getNextOccurrence(date, addDuration(today, OVERDUE_WINDOW)),
  }));

const findRelativeDates = (foldedText, today, language) =>
  (language === 'en' ? ENGLISH_RULES : createLocalizedRules(language)).flatMap(
    ({ pattern, resolve }) =>
      [...foldedText.matchAll(pattern)].map((match) => ({
        start: match.index,
        end: match.index + match[0].length,
        isComputed: true,
        date: resolve(match, today),
      })),
  );

/**
 * Finds the deadline in the `text` of one task, counting from `capturedOn`. Returns
 * `{dueDate, computedFrom, remainingText}`, where `remainingText` lacks the deadline's words, or
 * null. A date that describes something else ("the notes from Monday") is no deadline.
 */
export const findDueDate = (text, { capturedOn, language }) => {
  const foldedText = foldPreservingIndexes(text);
  const dates = [
    ...findAbsoluteDates(text, capturedOn),
    ...findRelativeDates(foldedText, capturedOn, language),
  ];
  for (const { start, end, date, isComputed, isAmbiguous } of dates) {
    const [before, after] = [
      foldedText.slice(0, start).slice(-CONTEXT_LENGTH),
      foldedText.slice(end),
    ];
    const prefix = before.match(DEADLINE_PREFIX_PATTERN)[0];
    const hasOtherRole =
      NON_DEADLINE_PREFIX_PATTERN.test(before.slice(0, before.length - prefix.length)) &&
      !/^(by|before|due) /.test(prefix);
    if (!date || isAmbiguous || hasOtherRole || NON_DEADLINE_SUFFIX_PATTERN.test(after)) continue;

    const phraseStart = start - prefix.length;
    const phraseEnd = end + after.match(DEADLINE_SUFFIX_PATTERN)[0].length;
    const phrase = text.slice(phraseStart, phraseEnd);
    return {
      dueDate: date,
      computedFrom: isComputed ? `“${phrase}”, counted from ${formatLongDate(capturedOn)}` : null,
      remainingText: text.slice(0, phraseStart).trimEnd() + text.slice(phraseEnd),
    };
  }
  return null;
};
