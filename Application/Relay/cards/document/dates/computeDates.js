import { addBusinessDays, addDuration, formatLongDate } from '../../common/dates/calendar.js';
import { findFirstRule, hasCue } from '../text/cues.js';
import { formatDuration } from '../text/durations.js';
import { getCellLabels } from '../text/labels.js';
import { findMentions, getEndIndex, getTextAfter, getTextBefore } from '../text/mentions.js';
import {
  AFTER_CUE,
  ANCHOR_RULES,
  CONDITIONAL_START_CUE,
  EXCLUSIVE_START_CUE,
  MONTH_END_CUE,
  NET_CUE,
  RENEWAL_CUE,
  UNDATED_START_CUE,
  WITHIN_CUE,
} from '../vocabulary/periods.js';
import { classifyDeadline } from './classifyDeadline.js';
import { findBackwardPreposition, isNoticePeriod } from './contractTerm.js';

const MAX_ANCHOR_LENGTH = 70;
const MAX_PRINTED_ANCHOR_DISTANCE = 8;
// Each period is compared with each date, so the bound keeps the cost linear.
const MAX_PERIOD_COUNT = 500;
// Business days are counted one at a time.
const MAX_BUSINESS_DAY_COUNT = 120;
const NET_TERM_PATTERN = /\b(?:net[- ]?|n\/)(\d{1,3})\b(?![.,]\d| ?(?:days|%))/gi;

const findNetTerms = (text) =>
  [...text.matchAll(NET_TERM_PATTERN)].map(({ 0: matchedText, 1: count, index }) => ({
    index,
    text: matchedText,
    count: Number(count),
    unit: 'days',
    isNetTerm: true,
  }));

const findByRole = (dates, ...roles) =>
  roles.map((role) => dates.find((date) => date.role === role)).find(Boolean);

const createComputedDate = ({ role, duration, sign, anchor, lowConfidence = false }) => {
  const count = sign * duration.count;
  return {
    ...duration,
    role,
    date: duration.isBusinessDays
      ? addBusinessDays(anchor.date, count)
      : addDuration(anchor.date, { [duration.unit]: count }),
    computedFrom: `${formatDuration(duration)} ${sign > 0 ? 'after' : 'before'} ${formatLongDate(anchor.date)}`,
    // Public holidays are unknown, so a count of business days is approximate.
    lowConfidence: lowConfidence || anchor.lowConfidence || duration.isBusinessDays,
  };
};

const moveToMonthEnd = (computedDate) => ({
  ...computedDate,
  date: addDuration(computedDate.date.replace(/\d\d$/, '01'), { months: 1, days: -1 }),
  computedFrom: `${computedDate.computedFrom}, at the end of that month`,
});

const includeFirstDay = (computedDate) => ({
  ...computedDate,
  date: addDuration(computedDate.date, { days: -1 }),
  computedFrom: `${computedDate.computedFrom}, counting that day`,
});

const computeEndDate = (term, dates) => {
  if (hasCue(getTextAfter(term), UNDATED_START_CUE)) return null;
  const termDates = dates.filter(({ sentence }) => sentence === term.sentence);
  const anchor = findByRole(termDates, 'start') ?? findByRole(dates, 'start', 'issued');
  if (!anchor || dates.some(({ role, date }) => role === 'end' && date > anchor.date)) return null;

  const lowConfidence = !term.isAnniversary;
  const end = createComputedDate({ role: 'end', duration: term, sign: 1, anchor, lowConfidence });
  // A term that starts on the first of a month covers whole months, unless it is counted from it.
  const endsOnAnniversary = term.isAnniversary || hasCue(getTextAfter(term), EXCLUSIVE_START_CUE);
  return anchor.date.endsWith('-01') && !endsOnAnniversary ? includeFirstDay(end) : end;
};

/**
 * Returns the date that is printed or named after the `preposition` that follows `duration`. The
 * result is null for an event without a known date, and undefined when no event is recognized.
 */
const findAnchor = (duration, preposition, dates, { isContract }) => {
  const anchorIndex = getEndIndex(duration) + preposition.length;
  const printedDate = dates.find(
    ({ sentence, index }) =>
      sentence === duration.sentence &&
      index >= anchorIndex &&
      index <= anchorIndex + MAX_PRINTED_ANCHOR_DISTANCE,
  );
  if (printedDate) return printedDate;

  const [anchorText] = duration.sentence.foldedText
    .slice(anchorIndex, anchorIndex + MAX_ANCHOR_LENGTH)
    .split(/[,;]/);
  const role = findFirstRule(anchorText, ANCHOR_RULES)?.role;
  if (!role) return role;
  // In a contract, "the invoice date" and "the due date" refer to future invoices.
  if (isContract && ['issued', 'due'].includes(role)) return null;
  return (role === 'end' ? findByRole(dates, 'end', 'renewal') : findByRole(dates, role)) ?? null;
};

const isRenewalNotice = (duration, { isContract }) => {
  const { foldedText, previousText } = duration.sentence;
  // A contract has unrelated notice periods next to its renewal clause; a letter does not.
  const context = isContract ? foldedText : `${previousText} ${foldedText}`;
  return isNoticePeriod(duration) && hasCue(context, RENEWAL_CUE);
};

const computeBackwardDeadline = (duration, dates, document) => {
  const preposition = findBackwardPreposition(duration);
  let anchor = preposition && findAnchor(duration, preposition, dates, document);
  if (anchor === undefined && isRenewalNotice(duration, document)) {
    anchor = findByRole(dates, 'end', 'renewal');
  }
  if (!anchor) return null;
  const isNotice = isNoticePeriod(duration) && anchor.role !== 'appointment';
  const role = isNotice ? 'notice' : classifyDeadline(duration);
  return createComputedDate({ role, duration, sign: -1, anchor });
};

const isCountedForwards = (duration) =>
  duration.isNetTerm ||
  hasCue(getTextAfter(duration), NET_CUE) ||
  [getTextBefore(duration) || duration.sentence.previousText, ...getCellLabels(duration)].some(
    (label) => hasCue(label, WITHIN_CUE),
  );

const computeForwardDeadline = (duration, dates, document) => {
  if (!isCountedForwards(duration) || hasCue(getTextAfter(duration), CONDITIONAL_START_CUE)) {
    return null;
  }
  const role = classifyDeadline(duration);
  const isPrinted = ['due', 'discount'].includes(role) && findByRole(dates, role);
  if (isPrinted || duration === document.term) return null;

  const preposition = getTextAfter(duration).match(AFTER_CUE)?.[0];
  if (preposition) {
    const anchor = findAnchor(duration, preposition, dates, document);
    // What follows the end of a contract depends on whether it renews.
    if (!anchor || anchor.role === 'end') return null;
    const deadline = createComputedDate({ role, duration, sign: 1, anchor });
    return preposition.endsWith('beginning') ? includeFirstDay(deadline) : deadline;
  }

  const anchor = findByRole(dates, 'issued');
  if (!anchor || document.isContract || role === 'deadline') return null;
  const lowConfidence = role !== 'due';
  const deadline = createComputedDate({ role, duration, sign: 1, anchor, lowConfidence });
  return hasCue(getTextAfter(duration), MONTH_END_CUE) ? moveToMonthEnd(deadline) : deadline;
};

/** Returns the dates that follow from a period and one of `printedDates`. */
export const computeDates = (printedDates, document) => {
  const endDates = [document.term && computeEndDate(document.term, printedDates)].filter(Boolean);
  const dates = [...endDates, ...printedDates];
  const deadlines = [...findMentions(document.sentences, findNetTerms), ...document.durations]
    .filter(({ count, isBusinessDays }) => !isBusinessDays || count <= MAX_BUSINESS_DAY_COUNT)
    .slice(0, MAX_PERIOD_COUNT)
    .map(
      (duration) =>
        computeBackwardDeadline(duration, dates, document) ??
        computeForwardDeadline(duration, dates, document),
    )
    .filter(Boolean);
  return [...endDates, ...deadlines];
};
