import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { createOcrEngine } from '../../engines/ocr/createOcrEngine.js';
import { createBlankImage } from '../support/inputs.js';
import { readFixture, startEngine } from './support.js';

const engine = await startEngine(createOcrEngine);

const blurMenu = (sigma) => sharp(readFixture('english.png')).blur(sigma).jpeg().toBuffer();

const REJECTED_IMAGES = [
  ['a blank photo', 'no_text', () => createBlankImage()],
  ['a picture without text', 'no_text', () => readFixture('landscape.png')],
  ['an image of one pixel', 'no_text', () => createBlankImage(1, 1)],
  ['an image one pixel high', 'no_text', () => createBlankImage(8000, 1)],
  ['a page with only its heading in focus', 'blurred_image', () => blurMenu(5)],
  ['a page that is far out of focus', 'blurred_image', () => blurMenu(12)],
  ['an image above the pixel limit', 'limit_exceeded', () => createBlankImage(5100, 5000)],
  ['an empty file', 'unsupported_media', () => Buffer.alloc(0)],
  ['a file that is no image', 'unsupported_media', () => Buffer.from('Dear customer')],
  ['an SVG drawing', 'unsupported_media', () => Buffer.from('<svg width="90" height="90"/>')],
];

for (const [description, code, createImage] of REJECTED_IMAGES) {
  test(`rejects ${description} as ${code}`, async () => {
    await assert.rejects(engine.recognizePages([await createImage()]), { code });
  });
}

test('skips a blank page and keeps the numbers of the others', async () => {
  const pages = await engine.recognizePages([await createBlankImage(), readFixture('english.png')]);
  assert.deepEqual(
    pages.map(({ pageNumber }) => pageNumber),
    [2],
  );
});

test('reports progress after each page', async () => {
  const fractions = [];
  const images = [readFixture('chinese.png'), await createBlankImage()];
  await engine.recognizePages(images, { onProgress: (fraction) => fractions.push(fraction) });
  assert.deepEqual(fractions, [0.5, 1]);
});
