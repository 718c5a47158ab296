import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { entitlementSchema } from '@pocketcue/contract/responses.js';
import { createTransaction } from '@pocketcue/dev/relay/sandboxStore.js';
import { createSigningChain } from '@pocketcue/dev/relay/signingChain.js';
import { createClient, spendActions } from '../support/createClient.js';
import { startTestRelay } from '../support/startTestRelay.js';

const DAY_MS = 86_400_000;

let currentTime = new Date();
const chain = await createSigningChain();
const relay = await startTestRelay({
  appStoreRootFingerprint: chain.rootFingerprint,
  getCurrentTime: () => currentTime,
});
after(relay.stop);
beforeEach(() => {
  currentTime = new Date();
});

const sendTransaction = async (client, transaction) => {
  const { body } = await client.postReceipt('ios', await chain.signPayload(transaction));
  return entitlementSchema.parse(body);
};

const createSubscriber = async () => {
  const client = createClient(relay.url);
  const transaction = createTransaction();
  assert.equal((await sendTransaction(client, transaction)).active, true);
  return { client, transaction };
};

const renewTransaction = (transaction) => ({
  ...transaction,
  purchaseDate: transaction.expiresDate,
  expiresDate: transaction.expiresDate + 30 * DAY_MS,
});

const revokeTransaction = (transaction) => ({
  ...transaction,
  signedDate: transaction.signedDate + 1000,
  revocationDate: transaction.signedDate + 1000,
});

const sendNotification = async (signingChain, transaction) => {
  const signedPayload = await signingChain.signPayload({
    notificationType: 'REFUND',
    signedDate: Date.now(),
    data: { signedTransactionInfo: await signingChain.signPayload(transaction) },
  });
  return createClient(relay.url).postJson('/app-store/notifications', { signedPayload });
};

const isUnlimited = async (client) => (await client.getUsage()).unlimited;

test('a purchase lifts the limit', async () => {
  const client = createClient(relay.url);
  await spendActions(client, 5);
  await sendTransaction(client, createTransaction());
  const { status, body } = await client.postStructure();
  assert.deepEqual([status, body.usage.unlimited], [200, true]);
});

test('the actions of a subscriber leave the free allowance untouched', async () => {
  const { client } = await createSubscriber();
  assert.equal((await client.postStructure()).body.usage.advancedUsed, 0);
});

test('a forged receipt gives nothing', async () => {
  const receipt = await (await createSigningChain()).signPayload(createTransaction());
  const { body } = await createClient(relay.url).postReceipt('ios', receipt);
  assert.deepEqual(body, { active: false, productId: null, expiresAt: null });
});

test('a subscription ends at its expiry', async () => {
  const { client, transaction } = await createSubscriber();
  currentTime = new Date(transaction.expiresDate);
  assert.equal(await isUnlimited(client), false);
});

test('a renewal extends an expired subscription', async () => {
  const { client, transaction } = await createSubscriber();
  currentTime = new Date(transaction.expiresDate + DAY_MS);
  assert.equal((await sendTransaction(client, renewTransaction(transaction))).active, true);
});

test('an earlier transaction that is signed again does not undo a renewal', async () => {
  const { client, transaction } = await createSubscriber();
  const expected = await sendTransaction(client, renewTransaction(transaction));
  const resigned = { ...transaction, signedDate: transaction.signedDate + DAY_MS };
  assert.deepEqual(await sendTransaction(client, resigned), expected);
});

test('the receipt from before a revocation does not undo it', async () => {
  const { client, transaction } = await createSubscriber();
  await sendTransaction(client, revokeTransaction(transaction));
  assert.equal((await sendTransaction(client, transaction)).active, false);
});

test('a purchase is restored on a new install and stays on the first', async () => {
  const { client, transaction } = await createSubscriber();
  assert.equal((await sendTransaction(createClient(relay.url), transaction)).active, true);
  assert.equal(await isUnlimited(client), true);
});

test('one subscription serves its ten most recent installs', async () => {
  const { client, transaction } = await createSubscriber();
  for (let index = 0; index < 10; index += 1) {
    await sendTransaction(createClient(relay.url), transaction);
  }
  assert.equal(await isUnlimited(client), false);
});

test('a refund notification revokes a subscription without the app', async () => {
  const { client, transaction } = await createSubscriber();
  await sendNotification(chain, revokeTransaction(transaction));
  assert.equal(await isUnlimited(client), false);
});

test('a forged notification changes nothing', async () => {
  const { client, transaction } = await createSubscriber();
  const response = await sendNotification(
    await createSigningChain(),
    revokeTransaction(transaction),
  );
  assert.deepEqual([response.status, await isUnlimited(client)], [400, true]);
});
