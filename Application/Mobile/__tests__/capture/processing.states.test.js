import { screen, waitFor } from '@testing-library/react-native';
import { RESULTS } from '../data/support/results';
import { launchApp, relaunchApp } from '../support/app';
import {
  importFiles,
  importText,
  launchWithConsent,
  readRows,
  recordMeeting,
  startRecording,
  waitForCapture,
  waitForCardScreen,
} from '../support/captureFlows';
import { device } from '../support/device';
import { createQuotaResponse, createStructureResponse, listRequests } from '../support/relayStubs';
import { getSamplePath } from '../support/samples';
import { testRelay } from '../support/testRelay';
import { press } from '../support/user';

const BILL_TEXT = 'Amount due £48.20';

const stubJobProgress = (step, progress) => {
  for (const route of ['POST /structure', 'POST /transcribe', 'GET /jobs']) {
    testRelay.stub(route, { status: 202, body: { step, progress } });
  }
};

const findStep = (name, percent) =>
  screen.findByRole('progressbar', { name, value: { now: percent } });

const startImageJob = async () => {
  stubJobProgress('ocr', 0.4);
  const services = await launchWithConsent();
  await importFiles('Document', 'Photos', [getSamplePath('bill.jpg')]);
  await findStep('Reading image', 40);
  return services;
};

test("the steps follow the relay's progress", async () => {
  await startImageJob();
  stubJobProgress('structuring', 0.9);

  expect(await findStep('Structuring', 90)).toBeVisible();
  expect(screen.getByLabelText('Reading image')).toHaveAccessibilityValue({ text: 'Done' });
});

test('a recording shows the Transcribing step', async () => {
  stubJobProgress('transcription', 0.25);
  await launchWithConsent();
  await recordMeeting(5);

  expect(await findStep('Transcribing', 25)).toBeVisible();
});

test('Cancel keeps the capture and cancels its job on the relay', async () => {
  await startImageJob();
  await press('Cancel');

  expect(await screen.findByRole('button', { name: 'Paused' })).toBeVisible();
  await waitFor(() => expect(listRequests('DELETE /jobs/')).not.toHaveLength(0));
});

test('losing the network returns to the Library with the capture pending', async () => {
  const services = await startImageJob();
  await device.setOnline(false);

  expect(await screen.findByText('Will process when online')).toBeVisible();
  await waitForCapture(services, { status: 'pending' });
});

test('a job that was running when the app was killed completes without a second upload', async () => {
  await startImageJob();
  const services = await relaunchApp();
  testRelay.stub('GET /jobs', createStructureResponse(RESULTS.document));

  await waitForCapture(services, { status: 'ready' });
  expect(listRequests('POST /structure')).toHaveLength(1);
});

test('an upload that a kill interrupted is sent again at the next launch', async () => {
  testRelay.stub('POST /structure', createStructureResponse(RESULTS.document));
  testRelay.stubOnce('POST /structure', () => new Promise(() => {}));
  await launchWithConsent();
  await importText('Document', BILL_TEXT);
  await waitFor(() => expect(listRequests('POST /structure')).toHaveLength(1));

  await waitForCapture(await relaunchApp(), { status: 'ready' });
});

test('a dismissed Paywall can be opened again from the pending capture', async () => {
  testRelay.stub('POST /structure', createQuotaResponse());
  await launchWithConsent();
  await importText('Document', BILL_TEXT);
  await screen.findByRole('button', { name: 'Subscribe' });
  await press('Close');
  await press('See plans');

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeVisible();
});

test('the Paywall does not interrupt a recording', async () => {
  const services = await startImageJob();
  await press('Back to Library');
  await startRecording();
  testRelay.stub('GET /jobs', createQuotaResponse());
  await waitFor(async () => {
    const [imageCapture] = await readRows(services, 'captures');
    expect(imageCapture.status).toBe('pending');
  });

  await press('Discard');
  await device.answerAlert('Discard');
  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeVisible();
});

describe('the notice before the first upload', () => {
  let services;

  beforeEach(async () => {
    testRelay.stub('POST /structure', createStructureResponse(RESULTS.document));
    services = await launchApp();
    await importText('Document', BILL_TEXT);
    await screen.findByRole('heading', { name: 'Before you upload' });
  });

  test('declining uploads nothing and leaves the capture pending', async () => {
    await press('Not now');

    await screen.findByText('Nothing is uploaded until you agree.');
    await waitForCapture(services, { status: 'pending' });
    expect(listRequests('POST')).toEqual([]);
  });

  test('agreeing after declining processes the capture', async () => {
    await press('Not now');
    await press('See what is sent');
    await press('Agree and continue');

    await waitForCapture(services, { status: 'ready' });
  });

  test('it is not shown again once accepted', async () => {
    await press('Agree and continue');
    await waitForCardScreen();

    await relaunchApp();
    await importText('Document', BILL_TEXT);

    expect(await waitForCardScreen()).toBeVisible();
  });
});
