import { convertToInfinitive } from '../../common/english/lexicon.js';
import { isFiniteVerb } from '../../common/english/tagTokens.js';
import {
  countMatchedTokens,
  countPrecedingTokens,
  joinWords,
} from '../../common/english/tokenize.js';
import { classifyVerb, startsWithTaskVerb } from '../classifyVerb.js';
import { PASSIVE_CUE_PATTERN, TASK_CUES } from '../vocabulary/cues.js';
import { VERB_PREAMBLE_PATTERN } from '../vocabulary/verbs.js';
import { findAssignments } from './findAssignments.js';
import { isOwnerToken } from './findOwner.js';
import { matchCues } from './matchCues.js';

const MAX_PASSIVE_SUBJECT_TOKEN_COUNT = 6;
const WEIGHTS = { passive: 2, imperative: 0.5, addressedImperative: 2 };
const NOUN_PHRASE_PARTS_OF_SPEECH = ['determiner', 'adjective', 'noun', 'number', 'preposition'];
const LEADING_PARTS_OF_SPEECH = ['interjection', 'coordinator', 'adverb'];

const convertToBaseForm = (token) => {
  const word = convertToInfinitive(token.word);
  return { ...token, text: word, word, partOfSpeech: 'verb', tags: new Set(['Infinitive']) };
};

/** Returns `tokens` from their main verb on, with "be sending" reduced to "send". */
const skipToMainVerb = (tokens) => {
  const preambleLength = countMatchedTokens(tokens, VERB_PREAMBLE_PATTERN);
  if (preambleLength > 0) return skipToMainVerb(tokens.slice(preambleLength));

  const rest = tokens[0]?.word === 'be' ? tokens.slice(1) : tokens;
  const verbIndex = rest.findIndex(({ partOfSpeech }) => partOfSpeech !== 'adverb');
  const isProgressive = /[aeiouy].*ing$/.test(rest[verbIndex]?.word ?? '');
  return isProgressive
    ? [convertToBaseForm(rest[verbIndex]), ...rest.slice(verbIndex + 1)]
    : tokens;
};

const findCuedCommitments = (tokens) =>
  matchCues(tokens, TASK_CUES).map(({ rest, ...commitment }) => ({
    ...commitment,
    predicate: skipToMainVerb(rest),
  }));

const findClauseStart = (tokens) =>
  tokens.findIndex(({ partOfSpeech }) => !LEADING_PARTS_OF_SPEECH.includes(partOfSpeech));

/** Rewrites "the lease needs to be signed by Friday" as "sign the lease by Friday". */
const findPassiveCommitments = (tokens) => {
  const words = joinWords(tokens);
  const match = words.match(PASSIVE_CUE_PATTERN);
  if (!match) return [];

  const lead = tokens.slice(0, countPrecedingTokens(words, match.index) + 1);
  const cueIndex =
    lead.findLastIndex(({ partOfSpeech }) => !NOUN_PHRASE_PARTS_OF_SPEECH.includes(partOfSpeech)) +
    1;
  const subject = lead.slice(cueIndex);
  const [verb, ...rest] = tokens.slice(countPrecedingTokens(words, match.index + match[0].length));
  const isNounPhrase =
    subject.length <= MAX_PASSIVE_SUBJECT_TOKEN_COUNT && subject[0]?.partOfSpeech === 'determiner';
  if (!isNounPhrase) return [];

  const object = [{ ...subject[0], text: subject[0].word }, ...subject.slice(1)];
  const predicate = [
    { ...convertToBaseForm(verb), suffix: '' },
    ...object,
    ...(verb.suffix ? [] : rest),
  ];
  return startsWithTaskVerb(predicate) ? [{ weight: WEIGHTS.passive, cueIndex, predicate }] : [];
};

const findImperatives = (tokens) => {
  const start = findClauseStart(tokens);
  if (start < 0) return [];
  const isAddressed = isOwnerToken(tokens[start]) && tokens[start].suffix === ',';
  const cueIndex = isAddressed ? start + 1 : start;
  const predicate = tokens.slice(cueIndex);
  // In "Order volumes are up" the first word is a noun.
  const hasObject = ['determiner', 'pronoun'].includes(predicate[1]?.partOfSpeech);
  if (!startsWithTaskVerb(predicate) || (!hasObject && predicate.slice(1).some(isFiniteVerb)))
    return [];
  return [
    { weight: isAddressed ? WEIGHTS.addressedImperative : WEIGHTS.imperative, cueIndex, predicate },
  ];
};

/**
 * Finds the promises, requests and obligations in the `tokens` of one sentence, in order, as
 * `{weight, isRequest, cueIndex, subjectIndex, predicate}`. `predicate` runs from the base-form
 * verb to the end of the sentence.
 */
export const findCommitments = (tokens) => {
  const commitments = [
    ...findCuedCommitments(tokens),
    ...findPassiveCommitments(tokens),
    ...findImperatives(tokens),
    ...findAssignments(tokens),
  ]
    .filter(({ predicate }) => ![null, 'nonTask'].includes(classifyVerb(predicate)))
    .sort((first, second) => first.cueIndex - second.cueIndex || second.weight - first.weight);
  // Of several cues for one verb ("I will make sure to"), the first has the subject.
  return commitments.filter(
    ({ predicate }, index) =>
      index === commitments.findIndex((other) => other.predicate[0].start === predicate[0].start),
  );
};
