import { RelayError } from '@pocketcue/contract/errors.js';
import { createSegmenter } from './createSegmenter.js';
import { createSpeechRecognizer } from './createSpeechRecognizer.js';
import { createVoiceDetector } from './createVoiceDetector.js';
import { decodeAudio, getAudioDuration } from './decodeAudio.js';

export const ASR_LANGUAGES = ['en'];

export const createAsrEngine = async ({ modelDirectory, threadCount }) => {
  const voiceDetector = await createVoiceDetector(modelDirectory);
  const recognizer = await createSpeechRecognizer(modelDirectory, threadCount);

  async function* findUtterances(audioPath) {
    const segmenter = createSegmenter();
    for await (const frames of voiceDetector.classifyFrames(decodeAudio(audioPath))) {
      yield* frames.flatMap(segmenter.addFrame);
    }
    yield* segmenter.flush();
  }

  const transcribeAudio = async (audioPath, { language, onProgress } = {}) => {
    if (language && !ASR_LANGUAGES.includes(language)) {
      throw new RelayError('unsupported_language', 'Only English speech can be transcribed.');
    }
    const duration = await getAudioDuration(audioPath);
    const segments = [];
    for await (const { start, end, samples } of findUtterances(audioPath)) {
      const [{ text }] = await recognizer.recognizeClips([samples]);
      if (text) segments.push({ start, end, text });
      onProgress?.(Math.min(1, end / duration));
    }
    if (segments.length === 0)
      throw new RelayError('no_speech', 'No speech was heard in this recording.');
    return { transcript: segments.map(({ text }) => text).join('\n'), language: 'en', segments };
  };

  return { transcribeAudio, close: () => Promise.all([voiceDetector.close(), recognizer.close()]) };
};
