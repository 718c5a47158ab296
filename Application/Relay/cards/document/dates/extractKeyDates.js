import { uniqBy } from 'es-toolkit';
import { findDates } from '../../common/dates/findDates.js';
import { createMentionSource, findMentions, hasLowConfidence } from '../text/mentions.js';
import { DATE_LABELS } from '../vocabulary/dateRoles.js';
import { classifyDates } from './classifyDates.js';
import { computeDates } from './computeDates.js';
import { resolveDates } from './resolveDates.js';

const MAX_DATE_COUNT = 16;
const MAX_UNLABELLED_DATE_COUNT = 3;
const ROLE_ORDER = Object.keys(DATE_LABELS);

const compareByRole = (first, second) =>
  ROLE_ORDER.indexOf(first.role) - ROLE_ORDER.indexOf(second.role) ||
  first.date.localeCompare(second.date);

// A date before the issue date with no label of its own is history, such as a transaction.
const removeHistory = (dates) => {
  const issueDate = dates.find(({ role }) => role === 'issued')?.date ?? '';
  return dates.filter(
    ({ role, isInferred, date }) => role === 'start' || !isInferred || date >= issueDate,
  );
};

const selectUnlabelledDates = (dates) =>
  dates
    .filter(({ role, lowConfidence }) => role === 'other' && !lowConfidence)
    .slice(0, MAX_UNLABELLED_DATE_COUNT);

/** Returns one entry for each day that the document names or implies, deadlines first. */
export const extractKeyDates = (document) => {
  const mentions = classifyDates(findMentions(document.sentences, findDates), document);
  const printedDates = removeHistory(resolveDates(mentions, document)).filter(({ role }) => role);
  const dates = [
    ...printedDates.filter(({ role }) => role !== 'other'),
    ...computeDates(printedDates, document),
    ...selectUnlabelledDates(printedDates),
  ].sort(compareByRole);

  return uniqBy(dates, ({ date }) => date)
    .slice(0, MAX_DATE_COUNT)
    .map((mention) => ({
      role: mention.role,
      label:
        mention.role === 'due' && document.paidSentence
          ? 'Due date (already paid)'
          : DATE_LABELS[mention.role],
      date: mention.date,
      computedFrom: mention.computedFrom ?? null,
      lowConfidence: Boolean(mention.lowConfidence) || hasLowConfidence(mention),
      source: createMentionSource(mention),
    }));
};
