import { hasCue } from '../text/cues.js';
import { getCellLabels, getColumnLabels, getInlineLabel } from '../text/labels.js';
import { getMentionLines } from '../text/mentions.js';
import { isProse } from '../text/paragraphs.js';
import { LIST_SEPARATOR_PATTERN, RANGE_SEPARATOR_PATTERN } from '../vocabulary/dateRoles.js';
import { AGREEMENT_CUE, TERM_HEADING_CUE } from '../vocabulary/periods.js';
import { classifyByLabel, findLabelledRole } from './classifyByLabel.js';
import { findIssueDate } from './issueDate.js';

const MIN_LIST_LENGTH = 2;
const SCHEDULE_ROLES = ['due', 'debit', 'deadline', 'appointment'];

const isAboutAgreement = (mention) => {
  const { foldedText, sectionHeading } = mention.sentence;
  return (
    hasCue(sectionHeading, TERM_HEADING_CUE) ||
    hasCue([foldedText, ...getCellLabels(mention)].join(' '), AGREEMENT_CUE)
  );
};

const getRangeRoles = (rangeStart, { isContract }) =>
  isContract && isAboutAgreement(rangeStart) ? ['start', 'end'] : ['periodStart', 'periodEnd'];

// "Reports are due annually, beginning 31 March 2027" does not start the contract.
const boundsOtherPeriod = (date, { isContract }) =>
  isContract &&
  ['start', 'end'].includes(date.role) &&
  isProse(date.sentence.text) &&
  !isAboutAgreement(date);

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

/** Updates the dates of `column`: a schedule shares its header; other lists are flagged. */
const applyColumnRole = (column) => {
  const unlabelledDates = column.filter(({ isInferred }) => isInferred);
  const rowStarts = unlabelledDates.filter((date) => !getMentionLines(date)[0].left);
  const headerRole = findLabelledRole(getColumnLabels(column[0]));
  if (SCHEDULE_ROLES.includes(headerRole) && unlabelledDates.length > 0) {
    for (const date of column) Object.assign(date, { role: headerRole, isInSchedule: true });
  } else if (rowStarts.length >= MIN_LIST_LENGTH) {
    for (const date of rowStarts) date.isInList = true;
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
    return isOfOtherDocument || boundsOtherPeriod(date, document)
      ? { ...date, role: 'other' }
      : date;
  });
};
