import { isNoticePeriod, isRenewalTerm } from '../dates/contractTerm.js';
import { hasCue } from '../text/cues.js';
import { formatDuration } from '../text/durations.js';
import { createMention, findPatternMentions } from '../text/mentions.js';
import {
  CONTRACT_DETAIL_PATTERNS,
  LETTER_DETAIL_PATTERNS,
  MONTH_DETAIL_PATTERNS,
} from '../vocabulary/details.js';
import { PROPER_NAME } from '../vocabulary/names.js';
import { RENEWAL_CUE, TERMINATION_CUE } from '../vocabulary/periods.js';
import { createFact } from './createFact.js';

const LITIGANT_ROLE_PATTERN =
  /^(Plaintiff|Defendant|Petitioner|Respondent|Appell(?:ant|ee)|Claimant|Debtor)s?(?:-\w+)?\W*$/;
const LEADING_NAME_PATTERN = new RegExp(`^${PROPER_NAME}`, 'u');

const findPatternFacts = (sentences, patternsByLabel) =>
  Object.entries(patternsByLabel).flatMap(([label, patterns]) => {
    const [mention] = patterns.flatMap((pattern) => findPatternMentions(sentences, pattern));
    return mention ? [createFact(label, mention)] : [];
  });

// "Third anniversary" and "(72) months" do not read as periods on their own.
const getDisplayText = (duration) =>
  duration.isAnniversary || duration.text.startsWith('(')
    ? formatDuration(duration)
    : duration.text;

const findPeriodFacts = ({ term, durations }) => {
  const noticePeriods = durations.filter(isNoticePeriod);
  const findNoticePeriod = (cue) =>
    noticePeriods.find(({ sentence }) => hasCue(sentence.foldedText, cue));
  return [
    ['Term', term],
    ['Renewal term', durations.find(isRenewalTerm)],
    ['Notice period', findNoticePeriod(RENEWAL_CUE) ?? findNoticePeriod(TERMINATION_CUE)],
  ]
    .filter(([, duration]) => duration)
    .map(([label, duration]) => createFact(label, duration, getDisplayText(duration)));
};

// The caption of a court document prints each role below its name.
const findLitigantFacts = (sentences) => {
  const sentencesByLine = new Map(sentences.map((sentence) => [sentence.spans[0].line, sentence]));
  return sentences.flatMap(({ text, spans }) => {
    const role = text.match(LITIGANT_ROLE_PATTERN)?.[1];
    const nameSentence = role && sentencesByLine.get(spans[0].line.above);
    const name = nameSentence?.text.match(LEADING_NAME_PATTERN)?.[0];
    return name ? [createFact(role, createMention(nameSentence, name))] : [];
  });
};

/** Returns the facts that are particular to contracts, or to bills and letters. */
export const findDetailFacts = (document) => {
  const { sentences, isContract } = document;
  const facts = isContract
    ? [...findPeriodFacts(document), ...findPatternFacts(sentences, CONTRACT_DETAIL_PATTERNS)]
    : [...findLitigantFacts(sentences), ...findPatternFacts(sentences, LETTER_DETAIL_PATTERNS)];
  return [...facts, ...findPatternFacts(sentences, MONTH_DETAIL_PATTERNS)];
};
