// The queue against the real relay and PostgreSQL, for the behavior that LedgerRelay models.
import { waitFor } from '@testing-library/react-native';
import { getCard } from '../../tools/db/cardStore';
import { cancelProcessing } from '../../tools/db/jobStore';
import { importCapture } from '../../tools/queue/importCapture';
import { requestEmailDraft } from '../../tools/queue/jobRequests';
import { getRelayContext } from '../../tools/queue/relayContext';
import { testRelay } from '../support/testRelay';
import { readTable } from './support/dataServices';
import { startProcess } from './support/queueHarness';
import { grantUploadConsent } from './support/seedCapture';

const MEETING = { type: 'meeting', text: 'Priya will send the budget to finance by Friday.' };

let appProcess;

beforeEach(async () => {
  appProcess = startProcess();
  await grantUploadConsent(appProcess.services);
});

afterEach(() => appProcess.kill());

const listRequests = (routePrefix) =>
  testRelay.requests.filter(({ route }) => route.startsWith(routePrefix));

const getSettledCard = async (captureId) => {
  await appProcess.enterForeground();
  return getCard(appProcess.services, captureId);
};

const getChargeCount = async () => {
  const { services } = appProcess;
  return (await services.relay.getUsage(await getRelayContext(services))).advancedUsed;
};

/** Returns the ID of a capture that the relay has charged for, while its poll hangs. */
const startUncollectedJob = async () => {
  testRelay.stubOnce('GET /jobs', () => new Promise(() => {}));
  const captureId = await importCapture(appProcess.services, MEETING);
  await waitFor(() => expect(listRequests('GET /jobs')).toHaveLength(1));
  await waitFor(async () => expect(await getChargeCount()).toBe(1), {
    interval: 500,
    timeout: 90_000,
  });
  return captureId;
};

test('a card and its email draft cost two actions and leave no job', async () => {
  const captureId = await importCapture(appProcess.services, MEETING);
  await getSettledCard(captureId);
  await requestEmailDraft(appProcess.services, { captureId });

  expect((await getSettledCard(captureId)).emailDraft.body).toMatch('budget');
  expect(await getChargeCount()).toBe(2);
  expect(await readTable(appProcess.services, 'jobs')).toEqual([]);
});

test('a restart collects the result with no second upload or charge', async () => {
  const captureId = await startUncollectedJob();
  appProcess.kill();
  appProcess = startProcess();

  expect((await getSettledCard(captureId)).status).toBe('ready');
  expect(listRequests('POST /structure')).toHaveLength(1);
  expect(await getChargeCount()).toBe(1);
});

test('Cancel refunds a result that was not collected', async () => {
  const captureId = await startUncollectedJob();
  await cancelProcessing(appProcess.services, { captureId });

  expect((await getSettledCard(captureId)).status).toBe('pending');
  expect(await getChargeCount()).toBe(0);
});

test('a response that cannot be read is refunded', async () => {
  const captureId = await startUncollectedJob();
  appProcess.kill();
  testRelay.stubOnce('GET /jobs', { body: '{"resultJson": ' });
  appProcess = startProcess();

  expect((await getSettledCard(captureId)).status).toBe('failed');
  expect(await getChargeCount()).toBe(0);
});
