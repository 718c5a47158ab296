import assert from 'node:assert/strict';
import { test } from 'node:test';
import { splitMergedCells } from '../../cards/document/text/splitMergedCells.js';

const LINE = {
  text: 'A-77 14/01/2027',
  box: { x: 0, y: 30, width: 150, height: 20 },
  words: [
    { text: 'A-77', x: 0, width: 40 },
    { text: '14/01/2027', x: 50, width: 100 },
  ],
};

const createHeader = (text, x) => ({ text, box: { x, y: 0, width: 30, height: 20 } });

const splitTexts = (headers) => splitMergedCells(LINE, headers).map(({ text }) => text);

test('splits a line where a word aligns with a column header', () => {
  const headers = [createHeader('No.', 0), createHeader('Date', 50)];
  assert.deepEqual(splitTexts(headers), ['A-77', '14/01/2027']);
});

test('keeps a line whose words align with no second header', () => {
  const headers = [createHeader('No.', 0), createHeader('Date', 300)];
  assert.deepEqual(splitTexts(headers), [LINE.text]);
});
