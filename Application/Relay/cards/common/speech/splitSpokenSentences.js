import {
  createWordSet,
  MODALS,
  NON_FINAL_WORDS,
  SUBJECT_PRONOUNS,
} from '../english/functionWords.js';
import { canBeBaseVerb } from '../english/lexicon.js';
import { isFiniteVerb, isPersonName, tagTokens } from '../english/tagTokens.js';
import { joinWords, tokenize } from '../english/tokenize.js';
import { removeDisfluencies } from './removeDisfluencies.js';
import { splitUtterances } from './splitUtterances.js';

const MAX_SENTENCE_TOKEN_COUNT = 90;
const RUN_ON_TOKEN_COUNT = 50;
const ABBREVIATIONS = createWordSet('mr mrs ms dr prof st vs e.g i.e approx');
const SENTENCE_OPENERS = createWordSet(`
  the this that these those there it we you he she they our my your can could please let so but`);
const RUN_ON_BREAK_WORDS = createWordSet('so but okay');
const BACKCHANNEL_WORDS = createWordSet('yeah yes yep okay ok kay right alright sure oh good well');

/** Recognizers also omit full stops: "call them today The posters were dark", but not "The Hague". */
const restoreFullStop = (token, index, tokens) => {
  const [next, afterNext] = [tokens[index + 1], tokens[index + 2]];
  const precedesSentence =
    afterNext &&
    /^[A-Z][a-z]/.test(next.text) &&
    SENTENCE_OPENERS.has(next.word) &&
    (next.word !== 'the' || /^\p{Ll}/u.test(afterNext.text));
  return precedesSentence && !token.suffix ? { ...token, suffix: '.' } : token;
};

const endsSentence = (token, nextToken, tokenCount) => {
  if (!nextToken || tokenCount >= MAX_SENTENCE_TOKEN_COUNT) return true;
  if (tokenCount >= RUN_ON_TOKEN_COUNT && RUN_ON_BREAK_WORDS.has(nextToken.word)) return true;
  return /[.?!…]/.test(token.suffix) && !ABBREVIATIONS.has(token.word);
};

const splitFragments = ({ text, offset, speaker }) => {
  const tokens = removeDisfluencies(tokenize(text, offset)).map(restoreFullStop);
  const fragments = [];
  let start = 0;
  for (const [index, token] of tokens.entries()) {
    if (!endsSentence(token, tokens[index + 1], index + 1 - start)) continue;
    fragments.push({ tokens: tagTokens(tokens.slice(start, index + 1)), speaker });
    start = index + 1;
  }
  return fragments;
};

const isBackchannel = ({ tokens }) => tokens.every(({ word }) => BACKCHANNEL_WORDS.has(word));

const isUnterminated = ({ tokens }) => !/(?<!\.)[.?!](?!\.)/.test(tokens.at(-1).suffix);

// The tagger reads the first word of a fragment such as "Budget to finance" as an imperative.
const isVerbless = (tokens) =>
  !tokens.some((token, index) => index > 0 && isFiniteVerb(token, index, tokens));

// "For Ana, the budget" is verbless too, but an item of its own.
const isTrailingModifier = (tokens) =>
  tokens[0].partOfSpeech === 'preposition' &&
  isVerbless(tokens) &&
  !(tokens[0].word === 'for' && tokens.slice(0, -2).some(({ suffix }) => suffix === ','));

const endsInsideNounPhrase = (tokens) =>
  tokens.at(-1).word.endsWith("'s") ||
  (tokens.at(-2)?.partOfSpeech === 'determiner' &&
    ['Adjective', 'PastTense'].some((tag) => tokens.at(-1).tags.has(tag)));

// "And book a room" continues a sentence; "And right after, …" and "And bias creeps in" do not.
const startsWithBareVerb = ([first, second]) =>
  canBeBaseVerb(first?.word) &&
  !BACKCHANNEL_WORDS.has(first.word) &&
  !(first.partOfSpeech === 'noun' && ['verb', 'auxiliary'].includes(second?.partOfSpeech));

const awaitsVerb = (tokens) =>
  MODALS.has(tokens.at(-1).word) ||
  /^((can|could|would|will) you|let (me|us)|\S+ please)$/.test(joinWords(tokens.slice(-2)));

/** Recognizers put full stops at pauses, so grammar decides whether `next` continues `sentence`. */
const continuesSentence = (sentence, next) => {
  const last = sentence.tokens.at(-1);
  const [first] = next.tokens;
  if (sentence.speaker !== next.speaker || first.partOfSpeech === 'interjection') return false;
  if (sentence.tokens.length + next.tokens.length > MAX_SENTENCE_TOKEN_COUNT) return false;
  if (isBackchannel(sentence) || SUBJECT_PRONOUNS.has(first.word)) return false;
  if (isTrailingModifier(next.tokens)) return true;
  if (/[?!]/.test(last.suffix) || ['so', 'but'].includes(first.word)) return false;

  if (NON_FINAL_WORDS.has(last.word) || ['i', 'we'].includes(last.word)) return true;
  if (isUnterminated(sentence) && /^\p{Ll}/u.test(first.text)) return true;
  if (awaitsVerb(sentence.tokens)) return canBeBaseVerb(first.word) || isUnterminated(sentence);
  if (['and', 'to'].includes(first.word)) return startsWithBareVerb(next.tokens.slice(1));
  if (first.partOfSpeech === 'auxiliary') {
    return isVerbless(sentence.tokens) && !next.tokens.at(-1).suffix.includes('?');
  }
  const awaitsObject = last.partOfSpeech === 'verb' && first.partOfSpeech === 'determiner';
  return (awaitsObject || endsInsideNounPhrase(sentence.tokens)) && isVerbless(next.tokens);
};

const joinFragments = (sentence, next) => {
  const [first, ...rest] = next.tokens;
  const keepsCase = isPersonName(first) || first.tags.has('Date') || /^.\p{Lu}/u.test(first.text);
  const tokens = [
    ...sentence.tokens.slice(0, -1),
    { ...sentence.tokens.at(-1), suffix: sentence.tokens.at(-1).suffix.replace(/[.?…]/g, '') },
    { ...first, text: keepsCase ? first.text : first.word },
    ...rest,
  ];
  return { ...sentence, tokens: tagTokens(tokens) };
};

const createSentenceSource = (transcript, { tokens }) => ({
  quote: transcript.slice(tokens[0].start, tokens.at(-1).end),
  offset: tokens[0].start,
});

/** Splits an English `transcript` into tagged, fluent sentences: `{tokens, speaker, source}`. */
export const splitSpokenSentences = (transcript) => {
  const sentences = [];
  for (const fragment of splitUtterances(transcript).flatMap(splitFragments)) {
    const previous = sentences.at(-1);
    if (previous && isBackchannel(fragment) && isUnterminated(previous)) continue;
    if (previous && continuesSentence(previous, fragment)) {
      sentences[sentences.length - 1] = joinFragments(previous, fragment);
    } else {
      sentences.push(fragment);
    }
  }
  return sentences.map((sentence) => ({
    ...sentence,
    source: createSentenceSource(transcript, sentence),
  }));
};
