import { getSettings, updateSettings } from '../../tools/db/settingsStore';
import { device } from '../support/device';
import { createDataServices } from './support/dataServices';

let services;

beforeEach(() => {
  services = createDataServices();
});

test('concurrent first reads create one install ID', async () => {
  const [first, second] = await Promise.all([getSettings(services), getSettings(services)]);

  expect(first.installId).toBe(second.installId);
});

test('concurrent updates both apply', async () => {
  const changes = [{ reminderHour: 7 }, { diets: ['vegan'] }];
  await Promise.all(changes.map((change) => updateSettings(services, change)));

  expect(await getSettings(services)).toMatchObject({ reminderHour: 7, diets: ['vegan'] });
});

test('the target language follows the device until the user chooses one', async () => {
  device.locale.languageCode = 'de';
  expect((await getSettings(services)).targetLanguage).toBe('de');

  await updateSettings(services, { targetLanguage: 'en' });
  expect((await getSettings(services)).targetLanguage).toBe('en');
});

test('the target language is English when the device’s is not supported', async () => {
  device.locale.languageCode = 'is';

  expect((await getSettings(services)).targetLanguage).toBe('en');
});

test('one invalid stored value does not discard the others', async () => {
  const { installId } = await getSettings(services);
  const stored = { version: 1, installId, reminderHour: 99, allergens: ['milk'] };
  device.keyValues.set('pocketcue.settings', JSON.stringify(stored));

  expect(await getSettings(services)).toMatchObject({
    installId,
    reminderHour: 9,
    allergens: ['milk'],
  });
});
