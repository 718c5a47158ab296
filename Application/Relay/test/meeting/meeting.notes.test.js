import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildMeetingCard } from '../../cards/meeting/buildMeetingCard.js';
import { createPhotoInput, createTextInput, layOutSlide } from '../support/cardInputs.js';

const extractTasks = (input) =>
  buildMeetingCard(input).actionItems.map(({ text, owner, dueDate }) => [text, owner, dueDate]);
const extractTexts = (input) => extractTasks(input).map(([text]) => text);

for (const line of [
  '- Ines: order desks by Fri',
  '- Ines to order desks by Friday',
  '- Order desks (Ines) – due 5 March',
  '- Order desks - Ines - Fri',
  '- [ ] order desks @Ines by Friday',
  'TODO: order desks (Ines, Friday)',
]) {
  test(`reads the task, owner and deadline of "${line}"`, () => {
    assert.deepEqual(extractTasks(createTextInput('Office move', '', line)), [
      ['Order desks', 'Ines', '2027-03-05'],
    ]);
  });
}

for (const line of [
  '- [x] Order desks',
  '- Order desks - done',
  '- Order volumes are up',
  '- Test results look good',
  '- Review of the quarter',
]) {
  test(`makes no task of "${line}"`, () => {
    assert.deepEqual(extractTexts(createTextInput('Office move', '', line)), []);
  });
}

test('takes every item under a task heading and none under an agenda', () => {
  const input = createTextInput(
    'Agenda',
    '- Review the budget',
    '',
    'Next steps',
    '- Vendor shortlist',
  );
  assert.deepEqual(extractTexts(input), ['Vendor shortlist']);
});

test('finds an assignment that was noted under the agenda', () => {
  const input = createTextInput('Agenda', '- Review the budget', '  - Hugo to call the auditor');
  assert.deepEqual(extractTasks(input), [['Call the auditor', 'Hugo', null]]);
});

test('keeps a listed task of two sentences', () => {
  assert.deepEqual(extractTexts(createTextInput('To do', '- New chairs. Six of them')), [
    'New chairs. Six of them',
  ]);
});

test('gives the items under a name to that person', () => {
  assert.deepEqual(extractTasks(createTextInput('Actions:', 'Hugo:', '- Call the movers')), [
    ['Call the movers', 'Hugo', null],
  ]);
});

for (const [format, rows] of Object.entries({
  'tab-separated': ['Who\tWhat\tWhen', 'Hugo\tCustomer survey\t9 April'],
  Markdown: ['| Owner | Task | Due |', '|---|---|---|', '| Hugo | Customer survey | 9 April |'],
})) {
  test(`reads a ${format} table of tasks`, () => {
    assert.deepEqual(extractTasks(createTextInput(...rows)), [
      ['Customer survey', 'Hugo', '2027-04-09'],
    ]);
  });
}

test('leaves out the Done column of a photographed board', () => {
  const input = createPhotoInput([
    ['To do', 100, 300],
    ['Doing', 750, 300],
    ['Done', 1400, 300],
    ['Pricing page', 100, 400],
    ['Load tests', 750, 400],
    ['Send invoices', 1400, 400],
    ['Fix the export', 100, 500],
    ['Release notes', 750, 500],
    ['Book the venue', 1400, 500],
  ]);
  assert.deepEqual(extractTexts(input).sort(), [
    'Fix the export',
    'Load tests',
    'Pricing page',
    'Release notes',
  ]);
});

test('reads a whiteboard written in capitals', () => {
  const input = createPhotoInput(
    layOutSlide('OFFICE MOVE', 'BUDGET 12K', '→ BOOK MOVERS - SAM - FRI'),
  );
  assert.deepEqual(extractTasks(input), [['Book movers', 'Sam', '2027-03-05']]);
});

test('marks the place of a whiteboard task on its photo', () => {
  const input = createPhotoInput(
    layOutSlide('Ideas'),
    layOutSlide('Office move', '☐ Label the boxes'),
  );
  const [{ source }] = buildMeetingCard(input).actionItems;
  assert.deepEqual([source.page, source.box.y], [2, input.pages[1].lines[1].sourceBox.y]);
});

test('titles notes with their heading', () => {
  assert.equal(
    buildMeetingCard(createTextInput('Office move', '', '- Order desks')).title,
    'Office move',
  );
});

test('reads Spanish notes from their layout', () => {
  const input = createTextInput(
    'Reunión del equipo de ventas',
    '',
    'Tareas',
    '- Marta: enviar el presupuesto para el viernes',
    '',
    'Hecho',
    '- Reservar la sala',
  );
  assert.deepEqual(extractTasks(input), [['Enviar el presupuesto', 'Marta', '2027-03-05']]);
});
