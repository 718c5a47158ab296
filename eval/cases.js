import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { requestResult, requestTranscription } from './relayRequests.js';

const EXPECTED_FILE_NAME = 'expected.json';

/** Returns each directory under `rootDirectory` that has an expected.json. Its parent is its set. */
export const findCases = (rootDirectory) =>
  readdirSync(rootDirectory, { recursive: true })
    .filter((filePath) => path.basename(filePath) === EXPECTED_FILE_NAME)
    .sort()
    .map((filePath) => {
      const expectedPath = path.resolve(rootDirectory, filePath);
      const directory = path.dirname(expectedPath);
      return {
        directory,
        name: path.basename(directory),
        setName: path.basename(path.dirname(directory)),
        expected: JSON.parse(readFileSync(expectedPath, 'utf8')),
      };
    });

const readImages = (directory) =>
  readdirSync(directory)
    .filter((fileName) => /^page-\d+\.jpg$/.test(fileName))
    .sort(new Intl.Collator('en', { numeric: true }).compare)
    .map((fileName) => readFileSync(path.join(directory, fileName), 'base64'));

/** Sends a case to the relay. Resolves to its result, or null when the relay rejects it. */
export const runCase = async (relayUrl, { directory, expected: { type, language } }) => {
  const options = { type, language: type === 'menu' ? 'en' : language };

  const audioPath = path.join(directory, 'audio.m4a');
  if (existsSync(audioPath)) {
    const transcription = await requestTranscription(relayUrl, readFileSync(audioPath));
    if (type === 'speech' || !transcription) return transcription;
    return requestResult(relayUrl, { ...options, transcript: transcription.transcript });
  }

  const transcriptPath = path.join(directory, 'transcript.txt');
  const input = existsSync(transcriptPath)
    ? { transcript: readFileSync(transcriptPath, 'utf8') }
    : { images: readImages(directory) };
  return requestResult(relayUrl, { ...options, ...input });
};
