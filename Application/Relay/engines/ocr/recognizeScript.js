import { sumBy } from 'es-toolkit';
import { mapInSequence } from '../mapInSequence.js';
import { computeMean } from '../statistics.js';
import { matchCharacters } from '../textLines.js';
import { correctThaiMarks } from './correctCharacters.js';
import { findRetainedRuns, mergeRecognitions } from './mergeRecognitions.js';
import {
  countCjkCharacters,
  getConfidence,
  getLongestGap,
  getText,
  holdsWords,
} from './recognitions.js';
import { getAspectRatio } from './regions.js';
import { TESSERACT_SCRIPTS } from './scripts.js';

const MIN_CANDIDATE_SHARE = 0.15;
const PROBE_LINE_COUNT = 8;
const MIN_PROBE_SCORE = 0.5;
const CONCLUSIVE_PROBE_SCORE = 0.8;
const MIN_LETTERS_PER_LINE_HEIGHT = 0.3;
const MIN_CJK_CONFIDENCE = 0.97;
const MIN_WORD_CONFIDENCE = 0.3;
const MIN_GLYPH_CONFIDENCE = 0.65;
// In line heights: a longer gap between characters has room for a glyph that PP-OCR skipped.
const MAX_COMPLETE_GAP = 0.7;
const MAX_COMPLETE_CJK_GAP = 1.2;

const recognizeLine = async (recognition, script, models) => {
  const secondary = await models.recognizeWithTesseract(recognition.region, script.modelName);
  const characters = await mergeRecognitions(
    recognition,
    secondary,
    script,
    models.recognizeRegion,
  );
  return { characters, letters: matchCharacters(characters, script.letterPattern).flat() };
};

/** Scores from 0 to 1 how well Tesseract recognizes the longest `candidates` as `script`. */
const probeScript = async (candidates, script, models) => {
  const samples = candidates
    .toSorted((first, second) => second.region.width - first.region.width)
    .slice(0, PROBE_LINE_COUNT);
  const results = await mapInSequence(samples, async (sample) => {
    const { characters, letters } = await recognizeLine(sample, script, models);
    const expectedCount = MIN_LETTERS_PER_LINE_HEIGHT * getAspectRatio(sample.region);
    return {
      score:
        sumBy(letters, ({ confidence }) => confidence) / Math.max(letters.length, expectedCount, 2),
      letterCount: letters.length,
      signatureCount: matchCharacters(characters, script.signaturePattern).flat().length,
    };
  });
  const signatureShare =
    sumBy(results, (result) => result.signatureCount) /
    sumBy(results, (result) => result.letterCount);
  return signatureShare >= script.minSignatureShare
    ? computeMean(results, ({ score }) => score)
    : 0;
};

/** Returns the entry of TESSERACT_SCRIPTS that the page is written in, or undefined. */
export const identifyScript = async (recognitions, models) => {
  const lines = recognitions.filter(holdsWords);
  let best = { score: MIN_PROBE_SCORE };
  for (const script of TESSERACT_SCRIPTS) {
    const candidates = lines.filter((line) => !line.isVertical && script.isCandidate(line));
    if (candidates.length <= Math.max(1, MIN_CANDIDATE_SHARE * lines.length)) continue;
    const score = await probeScript(candidates, script, models);
    if (score > CONCLUSIVE_PROBE_SCORE) return script;
    if (score > best.score) best = { script, score };
  }
  return best.script;
};

const isComplete = (recognition, script) => {
  if (
    countCjkCharacters(getText(recognition)) > 1 &&
    getConfidence(recognition) >= MIN_CJK_CONFIDENCE
  ) {
    return getLongestGap(recognition) < MAX_COMPLETE_CJK_GAP;
  }
  const retained = new Set(findRetainedRuns(recognition, script).flat());
  return (
    getLongestGap(recognition) < MAX_COMPLETE_GAP &&
    matchCharacters(recognition.characters, /[\p{L}\d]/gu).every(([letter]) => retained.has(letter))
  );
};

// Tesseract's word confidences run far below PP-OCR's for text that is equally right.
const calibrateConfidence = ({ text, position, confidence }) => ({
  text,
  position,
  confidence: (2 + confidence) / 3,
});

/** Recognizes again, with Tesseract, every line that may hold text in `script`. */
export const recognizeScript = (recognitions, script, models) =>
  mapInSequence(recognitions, async (recognition) => {
    if (recognition.isVertical || isComplete(recognition, script)) return recognition;

    const { characters, letters } = await recognizeLine(recognition, script, models);
    const hasOwnLetters = letters.some((letter) => !recognition.characters.includes(letter));
    const minConfidence = holdsWords(recognition) ? MIN_WORD_CONFIDENCE : MIN_GLYPH_CONFIDENCE;
    if (!hasOwnLetters || getConfidence({ characters: letters }) < minConfidence)
      return recognition;
    return { ...recognition, characters: correctThaiMarks(characters).map(calibrateConfidence) };
  });
