import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCard } from '../../cards/buildCard.js';
import { convertTextToPage } from '../../cards/common/textLayout.js';

const buildFromPagesOneAndThree = () => {
  const pages = [
    { ...convertTextToPage('Invoice', 'en'), pageCount: 4 },
    { ...convertTextToPage('Total $5.00', 'en'), pageNumber: 3, pageCount: 4 },
  ];
  return buildCard({ type: 'document', pages, capturedOn: '2027-01-08' });
};

test('sourceText has an empty entry for each page that OCR skipped', async () => {
  const { sourceText } = await buildFromPagesOneAndThree();
  assert.deepEqual(sourceText.split('\n\n'), ['Invoice', '', 'Total $5.00', '']);
});

test('the result lists the pages that OCR skipped', async () => {
  assert.deepEqual((await buildFromPagesOneAndThree()).skippedPageNumbers, [2, 4]);
});

test('lines of pasted text keep their offsets with every kind of line break', () => {
  const text = 'one\r\ntwo\rthree\u2028four\nfive';
  assert.deepEqual(
    convertTextToPage(text, 'en').lines.map(({ offset }) => offset),
    [0, 5, 9, 15, 20],
  );
});
