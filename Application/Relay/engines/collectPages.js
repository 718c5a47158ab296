import { RelayError } from '@pocketcue/contract/errors.js';

// In order of precedence: the first one that applies to any page is reported.
const MESSAGES_BY_ERROR_CODE = {
  unsupported_language:
    'This writing cannot be read. Pocketcue reads Latin letters, Chinese, Japanese, Korean, Thai and Greek.',
  blurred_image:
    'The picture is too blurred to read. Hold the phone steady, move closer and try again.',
  no_text: 'No text was found. Make sure that the page fills the picture and is well lit.',
};

/**
 * Calls `readPage(pageNumber)`, which returns `{page}` or `{errorCode}`, for each page in turn.
 * Returns the usable pages, each with the input's `pageCount`, and throws when there is none.
 */
export const collectPages = async (pageCount, readPage, onProgress) => {
  const results = [];
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    results.push(await readPage(pageNumber));
    await onProgress?.(pageNumber / pageCount);
  }

  const pages = results.flatMap(({ page }) => (page ? { ...page, pageCount } : []));
  if (pages.length > 0) return pages;
  const code =
    Object.keys(MESSAGES_BY_ERROR_CODE).find((key) =>
      results.some(({ errorCode }) => errorCode === key),
    ) ?? 'no_text';
  throw new RelayError(code, MESSAGES_BY_ERROR_CODE[code]);
};
