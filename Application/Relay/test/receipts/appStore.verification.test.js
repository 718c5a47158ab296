import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTransaction } from '@pocketcue/dev/relay/sandboxStore.js';
import { createSigningChain } from '@pocketcue/dev/relay/signingChain.js';
import { APPLE_ROOT_FINGERPRINT, verifyAppStoreTransaction } from '../../receipts/appStore.js';
import { InvalidReceiptError } from '../../receipts/InvalidReceiptError.js';

const trustedChain = await createSigningChain();
const foreignChain = await createSigningChain();

const encodePart = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

const assertRejected = async (receipt, rootFingerprint = trustedChain.rootFingerprint) =>
  assert.rejects(verifyAppStoreTransaction(await receipt, rootFingerprint), InvalidReceiptError);

test('a transaction that chains to the pinned root gives its subscription', async () => {
  const transaction = createTransaction({ expiresAt: '2040-01-01T00:00:00Z' });
  const receipt = await trustedChain.signPayload(transaction);
  const subscription = await verifyAppStoreTransaction(receipt, trustedChain.rootFingerprint);
  assert.equal(subscription.storeId, transaction.originalTransactionId);
  assert.deepEqual(subscription.expiresAt, new Date('2040-01-01T00:00:00Z'));
});

test("a chain with a root other than Apple's is rejected", () =>
  assertRejected(trustedChain.signPayload(createTransaction()), APPLE_ROOT_FINGERPRINT));

for (const [index, name] of ['leaf', 'intermediate', 'root'].entries()) {
  test(`a foreign signature under the trusted ${name} certificate is rejected`, () => {
    const x5c = [...foreignChain.x5c.slice(0, index), ...trustedChain.x5c.slice(index)];
    return assertRejected(foreignChain.signPayload(createTransaction(), { x5c }));
  });
}

test('an unsigned transaction is rejected', () => {
  const header = encodePart({ alg: 'none', x5c: trustedChain.x5c });
  return assertRejected(`${header}.${encodePart(createTransaction())}.`);
});

test('an altered payload is rejected', async () => {
  const [header, , signature] = (await trustedChain.signPayload(createTransaction())).split('.');
  await assertRejected([header, encodePart(createTransaction()), signature].join('.'));
});

const INVALID_FIELDS = {
  'another app': { bundleId: 'com.example.other' },
  'another product': { productId: 'app.pocketcue.sticker' },
  'the Xcode environment': { environment: 'Xcode' },
  'no expiry': { expiresDate: undefined },
  'a date on which the certificates were not valid': { signedDate: Date.UTC(2001, 0) },
};

for (const [name, fields] of Object.entries(INVALID_FIELDS)) {
  test(`a transaction with ${name} is rejected`, () =>
    assertRejected(trustedChain.signPayload({ ...createTransaction(), ...fields })));
}

const CHAIN_DEFECTS = {
  'a leaf without the receipt-signing extension': { leaf: { extensionOid: null } },
  'an intermediate without the WWDR extension': { intermediate: { extensionOid: null } },
  'an intermediate that is no CA': { intermediate: { isAuthority: false } },
};

for (const [name, overrides] of Object.entries(CHAIN_DEFECTS)) {
  test(`${name} is rejected`, async () => {
    const chain = await createSigningChain(overrides);
    await assertRejected(chain.signPayload(createTransaction()), chain.rootFingerprint);
  });
}
