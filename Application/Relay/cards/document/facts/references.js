import { uniqBy } from 'es-toolkit';
import { findDates } from '../../common/dates/findDates.js';
import { findNearestRule } from '../text/cues.js';
import { getCellLabels, getInlineLabel } from '../text/labels.js';
import { findPatternMentions } from '../text/mentions.js';
import { findMoney } from '../text/money.js';
import { REFERENCE_RULES } from '../vocabulary/references.js';
import { createFact } from './createFact.js';
import { containsIban } from './ibans.js';

const MIN_REFERENCE_LENGTH = 3;
const REFERENCE_PATTERN =
  /(?<![\p{L}\p{Sc}\d,])(?:[A-Z]{1,8}[-/_]?){0,3}\d(?:[-/._]?[A-Z\d]| \d(?=\d)){0,40}(?![\p{L}\d%]|,\d)/gu;

// The label must end where the value begins.
const ADJACENT_RULES = REFERENCE_RULES.map(({ label, cue }, priority) => ({
  label,
  priority,
  cue: new RegExp(`${cue.source}(?=[ .:#-]*$)`, 'g'),
}));

const isReference = ({ text }) =>
  text.length >= MIN_REFERENCE_LENGTH &&
  !containsIban(text) &&
  ![...findDates(text), ...findMoney(text)].some((match) => match.text === text);

const findReferenceRule = (mention) => {
  const labels = mention.index === 0 ? getCellLabels(mention) : [getInlineLabel(mention)];
  return labels.map((label) => findNearestRule(label, ADJACENT_RULES)).find(Boolean);
};

export const findReferenceFacts = (sentences) => {
  const references = findPatternMentions(sentences, REFERENCE_PATTERN)
    .map((mention) => ({ ...mention, ...findReferenceRule(mention) }))
    .filter((mention) => mention.label && isReference(mention))
    .sort((first, second) => first.priority - second.priority || first.index - second.index);
  return uniqBy(references, ({ label }) => label).map((mention) =>
    createFact(mention.label, mention),
  );
};
