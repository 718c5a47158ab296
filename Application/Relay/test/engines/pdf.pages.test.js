import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_PDF_PAGE_COUNT } from '@pocketcue/contract/limits.js';
import sharp from 'sharp';
import { createOcrEngine } from '../../engines/ocr/createOcrEngine.js';
import { readPdfPages } from '../../engines/pdf/readPdfPages.js';
import { createPdf, DRAW_SCAN, drawText } from './createPdf.js';
import { ENGLISH_MENU_ROWS, findLine, getTexts, readFixture, startEngine } from './support.js';

const BILL =
  drawText(380, 280, '84.20 EUR') +
  drawText(76, 280, 'Amount due') +
  drawText(76, 500, 'Your water bill for March');
const BILL_TEXTS = ['Your water bill for March', 'Amount due', '84.20 EUR'];

const scan = await sharp(readFixture('english.png')).jpeg().toBuffer();
const ocrEngine = await startEngine(createOcrEngine);

const readPages = (buffer) => readPdfPages(buffer, { ocrEngine });

test('orders the text layer by position, with a line per table cell', async () => {
  const [page] = await readPages(createPdf([BILL]));
  assert.deepEqual(getTexts(page), BILL_TEXTS);
});

test('gives sourceBox in fractions of the page', async () => {
  const [page] = await readPages(createPdf([BILL]));
  const { x, y, height } = findLine(page, 'Amount due').sourceBox;
  assert.equal(x.toFixed(2), '0.10');
  assert.ok(y < 0.5 && y + height > 0.5);
});

test('keeps a space that kerning has narrowed', async () => {
  const [page] = await readPages(
    createPdf(['BT /F1 14 Tf 70 500 Td [(ANNUAL) -120 (ACCOUNTS)] TJ ET']),
  );
  assert.deepEqual(getTexts(page), ['ANNUAL ACCOUNTS']);
});

test('recognizes a scanned page among pages of text', async () => {
  const pages = await readPages(createPdf([BILL, DRAW_SCAN], { scan }));
  assert.deepEqual(pages.map(getTexts), [BILL_TEXTS, ENGLISH_MENU_ROWS.flat()]);
});

test('recognizes a scan that carries a stamp as text', async () => {
  const [page] = await readPages(
    createPdf([DRAW_SCAN + drawText(20, 10, 'Scanned with a phone')], { scan }),
  );
  assert.ok(findLine(page, 'Warm apple crumble'));
});

for (const degrees of [90, 180]) {
  test(`reads a page whose text is turned by ${degrees} degrees`, async () => {
    const [page] = await readPages(createPdf([BILL], { pageEntries: `/Rotate ${degrees}` }));
    assert.deepEqual(getTexts(page), BILL_TEXTS);
  });
}

test('reads a PDF with the maximum number of pages', async () => {
  const pages = await readPages(createPdf(Array(MAX_PDF_PAGE_COUNT).fill(BILL)));
  assert.equal(pages.at(-1).pageNumber, MAX_PDF_PAGE_COUNT);
});

for (const [description, code, buffer] of [
  [
    'a PDF above the page limit',
    'limit_exceeded',
    createPdf(Array(MAX_PDF_PAGE_COUNT + 1).fill(BILL)),
  ],
  ['a PDF with a password', 'encrypted_pdf', readFixture('encrypted.pdf')],
  ['a truncated PDF', 'corrupt_pdf', createPdf([BILL]).subarray(0, 100)],
  ['a blank PDF', 'no_text', createPdf([''])],
  ['a file that is no PDF', 'unsupported_media', readFixture('english.png')],
]) {
  test(`rejects ${description} as ${code}`, () => assert.rejects(readPages(buffer), { code }));
}
