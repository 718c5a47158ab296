import { screen } from '@testing-library/react-native';
import { RESULTS } from '../data/support/results';
import { press } from '../support/user';
import { openCard } from './support/launch';

const SECOND_QUESTION = {
  question: 'Which rock is volcanic?',
  options: ['Basalt', 'Chalk', 'Slate', 'Shale'],
  correctIndex: 0,
};

const startQuiz = async () => {
  const quizQuestions = [...RESULTS.study.quizQuestions, SECOND_QUESTION];
  await openCard({ type: 'study', result: { ...RESULTS.study, quizQuestions } });
  await press('Take quiz');
};

const selectAnswer = (name) => press(name, { role: 'radio' });

const answerOneOfTwoCorrectly = async () => {
  await selectAnswer('Marble');
  await press('Next question');
  await selectAnswer('Chalk');
  await press('See score');
};

test.each([
  ['Marble', 'Correct'],
  ['Granite', 'Not quite. The answer is B.'],
])('answering "%s" shows "%s" at once', async (answer, expectedFeedback) => {
  await startQuiz();

  await selectAnswer(answer);

  expect(screen.getByText(expectedFeedback)).toBeOnTheScreen();
});

test('an answer cannot be changed', async () => {
  await startQuiz();

  await selectAnswer('Granite');

  expect(screen.getByRole('radio', { name: 'Marble' })).toBeDisabled();
});

test('the score screen lists the missed questions', async () => {
  await startQuiz();

  await answerOneOfTwoCorrectly();

  expect(screen.getByRole('heading', { name: '1 of 2 correct' })).toBeOnTheScreen();
  expect(screen.getByText(SECOND_QUESTION.question)).toBeOnTheScreen();
});

test('the card shows the last score', async () => {
  await startQuiz();
  await answerOneOfTwoCorrectly();

  await press('Done');

  expect(await screen.findByText('Last score 1/2')).toBeOnTheScreen();
});

test('"Retake quiz" starts again without answers', async () => {
  await startQuiz();
  await answerOneOfTwoCorrectly();

  await press('Retake quiz');

  expect(screen.getByRole('progressbar', { name: 'Question 1 of 2' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { checked: true })).not.toBeOnTheScreen();
});
