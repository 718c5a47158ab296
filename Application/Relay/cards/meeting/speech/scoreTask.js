import { sum } from 'es-toolkit';
import { QUESTION_WORDS } from '../../common/english/functionWords.js';
import { getStem } from '../../common/english/lexicon.js';
import { isSpecificNoun } from '../../common/english/nounPhrases.js';
import { isPersonName } from '../../common/english/tagTokens.js';
import { joinWords } from '../../common/english/tokenize.js';
import { classifyVerb } from '../classifyVerb.js';
import * as cues from '../vocabulary/cues.js';
import { WORK_PRODUCT_STEMS } from '../vocabulary/nouns.js';
import {
  CONTENTLESS_TASK_PATTERN,
  PROCEDURAL_OBJECT_PATTERN,
  PRONOUN_OBJECT_PATTERN,
} from '../vocabulary/verbs.js';

export const MIN_TASK_SCORE = 3.5;

const LEAD_TOKEN_COUNT = 14;
const OPENING_TOKEN_COUNT = 6;
const VERB_WEIGHTS = { errand: 2, work: 1, other: 0, procedural: -2, nonTask: -Infinity };

// An unknown capitalized subject may be a product: "Postgres will rebuild the index".
const hasKnownOwner = ({ commitment, passage, owner }) => {
  const subject = passage.sentence.tokens[commitment.subjectIndex];
  return (
    Boolean(owner) &&
    (!subject || !isPersonName(subject) || subject.tags.has('Person')) &&
    subject?.word !== 'i'
  );
};

const isWorkProductOrPerson = (token) =>
  WORK_PRODUCT_STEMS.has(getStem(token.word)) || (isPersonName(token) && token.tags.has('Person'));

// A condition that opens the sentence governs all of it.
const isConditional = ({ leadWords, passage, commitment }) => {
  const opening = passage.sentence.tokens.slice(
    0,
    Math.min(commitment.cueIndex, OPENING_TOKEN_COUNT),
  );
  return [leadWords, joinWords(opening)].some((words) => cues.CONDITION_PATTERN.test(words));
};

/** Each kind of evidence for or against a task, with the weight that it adds to the cue's. */
const EVIDENCE = [
  {
    weight: 2,
    applies: ({ dueDate, clauseWords }) => dueDate || cues.LATER_TIME_PATTERN.test(clauseWords),
  },
  { weight: 1, applies: ({ passage }) => passage.isAssigningTasks },
  { weight: 0.75, applies: ({ phrase }) => phrase.slice(1).some(isWorkProductOrPerson) },
  { weight: 0.5, applies: ({ passage }) => passage.isClosing },
  { weight: 0.5, applies: hasKnownOwner },
  { weight: 0.5, applies: ({ replyWords }) => cues.ACCEPTANCE_PATTERN.test(replyWords) },
  {
    weight: 0.5,
    applies: ({ phrase }) =>
      phrase
        .slice(1)
        .some((token) => /^(the|an?|our|your|my)$/.test(token.word) || isPersonName(token)),
  },
  // "You will get an invoice" and "you will be able to log in" predict; they do not assign.
  { weight: -2, applies: ({ clauseWords }) => cues.PREDICTION_PATTERN.test(clauseWords) },
  // "Today we will review the budget" reads out the agenda.
  {
    weight: -2.5,
    applies: ({ clauseWords, passage }) =>
      passage.isOpening && cues.AGENDA_PATTERN.test(clauseWords),
  },
  { weight: -2.5, applies: ({ passage }) => passage.sentence.tokens.at(-1).word === 'now' },
  { weight: -0.5, applies: ({ hasResolvedPronoun }) => hasResolvedPronoun },
  {
    weight: -1.5,
    applies: ({ phrase, topic }) => !topic && PRONOUN_OBJECT_PATTERN.test(joinWords(phrase)),
  },
  { weight: -0.75, applies: ({ clauseWords }) => cues.HEDGE_PATTERN.test(clauseWords) },
  { weight: -1.5, applies: isConditional },
  { weight: -3, applies: ({ leadWords }) => cues.SUPPOSITION_PATTERN.test(leadWords) },
  { weight: -3, applies: ({ phrase }) => PROCEDURAL_OBJECT_PATTERN.test(joinWords(phrase)) },
];

/** True for "how we will pay" and "the parts that we need to order", which assert no task. */
const isEmbedded = (lead) => {
  const [beforeLast, last] = [lead.at(-2), lead.at(-1)];
  if (!last || last.suffix) return false;
  if (last.word === 'that') return beforeLast?.partOfSpeech === 'noun' || beforeLast?.word === 'so';
  return (
    QUESTION_WORDS.has(last.word) ||
    /^(if|once|until|before|after|say|says|saying)$/.test(last.word)
  );
};

const isRuledOut = ({ commitment, phrase, passage, lead, leadWords, clauseWords, replyWords }) =>
  !phrase.slice(1).some(isSpecificNoun) ||
  (passage.sentence.tokens.at(-1).suffix.includes('?') &&
    !commitment.isRequest &&
    !cues.TAG_QUESTION_PATTERN.test(joinWords(passage.sentence.tokens))) ||
  (commitment.needsAssignmentContext && !passage.isAssigningTasks) ||
  (isEmbedded(lead) && !/\bdo (\S+ )?is\b/.test(clauseWords)) ||
  CONTENTLESS_TASK_PATTERN.test(joinWords(phrase)) ||
  cues.DOUBT_PATTERN.test(leadWords) ||
  cues.REFUSAL_PATTERN.test(replyWords);

/**
 * Scores how likely `candidate` is work for after the meeting. `candidate` is
 * `{commitment, phrase, passage, owner, dueDate, topic, hasResolvedPronoun}`.
 */
export const scoreTask = (candidate) => {
  const { commitment, phrase, passage } = candidate;
  const { tokens } = passage.sentence;
  const lead = tokens.slice(0, commitment.cueIndex).slice(-LEAD_TOKEN_COUNT);
  const cue = tokens
    .slice(commitment.cueIndex)
    .filter(({ start }) => start < commitment.predicate[0].start);
  const features = {
    ...candidate,
    lead,
    leadWords: joinWords(lead),
    clauseWords: joinWords([...lead, ...cue, ...phrase]),
    replyWords: joinWords(passage.nextSentence?.tokens ?? []),
  };
  if (isRuledOut(features)) return -Infinity;

  const weights = EVIDENCE.filter(({ applies }) => applies(features)).map(({ weight }) => weight);
  return commitment.weight + VERB_WEIGHTS[classifyVerb(phrase) ?? 'other'] + sum(weights);
};
