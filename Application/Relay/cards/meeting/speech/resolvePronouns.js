import { createWordSet } from '../../common/english/functionWords.js';
import { isSpecificNoun } from '../../common/english/nounPhrases.js';
import { tagText } from '../../common/english/tagTokens.js';
import { joinWords } from '../../common/english/tokenize.js';
import { CONTACT_VERBS } from '../vocabulary/verbs.js';
import { findPerson, findThing } from './findAntecedents.js';

// The object of these verbs is a whole matter, not the last thing mentioned.
const CLAUSAL_OBJECT_VERBS = createWordSet('do find figure work think make keep take leave try');
const CONCRETE_OBJECT_PATTERN = /^take (\S+ to the|care of|a look at)\b/;
const [DEFINITE_ARTICLE] = tagText('the');

/** True when the word at `index` is a whole noun phrase: "send that today", not "that file". */
const isStandalone = (tokens, index) =>
  !['noun', 'adjective', 'number', 'determiner', 'pronoun', 'auxiliary', 'verb'].includes(
    tokens[index + 1]?.partOfSpeech,
  ) ||
  tokens[index + 1].tags.has('Date') ||
  /^(this|next|real|right)$/.test(tokens[index + 1].word);

const findDefiniteThing = (context, { isPlural }) => {
  const name = findThing(context, { isPlural })?.fullName;
  return !name || name[0].word.endsWith("'s") ? name : [DEFINITE_ARTICLE, ...name];
};

const findAntecedent = (phrase, index, context) => {
  const { word } = phrase[index];
  if (word === 'him' || (word === 'her' && phrase[index + 1]?.partOfSpeech !== 'noun')) {
    return findPerson(context);
  }
  if (CLAUSAL_OBJECT_VERBS.has(phrase[0].word) && !CONCRETE_OBJECT_PATTERN.test(joinWords(phrase)))
    return undefined;
  if (word === 'it') return findDefiniteThing(context, { isPlural: false });
  if (!isStandalone(phrase, index)) return undefined;
  if (/^(that|this)$/.test(word) && phrase[index - 1].word !== 'all')
    return findDefiniteThing(context, { isPlural: false });
  if (word === 'one' && /^(new|another|spare)$/.test(phrase[index - 1].word)) {
    return findThing(context, { isPlural: false })?.name;
  }
  const isPluralThing =
    ['those', 'these'].includes(word) || (word === 'them' && !CONTACT_VERBS.has(phrase[0].word));
  return isPluralThing ? findDefiniteThing(context, { isPlural: true }) : undefined;
};

/**
 * Replaces the pronoun that is the object of `phrase` with its antecedent among the preceding
 * `context` tokens, so that "send it to Ana" makes sense alone.
 */
export const resolvePronouns = (phrase, context) => {
  for (let index = 1; index < phrase.length && !isSpecificNoun(phrase[index]); index += 1) {
    const antecedent = findAntecedent(phrase, index, context);
    if (antecedent) return phrase.toSpliced(index, 1, ...antecedent);
  }
  return phrase;
};
