import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RESULTS } from '../data/support/results';
import { device } from '../support/device';
import { press } from '../support/user';
import { createRecordedMeeting, openCard, stubStructureResult } from './support/launch';
import { createSegments, scrollThroughTranscript } from './support/transcript';

const getPlayer = () => device.players.at(-1);

test('completing a task renders no other task again', async () => {
  await openCard({ type: 'meeting' });
  const otherTaskProps = screen.getByText('Book the venue').props;

  await press('Send the budget', { role: 'checkbox' });
  await screen.findByRole('checkbox', { name: 'Send the budget', checked: true });

  expect(screen.getByText('Book the venue').props).toBe(otherTaskProps);
});

test('a computed due date shows what it was computed from', async () => {
  await openCard({ type: 'meeting' });

  expect(screen.getByRole('button', { name: 'Send the budget' })).toHaveTextContent(
    /Computed: .*by Friday/,
  );
});

test('a meeting without tasks says so', async () => {
  await openCard({ type: 'meeting', result: { title: 'Catch-up', actionItems: [] } });

  expect(screen.getByText(/^No tasks were found/)).toBeOnTheScreen();
});

test('the transcript collapses again', async () => {
  await openCard(createRecordedMeeting());
  await press('Show transcript');
  await screen.findByText('Thanks for joining.');

  await press('Hide transcript');

  expect(screen.queryByText('Thanks for joining.')).not.toBeOnTheScreen();
});

test('a transcript line plays the audio from its start', async () => {
  await openCard(createRecordedMeeting());
  await press('Show transcript');

  await press('Someone should book the venue.');

  await waitFor(() => expect(getPlayer()).toMatchObject({ currentTime: 9, playing: true }));
});

test('scrolling through a two-hour transcript mounts a bounded number of lines', async () => {
  const segments = createSegments(120);
  await openCard(createRecordedMeeting({ segments }));

  expect(await scrollThroughTranscript(segments)).toBeLessThan(150);
});

test('the seek bar moves the position when it is released', async () => {
  await openCard(createRecordedMeeting());
  const seekBar = screen.getByLabelText('Playback position');

  fireEvent(seekBar, 'slidingStart', 0);
  fireEvent(seekBar, 'valueChange', 20);
  expect(getPlayer().currentTime).toBe(0);
  fireEvent(seekBar, 'slidingComplete', 25);

  await waitFor(() => expect(getPlayer().currentTime).toBe(25));
});

test('Play restarts a recording that has ended', async () => {
  await openCard(createRecordedMeeting());
  fireEvent(screen.getByLabelText('Playback position'), 'slidingComplete', getPlayer().duration);

  await press('Play recording');

  await waitFor(() => expect(getPlayer()).toMatchObject({ currentTime: 0, playing: true }));
});

test('opening another screen pauses the playback', async () => {
  await openCard(createRecordedMeeting());
  const cardPlayer = getPlayer();
  await press('Play recording');

  await press('Show me where: Book the venue');

  await waitFor(() => expect(cardPlayer.playing).toBe(false));
});

test('an unreadable audio file is reported in place of the player', async () => {
  await openCard(createRecordedMeeting({ audioPath: 'missing.m4a' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/cannot play the audio/);
});

test('the cost of the email draft is stated until it is written', async () => {
  stubStructureResult(RESULTS.email);
  await openCard({ type: 'meeting' });
  await screen.findByText(/^Uses 1 free action/);

  await press('Email draft');
  await screen.findByLabelText('Subject');
  await device.pressBack();

  await screen.findByRole('button', { name: 'Email draft' });
  expect(screen.queryByText(/^Uses 1 free action/)).not.toBeOnTheScreen();
});
