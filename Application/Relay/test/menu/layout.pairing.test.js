import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildFromLines, buildFromText, getFieldByName, getPrices } from './menuFixtures.js';

const VERTICAL = { isVertical: true };

test('pairs each of two columns with its own prices', () => {
  const card = buildFromLines([
    [50, 100, 'Leek Soup'],
    [420, 100, '5.50'],
    [490, 100, 'Roast Duck'],
    [900, 100, '18.00'],
    [50, 140, 'Crab Cakes'],
    [420, 140, '8.25'],
    [490, 140, 'Lamb Stew'],
    [900, 140, '16.50'],
  ]);
  assert.deepEqual(getPrices(card), {
    'Leek Soup': '5.50',
    'Crab Cakes': '8.25',
    'Roast Duck': '18.00',
    'Lamb Stew': '16.50',
  });
});

test('follows a price column that drifts against its names', () => {
  const names = ['Leek Soup', 'Crab Cakes', 'Roast Duck', 'Lamb Stew', 'Plum Tart', 'Beef Pie'];
  const card = buildFromLines(
    names.flatMap((name, row) => [
      [50, 100 + 24 * row, name],
      [600, 100 + 21 * row, `${row + 4}.50`],
    ]),
  );
  assert.deepEqual(
    getPrices(card),
    Object.fromEntries(names.map((name, row) => [name, `${row + 4}.50`])),
  );
});

test('does not shift prices onto a dish whose price was not read', () => {
  const card = buildFromLines([
    [50, 100, 'Leek Soup'],
    [420, 100, '5.50'],
    [50, 126, 'Crab Cakes'],
    [50, 152, 'Lamb Stew'],
    [420, 152, '16.50'],
  ]);
  assert.deepEqual(getPrices(card), {
    'Leek Soup': '5.50',
    'Crab Cakes': null,
    'Lamb Stew': '16.50',
  });
});

test('pairs prices that precede their names', () => {
  const card = buildFromLines([
    [50, 100, '45'],
    [100, 100, 'Leek Soup'],
    [50, 140, '60'],
    [100, 140, 'Crab Cakes'],
    [50, 180, '85 Lamb Stew'],
  ]);
  assert.deepEqual(getPrices(card), { 'Leek Soup': '45', 'Crab Cakes': '60', 'Lamb Stew': '85' });
});

test('pairs prices below their names in a grid', () => {
  const card = buildFromLines([
    [50, 100, 'Plum Tart'],
    [300, 100, 'Lemon Cake'],
    [550, 100, 'Pecan Pie'],
    [70, 126, '$4'],
    [330, 126, '$5'],
    [570, 126, '$7'],
  ]);
  assert.deepEqual(getPrices(card), { 'Plum Tart': '4', 'Lemon Cake': '5', 'Pecan Pie': '7' });
});

test('pairs prices above their names', () => {
  const card = buildFromLines([
    [70, 100, '$4'],
    [50, 126, 'Plum Tart'],
    [70, 200, '$5'],
    [50, 226, 'Lemon Cake'],
  ]);
  assert.deepEqual(getPrices(card), { 'Plum Tart': '4', 'Lemon Cake': '5' });
});

test('gives a price at the end of a description to the name above it', () => {
  const card = buildFromText([
    'ROAST DUCK',
    'with plums and red cabbage 18.00',
    'LAMB STEW',
    'slow cooked with barley,',
    'carrots and thyme 16.50',
  ]);
  assert.deepEqual(getPrices(card), { 'ROAST DUCK': '18.00', 'LAMB STEW': '16.50' });
});

test('gives a price on its own line to the dish above its description', () => {
  const card = buildFromText([
    'Roast Duck',
    'plums, red cabbage',
    '18',
    'Lamb Stew',
    'barley, carrots, thyme',
    '16',
  ]);
  assert.deepEqual(getPrices(card), { 'Roast Duck': '18', 'Lamb Stew': '16' });
});

test('splits a line that holds several dishes', () => {
  const card = buildFromLines([[50, 100, '清蒸鲈鱼68元/份白切鸡42元/份']], 'zh');
  assert.deepEqual(getPrices(card), { 清蒸鲈鱼: '68', 白切鸡: '42' });
});

test('reads across a dot leader', () => {
  const card = buildFromText(['Leek Soup..........5', 'Lamb Stew . . . . .16']);
  assert.deepEqual(getPrices(card), { 'Leek Soup': '5', 'Lamb Stew': '16' });
});

test('stores the first of two sizes and describes both', () => {
  const [dish] = buildFromText([
    '               klein   groß',
    'Linsensuppe    4,20    6,10',
  ]).dishes;
  assert.deepEqual([dish.price, dish.description], ['4.20', '4,20 / 6,10']);
});

test('treats size rows as prices of the dish above them', () => {
  const card = buildFromText([
    'Clam Chowder',
    'Cup    4.50',
    'Bowl   7.00',
    '',
    'Beef Chili',
    'Cup    5.00',
    'Bowl   8.00',
  ]);
  assert.deepEqual(getPrices(card), { 'Clam Chowder': '4.50', 'Beef Chili': '5.00' });
});

test('treats a choice of meats as prices of the dish above them', () => {
  const card = buildFromText(['Jungle Curry', 'Tofu $12 / Chicken $13 / Prawn $15']);
  assert.deepEqual(getPrices(card), { 'Jungle Curry': '12' });
});

test('does not take a surcharge for a price', () => {
  const card = buildFromText([
    'Cobb Salad',
    'Add bacon $2',
    '',
    'Leek Soup   $5',
    'Lamb Stew   $16',
  ]);
  assert.equal(getPrices(card)['Cobb Salad'], null);
});

test('does not take a column of item numbers for prices', () => {
  const card = buildFromText(['21   Leek Soup', '22   Crab Cakes', '23   Lamb Stew']);
  assert.deepEqual(getPrices(card), { 'Leek Soup': null, 'Crab Cakes': null, 'Lamb Stew': null });
});

test("applies a heading's price to its section", () => {
  const card = buildFromText(['DESSERTS $6', 'Plum Tart', 'Lemon Cake', 'Pecan Pie']);
  assert.deepEqual(getPrices(card), { 'Plum Tart': '6', 'Lemon Cake': '6', 'Pecan Pie': '6' });
});

test('applies a note such as "All pies $9" to its section', () => {
  const card = buildFromText([
    'PIES',
    'All pies $9',
    'Steak and Kidney',
    'Chicken and Leek',
    'Lamb and Mint',
  ]);
  assert.deepEqual(Object.values(getPrices(card)), ['9', '9', '9']);
});

test("does not apply a set menu's price to its courses", () => {
  const card = buildFromText(['SET MENU £30', 'Leek Soup', 'Roast Duck', 'Plum Tart']);
  assert.equal(getPrices(card)['Roast Duck'], null);
});

test('reads vertical columns with kanji numerals', () => {
  const card = buildFromLines(
    [
      [300, 50, '親子丼八五〇円', VERTICAL],
      [250, 50, '焼き鳥', VERTICAL],
      [250, 150, '四百円', VERTICAL],
    ],
    'ja',
  );
  assert.deepEqual(getPrices(card), { 親子丼: '850', 焼き鳥: '400' });
});

test('joins the characters of a widely spaced name', () => {
  const card = buildFromLines(
    [
      [50, 100, '春'],
      [150, 100, '卷'],
      [220, 100, '12元'],
      [50, 130, '扬州什锦炒饭'],
      [220, 130, '22元'],
    ],
    'zh',
  );
  assert.deepEqual(getPrices(card), { 春卷: '12', 扬州什锦炒饭: '22' });
});

test('leaves a price empty and flags the dish when OCR is unsure of it', () => {
  const [dish] = buildFromLines([
    [50, 100, 'Leek Soup'],
    [420, 100, '5.50', { confidence: 0.4 }],
  ]).dishes;
  assert.deepEqual([dish.price, dish.lowConfidence], [null, true]);
});

test('flags a price whose decimal point was restored', () => {
  const card = buildFromLines([
    [50, 100, 'Leek Soup £5.50'],
    [50, 140, 'Crab Cakes £7.25'],
    [50, 180, 'Plum Tart £650'],
  ]);
  assert.deepEqual(
    [getPrices(card)['Plum Tart'], getFieldByName(card, 'lowConfidence')['Plum Tart']],
    ['6.50', true],
  );
});

test('leaves a price empty when only its cents were read', () => {
  const card = buildFromLines([
    [50, 100, 'Leek Soup 5.95'],
    [50, 140, 'Crab Cakes 7.95'],
    [50, 180, 'Plum Tart'],
    [200, 180, '95'],
  ]);
  assert.equal(getPrices(card)['Plum Tart'], null);
});
