import { hasCue } from '../text/cues.js';
import { getCellLabels, getPrintedLabel } from '../text/labels.js';
import { getTextAfter, getTextBefore } from '../text/mentions.js';
import { isProse } from '../text/paragraphs.js';
import {
  DATELINE_PREFIX_PATTERN,
  GENERIC_DATE_LABEL_PATTERN,
  OTHER_DOCUMENT_CUE,
} from '../vocabulary/dateRoles.js';
import { PREAMBLE_CUE } from '../vocabulary/parties.js';

const refersToOtherDocument = (date) => hasCue(getTextBefore(date, date.index), OTHER_DOCUMENT_CUE);

const hasIssueLabel = ({ role }) => role === 'issued';

const isInPreamble = (date) =>
  hasCue(date.sentence.foldedText, PREAMBLE_CUE) && !refersToOtherDocument(date);

const hasGenericLabel = (date) =>
  [getTextBefore(date), ...getCellLabels(date)].some((label) =>
    GENERIC_DATE_LABEL_PATTERN.test(label),
  );

// "Invoice 12 dated 1 May 2027"
const isInHeading = (date) =>
  date.role === 'dated' &&
  !isProse(date.sentence.text.slice(0, date.index).replace(/ as of (the )?$/, '')) &&
  !refersToOtherDocument(date);

// "Lyon, le 1er mai 2027"
const isDateline = (date) =>
  !getPrintedLabel(date) &&
  DATELINE_PREFIX_PATTERN.test(getTextBefore(date)) &&
  !/^\W*[a-z]{3}/.test(getTextAfter(date));

const isDatelineWithPlace = (date) => date.index > 0 && isDateline(date);

/** From the strongest evidence to the weakest. */
const ISSUE_DATE_PREDICATES = [
  hasIssueLabel,
  isInPreamble,
  hasGenericLabel,
  isDatelineWithPlace,
  isInHeading,
  isDateline,
];

/** Returns the member of the classified `dates` that is the date of the document itself. */
export const findIssueDate = (dates) => {
  const candidates = dates.filter(
    ({ role, year, isInList }) => year && !isInList && ['issued', 'dated', 'other'].includes(role),
  );
  return ISSUE_DATE_PREDICATES.map((predicate) => candidates.find(predicate)).find(Boolean);
};
