import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/app';
import { device } from '../support/device';
import { testRelay } from '../support/testRelay';
import { press } from '../support/user';

const PURCHASE = { platform: 'ios', receipt: 'signed-transaction' };
const OFFERS = [
  { productId: 'monthly', title: 'Monthly', period: 'month', price: '4,99 €' },
  { productId: 'yearly', title: 'Yearly', period: 'year', price: '39,99 €' },
];

const createBilling = (overrides) => ({
  status: async () => ({ isAvailable: true, offers: OFFERS, purchase: null }),
  purchase: jest.fn(async () => PURCHASE),
  restore: async () => PURCHASE,
  ...overrides,
});

const stubVerification = (active) =>
  testRelay.stub('POST /entitlement/verify', {
    body: { active, productId: 'yearly', expiresAt: '2099-01-01T00:00:00.000Z' },
  });

const openPaywall = async (billing) => {
  await launchApp(billing && { billing });
  await press('Settings');
  await press('Manage subscription');
};

test('a build without a store binding says that purchases are unavailable', async () => {
  await openPaywall();

  expect(await screen.findByText('Purchases are unavailable in this build.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

test("the renewal terms state the selected offer's price and period", async () => {
  await openPaywall(createBilling());
  await press('Yearly', { role: 'radio' });

  expect(screen.getByText(/^Renews at 39,99 € every year/)).toBeVisible();
});

test('Subscribe purchases the selected offer', async () => {
  const billing = createBilling();
  stubVerification(true);
  await openPaywall(billing);
  await press('Yearly', { role: 'radio' });
  await press('Subscribe');

  await screen.findByText('Pocketcue Unlimited is active');
  expect(billing.purchase).toHaveBeenCalledWith('yearly');
});

test('Restore activates an existing subscription and closes the Paywall', async () => {
  stubVerification(true);
  await openPaywall(createBilling());
  await press('Restore');

  await screen.findByText('Pocketcue Unlimited is active');
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('Restore says when the store account has no subscription', async () => {
  await openPaywall(createBilling({ restore: async () => null }));
  await press('Restore');

  expect(await screen.findByText(/^No active subscription was found/)).toBeVisible();
});

test('a receipt that the relay rejects is reported', async () => {
  stubVerification(false);
  await openPaywall(createBilling());
  await press('Subscribe');

  expect(await screen.findByRole('alert', { name: /couldn’t be confirmed/ })).toBeVisible();
});

test('a store failure is reported', async () => {
  await openPaywall(createBilling({ purchase: () => Promise.reject(new Error('Declined')) }));
  await press('Subscribe');

  expect(await screen.findByRole('alert', { name: /store couldn’t complete/ })).toBeVisible();
});

test('prices that failed to load can be loaded again', async () => {
  const billing = createBilling({ status: () => Promise.reject(new Error('Store unreachable')) });
  await openPaywall(billing);
  await screen.findByRole('alert', { name: /prices couldn’t be loaded/ });

  billing.status = createBilling().status;
  await press('Try again');

  expect(await screen.findByRole('radio', { name: 'Monthly' })).toBeChecked();
});

test('Subscribe is disabled while offline', async () => {
  await openPaywall(createBilling());
  await screen.findByRole('button', { name: 'Subscribe', disabled: false });
  await device.setOnline(false);

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

test.each([
  ['Privacy policy', 'How long it is kept'],
  ['Terms of use', 'Subscription'],
])('the Paywall links to the %s', async (title, expectedHeading) => {
  await openPaywall();
  await press(title);

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeVisible();
});
