import { ORDINAL_WORDS, parseOrdinalWord } from '../../common/dates/ordinals.js';
import { hasCue } from '../text/cues.js';
import { findMentions, getTextAfter, getTextBefore } from '../text/mentions.js';
import { AGREEMENT_CUE, RENEWAL_CUE, TERM_CUE } from '../vocabulary/durations.js';

const ANNIVERSARY_PATTERN = new RegExp(
  String.raw`(?<=(?:until|(?:end|expir|terminat)\w{0,3} on) the )(?:(\d\d?)\w\w|(${ORDINAL_WORDS.join('|')})(?: \(\w{3,4}\))?) anniversary`,
  'gi',
);
const OTHER_PERIOD_PATTERN =
  /^\W{0,3}(?:(?:after|following|from) (?:the )?(?:date of )?(?:expir|terminat|end)|thereafter|(?:prior |written |advance )*notice|before|prior|vor\b|avant)/;

const findAnniversaries = (text) =>
  [...text.matchAll(ANNIVERSARY_PATTERN)].map(
    ({ 0: matchedText, 1: digits, 2: ordinal, index }) => ({
      index,
      text: matchedText,
      count: digits ? Number(digits) : parseOrdinalWord(ordinal),
      unit: 'years',
      isAnniversary: true,
    }),
  );

const isInitialTerm = (duration) =>
  ['months', 'years'].includes(duration.unit) &&
  hasCue(getTextBefore(duration, 100), TERM_CUE) &&
  hasCue(duration.sentence.foldedText, AGREEMENT_CUE) &&
  !hasCue(getTextBefore(duration, 60), RENEWAL_CUE) &&
  !OTHER_PERIOD_PATTERN.test(getTextAfter(duration, 50));

/** Returns the duration mention that states how long a contract initially runs, if any. */
export const findContractTerm = ({ sentences, durations }) =>
  findMentions(sentences, findAnniversaries)[0] ?? durations.find(isInitialTerm);
