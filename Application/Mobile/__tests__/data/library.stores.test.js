import { getCard } from '../../tools/db/cardStore';
import { runInTransaction } from '../../tools/db/connection';
import { addItem, removeItem, updateItem } from '../../tools/db/itemStore';
import { listLibraryRows } from '../../tools/db/libraryStore';
import { updateRows } from '../../tools/db/rows';
import { deleteTrip, getTrip, saveMeal, updateTrip } from '../../tools/db/tripStore';
import { createDataServices, searchLibrary } from './support/dataServices';
import { RESULTS } from './support/results';
import { seedCapture, seedTrip } from './support/seedCapture';

let services;

beforeEach(() => {
  services = createDataServices();
});

describe('the Library', () => {
  beforeEach(async () => {
    const daysByType = { study: '03', menu: '01', document: '04', meeting: '02' };
    for (const [type, day] of Object.entries(daysByType)) {
      await seedCapture(services, { type, createdAt: `2020-01-${day}T00:00:00.000Z` });
    }
    await seedTrip(services, { name: 'Lisbon' });
  });

  test.each([
    ['all', ['trip', 'document', 'study', 'meeting', 'menu']],
    ['trips', ['trip', 'menu']],
    ['meetings', ['meeting']],
    ['study', ['study']],
    ['documents', ['document']],
  ])('filter %s lists %j', async (filter, expectedTypes) => {
    const rows = await searchLibrary(services, '', filter);

    expect(rows.map(({ type }) => type)).toEqual(expectedTypes);
  });

  test('is paged', async () => {
    const rows = await listLibraryRows(services, { filter: 'all', limit: 2, offset: 2 });

    expect(rows.map(({ type }) => type)).toEqual(['study', 'meeting']);
  });
});

test('a failed transaction is rolled back, and a concurrent read never sees it', async () => {
  const { id, title } = await seedCapture(services, { type: 'study' });
  const write = runInTransaction(services.database, async (transaction) => {
    await updateRows(transaction, 'captures', { id }, { title: 'Uncommitted' });
    await new Promise(setImmediate);
    throw new Error('Injected failure');
  });
  const read = getCard(services, id);

  await expect(write).rejects.toThrow('Injected failure');
  expect((await read).title).toBe(title);
});

test('invalid items are dropped and counted', async () => {
  const result = { ...RESULTS.document, keyDates: [{ label: 'Due', date: '2027-02-30' }] };

  const card = await seedCapture(services, { type: 'document', result });
  expect(card).toMatchObject({ keyDates: [], droppedItemCount: 1 });
});

test.each([
  ['menu', 'dishes', { originalName: 'Bifana' }],
  ['meeting', 'actionItems', { text: 'Order lanyards' }],
  ['study', 'flashcards', { front: 'Shale?', back: 'Compacted mud' }],
  ['study', 'quizQuestions', { question: 'Two?', options: ['1', '2', '3', '4'], correctIndex: 1 }],
  ['document', 'keyFacts', { label: 'Account', value: '0042' }],
  ['document', 'attentionItems', { text: 'Read the meter' }],
  ['document', 'keyDates', { label: 'Reading', date: '2027-05-01' }],
])('a %s card appends to %s with only the required fields', async (type, listName, values) => {
  const { id: captureId } = await seedCapture(services, { type });
  await addItem(services, { captureId, listName, values });

  expect((await getCard(services, captureId))[listName].at(-1)).toMatchObject(values);
});

const editFirstItem = async (type, listName, changes) => {
  const card = await seedCapture(services, { type });
  await updateItem(services, { listName, itemId: card[listName][0].id, changes });
  return (await getCard(services, card.id))[listName];
};

test('an invalid edit is rejected', async () => {
  await expect(editFirstItem('meeting', 'actionItems', { text: ' ' })).rejects.toThrow('empty');
});

test('editing a computed date removes the note on how it was computed', async () => {
  const [task] = await editFirstItem('meeting', 'actionItems', { dueDate: '2099-04-01' });

  expect(task).toMatchObject({ dueDate: '2099-04-01', computedFrom: null, isEdited: true });
});

test('a removed allergen is no longer listed as printed', async () => {
  const [dish] = await editFirstItem('menu', 'dishes', { allergens: ['fish'] });

  expect(dish).toMatchObject({ allergens: ['fish'], printedAllergens: [] });
});

test('editing a rank moves the dish', async () => {
  const dishes = await editFirstItem('menu', 'dishes', { rank: 2 });

  expect(dishes.map(({ rank, price }) => [rank, price])).toEqual([
    [1, '4.00'],
    [2, '14.50'],
    [null, '1.20'],
  ]);
});

describe('a trip with a saved meal', () => {
  let tripId;
  let menu;

  beforeEach(async () => {
    tripId = (await seedTrip(services, { name: 'Lisbon' })).id;
    const dishes = [{ ...RESULTS.menu.dishes[1], source: { quote: 'Caldo verde', page: 2 } }];
    const result = { ...RESULTS.menu, dishes };
    menu = await seedCapture(services, { type: 'menu', result, imagePaths: ['1.jpg', '2.jpg'] });
    await saveMeal(services, { itemId: menu.dishes[0].id, savedToTrip: true, tripId });
  });

  test('lists the meal with the photo of its page', async () => {
    expect((await getTrip(services, tripId)).meals).toMatchObject([
      { originalName: 'Caldo verde', price: '4.00', thumbnailPath: '2.jpg' },
    ]);
  });

  test('counts the meal in its Library row', async () => {
    expect(await searchLibrary(services, 'lisbon')).toMatchObject([{ mealCount: 1 }]);
  });

  test('leaves the menu and the meal when it is deleted', async () => {
    await deleteTrip(services, { tripId });

    const card = await getCard(services, menu.id);
    expect([card.tripId, card.dishes[0].savedToTrip]).toEqual([null, true]);
  });

  test('cannot end before it starts', async () => {
    await updateTrip(services, { tripId, changes: { startDate: '2027-05-02' } });

    const update = updateTrip(services, { tripId, changes: { endDate: '2027-05-01' } });
    await expect(update).rejects.toThrow('can’t end before it starts');
  });
});

test('removing a dish leaves no gap in the ranks', async () => {
  const { id, dishes } = await seedCapture(services, { type: 'menu' });
  await removeItem(services, { listName: 'dishes', itemId: dishes[0].id });

  expect((await getCard(services, id)).dishes.map(({ rank }) => rank)).toEqual([1, null]);
});
