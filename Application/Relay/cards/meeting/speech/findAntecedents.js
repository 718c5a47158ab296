import { groupBy, maxBy, sumBy } from 'es-toolkit';
import { NON_CLASSIFYING_ADJECTIVES } from '../../common/english/functionWords.js';
import { getStem, getWordRarity } from '../../common/english/lexicon.js';
import { findNounPhrases } from '../../common/english/nounPhrases.js';
import { isFiniteVerb, isPersonName } from '../../common/english/tagTokens.js';
import { ROLE_PATTERN } from '../vocabulary/cues.js';
import { GENERIC_NOUN_STEMS } from '../vocabulary/nouns.js';

// A thing stays in focus until this many tokens, or this many other things, have passed.
const MAX_THING_DISTANCE = 36;
const MAX_COMPETING_MENTION_COUNT = 3;
const MAX_COMPLEMENT_GAP = 2;
const TOPIC_HALF_LIFE_TOKEN_COUNT = 60;
// More than any single mention has: a passing remark is no topic.
const MIN_TOPIC_SALIENCE = 1.1;
const MIN_TOPIC_WORD_RARITY = 35;
const MIN_COMMON_TOPIC_MENTION_COUNT = 3;
const REFERRING_DETERMINER_PATTERN = /^(the|an?|some|my|your|our|their|this|that|these|those)$/;

const isPerson = (token) =>
  (isPersonName(token) && token.tags.has('Person')) || ROLE_PATTERN.test(token.word);

const removePunctuation = (tokens) => tokens.map((token) => ({ ...token, prefix: '', suffix: '' }));

const precedesVerb = (tokens, { end }) =>
  end < tokens.length && !tokens[end - 1].suffix && isFiniteVerb(tokens[end], end, tokens);

/**
 * True when `next` belongs to `phrase`: always in "the price [of the van]", but in "the lease [with
 * Acme]" only where no verb of action could claim it.
 */
const isComplement = (tokens, phrase, next) => {
  if (!next || next.start - phrase.end > MAX_COMPLEMENT_GAP || tokens[phrase.end - 1].suffix)
    return false;
  const isBounded = precedesVerb(tokens, next) || tokens[phrase.start - 2]?.word === 'is';
  const pattern = isBounded ? /^(of|for|on|in|with|from)$/ : /^(of|for)$/;
  return pattern.test(tokens[phrase.end].word);
};

/** Lists the things that `tokens` mention. A pronoun can refer to one that `isProminent`. */
const listMentions = (tokens) =>
  findNounPhrases(tokens)
    .map((phrase, index, phrases) => {
      const { start, end } = phrase;
      const next = phrases[index + 1];
      const head = tokens[end - 1];
      const leadIndex = start - (NON_CLASSIFYING_ADJECTIVES.has(tokens[start - 1]?.word) ? 2 : 1);
      const hasDeterminer = REFERRING_DETERMINER_PATTERN.test(tokens[leadIndex]?.word);
      const governor = tokens[hasDeterminer ? leadIndex - 1 : leadIndex];
      const isOblique =
        governor?.partOfSpeech === 'preposition' && !['about', 'at'].includes(governor.word);
      const isPossessed = end - start > 1 && tokens[start].word.endsWith("'s");
      const isIntroduced = head.tags.has('Plural') && /^(ha(s|ve)|got)$/.test(governor?.word);
      return {
        name: removePunctuation(tokens.slice(start, end)),
        fullName: removePunctuation(
          tokens.slice(start, isComplement(tokens, phrase, next) ? next.end : end),
        ),
        head,
        distance: tokens.length - end,
        isSubject: precedesVerb(tokens, phrase) && !isOblique,
        isProminent: (hasDeterminer || isPossessed || isIntroduced) && !isOblique,
      };
    })
    .filter(({ head }) => !isPerson(head));

/** Returns the only person named in `context`: with two candidates, a guess could be wrong. */
export const findPerson = (context) => {
  const names = context.filter((token) => isPersonName(token) && !token.tags.has('Place'));
  const knownNames = names.filter(({ tags }) => tags.has('FirstName'));
  const candidates = knownNames.length > 0 ? knownNames : names;
  const isUnique = new Set(candidates.map(({ word }) => word)).size === 1;
  return isUnique ? removePunctuation(candidates.slice(-1)) : undefined;
};

/** Returns the latest subject or direct object in `context`, which is what "it" usually means. */
export const findThing = (context, { isPlural }) => {
  const mention = listMentions(context.slice(-MAX_THING_DISTANCE))
    .slice(-MAX_COMPETING_MENTION_COUNT)
    .filter(({ head }) => head.tags.has('Plural') === isPlural)
    .findLast(({ isProminent, isSubject }) => isProminent || isSubject);
  // A later subject takes the focus even if it is no usable antecedent itself.
  return mention?.isProminent ? mention : undefined;
};

/** Returns the fuller name, such as "guest list", that `context` last gave to `noun`. */
export const findFullName = (context, noun) =>
  listMentions(context).findLast(
    ({ head, fullName, isProminent }) =>
      isProminent && head.word === noun.word && fullName.length > 1,
  )?.fullName;

const isCompound = ({ name }) =>
  name.slice(0, -1).some(({ partOfSpeech }) => partOfSpeech === 'noun');

const computeSalience = (mentions) =>
  sumBy(mentions, ({ distance }) => 0.5 ** (distance / TOPIC_HALF_LIFE_TOKEN_COUNT));

const isTopic = (mentions) => {
  const { word } = mentions[0].head;
  const isDistinctiveWord =
    !GENERIC_NOUN_STEMS.has(getStem(word)) &&
    (getWordRarity(word) >= MIN_TOPIC_WORD_RARITY ||
      mentions.length >= MIN_COMMON_TOPIC_MENTION_COUNT);
  return (
    (isDistinctiveWord || mentions.some(isCompound)) &&
    computeSalience(mentions) >= MIN_TOPIC_SALIENCE
  );
};

/** Returns the name of the thing under discussion at the end of `context`, if one stands out. */
export const findCurrentTopic = (context) => {
  const mentions = listMentions(context).filter(({ name }) => !name.some(isPerson));
  const groups = Object.values(groupBy(mentions, ({ head }) => getStem(head.word)));
  const topicMentions = maxBy(groups.filter(isTopic), computeSalience);
  return topicMentions && (topicMentions.find(isCompound) ?? topicMentions[0]).name;
};
