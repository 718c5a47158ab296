import { minBy, uniqBy } from 'es-toolkit';
import { findDates } from '../../common/dates/findDates.js';
import { hasCue } from '../text/cues.js';
import { findDurations, formatDuration } from '../text/durations.js';
import { findMentions, getTextAfter } from '../text/mentions.js';
import { findMoney } from '../text/money.js';
import { CLAUSE_RULES, NEGATION_CUE } from '../vocabulary/clauses.js';
import { BEFORE_PATTERN, NOTICE_PERIOD_PATTERN } from '../vocabulary/durations.js';
import { createPaymentItems } from './paymentItems.js';
import { createQuotedItem } from './quotedItem.js';

const MAX_ITEM_COUNT = 8;
const MAX_NEGATION_DISTANCE = 18;
const MIN_CLAUSE_WORD_COUNT = 4;
// The conditions of a clause usually follow its cue.
const EXCERPT_FORWARD_BIAS = 40;

const isHeading = ({ text }) => {
  const words = text.split(' ');
  if (/\d/.test(words.slice(1).join(''))) return false;
  return words.length < MIN_CLAUSE_WORD_COUNT || (words.length < 10 && !/ \p{Ll}{4}/u.test(text));
};

// German and Dutch negate after the verb: "verlängert sich nicht".
const isNegated = (foldedText, start, end) =>
  hasCue(
    foldedText.slice(0, end).slice(foldedText.lastIndexOf(' ', start - MAX_NEGATION_DISTANCE) + 1),
    NEGATION_CUE,
  ) || /^ (?:nicht|niet)\b/.test(foldedText.slice(end));

const createSummary = ({ summary, noticePrefix }, sentence) => {
  const noticePeriod =
    noticePrefix &&
    findMentions([sentence], findDurations).find((duration) => {
      const textAfter = getTextAfter(duration, 24);
      return NOTICE_PERIOD_PATTERN.test(textAfter) || BEFORE_PATTERN.test(textAfter);
    });
  return noticePeriod ? `${noticePrefix} ${formatDuration(noticePeriod)}` : summary;
};

const matchClause = (sentence, rule) => {
  const [match] = sentence.foldedText.matchAll(rule.cue);
  if (!match) return [];
  const cueEnd = match.index + match[0].length;
  if (rule.isNegatable && isNegated(sentence.foldedText, match.index, cueEnd)) return [];
  const timeLimits = [...findDurations(sentence.text), ...findDates(sentence.text)];
  if (rule.needsTimeLimit && timeLimits.length === 0) return [];

  const figures = [
    ...timeLimits,
    ...findMoney(sentence.text).filter(({ hasCurrency }) => hasCurrency),
    ...sentence.text.matchAll(/\d ?%/g),
  ];
  const nearestFigure = minBy(figures, ({ index }) => Math.abs(index - match.index));
  const centerIndex =
    Math.round((cueEnd + (nearestFigure?.index ?? match.index)) / 2) + EXCERPT_FORWARD_BIAS;
  return [
    {
      summary: createSummary(rule, sentence),
      severity: rule.severity,
      sentence,
      centerIndex,
      hasFigure: figures.length > 0,
    },
  ];
};

/** Returns the best sentences for each rule. A sentence serves only its most important rule. */
const findClauses = (sentences, rules) => {
  const unusedSentences = new Set(sentences.filter((sentence) => !isHeading(sentence)));
  return rules.flatMap((rule) => {
    const matches = [...unusedSentences].flatMap((sentence) => matchClause(sentence, rule));
    for (const { sentence } of matches) unusedSentences.delete(sentence);
    return uniqBy(matches, ({ sentence }) => sentence.foldedText)
      .sort((first, second) => second.hasFigure - first.hasFigure)
      .slice(0, rule.maxCount ?? 1);
  });
};

/** Returns what the reader must do or watch for: the payment, then warnings, then information. */
export const extractAttentionItems = (document, keyDates) => {
  const rules = CLAUSE_RULES.filter(
    ({ isPaymentRequest }) => !(isPaymentRequest && document.paidSentence),
  );
  const clauses = findClauses(document.sentences, rules).sort(
    (first, second) => (second.severity === 'warning') - (first.severity === 'warning'),
  );
  return [...createPaymentItems(document, keyDates), ...clauses.map(createQuotedItem)].slice(
    0,
    MAX_ITEM_COUNT,
  );
};
