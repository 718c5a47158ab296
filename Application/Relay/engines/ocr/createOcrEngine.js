import { collectPages } from '../collectPages.js';
import { createDetector } from './createDetector.js';
import { createRecognizer } from './createRecognizer.js';
import { createTesseract } from './createTesseract.js';
import { decodeImage } from './decodeImage.js';
import { recognizePage } from './recognizePage.js';

export const createOcrEngine = async ({ modelDirectory, threadCount }) => {
  const detector = await createDetector(modelDirectory, threadCount);
  const recognizer = await createRecognizer(modelDirectory, threadCount);

  /** Recognizes one RGB bitmap. Returns `{page}` or `{errorCode}`. */
  const recognizeBitmap = async (bitmap, { pageNumber, sourceLanguage }) => {
    const tesseract = createTesseract();
    try {
      return await recognizePage(
        bitmap,
        { detector, recognizer, tesseract },
        { pageNumber, sourceLanguage },
      );
    } finally {
      await tesseract.close();
    }
  };

  /** Returns the usable pages among the encoded images, and throws when there is none. */
  const recognizePages = (imageBuffers, { sourceLanguage, onProgress } = {}) => {
    const readPage = async (pageNumber) =>
      recognizeBitmap(await decodeImage(imageBuffers[pageNumber - 1]), {
        pageNumber,
        sourceLanguage,
      });
    return collectPages(imageBuffers.length, readPage, onProgress);
  };

  const close = () => Promise.all([detector.close(), recognizer.close()]);

  return { recognizeBitmap, recognizePages, close };
};
