import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { createOcrEngine } from '../../engines/ocr/createOcrEngine.js';
import { ENGLISH_MENU_ROWS, findLine, getTexts, readFixture, startEngine } from './support.js';

const engine = await startEngine(createOcrEngine);

const recognizeFixture = async (name, transform = (image) => image) => {
  const [page] = await engine.recognizePages([
    await transform(sharp(readFixture(name)))
      .jpeg()
      .toBuffer(),
  ]);
  return page;
};

const createShadow = () => ({
  input: Buffer.alloc(300 * 560 * 3, 70),
  raw: { width: 300, height: 560, channels: 3 },
  blend: 'multiply',
});

const TRANSFORMS = {
  'turned a quarter clockwise': (image) => image.rotate(90),
  'upside down': (image) => image.rotate(180),
  'turned a quarter counterclockwise': (image) => image.rotate(270),
  'tilted by 20 degrees': (image) => image.rotate(20, { background: 'gray' }),
  'tilted by 45 degrees': (image) => image.rotate(45, { background: 'gray' }),
  'in light text on a dark ground': (image) => image.negate({ alpha: false }),
  'under a shadow': (image) => image.composite([createShadow()]),
  'at low resolution': (image) => image.resize(300),
};

for (const [description, transform] of Object.entries(TRANSFORMS)) {
  test(`reads a page ${description} row by row`, async () => {
    const page = await recognizeFixture('english.png', transform);
    assert.deepEqual(getTexts(page), ENGLISH_MENU_ROWS.flat());
  });
}

test('levels the rows of a page in perspective', async () => {
  const page = await recognizeFixture('english-perspective.png');
  for (const row of ENGLISH_MENU_ROWS.slice(1)) {
    const [name, price] = row.map((text) => findLine(page, text).box);
    const offset = name.y + name.height / 2 - (price.y + price.height / 2);
    assert.ok(Math.abs(offset) < name.height / 3, `${row} is offset by ${offset} px`);
  }
});

test('follows the lines of a curled page', async () => {
  assert.deepEqual(getTexts(await recognizeFixture('curled.png')), [
    'The tenant shall pay the monthly rent on the first working day of each month',
    'and shall keep the garden, the stairs and the cellar clean during the whole term',
    'unless the landlord agrees in writing to another arrangement before that day',
  ]);
});

test('gives sourceBox in the frame of the uploaded image', async () => {
  const page = await recognizeFixture('english.png', (image) => image.rotate(180));
  assert.ok(findLine(page, 'Harbour Kitchen').sourceBox.y > 0.8);
});

test('applies the EXIF orientation to sourceBox', async () => {
  const page = await recognizeFixture('english.png', (image) =>
    image.rotate(270).withMetadata({ orientation: 6 }),
  );
  const { y, height } = findLine(page, 'Harbour Kitchen').sourceBox;
  assert.ok(y + height < 0.2);
});

test('gives each word its position in the line', async () => {
  const { words } = findLine(await recognizeFixture('english.png'), 'Roasted tomato soup');
  const errors = [50, 165, 267].map((expectedX, index) => Math.abs(words[index].x - expectedX));
  assert.ok(Math.max(...errors) < 12, `Errors of ${errors} px`);
});

test('measures wider strokes for bold text', async () => {
  const [bold, regular] = (await recognizeFixture('english.png')).lines.map(
    ({ strokeWidth, box }) => strokeWidth / box.height,
  );
  assert.ok(bold > regular);
});

test('gives the price after a dot leader its own line', async () => {
  const texts = getTexts(await recognizeFixture('leaders.png'));
  assert.deepEqual(
    texts.filter((text) => /\d/.test(text)),
    ENGLISH_MENU_ROWS.slice(1).map(([, price]) => price),
  );
});

for (const degrees of [0, 270]) {
  test(`reads vertical writing turned by ${degrees} degrees from top to bottom`, async () => {
    const page = await recognizeFixture('japanese-vertical.png', (image) => image.rotate(degrees));
    assert.equal(findLine(page, '天ぷらうどん').isVertical, true);
  });
}

test('keeps the prices of a vertical menu whole', async () => {
  const texts = getTexts(await recognizeFixture('chinese-vertical.png'));
  assert.deepEqual(texts.slice(-4), ['32元', '18元', '68元', '26元']);
});

test('does not take turned Chinese rows for vertical writing', async () => {
  const page = await recognizeFixture('chinese.png', (image) => image.rotate(90));
  assert.deepEqual(getTexts(page).slice(0, 3), ['江边小馆', '宫保鸡丁', '32元']);
});

test('reads a grid of spaced glyphs and tight prices by rows', async () => {
  const texts = getTexts(await recognizeFixture('chinese-spaced.png'));
  assert.deepEqual(texts.slice(0, 6), ['牛肉面', '16元', '炸酱面', '14元', '担担面', '12元']);
});
