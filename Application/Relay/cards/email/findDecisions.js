import { isSpecificNoun } from '../common/english/nounPhrases.js';
import {
  countMatchedTokens,
  countPrecedingTokens,
  joinTokens,
  joinWords,
} from '../common/english/tokenize.js';
import { capitalizeText, truncateText } from '../common/phrases.js';

const MAX_DECISION_COUNT = 10;
const MAX_DECISION_LENGTH = 240;

const DECIDER = '(?:we|everyone|everybody|the (?:team|board|committee|council|group))';
const DECISION_CUE_PATTERN = new RegExp(
  String.raw`(?<!\S)(?:${[
    `${DECIDER} (?:(?:have|has|all|also|are|finally|just) ){0,2}(?:decided|agreed|resolved|voted|settled) (?:to|that|on|not|against|we|the)`,
    `${DECIDER} (?:have |has )?(?:approved|chose|chosen|rejected)`,
    'it (?:is|was|has been) (?:decided|agreed|resolved)',
    '(?:the|our) (?:final )?(?:decision|consensus) (?:is|was)',
    '(?:we will|we are going to|let us) (?:go|stick) with',
    'we are (?:going|sticking) with',
    '^(?:decided|agreed) (?:to|that|on)',
  ].join('|')}) `,
);
const UNSETTLED_LEAD_PATTERN =
  /\b(if|unless|whether|maybe|perhaps|suppose|not|once|until|before|when|what|have|last (time|week|meeting))\b/;
const CLAUSE_OPENER_PATTERN = /^(so|but|because|and (i|we|you)|i (think|guess|mean))\b/;

const findSpokenDecision = ({ tokens }) => {
  const words = joinWords(tokens);
  const match = words.match(DECISION_CUE_PATTERN);
  if (!match || tokens.at(-1).suffix.includes('?')) return [];
  const lead = words.slice(0, match.index);
  if (UNSETTLED_LEAD_PATTERN.test(lead)) return [];

  const clause = tokens.slice(countPrecedingTokens(words, match.index));
  const end = clause.findIndex((_, index) =>
    CLAUSE_OPENER_PATTERN.test(joinWords(clause.slice(index, index + 2))),
  );
  const decision = end < 0 ? clause : clause.slice(0, end);
  const content = decision.slice(countMatchedTokens(decision, DECISION_CUE_PATTERN));
  if (!content.some((token) => isSpecificNoun(token) || token.tags.has('Date'))) return [];
  return [`${joinTokens(decision).replace(/^let us/i, 'we will')}.`];
};

/** Returns what a parsed meeting states as decided, in its own words. */
export const findDecisions = ({ entries, sentences }) => {
  const decisions =
    entries.length > 0
      ? entries.flatMap((entry) =>
          entry.section === 'decision' ? [entry.text] : entry.sentences.flatMap(findSpokenDecision),
        )
      : sentences.flatMap(findSpokenDecision);
  const texts = decisions.map((text) => truncateText(capitalizeText(text), MAX_DECISION_LENGTH));
  return [...new Set(texts)].slice(-MAX_DECISION_COUNT);
};
