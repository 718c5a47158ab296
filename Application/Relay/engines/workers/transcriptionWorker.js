import { ASR_LANGUAGES, createAsrEngine } from '../asr/createAsrEngine.js';
import { createRemoteAsrEngine } from '../remote/createRemoteAsrEngine.js';

let asrEngine;

export const initialize = async ({ modelDirectory, threadCount, transcriptionServer: server }) => {
  asrEngine = server
    ? await createRemoteAsrEngine({ modelDirectory, server })
    : await createAsrEngine({ modelDirectory, threadCount });
  return { spokenLanguages: server?.languages ?? ASR_LANGUAGES };
};

export const runStep = ({ audioPath, ...options }, onProgress) =>
  asrEngine.transcribeAudio(audioPath, { ...options, onProgress });
