// The boxes of an MP4 file with one AAC track, as specified by ISO/IEC 14496-12 and 14496-14.
import { SAMPLES_PER_FRAME } from './adts';
import { concatBytes, encodeAscii, encodeUint16s, encodeUint32s } from './bytes';

const BOX_HEADER_LENGTH = 8;
const TRACK_ID = 1;
const UNKNOWN_TIME = 0;
const FIXED_16_16_ONE = 0x00010000;
const FIXED_8_8_ONE = 0x0100;
const IDENTITY_MATRIX = [FIXED_16_16_ONE, 0, 0, 0, FIXED_16_16_ONE, 0, 0, 0, 0x40000000];
const LANGUAGE_UNDETERMINED = 0x55c4;
const BITS_PER_SAMPLE = 16;
const FLAGS = { none: 0, selfContained: 1, trackEnabledInMovie: 3 };
const DESCRIPTOR_TAGS = { stream: 3, decoderConfig: 4, decoderSpecificInfo: 5, syncLayer: 6 };
const OBJECT_TYPE_MPEG4_AUDIO = 0x40;
const STREAM_TYPE_AUDIO = 0x15;
const SYNC_LAYER_MP4 = 2;

const createPadding = (length) => new Uint8Array(length);

export const buildBoxHeader = (type, payloadLength) =>
  concatBytes([encodeUint32s([BOX_HEADER_LENGTH + payloadLength]), encodeAscii(type)]);

const buildBox = (type, parts) => {
  const payload = concatBytes(parts);
  return concatBytes([buildBoxHeader(type, payload.length), payload]);
};

const buildFullBox = (type, parts, flags = FLAGS.none) =>
  buildBox(type, [encodeUint32s([flags]), ...parts]);

const buildTableBox = (type, entries) =>
  buildFullBox(type, [encodeUint32s([entries.length]), ...entries]);

const buildDescriptor = (tag, parts) => {
  const payload = concatBytes(parts);
  return concatBytes([[tag, payload.length], payload]);
};

const buildStreamDescriptor = ({ audioSpecificConfig }) =>
  buildDescriptor(DESCRIPTOR_TAGS.stream, [
    encodeUint16s([TRACK_ID]),
    createPadding(1),
    buildDescriptor(DESCRIPTOR_TAGS.decoderConfig, [
      [OBJECT_TYPE_MPEG4_AUDIO, STREAM_TYPE_AUDIO],
      // Buffer size, maximum bit rate and average bit rate are unspecified.
      createPadding(11),
      buildDescriptor(DESCRIPTOR_TAGS.decoderSpecificInfo, [encodeUint16s([audioSpecificConfig])]),
    ]),
    buildDescriptor(DESCRIPTOR_TAGS.syncLayer, [[SYNC_LAYER_MP4]]),
  ]);

const buildSampleEntry = (format) => {
  const dataReferenceIndex = 1;
  return buildBox('mp4a', [
    createPadding(6),
    encodeUint16s([dataReferenceIndex]),
    createPadding(8),
    encodeUint16s([format.channelCount, BITS_PER_SAMPLE]),
    createPadding(4),
    encodeUint32s([format.sampleRate * FIXED_16_16_ONE]),
    buildFullBox('esds', [buildStreamDescriptor(format)]),
  ]);
};

// The frames are contiguous, so the track has a single chunk that starts at dataOffset.
const buildSampleTable = ({ format, frameSizes, dataOffset }) => {
  const chunkNumber = 1;
  const sampleEntryNumber = 1;
  const variableFrameSize = 0;
  return buildBox('stbl', [
    buildTableBox('stsd', [buildSampleEntry(format)]),
    buildTableBox('stts', [encodeUint32s([frameSizes.length, SAMPLES_PER_FRAME])]),
    buildTableBox('stsc', [encodeUint32s([chunkNumber, frameSizes.length, sampleEntryNumber])]),
    buildFullBox('stsz', [
      encodeUint32s([variableFrameSize, frameSizes.length]),
      encodeUint32s(frameSizes),
    ]),
    buildTableBox('stco', [encodeUint32s([dataOffset])]),
  ]);
};

const buildMediaBox = (track, sampleCount) =>
  buildBox('mdia', [
    buildFullBox('mdhd', [
      encodeUint32s([UNKNOWN_TIME, UNKNOWN_TIME, track.format.sampleRate, sampleCount]),
      encodeUint16s([LANGUAGE_UNDETERMINED]),
      createPadding(2),
    ]),
    buildFullBox('hdlr', [
      createPadding(4),
      encodeAscii('soun'),
      createPadding(12),
      encodeAscii('SoundHandler\0'),
    ]),
    buildBox('minf', [
      buildFullBox('smhd', [createPadding(4)]),
      buildBox('dinf', [buildTableBox('dref', [buildFullBox('url ', [], FLAGS.selfContained)])]),
      buildSampleTable(track),
    ]),
  ]);

const buildTrackHeader = (sampleCount) => {
  const parts = [
    encodeUint32s([UNKNOWN_TIME, UNKNOWN_TIME, TRACK_ID]),
    createPadding(4),
    encodeUint32s([sampleCount]),
    createPadding(12),
    encodeUint16s([FIXED_8_8_ONE]),
    createPadding(2),
    encodeUint32s(IDENTITY_MATRIX),
    createPadding(8),
  ];
  return buildFullBox('tkhd', parts, FLAGS.trackEnabledInMovie);
};

const buildMovieHeader = (sampleRate, sampleCount) =>
  buildFullBox('mvhd', [
    encodeUint32s([UNKNOWN_TIME, UNKNOWN_TIME, sampleRate, sampleCount, FIXED_16_16_ONE]),
    encodeUint16s([FIXED_8_8_ONE]),
    createPadding(10),
    encodeUint32s(IDENTITY_MATRIX),
    createPadding(24),
    encodeUint32s([TRACK_ID + 1]),
  ]);

export const buildFileTypeBox = () =>
  buildBox('ftyp', [encodeAscii('M4A '), createPadding(4), encodeAscii('M4A mp42isom')]);

/** `track` is `{ format, frameSizes, dataOffset }`; dataOffset locates the first frame. */
export const buildMovieBox = (track) => {
  const sampleCount = track.frameSizes.length * SAMPLES_PER_FRAME;
  return buildBox('moov', [
    buildMovieHeader(track.format.sampleRate, sampleCount),
    buildBox('trak', [buildTrackHeader(sampleCount), buildMediaBox(track, sampleCount)]),
  ]);
};
