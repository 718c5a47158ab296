import { yieldToEventLoop } from '../yieldToEventLoop';
import { createAdtsParser, SAMPLES_PER_FRAME } from './adts';
import { concatBytes } from './bytes';
import { buildBoxHeader, buildFileTypeBox, buildMovieBox } from './mp4Boxes';

const CHUNK_LENGTH = 256 * 1024;

const copyFrames = async ({ input, output, maxDurationSeconds }) => {
  const parser = createAdtsParser();
  const frameSizes = [];
  let chunk = input.readBytes(CHUNK_LENGTH);
  while (chunk.length > 0) {
    const payloads = parser.parseChunk(chunk);
    if (payloads.length > 0) {
      const { sampleRate } = parser.getFormat();
      const maxFrameCount = Math.floor((maxDurationSeconds * sampleRate) / SAMPLES_PER_FRAME);
      const frames = payloads.slice(0, maxFrameCount - frameSizes.length);
      if (frames.length === 0) break;
      output.writeBytes(concatBytes(frames));
      for (const frame of frames) frameSizes.push(frame.length);
    }
    if (chunk.length === CHUNK_LENGTH) await yieldToEventLoop();
    chunk = input.readBytes(CHUNK_LENGTH);
  }
  return { format: parser.getFormat(), frameSizes };
};

/**
 * Streams the AAC frames of the ADTS file handle `input` into the MP4 file handle `output`
 * without re-encoding, because Android cannot seek in ADTS. A truncated final frame and audio
 * past `maxDurationSeconds` are dropped. Resolves to the duration in seconds, 0 without frames.
 */
export const remuxAdtsToMp4 = async ({ input, output, maxDurationSeconds }) => {
  output.writeBytes(buildFileTypeBox());
  const mediaDataBoxOffset = output.offset;
  output.writeBytes(buildBoxHeader('mdat', 0));
  const dataOffset = output.offset;

  const { format, frameSizes } = await copyFrames({ input, output, maxDurationSeconds });
  if (frameSizes.length === 0) return 0;

  const dataLength = output.offset - dataOffset;
  output.writeBytes(buildMovieBox({ format, frameSizes, dataOffset }));
  output.offset = mediaDataBoxOffset;
  output.writeBytes(buildBoxHeader('mdat', dataLength));
  return (frameSizes.length * SAMPLES_PER_FRAME) / format.sampleRate;
};
