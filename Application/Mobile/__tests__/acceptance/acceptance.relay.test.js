import { screen, waitFor } from '@testing-library/react-native';
import { DateTime } from 'luxon';
import { createReceiptIssuer, createSandboxBilling } from '../../../../dev/sandboxBilling';
import { getSettings } from '../../tools/db/settingsStore';
import { launchApp } from '../support/app';
import {
  ENGINE_WAIT,
  importFiles,
  importText,
  launchWithConsent,
  queueSamples,
  readRows,
  recordMeeting,
  selectMode,
  waitForCapture,
  waitForCardScreen,
} from '../support/captureFlows';
import { device } from '../support/device';
import { getSamplePath } from '../support/samples';
import { testRelay } from '../support/testRelay';
import { press, typeText } from '../support/user';

const BILL_TEXT = 'Harbour Water invoice\nAmount due: £48.20\nPayment due: 20 March 2099';

const captureLisbonMenu = async () => {
  const services = await launchApp();
  await selectMode('Menu');
  await press('Trip');
  await typeText('Trip name', 'Lisbon');
  await press('Create trip');
  await screen.findByRole('button', { name: 'Trip', value: { text: 'Lisbon' } });
  queueSamples('menu.jpg');
  await press('Camera');
  await press('Create card');
  await press('Agree and continue');
  await waitForCardScreen();
  return services;
};

const captureMeeting = async () => {
  const services = await launchWithConsent();
  await recordMeeting(60);
  await waitForCardScreen();
  return services;
};

const sendRelayRequest = async (services, path, json) => {
  const { installId } = await getSettings(services);
  const response = await fetch(`${testRelay.url}${path}`, {
    method: json ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json', 'X-Install-Id': installId },
    body: json && JSON.stringify({ installId, ...json }),
  });
  return response.json();
};

const captureAtLimit = async (serviceOverrides) => {
  const services = await launchWithConsent(serviceOverrides);
  const request = { type: 'document', language: 'en', transcript: BILL_TEXT };
  for (let actionCount = 0; actionCount < 5; actionCount += 1) {
    await sendRelayRequest(services, '/structure', request);
  }
  await importText('Document', BILL_TEXT);
  return services;
};

const openSettingsFromCard = async () => {
  await device.pressBack();
  await press('Settings');
};

test('acceptance 1: a fresh install has an empty Library and nothing that needs attention', async () => {
  await launchApp();
  expect(await screen.findByText('Capture your first photo or recording')).toBeVisible();

  await press('Needs Attention', { role: 'tab' });
  expect(await screen.findByText('All clear')).toBeVisible();
});

test('acceptance 2: a menu photo becomes ranked dishes with prices and allergens for one action', async () => {
  const services = await captureLisbonMenu();

  const dishes = await readRows(services, 'dishes');
  expect(dishes.find(({ originalName }) => originalName === 'Bacalhau à Brás')).toMatchObject({
    rank: expect.any(Number),
    price: '14.50',
    currency: 'EUR',
    allergens: expect.stringContaining('fish'),
  });
  const topDish = dishes.find(({ rank }) => rank === 1);
  expect(screen.getAllByRole('button', { name: /^Say it: / })[0]).toHaveAccessibleName(
    `Say it: ${topDish.originalName}`,
  );
  expect(screen.getByText(`${topDish.price} EUR`)).toBeVisible();
  expect(screen.getAllByText(/likely/i)).not.toHaveLength(0);

  await openSettingsFromCard();
  expect(await screen.findByText('1 of 5 used this month')).toBeVisible();
});

test('acceptance 3: a saved meal appears in its trip', async () => {
  const services = await captureLisbonMenu();
  const topDish = (await readRows(services, 'dishes')).find(({ rank }) => rank === 1);

  await press(`Save meal to trip: ${topDish.originalName}`);
  await device.pressBack();
  await press('Lisbon');

  expect(await screen.findByRole('button', { name: topDish.originalName })).toBeVisible();
});

test('acceptance 4: an offline capture is pending, and becomes ready by itself once online', async () => {
  const services = await launchWithConsent();
  await device.setOnline(false);

  await importFiles('Document', 'Photos', [getSamplePath('bill.jpg')]);
  expect(await screen.findByText('Will process when online')).toBeVisible();
  expect(await screen.findByRole('button', { name: 'Pending' })).toBeVisible();
  await waitForCapture(services, { status: 'pending' });

  await device.setOnline(true);
  expect(await screen.findByRole('button', { name: /Ready/ }, ENGINE_WAIT)).toBeVisible();
});

test('acceptance 5: a one-minute recording gives a transcript and tasks, and replays offline', async () => {
  await captureMeeting();

  expect(screen.getByRole('checkbox', { name: /press release/i })).toBeVisible();
  await press('Show transcript');
  expect(await screen.findByText(/good morning/i)).toBeVisible();

  await device.setOnline(false);
  await press('Play recording');
  await waitFor(() =>
    expect(device.players.at(-1)).toMatchObject({ playing: true, duration: expect.closeTo(60, 0) }),
  );
});

test('acceptance 6: an email draft can be edited and copied', async () => {
  await captureMeeting();

  await press('Email draft');
  expect(await screen.findByLabelText('Body', {}, ENGINE_WAIT)).toHaveDisplayValue(
    /press release/i,
  );
  expect(screen.getByLabelText('Subject')).toHaveDisplayValue(/\w/);
  await typeText('Subject', 'Launch tasks');
  await typeText('Body', 'Please send the budget.');
  await press('Copy');

  await waitFor(() => expect(device.clipboardText).toBe('Launch tasks\n\nPlease send the budget.'));
});

test('acceptance 7: grading a flashcard Good moves its due time by the computed interval', async () => {
  const services = await launchWithConsent();
  await importFiles('Study', 'Photos', [getSamplePath('slide-1.jpg')]);
  await waitForCardScreen();

  await press('Start review');
  await press('Show answer');
  await press(/^Good/);

  await waitFor(async () => {
    const gradedCards = (await readRows(services, 'flashcards')).filter((row) => row.intervalDays);
    // round(max(1, 0) × 2.5)
    expect(gradedCards).toMatchObject([{ intervalDays: 3 }]);
    expect(DateTime.fromISO(gradedCards[0].dueAt).diffNow().as('days')).toBeCloseTo(3, 1);
  });
});

test('acceptance 8: a date ten days ahead gets a reminder in nine days and is upcoming', async () => {
  const today = DateTime.now().setZone(device.locale.timeZone).setLocale('en').startOf('day');
  const dueDateText = today.plus({ days: 10 }).toFormat('d MMMM yyyy');
  await launchWithConsent();
  await importText('Document', BILL_TEXT.replace('20 March 2099', dueDateText));
  await waitForCardScreen();

  await press('Set reminder: Payment due');
  await waitFor(() => expect(device.notifications.size).toBe(1));
  const [{ trigger }] = device.notifications.values();
  expect(trigger.date).toEqual(today.plus({ days: 9 }).set({ hour: 9 }).toJSDate());

  await device.pressBack();
  await press('Needs Attention', { role: 'tab' });
  expect(await screen.findByRole('heading', { name: /^Upcoming dates/ })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Payment due' })).toBeVisible();
});

test('acceptance 9: at the limit the Paywall opens and the capture stays pending', async () => {
  const services = await captureAtLimit();

  expect(await screen.findByText('5 of 5 used this month')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeVisible();
  await waitForCapture(services, { status: 'pending' });
});

test('acceptance 10: a sandbox purchase processes the pending capture and shows Unlimited', async () => {
  const billing = createSandboxBilling({ issueReceipt: createReceiptIssuer(testRelay.url) });
  const services = await captureAtLimit({ billing });

  await press('Subscribe');
  await waitForCardScreen();
  await waitForCapture(services, { status: 'ready' });

  await openSettingsFromCard();
  expect(await screen.findByText('Unlimited')).toBeVisible();
});

test('acceptance 11: a malformed result fails with Retry and costs no action', async () => {
  const services = await launchWithConsent();
  // The real relay completes and charges the job; only its response is corrupted.
  testRelay.stub('POST /structure', async (request) => {
    if (!request.headers.prefer) return undefined;
    const { prefer, connection, ...headers } = request.headers;
    const response = await fetch(testRelay.url + request.url, {
      method: 'POST',
      headers,
      body: request.body,
    });
    return { body: { ...(await response.json()), resultJson: '{"keyFacts": [' } };
  });

  await importText('Document', BILL_TEXT);

  expect(await screen.findByRole('button', { name: 'Retry' }, ENGINE_WAIT)).toBeVisible();
  await waitForCapture(services, { status: 'failed' });
  await waitFor(async () =>
    expect(await sendRelayRequest(services, '/usage')).toMatchObject({ advancedUsed: 0 }),
  );
  await openSettingsFromCard();
  expect(await screen.findByText('0 of 5 used this month')).toBeVisible();
});

test('acceptance 12: deleting a meeting removes its card, items and audio file', async () => {
  const services = await captureMeeting();
  expect(await readRows(services, 'actionItems')).not.toHaveLength(0);
  expect(device.listDocuments()).toEqual([expect.stringMatching(/\.m4a$/)]);

  await press('More actions');
  await press('Delete', { role: 'menuitem' });
  await device.answerAlert('Delete');

  expect(await screen.findByText('Capture your first photo or recording')).toBeVisible();
  expect(await readRows(services, 'captures')).toEqual([]);
  expect(await readRows(services, 'actionItems')).toEqual([]);
  await waitFor(() => expect(device.listDocuments()).toEqual([]));
});
