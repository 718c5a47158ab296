import { isFiniteVerb, tagText } from '../../common/english/tagTokens.js';
import { ASSIGNMENT_CUES } from '../vocabulary/cues.js';
import { matchCues } from './matchCues.js';

const MAX_NOUN_PHRASE_TOKEN_COUNT = 8;
const NOUN_PHRASE_OPENERS = ['determiner', 'adjective', 'noun'];

const takeNounPhrase = (tokens) => {
  const end = tokens.findIndex(({ suffix }) => suffix !== '') + 1;
  const phrase = end > 0 ? tokens.slice(0, end) : tokens;
  const isNounPhrase =
    phrase.length > 1 &&
    phrase.length <= MAX_NOUN_PHRASE_TOKEN_COUNT &&
    NOUN_PHRASE_OPENERS.includes(phrase[0].partOfSpeech) &&
    !phrase.some(
      (token, index) =>
        isFiniteVerb(token, index, phrase) && !/^(ready|done|finished)$/.test(token.word),
    );
  return isNounPhrase ? phrase : null;
};

/**
 * Finds tasks that are handed out without a verb ("Ana is responsible for the budget", "Ben, the
 * slides"), as commitments whose `predicate` starts with a neutral verb.
 */
export const findAssignments = (tokens) =>
  matchCues(tokens, ASSIGNMENT_CUES).flatMap(({ verb, rest, ...commitment }) => {
    const phrase = takeNounPhrase(rest);
    if (!phrase) return [];
    const verbTokens = tagText(verb).map((token) => ({ ...token, start: phrase[0].start }));
    return [{ ...commitment, predicate: [...verbTokens, ...phrase] }];
  });
