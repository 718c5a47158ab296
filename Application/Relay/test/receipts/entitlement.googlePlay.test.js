import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { SUBSCRIPTION_PRODUCT_IDS } from '@pocketcue/contract/products.js';
import { createClient } from '../support/createClient.js';
import { startGooglePlayMock } from '../support/startGooglePlayMock.js';
import { startTestRelay } from '../support/startTestRelay.js';

const [PRODUCT_ID] = SUBSCRIPTION_PRODUCT_IDS;
const PURCHASE_TIME = new Date('2031-03-01T00:00:00Z');
const EXPIRY_TIME = '2031-04-01T00:00:00.000Z';

let currentTime = PURCHASE_TIME;
const store = await startGooglePlayMock();
const relay = await startTestRelay({
  environment: { GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: store.serviceAccountFile },
  googlePlayUrl: store.url,
  getCurrentTime: () => currentTime,
});
after(() => Promise.all([relay.stop(), store.stop()]));
beforeEach(() => {
  currentTime = PURCHASE_TIME;
  store.state.failureStatus = null;
});

/** Adds or replaces a purchase in the mock store and returns its token. */
const savePurchase = ({ token = randomUUID(), state = 'ACTIVE', lineItem, ...fields } = {}) => {
  const autoRenewingPlan = { autoRenewEnabled: state !== 'CANCELED' };
  store.state.purchases.set(token, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    lineItems: [{ productId: PRODUCT_ID, expiryTime: EXPIRY_TIME, autoRenewingPlan, ...lineItem }],
    ...fields,
  });
  return token;
};

const sendToken = (token) => createClient(relay.url).postReceipt('android', token);
const isActive = async (token) => (await sendToken(token)).body.active;

const verifyBeforeOutage = async (purchase, outageTime) => {
  const token = savePurchase(purchase);
  await sendToken(token);
  currentTime = new Date(outageTime);
  store.state.failureStatus = 503;
  return token;
};

test('an active purchase gives its product and expiry', async () => {
  const { body } = await sendToken(savePurchase());
  assert.deepEqual(body, { active: true, productId: PRODUCT_ID, expiresAt: EXPIRY_TIME });
});

test('a new purchase is acknowledged', async () => {
  const token = savePurchase();
  await sendToken(token);
  assert.match(store.state.purchases.get(token).acknowledgementState, /_ACKNOWLEDGED$/);
});

const ENTITLEMENT_BY_STATE = {
  IN_GRACE_PERIOD: true,
  CANCELED: true,
  PENDING: false,
  ON_HOLD: false,
  PAUSED: false,
};

for (const [state, expected] of Object.entries(ENTITLEMENT_BY_STATE)) {
  test(`state ${state} before the expiry gives active: ${expected}`, async () => {
    assert.equal(await isActive(savePurchase({ state })), expected);
  });
}

test('a token that the store does not know gives nothing', async () => {
  assert.equal(await isActive(randomUUID()), false);
});

test('a purchase of another product gives nothing', async () => {
  assert.equal(await isActive(savePurchase({ lineItem: { productId: 'sticker' } })), false);
});

test('a token cannot change the path of the request', async () => {
  assert.equal(await isActive(`x/../${savePurchase()}`), false);
});

test('a renewal extends the subscription', async () => {
  const token = savePurchase();
  await sendToken(token);
  currentTime = new Date('2031-04-10T00:00:00Z');
  savePurchase({ token, lineItem: { expiryTime: '2031-05-01T00:00:00.123456Z' } });
  assert.equal(await isActive(token), true);
});

test('a revoked purchase ends the subscription', async () => {
  const token = savePurchase();
  await sendToken(token);
  assert.equal(await isActive(savePurchase({ token, state: 'EXPIRED' })), false);
});

test('linkedPurchaseToken retires the earlier purchase', async () => {
  const linkedPurchaseToken = savePurchase();
  await sendToken(savePurchase({ linkedPurchaseToken }));
  assert.equal(await isActive(linkedPurchaseToken), false);
});

test('an outage across the renewal date does not lock out a subscriber', async () => {
  assert.equal(await isActive(await verifyBeforeOutage({}, '2031-04-02T00:00:00Z')), true);
});

test('the grace period of an outage ends after three days', async () => {
  assert.equal(await isActive(await verifyBeforeOutage({}, '2031-04-05T00:00:00Z')), false);
});

test('an outage does not extend a cancelled subscription', async () => {
  const token = await verifyBeforeOutage({ state: 'CANCELED' }, '2031-04-02T00:00:00Z');
  assert.equal(await isActive(token), false);
});

test('a new token during an outage gives a 503', async () => {
  store.state.failureStatus = 500;
  assert.equal((await sendToken(savePurchase())).status, 503);
});
