import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { InvalidResultError, validateResult } from '../results.js';

const createDish = (overrides) => ({
  rank: 1,
  originalName: 'Sopa',
  translatedName: 'Soup',
  phrase: 'Uma sopa, por favor.',
  reason: 'A local soup.',
  ...overrides,
});
const createQuestion = (overrides) => ({
  question: 'Which?',
  options: ['a', 'b', 'c', 'd'],
  correctIndex: 0,
  ...overrides,
});
const validateDishes = (dishes) => validateResult('menu', { dishes }).dishes;

test('drops a dish whose rank is a duplicate', () => {
  assert.deepEqual(
    validateDishes([createDish(), createDish({ originalName: 'Pão' })]).map(
      ({ originalName }) => originalName,
    ),
    ['Sopa'],
  );
});

test('keeps at most 30 ranked dishes', () => {
  assert.equal(
    validateDishes(Array.from({ length: 31 }, (_, index) => createDish({ rank: index + 1 })))
      .length,
    30,
  );
});

test('a price that is not a decimal string becomes null', () => {
  assert.equal(validateDishes([createDish({ price: 4.5 })])[0].price, null);
});

test('an unknown allergen does not discard the known ones', () => {
  assert.deepEqual(validateDishes([createDish({ allergens: ['garlic', 'milk'] })])[0].allergens, [
    'milk',
  ]);
});

for (const overrides of [{ options: ['a', 'b', 'c'] }, { correctIndex: 4 }]) {
  test(`drops and counts a question with ${JSON.stringify(overrides)}`, () => {
    const result = validateResult('study', {
      quizQuestions: [createQuestion(), createQuestion(overrides)],
    });
    assert.deepEqual([result.quizQuestions.length, result.droppedItemCount], [1, 1]);
  });
}

test('rejects a document whose only date does not exist', () => {
  assert.throws(
    () => validateResult('document', { keyDates: [{ label: 'Due', date: '2027-02-30' }] }),
    InvalidResultError,
  );
});

test('accepts a meeting without tasks', () => {
  assert.deepEqual(validateResult('meeting', { actionItems: [] }).actionItems, []);
});

test('rejects a meeting whose tasks are all invalid', () => {
  assert.throws(
    () => validateResult('meeting', { actionItems: [{ text: '' }] }),
    InvalidResultError,
  );
});

test('rejects arbitrary JSON with InvalidResultError', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('menu', 'meeting', 'study', 'document', 'email'),
      fc.jsonValue(),
      (type, input) => {
        assert.throws(() => validateResult(type, input), InvalidResultError);
      },
    ),
    { seed: 1 },
  );
});

test('validation is idempotent', () => {
  const dishes = fc.array(
    fc.record({ rank: fc.integer({ min: -1, max: 5 }), price: fc.jsonValue() }).map(createDish),
  );
  fc.assert(
    fc.property(dishes, (otherDishes) => {
      const result = validateResult('menu', { dishes: [createDish(), ...otherDishes] });
      assert.deepEqual(validateResult('menu', result), result);
    }),
    { seed: 1 },
  );
});
