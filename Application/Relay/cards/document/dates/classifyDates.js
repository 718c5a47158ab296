import { hasCue } from '../text/cues.js';
import { getCellLabels, getColumnLabels, getInlineLabel } from '../text/labels.js';
import { getMentionLines } from '../text/mentions.js';
import { LIST_SEPARATOR_PATTERN, RANGE_SEPARATOR_PATTERN } from '../vocabulary/dateRoles.js';
import { AGREEMENT_CUE } from '../vocabulary/periods.js';
import { classifyByLabel, findLabelledRole } from './classifyByLabel.js';
import { findIssueDate } from './issueDate.js';

const MIN_TRANSACTION_COUNT = 3;
const SCHEDULE_ROLES = ['due', 'debit', 'deadline', 'appointment'];

const getRangeRoles = (rangeStart, { isContract }) => {
  const { foldedText, sectionHeading } = rangeStart.sentence;
  const context = [sectionHeading, foldedText, ...getCellLabels(rangeStart)].join(' ');
  return isContract && hasCue(context, AGREEMENT_CUE)
    ? ['start', 'end']
    : ['periodStart', 'periodEnd'];
};

const classifyInSequence = (mentions, document) => {
  const dates = [];
  for (const mention of mentions) {
    const previous = dates.at(-1);
    const inlineLabel = getInlineLabel(mention, previous);
    const followsDate = previous?.sentence === mention.sentence;
    if (followsDate && RANGE_SEPARATOR_PATTERN.test(inlineLabel)) {
      const [startRole, endRole] = getRangeRoles(previous, document);
      Object.assign(previous, { role: startRole, isRangeStart: true, isInferred: false });
      dates.push({ ...mention, role: endRole });
    } else if (followsDate && LIST_SEPARATOR_PATTERN.test(inlineLabel)) {
      dates.push({ ...mention, role: previous.role, isInferred: previous.isInferred });
    } else {
      dates.push({ ...mention, ...classifyByLabel(mention, inlineLabel) });
    }
  }
  return dates;
};

/** Groups the dates that start vertically adjacent lines. */
const groupColumns = (dates) => {
  const columnsByLine = new Map();
  for (const date of dates.filter(({ index }) => index === 0)) {
    const [line] = getMentionLines(date);
    const column = columnsByLine.get(line.above) ?? [];
    column.push(date);
    columnsByLine.set(line, column);
  }
  return [...new Set(columnsByLine.values())];
};

/** Updates the dates of `column`: a schedule shares its header, and transactions are omitted. */
const applyColumnRole = (column) => {
  const unlabelledDates = column.filter(({ isInferred }) => isInferred);
  const headerRole = findLabelledRole(getColumnLabels(column[0]));
  if (SCHEDULE_ROLES.includes(headerRole) && unlabelledDates.length > 0) {
    for (const date of column) Object.assign(date, { role: headerRole, isInSchedule: true });
  } else if (unlabelledDates.length >= MIN_TRANSACTION_COUNT) {
    for (const date of unlabelledDates) date.role = null;
  }
};

/** Adds a `role` (a key of DATE_LABELS, or null) to each date mention. */
export const classifyDates = (mentions, document) => {
  const dates = classifyInSequence(mentions, document);
  groupColumns(dates).forEach(applyColumnRole);

  const issueDate = findIssueDate(dates);
  return dates.map((date) => {
    if (date === issueDate) return { ...date, role: 'issued' };
    const isOfOtherDocument = date.role === 'issued' || date.role === 'dated';
    return isOfOtherDocument ? { ...date, role: 'other' } : date;
  });
};
