import {
  ARTICLES,
  AUXILIARIES,
  createWordSet,
  DETERMINERS,
  POSSESSIVES,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from '../english/functionWords.js';
import { isCommonWord, isDictionaryWord } from '../english/lexicon.js';
import { joinWords } from '../english/tokenize.js';

const FILLER_PATTERN = /^(u+[hm]+|e+r+m*|e+h+|a+h+|h+m+|m+h?m+|mm-hmm|uh-huh|huh)$/;
const MAX_REPEAT_LENGTH = 4;
const MAX_FRAGMENT_LENGTH = 6;
// After these words "you know" is a clause: "do you know", "let you know".
const LITERAL_YOU_KNOW_HOSTS = createWordSet('do did if as let not');
// After these words "kind of" is a noun: "what kind of".
const LITERAL_KIND_OF_HOSTS = new Set([
  ...DETERMINERS,
  ...createWordSet('what which one same different special new first second other'),
]);
const PHRASE_OPENERS = createWordSet('a an the my your our their i we they he she there is are');

const isAcronym = ({ text }) => /^[A-Z]{2,}$/.test(text);

// "What I mean is …", "by a tariff I mean …".
const isLiteralIMean = (tokens, index) =>
  /\b(do|what|by( \S+){1,3})$/.test(joinWords(tokens.slice(Math.max(0, index - 4), index))) &&
  !tokens[index + 1].suffix;

const getFillerLength = (tokens, index) => {
  const [previous, token] = [tokens[index - 1], tokens[index]];
  const isUnit = /^\d/.test(previous?.word ?? '') && token.word === 'mm';
  if (FILLER_PATTERN.test(token.word) && !isAcronym(token) && !isUnit) return 1;
  if (token.word === 'like' && /[,…]/.test(token.suffix)) return 1;

  const pair = joinWords(tokens.slice(index, index + 2));
  if (pair === 'you know') return LITERAL_YOU_KNOW_HOSTS.has(previous?.word) ? 0 : 2;
  if (pair === 'i guess' && previous) return 2;
  if (pair === 'i mean') return isLiteralIMean(tokens, index) ? 0 : 2;
  if (/^(sort|kind) of$/.test(pair)) return LITERAL_KIND_OF_HOSTS.has(previous?.word) ? 0 : 2;
  return 0;
};

const removeFillers = (tokens) => {
  const keptTokens = [];
  for (let index = 0; index < tokens.length;) {
    const fillerLength = getFillerLength(tokens, index);
    const previous = keptTokens.at(-1);
    if (fillerLength === 0) {
      keptTokens.push({ ...tokens[index] });
    } else if (previous && !/[.?!]/.test(previous.suffix)) {
      // A pair of commas belongs to the filler; a full stop belongs to the sentence.
      const { suffix } = tokens[index + fillerLength - 1];
      if (/[.?!]/.test(suffix)) previous.suffix = suffix;
      else if (suffix === ',' && /^\p{Ll}/u.test(previous.text)) previous.suffix = '';
    }
    index += fillerLength || 1;
  }
  return keptTokens;
};

const isWordFragment = ({ text, word, suffix }, index, tokens) => {
  if (!/^[a-z]+-?$/.test(text) || word.length > MAX_FRAGMENT_LENGTH || suffix) return false;
  if (word.endsWith('-')) return true;
  if (word === 'a' || (word.length > 1 && isCommonWord(word))) return false;
  return tokens
    .slice(index + 1, index + 3)
    .some((next) => next.word !== word && next.word.startsWith(word));
};

// "It is it would be fine": the speaker abandons a clause after its auxiliary and starts again.
const isRestart = ([subject, auxiliary, nextSubject, nextAuxiliary]) =>
  SUBJECT_PRONOUNS.has(subject.word) &&
  subject.word === nextSubject?.word &&
  [auxiliary, nextAuxiliary].every(
    (token) => AUXILIARIES.has(token?.word) && !/[.?!]/.test(token.suffix),
  );

// "A sched a timetable": a noun is abandoned halfway.
const isNounRestart = ([article, abandoned, nextArticle]) =>
  ARTICLES.has(article.word) &&
  article.word === nextArticle?.word &&
  !abandoned.suffix &&
  /^[a-z]{1,5}$/.test(abandoned.text) &&
  !isDictionaryWord(abandoned.word);

// "For their for the club", "if there is if we can": a phrase is abandoned before it says anything.
const getPhraseRestartLength = (window) => {
  const [opener] = window;
  if (!PREPOSITIONS.has(opener.word) && !SUBORDINATORS.has(opener.word)) return 0;
  const length = window.findIndex(({ word }, index) => index > 0 && word === opener.word);
  const isAbandoned =
    length > 1 &&
    window.slice(1, length).every(({ word, suffix }) => !suffix && PHRASE_OPENERS.has(word));
  return isAbandoned ? length : 0;
};

// "The a copy", "your all notes": the speaker corrects a determiner.
const isCorrectedDeterminer = ([first, second]) =>
  /^(an?|the|my|your|our|their)$/.test(first.text) &&
  /^,?$/.test(first.suffix) &&
  /^(an?|the|my|your|our|their|some|all|this|these|those)$/.test(second?.text);

// "Our some of our data": the speaker inserts a quantity.
const isQuantifiedRestart = ([first, quantifier, of, repeat]) =>
  first.word === repeat?.word &&
  !first.suffix &&
  of.word === 'of' &&
  /^(some|one|all|most|each)$/.test(quantifier.word) &&
  POSSESSIVES.has(first.word);

// "The summaries summary": the speaker corrects a plural.
const isCorrectedPlural = ([first, second]) =>
  Boolean(second) &&
  !first.suffix &&
  first.word === second.word.replace(/y$/, 'ie') + 's' &&
  second.word.length > 3;

const getRepeatLength = (tokens, index) => {
  const window = tokens.slice(index, index + 4);
  if (isRestart(window) || isNounRestart(window)) return 2;
  if (isCorrectedPlural(window) || isCorrectedDeterminer(window) || isQuantifiedRestart(window))
    return 1;
  for (let length = MAX_REPEAT_LENGTH; length > 0; length -= 1) {
    if (tokens[index].word !== tokens[index + length]?.word) continue;
    if (isAcronym(tokens[index]) !== isAcronym(tokens[index + length])) continue;
    const first = tokens.slice(index, index + length);
    const second = tokens.slice(index + length, index + 2 * length);
    const isLiteral = first.some(({ word, suffix }) => /\d/.test(word) || /[.?!]/.test(suffix));
    if (!isLiteral && joinWords(first) === joinWords(second)) return length;
  }
  return getPhraseRestartLength(window);
};

const removeRepeats = (tokens) => {
  const keptTokens = [];
  for (let index = 0; index < tokens.length;) {
    const repeatLength = getRepeatLength(tokens, index);
    if (repeatLength === 0) keptTokens.push(tokens[index]);
    index += repeatLength || 1;
  }
  return keptTokens;
};

/** Removes fillers ("um", "you know"), abandoned words ("bud budget") and stuttered repeats. */
export const removeDisfluencies = (tokens) =>
  removeRepeats(
    removeFillers(tokens).filter((token, index, rest) => !isWordFragment(token, index, rest)),
  );
