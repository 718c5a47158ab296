import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildStudyCard } from '../../cards/study/buildStudyCard.js';
import { createPhotoInput, layOutSlide } from '../support/cardInputs.js';

const CLOUD_SLIDE = layOutSlide('Cloud types', '• Cirrus', '• Cumulus', '• Stratus');
const CLOUD_CARD = ['List: Cloud types', '• Cirrus\n• Cumulus\n• Stratus'];

const buildCards = (...photos) =>
  buildStudyCard(createPhotoInput(...photos)).flashcards.map(({ front, back }) => [front, back]);

test('makes one card of a heading and its short list', () => {
  assert.deepEqual(buildCards(CLOUD_SLIDE), [CLOUD_CARD]);
});

test('asks for a description when a list holds properties rather than members', () => {
  const [[front]] = buildCards(layOutSlide('Mosses', '• No true roots', '• Damp habitats'));
  assert.equal(front, 'Describe: Mosses');
});

test('keeps the order of numbered steps', () => {
  const [[, back]] = buildCards(
    layOutSlide('Stages of a frog', '1. Egg', '2. Tadpole', '3. Adult'),
  );
  assert.equal(back, '1. Egg\n2. Tadpole\n3. Adult');
});

test('gives a short label the context of its slide', () => {
  const cards = buildCards(
    layOutSlide(
      'Weather fronts',
      '• Cold',
      ' - Brings brief, heavy rain',
      '• Warm',
      ' - Brings steady drizzle',
    ),
  );
  assert.deepEqual(cards[1], ['Describe: Cold (Weather fronts)', 'Brings brief, heavy rain']);
});

const FUNCTION_FRONTS = {
  'Carburettor: supplies fuel to the engine': 'What does the carburettor do?',
  'Gills: absorb oxygen from water': 'What do gills do?',
  'Insulin: lowers blood sugar': 'What does insulin do?',
  'Archives: records of past decisions and events': 'Define: Archives',
};
for (const [line, expected] of Object.entries(FUNCTION_FRONTS)) {
  test(`asks "${expected}" of "${line}"`, () => {
    const [[front]] = buildCards(layOutSlide('Basics', `• ${line}`));
    assert.equal(front, expected);
  });
}

test('words the fronts of one list alike, however long each entry is', () => {
  const cards = buildCards(
    layOutSlide(
      'Coastline',
      '• Spit: a long ridge of sand joined to the land at one end',
      '• Cove: a small bay',
    ),
  );
  assert.deepEqual(
    cards.map(([front]) => front),
    ['Define: Spit', 'Define: Cove'],
  );
});

test('leaves numbering and generic words out of a heading', () => {
  assert.deepEqual(
    buildCards(layOutSlide('Lecture 4: CLOUD TYPES (cont.)', '• Cirrus', '• Cumulus', '• Stratus')),
    [CLOUD_CARD],
  );
});

test('asks a title that is a question', () => {
  assert.deepEqual(
    buildCards(layOutSlide('What is humidity?', '• The amount of water vapour in the air')),
    [['What is humidity?', 'The amount of water vapour in the air']],
  );
});

test('keeps only the complete version of a slide that builds up', () => {
  assert.deepEqual(buildCards(CLOUD_SLIDE.slice(0, -1), CLOUD_SLIDE), [CLOUD_CARD]);
});

const NOISE = {
  'a course code': [['GEO 204 Weather and Climate', 100, 640]],
  'a link': [['www.example.org/clouds', 100, 640]],
  'a credit': [['Source: national weather archive', 100, 640]],
  'a caption': [['Figure 2: Clouds are a sign of rising air', 100, 640]],
  'a question to the audience': [['• Which have you seen?', 100, 640]],
  'a repeated footer': [['Weather basics: a short course for pilots', 100, 1420, { height: 40 }]],
  'the branches of a flowchart': [
    ['Yes', 160, 640],
    ['No', 160, 740],
  ],
  'diagram labels': [
    ['Sun', 1300, 800],
    ['Sea level', 1600, 1100],
  ],
};
for (const [name, lines] of Object.entries(NOISE)) {
  test(`makes no card of ${name}`, () => {
    const slide = [...CLOUD_SLIDE, ...lines];
    assert.deepEqual(buildCards(slide, slide), [CLOUD_CARD]);
  });
}

test('takes only the title from a cover slide', () => {
  const cover = [
    ['Lecture 2: Weather', 500, 500, { height: 100 }],
    ['Ines Duarte', 700, 750],
    ['Northfield College', 620, 840],
  ];
  const { title, flashcards } = buildStudyCard(createPhotoInput(cover, CLOUD_SLIDE));
  assert.deepEqual([title, flashcards.length], ['Weather', 1]);
});

test('skips an agenda slide', () => {
  assert.deepEqual(buildCards(layOutSlide('Outline', '• Clouds', '• Winds'), CLOUD_SLIDE), [
    CLOUD_CARD,
  ]);
});

test('makes a card of each table row, using the column names', () => {
  const rows = [
    ['Planet', 'Moons', 'Surface'],
    ['Mars', '2', 'Rock'],
    ['Neptune', '16', 'Ice'],
  ];
  const table = rows.flatMap((cells, row) =>
    cells.map((text, column) => [text, 100 + 500 * column, 340 + 100 * row]),
  );
  assert.deepEqual(buildCards([...layOutSlide('The planets'), ...table])[0], [
    'Describe: Mars (Moons, Surface)',
    'Moons: 2; Surface: Rock',
  ]);
});

test('prompts in the language of the slides', () => {
  const [[front]] = buildCards(
    layOutSlide(
      'Les types de nuages dans le ciel',
      '• Les cirrus',
      '• Les cumulus',
      '• Les nuages de pluie',
    ),
  );
  assert.equal(front, 'Citer : Les types de nuages dans le ciel');
});

test('drops the misread lines of hasty handwriting', () => {
  const cards = buildCards([
    ['Friction: a force that opposes sliding motion', 100, 300, { confidence: 0.92 }],
    ['Inertla: tne tendeucy to kcep movlng along', 100, 600, { confidence: 0.85 }],
  ]);
  assert.deepEqual(cards, [['Define: Friction', 'A force that opposes sliding motion']]);
});

test('makes no card of a list whose heading is misread', () => {
  const lines = layOutSlide(
    'Main parts of a flowcr',
    '• Petal and sepal',
    '• Stamen and carpel',
  ).map(([text, x, y, options]) => [text, x, y, { ...options, confidence: 0.9 }]);
  assert.throws(() => buildCards(lines), { code: 'no_items' });
});

test('says so when handwriting is too hard to read', () => {
  const lines = [['Inertla: the tendeucy to kcep going along', 100, 600, { confidence: 0.85 }]];
  assert.throws(() => buildCards(lines), { code: 'no_items', message: /hard to read/ });
});

test('draws cards from the whole of a deck that has more facts than a set holds', () => {
  const slides = Array.from({ length: 80 }, (_, slide) =>
    layOutSlide(
      'Traffic rules',
      ...[1, 2, 3, 4].map(
        (rule) => `• Rule ${slide}-${rule}: keep ${4 * slide + rule} metres apart`,
      ),
    ),
  );
  const { flashcards } = buildStudyCard(createPhotoInput(...slides));
  const tenths = new Set(flashcards.map(({ source }) => Math.floor((source.page - 1) / 8)));
  assert.deepEqual([flashcards.length, tenths.size], [200, 10]);
});
