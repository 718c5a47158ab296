import path from 'node:path';
import { fileURLToPath } from 'node:url';
import tesseract from 'tesseract.js';
import { cropLine } from './cropRegion.js';
import { normalizeInk } from './ink.js';

// The detector's regions clip stacked Thai and Vietnamese marks.
const HEIGHT_RATIO = 1.15;
const MAX_SYMBOL_WIDTH_PX = 30;
const MARGIN_PX = 12;
const WHITE = 255;
const MICRO_SIGN = '\u00b5';

const startWorker = async (modelName) => {
  const packageEntry = fileURLToPath(import.meta.resolve(`@tesseract.js-data/${modelName}`));
  const worker = await tesseract.createWorker(modelName, tesseract.OEM.LSTM_ONLY, {
    // Without these, tesseract.js downloads the model and writes it to the working directory.
    langPath: path.join(path.dirname(packageEntry), '4.0.0_best_int'),
    cacheMethod: 'none',
    // A failed call rejects its promise; without a handler it would also end the process.
    errorHandler: () => {},
  });
  await worker.setParameters({
    tessedit_pageseg_mode: tesseract.PSM.SINGLE_LINE,
    tessedit_do_invert: '0',
    preserve_interword_spaces: '1',
    user_defined_dpi: '300',
    debug_file: '/dev/null',
  });
  return worker;
};

/** Encodes a one-channel bitmap as a PGM file with a white margin. */
const encodeGraymap = ({ data, width, height }) => {
  const paddedWidth = width + 2 * MARGIN_PX;
  const paddedHeight = height + 2 * MARGIN_PX;
  const pixels = Buffer.alloc(paddedWidth * paddedHeight, WHITE);
  for (let row = 0; row < height; row += 1) {
    pixels.set(
      data.subarray(row * width, (row + 1) * width),
      (row + MARGIN_PX) * paddedWidth + MARGIN_PX,
    );
  }
  return Buffer.concat([Buffer.from(`P5\n${paddedWidth} ${paddedHeight}\n${WHITE}\n`), pixels]);
};

/** Tesseract makes a word of each Korean or Thai glyph; only the line's text has the real spaces. */
const convertToCharacters = (line, cropWidth) => {
  const characters = [];
  let textOffset = 0;
  for (const word of line.words) {
    for (const { text, bbox } of word.symbols) {
      // The right edge of a symbol's box is often that of the whole line.
      const centre =
        (bbox.x0 - MARGIN_PX + Math.min(bbox.x1 - bbox.x0, MAX_SYMBOL_WIDTH_PX) / 2) / cropWidth;
      const position = Math.max(centre, characters.at(-1)?.position ?? 0);
      const character = {
        text: text.replace(MICRO_SIGN, 'μ'),
        confidence: word.confidence / 100,
        position,
      };
      for (; line.text[textOffset] === ' '; textOffset += 1)
        characters.push({ ...character, text: ' ' });
      characters.push(character);
      textOffset += text.length;
    }
  }
  return characters;
};

/** Starts a Tesseract worker per model on first use. Few pages need one, so each page closes its own. */
export const createTesseract = () => {
  const workers = new Map();

  const recognizeRegion = async (bitmap, region, modelName) => {
    if (!workers.has(modelName)) workers.set(modelName, await startWorker(modelName));
    const crop = normalizeInk(
      cropLine(bitmap, { ...region, height: HEIGHT_RATIO * region.height }),
    );
    const { data } = await workers
      .get(modelName)
      .recognize(encodeGraymap(crop), {}, { text: false, blocks: true });
    const characters = (data.blocks ?? [])
      .flatMap(({ paragraphs }) => paragraphs)
      .flatMap(({ lines }) => lines)
      .flatMap((line) => convertToCharacters(line, crop.width));
    return { region, characters };
  };

  const close = () => Promise.all([...workers.values()].map((worker) => worker.terminate()));

  return { recognizeRegion, close };
};
