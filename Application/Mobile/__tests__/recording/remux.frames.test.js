import { File, FileMode, Paths } from 'expo-file-system';
import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { createAdtsParser } from '../../tools/recording/adts';
import { remuxAdtsToMp4 } from '../../tools/recording/remux';
import { findMp4Box, readMp4Duration } from '../support/mp4';
import { getFixturePath } from '../support/samples';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 100 };
const SAMPLE_TABLE_PATH = 'moov/trak/mdia/minf/stbl';
const FRAME_SECONDS = 1024 / 22050;

// AAC-LC, 22,050 Hz, mono.
const buildFrame = (payload, { hasCrc = false } = {}) => {
  const crc = hasCrc ? [0, 0] : [];
  const length = 7 + crc.length + payload.length;
  const lengthBytes = [0x40 | (length >> 11), (length >> 3) & 0xff, ((length & 7) << 5) | 0x1f];
  return Buffer.from([0xff, hasCrc ? 0xf0 : 0xf1, 0x5c, ...lengthBytes, 0xfc, ...crc, ...payload]);
};

const buildStream = (payloads) => Buffer.concat(payloads.map((payload) => buildFrame(payload)));

const remuxBytes = async (bytes, maxDurationSeconds = 7200) => {
  const inputFile = new File(Paths.cache, 'input.aac');
  const outputFile = new File(Paths.cache, 'output.m4a');
  inputFile.write(bytes);
  outputFile.create({ overwrite: true });
  const input = inputFile.open(FileMode.ReadOnly);
  const output = outputFile.open(FileMode.WriteOnly);
  const durationSeconds = await remuxAdtsToMp4({ input, output, maxDurationSeconds });
  input.close();
  output.close();
  return { durationSeconds, mp4: readFileSync(outputFile.path) };
};

// Locates the frames through the sample table, as a player does when it seeks.
const readFrames = (mp4) => {
  const sizes = findMp4Box(mp4, `${SAMPLE_TABLE_PATH}/stsz`);
  if (!sizes) return [];
  let offset = findMp4Box(mp4, `${SAMPLE_TABLE_PATH}/stco`).readUInt32BE(8);
  return Array.from({ length: sizes.readUInt32BE(8) }, (_, index) => {
    const start = offset;
    offset += sizes.readUInt32BE(12 + index * 4);
    return [...mp4.subarray(start, offset)];
  });
};

const payloadArbitrary = fc.array(fc.nat(255), { minLength: 1, maxLength: 40 });
const payloadsArbitrary = fc.array(payloadArbitrary, { minLength: 1, maxLength: 12 });

test('the sample table locates every frame of the input', () =>
  fc.assert(
    fc.asyncProperty(payloadsArbitrary, async (payloads) => {
      const { mp4 } = await remuxBytes(buildStream(payloads));
      expect(readFrames(mp4)).toEqual(payloads);
    }),
    PROPERTY_OPTIONS,
  ));

test('truncation inside a frame loses only that frame', () =>
  fc.assert(
    fc.asyncProperty(
      payloadsArbitrary,
      payloadArbitrary,
      fc.nat(),
      async (payloads, last, seed) => {
        const lastFrame = buildFrame(last);
        const truncatedFrame = lastFrame.subarray(0, seed % lastFrame.length);
        const { mp4 } = await remuxBytes(Buffer.concat([buildStream(payloads), truncatedFrame]));
        expect(readFrames(mp4)).toEqual(payloads);
      },
    ),
    PROPERTY_OPTIONS,
  ));

test('corrupt input yields a file whose sample table covers exactly its media data', () => {
  const mutationsArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 20 });
  return fc.assert(
    fc.asyncProperty(payloadsArbitrary, mutationsArbitrary, async (payloads, mutations) => {
      const bytes = buildStream(payloads);
      for (const [index, value] of mutations) bytes[index % bytes.length] = value;
      const { mp4 } = await remuxBytes(bytes);
      expect(readFrames(mp4).flat()).toEqual([...findMp4Box(mp4, 'mdat')]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the parser returns the same frames wherever a chunk ends', () => {
  fc.assert(
    fc.property(payloadsArbitrary, fc.nat(), (payloads, seed) => {
      const bytes = buildStream(payloads);
      const splitIndex = seed % bytes.length;
      const chunks = [bytes.subarray(0, splitIndex), bytes.subarray(splitIndex)];
      const frames = chunks.flatMap(createAdtsParser().parseChunk);
      expect(frames.map((frame) => [...frame])).toEqual(payloads);
    }),
    PROPERTY_OPTIONS,
  );
});

test('frames after a zero-filled gap are kept', async () => {
  const bytes = Buffer.concat([buildFrame([1]), Buffer.alloc(4096), buildFrame([2])]);
  expect(readFrames((await remuxBytes(bytes)).mp4)).toEqual([[1], [2]]);
});

test('a CRC is not copied into the frame', async () => {
  const { mp4 } = await remuxBytes(buildFrame([1, 2, 3], { hasCrc: true }));
  expect(readFrames(mp4)).toEqual([[1, 2, 3]]);
});

test('audio past the maximum duration is dropped from an input of several chunks', async () => {
  const frame = buildFrame(new Array(180).fill(1));
  const { mp4 } = await remuxBytes(Buffer.alloc(frame.length * 5000, frame), 100);
  expect(readMp4Duration(mp4)).toBeCloseTo(Math.floor(100 / FRAME_SECONDS) * FRAME_SECONDS);
});

test('an empty input has no duration', async () => {
  expect((await remuxBytes(Buffer.alloc(0))).durationSeconds).toBe(0);
});

test("an encoder's one-minute recording keeps its duration", async () => {
  const { mp4 } = await remuxBytes(readFileSync(getFixturePath('meeting.aac')));
  expect(readMp4Duration(mp4)).toBeCloseTo(60, 0);
});
