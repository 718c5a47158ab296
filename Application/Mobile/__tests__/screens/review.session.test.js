import { screen, waitFor } from '@testing-library/react-native';
import { getCard } from '../../tools/db/cardStore';
import { device } from '../support/device';
import { press } from '../support/user';
import { openCard } from './support/launch';

const startReview = async () => {
  const context = await openCard({ type: 'study' });
  await press('Start review');
  await screen.findByRole('progressbar', { name: 'Card 1 of 2' });
  return context;
};

const gradeFlashcard = async (label) => {
  await press('Show answer');
  await press(label);
};

const waitForIntervals = ({ services, captureId }, expectedIntervals) =>
  waitFor(async () => {
    const { flashcards } = await getCard(services, captureId);
    expect(flashcards.map(({ intervalDays }) => intervalDays)).toEqual(expectedIntervals);
  });

test('a tap flips the flashcard from its front to its back', async () => {
  await startReview();
  expect(screen.queryByText('A fine-grained volcanic rock')).not.toBeOnTheScreen();

  await press('What is basalt?');

  expect(screen.getByText('A fine-grained volcanic rock')).toBeOnTheScreen();
});

test('the grade buttons show their intervals', async () => {
  await startReview();

  await press('Show answer');

  for (const name of ['Again, 1 day', 'Good, 3 days', 'Easy, 3 days']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

test('the summary counts each grade', async () => {
  await startReview();

  await gradeFlashcard('Again');
  await gradeFlashcard('Good');

  expect(screen.getByRole('heading', { name: '2 cards reviewed' })).toBeOnTheScreen();
  for (const label of ['1 Again', '1 Good', '0 Easy']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('Undo shows the flashcard again and restores its schedule', async () => {
  const context = await startReview();
  await gradeFlashcard('Good');
  await waitForIntervals(context, [3, 0]);

  await press('Undo last answer');

  expect(screen.getByRole('button', { name: 'What is basalt?' })).toBeOnTheScreen();
  await waitForIntervals(context, [0, 0]);
});

test('a flashcard whose grade cannot be written is shown again', async () => {
  await startReview();
  device.isDiskFull = true;

  await gradeFlashcard('Good');

  await waitFor(() => expect(device.alerts).toHaveLength(1));
  expect(await screen.findByRole('button', { name: 'What is basalt?' })).toBeOnTheScreen();
});
