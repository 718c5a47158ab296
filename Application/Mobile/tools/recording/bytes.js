export const concatBytes = (parts) => {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
};

export const encodeAscii = (text) => Uint8Array.from(text, (character) => character.charCodeAt(0));

/** Big-endian. */
export const encodeUint16s = (values) =>
  Uint8Array.from(values.flatMap((value) => [value >> 8, value & 0xff]));

/** Big-endian. */
export const encodeUint32s = (values) => {
  const bytes = new Uint8Array(values.length * 4);
  const view = new DataView(bytes.buffer);
  values.forEach((value, index) => view.setUint32(index * 4, value));
  return bytes;
};
