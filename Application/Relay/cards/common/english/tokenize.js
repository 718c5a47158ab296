import { createWordSet } from './functionWords.js';

// The length bound keeps the edge patterns linear on input without whitespace.
const CHUNK_PATTERN = /(?:(?!--)[^\s—…]){1,80}(?:--|[—…])?|--|[—…]/g;
const CHUNK_PARTS_PATTERN = /^(["'“‘([]*)(.*?)((?:--|["'”’)\].,;:!?…—])*)$/su;
const DASH_PATTERN = /^[-–]$/;
const MAX_MATCHED_TOKEN_COUNT = 6;

const EXPANSIONS = new Map(
  Object.entries({
    gonna: 'going to',
    gotta: 'got to',
    wanna: 'want to',
    oughta: 'ought to',
    kinda: 'kind of',
    sorta: 'sort of',
    lemme: 'let me',
    dunno: 'do not know',
    cuz: 'because',
    cannot: 'can not',
    "can't": 'can not',
    "won't": 'will not',
    "shan't": 'shall not',
    "let's": 'let us',
  }),
);
const CLITIC_WORDS = {
  "n't": 'not',
  "'ll": 'will',
  "'re": 'are',
  "'ve": 'have',
  "'m": 'am',
  "'d": 'would',
  "'s": 'is',
};
const CLITIC_PATTERN = /^(.+?)(n't|'(?:ll|re|ve|m|d|s))$/i;
// After any other word, "'s" is a possessive unless one of the following comes next.
const VERBAL_S_HOSTS = createWordSet('it that he she there here what who where how');
const VERBAL_S_FOLLOWERS = createWordSet(
  'going gonna got gotta supposed not been a an the still already',
);
const FINAL_PARTICIPLE_PATTERN = /^([a-z]+[^e]ed|done|ready|broken)[.,]$/;

const expandContraction = (text, nextText) => {
  const expansion = EXPANSIONS.get(text.toLowerCase());
  if (expansion) return expansion.split(' ');

  const [, host, clitic] = text.match(CLITIC_PATTERN) ?? [];
  if (!host) return [text];
  const cliticWord = CLITIC_WORDS[clitic.toLowerCase()];
  const isPossessive =
    cliticWord === 'is' &&
    !VERBAL_S_HOSTS.has(host.toLowerCase()) &&
    !VERBAL_S_FOLLOWERS.has(nextText) &&
    !FINAL_PARTICIPLE_PATTERN.test(nextText);
  return isPossessive ? [text] : [host, cliticWord];
};

/**
 * Splits English `text` into `{text, word, prefix, suffix, start, end}` tokens, with contractions
 * expanded. `word` is lower case, `prefix` and `suffix` hold punctuation, and `start` and `end` are
 * indexes counted from `offset`.
 */
export const tokenize = (text, offset = 0) => {
  const chunks = [...text.replaceAll('’', "'").matchAll(CHUNK_PATTERN)];
  const tokens = [];
  for (const [chunkIndex, { 0: chunk, index }] of chunks.entries()) {
    const [, prefix, core, suffix] = chunk
      .replace(/^'cause\b/i, 'because')
      .match(CHUNK_PARTS_PATTERN);
    if (!core || DASH_PATTERN.test(core)) {
      if (tokens.length > 0) tokens.at(-1).suffix += /^[-–—]/.test(chunk) ? ' –' : chunk;
      continue;
    }
    const parts = expandContraction(core, chunks[chunkIndex + 1]?.[0]);
    for (const [partIndex, part] of parts.entries()) {
      tokens.push({
        text: part,
        word: part.toLowerCase(),
        prefix: partIndex === 0 ? prefix : '',
        suffix: partIndex === parts.length - 1 ? suffix.replace(/--|—/, ' –') : '',
        start: offset + index,
        end: offset + index + chunk.length,
      });
    }
  }
  return tokens;
};

/** Returns the text of `tokens`, without the clause punctuation of the last one. */
export const joinTokens = (tokens) =>
  tokens
    .map(({ prefix, text, suffix }, index) => {
      const isLast = index === tokens.length - 1;
      return prefix + text + (isLast ? suffix.replace(/[^"'”)\]]/g, '') : suffix);
    })
    .join(' ')
    .replace(/\bcan not\b/g, 'cannot');

/** Returns the lower-case words of `tokens`, separated by single spaces, for pattern matching. */
export const joinWords = (tokens) => tokens.map(({ word }) => word).join(' ');

/** Converts `characterIndex` in the result of `joinWords` to a token index. */
export const countPrecedingTokens = (words, characterIndex) =>
  words.slice(0, characterIndex).split(' ').length - 1;

/** Returns the number of leading `tokens` that `pattern` matches. The match must end in a space. */
export const countMatchedTokens = (tokens, pattern) => {
  const words = joinWords(tokens.slice(0, MAX_MATCHED_TOKEN_COUNT + 1));
  return countPrecedingTokens(words, words.match(pattern)?.[0].length ?? 0);
};
