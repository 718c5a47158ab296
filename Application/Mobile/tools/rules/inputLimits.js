import {
  MAX_AUDIO_BYTES,
  MAX_IMAGE_COUNT,
  MAX_PDF_BYTES,
  MAX_TRANSCRIPT_LENGTH,
} from '@pocketcue/contract/limits.js';
import { formatMegabytes, formatNumber } from '../format/text';
import { UserFacingError } from './errors';

const FILE_LIMITS = {
  pdf: { subject: 'A PDF', maxBytes: MAX_PDF_BYTES },
  audio: { subject: 'An audio file', maxBytes: MAX_AUDIO_BYTES },
};

export const checkImageCount = (imageCount) => {
  if (imageCount > MAX_IMAGE_COUNT) {
    throw new UserFacingError(`A capture can have at most ${MAX_IMAGE_COUNT} photos.`);
  }
};

export const checkFileSize = (inputKind, size) => {
  const { subject, maxBytes } = FILE_LIMITS[inputKind];
  if (size === 0) throw new UserFacingError('This file is empty.');
  if (size > maxBytes) {
    throw new UserFacingError(`${subject} can be at most ${formatMegabytes(maxBytes)}.`);
  }
};

/** Returns pasted text with "\n" line endings and composed accents, or throws past a limit. */
export const normalizePastedText = (input) => {
  const text = input
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .normalize('NFC')
    .trim();
  if (text === '') throw new UserFacingError('There is no text to read.');
  if (text.length > MAX_TRANSCRIPT_LENGTH) {
    const limit = formatNumber(MAX_TRANSCRIPT_LENGTH);
    throw new UserFacingError(`A text can be at most ${limit} characters long.`);
  }
  return text;
};
