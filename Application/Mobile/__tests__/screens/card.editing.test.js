import { screen, waitFor } from '@testing-library/react-native';
import { getCard } from '../../tools/db/cardStore';
import { RESULTS } from '../data/support/results';
import { device } from '../support/device';
import { press, typeText } from '../support/user';
import { openCard } from './support/launch';
import { scrollToRow } from './support/scrolling';

const findItem = (name) => screen.findByRole('button', { name });

const saveEdit = async () => {
  await press('Save');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen());
};

const typeAmountDue = async (text) => {
  const context = await openCard({ type: 'document' });
  await press('Amount due');
  await typeText('Value', text);
  return context;
};

const readAmountDue = async ({ services, captureId }) =>
  (await getCard(services, captureId)).keyFacts[0].value;

test('a saved edit is shown and stored', async () => {
  const context = await typeAmountDue('£84.20');

  await saveEdit();

  expect(await findItem('£84.20')).toBeOnTheScreen();
  expect(await readAmountDue(context)).toBe('£84.20');
});

test('an invalid edit is rejected beside its field and the stored value stays', async () => {
  const context = await typeAmountDue('  ');

  await press('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('This can’t be empty.');
  expect(await readAmountDue(context)).toBe('£48.20');
});

test('Cancel restores the previous value', async () => {
  await typeAmountDue('£1');

  await press('Cancel');

  expect(await findItem('£48.20')).toBeOnTheScreen();
});

test('a failed write is reported and keeps the typed text', async () => {
  await typeAmountDue('£84.20');
  device.isDiskFull = true;

  await press('Save');

  await waitFor(() => expect(device.alerts).toHaveLength(1));
  expect(screen.getByLabelText('Value')).toHaveDisplayValue('£84.20');
});

test('editing another item saves the open edit first', async () => {
  const context = await typeAmountDue('£84.20');

  await press('Late payments incur a fee');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Late payments incur a fee');
  expect(await readAmountDue(context)).toBe('£84.20');
});

test('consecutive edits of different kinds of item do not share fields', async () => {
  const { services, captureId } = await typeAmountDue('£84.20');
  await press('Late payments incur a fee');

  await press('Information', { role: 'radio' });
  await saveEdit();

  expect((await getCard(services, captureId)).attentionItems[0].severity).toBe('info');
});

test('going back saves a valid edit', async () => {
  const context = await typeAmountDue('£84.20');

  await device.pressBack();

  await screen.findByRole('heading', { name: 'Library' });
  expect(await readAmountDue(context)).toBe('£84.20');
});

test('going back with an invalid edit stays on the card for "Keep editing"', async () => {
  await typeAmountDue('');

  await device.pressBack();
  await device.answerAlert('Keep editing');

  expect(screen.getByLabelText('Value')).toHaveDisplayValue('');
});

test('going back with an invalid edit leaves for "Discard edit"', async () => {
  const context = await typeAmountDue('');

  await device.pressBack();
  await device.answerAlert('Discard edit');

  await screen.findByRole('heading', { name: 'Library' });
  expect(await readAmountDue(context)).toBe('£48.20');
});

test('an edit whose row was unmounted by scrolling is saved from the header', async () => {
  const keyFacts = Array.from({ length: 120 }, (_, index) => ({
    label: `Fact ${index}`,
    value: 'Unchanged',
  }));
  const { services, captureId } = await openCard({
    type: 'document',
    result: { title: 'Lease', keyFacts },
  });
  await scrollToRow(0, 'Fact 25');
  await press('Fact 25');
  await typeText('Value', 'Edited');
  await scrollToRow(119, 'Fact 119');
  expect(screen.queryByLabelText('Value')).not.toBeOnTheScreen();

  await press('Finish editing');

  await screen.findByLabelText('More actions');
  expect((await getCard(services, captureId)).keyFacts[25].value).toBe('Edited');
});

test('an edit renders no other item again', async () => {
  await openCard({ type: 'menu' });
  const otherItemProps = screen.getByText('Bread').props;

  await press('Caldo verde');
  await typeText('Translation', 'Green soup');
  await saveEdit();
  await findItem('Green soup');

  expect(screen.getByText('Bread').props).toBe(otherItemProps);
});

test('a price and currency are normalized as typed', async () => {
  await openCard({ type: 'menu' });
  await press('Caldo verde');

  await typeText('Price', '5,50');
  await typeText('Currency', 'chf');
  await saveEdit();

  expect(await findItem('5.50 CHF')).toBeOnTheScreen();
});

test('an untouched price with three decimals survives an edit of another field', async () => {
  const dishes = [{ ...RESULTS.menu.dishes[1], price: '1.250', currency: null }];
  const { services, captureId } = await openCard({
    type: 'menu',
    result: { title: 'Café', dishes },
  });
  await press('Caldo verde');

  await typeText('Translation', 'Green soup');
  await saveEdit();

  expect((await getCard(services, captureId)).dishes[0].price).toBe('1.250');
});

test('allergens are edited with checkboxes', async () => {
  await openCard({ type: 'menu' });
  await press('Caldo verde');

  await press('Celery', { role: 'checkbox' });
  await saveEdit();

  expect(await findItem('Celery')).toHaveTextContent(/Caldo verde/);
});

test('a date is edited with the date picker', async () => {
  await openCard({ type: 'document' });
  await press('Payment due');

  await press('Date');
  await device.pickDate('2099-04-02');
  await saveEdit();

  expect(await findItem(/Apr 2, 2099/)).toBeOnTheScreen();
});

test('the options and the correct answer of a question are editable', async () => {
  const { services, captureId } = await openCard({ type: 'study' });
  await press('Questions', { role: 'radio' });
  await press('Which rock is metamorphosed limestone?');

  await typeText('Option D', 'Carrara marble');
  await press('D', { role: 'radio' });
  await saveEdit();

  expect((await getCard(services, captureId)).quizQuestions[0]).toMatchObject({
    options: ['Basalt', 'Marble', 'Granite', 'Carrara marble'],
    correctIndex: 3,
  });
});

test.each([
  ['menu', 'dish', 'dishes', { 'Name on the menu': 'Bifana' }],
  ['meeting', 'task', 'actionItems', { Task: 'Order chairs' }],
  ['study', 'flashcard', 'flashcards', { Front: 'What is slate?', Back: 'Metamorphosed shale' }],
  ['document', 'fact', 'keyFacts', { Label: 'Meter', Value: '4471' }],
  ['document', 'note', 'attentionItems', { Note: 'The reading is estimated' }],
])('a %s card adds a %s from its required fields', async (type, noun, listName, inputs) => {
  const { services, captureId } = await openCard({ type });
  const initialCount = (await getCard(services, captureId))[listName].length;

  await press(`Add ${noun}`);
  for (const [label, text] of Object.entries(inputs)) await typeText(label, text);
  await saveEdit();

  expect(await findItem(Object.values(inputs)[0])).toBeOnTheScreen();
  expect((await getCard(services, captureId))[listName]).toHaveLength(initialCount + 1);
});

test('going back from an untouched form for a new item asks nothing', async () => {
  await openCard({ type: 'meeting' });
  await press('Add task');
  await screen.findByLabelText('Task');

  await device.pressBack();

  await screen.findByRole('heading', { name: 'Library' });
  expect(device.alerts).toEqual([]);
});

test('an item is removed after confirmation', async () => {
  const { services, captureId } = await openCard({ type: 'document' });
  await press('Amount due');

  await press('Remove fact');
  await device.answerAlert('Remove');

  await waitFor(async () => expect((await getCard(services, captureId)).keyFacts).toEqual([]));
  await waitFor(() => expect(screen.queryByText('£48.20')).not.toBeOnTheScreen());
});
