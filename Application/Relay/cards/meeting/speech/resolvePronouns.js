import { createWordSet } from '../../common/english/functionWords.js';
import { findNounPhrases, isSpecificNoun } from '../../common/english/nounPhrases.js';
import { isPersonName } from '../../common/english/tagTokens.js';
import { countPrecedingTokens, joinWords } from '../../common/english/tokenize.js';
import { CONTACT_VERBS } from '../vocabulary/verbs.js';

// A thing stays in focus for fewer tokens than a person does.
const MAX_THING_DISTANCE = 14;
// The object of these verbs is a whole matter, not the last thing mentioned.
const CLAUSAL_OBJECT_VERBS = createWordSet('do find figure work think make keep take leave try');

const TRAILING_REFERENCE_PATTERN =
  /(?<= )(of|on|for|from|about|with|to|(to|that|which) \S+) (it|that|this)$/;

const isStandalone = (tokens, index) =>
  !['noun', 'adjective', 'number', 'determiner', 'pronoun', 'auxiliary', 'verb'].includes(
    tokens[index + 1]?.partOfSpeech,
  ) ||
  tokens[index + 1].tags.has('Date') ||
  /^(this|next)$/.test(tokens[index + 1].word);

/** Returns the only person named in `context`: with two candidates, a guess could be wrong. */
const findPerson = (context) => {
  const names = context.filter((token) => isPersonName(token) && !token.tags.has('Place'));
  const knownNames = names.filter(({ tags }) => tags.has('FirstName'));
  const candidates = knownNames.length > 0 ? knownNames : names;
  return new Set(candidates.map(({ word }) => word)).size === 1 ? candidates.slice(-1) : null;
};

/** Returns the latest subject or direct object in `context`, which is what "it" usually means. */
const findThing = (context, isPlural) => {
  const tokens = context.slice(-MAX_THING_DISTANCE);
  const phrase = findNounPhrases(tokens).findLast(({ start, end }) => {
    const head = tokens[end - 1];
    const governor = tokens[start - 2];
    const isOblique =
      governor?.partOfSpeech === 'preposition' && !['about', 'at'].includes(governor.word);
    return (
      /^(the|an?|my|your|our|this|that|these|those)$/.test(tokens[start - 1]?.word) &&
      !isOblique &&
      !isPersonName(head) &&
      head.tags.has('Plural') === isPlural
    );
  });
  if (!phrase) return null;
  return [
    { ...tokens[phrase.start - 1], text: 'the', word: 'the' },
    ...tokens.slice(phrase.start, phrase.end),
  ];
};

const findAntecedent = (phrase, index, context) => {
  const { word } = phrase[index];
  if (word === 'him' || (word === 'her' && phrase[index + 1]?.partOfSpeech !== 'noun')) {
    return findPerson(context);
  }
  if (CLAUSAL_OBJECT_VERBS.has(phrase[0].word)) return null;
  if (word === 'it') return findThing(context, false);
  if (!isStandalone(phrase, index)) return null;
  if (word === 'that' || word === 'this') return index === 1 ? findThing(context, false) : null;
  const isPluralThing =
    ['those', 'these'].includes(word) || (word === 'them' && !CONTACT_VERBS.has(phrase[0].word));
  return isPluralThing ? findThing(context, true) : null;
};

/**
 * Replaces the pronoun that is the object of `phrase` with its antecedent among the preceding
 * `context` tokens, so that "send it to Ana" makes sense alone.
 */
export const resolvePronouns = (phrase, context) => {
  for (let index = 1; index < phrase.length && !isSpecificNoun(phrase[index]); index += 1) {
    const antecedent = findAntecedent(phrase, index, context);
    if (antecedent) {
      return phrase.toSpliced(
        index,
        1,
        ...antecedent.map((token) => ({ ...token, prefix: '', suffix: '' })),
      );
    }
  }
  return phrase;
};

/** Drops an ending such as "of it" or "to reflect that", which means nothing outside the meeting. */
export const removeTrailingReference = (phrase) => {
  const words = joinWords(phrase);
  const match = words.match(TRAILING_REFERENCE_PATTERN);
  const remainder = match ? phrase.slice(0, countPrecedingTokens(words, match.index)) : phrase;
  return remainder.slice(1).some(isSpecificNoun) ? remainder : phrase;
};
