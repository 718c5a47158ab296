import { ORDINAL_PATTERN_SOURCE, parseOrdinalWord } from '../../common/dates/ordinals.js';
import { hasCue } from '../text/cues.js';
import { findDurations } from '../text/durations.js';
import { findMentions, getTextAfter, getTextBefore } from '../text/mentions.js';
import {
  AGREEMENT_SUBJECT_CUE,
  BEFORE_CUE,
  LENGTH_CUE,
  NOTICE_CUE,
  NOTICE_PREFIX_CUE,
  NOTICE_SUFFIX_CUE,
  OTHER_PERIOD_CUE,
  OTHER_SUBJECT_CUE,
  RENEWAL_CUE,
  TERM_CUE,
  TERM_HEADING_CUE,
  TERM_OF_CUE,
  TERM_SUFFIX_CUE,
  UPPER_BOUND_CUE,
} from '../vocabulary/periods.js';

const MAX_RENEWAL_CUE_DISTANCE = 50;
const MAX_UPPER_BOUND_DISTANCE = 20;
const ENDING_VERB = String.raw`until|through|(?:end|expir|terminat)\w{0,3}(?: automatically)? (?:up)?on|earlier (?:to occur )?of:? \(\w\)`;
const ANNIVERSARY_PATTERN = new RegExp(
  String.raw`(?<=(?:${ENDING_VERB}) the )(?:(?<digits>\d\d?)\w\w|(?<ordinal>${ORDINAL_PATTERN_SOURCE})(?: ?\(\w{3,4}\))?) anniversary`,
  'gi',
);

const findAnniversaries = (text) =>
  [...text.matchAll(ANNIVERSARY_PATTERN)].map(({ 0: matchedText, index, groups }) => ({
    index,
    text: matchedText,
    count: groups.digits ? Number(groups.digits) : parseOrdinalWord(groups.ordinal),
    unit: 'years',
    isAnniversary: true,
  }));

/** Returns the text from `duration` through its "before" or "prior to", or undefined. */
export const findBackwardPreposition = (duration) => {
  // "Not less than 60 days nor more than 90 days before": the lower bound is the deadline.
  if (hasCue(getTextBefore(duration, MAX_UPPER_BOUND_DISTANCE), UPPER_BOUND_CUE)) return undefined;
  const preposition = getTextAfter(duration).match(BEFORE_CUE)?.[0];
  if (!preposition || hasCue(preposition, UPPER_BOUND_CUE)) return preposition;
  // A preposition after a second period belongs to that period.
  return findDurations(preposition).length === 0 ? preposition : undefined;
};

export const isNoticePeriod = (duration) =>
  hasCue(getTextAfter(duration), NOTICE_SUFFIX_CUE) ||
  hasCue(getTextBefore(duration), NOTICE_PREFIX_CUE) ||
  (findBackwardPreposition(duration) !== undefined &&
    hasCue(duration.sentence.foldedText, NOTICE_CUE));

export const isRenewalTerm = (duration) =>
  duration.unit !== 'days' &&
  hasCue(getTextBefore(duration, MAX_RENEWAL_CUE_DISTANCE), RENEWAL_CUE) &&
  !isNoticePeriod(duration);

const isOtherPeriod = (duration) =>
  hasCue(getTextBefore(duration), OTHER_SUBJECT_CUE) ||
  hasCue(getTextAfter(duration), OTHER_PERIOD_CUE) ||
  isRenewalTerm(duration) ||
  isNoticePeriod(duration);

// "The initial term is two years", "a two-year term", or a cell beside the label "Term".
const isNamedTerm = (duration) =>
  hasCue(getTextBefore(duration) || duration.sentence.sectionHeading, TERM_CUE) ||
  hasCue(getTextAfter(duration), TERM_SUFFIX_CUE);

// "This agreement continues for two years"
const isImpliedTerm = (duration) =>
  hasCue(getTextBefore(duration), LENGTH_CUE) &&
  !/^(?:if|in the event)\b/.test(duration.sentence.foldedText) &&
  (hasCue(getTextBefore(duration, duration.index), AGREEMENT_SUBJECT_CUE) ||
    hasCue(duration.sentence.foldedText, TERM_CUE) ||
    hasCue(duration.sentence.sectionHeading, TERM_HEADING_CUE));

/** Returns the duration mention that states how long a contract initially runs, if any. */
export const findContractTerm = ({ sentences, durations }) => {
  const terms = durations.filter(
    (duration) =>
      (duration.unit !== 'days' || hasCue(getTextBefore(duration), TERM_OF_CUE)) &&
      (isNamedTerm(duration) || isImpliedTerm(duration)),
  );
  return [...findMentions(sentences, findAnniversaries), ...terms].find(
    (duration) => !isOtherPeriod(duration),
  );
};
