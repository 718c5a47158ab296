import * as fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { createItem } from '../../tools/rules/items';
import { mergeItems, omitRemovedItems } from '../../tools/rules/mergeItems';

const buildItem = (listName, values, laterChanges) => ({
  ...createItem(listName, values, { id: randomUUID(), captureId: 'capture', now: new Date(0) }),
  ...laterChanges,
});

test.each([
  ['edited', 'keyFacts', { label: 'Total', value: '9' }, { label: 'Sum', isEdited: true }],
  ['completed', 'actionItems', { text: 'Call Ana' }, { done: true }],
  ['saved', 'dishes', { originalName: 'Pho', rank: 1 }, { savedToTrip: true }],
  ['reviewed', 'flashcards', { front: 'Q', back: 'A' }, { intervalDays: 1 }],
  ['reminded', 'keyDates', { label: 'Due', date: '2027-05-01' }, { reminderId: 'reminder' }],
])('an item that was %s is retained and not duplicated', (state, listName, values, changes) => {
  const item = buildItem(listName, values, changes);

  expect(mergeItems(listName, [item], [buildItem(listName, values)])).toEqual([item]);
});

test('an item is recognized despite different case, accents and details', () => {
  const task = buildItem('actionItems', { text: 'Call José.' }, { done: true });
  const generatedTask = buildItem('actionItems', { text: 'call Jose', owner: 'Ana' });

  expect(mergeItems('actionItems', [task], [generatedTask])).toEqual([task]);
});

test('of two dishes with one name, the retained one replaces its own counterpart', () => {
  const glass = buildItem('dishes', { originalName: 'Vinho', price: '4' });
  const bottle = { originalName: 'Vinho', price: '18' };
  const savedBottle = buildItem('dishes', bottle, { savedToTrip: true });

  const dishes = mergeItems('dishes', [savedBottle], [glass, buildItem('dishes', bottle)]);
  expect(dishes).toEqual([glass, savedBottle]);
});

test('a retained date does not hide another date with the same label', () => {
  const march = buildItem('keyDates', { label: 'Rent', date: '2027-03-01' }, { isEdited: true });
  const april = buildItem('keyDates', { label: 'Rent', date: '2027-04-01' });

  expect(mergeItems('keyDates', [march], [april])).toEqual([april, march]);
});

test('a saved dish takes its phrase from the corrected menu language', () => {
  const values = { originalName: 'Polvo', phrase: 'Quisiera polvo' };
  const dish = buildItem('dishes', values, { savedToTrip: true });
  const generatedDish = buildItem('dishes', { ...values, phrase: 'Queria polvo' });

  expect(mergeItems('dishes', [dish], [generatedDish])).toEqual([
    { ...dish, phrase: 'Queria polvo' },
  ]);
});

test('removing one of two identical items omits only one', () => {
  const buildTask = () => buildItem('actionItems', { text: 'Call Ana' });
  const lists = { existingItems: [buildTask()], removedItems: [buildTask()] };

  expect(omitRemovedItems([buildTask(), buildTask()], lists)).toHaveLength(1);
});

test('a removed fact does not hide one with the same label and another value', () => {
  const removedItems = [buildItem('keyFacts', { label: 'Total', value: '8' })];
  const fact = buildItem('keyFacts', { label: 'Total', value: '9' });

  expect(omitRemovedItems([fact], { existingItems: [], removedItems })).toEqual([fact]);
});

test('any merge retains exactly the saved dishes and gives unique ranks', () => {
  const valuesArbitrary = fc.record({
    originalName: fc.constantFrom('Pho', 'Bun', 'Nem'),
    price: fc.constantFrom('4', '5', null),
    rank: fc.constantFrom(1, 2, null),
  });
  const existingArbitrary = fc.array(
    fc.tuple(valuesArbitrary, fc.record({ savedToTrip: fc.boolean() })),
  );
  fc.assert(
    fc.property(existingArbitrary, fc.array(valuesArbitrary), (existing, generated) => {
      const dishes = existing.map(([values, changes]) => buildItem('dishes', values, changes));
      const merged = mergeItems(
        'dishes',
        dishes,
        generated.map((values) => buildItem('dishes', values)),
      );

      for (const { id, savedToTrip } of dishes) {
        expect(merged.filter((dish) => dish.id === id)).toHaveLength(savedToTrip ? 1 : 0);
      }
      const ranks = merged.flatMap(({ rank }) => rank ?? []);
      expect(new Set(ranks).size).toBe(ranks.length);
    }),
    { seed: 1 },
  );
});
