import { median, sumBy } from 'es-toolkit';
import { foldText } from '../../common/foldText.js';
import { hasCue } from '../text/cues.js';
import { PERSONAL_TITLE_PATTERN } from '../vocabulary/names.js';
import { ADDRESSEE_DEPARTMENT_CUE, RECIPIENT_CUE, SENDER_CUE } from '../vocabulary/parties.js';
import { getComparisonKey } from './createFact.js';
import { hasLegalForm, isOrganization, removeLegalForm } from './nameCandidates.js';

const MAX_LABEL_LINE_LENGTH = 200;
const LETTERHEAD_LINE_COUNT = 6;
const LARGE_FONT_RATIO = 1.3;
const MIN_DOMAIN_MATCH_LENGTH = 5;

const DOMAIN_PATTERN =
  /(?<![a-z\d-])([a-z\d-]{4,40})\.(?:com|org|net|gov|co|in|de|fr|es|it|pt|nl|be|at|ch|eu)\b/g;
// "Name · Street · 12345 Town", printed above the address in an envelope window.
const RETURN_ADDRESS_PATTERN = /^[^\d:]{3,60}(?:[·•|,]| [-–] ).{3,60}\b\d{4,5} \p{Lu}/u;
const STREET_PATTERN = /^\d{1,5}\w?,? \p{L}|\p{L}\.?,? \d{1,4}\w?(?:,|$)/u;
const BANK_DETAILS_PATTERN = /\b(?:iban|bic|swift|bank name|bankverbindung|bank:)/i;

/** Returns the line, its row label and the two lines above each, nearest first. */
const listNearbyLines = (line) =>
  [
    line,
    line.left,
    line.above,
    line.left?.above,
    line.above?.above,
    line.left?.above?.above,
  ].filter((other) => other?.text.length <= MAX_LABEL_LINE_LENGTH);

/** Returns SENDER_CUE or RECIPIENT_CUE, whichever labels `line`, or undefined. */
const findNearestPartyCue = (line) =>
  listNearbyLines(line)
    .map(({ text }) => [SENDER_CUE, RECIPIENT_CUE].find((cue) => hasCue(foldText(text), cue)))
    .find(Boolean);

const getTextBelow = ({ lines }, page) =>
  page.lines.find(({ above }) => above === lines.at(-1))?.text ?? '';

export const isRecipient = (candidate, page) => {
  const [line] = candidate.lines;
  return (
    hasCue(foldText(getTextBelow(candidate, page)), ADDRESSEE_DEPARTMENT_CUE) ||
    findNearestPartyCue(line) === RECIPIENT_CUE ||
    [line, line.above].some((other) => PERSONAL_TITLE_PATTERN.test(other?.text ?? '')) ||
    RETURN_ADDRESS_PATTERN.test(line.above?.text ?? '')
  );
};

// A signature and a column header have no street below them.
export const hasAddress = (candidate, page) =>
  candidate.name.includes(' ') && STREET_PATTERN.test(getTextBelow(candidate, page));

const matchesDomain = ({ name }, { domains }) => {
  const key = getComparisonKey(name);
  return domains.some(
    (domain) =>
      key.startsWith(domain) || (key.length >= MIN_DOMAIN_MATCH_LENGTH && domain.startsWith(key)),
  );
};

const isRepeated = ({ name }, { pageKey }) => {
  const key = getComparisonKey(removeLegalForm(name));
  return name.includes(' ') && pageKey.indexOf(key) !== pageKey.lastIndexOf(key);
};

const SENDER_SIGNALS = [
  { weight: 3, isPresent: ({ name }) => hasLegalForm(name) },
  { weight: 2.5, isPresent: ({ lines }) => RETURN_ADDRESS_PATTERN.test(lines[0].text) },
  { weight: 2, isPresent: ({ lines }) => findNearestPartyCue(lines[0]) === SENDER_CUE },
  { weight: 2, isPresent: ({ index }) => index < LETTERHEAD_LINE_COUNT },
  {
    weight: 1.5,
    isPresent: ({ name }) => name.includes(' ') && isOrganization(name) && !hasLegalForm(name),
  },
  { weight: 1, isPresent: ({ index }) => index === 0 },
  { weight: 1.5, isPresent: matchesDomain },
  { weight: 1, isPresent: isRepeated },
  { weight: 1, isPresent: ({ lines }, page) => lines[0].box.height > page.largeFontHeight },
  { weight: 0.5, isPresent: ({ lines }) => !lines[0].above },
  { weight: -2, isPresent: ({ lines }) => BANK_DETAILS_PATTERN.test(lines[0].text) },
  { weight: -5, isPresent: isRecipient },
];

export const describePage = (lines) => {
  const foldedText = foldText(lines.map(({ text }) => text).join('\n'));
  return {
    lines,
    pageKey: getComparisonKey(foldedText),
    domains: [...foldedText.matchAll(DOMAIN_PATTERN)].map(([, domain]) => getComparisonKey(domain)),
    largeFontHeight: LARGE_FONT_RATIO * median(lines.map(({ box }) => box.height)),
  };
};

/** Returns how much a name candidate resembles the sender. `page` is from `describePage`. */
export const scoreAsSender = (candidate, page) =>
  sumBy(SENDER_SIGNALS, ({ weight, isPresent }) => (isPresent(candidate, page) ? weight : 0));
