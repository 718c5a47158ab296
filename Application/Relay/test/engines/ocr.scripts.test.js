import assert from 'node:assert/strict';
import { test } from 'node:test';
import { difference } from 'es-toolkit';
import sharp from 'sharp';
import { createOcrEngine } from '../../engines/ocr/createOcrEngine.js';
import { ENGLISH_MENU_ROWS, getTexts, readFixture, startEngine } from './support.js';

const engine = await startEngine(createOcrEngine);

const SUPPORTED_PAGES = [
  ['korean', 'ko', ['김치찌개', '해물파전 15,000원', '불고기 2인분', '8,500원']],
  ['thai', 'th', ['ข้าวเหนียวมะม่วง', 'ข้าวผัดปู 60 บาท', '150']],
  ['thai-english', 'th', ['ผัดไทยกุ้งสด Pad Thai', 'ต้มยำกุ้ง', 'Green curry with chicken and rice']],
  ['greek', 'el', ['Χωριάτικη σαλάτα', 'Γιαούρτι με μέλι', '7,50 €']],
  ['greek-english', 'el', ['ΧΩΡΙΑΤΙΚΗ ΣΑΛΑΤΑ / GREEK SALAD', 'ΤΖΑΤΖΙΚΙ']],
  ['vietnamese', 'vi', ['Gỏi cuốn tôm thịt', 'Cơm tấm sườn 60.000đ']],
  ['turkish', 'tr', ['Zeytinyağlı yaprak sarması', 'Mercimek çorbası ve ayran']],
];

for (const [name, language, expectedTexts] of SUPPORTED_PAGES) {
  test(`reads the ${name} page in its own script`, async () => {
    const [page] = await engine.recognizePages([readFixture(`${name}.png`)]);
    assert.equal(page.language, language);
    assert.deepEqual(difference(expectedTexts, getTexts(page)), [], getTexts(page).join('\n'));
  });
}

test('turns an upside-down Thai page upright', async () => {
  const image = await sharp(readFixture('thai.png')).rotate(180).toBuffer();
  const [page] = await engine.recognizePages([image]);
  assert.deepEqual(getTexts(page).slice(-2), ['ข้าวเหนียวมะม่วง', '90']);
});

test('takes sourceLanguage in place of the detected language', async () => {
  const [page] = await engine.recognizePages([readFixture('chinese.png')], {
    sourceLanguage: 'ja',
  });
  assert.equal(page.language, 'ja');
});

test('keeps Latin text when sourceLanguage names another script', async () => {
  const [page] = await engine.recognizePages([readFixture('english.png')], {
    sourceLanguage: 'th',
  });
  assert.ok(getTexts(page).includes('Grilled sea bass with fennel'));
});

test('keeps only the English of a page that is half in an unsupported script', async () => {
  const halves = [readFixture('hindi.png'), readFixture('english.png')];
  const [page] = await engine.recognizePages([
    await sharp(halves, { join: { across: 1 } })
      .png()
      .toBuffer(),
  ]);
  assert.deepEqual(
    getTexts(page).filter((text) => /\p{L}/u.test(text)),
    ENGLISH_MENU_ROWS.map(([name]) => name),
  );
});

for (const name of ['russian', 'russian-capitals', 'arabic', 'hebrew', 'hindi']) {
  test(`rejects the ${name} page as unsupported_language`, () =>
    assert.rejects(engine.recognizePages([readFixture(`${name}.png`)]), {
      code: 'unsupported_language',
    }));
}
