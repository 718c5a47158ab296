import { getCard } from '../../tools/db/cardStore';
import { getUsage } from '../../tools/db/usageStore';
import { retryCapture } from '../../tools/queue/jobRequests';
import { getErrorMessage } from '../../tools/rules/errors';
import { device } from '../support/device';
import {
  advanceTime,
  captureAudio,
  capturePhoto,
  setOnline,
  settleQueue,
  setUpQueue,
} from './support/queueHarness';

const app = setUpQueue();

const getSettledCard = async (captureId) => {
  await settleQueue();
  return getCard(app.services, captureId);
};

const startJob = async (capture = capturePhoto) => {
  const captureId = await capture(app.services);
  await advanceTime(500);
  return captureId;
};

test.each(['no_text', 'internal_error', 'timeout'])(
  'the relay error %s fails the capture with its message and keeps the photo',
  async (code) => {
    app.relay.faults = [code];
    const card = await getSettledCard(await capturePhoto(app.services));

    expect(card).toMatchObject({ status: 'failed', errorMessage: `Relay message for ${code}` });
    expect(device.listDocuments()).toEqual(card.imagePaths);
  },
);

test('an unreadable result fails the capture and is refunded', async () => {
  app.relay.faults = ['malformedResult'];
  const card = await getSettledCard(await capturePhoto(app.services));

  expect(card.status).toBe('failed');
  expect(app.relay.charges.size).toBe(0);
  expect((await getUsage(app.services)).advancedUsed).toBe(0);
});

test('an overloaded relay is retried', async () => {
  app.relay.faults = Array(3).fill('overloaded');

  expect((await getSettledCard(await capturePhoto(app.services))).status).toBe('ready');
});

test('a retry waits for Retry-After', async () => {
  app.relay.faults = ['overloaded'];
  await capturePhoto(app.services);

  await advanceTime(999);
  expect(app.relay.listRequests('POST')).toHaveLength(1);
  await advanceTime(2);
  expect(app.relay.listRequests('POST')).toHaveLength(2);
});

test('a relay that stays overloaded fails the capture', async () => {
  app.relay.faults = Array(4).fill('overloaded');

  expect((await getSettledCard(await capturePhoto(app.services))).status).toBe('failed');
});

test('a lost response for the last action is recovered without a second upload', async () => {
  app.relay.spendActions(4);
  app.relay.faults = ['lostResponse'];

  expect((await getSettledCard(await capturePhoto(app.services))).status).toBe('ready');
  expect(app.relay.listRequests('POST')).toHaveLength(1);
});

test('losing the network gives pending, and the job resumes without a second upload', async () => {
  const captureId = await startJob();
  setOnline(false);
  expect((await getSettledCard(captureId)).status).toBe('pending');

  setOnline(true);
  expect((await getSettledCard(captureId)).status).toBe('ready');
  expect(app.relay.listRequests('POST')).toHaveLength(1);
});

test('a job resumes after a restart without a second upload', async () => {
  const captureId = await startJob(captureAudio);
  app.restart();

  expect((await getSettledCard(captureId)).status).toBe('ready');
  expect(app.relay.listRequests('POST /transcribe')).toHaveLength(1);
});

test('a job that failed on the relay while the app was offline is submitted again', async () => {
  app.relay.faults = ['internal_error'];
  const captureId = await startJob();
  setOnline(false);
  await settleQueue();
  setOnline(true);

  expect((await getSettledCard(captureId)).status).toBe('ready');
});

test('a capture found processing at an offline launch becomes pending', async () => {
  const captureId = await startJob();
  app.kill();
  setOnline(false);
  app.restart();

  expect((await getSettledCard(captureId)).status).toBe('pending');
});

test('Retry after failed structuring reuses the transcript', async () => {
  app.relay.faults = [undefined, 'internal_error'];
  const captureId = await captureAudio(app.services);
  expect((await getSettledCard(captureId)).status).toBe('failed');
  await retryCapture(app.services, { captureId });

  expect((await getSettledCard(captureId)).status).toBe('ready');
  expect(app.relay.listRequests('POST /transcribe')).toHaveLength(1);
});

describe('a relay that becomes unreachable while the phone is online', () => {
  const failJob = async (capture) => {
    const captureId = await startJob(capture);
    app.relay.isReachable = false;
    expect((await getSettledCard(captureId)).status).toBe('failed');
    app.relay.isReachable = true;
    return captureId;
  };

  test('refunds the action once it is reachable', async () => {
    await failJob(capturePhoto);
    await settleQueue();

    expect(app.relay.listRequests('DELETE /jobs/')).toHaveLength(1);
    expect(app.relay.charges.size).toBe(0);
  });

  test.each([
    ['POST /structure', capturePhoto],
    ['POST /transcribe', captureAudio],
  ])('does not receive %s again on Retry', async (route, capture) => {
    const captureId = await failJob(capture);
    await retryCapture(app.services, { captureId });

    expect((await getSettledCard(captureId)).status).toBe('ready');
    expect(app.relay.listRequests(route)).toHaveLength(1);
  });
});

test('a result that cannot be written is reported, then collected with no second charge', async () => {
  const captureId = await startJob();
  device.isDiskFull = true;
  await settleQueue();
  expect(app.errors.map(getErrorMessage)).toEqual([expect.stringContaining('out of storage')]);

  device.isDiskFull = false;
  app.enterForeground();
  expect((await getSettledCard(captureId)).status).toBe('ready');
  expect(app.relay.charges.size).toBe(1);
});

test('a missing photo fails the capture with a message that says so', async () => {
  setOnline(false);
  const captureId = await capturePhoto(app.services);
  await app.services.mediaFiles.remove(device.listDocuments()[0]);
  setOnline(true);

  expect((await getSettledCard(captureId)).errorMessage).toMatch('missing from this phone');
});
