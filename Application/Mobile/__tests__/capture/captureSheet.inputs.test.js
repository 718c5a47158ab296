import { MAX_PDF_BYTES, MAX_TRANSCRIPT_LENGTH } from '@pocketcue/contract/limits.js';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchApp } from '../support/app';
import {
  importFiles,
  queueSamples,
  readRows,
  selectMode,
  waitForCapture,
} from '../support/captureFlows';
import { device } from '../support/device';
import { writeInputFile } from '../support/samples';
import { testRelay } from '../support/testRelay';
import { press, typeText } from '../support/user';

test.each([
  ['Menu', 0],
  ['Meeting', 2],
  ['Study', 2],
  ['Document', 0],
])('%s mode offers %i speech inputs', async (modeLabel, expectedCount) => {
  await launchApp();
  await selectMode(modeLabel);
  await screen.findByRole('button', { name: 'Camera' });

  expect(screen.queryAllByRole('button', { name: /^(Record|Audio file)$/ })).toHaveLength(
    expectedCount,
  );
});

test.each([
  ['Photos', 'Up to 10 images'],
  ['Record', 'Up to 120 min'],
  ['PDF', 'Up to 100 pages, 30 MB'],
  ['Audio file', 'Up to 120 min, 256 MB'],
  ['Paste text', 'Up to 300,000 characters'],
])('the %s input states its limit', async (name, text) => {
  await launchApp();
  await selectMode('Study');

  expect(await screen.findByRole('button', { name, value: { text } })).toBeVisible();
});

test("the relay's spoken languages are shown before recording", async () => {
  testRelay.stub('GET /health', {
    body: { status: 'ok', models: [], spokenLanguages: ['en', 'de'], targetLanguages: ['en'] },
  });
  await launchApp();
  await selectMode('Meeting');

  expect(await screen.findByText(/transcribed in English, German/)).toBeVisible();
});

test('Close dismisses the sheet', async () => {
  await launchApp();
  await selectMode('Menu');
  await press('Close');

  expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
});

if (Platform.OS === 'android') {
  test('the back button closes the sheet instead of leaving the app', async () => {
    await launchApp();
    await selectMode('Menu');

    expect(await device.pressBack()).toBe(true);
    expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
  });
}

test('the screen behind the sheet is hidden from screen readers', async () => {
  await launchApp();
  await press('New capture');

  expect(screen.queryByRole('tab', { name: 'Library' })).toBeNull();
});

test('a denied camera offers Photos instead', async () => {
  device.permissions.camera = 'denied';
  await launchApp();
  await selectMode('Document');
  await press('Camera');

  expect(await screen.findByText(/Choose from Photos instead/)).toBeVisible();
  expect(await screen.findByRole('button', { name: 'Photos', disabled: false })).toBeVisible();
});

describe('with the microphone denied', () => {
  beforeEach(async () => {
    device.permissions.microphone = 'denied';
    await launchApp();
    await selectMode('Meeting');
    await screen.findByText(/^Microphone access is off/);
  });

  test('Record is disabled', () => {
    expect(screen.getByRole('button', { name: 'Record' })).toBeDisabled();
  });

  test('the explanation links to the system settings', async () => {
    await press('Open Settings');
    expect(device.openedUrls).toEqual(['app-settings:']);
  });

  test('Record is enabled on returning with the permission granted', async () => {
    await device.setAppState('background');
    device.permissions.microphone = 'granted';
    await device.setAppState('active');

    expect(await screen.findByRole('button', { name: 'Record', disabled: false })).toBeVisible();
  });
});

test('a menu is captured with the chosen languages', async () => {
  const services = await launchApp();
  await selectMode('Menu');
  await press('Menu language');
  await press('Portuguese', { role: 'radio' });
  await press('Translate into');
  await press('German', { role: 'radio' });
  queueSamples('menu.jpg');
  await press('Photos');

  await waitForCapture(services, { isDraft: 0, sourceLanguage: 'pt', language: 'de' });
});

test('a PDF over the size limit is rejected with the limit', async () => {
  const services = await launchApp();
  const pdfPath = writeInputFile('large.pdf', Buffer.alloc(MAX_PDF_BYTES + 1));
  await importFiles('Document', 'PDF', [pdfPath]);

  expect((await device.answerAlert('OK')).message).toContain('30 MB');
  expect(await readRows(services, 'captures')).toEqual([]);
});

describe('pasted text', () => {
  beforeEach(async () => {
    await launchApp();
    await selectMode('Study');
    await press('Paste text');
  });

  test('Paste inserts the clipboard', async () => {
    device.clipboardText = 'Basalt: a volcanic rock';
    await press('Paste');

    await waitFor(() =>
      expect(screen.getByLabelText('Study text')).toHaveDisplayValue('Basalt: a volcanic rock'),
    );
  });

  test('white space cannot be submitted', async () => {
    await typeText('Study text', ' \n ');
    expect(screen.getByRole('button', { name: 'Create card' })).toBeDisabled();
  });

  test('text over the limit is rejected beside the field', async () => {
    await typeText('Study text', 'a'.repeat(MAX_TRANSCRIPT_LENGTH + 1));

    expect(screen.getByText(/^Too long: 300,001 of 300,000/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Create card' })).toBeDisabled();
  });

  test('the back button asks before discarding it', async () => {
    await typeText('Study text', 'Notes');
    await device.pressBack();
    await device.answerAlert('Keep');

    expect(screen.getByLabelText('Study text')).toHaveDisplayValue('Notes');
  });

  test('it stays in the field when saving fails', async () => {
    await typeText('Study text', 'Notes');
    device.isDiskFull = true;
    await press('Create card');

    expect((await device.answerAlert('OK')).message).toContain('out of storage');
    expect(screen.getByLabelText('Study text')).toHaveDisplayValue('Notes');
  });
});
