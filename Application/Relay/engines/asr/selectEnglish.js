// The model invents English for any other language. Invented text has improbable tokens, tends to
// loop, and changes completely when the audio is slowed down; noisy English has few of these signs.
import { sumBy } from 'es-toolkit';
import { computeMean } from '../statistics.js';

// Mean token log-probabilities.
const CLEAR_LOG_PROBABILITY = -0.45;
const PLAUSIBLE_LOG_PROBABILITY = -0.7;
const MIN_PASSAGE_LOG_PROBABILITY = -0.95;
const MIN_UTTERANCE_LOG_PROBABILITY = -1.2;

const SURE_TOKEN_LOG_PROBABILITY = Math.log(0.8);
const MIN_SURE_TOKENS_PER_SECOND = 1.35;
const MIN_PASSAGE_AGREEMENT = 0.35;
const MIN_UTTERANCE_AGREEMENT = 0.15;

// A transcription is `{text, logProbabilities, hasLooped, speechSeconds, agreement}`.

const getLogProbabilities = (transcriptions) =>
  transcriptions.flatMap(({ logProbabilities }) => logProbabilities);

const getMeanLogProbability = (transcriptions) =>
  computeMean(getLogProbabilities(transcriptions), (value) => value);

export const getSpeechSeconds = (transcriptions) =>
  sumBy(transcriptions, ({ speechSeconds }) => speechSeconds);

export const getSureTokenRate = (transcriptions) =>
  getLogProbabilities(transcriptions).filter((value) => value > SURE_TOKEN_LOG_PROBABILITY).length /
  getSpeechSeconds(transcriptions);

export const isClearEnglish = (transcription) =>
  !transcription.hasLooped &&
  getMeanLogProbability([transcription]) >= CLEAR_LOG_PROBABILITY &&
  getSureTokenRate([transcription]) >= MIN_SURE_TOKENS_PER_SECOND;

/** Returns the Dice coefficient of two texts' words, leaving out the short, ubiquitous ones. */
export const computeAgreement = (...texts) => {
  const [first, second] = texts.map((text) => {
    const words = text.toLowerCase().match(/[\p{L}\d']+/gu) ?? [];
    const longWords = words.filter(({ length }) => length > 3);
    return new Set(longWords.length > 0 ? longWords : words);
  });
  const sharedCount = [...first].filter((word) => second.has(word)).length;
  return (2 * sharedCount) / Math.max(1, first.size + second.size);
};

const isEnglishPassage = (transcriptions) => {
  const logProbability = getMeanLogProbability(transcriptions);
  const agreedSeconds = sumBy(
    transcriptions,
    ({ agreement, speechSeconds }) => agreement * speechSeconds,
  );
  const isFluent = getSureTokenRate(transcriptions) >= MIN_SURE_TOKENS_PER_SECOND;
  return (
    agreedSeconds >= MIN_PASSAGE_AGREEMENT * getSpeechSeconds(transcriptions) &&
    logProbability >= (isFluent ? MIN_PASSAGE_LOG_PROBABILITY : PLAUSIBLE_LOG_PROBABILITY)
  );
};

const isPlausible = (transcription) =>
  getMeanLogProbability([transcription]) >=
  (transcription.agreement >= MIN_UTTERANCE_AGREEMENT
    ? MIN_UTTERANCE_LOG_PROBABILITY
    : CLEAR_LOG_PROBABILITY);

/** Returns the English ones of consecutive transcriptions. Doubtful ones follow the passage. */
export const selectEnglish = (transcriptions) =>
  transcriptions
    .filter(({ text }) => text)
    .filter(
      isEnglishPassage(transcriptions)
        ? isPlausible
        : (transcription) =>
            isClearEnglish(transcription) && transcription.agreement >= MIN_PASSAGE_AGREEMENT,
    );
