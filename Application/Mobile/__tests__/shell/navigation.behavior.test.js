import { screen, waitFor } from '@testing-library/react-native';
import { seedCapture } from '../data/support/seedCapture';
import { createTestServices, killApp, launchApp } from '../support/app';
import { importText, launchWithConsent, startRecording } from '../support/captureFlows';
import { device } from '../support/device';
import { createQuotaResponse } from '../support/relayStubs';
import { testRelay } from '../support/testRelay';
import { press } from '../support/user';

const launchWithReminder = async () => {
  await seedCapture(createTestServices(), { type: 'document' });
  await launchApp();
  await press('Water bill');
  await press('Set reminder: Payment due');
  await waitFor(() => expect(device.notifications.size).toBe(1));
  await device.pressBack();
  const [identifier] = device.notifications.keys();
  return identifier;
};

test('the Needs Attention tab shows how many items are waiting', async () => {
  await seedCapture(createTestServices(), { type: 'meeting' });
  await launchApp();

  const expectedTab = { name: 'Needs Attention', value: { text: '2 waiting' } };
  expect(await screen.findByRole('tab', expectedTab)).toBeVisible();
});

test('tapping a reminder opens its card', async () => {
  await device.tapNotification(await launchWithReminder());

  expect(await screen.findByText('£48.20')).toBeVisible();
});

test('tapping a reminder opens its card when the app was not running', async () => {
  const identifier = await launchWithReminder();
  await killApp();
  await device.tapNotification(identifier);
  await launchApp();

  expect(await screen.findByText('£48.20')).toBeVisible();
});

test('a reminder tapped during a recording opens its card once the recording ends', async () => {
  const identifier = await launchWithReminder();
  await startRecording();
  await device.tapNotification(identifier);
  expect(await screen.findByText(/opens when you finish recording/)).toBeVisible();

  await press('Discard');
  await device.answerAlert('Discard');

  expect(await screen.findByText('£48.20')).toBeVisible();
});

test('the Paywall waits until an open sheet is closed', async () => {
  let sendResponse;
  const response = new Promise((resolve) => {
    sendResponse = resolve;
  });
  testRelay.stub('POST /structure', () => response);
  await launchWithConsent();
  await importText('Meeting', 'Noor will order the badges.');
  await press('Back to Library');
  await press('Settings');
  await press('Allergies and diet');

  sendResponse(createQuotaResponse());
  await screen.findByText('5 of 5 used this month', { includeHiddenElements: true });
  await press('Peanuts', { role: 'checkbox' });
  expect(screen.queryByText('No monthly limit')).not.toBeOnTheScreen();

  await press('Done');
  expect(await screen.findByText('No monthly limit')).toBeVisible();
});

test('the back button leaves the app only from the Library', async () => {
  await launchApp();
  await press('Needs Attention', { role: 'tab' });

  expect([await device.pressBack(), await device.pressBack()]).toEqual([true, false]);
});

describe('when a screen crashes', () => {
  let getUri;

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const services = createTestServices();
    await seedCapture(services, { type: 'meeting', audioPath: 'meeting.m4a' });
    getUri = jest.spyOn(services.mediaFiles, 'getUri').mockImplementation(() => {
      throw new Error('Rendering failed');
    });
    await launchApp({ mediaFiles: services.mediaFiles });
    await press('Launch planning');
    await screen.findByRole('heading', { name: 'This screen ran into a problem' });
  });

  afterEach(() => console.error.mockRestore());

  test('the other screens keep working', async () => {
    await device.pressBack();
    expect(await screen.findByRole('button', { name: 'Launch planning' })).toBeVisible();
  });

  test('Try again renders it anew', async () => {
    getUri.mockRestore();
    await press('Try again');
    expect(await screen.findByRole('checkbox', { name: 'Send the budget' })).toBeVisible();
  });
});
