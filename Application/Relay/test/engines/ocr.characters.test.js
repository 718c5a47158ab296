import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { correctCharacters, correctThaiMarks } from '../../engines/ocr/correctCharacters.js';
import { mergeRecognitions } from '../../engines/ocr/mergeRecognitions.js';
import { TESSERACT_SCRIPTS } from '../../engines/ocr/scripts.js';
import { joinCharacters, splitIntoCells } from '../../engines/textLines.js';

const KOREAN = TESSERACT_SCRIPTS.find(({ language }) => language === 'ko');

/** Lays `text` out at half a line height per character; "~" is a glyph that gave no character. */
const createRecognition = (text) => {
  const letters = [...text];
  const characters = letters
    .map((letter, index) => ({
      text: letter,
      confidence: 1,
      position: (index + 0.5) / letters.length,
    }))
    .filter((character) => character.text !== '~');
  return { region: { x: 0, y: 0, width: 10 * letters.length, height: 20, angle: 0 }, characters };
};

const correctText = (text) => {
  const { characters, region } = createRecognition(text);
  return joinCharacters(correctCharacters(characters, region));
};

const splitText = (text) =>
  splitIntoCells(createRecognition(text).characters).map((cell) =>
    cell.map(joinCharacters).join(' '),
  );

const mergeTexts = async (primaryText, secondaryText) => {
  const primary = createRecognition(primaryText);
  const merged = await mergeRecognitions(
    primary,
    createRecognition(secondaryText),
    KOREAN,
    async () => primary,
  );
  return joinCharacters(merged).replaceAll(' ', '');
};

test('separates neighbouring prices at their gap', () => {
  assert.equal(correctText('5,20~~8,10'), '5,20 8,10');
});

test('reads the letter O in a number as zero', () => {
  assert.equal(correctText('4.5O and 1OO'), '4.50 and 100');
});

test('keeps the letter O of a unit', () => {
  assert.equal(correctText('12Oz'), '12Oz');
});

test('restores the Thai tone mark before MO MA', () => {
  assert.equal(joinCharacters(correctThaiMarks(createRecognition('ตัมยำ').characters)), 'ต้มยำ');
});

test("prefers PP-OCR's number to Tesseract's", async () => {
  assert.equal(await mergeTexts('~~~60~~', '국수 600원'), '국수60원');
});

test('drops a number that only Tesseract returns', async () => {
  assert.equal(await mergeTexts('~~~~~', '국수 11'), '국수');
});

for (const [text, expected] of [
  ['Tea ..... 2.50', ['Tea', '2.50']],
  ['Tea - - - - 2.50', ['Tea', '2.50']],
  ['绿茶……8元', ['绿茶', '8元']],
  ['Signed on ___. Then', ['Signed on', '. Then']],
  ['.12.50', ['12.50']],
  ['Refund -7.25', ['Refund -7.25']],
  ['Extra sauce .50', ['Extra sauce .50']],
  ['Suppe 12.-', ['Suppe 12.-']],
]) {
  test(`splits "${text}" into ${expected.length} cell(s)`, () => {
    assert.deepEqual(splitText(text), expected);
  });
}

test('splitting keeps every letter and digit', () => {
  const getAlphanumerics = (text) => text.replace(/[^a-z\d]/gi, '');
  fc.assert(
    fc.property(
      fc.string(),
      (text) => getAlphanumerics(splitText(text).join('')) === getAlphanumerics(text),
    ),
    { seed: 1 },
  );
});
