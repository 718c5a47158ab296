import { foldText } from '../../common/foldText.js';
import { findFirstRule, hasCue } from '../text/cues.js';
import { getRowGap } from '../text/geometry.js';
import { AMOUNT_RULES } from '../vocabulary/amounts.js';
import { DATE_ROLE_RULES } from '../vocabulary/dateRoles.js';
import { DOCUMENT_KINDS } from '../vocabulary/documentKinds.js';
import { LEGAL_FORM, PROPER_NAME } from '../vocabulary/names.js';
import {
  GENERIC_HEADING_CUE,
  ORGANIZATION_CUE,
  RECIPIENT_CUE,
  SENDER_CUE,
} from '../vocabulary/parties.js';
import { REFERENCE_RULES } from '../vocabulary/references.js';

const MIN_NAME_LENGTH = 3;
const MAX_WRAPPED_ROW_GAP = 0.5;
const MAX_HEIGHT_DIFFERENCE_RATIO = 0.3;

const PROPER_NAME_PATTERN = new RegExp(PROPER_NAME, 'gu');
const LEGAL_FORM_PATTERN = new RegExp(`[ ,](?:${LEGAL_FORM})$|^(?:SARL|SAS|EURL) `, 'u');
// Romance languages capitalize only the first word of a name.
const SENTENCE_CASE_COMPANY_PATTERN = new RegExp(
  String.raw`^(?:[\p{L}&'’.,-]{1,30} ){1,4}(?:${LEGAL_FORM})`,
  'u',
);
const SENTENCE_CASE_NAME_PATTERN = /^\p{Lu}\p{L}+(?: [\p{L}'’-]+){1,6}$/u;
const ADDRESS_SEPARATOR_PATTERN = / [-–] | ?[·•|] ?|, | #/;
const LEADING_PARTICLE_PATTERN = /^(?:\p{Ll}|(?:FOR|OF|DE) )/u;
const LOWER_CASE_LOGO_PATTERN = /^\p{Ll}{4,20}$/u;
const US_CITY_PATTERN = /^[^,]+, [A-Z]{2} \d/;

const HEADING_RULES = [
  ...DOCUMENT_KINDS,
  ...[GENERIC_HEADING_CUE, RECIPIENT_CUE, SENDER_CUE].map((cue) => ({ cue })),
];
const FIELD_RULES = [...AMOUNT_RULES, ...DATE_ROLE_RULES, ...REFERENCE_RULES];

export const hasLegalForm = (name) => LEGAL_FORM_PATTERN.test(name);

export const removeLegalForm = (name) => name.replace(LEGAL_FORM_PATTERN, '');

export const isOrganization = (name) => hasCue(foldText(name), ORGANIZATION_CUE);

const isLabel = (text) =>
  findFirstRule(foldText(text), HEADING_RULES) ||
  (!isOrganization(text) && findFirstRule(foldText(text), FIELD_RULES));

const hasNameCasing = (text) =>
  text.match(PROPER_NAME_PATTERN)?.[0] === text ||
  (SENTENCE_CASE_NAME_PATTERN.test(text) && isOrganization(text.split(' ')[0]));

/** Returns the company that `text` names, or `text` up to its address when it looks like a name. */
const extractName = (text) => {
  const company =
    text.match(PROPER_NAME_PATTERN)?.find(hasLegalForm) ??
    text.match(SENTENCE_CASE_COMPANY_PATTERN)?.[0];
  if (company) return company;

  const [name] = text.split(ADDRESS_SEPARATOR_PATTERN);
  const isName = name.length >= MIN_NAME_LENGTH && !/\d/.test(name) && hasNameCasing(name);
  return isName && !US_CITY_PATTERN.test(text) && !isLabel(name) ? name : null;
};

const isStackedInSameFont = (upperLine, line) =>
  getRowGap(upperLine, line) < MAX_WRAPPED_ROW_GAP &&
  Math.abs(upperLine.box.height / line.box.height - 1) < MAX_HEIGHT_DIFFERENCE_RATIO;

// A long name in a letterhead wraps onto a second line.
const findContinuation = (line, lines) => {
  const nextLine = lines.find(({ above }) => above === line);
  if (!nextLine || line.above || hasLegalForm(line.text)) return undefined;
  const joinedText = `${line.text} ${nextLine.text}`;
  const isContinuation =
    isStackedInSameFont(line, nextLine) &&
    extractName(joinedText) === joinedText &&
    (hasLegalForm(joinedText) ||
      isOrganization(nextLine.text) ||
      LEADING_PARTICLE_PATTERN.test(nextLine.text)) &&
    !foldText(nextLine.text).includes(foldText(line.text).split(' ')[0]);
  return isContinuation ? nextLine : undefined;
};

/** Returns the names in `lines` as `{name, lines, index}`; `index` is that of the first line. */
export const findNameCandidates = (lines) =>
  lines.flatMap((line, index) => {
    const isLogo = index === 0 && LOWER_CASE_LOGO_PATTERN.test(line.text) && !isLabel(line.text);
    const name = isLogo ? line.text : extractName(line.text);
    if (!name) return [];
    const nextLine = name === line.text && findContinuation(line, lines);
    return nextLine
      ? [{ name: `${name} ${nextLine.text}`, lines: [line, nextLine], index }]
      : [{ name, lines: [line], index }];
  });
