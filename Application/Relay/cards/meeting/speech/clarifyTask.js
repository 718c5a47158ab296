import { getStem } from '../../common/english/lexicon.js';
import { isSpecificNoun } from '../../common/english/nounPhrases.js';
import { countPrecedingTokens, joinTokens, joinWords } from '../../common/english/tokenize.js';
import { GENERIC_NOUN_STEMS } from '../vocabulary/nouns.js';
import { PRONOUN_OBJECT_PATTERN } from '../vocabulary/verbs.js';
import { findCurrentTopic, findFullName, findThing } from './findAntecedents.js';
import { isOwnerToken } from './findOwner.js';

const DEADLINE_OPENER = String.raw`(?= (today|tonight|tomorrow|by|this|next)\b|$)`;
const TRAILING_REFERENCE_PATTERN = new RegExp(
  String.raw`(?<= )(?:(?<topical>on|about|for)|of|from|with|to|(?:to|that|which) \S+) (?:it|that|this|those|these|(?<=to )you)${DEADLINE_OPENER}`,
);

/** Expands "sign the lease" to "sign the warehouse lease" when `context` has just called it that. */
const expandObject = (phrase, context) => {
  const index = phrase.findIndex(isSpecificNoun);
  const isBare =
    phrase[index - 1]?.text === 'the' && phrase.findLastIndex(isSpecificNoun) === index;
  const fullName = isBare && findFullName(context, phrase[index]);
  return fullName && !fullName[0].word.endsWith("'s")
    ? phrase.toSpliced(index, 1, ...fullName)
    : phrase;
};

/** True for "open an issue", "talk to Ana" and "send it to the printer": about what? */
const lacksSubjectMatter = (phrase) =>
  PRONOUN_OBJECT_PATTERN.test(joinWords(phrase)) ||
  / (at|into) (it|that|this)$/.test(joinWords(phrase)) ||
  phrase.every(
    (token, index) =>
      index === 0 ||
      !(isSpecificNoun(token) || token.partOfSpeech === 'verb') ||
      GENERIC_NOUN_STEMS.has(getStem(token.word)) ||
      isOwnerToken(token, phrase[index - 1]),
  );

/**
 * Words `phrase` for a reader who has not heard the preceding `context` tokens. Returns
 * `{text, topic}`, where `topic` is what was under discussion if `text` does not say.
 */
export const clarifyTask = (phrase, context) => {
  const words = joinWords(phrase);
  // An ending such as "on it" or "to reflect that" means nothing outside the meeting.
  const reference = words.match(TRAILING_REFERENCE_PATTERN);
  const referenceIndex = reference ? countPrecedingTokens(words, reference.index) : 0;
  const [verb, ...rest] = phrase.slice(1, referenceIndex).some(isSpecificNoun)
    ? phrase.toSpliced(referenceIndex, reference[0].split(' ').length)
    : phrase;
  const tokens = [verb, ...expandObject(rest, context)];

  const topic =
    (reference?.groups.topical &&
      findThing(context, { isPlural: reference[0].endsWith('se') })?.fullName) ||
    (lacksSubjectMatter(tokens) && findCurrentTopic(context));
  const isNew = topic && !tokens.some(({ word }) => word === topic.at(-1).word);
  return { text: joinTokens(tokens), topic: isNew ? joinTokens(topic) : null };
};
