import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listAncestors } from '../../cards/common/outline/blocks.js';
import { buildOutline } from '../../cards/common/outline/buildOutline.js';
import { createOcrPage, layOutSlide } from '../support/cardInputs.js';

const formatOutline = (lines) =>
  buildOutline(createOcrPage(lines)).map(
    (block) => ' '.repeat(listAncestors(block).length) + block.text,
  );

test('nests items by their indent', () => {
  assert.deepEqual(formatOutline(layOutSlide('Trees', '• Oak', ' - Acorns', '• Pine')), [
    'Trees',
    ' Oak',
    '  Acorns',
    ' Pine',
  ]);
});

test('takes a bullet that OCR read as punctuation for a bullet', () => {
  assert.deepEqual(formatOutline(layOutSlide('Trees', '. Oak', ': Ash', '• Pine')), [
    'Trees',
    ' Oak',
    ' Ash',
    ' Pine',
  ]);
});

test('attaches a bullet that was detected apart from its item', () => {
  const [{ marker, text }] = buildOutline(
    createOcrPage([
      ['•', 100, 600],
      ['Oak', 170, 600],
    ]),
  );
  assert.deepEqual([marker, text], ['bullet', 'Oak']);
});

test('joins a wrapped line and mends its hyphen', () => {
  const lines = [
    ['Broad leaves capture light for photo-', 100, 600],
    ['synthesis in summer', 100, 670],
  ];
  assert.deepEqual(formatOutline(lines), [
    'Broad leaves capture light for photosynthesis in summer',
  ]);
});

test('tells a wrapped name from a new item by the line spacing', () => {
  const lines = [
    ['The tallest trees grow along the coast near', 100, 500],
    ['Eureka', 100, 570],
    ['Their bark resists fire and keeps out most', 100, 670],
    ['insects', 100, 740],
    ['Fog supplies water', 100, 840],
  ];
  assert.equal(formatOutline(lines).length, 3);
});

test('reads two columns one after the other, although their rows do not line up', () => {
  const lines = [
    ['Conifers:', 100, 500],
    ['• Pine', 160, 590],
    ['• Fir', 160, 680],
    ['Palms:', 1100, 535],
    ['• Date', 1160, 625],
  ];
  assert.deepEqual(formatOutline(lines), ['Conifers:', ' Pine', ' Fir', 'Palms:', ' Date']);
});

test('joins a paragraph that continues in the next column', () => {
  const layOutColumn = (x) =>
    [0, 1, 2, 3, 4].map((row) => ['and roots take up the water', x, 500 + 70 * row]);
  assert.equal(formatOutline([...layOutColumn(100), ...layOutColumn(1100)]).length, 1);
});

test('keeps the first line of a column that starts higher in that column', () => {
  const lines = [
    ['• Cedar', 1100, 410],
    ['• Ash', 100, 500],
    ['• Fir', 1100, 500],
    ['• Oak', 100, 590],
  ];
  assert.deepEqual(formatOutline(lines), ['Ash', 'Oak', 'Cedar', 'Fir']);
});

test('reads two bulletless lists under their own headings as columns', () => {
  const lines = [
    ['Oak', 100, 500],
    ['Lobed leaves', 170, 600],
    ['Acorns', 170, 670],
    ['Fir', 1100, 500],
    ['Flat needles', 1170, 600],
  ];
  assert.deepEqual(formatOutline(lines), [
    'Oak',
    ' Lobed leaves',
    ' Acorns',
    'Fir',
    ' Flat needles',
  ]);
});

test('reads terms beside their descriptions as table rows', () => {
  const page = createOcrPage([
    ['Xylem', 100, 500],
    ['Carries water upward', 600, 500],
    ['Phloem', 100, 600],
    ['Carries sugar downward', 600, 600],
  ]);
  assert.deepEqual(buildOutline(page)[1].cells, ['Phloem', 'Carries sugar downward']);
});
