import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildFromLines, getFieldByName, getPrices } from './menuFixtures.js';

const BOLD = { strokeWidth: 3 };
const REGULAR = { strokeWidth: 1.8 };

const createWords = (text, boldWordCount) =>
  text.split(' ').map((word, index) => ({
    text: word,
    x: 50 + 60 * index,
    width: 55,
    ...(index < boldWordCount ? BOLD : REGULAR),
  }));

test('reads lighter text below a bold name as its description', () => {
  const card = buildFromLines([
    [50, 100, 'Roast Duck', BOLD],
    [50, 124, 'Plum Sauce 18.00', REGULAR],
  ]);
  assert.deepEqual(getFieldByName(card, 'description'), { 'Roast Duck': 'Plum Sauce' });
});

const createRunInLine = (name, row) => {
  const text = `${name} plums and red cabbage 18.00`;
  return [50, 100 + 50 * row, text, { words: createWords(text, 2) }];
};

test('splits lines where bold names run into their descriptions', () => {
  const names = ['Braised Pork', 'Grilled Lamb', 'Roast Duck'];
  const card = buildFromLines(names.map(createRunInLine));
  assert.deepEqual(Object.keys(getPrices(card)).sort(), names);
});

test('does not split a single line whose stroke width varies', () => {
  const card = buildFromLines([createRunInLine('Roast Duck', 0)]);
  assert.deepEqual(Object.keys(getPrices(card)), ['Roast Duck plums and red cabbage']);
});

test('takes the alternative character that forms a food word', () => {
  const alternatives = [{ index: 3, characters: ['腐'] }];
  assert.deepEqual(
    getPrices(buildFromLines([[50, 100, '蟹黄豆府 32元', { alternatives }]], 'zh')),
    { 蟹黄豆腐: '32' },
  );
});

test('keeps a character that already forms a food word', () => {
  const alternatives = [{ index: 2, characters: ['牛'] }];
  assert.deepEqual(
    getPrices(buildFromLines([[50, 100, '葱爆羊肉 48元', { alternatives }]], 'zh')),
    { 葱爆羊肉: '48' },
  );
});

for (const text of ['v26', '.26']) {
  test(`reads "${text}" among whole prices as 26`, () => {
    const card = buildFromLines(
      [
        [50, 100, '小笼包'],
        [200, 100, '¥22'],
        [50, 140, '生煎包'],
        [200, 140, text],
      ],
      'zh',
    );
    assert.equal(getPrices(card).生煎包, '26');
  });
}

test('does not link a price below a dish to the neighboring column', () => {
  const card = buildFromLines([
    [50, 126, 'Roast Duck'],
    [50, 152, '$18'],
    [50, 226, 'Lamb Stew'],
    [50, 252, '$16'],
    [400, 100, 'Plum Tart'],
    [400, 126, '$6'],
    [400, 200, 'Pecan Pie'],
    [400, 226, '$7'],
  ]);
  assert.deepEqual(getPrices(card), {
    'Roast Duck': '18',
    'Lamb Stew': '16',
    'Plum Tart': '6',
    'Pecan Pie': '7',
  });
});

const buildWithJoinedCents = (marker) =>
  buildFromLines([
    [50, 100, `Grilled Salmon ${marker}1495`],
    [50, 150, `Roast Chicken ${marker}995`],
    [50, 200, `Tomato Soup ${marker}550`],
  ]);

test('dollar prices that may have superscript cents are left empty', () => {
  assert.deepEqual(Object.values(getPrices(buildWithJoinedCents('$'))), [null, null, null]);
});

test('three-digit rupee prices are kept', () => {
  assert.deepEqual(getPrices(buildWithJoinedCents('₹'))['Roast Chicken'], '995');
});
