import * as fc from 'fast-check';
import { createInitialSchedule, getReviewOutcomes } from '../../tools/rules/reviewSchedule';

const NOW = new Date('2027-03-10T12:00:00.000Z');

const applyGrades = (grades) =>
  grades.reduce((card, grade) => getReviewOutcomes(card, NOW)[grade], createInitialSchedule(NOW));

test('a new flashcard has interval 0 and is due now', () => {
  expect(applyGrades([])).toEqual({
    intervalDays: 0,
    easeHundredths: 250,
    dueAt: NOW.toISOString(),
  });
});

test.each([
  ['again', 1, 230, '2027-03-11'],
  ['good', 25, 250, '2027-04-04'],
  ['easy', 33, 265, '2027-04-12'],
])('%s after 10 days gives %i days and ease %i', (grade, intervalDays, easeHundredths, date) => {
  const outcomes = getReviewOutcomes({ intervalDays: 10, easeHundredths: 250 }, NOW);

  expect(outcomes[grade]).toEqual({ intervalDays, easeHundredths, dueAt: `${date}T12:00:00.000Z` });
});

test('ease accumulates no floating-point error', () => {
  expect(applyGrades(['again', 'easy', 'again', 'good', 'good']).intervalDays).toBe(5);
});

test('ease stops at 1.3', () => {
  expect(applyGrades(Array(10).fill('again')).easeHundredths).toBe(130);
});

test('the interval stops at 36,500 days', () => {
  expect(applyGrades(Array(30).fill('easy')).intervalDays).toBe(36_500);
});

test('a better grade never gives a shorter interval', () => {
  const gradesArbitrary = fc.array(fc.constantFrom('again', 'good', 'easy'), { maxLength: 40 });
  fc.assert(
    fc.property(gradesArbitrary, (grades) => {
      const { again, good, easy } = getReviewOutcomes(applyGrades(grades), NOW);
      return again.intervalDays <= good.intervalDays && good.intervalDays <= easy.intervalDays;
    }),
    { seed: 1 },
  );
});
