import { countPrecedingTokens } from '../../common/english/tokenize.js';
import { isOwnerToken } from './findOwner.js';

/**
 * Matches each of `cues` against the `tokens` of a sentence. A match is the cue's own fields plus
 * `{cueIndex, subjectIndex, rest}`, where `rest` holds the tokens after the cue.
 */
export const matchCues = (tokens, cues) => {
  const words = tokens
    .map((token, index) => (isOwnerToken(token, tokens[index - 1]) ? 'NAME' : token.word))
    .join(' ');
  // `matchAll` copies its pattern, which costs more than ruling the cue out first.
  const presentCues = cues.filter(({ pattern }) => words.search(pattern) >= 0);
  return presentCues.flatMap(({ pattern, ...cue }) =>
    [...words.matchAll(pattern)]
      .map((match) => ({ match, end: countPrecedingTokens(words, match.index + match[0].length) }))
      .filter(({ end }) => !cue.needsPause || tokens[end - 1].suffix === ',')
      .map(({ match, end }) => ({
        ...cue,
        cueIndex: countPrecedingTokens(words, match.index),
        subjectIndex:
          match.groups?.subject && countPrecedingTokens(words, match.indices.groups.subject[0]),
        rest: tokens.slice(end),
      })),
  );
};
