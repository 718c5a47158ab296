import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCard } from '../../cards/buildCard.js';
import { convertTextToPage } from '../../cards/common/textLayout.js';

test('sourceText has an empty entry for a page that OCR left out', async () => {
  const pages = [
    convertTextToPage('Invoice', 'en'),
    { ...convertTextToPage('Total $5.00', 'en'), pageNumber: 3 },
  ];
  const { sourceText } = await buildCard({ type: 'document', pages, capturedOn: '2027-01-08' });
  assert.deepEqual(sourceText.split('\n\n'), ['Invoice', '', 'Total $5.00']);
});

test('lines of pasted text keep their offsets with every kind of line break', () => {
  const text = 'one\r\ntwo\rthree\u2028four\nfive';
  assert.deepEqual(
    convertTextToPage(text, 'en').lines.map(({ offset }) => offset),
    [0, 5, 9, 15, 20],
  );
});
