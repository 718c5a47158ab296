import { partition, uniqBy } from 'es-toolkit';
import { getPrintedLabel } from '../text/labels.js';
import { createMentionSource, getTextAfter, hasLowConfidence } from '../text/mentions.js';
import { DATE_LABELS } from '../vocabulary/dateRoles.js';
import { classifyDates } from './classifyDates.js';
import { computeDates } from './computeDates.js';
import { findDateMentions } from './findDateMentions.js';
import { resolveDates } from './resolveDates.js';

const MAX_DATE_COUNT = 16;
// A long schedule of installments must not displace the other dates.
const MAX_COUNT_PER_ROLE = 6;
const MAX_UNLABELLED_DATE_COUNT = 3;
const ROLE_ORDER = Object.keys(DATE_LABELS);
// These add nothing to a day that is listed under another role.
const MINOR_ROLES = [
  'deadline',
  'lateFee',
  'delivery',
  'ordered',
  'periodStart',
  'periodEnd',
  'other',
];
const TIME_PATTERN =
  /^,? (?:at|um|a|a las|alle(?: ore)?|as|om) (\d\d?(?:[:.h]\d\d)? ?[ap]\.?m\b\.?|\d\d?[:.h]\d\d)/;

const compareByRole = (first, second) =>
  ROLE_ORDER.indexOf(first.role) - ROLE_ORDER.indexOf(second.role) ||
  first.date.localeCompare(second.date);

/** Drops unlabelled dates before the issue date, and lists not known to be after it. */
const removeHistory = (dates) => {
  const issueDate = dates.find(({ role }) => role === 'issued')?.date;
  return dates
    .map((mention) => ({
      ...mention,
      isAfterIssueDate: Boolean(issueDate) && mention.date > issueDate,
    }))
    .filter(({ role, isInferred, isInList, isAfterIssueDate }) => {
      if (isInList) return isAfterIssueDate;
      return isAfterIssueDate || !issueDate || !isInferred || role === 'start' || role === 'issued';
    });
};

/** Relabels a due date before the issue date, and an end before a contract's start. */
const relabelPastDates = (dates, { isContract }) => {
  const findDay = (role) => dates.find((date) => date.role === role)?.date ?? '';
  const [issueDate, startDate] = [findDay('issued'), findDay('start')];
  return dates.map((mention) => {
    const { role, date } = mention;
    if (role === 'due' && date < issueDate && !isContract) return { ...mention, role: 'overdue' };
    if (role === 'end' && date < startDate && isContract) return { ...mention, role: 'other' };
    return mention;
  });
};

const removeDuplicates = (dates) => {
  const [minorDates, majorDates] = partition(dates, ({ role }) => MINOR_ROLES.includes(role));
  const majorDays = new Set(majorDates.map(({ date }) => date));
  return [
    ...uniqBy(majorDates, ({ role, date }) => `${role} ${date}`),
    ...uniqBy(minorDates.sort(compareByRole), ({ date }) => date).filter(
      ({ date }) => !majorDays.has(date),
    ),
  ];
};

/** Selects the dates of one role, preferring those that have not passed. */
const selectForRole = (dates, role, capturedOn) => {
  const [upcomingDates, pastDates] = partition(
    dates.filter((date) => date.role === role).sort(compareByRole),
    ({ date }) => date >= capturedOn,
  );
  const maxCount = role === 'other' ? MAX_UNLABELLED_DATE_COUNT : MAX_COUNT_PER_ROLE;
  return [...upcomingDates, ...pastDates].slice(0, maxCount).sort(compareByRole);
};

/** Returns the date mentions to display, printed or computed, deadlines first. */
export const findKeyDateMentions = (document) => {
  const mentions = classifyDates(findDateMentions(document.sentences), document);
  const resolvedDates = resolveDates(mentions, document).filter(({ role }) => role);
  const printedDates = relabelPastDates(removeHistory(resolvedDates), document);
  const dates = removeDuplicates(
    [...printedDates, ...computeDates(printedDates, document)]
      .map((date) => ({ ...date, lowConfidence: date.lowConfidence || hasLowConfidence(date) }))
      .filter(({ role, lowConfidence }) => !(role === 'other' && lowConfidence)),
  );
  return ROLE_ORDER.flatMap((role) => selectForRole(dates, role, document.capturedOn)).slice(
    0,
    MAX_DATE_COUNT,
  );
};

const createLabel = (mention, { paidMention }) => {
  if (mention.role === 'due' && paidMention) return 'Due date (already paid)';
  if (mention.role === 'other') return getPrintedLabel(mention) ?? DATE_LABELS.other;
  const time = mention.role === 'appointment' && getTextAfter(mention).match(TIME_PATTERN)?.[1];
  return time ? `${DATE_LABELS.appointment} at ${time}` : DATE_LABELS[mention.role];
};

export const createKeyDate = (mention, document) => ({
  label: createLabel(mention, document),
  date: mention.date,
  computedFrom: mention.computedFrom ?? null,
  lowConfidence: mention.lowConfidence,
  source: createMentionSource(mention),
});
