import { joinTokens, joinWords } from '../../common/english/tokenize.js';
import { startsWithTaskVerb } from '../classifyVerb.js';
import { createActionItem } from '../createActionItem.js';
import { findDueDate } from '../findDueDate.js';
import { ASSIGNMENT_CONTEXT_PATTERN } from '../vocabulary/cues.js';
import { clarifyTask } from './clarifyTask.js';
import { findCommitments } from './findCommitments.js';
import { findOwner } from './findOwner.js';
import { resolvePronouns } from './resolvePronouns.js';
import { MIN_TASK_SCORE, scoreTask } from './scoreTask.js';
import { splitVerbPhrases } from './splitVerbPhrases.js';

const ANTECEDENT_SENTENCE_COUNT = 8;
const ASSIGNMENT_SENTENCE_COUNT = 9;
const OPENING_SHARE = 0.3;
const CLOSING_SHARE = 0.15;
const MAX_FRONTED_DEADLINE_TOKEN_COUNT = 7;

const listPrecedingTokens = (sentences, index, sentenceCount) =>
  sentences.slice(Math.max(0, index - sentenceCount), index).flatMap(({ tokens }) => tokens);

/** True within a run of imperatives: "Call the dentist. Book the hotel." */
const isDictatedList = (sentences, index) => {
  const isImperative = (position) => startsWithTaskVerb(sentences[position]?.tokens ?? []);
  return isImperative(index) && (isImperative(index - 1) || isImperative(index + 1));
};

const createPassage = (sentences, index) => {
  const recentWords = joinWords(
    listPrecedingTokens(sentences, index + 1, ASSIGNMENT_SENTENCE_COUNT),
  );
  return {
    sentence: sentences[index],
    previousSentence: sentences[index - 1],
    nextSentence: sentences[index + 1],
    precedingTokens: listPrecedingTokens(sentences, index, ANTECEDENT_SENTENCE_COUNT),
    isOpening: index < OPENING_SHARE * sentences.length,
    isClosing: index >= (1 - CLOSING_SHARE) * sentences.length,
    isAssigningTasks:
      ASSIGNMENT_CONTEXT_PATTERN.test(recentWords) || isDictatedList(sentences, index),
  };
};

/** Finds a deadline that precedes the cue, as in "Tomorrow I will call the bank". */
const findFrontedDeadline = (lead, context) => {
  const clauseStart = lead.findLastIndex(({ partOfSpeech }) =>
    ['verb', 'auxiliary'].includes(partOfSpeech),
  );
  const start =
    clauseStart < 0 ? 0 : lead.findLastIndex(({ partOfSpeech }) => partOfSpeech === 'coordinator');
  if (start < clauseStart) return null;
  return findDueDate(
    joinTokens(lead.slice(start).slice(-MAX_FRONTED_DEADLINE_TOKEN_COUNT)),
    context,
  );
};

const createTasks = (commitment, passage, context) => {
  const { tokens, source } = passage.sentence;
  const lead = tokens.slice(0, commitment.cueIndex);
  const owner = findOwner(commitment, passage);
  const frontedDeadline = findFrontedDeadline(lead, context);
  const precedingTokens = [...passage.precedingTokens, ...lead];

  return splitVerbPhrases(commitment.predicate).flatMap((spokenPhrase) => {
    const phrase = resolvePronouns(spokenPhrase, precedingTokens);
    const { text, topic } = clarifyTask(phrase, precedingTokens);
    const item = createActionItem({ text, owner, source }, context);
    const { dueDate, computedFrom } = item.dueDate ? item : (frontedDeadline ?? item);
    const hasResolvedPronoun = phrase !== spokenPhrase;
    const score = scoreTask({
      commitment,
      phrase,
      passage,
      owner,
      dueDate,
      topic,
      hasResolvedPronoun,
    });
    return score >= MIN_TASK_SCORE ? [{ ...item, dueDate, computedFrom, topic }] : [];
  });
};

/** Extracts action items from English `sentences`, each `{tokens, speaker, source}`. */
export const extractSentenceTasks = (sentences, context) =>
  sentences.flatMap(({ tokens }, index) =>
    findCommitments(tokens).flatMap((commitment) =>
      createTasks(commitment, createPassage(sentences, index), context),
    ),
  );
