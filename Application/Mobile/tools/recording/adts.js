// ADTS framing of AAC audio, as specified by ISO/IEC 14496-3, section 1.A.2.
import { concatBytes } from './bytes';

export const SAMPLES_PER_FRAME = 1024;

const HEADER_LENGTH = 7;
const CRC_LENGTH = 2;
const SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350,
];

/** Returns the frame header at `offset`, or null when the bytes there are not one. */
const parseHeader = (bytes, offset) => {
  const hasSyncWord = bytes[offset] === 0xff && (bytes[offset + 1] & 0xf6) === 0xf0;
  if (!hasSyncWord) return null;

  const hasCrc = (bytes[offset + 1] & 0x01) === 0;
  const objectType = (bytes[offset + 2] >> 6) + 1;
  const sampleRateIndex = (bytes[offset + 2] >> 2) & 0x0f;
  const channelCount = ((bytes[offset + 2] & 0x01) << 2) | (bytes[offset + 3] >> 6);
  const frameLength =
    ((bytes[offset + 3] & 0x03) << 11) | (bytes[offset + 4] << 3) | (bytes[offset + 5] >> 5);
  const dataBlockCount = (bytes[offset + 6] & 0x03) + 1;

  const sampleRate = SAMPLE_RATES[sampleRateIndex];
  const headerLength = HEADER_LENGTH + (hasCrc ? CRC_LENGTH : 0);
  if (!sampleRate || channelCount === 0 || dataBlockCount > 1 || frameLength <= headerLength) {
    return null;
  }
  const audioSpecificConfig = (objectType << 11) | (sampleRateIndex << 7) | (channelCount << 3);
  return { format: { sampleRate, channelCount, audioSpecificConfig }, headerLength, frameLength };
};

/**
 * Returns an incremental parser. `parseChunk(chunk)` returns the payloads of the frames that
 * `chunk` completes. It skips corrupt bytes and frames whose format differs from the first's.
 */
export const createAdtsParser = () => {
  let format = null;
  let remainder = new Uint8Array(0);

  const matchesFormat = (header) =>
    format === null || header.format.audioSpecificConfig === format.audioSpecificConfig;

  const parseChunk = (chunk) => {
    const bytes = concatBytes([remainder, chunk]);
    const payloads = [];
    let offset = 0;
    while (offset + HEADER_LENGTH <= bytes.length) {
      const header = parseHeader(bytes, offset);
      if (!header || !matchesFormat(header)) {
        offset += 1;
        continue;
      }
      if (offset + header.frameLength > bytes.length) break;
      format = header.format;
      payloads.push(bytes.subarray(offset + header.headerLength, offset + header.frameLength));
      offset += header.frameLength;
    }
    remainder = bytes.subarray(offset);
    return payloads;
  };

  return { parseChunk, getFormat: () => format };
};
