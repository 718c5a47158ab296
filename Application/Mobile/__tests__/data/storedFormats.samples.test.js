// Each directory under samples/ was written by the release of that name, from createSampleLibrary.
// The files are never regenerated: a later release must still open them.
import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getCard } from '../../tools/db/cardStore';
import { getSettings } from '../../tools/db/settingsStore';
import { getTrip } from '../../tools/db/tripStore';
import { getEntitlement, getUsage } from '../../tools/db/usageStore';
import { device } from '../support/device';
import { restoreBackupBytes } from './support/backupFiles';
import { createDataServices, searchLibrary, setCurrentTime } from './support/dataServices';

const SAMPLES_DIRECTORY = path.join(__dirname, 'samples');
const PREFERENCES = { reminderHour: 18, allergens: ['peanuts'], diets: ['noPork'] };

let services;

beforeEach(() => {
  setCurrentTime('2027-01-15T12:00:00Z');
  services = createDataServices();
});

const expectSampleLibrary = async () => {
  const findId = async (searchText) => (await searchLibrary(services, searchText))[0].id;
  const findCard = async (searchText) => getCard(services, await findId(searchText));

  expect(await getTrip(services, await findId('portugal'))).toMatchObject({
    meals: [{ price: '14.50', allergens: ['molluscs'] }],
    menus: [{ id: await findId('豆腐') }],
  });
  expect(await findCard('joining')).toMatchObject({
    title: 'Kick-off',
    actionItems: [{ done: false }, { done: true }],
    emailDraft: { subject: 'Next steps' },
  });
  expect(await findCard('basalt')).toMatchObject({
    flashcards: [{ intervalDays: 3, easeHundredths: 265 }, { intervalDays: 0 }],
    lastQuizSession: { score: 1 },
  });
  expect((await findCard('water')).keyDates).toMatchObject([
    { label: 'Pay the water bill', reminderAt: '2099-03-19T18:00:00.000Z' },
  ]);
};

describe.each(readdirSync(SAMPLES_DIRECTORY))('release %s', (release) => {
  const getSamplePath = (fileName) => path.join(SAMPLES_DIRECTORY, release, fileName);

  test('its database opens', async () => {
    copyFileSync(getSamplePath('pocketcue.db'), path.join(device.storageDirectory, 'pocketcue.db'));

    await expectSampleLibrary();
  });

  test('its settings, usage and entitlement open', async () => {
    const keyValues = JSON.parse(readFileSync(getSamplePath('asyncStorage.json'), 'utf8'));
    device.keyValues = new Map(Object.entries(keyValues));

    expect(await getSettings(services)).toMatchObject(PREFERENCES);
    expect((await getUsage(services)).advancedUsed).toBe(5);
    expect((await getEntitlement(services)).active).toBe(true);
  });

  test('its backup restores', async () => {
    await restoreBackupBytes(services, readFileSync(getSamplePath('backup.tar')));

    await expectSampleLibrary();
    expect(await getSettings(services)).toMatchObject(PREFERENCES);
    expect(device.listDocuments()).toHaveLength(3);
  });
});

test('a database from a newer release is rejected with a message', async () => {
  await services.database.execAsync('PRAGMA user_version = 999');

  await expect(searchLibrary(services, '')).rejects.toThrow('newer Pocketcue');
});
