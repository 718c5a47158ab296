import { screen } from '@testing-library/react-native';
import { RESULTS } from '../data/support/results';
import { device } from '../support/device';
import { testRelay } from '../support/testRelay';
import { press } from '../support/user';
import {
  createRecordedMeeting,
  listStructureRequests,
  openCard,
  storeSample,
  stubStructureResult,
} from './support/launch';

const openScannedBill = (fields) =>
  openCard({
    type: 'document',
    title: 'New bill',
    imagePaths: [storeSample('bill.jpg')],
    ...fields,
  });

const findHeading = (name) => screen.findByRole('heading', { name });

test('a failed capture shows its cause', async () => {
  await openScannedBill({ status: 'failed', errorMessage: 'The photo is too blurred to read.' });

  expect(screen.getByText('The photo is too blurred to read.')).toBeOnTheScreen();
});

test.each([
  ['Retry', { status: 'failed' }],
  ['Process now', { status: 'pending', isPaused: true }],
])('"%s" turns the capture into a card', async (buttonName, fields) => {
  stubStructureResult(RESULTS.document);
  await openScannedBill(fields);

  await press(buttonName);

  expect(await screen.findByRole('button', { name: 'Amount due' })).toBeOnTheScreen();
});

test('a failed menu can be retried in another language', async () => {
  stubStructureResult(RESULTS.menu);
  const imagePaths = [storeSample('menu.jpg')];
  await openCard({
    type: 'menu',
    title: 'Lunch',
    status: 'failed',
    sourceLanguage: 'th',
    imagePaths,
  });

  await press('Retry in another language');
  await press('Portuguese', { role: 'radio' });

  await screen.findByRole('button', { name: 'Say it: Caldo verde' });
  expect(listStructureRequests()).toMatchObject([{ sourceLanguage: 'pt' }]);
});

test('Cancel pauses a capture that is processing', async () => {
  testRelay.stub('POST /structure', () => new Promise(() => {}));
  await openScannedBill({ status: 'pending' });

  await press('Cancel');

  expect(await findHeading('Paused')).toBeOnTheScreen();
});

test('a pending capture says that it waits for the network', async () => {
  device.isOnline = false;

  await openScannedBill({ status: 'pending' });

  expect(await findHeading('Will process when online')).toBeOnTheScreen();
});

test('a pending capture says that it waits for consent', async () => {
  await openScannedBill({ status: 'pending', settings: { uploadConsent: 'declined' } });

  expect(await findHeading('Waiting for your permission')).toBeOnTheScreen();
});

test('the audio of a failed meeting plays', async () => {
  await openCard(createRecordedMeeting({ title: 'Stand-up', status: 'failed' }));

  await press('Play recording');

  expect(device.players.at(-1).playing).toBe(true);
});
