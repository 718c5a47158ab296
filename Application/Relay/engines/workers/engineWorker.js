import { setImmediate as yieldToEventLoop, setTimeout as delay } from 'node:timers/promises';
import { RelayError } from '@pocketcue/contract/errors.js';
import { InvalidResultError } from '@pocketcue/contract/results.js';
import { buildCard } from '../../cards/buildCard.js';
import { ASR_LANGUAGES, createAsrEngine } from '../asr/createAsrEngine.js';
import { createOcrEngine } from '../ocr/createOcrEngine.js';
import { readPdfPages } from '../pdf/readPdfPages.js';
import { createRemoteAsrEngine } from '../remote/createRemoteAsrEngine.js';
import { serveMethods } from './serveMethods.js';

// A throttled task still advances one page or segment per pause, so it cannot starve.
const MAX_PAUSE_MS = 3000;
const PAUSE_INTERVAL_MS = 20;

let ocrEngine;
let asrEngine;
let isThrottled = false;

const pauseWhileThrottled = async () => {
  // Receives a setThrottled call that arrived during inference.
  await yieldToEventLoop();
  const deadline = performance.now() + MAX_PAUSE_MS;
  while (isThrottled && performance.now() < deadline) await delay(PAUSE_INTERVAL_MS);
};

/** Reports the start of `step` and returns the engine's onProgress callback for it. */
const startStep = (step, sendProgress) => {
  sendProgress({ step, progress: 0 });
  return (progress) => {
    sendProgress({ step, progress });
    return pauseWhileThrottled();
  };
};

const initialize = async ({ modelDirectory, threadCount, transcriptionServer }) => {
  [ocrEngine, asrEngine] = await Promise.all([
    createOcrEngine({ modelDirectory, threadCount }),
    transcriptionServer
      ? createRemoteAsrEngine({ modelDirectory, server: transcriptionServer })
      : createAsrEngine({ modelDirectory, threadCount }),
  ]);
  return { spokenLanguages: transcriptionServer?.languages ?? ASR_LANGUAGES };
};

const readPages = ({ images, pdf, sourceLanguage }, sendProgress) => {
  if (!images && !pdf) return undefined;
  const options = { sourceLanguage, onProgress: startStep('ocr', sendProgress) };
  return pdf
    ? readPdfPages(pdf, { ...options, ocrEngine })
    : ocrEngine.recognizePages(images, options);
};

const structureCapture = async (request, sendProgress) => {
  const { images, pdf, ...cardOptions } = request;
  const pages = await readPages(request, sendProgress);
  startStep('structuring', sendProgress);
  try {
    return await buildCard({ ...cardOptions, pages });
  } catch (error) {
    if (!(error instanceof InvalidResultError)) throw error;
    throw new RelayError('no_items', 'Nothing usable was found in this capture.', { cause: error });
  }
};

const transcribeAudio = ({ audioPath, ...options }, sendProgress) =>
  asrEngine.transcribeAudio(audioPath, {
    ...options,
    onProgress: startStep('transcription', sendProgress),
  });

const setThrottled = (value) => {
  isThrottled = value;
};

serveMethods({ initialize, structureCapture, transcribeAudio, setThrottled });
