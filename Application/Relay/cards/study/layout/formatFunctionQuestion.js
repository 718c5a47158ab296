import { ARTICLES } from '../../common/english/functionWords.js';
import { canBeBaseVerb, canBeNoun, convertToInfinitive } from '../../common/english/lexicon.js';
import { tagText } from '../../common/english/tagTokens.js';
import { isPluralPhrase, joinMidSentence } from '../sentences/clauses.js';
import { FUNCTION_VERBS, MASS_NOUN_PATTERN, NON_ACTION_VERBS } from '../vocabulary/english.js';

const PLAIN_TERM_PATTERN = /^\p{L}[\p{L}'-]+( \p{L}[\p{L}-]*){0,2}$/u;

/** True when `description` starts with a present-tense verb of action that agrees in number. */
const startsWithAction = (description, isPlural) => {
  const [word, nextWord] = description.toLowerCase().split(' ', 2);
  if (!nextWord || nextWord === 'of' || /[^s]s$/.test(word) === isPlural) return false;
  const verb = isPlural ? word : convertToInfinitive(word);
  const isVerb = canBeBaseVerb(verb) && (ARTICLES.has(nextWord) || !(isPlural || canBeNoun(verb)));
  return FUNCTION_VERBS.has(verb) || (isVerb && !NON_ACTION_VERBS.has(verb));
};

const takesArticle = (tokens, subject) => {
  const isName = /(^| )\p{Lu}\S*$/u.test(subject) || /'s /.test(subject);
  return !isName && !ARTICLES.has(tokens[0].word) && !MASS_NOUN_PATTERN.test(tokens.at(-1).word);
};

/** Returns "What does the liver do?" if all English `descriptions` of `term` answer it, or null. */
export const formatFunctionQuestion = (term, descriptions) => {
  if (!PLAIN_TERM_PATTERN.test(term)) return null;
  const tokens = tagText(term);
  if (tokens.at(-1).partOfSpeech === 'adjective') return null;
  const isPlural = isPluralPhrase(tokens);
  if (!descriptions.every((text) => startsWithAction(text, isPlural))) return null;

  const subject = joinMidSentence(tokens);
  if (isPlural) return `What do ${subject} do?`;
  return `What does ${takesArticle(tokens, subject) ? 'the ' : ''}${subject} do?`;
};
