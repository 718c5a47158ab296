import { RelayError } from '@pocketcue/contract/errors.js';
import { createSpeechRecognizer } from './createSpeechRecognizer.js';
import { createVoiceDetector } from './createVoiceDetector.js';
import { getAudioDuration } from './decodeAudio.js';
import { findUtterances } from './findUtterances.js';
import { normalizeTranscript } from './normalizeTranscript.js';
import { getSpeechSeconds, selectEnglish } from './selectEnglish.js';
import { transcribeUtterances } from './transcribeUtterances.js';

export const ASR_LANGUAGES = ['en'];

const PASSAGE_UTTERANCE_COUNT = 16;
const MIN_ENGLISH_SHARE = 0.4;
// After this much speech, a recording in another language is rejected without decoding the rest.
const EARLY_REJECTION_SPEECH_SECONDS = 300;
const EARLY_REJECTION_ENGLISH_SHARE = 0.1;
// Music and noise trigger the voice detector only briefly.
const MIN_SENTENCE_SECONDS = 1;

const createLanguageError = () =>
  new RelayError(
    'unsupported_language',
    'Only English speech can be transcribed. This recording is in another language, or too unclear to understand.',
  );

async function* groupIntoPassages(utterances) {
  const passage = [];
  for await (const utterance of utterances) {
    passage.push(utterance);
    if (passage.length === PASSAGE_UTTERANCE_COUNT) yield passage.splice(0);
  }
  if (passage.length > 0) yield passage;
}

const createSegment = ({ start, end, text }) => ({
  start: Number(start.toFixed(2)),
  end: Number(end.toFixed(2)),
  text: normalizeTranscript(text),
});

/** `onPosition` receives the time in the recording that the work has reached. */
const transcribeEnglish = async (utterances, recognizer, onPosition) => {
  const segments = [];
  let speechSeconds = 0;
  let englishSeconds = 0;
  for await (const passage of groupIntoPassages(utterances)) {
    const [{ start }] = passage;
    const onProgress = (fraction) => onPosition(start + fraction * (passage.at(-1).end - start));
    const english = selectEnglish(await transcribeUtterances(passage, recognizer, onProgress));
    segments.push(...english.map(createSegment));
    englishSeconds += getSpeechSeconds(english);
    speechSeconds += getSpeechSeconds(
      passage.filter((utterance) => utterance.speechSeconds >= MIN_SENTENCE_SECONDS),
    );
    if (
      speechSeconds >= EARLY_REJECTION_SPEECH_SECONDS &&
      englishSeconds < EARLY_REJECTION_ENGLISH_SHARE * speechSeconds
    )
      break;
  }
  if (englishSeconds < MIN_ENGLISH_SHARE * speechSeconds) throw createLanguageError();
  return segments;
};

export const createAsrEngine = async ({ modelDirectory, threadCount }) => {
  const voiceDetector = await createVoiceDetector(modelDirectory);
  const recognizer = await createSpeechRecognizer(modelDirectory, threadCount);

  const transcribeAudio = async (audioPath, { language, durationSeconds, onProgress } = {}) => {
    if (language && !ASR_LANGUAGES.includes(language)) throw createLanguageError();

    const duration = durationSeconds ?? (await getAudioDuration(audioPath));
    const onPosition = (seconds) => onProgress?.(Math.min(1, seconds / duration));
    const segments = await transcribeEnglish(
      findUtterances(voiceDetector, audioPath),
      recognizer,
      onPosition,
    );
    if (segments.length === 0)
      throw new RelayError('no_speech', 'No speech was heard in this recording.');
    await onPosition(duration);
    return { transcript: segments.map(({ text }) => text).join('\n'), language: 'en', segments };
  };

  return { transcribeAudio, close: () => Promise.all([voiceDetector.close(), recognizer.close()]) };
};
