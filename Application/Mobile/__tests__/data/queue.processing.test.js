import { getCard, getSourceText } from '../../tools/db/cardStore';
import { deleteAllData, deleteCapture } from '../../tools/db/deletion';
import { cancelProcessing } from '../../tools/db/jobStore';
import { getSettings, resetSettings, updateSettings } from '../../tools/db/settingsStore';
import { getUsage } from '../../tools/db/usageStore';
import { importCapture } from '../../tools/queue/importCapture';
import { retryCapture } from '../../tools/queue/jobRequests';
import { useQueueStore } from '../../tools/queue/queueStore';
import { device } from '../support/device';
import { createPickedFile } from './support/dataServices';
import {
  advanceTime,
  captureAudio,
  capturePhoto,
  setOnline,
  settleQueue,
  setUpQueue,
} from './support/queueHarness';
import { TRANSCRIPTION } from './support/results';

const app = setUpQueue();

const encodeBase64 = (text) => Buffer.from(text).toString('base64');

test('a photo becomes a ready card and costs one action', async () => {
  const captureId = await capturePhoto(app.services);
  await settleQueue();

  const card = await getCard(app.services, captureId);
  expect(card).toMatchObject({ status: 'ready', keyFacts: [{ value: '£48.20' }] });
  expect(await getUsage(app.services)).toMatchObject({ advancedUsed: 1, limit: 5 });
});

test('the relay is told to forget a result once it is saved', async () => {
  await captureAudio(app.services);
  await settleQueue();

  expect(app.relay.submissionCount).toBe(2);
  expect(app.relay.jobs.size).toBe(0);
});

test('a request carries the content and locale, and no allergy profile', async () => {
  await updateSettings(app.services, { allergens: ['peanuts'], diets: ['vegan'] });
  await capturePhoto(app.services, { type: 'menu', sourceLanguage: 'pt' });
  await settleQueue();

  expect(app.relay.listRequests('POST /structure')[0].body).toEqual({
    installId: (await getSettings(app.services)).installId,
    type: 'menu',
    language: 'en',
    sourceLanguage: 'pt',
    region: 'US',
    capturedOn: '2027-03-10',
    images: [encodeBase64('photo')],
  });
});

test('capturedOn is the day of capture, not the day of processing', async () => {
  setOnline(false);
  await capturePhoto(app.services);
  jest.setSystemTime(new Date('2027-03-15T12:00:00Z'));
  setOnline(true);
  await settleQueue();

  expect(app.relay.listRequests('POST /structure')[0].body.capturedOn).toBe('2027-03-10');
});

test('audio is transcribed, and its transcript is structured', async () => {
  const captureId = await captureAudio(app.services);
  await settleQueue();

  const { transcript, segments } = TRANSCRIPTION;
  expect(app.relay.listRequests('POST /transcribe')[0].headers['Content-Type']).toBe('audio/mpeg');
  expect(app.relay.listRequests('POST /structure')[0].body.transcript).toBe(transcript);
  expect(await getSourceText(app.services, captureId)).toMatchObject({
    text: transcript,
    segments,
  });
});

test('pasted text is sent as a transcript with normalized line endings', async () => {
  await importCapture(app.services, { type: 'study', text: '\uFEFF Basalt\r\nMarble\r\n' });
  await settleQueue();

  expect(app.relay.listRequests('POST /structure')[0].body.transcript).toBe('Basalt\nMarble');
});

test('a PDF is sent as base64', async () => {
  const pdf = { uri: createPickedFile('%PDF'), name: 'lease.pdf', size: 4 };
  await importCapture(app.services, { type: 'document', pdf });
  await settleQueue();

  expect(app.relay.listRequests('POST /structure')[0].body.pdf).toBe(encodeBase64('%PDF'));
});

test('the progress of a running job is published, then cleared', async () => {
  const captureId = await capturePhoto(app.services);
  await advanceTime(500);
  expect(useQueueStore.getState().progressByCaptureId).toEqual({
    [captureId]: { step: 'structuring', progress: 0.5 },
  });

  await settleQueue();
  expect(useQueueStore.getState().progressByCaptureId).toEqual({});
});

test('captures made offline are processed oldest first once online', async () => {
  setOnline(false);
  for (const type of ['study', 'menu', 'document']) await capturePhoto(app.services, { type });
  setOnline(true);
  await settleQueue();

  const types = app.relay.listRequests('POST /structure').map(({ body }) => body.type);
  expect(types).toEqual(['study', 'menu', 'document']);
});

describe('cancellation', () => {
  let captureId;

  beforeEach(async () => {
    captureId = await capturePhoto(app.services);
    await advanceTime(500);
  });

  test('Cancel pauses the capture and refunds the action', async () => {
    await cancelProcessing(app.services, { captureId });
    await settleQueue();

    const card = await getCard(app.services, captureId);
    expect(card).toMatchObject({ status: 'pending', isPaused: true });
    expect(app.relay.listRequests('DELETE /jobs/')).toHaveLength(1);
    expect(app.relay.charges.size).toBe(0);
  });

  test('"Process now" resumes a paused capture', async () => {
    await cancelProcessing(app.services, { captureId });
    await retryCapture(app.services, { captureId });
    await settleQueue();

    expect((await getCard(app.services, captureId)).status).toBe('ready');
    expect(app.relay.charges.size).toBe(1);
  });

  test('deleting a capture that is processing leaves no row, file or job', async () => {
    await deleteCapture(app.services, { captureId });
    await settleQueue();

    expect(await getCard(app.services, captureId)).toBeNull();
    expect(device.listDocuments()).toEqual([]);
    expect(app.relay.jobs.size).toBe(0);
  });

  test('"Delete all data" while offline reaches the relay once online', async () => {
    setOnline(false);
    await deleteAllData(app.services);
    app.restart();
    setOnline(true);
    await settleQueue();

    expect(app.relay.requests.map(({ route }) => route)).toContain('DELETE /jobs');
    expect(app.relay.jobs.size).toBe(0);
  });
});

describe('upload consent', () => {
  test('the first capture requests the notice and uploads nothing', async () => {
    await resetSettings(app.services);
    await capturePhoto(app.services);
    await settleQueue();

    expect(useQueueStore.getState().requestedScreen).toBe('Consent');
    expect(app.relay.listRequests('POST')).toEqual([]);
  });

  test('after declining, a capture stays pending until consent is granted', async () => {
    await updateSettings(app.services, { uploadConsent: 'declined' });
    const captureId = await capturePhoto(app.services);
    await settleQueue();
    expect((await getCard(app.services, captureId)).status).toBe('pending');

    await updateSettings(app.services, { uploadConsent: 'granted' });
    await settleQueue();
    expect((await getCard(app.services, captureId)).status).toBe('ready');
  });

  test('after declining, only "Process now" requests the notice again', async () => {
    await updateSettings(app.services, { uploadConsent: 'declined' });
    const captureId = await capturePhoto(app.services);
    await settleQueue();
    expect(useQueueStore.getState().requestedScreen).toBeNull();

    await retryCapture(app.services, { captureId });
    expect(useQueueStore.getState().requestedScreen).toBe('Consent');
  });
});
