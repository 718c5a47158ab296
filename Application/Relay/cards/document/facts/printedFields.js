import { groupBy } from 'es-toolkit';
import { findDates } from '../../common/dates/findDates.js';
import { foldText } from '../../common/foldText.js';
import { hasCue } from '../text/cues.js';
import { createMention } from '../text/mentions.js';
import { isProse } from '../text/paragraphs.js';
import { GENERIC_HEADING_CUE } from '../vocabulary/parties.js';
import { IGNORED_FIELD_CUE, ROW_FIELD_CUE } from '../vocabulary/references.js';
import { createFact } from './createFact.js';
import { containsIban } from './ibans.js';

const MAX_GAP_IN_HEIGHTS = 12;
const LABEL = String.raw`\p{Lu}[\p{L} .'’/()#°-]{2,30}?`;
const VALUE = String.raw`[\p{Lu}\p{Sc}\d][^:]{1,70}`;
const FIELD_PATTERN = new RegExp(`^(?<label>${LABEL}) ?: ?(?<value>${VALUE})$`, 'u');
// German and Dutch compounds need no colon: "Steuernummer 12/345".
const NUMBER_FIELD_PATTERN = /^(?<label>\p{Lu}\p{Ll}{3,20}nummer) (?<value>\d[\d/ -]{3,30})$/u;
const LABEL_CELL_PATTERN = new RegExp(`^(?<label>${LABEL}) ?(?<colon>:)?$`, 'u');

const getRowLabel = ({ left, box, text, isNextToLabel }) => {
  const isAdjacent =
    left && isNextToLabel && box.x - left.box.x - left.box.width < MAX_GAP_IN_HEIGHTS * box.height;
  const { label, colon } = (isAdjacent && left.text.match(LABEL_CELL_PATTERN)?.groups) || {};
  if (!label) return undefined;
  if (colon) return label;
  const isHeaderRow = left.left && !/\d/.test(text);
  return hasCue(foldText(label), ROW_FIELD_CUE) && !isHeaderRow ? label : undefined;
};

const parseField = (sentence) => {
  const rowLabel = getRowLabel(sentence.spans[0].line);
  const text = rowLabel ? `${rowLabel}: ${sentence.text}` : sentence.text;
  const match = text.match(FIELD_PATTERN) ?? text.match(NUMBER_FIELD_PATTERN);
  return match ? [{ ...match.groups, sentence }] : [];
};

// Dates are listed elsewhere, and an IBAN is displayed only after its checksum is verified.
const isDisplayable = ({ label, value }) =>
  !hasCue(foldText(label), IGNORED_FIELD_CUE) &&
  !hasCue(foldText(value), GENERIC_HEADING_CUE) &&
  !(isProse(value) && /[.,]$/.test(value)) &&
  findDates(value).length === 0 &&
  !containsIban(value);

/** Returns the "Label: value" pairs under their printed labels. */
export const findPrintedFieldFacts = (sentences) => {
  const fields = sentences.flatMap(parseField).filter(isDisplayable);
  // A label with several values, such as the "Name" of each party, identifies none of them.
  return Object.values(groupBy(fields, ({ label }) => label))
    .filter((group) => group.every(({ value }) => value === group[0].value))
    .map(([{ label, value, sentence }]) => createFact(label, createMention(sentence), value));
};
