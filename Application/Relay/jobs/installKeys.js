import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

// The install ID has 122 random bits and is never stored, so it serves as the key material: the
// database alone gives neither the ID nor a result.
const deriveKey = (installId, purpose) =>
  Buffer.from(hkdfSync('sha256', installId, 'pocketcue', purpose, KEY_BYTES));

export const hashInstallId = (installId) => deriveKey(installId, 'lookup');

/** Returns a hash of `text` that cannot be checked against a guess without the install ID. */
export const hashForInstall = (installId, text) =>
  createHmac('sha256', deriveKey(installId, 'hash')).update(text).digest();

/** Returns `value` as encrypted JSON, laid out as nonce, ciphertext, authentication tag. */
export const encryptForInstall = (installId, value) => {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, deriveKey(installId, 'outcome'), nonce);
  const ciphertext = [cipher.update(JSON.stringify(value)), cipher.final()];
  return Buffer.concat([nonce, ...ciphertext, cipher.getAuthTag()]);
};

export const decryptForInstall = (installId, bytes) => {
  const nonce = bytes.subarray(0, NONCE_BYTES);
  const decipher = createDecipheriv(CIPHER, deriveKey(installId, 'outcome'), nonce);
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  const plaintext = [decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()];
  return JSON.parse(Buffer.concat(plaintext).toString());
};
