import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MENU_LANGUAGES } from '@pocketcue/contract/languages.js';
import fc from 'fast-check';
import { detectLanguage } from '../../cards/common/detectLanguage.js';

const CASES = [
  ['fr', 'a short menu', 'Soupe du jour\nPoulet rôti\nTarte aux pommes'],
  ['de', 'a short menu', 'Gulaschsuppe\nForelle mit Kartoffeln\nKäsekuchen'],
  ['es', 'a short menu', 'Pulpo a la plancha\nArroz con pollo\nFlan de huevo'],
  ['it', 'a short menu', 'Risotto ai funghi\nPollo alla griglia\nInsalata mista'],
  ['pt', 'a short menu', 'Polvo grelhado\nArroz de frango\nBolo de laranja'],
  ['nl', 'a short menu', 'Tomatensoep\nBroodje kaas\nAppeltaart met slagroom'],
  ['tr', 'a short menu', 'Mercimek çorbası\nTavuk şiş\nAyran'],
  ['vi', 'a short menu', 'Phở bò\nGỏi cuốn\nCơm gà'],
  ['id', 'a short menu', 'Mie goreng sapi Rp 25.000\nEs jeruk'],
  ['ms', 'a short menu', 'Mee goreng ayam RM 8\nTeh ais limau'],
  ['ja', 'a menu of kanji and yen prices', '牛丼 500円\n焼魚定食 900円'],
  [
    'zh',
    'a menu with one decorative kana',
    '奶茶の店\n珍珠奶茶 12元\n红豆奶茶 13元\n柠檬绿茶 10元',
  ],
  [
    'zh',
    'a menu with English translations',
    '麻婆豆腐 Spicy bean curd\n扬州炒饭 Fried rice with ham',
  ],
  [
    'es',
    'a menu with English translations',
    'Pollo con patatas\nChicken with potatoes\nSopa de ajo\nGarlic soup',
  ],
  [
    'en',
    'a menu with foreign dish names',
    'Penne al forno baked with cheese and cream\nCrème brûlée served with fresh berries',
  ],
  ['en', 'a slide with Greek symbols', 'σ = √λ\nΔx Δp ≥ h / 4π'],
  ['en', 'a slide of names', 'Leonardo da Vinci\n1452–1519\nMona Lisa'],
  ['en', 'text without letters', '12.50 13.00'],
];

for (const [language, description, text] of CASES) {
  test(`detects ${language} on ${description}`, () => {
    assert.equal(detectLanguage(text), language);
  });
}

test('returns a supported language for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) =>
      MENU_LANGUAGES.includes(detectLanguage(text)),
    ),
    { seed: 1 },
  );
});
