import { RelayError } from '@pocketcue/contract/errors.js';
import { detectLanguage } from '../../cards/common/detectLanguage.js';
import { clamp, sumBy } from '../statistics.js';
import { createDetector } from './createDetector.js';
import { createRecognizer } from './createRecognizer.js';
import { cropRegion } from './cropRegion.js';
import { decodeImage } from './decodeImage.js';
import { getBoundingBox, getCorners, rotatePoint, sliceRegion, turnRegion } from './regions.js';

export const createOcrEngine = async ({ modelDirectory, threadCount }) => {
  const detector = await createDetector(modelDirectory, threadCount);
  const recognizer = await createRecognizer(modelDirectory, threadCount);
  const recognizePage = async (bitmap, pageNumber, sourceLanguage) => {
    const { tilt, regions } = await detector.detectRegions(bitmap);
    const frame = getBoundingBox(
      getCorners({
        x: bitmap.width / 2,
        y: bitmap.height / 2,
        width: bitmap.width,
        height: bitmap.height,
        angle: 0,
      }).map((point) => rotatePoint(point, -tilt)),
    );
    const lines = [];
    for (const detected of regions) {
      const isVertical = detected.height > 1.8 * detected.width;
      const region = isVertical ? turnRegion(detected, 1) : detected;
      const width = clamp(8 * Math.round((6 * region.width) / region.height), 16, 3200);
      const characters = await recognizer.recognizeCharacters(
        cropRegion(bitmap, region, { width, height: 48 }),
      );
      const joined = characters
        .map(({ text }) => text[0])
        .join('')
        .replace(/[.·…_]{3,}|…+/g, (leader) => '\t'.repeat(leader.length));
      const margin = (0.3 * region.height) / region.width;
      const getSpan = (part) =>
        sliceRegion(
          region,
          Math.max(0, part[0].position - margin),
          Math.min(1, part.at(-1).position + margin),
        );
      const getBox = (part) => {
        const span = isVertical ? turnRegion(getSpan(part), -1) : getSpan(part);
        const { x, y } = rotatePoint(span, -tilt);
        return {
          x: Math.round(x - frame.x - span.width / 2),
          y: Math.round(y - frame.y - span.height / 2),
          width: Math.round(span.width),
          height: Math.round(span.height),
        };
      };
      for (const cell of joined.matchAll(/\S+(?: +\S+)*/g)) {
        const part = characters.slice(cell.index, cell.index + cell[0].length);
        const words = [...cell[0].matchAll(/\S+/g)].map((word) => {
          const letters = part.slice(word.index, word.index + word[0].length);
          const box = getBox(letters);
          return { text: letters.map(({ text }) => text).join(''), x: box.x, width: box.width };
        });
        const source = getBoundingBox(
          getCorners(getSpan(part)).map(({ x, y }) => ({
            x: clamp(x / bitmap.width, 0, 1),
            y: clamp(y / bitmap.height, 0, 1),
          })),
        );
        lines.push({
          text: words.map(({ text }) => text).join(' '),
          confidence: sumBy(part, ({ confidence }) => confidence) / part.length,
          pageNumber,
          box: getBox(part),
          sourceBox: source,
          words,
          ...(isVertical && { isVertical }),
        });
      }
    }
    lines.sort((first, second) => first.box.y - second.box.y || first.box.x - second.box.x);
    const language = sourceLanguage ?? detectLanguage(lines.map(({ text }) => text).join('\n'));
    return {
      pageNumber,
      width: Math.round(frame.width),
      height: Math.round(frame.height),
      language,
      lines,
    };
  };
  const recognizePages = async (imageBuffers, { sourceLanguage, onProgress } = {}) => {
    const pages = [];
    for (const [index, imageBuffer] of imageBuffers.entries()) {
      const page = await recognizePage(await decodeImage(imageBuffer), index + 1, sourceLanguage);
      if (page.lines.length > 0) pages.push(page);
      onProgress?.((index + 1) / imageBuffers.length);
    }
    if (pages.length === 0) throw new RelayError('no_text', 'No text was found in this photo.');
    return pages;
  };
  return { recognizePages, close: () => Promise.all([detector.close(), recognizer.close()]) };
};
