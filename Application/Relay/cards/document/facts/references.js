import { uniqBy } from 'es-toolkit';
import { findDates } from '../../common/dates/findDates.js';
import { findNearestRule } from '../text/cues.js';
import { getCell, getCellLabels } from '../text/labels.js';
import { findPatternMentions, getTextAfter, getTextBefore } from '../text/mentions.js';
import { findMoney } from '../text/money.js';
import { REFERENCE_RULES } from '../vocabulary/references.js';
import { createFact } from './createFact.js';
import { containsIban } from './ibans.js';

const MIN_REFERENCE_LENGTH = 3;
const MAX_LABEL_LENGTH = 48;

const LETTER_PREFIX = String.raw`(?:(?!N[OR]|ID|REF|P\.?O|BOX)[A-Z]{2,3} (?=\d))?(?:[A-Z]{1,8}[-/_]?){0,3}`;
// "-cv-" and the colon occur in court docket numbers.
const CONTINUATION = String.raw`[-/._:]?[A-Z\d]|-[a-z]{2}(?=-\d)| \d(?=\d)`;
const REFERENCE_PATTERN = new RegExp(
  String.raw`(?<![\p{L}\p{Sc}\d,])${LETTER_PREFIX}\d(?:${CONTINUATION}){0,40}(?![\p{L}\d%]|,\d)`,
  'gu',
);
const NUMBER_LABEL_PATTERN =
  /(?:\p{Lu}\p{L}{2,20}(?: N[or]\.?| [Nn]umber| ID|nummer|-Nr\.)|N[º°] d[aeo] \p{L}{3,20})(?=[ :#]*$)/u;
const YEAR_PATTERN = /^20[0-3]\d$/;

// The label must end where the value begins.
const ADJACENT_RULES = REFERENCE_RULES.map(({ label, cue }, priority) => ({
  label,
  priority,
  cue: new RegExp(`${cue.source}(?=(?: is| lautet)?[ .:#-]*$)`, 'g'),
}));

const isReference = ({ text }) =>
  !YEAR_PATTERN.test(text) &&
  !containsIban(text) &&
  ![...findDates(text), ...findMoney(text)].some((match) => match.text === text);

/** Keeps the printed label of a number that no rule names, such as "Permit No." */
const findPrintedRule = (mention) => {
  const textBefore = mention.sentence.text.slice(
    Math.max(0, mention.index - MAX_LABEL_LENGTH),
    mention.index,
  );
  const label = (textBefore || getCell(mention)?.left?.text)?.match(NUMBER_LABEL_PATTERN)?.[0];
  return { label, priority: ADJACENT_RULES.length };
};

const findReferenceRule = (mention) => {
  const textBefore = getTextBefore(mention, MAX_LABEL_LENGTH);
  const fillsCell = !/[a-z\d]{2}/.test(`${textBefore} ${getTextAfter(mention)}`);
  const labels = fillsCell ? [...getCellLabels(mention), textBefore] : [textBefore];
  const rule = labels.map((label) => findNearestRule(label, ADJACENT_RULES)).find(Boolean);
  return rule ?? findPrintedRule(mention);
};

export const findReferenceFacts = (sentences) => {
  const references = findPatternMentions(sentences, REFERENCE_PATTERN)
    .filter(({ text }) => text.length >= MIN_REFERENCE_LENGTH)
    .map((mention) => ({ ...mention, ...findReferenceRule(mention) }))
    .filter((mention) => mention.label && isReference(mention))
    .sort((first, second) => first.priority - second.priority || first.index - second.index);
  return uniqBy(references, ({ label }) => label).map((mention) =>
    createFact(mention.label, mention),
  );
};
