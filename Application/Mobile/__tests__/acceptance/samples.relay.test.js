import { screen } from '@testing-library/react-native';
import sharp from 'sharp';
import { relaunchApp } from '../support/app';
import {
  importFiles,
  importText,
  launchWithConsent,
  readRows,
  waitForCapture,
  waitForCardScreen,
} from '../support/captureFlows';
import { device } from '../support/device';
import { getFixturePath, getSamplePath, writeInputFile } from '../support/samples';
import { press } from '../support/user';

const SLIDES = ['slide-1.jpg', 'slide-2.jpg', 'slide-3.jpg'];

test.each([
  ['Menu', 'Photos', ['menu.jpg'], 'dishes', { originalName: 'Caldo verde', price: '4.50' }],
  ['Document', 'Photos', ['bill.jpg'], 'keyDates', { date: '2027-01-29' }],
  ['Document', 'PDF', ['lease.pdf'], 'keyDates', { date: '2028-01-31' }],
  ['Study', 'Photos', SLIDES, 'flashcards', { front: expect.stringMatching(/anaphase/i) }],
  [
    'Study',
    'Audio file',
    ['lecture.m4a'],
    'flashcards',
    { front: expect.stringMatching(/evaporation/i) },
  ],
  ['Meeting', 'Audio file', ['meeting.m4a'], 'actionItems', { owner: 'David' }],
])('%s mode turns %s input %j into a ready card', async (mode, input, fileNames, table, item) => {
  const services = await launchWithConsent();

  await importFiles(mode, input, fileNames.map(getSamplePath));
  await waitForCardScreen();

  await waitForCapture(services, { status: 'ready' });
  expect(await readRows(services, table)).toContainEqual(expect.objectContaining(item));
});

test('a card made from pasted text is still there after a restart', async () => {
  await launchWithConsent();
  await importText('Meeting', 'Thanks for coming. Noor will order the name badges by Monday.');
  await waitForCardScreen();

  await relaunchApp();
  await press(/Ready/);

  expect(await screen.findByRole('checkbox', { name: /order the name badges/i })).toBeVisible();
});

const createBlankPhoto = async () => {
  const image = sharp({ create: { width: 800, height: 600, channels: 3, background: 'white' } });
  return writeInputFile('blank.jpg', await image.jpeg().toBuffer());
};

test.each([
  ['a blank photo', 'Photos', createBlankPhoto, /text/i],
  ['silence', 'Audio file', () => getFixturePath('silence.m4a'), /speech/i],
  [
    'a file that is not audio',
    'Audio file',
    () => writeInputFile('notes.mp3', 'Notes'),
    /not a recording/,
  ],
  ['German speech', 'Audio file', () => getFixturePath('german.ogg'), /Only English/],
  ['a corrupt PDF', 'PDF', () => writeInputFile('scan.pdf', '%PDF-1.7\nxref'), /damaged/i],
])(
  '%s fails with a reason and keeps its file',
  async (_name, input, createFile, expectedReason) => {
    const services = await launchWithConsent();

    await importFiles('Study', input, [await createFile()]);
    await waitForCardScreen();

    const { errorMessage } = await waitForCapture(services, { status: 'failed' });
    expect(errorMessage).toMatch(expectedReason);
    expect(screen.getByText(errorMessage, { exact: false })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
    expect(device.listDocuments()).toHaveLength(1);
  },
);
