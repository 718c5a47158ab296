import { addBusinessDays, addDuration, formatLongDate } from '../../common/dates/calendar.js';
import { findFirstRule, hasCue } from '../text/cues.js';
import { findDurations, formatDuration } from '../text/durations.js';
import { getCellLabels } from '../text/labels.js';
import { findMentions, getTextAfter, getTextBefore } from '../text/mentions.js';
import {
  AFTER_PATTERN,
  ANCHOR_RULES,
  BEFORE_PATTERN,
  NOTICE_CUE,
  NOTICE_PERIOD_PATTERN,
  RENEWAL_CUE,
  WITHIN_PATTERN,
} from '../vocabulary/durations.js';
import { classifyDeadline } from './classifyDeadline.js';

const MAX_ANCHOR_DISTANCE = 60;
const MAX_PRINTED_ANCHOR_DISTANCE = 8;

const findNetTerms = (text) =>
  [...text.matchAll(/\bnet ?(\d{1,3})\b(?![.,]\d| ?(?:days|%))/gi)].map(
    ({ 0: matchedText, 1: count, index }) => ({
      index,
      text: matchedText,
      count: Number(count),
      unit: 'days',
      isNetTerm: true,
    }),
  );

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

const computeEndDate = (term, dates) => {
  const anchor = findByRole(dates, 'start', 'issued');
  if (!term || !anchor || findByRole(dates, 'end')) return [];
  const end = createComputedDate({
    role: 'end',
    duration: term,
    sign: 1,
    anchor,
    lowConfidence: !term.isAnniversary,
  });
  // A term that starts on the first of a month covers whole months.
  const coversWholeMonths = anchor.date.endsWith('-01') && !term.isAnniversary;
  return [coversWholeMonths ? { ...end, date: addDuration(end.date, { days: -1 }) } : end];
};

/** Returns the date that is printed or named after the `preposition` that follows `duration`. */
const findAnchor = (duration, preposition, dates, { isContract }) => {
  const anchorIndex = duration.index + duration.text.length + preposition.length;
  const printedDate = dates.find(
    ({ sentence, index }) =>
      sentence === duration.sentence &&
      index >= anchorIndex &&
      index <= anchorIndex + MAX_PRINTED_ANCHOR_DISTANCE,
  );
  if (printedDate) return printedDate;

  const [anchorText] = duration.sentence.foldedText
    .slice(anchorIndex, anchorIndex + MAX_ANCHOR_DISTANCE)
    .split(/[,;]/);
  const role = findFirstRule(anchorText, ANCHOR_RULES)?.role;
  // In a contract, "the invoice date" and "the due date" refer to future invoices.
  if (!role || (isContract && ['issued', 'due'].includes(role))) return undefined;
  return role === 'end' ? findByRole(dates, 'end', 'renewal') : findByRole(dates, role);
};

const computeBackwardDeadline = (duration, dates, document) => {
  const { foldedText } = duration.sentence;
  const textAfter = getTextAfter(duration, MAX_ANCHOR_DISTANCE);
  const preposition = textAfter.match(BEFORE_PATTERN)?.[0];
  const isRenewalNotice = NOTICE_PERIOD_PATTERN.test(textAfter) && hasCue(foldedText, RENEWAL_CUE);
  // A preposition after a second period belongs to that period.
  const hasOwnPreposition = preposition && findDurations(preposition).length === 0;
  const anchor = hasOwnPreposition
    ? findAnchor(duration, preposition, dates, document)
    : isRenewalNotice && findByRole(dates, 'end', 'renewal');
  if (!anchor) return null;
  const role = hasCue(foldedText, NOTICE_CUE) ? 'notice' : classifyDeadline(duration);
  return createComputedDate({ role, duration, sign: -1, anchor });
};

const computeForwardDeadline = (duration, dates, document) => {
  const labels = [getTextBefore(duration, 40), ...getCellLabels(duration)];
  if (!duration.isNetTerm && !labels.some((label) => WITHIN_PATTERN.test(label))) return null;

  const role = classifyDeadline(duration);
  if (['due', 'discount'].includes(role) && findByRole(dates, role)) return null;
  const preposition = getTextAfter(duration, MAX_ANCHOR_DISTANCE).match(AFTER_PATTERN)?.[0];
  if (preposition) {
    const anchor = findAnchor(duration, preposition, dates, document);
    // What follows the end of a contract depends on whether it renews.
    return anchor && anchor.role !== 'end'
      ? createComputedDate({ role, duration, sign: 1, anchor })
      : null;
  }

  const anchor = !document.isContract && role !== 'deadline' && findByRole(dates, 'issued');
  return anchor
    ? createComputedDate({ role, duration, sign: 1, anchor, lowConfidence: role !== 'due' })
    : null;
};

/** Returns the dates that follow from a period and one of `printedDates`. */
export const computeDates = (printedDates, document) => {
  const endDates = computeEndDate(document.term, printedDates);
  const dates = [...printedDates, ...endDates];
  const deadlines = [...document.durations, ...findMentions(document.sentences, findNetTerms)]
    .map(
      (duration) =>
        computeBackwardDeadline(duration, dates, document) ??
        computeForwardDeadline(duration, dates, document),
    )
    .filter(Boolean);
  return [...endDates, ...deadlines];
};
