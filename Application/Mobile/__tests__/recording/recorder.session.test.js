import { screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { relaunchApp } from '../support/app';
import {
  launchWithConsent,
  readRows,
  selectMode,
  startRecording,
  waitForCapture,
} from '../support/captureFlows';
import { device } from '../support/device';
import { readMp4Duration } from '../support/mp4';
import { press } from '../support/user';

const SAVED_CAPTURE = { isDraft: 0, status: 'pending' };

let services;

// Offline, so that a saved recording stays pending.
beforeEach(async () => {
  await device.setOnline(false);
  services = await launchWithConsent();
});

const findTimer = (text) => screen.findByRole('timer', { name: 'Recorded time', value: { text } });

const readAudioDuration = ({ audioPath }) =>
  readMp4Duration(readFileSync(path.join(device.documentDirectory, audioPath)));

test('the timer shows the recorded time', async () => {
  await startRecording();
  await device.feedMicrophone(65);
  expect(await findTimer('1:05')).toBeVisible();
});

test('the level meter follows the microphone', async () => {
  await startRecording();
  // -20 dB on a scale from -60 dB to 0 dB.
  const expectedMeter = { name: 'Microphone level', value: { now: 67 } };
  expect(await screen.findByRole('progressbar', expectedMeter)).toBeVisible();
});

test('the capture row exists before any audio is recorded', async () => {
  await startRecording();
  expect(await readRows(services, 'captures')).toMatchObject([
    { isDraft: 1, audioPath: device.listDocuments()[0] },
  ]);
});

test('Stop replaces the ADTS file with a seekable .m4a', async () => {
  await startRecording();
  await device.feedMicrophone(30);
  await press('Stop');

  const capture = await waitForCapture(services, { ...SAVED_CAPTURE, audioDurationSec: 30 });
  expect(readAudioDuration(capture)).toBeCloseTo(30, 0);
  await waitFor(() => expect(device.listDocuments()).toEqual([capture.audioPath]));
});

test('Stop releases the microphone and restores the playback audio mode', async () => {
  await startRecording();
  await device.feedMicrophone(5);
  await press('Stop');
  await waitForCapture(services, SAVED_CAPTURE);

  expect(device.recorder.isReleased).toBe(true);
  expect(device.audioMode).toEqual({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
});

test('nothing is recorded between Pause and Resume', async () => {
  await startRecording();
  await device.feedMicrophone(10);
  await press('Pause');
  await screen.findByRole('button', { name: 'Resume' });
  await device.feedMicrophone(20);
  await press('Resume');
  await screen.findByRole('button', { name: 'Pause' });
  await device.feedMicrophone(5);

  expect(await findTimer('0:15')).toBeVisible();
});

test('a recording stops and is saved at 120 minutes', async () => {
  await startRecording();
  await device.feedMicrophone(7199);
  await findTimer('1:59:59');
  await device.feedMicrophone(5);

  expect((await device.answerAlert('OK')).message).toContain('120-minute limit');
  const capture = await waitForCapture(services, { ...SAVED_CAPTURE, audioDurationSec: 7200 });
  expect(readAudioDuration(capture)).toBeLessThanOrEqual(7200);
});

test('time spent paused does not count toward the limit', async () => {
  await startRecording();
  await press('Pause');
  await screen.findByRole('button', { name: 'Resume' });
  await device.feedMicrophone(7000);
  await press('Resume');
  await screen.findByRole('button', { name: 'Pause' });
  await device.feedMicrophone(300);

  expect(await findTimer('5:00')).toBeVisible();
});

test('stopping before any audio arrives saves nothing and says so', async () => {
  await startRecording();
  await press('Stop');

  expect((await device.answerAlert('OK')).message).toContain('nothing was saved');
  expect(await readRows(services, 'captures')).toEqual([]);
  expect(device.listDocuments()).toEqual([]);
});

test('Discard deletes the row and the file after confirmation', async () => {
  await startRecording();
  await device.feedMicrophone(5);
  await press('Discard');
  await device.answerAlert('Discard');

  await screen.findByRole('tab', { name: 'Library' });
  await waitFor(() => expect(device.listDocuments()).toEqual([]));
  expect(await readRows(services, 'captures')).toEqual([]);
});

test('the back button keeps recording unless the user chooses to stop', async () => {
  await startRecording();
  await device.pressBack();
  await device.answerAlert('Keep recording');
  await device.feedMicrophone(5);

  expect(await findTimer('0:05')).toBeVisible();
});

test('leaving with the back button saves the recording', async () => {
  await startRecording();
  await device.feedMicrophone(5);
  await device.pressBack();
  await device.answerAlert('Stop and save');

  await waitForCapture(services, { ...SAVED_CAPTURE, audioDurationSec: 5 });
});

test('a recorder that cannot start can be retried', async () => {
  await selectMode('Meeting');
  device.isDiskFull = true;
  await press('Record');
  await screen.findByRole('heading', { name: 'Recording couldn’t start' });

  device.isDiskFull = false;
  await press('Try again');
  expect(await screen.findByRole('button', { name: 'Stop' })).toBeVisible();
});

describe('when the disk is full at Stop', () => {
  beforeEach(async () => {
    await startRecording();
    await device.feedMicrophone(20);
    device.isDiskFull = true;
    await press('Stop');
    await screen.findByText(/out of storage/);
    device.isDiskFull = false;
  });

  test('trying again saves the whole recording', async () => {
    await press('Try again');
    await waitForCapture(services, { ...SAVED_CAPTURE, audioDurationSec: 20 });
  });

  test('the next launch saves the whole recording', async () => {
    await waitForCapture(await relaunchApp(), { ...SAVED_CAPTURE, audioDurationSec: 20 });
  });
});

describe('after the app is killed while recording', () => {
  test('the partial recording is a capture whose audio plays', async () => {
    await startRecording();
    await device.feedMicrophone(42);
    await relaunchApp();

    expect(await screen.findByText('Your interrupted recording was saved')).toBeVisible();
    await press('Pending');
    await press('Play recording');
    const expectedPlayer = { playing: true, duration: expect.closeTo(42, 0) };
    await waitFor(() => expect(device.players.at(-1)).toMatchObject(expectedPlayer));
  });

  test('a recording without audio leaves nothing behind', async () => {
    await startRecording();
    services = await relaunchApp();

    await waitFor(() => expect(device.listDocuments()).toEqual([]));
    expect(await readRows(services, 'captures')).toEqual([]);
  });
});
