import { ORDINAL_PATTERN_SOURCE, parseOrdinalWord } from '../../common/dates/ordinals.js';
import { hasCue } from '../text/cues.js';
import { findMentions, getTextAfter, getTextBefore } from '../text/mentions.js';
import {
  AGREEMENT_CUE,
  BEFORE_CUE,
  NOTICE_CUE,
  NOTICE_PREFIX_CUE,
  NOTICE_SUFFIX_CUE,
  OTHER_PERIOD_CUE,
  OTHER_SUBJECT_CUE,
  RENEWAL_CUE,
  TERM_CUE,
  TERM_SUFFIX_CUE,
} from '../vocabulary/periods.js';
import { findDurations } from '../text/durations.js';

const MAX_RENEWAL_CUE_DISTANCE = 50;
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
  const preposition = getTextAfter(duration).match(BEFORE_CUE)?.[0];
  // A preposition after a second period belongs to that period.
  return preposition && findDurations(preposition).length === 0 ? preposition : undefined;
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

const isInitialTerm = (duration) => {
  const { foldedText, sectionHeading } = duration.sentence;
  // In a form, the label is a cell of its own.
  const textBefore = getTextBefore(duration) || sectionHeading;
  const textAfter = getTextAfter(duration);
  return (
    duration.unit !== 'days' &&
    (hasCue(textBefore, TERM_CUE) || hasCue(textAfter, TERM_SUFFIX_CUE)) &&
    hasCue(`${sectionHeading} ${foldedText}`, AGREEMENT_CUE) &&
    !hasCue(textBefore, OTHER_SUBJECT_CUE) &&
    !hasCue(textAfter, OTHER_PERIOD_CUE) &&
    !isRenewalTerm(duration) &&
    !isNoticePeriod(duration)
  );
};

/** Returns the duration mention that states how long a contract initially runs, if any. */
export const findContractTerm = ({ sentences, durations }) =>
  findMentions(sentences, findAnniversaries).find(
    (anniversary) => !hasCue(getTextBefore(anniversary), OTHER_SUBJECT_CUE),
  ) ?? durations.find(isInitialTerm);
