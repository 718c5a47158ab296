import { createOcrEngine } from '../ocr/createOcrEngine.js';
import { readPdfPages } from '../pdf/readPdfPages.js';

let ocrEngine;

export const initialize = async ({ modelDirectory, threadCount }) => {
  ocrEngine = await createOcrEngine({ modelDirectory, threadCount });
};

export const runStep = ({ images, pdf, sourceLanguage }, onProgress) =>
  pdf
    ? readPdfPages(pdf, { ocrEngine, sourceLanguage, onProgress })
    : ocrEngine.recognizePages(images, { sourceLanguage, onProgress });
