import { maxBy, median } from 'es-toolkit';
import { foldText } from '../../common/foldText.js';
import { createSource } from '../../common/source.js';
import { findFirstRule, hasCue } from '../text/cues.js';
import { AMOUNT_RULES } from '../vocabulary/amounts.js';
import { DATE_ROLE_RULES } from '../vocabulary/dateRoles.js';
import { DOCUMENT_KINDS } from '../vocabulary/documentKinds.js';
import { LEGAL_FORM, ORGANIZATION_CUE, RECIPIENT_CUE, SENDER_CUE } from '../vocabulary/parties.js';
import { REFERENCE_RULES } from '../vocabulary/references.js';
import { PROPER_NAME } from './names.js';

const MAX_LINE_COUNT = 300;
const LETTERHEAD_LINE_COUNT = 6;
const MIN_SCORE = 2;
const CERTAIN_SCORE = 3.6;
const COMPANY_PATTERN = new RegExp(String.raw`^(?:[\p{L}&'’.,-]+ ){1,4}(?:${LEGAL_FORM})`, 'u');
const LEGAL_FORM_PATTERN = new RegExp(String.raw`[ ,](?:${LEGAL_FORM})$`, 'u');
const PROPER_NAME_PATTERN = new RegExp(PROPER_NAME, 'gu');
const DOMAIN_PATTERN =
  /(?<![a-z\d-])([a-z\d-]{4,40})\.(?:com|org|net|gov|co|de|fr|es|it|pt|nl|be|at|ch|eu)\b/g;

const LABEL_RULES = [
  ...DOCUMENT_KINDS,
  ...AMOUNT_RULES,
  ...DATE_ROLE_RULES,
  ...REFERENCE_RULES,
  { cue: SENDER_CUE },
];

const removeSeparators = (text) => foldText(text).replace(/[^\p{L}\d]/gu, '');

const isLabel = (foldedText) => {
  if (hasCue(foldedText, ORGANIZATION_CUE) && !findFirstRule(foldedText, DOCUMENT_KINDS))
    return false;
  return findFirstRule(foldedText, LABEL_RULES) !== undefined;
};

/** Returns the company that `text` names, or `text` up to its address when it looks like a name. */
const extractName = (text) => {
  const company =
    text.match(PROPER_NAME_PATTERN)?.find((name) => LEGAL_FORM_PATTERN.test(name)) ??
    text.match(COMPANY_PATTERN)?.[0];
  if (company) return company;
  const [name] = text.split(/ [-–·•|] |, /);
  const isName =
    name.length >= 3 &&
    name.match(PROPER_NAME_PATTERN)?.[0] === name &&
    !/\d/.test(name) &&
    !/, [A-Z]{2} \d/.test(text.slice(name.length, name.length + 6));
  return isName && !isLabel(foldText(name)) ? name : null;
};

const hasCueNearby = (line, cue) =>
  [line, line.left]
    .flatMap((cell) => [cell, cell?.above, cell?.above?.above])
    .some((other) => other && hasCue(foldText(other.text), cue));

const scoreCandidate = ({ line, name, index }, { pageText, domains, medianHeight }) => {
  const key = removeSeparators(name);
  const weightedSignals = [
    [3.5, LEGAL_FORM_PATTERN.test(name)],
    [1.5, name.includes(' ') && hasCue(foldText(name), ORGANIZATION_CUE)],
    [2.5 - index / 10, index < LETTERHEAD_LINE_COUNT],
    [0.5, line.box.height > 1.3 * medianHeight],
    [1, name.includes(' ') && pageText.split(key).length > 2],
    [
      1.5,
      domains.some(
        (domain) => key.startsWith(domain) || (key.length > 4 && domain.startsWith(key)),
      ),
    ],
    [2, hasCueNearby(line, SENDER_CUE)],
    [-5, hasCueNearby(line, RECIPIENT_CUE)],
  ];
  return weightedSignals.reduce(
    (score, [weight, isPresent]) => score + (isPresent ? weight : 0),
    0,
  );
};

// A long name in a letterhead wraps onto a second line.
const isWrappedName = ({ above, box, text }, name) =>
  text === name &&
  above &&
  !above.above &&
  extractName(above.text) === above.text &&
  !LEGAL_FORM_PATTERN.test(above.text) &&
  !foldText(name).includes(foldText(above.text).split(' ')[0]) &&
  !hasCue(foldText(above.text), SENDER_CUE) &&
  Math.abs(above.box.x - box.x) + Math.abs(above.box.height - box.height) < box.height / 3 &&
  box.y - above.box.y < 1.3 * box.height;

/** Returns the "From" fact: the name on the first page that most resembles a sender. */
export const findIssuerFact = (lines) => {
  const pageLines = lines
    .filter(({ pageNumber }) => pageNumber === lines[0].pageNumber)
    .slice(0, MAX_LINE_COUNT);
  const foldedText = foldText(pageLines.map(({ text }) => text).join('\n'));
  const page = {
    pageText: removeSeparators(foldedText),
    domains: [...foldedText.matchAll(DOMAIN_PATTERN)].map(([, domain]) => removeSeparators(domain)),
    medianHeight: median(pageLines.map(({ box }) => box.height)),
  };
  const candidates = pageLines
    .map((line, index) => ({ line, index, name: extractName(line.text) }))
    .filter(({ name }) => name)
    .map((candidate) => ({ ...candidate, score: scoreCandidate(candidate, page) }));
  const issuer = maxBy(candidates, ({ score }) => score);
  if (!issuer || issuer.score < MIN_SCORE) return null;
  const { line, name, score } = issuer;
  const source = isWrappedName(line, name)
    ? createSource([line.above, line])
    : createSource([line], name);
  return { label: 'From', value: source.quote, lowConfidence: score < CERTAIN_SCORE, source };
};
