const BOX_HEADER_LENGTH = 8;

/** Returns the payload of the MP4 box at `boxPath`, such as 'moov/mvhd', or null without one. */
export const findMp4Box = (bytes, boxPath) => {
  const [type, ...childTypes] = boxPath.split('/');
  let offset = 0;
  while (offset + BOX_HEADER_LENGTH <= bytes.length) {
    const boxLength = Math.max(bytes.readUInt32BE(offset), BOX_HEADER_LENGTH);
    if (bytes.toString('latin1', offset + 4, offset + BOX_HEADER_LENGTH) === type) {
      const payload = bytes.subarray(offset + BOX_HEADER_LENGTH, offset + boxLength);
      return childTypes.length === 0 ? payload : findMp4Box(payload, childTypes.join('/'));
    }
    offset += boxLength;
  }
  return null;
};

/** Returns the duration in seconds, or 0 when `bytes` is not an MP4 file. */
export const readMp4Duration = (bytes) => {
  const header = findMp4Box(bytes, 'moov/mvhd');
  if (!header) return 0;
  const timescale = header.readUInt32BE(12);
  return header.readUInt32BE(16) / timescale;
};
