import { RelayError } from '@pocketcue/contract/errors.js';
import pRetry from 'p-retry';
import { z } from 'zod';
import { detectLanguage } from '../../cards/common/detectLanguage.js';
import { createVoiceDetector } from '../asr/createVoiceDetector.js';
import { findUtterances } from '../asr/findUtterances.js';
import { encodeWav } from './encodeWav.js';
import { postToServer } from './postToServer.js';

const REQUEST_TIMEOUT_MS = 60_000;
const RETRY_OPTIONS = { retries: 2, minTimeout: 250 };

const responseSchema = z.object({ text: z.string() });

const requestText = async (server, samples, language) => {
  const form = new FormData();
  form.set('file', new File([encodeWav(samples)], 'speech.wav', { type: 'audio/wav' }));
  form.set('model', server.model);
  form.set('response_format', 'json');
  form.set('temperature', '0');
  if (language) form.set('language', language);

  const response = await pRetry(
    () =>
      postToServer(server, 'audio/transcriptions', form, AbortSignal.timeout(REQUEST_TIMEOUT_MS)),
    RETRY_OPTIONS,
  );
  return responseSchema.parse(response).text.replace(/\s+/g, ' ').trim();
};

/**
 * An ASR engine backed by the operator's server. It sends one utterance per request, so the server
 * never receives silence or exceeds its duration limit, and timestamps come from the local VAD.
 */
export const createRemoteAsrEngine = async ({ modelDirectory, server }) => {
  const voiceDetector = await createVoiceDetector(modelDirectory);

  const transcribeAudio = async (audioPath, { language, durationSeconds, onProgress }) => {
    if (language && !server.languages.includes(language)) {
      throw new RelayError('unsupported_language', 'Speech in this language is not supported.');
    }
    const segments = [];
    for await (const { start, end, samples } of findUtterances(voiceDetector, audioPath)) {
      const text = await requestText(server, samples, language);
      if (text) segments.push({ start, end, text });
      await onProgress(Math.min(1, end / durationSeconds));
    }
    if (segments.length === 0) {
      throw new RelayError('no_speech', 'No speech was heard in this recording.');
    }
    const transcript = segments.map(({ text }) => text).join('\n');
    return { transcript, language: language ?? detectLanguage(transcript), segments };
  };

  return { transcribeAudio };
};
