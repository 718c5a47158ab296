const END_TOKEN = 2;
const MAX_TOKENS_PER_SECOND = 8;
const TOKEN_COUNT_MARGIN = 4;
// A logit this far below the best adds nothing to the softmax denominator.
const NEGLIGIBLE_LOGIT_GAP = 12;

// Speakers repeat a word a few times; only the model repeats at this length.
const MIN_LOOP_REPEAT_COUNT = 3;
const MIN_LOOP_TOKEN_COUNT = 12;

export const createHypothesis = (seconds) => ({
  tokens: [],
  logProbabilities: [],
  maxTokenCount: Math.ceil(seconds * MAX_TOKENS_PER_SECOND) + TOKEN_COUNT_MARGIN,
  bannedTokens: [],
  hasLooped: false,
  isFinished: false,
});

const selectToken = (logits) => {
  let token = 0;
  let maxLogit = -Infinity;
  for (let index = 0; index < logits.length; index += 1) {
    if (logits[index] > maxLogit) {
      token = index;
      maxLogit = logits[index];
    }
  }
  let denominator = 0;
  for (let index = 0; index < logits.length; index += 1) {
    const gap = maxLogit - logits[index];
    if (gap < NEGLIGIBLE_LOGIT_GAP) denominator += Math.exp(-gap);
  }
  return { token, logProbability: -Math.log(denominator) };
};

/** Returns how many tokens at the end of `tokens` are a loop's repeats, or 0. */
const countLoopTokens = (tokens) => {
  for (let period = 1; period * MIN_LOOP_REPEAT_COUNT <= tokens.length; period += 1) {
    const repeatCount = Math.max(MIN_LOOP_REPEAT_COUNT, Math.ceil(MIN_LOOP_TOKEN_COUNT / period));
    const tail = tokens.slice(-period * repeatCount);
    const isLoop =
      tail.length === period * repeatCount &&
      tail.every((token, index) => token === tail[index % period]);
    if (isLoop) return tail.length - period;
  }
  return 0;
};

/**
 * Extends `hypothesis` with the most probable token. A loop is cut back to one repetition, and
 * decoding continues with another token, so that the words after a stutter are not lost.
 */
export const appendToken = (hypothesis, logits) => {
  const { tokens, logProbabilities, maxTokenCount, bannedTokens } = hypothesis;
  for (const bannedToken of bannedTokens) logits[bannedToken] = -Infinity;
  const { token, logProbability } = selectToken(logits);
  if (token === END_TOKEN) {
    hypothesis.isFinished = true;
    return;
  }
  tokens.push(token);
  logProbabilities.push(logProbability);

  hypothesis.bannedTokens = tokens.splice(tokens.length - countLoopTokens(tokens));
  logProbabilities.length = tokens.length;
  const isLooping = hypothesis.bannedTokens.length > 0;
  hypothesis.isFinished = (isLooping && hypothesis.hasLooped) || tokens.length >= maxTokenCount;
  hypothesis.hasLooped ||= isLooping || hypothesis.isFinished;
};
