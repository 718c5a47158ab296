import { getCard } from '../../tools/db/cardStore';
import { getEntitlement, getUsage, saveEntitlement, saveUsage } from '../../tools/db/usageStore';
import { purchaseSubscription, restoreSubscription } from '../../tools/queue/allowance';
import { clearRequestedScreen, useQueueStore } from '../../tools/queue/queueStore';
import {
  advanceTime,
  captureAudio,
  capturePhoto,
  setOnline,
  settleQueue,
  setUpQueue,
} from './support/queueHarness';

const PURCHASE = { platform: 'ios', receipt: 'valid' };
const EXHAUSTED_USAGE = { periodMonth: '2027-03', advancedUsed: 5, limit: 5, unlimited: false };

const app = setUpQueue();

const getSettledStatus = async (captureId) => {
  await settleQueue();
  return (await getCard(app.services, captureId)).status;
};

describe('at the limit', () => {
  beforeEach(() => app.relay.spendActions(5));

  const createBlockedCapture = async () => {
    const captureId = await capturePhoto(app.services);
    expect(await getSettledStatus(captureId)).toBe('pending');
    return captureId;
  };

  test('the Paywall is requested and the mirror shows 5 of 5', async () => {
    await createBlockedCapture();

    expect(useQueueStore.getState().requestedScreen).toBe('Paywall');
    expect(await getUsage(app.services)).toEqual(EXHAUSTED_USAGE);
  });

  test('the queue stops at the first of several captures', async () => {
    setOnline(false);
    for (let index = 0; index < 3; index += 1) await capturePhoto(app.services);
    app.relay.requests = [];
    await saveUsage(app.services, EXHAUSTED_USAGE);
    setOnline(true);
    await settleQueue();

    // One request refreshes the mirror, and one precedes the first upload.
    expect(app.relay.listRequests('GET /usage')).toHaveLength(2);
    expect(app.relay.listRequests('POST')).toEqual([]);
  });

  test('returning to the foreground does not request the Paywall again', async () => {
    await createBlockedCapture();
    clearRequestedScreen();
    app.enterForeground();
    await settleQueue();

    expect(useQueueStore.getState().requestedScreen).toBeNull();
  });

  test('a new capture requests the Paywall again', async () => {
    await createBlockedCapture();
    clearRequestedScreen();
    await createBlockedCapture();

    expect(useQueueStore.getState().requestedScreen).toBe('Paywall');
  });

  test('audio is not uploaded', async () => {
    expect(await getSettledStatus(await captureAudio(app.services))).toBe('pending');
    expect(app.relay.listRequests('POST')).toEqual([]);
  });

  test.each([
    ['purchase', purchaseSubscription],
    ['restore', restoreSubscription],
  ])('a %s processes the pending capture', async (billingMethod, subscribe) => {
    const captureId = await createBlockedCapture();
    app.services.billing[billingMethod] = async () => PURCHASE;
    await subscribe(app.services, { productId: 'monthly' });

    expect(await getSettledStatus(captureId)).toBe('ready');
    expect((await getUsage(app.services)).unlimited).toBe(true);
  });

  test('a new month processes the pending capture on foreground', async () => {
    const captureId = await createBlockedCapture();
    jest.setSystemTime(new Date('2027-04-01T08:00:00Z'));
    app.enterForeground();

    expect(await getSettledStatus(captureId)).toBe('ready');
  });
});

test('a stale local 5 of 5 does not stop the request', async () => {
  await saveUsage(app.services, EXHAUSTED_USAGE);

  expect(await getSettledStatus(await capturePhoto(app.services))).toBe('ready');
});

test('the fifth action is collected after a restart, although usage is then 5 of 5', async () => {
  app.relay.spendActions(4);
  const captureId = await capturePhoto(app.services);
  await advanceTime(500);
  await saveUsage(app.services, EXHAUSTED_USAGE);
  app.kill();
  await settleQueue();
  app.restart();

  expect(await getSettledStatus(captureId)).toBe('ready');
});

test('the mirror resets at local midnight on the first, without the relay', async () => {
  await saveUsage(app.services, EXHAUSTED_USAGE);
  // Lisbon is at UTC+1.
  jest.setSystemTime(new Date('2027-03-31T23:00:00Z'));

  expect(await getUsage(app.services)).toMatchObject({ periodMonth: '2027-04', advancedUsed: 0 });
});

test('the current receipt is resent on foreground', async () => {
  app.services.billing.status = async () => ({ purchase: PURCHASE });
  await app.enterForeground();

  expect(app.relay.listRequests('POST /entitlement/verify')[0].body).toEqual(PURCHASE);
  expect((await getEntitlement(app.services)).active).toBe(true);
});

test('an unreachable relay leaves the stored entitlement active', async () => {
  await saveEntitlement(app.services, { active: true, productId: 'monthly', expiresAt: null });
  app.services.billing.status = async () => ({ purchase: PURCHASE });
  app.relay.isReachable = false;
  app.enterForeground();
  await settleQueue();

  expect((await getEntitlement(app.services)).active).toBe(true);
});

test('a cancelled purchase sends nothing', async () => {
  app.services.billing.purchase = async () => null;

  expect(await purchaseSubscription(app.services, { productId: 'monthly' })).toBeNull();
  expect(app.relay.listRequests('POST')).toEqual([]);
});
