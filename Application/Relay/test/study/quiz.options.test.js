import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildStudyCard } from '../../cards/study/buildStudyCard.js';
import { createPhotoInput, createTextInput, layOutSlide } from '../support/cardInputs.js';

const GLOSSARY = {
  Bay: 'a broad inlet where the coast curves inward',
  Dune: 'a hill of sand built by wind',
  Delta: 'a fan of sediment at a river mouth',
  Lagoon: 'shallow water cut off by a reef',
  Plateau: 'a wide area of high flat land',
  Moraine: 'a ridge of debris left by ice',
  Peninsula: 'land with water on three sides',
  Escarpment: 'a long steep slope at a fault',
  Archipelago: 'a chain of islands in the sea',
  Watershed: 'the line that divides two drainage basins',
};
const GLOSSARY_LINES = Object.entries(GLOSSARY).map(([term, meaning]) => `${term}: ${meaning}`);

const buildQuestions = (...lines) => buildStudyCard(createTextInput(...lines)).quizQuestions;
const getAnswer = ({ options, correctIndex }) => options[correctIndex];

const glossaryQuestions = buildQuestions(...GLOSSARY_LINES);

test('marks the term that the question describes as correct', () => {
  assert.equal(glossaryQuestions.length, GLOSSARY_LINES.length);
  for (const question of glossaryQuestions) {
    assert.ok(question.question.toLowerCase().includes(GLOSSARY[getAnswer(question)]));
  }
});

test('offers four distinct terms of the source', () => {
  for (const { options } of glossaryQuestions) {
    assert.equal(new Set(options.filter((option) => option in GLOSSARY)).size, 4);
  }
});

test('quotes the source as the explanation', () => {
  assert.equal(glossaryQuestions[0].explanation, `“${GLOSSARY_LINES[0]}”`);
});

test('varies the position of the correct option', () => {
  assert.ok(new Set(glossaryQuestions.map(({ correctIndex }) => correctIndex)).size >= 3);
});

test('varies the rank by length of the correct option', () => {
  const ranks = glossaryQuestions.map(
    (question) =>
      question.options.filter(({ length }) => length > getAnswer(question).length).length,
  );
  assert.equal(new Set(ranks).size, 4);
});

test('gives the same quiz for the same source', () => {
  assert.deepEqual(buildQuestions(...GLOSSARY_LINES), glossaryQuestions);
});

test('offers only years for a year', () => {
  const questions = buildQuestions(
    ...GLOSSARY_LINES.slice(0, 5),
    'The Suez Canal was opened in 1869.',
  );
  assert.match(questions.at(-1).options.join(' '), /^18\d\d 18\d\d 18\d\d 18\d\d$/);
});

test('hides the answer where its definition repeats it', () => {
  const [{ question }] = buildQuestions(
    'Fjord: ice carves a fjord into a steep coast',
    ...GLOSSARY_LINES.slice(0, 5),
  );
  assert.match(question, /carves a _____ into/);
});

test('never offers a term together with a narrower form of it', () => {
  const questions = buildQuestions(
    'Coastal dune: a ridge that forms behind a beach',
    ...GLOSSARY_LINES.slice(0, 5),
  );
  assert.deepEqual(
    questions.filter(({ options }) => options.includes('Dune') && options.includes('Coastal dune')),
    [],
  );
});

test('never offers two formulas for one variable', () => {
  const questions = buildQuestions(
    'P = V × I',
    'Power P = W / t',
    'F = m × g',
    'Q = C × U',
    'E = h × f',
  );
  const powerOptions = questions[0].options.filter((option) => ['V × I', 'W / t'].includes(option));
  assert.deepEqual(powerOptions, ['V × I']);
});

test('offers exactly one member of the list that it asks about', () => {
  const metals = ['Iron', 'Copper', 'Zinc', 'Tin'];
  const input = createPhotoInput(
    layOutSlide('Common metals', ...metals.map((metal) => `• ${metal}`)),
    layOutSlide('Noble gases', '• Helium', '• Neon', '• Argon'),
  );
  const [question] = buildStudyCard(input).quizQuestions;
  assert.deepEqual(
    question.options.filter((option) => metals.includes(option)),
    [getAnswer(question)],
  );
});

test('finds wrong options in the text of a set with fewer than four answers', () => {
  assert.equal(buildQuestions(...GLOSSARY_LINES.slice(0, 3)).length, 3);
});
