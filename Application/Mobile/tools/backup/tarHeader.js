// The POSIX ustar header, limited to regular files with ASCII names of up to 100 characters.

export const BLOCK_SIZE = 512;

const FIELDS = {
  name: { offset: 0, length: 100 },
  mode: { offset: 100, length: 8 },
  userId: { offset: 108, length: 8 },
  groupId: { offset: 116, length: 8 },
  size: { offset: 124, length: 12 },
  modifiedTime: { offset: 136, length: 12 },
  checksum: { offset: 148, length: 8 },
  type: { offset: 156, length: 1 },
  magic: { offset: 257, length: 6 },
  version: { offset: 263, length: 2 },
};

const MAGIC = 'ustar';
const CONSTANT_VALUES = {
  mode: 0o644,
  userId: 0,
  groupId: 0,
  type: '0',
  magic: MAGIC,
  version: '00',
};

const writeField = (block, fieldName, value) => {
  const { offset, length } = FIELDS[fieldName];
  const text = typeof value === 'number' ? value.toString(8).padStart(length - 1, '0') : value;
  if (text.length > length) throw new RangeError(`Tar field "${fieldName}" overflows: ${text}`);
  block.set(new TextEncoder().encode(text), offset);
};

const readField = (block, fieldName) => {
  const { offset, length } = FIELDS[fieldName];
  return String.fromCharCode(...block.subarray(offset, offset + length)).split('\0')[0];
};

export const getPaddingSize = (size) => (BLOCK_SIZE - (size % BLOCK_SIZE)) % BLOCK_SIZE;

export const encodeTarHeader = ({ name, size, modifiedAt }) => {
  const block = new Uint8Array(BLOCK_SIZE);
  const modifiedTime = Math.floor(modifiedAt.getTime() / 1000);
  // The checksum is the sum of all bytes, with its own field read as spaces.
  const checksum = ' '.repeat(FIELDS.checksum.length);
  const values = { ...CONSTANT_VALUES, name, size, modifiedTime, checksum };
  for (const [fieldName, value] of Object.entries(values)) writeField(block, fieldName, value);
  const byteSum = block.reduce((sum, byte) => sum + byte, 0);
  writeField(block, 'checksum', byteSum);
  return block;
};

/** Returns `{ name, size }`, or null when `block` is not a header. */
export const decodeTarHeader = (block) => {
  if (block.length !== BLOCK_SIZE || readField(block, 'magic') !== MAGIC) return null;
  const size = readField(block, 'size');
  return /^[0-7]+$/.test(size) ? { name: readField(block, 'name'), size: parseInt(size, 8) } : null;
};
