import { screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import { getSettings } from '../../tools/db/settingsStore';
import { seedCapture } from '../data/support/seedCapture';
import { createTestServices } from '../support/app';
import { launchWithConsent, readRows } from '../support/captureFlows';
import { device } from '../support/device';
import { createUsage } from '../support/relayStubs';
import { writeInputFile } from '../support/samples';
import { testRelay } from '../support/testRelay';
import { press } from '../support/user';

const openSettings = async () => {
  const services = await launchWithConsent();
  await press('Settings');
  return services;
};

const openSettingsWithCapture = async () => {
  await seedCapture(createTestServices(), { type: 'document' });
  return openSettings();
};

const waitForSettings = (services, expectedSettings) =>
  waitFor(async () => expect(await getSettings(services)).toMatchObject(expectedSettings));

const deleteAllData = async () => {
  await press('Delete all data');
  await device.answerAlert('Delete all');
  await screen.findByText('All data deleted');
};

test("the usage meter mirrors the relay's count", async () => {
  testRelay.stub('GET /usage', { body: createUsage({ advancedUsed: 3 }) });
  await openSettings();

  const expectedMeter = { name: 'Free actions', value: { text: '3 of 5 used this month' } };
  expect(await screen.findByRole('progressbar', expectedMeter)).toBeVisible();
});

test("a subscriber manages the subscription in the platform's store", async () => {
  testRelay.stub('GET /usage', { body: createUsage({ unlimited: true }) });
  await openSettings();
  await screen.findByText('Unlimited');
  await press('Manage subscription');

  const expectedHost = Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com';
  expect(device.openedUrls).toEqual([expect.stringContaining(expectedHost)]);
});

test('the target language is saved', async () => {
  const services = await openSettings();
  await press('Translate menus into');
  await press('German', { role: 'radio' });

  await waitForSettings(services, { targetLanguage: 'de' });
});

test('the reminder time is saved', async () => {
  const services = await openSettings();
  await press('Reminder time');
  await press(/^(6:00\sPM|18:00)$/i, { role: 'radio' });

  await waitForSettings(services, { reminderHour: 18 });
});

test('allergies and diets are saved', async () => {
  const services = await openSettings();
  await press('Allergies and diet');
  await press('Peanuts', { role: 'checkbox' });
  await press('Vegan', { role: 'checkbox' });

  await waitForSettings(services, { allergens: ['peanuts'], diets: ['vegan'] });
});

test('upload consent can be withdrawn', async () => {
  const services = await openSettings();
  await press('Uploads for processing');
  await device.answerAlert('Turn off');

  await waitForSettings(services, { uploadConsent: 'declined' });
});

test("the whole library's dates can be shared as a calendar", async () => {
  await openSettingsWithCapture();
  await press('Export dates and tasks');

  await waitFor(() => expect(device.shares).toHaveLength(1));
  expect(readFileSync(fileURLToPath(device.shares[0].url), 'utf8')).toContain('Payment due');
});

test('Delete all data empties the library', async () => {
  await openSettingsWithCapture();
  await deleteAllData();
  await device.pressBack();

  expect(await screen.findByText('Capture your first photo or recording')).toBeVisible();
});

test('Delete all data says what it keeps, and can be cancelled', async () => {
  const services = await openSettingsWithCapture();
  await press('Delete all data');

  const { message } = await device.answerAlert('Cancel');
  expect(message).toContain('install ID, usage and subscription are kept');
  expect(await readRows(services, 'captures')).toHaveLength(1);
});

test('a shared backup restores the library after Delete all data', async () => {
  await openSettingsWithCapture();
  await press('Back up library');
  await waitFor(() => expect(device.shares).toHaveLength(1));
  const backup = readFileSync(fileURLToPath(device.shares[0].url));
  await deleteAllData();

  device.pickerResults.push([writeInputFile('backup.tar', backup)]);
  await press('Restore from backup');

  expect(await screen.findByText('Restored 1 capture')).toBeVisible();
});

test('a file that is not a backup is rejected with a reason', async () => {
  await openSettings();
  device.pickerResults.push([writeInputFile('notes.txt', 'Notes')]);
  await press('Restore from backup');

  expect((await device.answerAlert('OK')).message).toContain('backup');
});
