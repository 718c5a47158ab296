import { minBy, uniqBy } from 'es-toolkit';
import { formatLongDate } from '../../common/dates/calendar.js';
import { findDates } from '../../common/dates/findDates.js';
import { isNoticePeriod } from '../dates/contractTerm.js';
import { findCue, hasCue } from '../text/cues.js';
import { findDurations, formatDuration } from '../text/durations.js';
import { findMentions } from '../text/mentions.js';
import { findMoney } from '../text/money.js';
import { isProse } from '../text/paragraphs.js';
import { BOILERPLATE_CLAUSE_RULES, CONTRACT_CLAUSE_RULES } from '../vocabulary/contractClauses.js';
import { GENERAL_CLAUSE_RULES } from '../vocabulary/generalClauses.js';
import { INFO_CLAUSE_RULES } from '../vocabulary/infoClauses.js';
import {
  NEGATED_VERB_CUE,
  NEGATION_CUE,
  WARNING_CLAUSE_RULES,
} from '../vocabulary/warningClauses.js';
import { createQuotedItem } from './quotedItem.js';

const MAX_NEGATION_DISTANCE = 18;
const MIN_CLAUSE_WORD_COUNT = 4;
const MAX_HEADING_WORD_COUNT = 9;
// The conditions of a clause usually follow its cue.
const EXCERPT_FORWARD_BIAS = 40;
const SECTION_NUMBER_PATTERN = /^(?:(?:section|article|§) ?)?[\d.]+ /i;
// German and Dutch negate after the verb: "verlängert sich nicht".
const TRAILING_NEGATION_PATTERN = /^ (?:nicht|niet)\b/;

const CLAUSE_RULES = [
  ...WARNING_CLAUSE_RULES,
  ...INFO_CLAUSE_RULES,
  ...CONTRACT_CLAUSE_RULES,
  ...GENERAL_CLAUSE_RULES,
  ...BOILERPLATE_CLAUSE_RULES,
];

/** False for headings, table cells and entries of a table of contents. */
const isClause = (sentence) => {
  const text = sentence.text.replace(SECTION_NUMBER_PATTERN, '');
  const wordCount = text.split(' ').length;
  if (/\d/.test(text)) return wordCount > 1;
  if (wordCount < MIN_CLAUSE_WORD_COUNT || text.endsWith('?')) return false;
  return wordCount > MAX_HEADING_WORD_COUNT || / \p{Ll}{4}| NOT /u.test(text);
};

const isApplicable = ({ scope, isPaymentRequest }, { isContract, paidMention }) =>
  !(isPaymentRequest && paidMention) && scope !== (isContract ? 'letter' : 'contract');

const isNegated = (foldedText, { start, end }) => {
  const windowStart = foldedText.lastIndexOf(' ', start - MAX_NEGATION_DISTANCE) + 1;
  // "If you do not pay, a late fee applies": a negation ends with its clause.
  const textBefore = foldedText.slice(windowStart, start).split(',').at(-1);
  return (
    hasCue(textBefore, NEGATION_CUE) ||
    hasCue(foldedText.slice(start, end), NEGATED_VERB_CUE) ||
    TRAILING_NEGATION_PATTERN.test(foldedText.slice(end))
  );
};

const findTimeLimits = (text) => [...findDurations(text), ...findDates(text)];

const findAmounts = (text) => [
  ...findMoney(text).filter(({ hasCurrency }) => hasCurrency),
  ...text.matchAll(/\d ?%/g),
];

const findRuleCue = ({ foldedText }, { cue, exception, isNegatable }) => {
  const range = cue && findCue(foldedText, cue);
  if (!range || (exception && hasCue(foldedText, exception))) return undefined;
  return isNegatable && isNegated(foldedText, range) ? undefined : range;
};

// "LATE CHARGE. The tenant pays $25."
const findCueWithHeading = ({ sectionHeading, foldedText, text }, { cue, usesHeading }) =>
  usesHeading &&
  isProse(text) &&
  hasCue(`${sectionHeading} ${foldedText}`, cue) &&
  findAmounts(text).length > 0
    ? { start: 0, end: 0 }
    : undefined;

const matchCue = (sentence, rule) => {
  const range = findRuleCue(sentence, rule) ?? findCueWithHeading(sentence, rule);
  if (!range) return [];
  const [timeLimits, amounts] = [findTimeLimits(sentence.text), findAmounts(sentence.text)];
  if (rule.needsTimeLimit && timeLimits.length === 0) return [];
  if (rule.needsAmount && amounts.length === 0) return [];

  const figures = [...timeLimits, ...amounts];
  const figureIndex = minBy(figures, ({ index }) => Math.abs(index - range.start))?.index;
  const midpoint = Math.round((range.end + (figureIndex ?? range.start)) / 2);
  return [
    { sentence, centerIndex: midpoint + EXCERPT_FORWARD_BIAS, hasFigure: figures.length > 0 },
  ];
};

// A table cell only repeats its key date, and an unlabelled date matters only if it is ahead.
const isWorthQuoting = ({ role, index, isAfterIssueDate, sentence }) =>
  role === 'other' ? isAfterIssueDate && /[.!]$/.test(sentence.text) : index > 0;

/** Returns the best of `sentences` for `rule`: those with a key date, then those with a figure. */
const findMatches = (sentences, rule, keyDates) => {
  const dateMatches = keyDates
    .filter(({ role, sentence }) => role === rule.dateRole && sentences.has(sentence))
    .filter(isWorthQuoting)
    .map((keyDate) => ({ sentence: keyDate.sentence, centerIndex: keyDate.index, keyDate }));
  const cueMatches = [...sentences]
    .flatMap((sentence) => matchCue(sentence, rule))
    .sort((first, second) => second.hasFigure - first.hasFigure);
  return uniqBy([...dateMatches, ...cueMatches], ({ sentence }) => sentence.foldedText);
};

const createSummary = (rule, { sentence, keyDate }) => {
  // A date that needs checking is displayed only in the list of dates, where it is marked.
  if (keyDate && !keyDate.lowConfidence) {
    return `${rule.datedSummary} ${formatLongDate(keyDate.date)}`;
  }
  const noticePeriod =
    rule.noticeSummary && findMentions([sentence], findDurations).find(isNoticePeriod);
  return noticePeriod ? `${rule.noticeSummary} ${formatDuration(noticePeriod)}` : rule.summary;
};

/** Returns an item for each notable clause. A sentence serves only its most important rule. */
export const createClauseItems = (document, keyDates) => {
  const unusedSentences = new Set(document.sentences.filter(isClause));
  const items = [];
  for (const rule of CLAUSE_RULES.filter((candidate) => isApplicable(candidate, document))) {
    for (const match of findMatches(unusedSentences, rule, keyDates).slice(0, rule.maxCount ?? 1)) {
      unusedSentences.delete(match.sentence);
      const summary = createSummary(rule, match);
      items.push(createQuotedItem({ ...match, summary, severity: rule.severity }));
    }
  }
  return items;
};
