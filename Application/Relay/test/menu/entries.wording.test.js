import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildFromText, getPrices } from './menuFixtures.js';

const EXAMPLES = [
  ['"Sub" in a name is not a substitution', ['Turkey Sub 8.50'], { 'Turkey Sub': '8.50' }],
  [
    'rows of quantities price the dish above them',
    ['Fried Prawns', '6 pcs   7.50', '12 pcs   13.50'],
    { 'Fried Prawns': '7.50' },
  ],
  [
    'a number ends a name when the price column follows',
    ['Paneer 65     210', 'Lamb Korma    260', 'Garlic Naan   60'],
    { 'Paneer 65': '210', 'Lamb Korma': '260', 'Garlic Naan': '60' },
  ],
  [
    'a count in a description is not a price',
    ['FARM PLATE 3 eggs with bacon   14', 'LEEK SOUP   8'],
    { 'FARM PLATE': '14', 'LEEK SOUP': '8' },
  ],
  ['a diet code can follow a price', ['Leek Soup 7 GF'], { 'Leek Soup': '7' }],
  ['a price can be in parentheses', ['Leek Soup (6.50)'], { 'Leek Soup': '6.50' }],
  ['a price can be in cents', ['Doughnut 85¢'], { Doughnut: '0.85' }],
  ['a description can follow a price', ['Leek Soup $7 with rye bread'], { 'Leek Soup': '7' }],
  ['sizes can have bare prices', ['Leek Soup Cup 5 Bowl 8'], { 'Leek Soup': '5' }],
  ['a weekday is not part of a name', ['Friday - Fish Pie $11'], { 'Fish Pie': '11' }],
  ['"from" is not part of a name', ['Fish Pie from $11'], { 'Fish Pie': '11' }],
  ['calories are not part of a name', ['Fish Pie 640 cal $11'], { 'Fish Pie': '11' }],
  [
    'a dish at market price is kept',
    ['Lobster   market price', 'Fish Pie   $11'],
    { Lobster: null, 'Fish Pie': '11' },
  ],
  [
    'a picture code is not a price',
    ['40012', '葱油拌面 16元', '40013', '小笼包 22元'],
    { 葱油拌面: '16', 小笼包: '22' },
  ],
];

for (const [title, rows, expected] of EXAMPLES) {
  test(title, () => assert.deepEqual(getPrices(buildFromText(rows)), expected));
}
