import { Piscina } from 'piscina';
import protobuf from 'protobufjs';
import { readModelFile } from '../models/modelFiles.js';
import { createSession } from '../onnx.js';
import { convertToTensor } from './convertToTensor.js';

const BLANK_INDEX = 0;
const MIN_ALTERNATIVE_PROBABILITY = 0.01;

// The part of onnx.proto that holds the metadata, which onnxruntime-node does not expose.
const ModelProto = protobuf
  .parse('syntax = "proto3"; message ModelProto { map<string, string> metadata = 14; }')
  .root.lookupType('ModelProto');

const readAlphabet = (modelBytes) => [
  '',
  ...ModelProto.decode(modelBytes).metadata.character.split('\n').filter(Boolean),
  ' ',
];

const findMostProbableIndex = (probabilities) => {
  let bestIndex = 0;
  // Probabilities sum to 1, so the scan can stop at one above 0.5.
  for (let index = 1; index < probabilities.length && probabilities[bestIndex] <= 0.5; index += 1) {
    if (probabilities[index] > probabilities[bestIndex]) bestIndex = index;
  }
  return bestIndex;
};

/** Returns the runners-up to `bestIndex`, the most probable first. */
const findAlternatives = (probabilities, bestIndex, alphabet) => {
  if (probabilities[bestIndex] > 1 - MIN_ALTERNATIVE_PROBABILITY) return [];
  const indexes = [];
  for (let index = BLANK_INDEX + 1; index < probabilities.length; index += 1) {
    if (probabilities[index] > MIN_ALTERNATIVE_PROBABILITY && index !== bestIndex)
      indexes.push(index);
  }
  return indexes
    .sort((first, second) => probabilities[second] - probabilities[first])
    .map((index) => alphabet[index]);
};

/** Greedy CTC decoding. `position` is a character's centre as a fraction of the crop's width. */
const decodeCharacters = ({ data, dims: [, frameCount, classCount] }, alphabet) => {
  const characters = [];
  let previousIndex = BLANK_INDEX;
  for (let frame = 0; frame < frameCount; frame += 1) {
    const probabilities = data.subarray(frame * classCount, (frame + 1) * classCount);
    const index = findMostProbableIndex(probabilities);
    const confidence = probabilities[index];
    if (index !== BLANK_INDEX && index === previousIndex) {
      const character = characters.at(-1);
      character.position += 0.5 / frameCount;
      character.confidence = Math.max(character.confidence, confidence);
    } else if (index !== BLANK_INDEX) {
      characters.push({
        text: alphabet[index],
        confidence,
        position: (frame + 0.5) / frameCount,
        alternatives: findAlternatives(probabilities, index, alphabet),
      });
    }
    previousIndex = index;
  }
  return characters;
};

// An output is up to 30 MB. A transfer to a closed port frees it without waiting for the garbage
// collector; Node 20 has no ArrayBuffer.prototype.transfer.
const { port1: closedPort } = new MessageChannel();
closedPort.close();
const releaseBuffer = (buffer) => closedPort.postMessage(null, [buffer]);

const loadModel = async ({ modelDirectory }) => {
  const modelBytes = await readModelFile(modelDirectory, 'PP-OCRv6_rec_small.onnx');
  // An arena would keep the peak memory of the longest line, in every thread.
  const session = await createSession(modelBytes, 1, { enableCpuMemArena: false });
  return { session, alphabet: readAlphabet(modelBytes) };
};

const { session, alphabet } = await loadModel(Piscina.workerData);

const recognizeCrop = async (crop) => {
  const outputs = await session.run({ x: convertToTensor(crop) });
  const probabilities = outputs[session.outputNames[0]];
  const characters = decodeCharacters(probabilities, alphabet);
  releaseBuffer(probabilities.data.buffer);
  return characters;
};

export default recognizeCrop;
