import {
  MAX_AUDIO_BYTES,
  MAX_PDF_BYTES,
  MAX_TRANSCRIPT_LENGTH,
} from '@pocketcue/contract/limits.js';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getCard } from '../../tools/db/cardStore';
import { deleteAllData, deleteCapture } from '../../tools/db/deletion';
import { deleteOrphanedFiles } from '../../tools/db/fileDeletionStore';
import { getSettings, updateSettings } from '../../tools/db/settingsStore';
import { getUsage, saveUsage } from '../../tools/db/usageStore';
import {
  addDraftImages,
  createDraft,
  listDrafts,
  removeDraftImage,
  submitDraft,
} from '../../tools/queue/drafts';
import { importCapture } from '../../tools/queue/importCapture';
import { device } from '../support/device';
import { closeDatabases } from '../support/fakes/sqlite';
import {
  createDataServices,
  createPickedFile,
  readDocument,
  readTable,
  searchLibrary,
  writeDocument,
} from './support/dataServices';
import { capturePhoto } from './support/queueHarness';
import { TRANSCRIPTION } from './support/results';
import { seedCapture, seedTrip } from './support/seedCapture';

let services;

beforeEach(() => {
  services = createDataServices();
});

const seedRecordedMeeting = () => {
  const audioPath = 'Audio/recording.m4a';
  writeDocument(audioPath, 'audio');
  return seedCapture(services, { type: 'meeting', audioPath, segments: TRANSCRIPTION.segments });
};

const addImagesToNewDraft = async (uris) =>
  addDraftImages(
    services,
    await createDraft(services, { type: 'menu', inputKind: 'images' }),
    uris,
  );

test('photos move from the cache to relative paths, in page order', async () => {
  const imagePaths = await addImagesToNewDraft(['first', 'second'].map(createPickedFile));

  expect(imagePaths.map((imagePath) => readDocument(imagePath))).toEqual(['first', 'second']);
  expect(readdirSync(device.cacheDirectory)).toEqual([]);
});

test.each([
  [{ pdf: { size: MAX_PDF_BYTES + 1 } }, 'A PDF can be at most'],
  [{ audio: { size: MAX_AUDIO_BYTES + 1 } }, 'An audio file can be at most'],
  [{ audio: { size: 0 } }, 'empty'],
  [{ text: 'x'.repeat(MAX_TRANSCRIPT_LENGTH + 1) }, 'characters long'],
  [{ text: ' \r\n' }, 'no text'],
])('input outside the limits is rejected with the reason (%#)', async (input, message) => {
  await expect(importCapture(services, { type: 'study', ...input })).rejects.toThrow(message);
});

test('an eleventh photo is rejected with the reason', async () => {
  const imageUris = Array(11).fill('photo').map(createPickedFile);

  await expect(addImagesToNewDraft(imageUris)).rejects.toThrow('at most 10 photos');
});

test('an import that fails part-way leaves no page and no file', async () => {
  const imageUris = [createPickedFile('first'), `${createPickedFile('second')}.missing`];
  await expect(addImagesToNewDraft(imageUris)).rejects.toThrow();

  expect(await readTable(services, 'captures')).toMatchObject([{ imagePaths: [] }]);
  expect(device.listDocuments()).toEqual([]);
});

describe('a camera draft', () => {
  let captureId;
  let imagePaths;

  beforeEach(async () => {
    captureId = await createDraft(services, { type: 'menu', inputKind: 'images' });
    imagePaths = await addDraftImages(services, captureId, ['1', '2'].map(createPickedFile));
  });

  test('survives a restart with its pages', async () => {
    closeDatabases();

    expect(await listDrafts(createDataServices())).toMatchObject([{ type: 'menu', imagePaths }]);
  });

  test('enters the Library only when submitted', async () => {
    expect(await searchLibrary(services, '')).toEqual([]);

    await submitDraft(services, captureId);
    expect(await searchLibrary(services, '')).toMatchObject([{ id: captureId, status: 'pending' }]);
  });

  test('deletes the file of a removed page', async () => {
    await removeDraftImage(services, captureId, imagePaths[0]);

    expect(device.listDocuments()).toEqual([imagePaths[1]]);
  });
});

test.each(['Audio/recording.m4a', 'Audio/recording.aac'])(
  'submitting a recording as %s leaves only that file',
  async (audioPath) => {
    const draft = { type: 'meeting', inputKind: 'recording', audioPath: 'Audio/recording.aac' };
    const captureId = await createDraft(services, draft);
    writeDocument(draft.audioPath, 'audio');
    writeDocument(audioPath, 'audio');
    await submitDraft(services, captureId, { audioPath, audioDurationSec: 60 });

    expect(device.listDocuments()).toEqual([audioPath]);
  },
);

test('deleting a capture deletes its items, transcript and audio, and nothing else', async () => {
  const { imagePaths } = await getCard(services, await capturePhoto(services));
  await deleteCapture(services, { captureId: (await seedRecordedMeeting()).id });

  for (const table of ['actionItems', 'sourceTexts', 'results', 'searchPassages']) {
    expect(await readTable(services, table)).toEqual([]);
  }
  expect(device.listDocuments()).toEqual(imagePaths);
});

test('a file that could not be deleted is deleted at the next launch', async () => {
  const { id } = await seedRecordedMeeting();
  jest.spyOn(services.mediaFiles, 'remove').mockRejectedValue(new Error('EBUSY'));
  await deleteCapture(services, { captureId: id });
  expect(device.listDocuments()).toHaveLength(1);

  await deleteOrphanedFiles(createDataServices());
  expect(device.listDocuments()).toEqual([]);
});

describe('"Delete all data"', () => {
  const readDatabaseFiles = () =>
    readdirSync(device.storageDirectory)
      .filter((name) => name.startsWith('pocketcue.db') && !name.endsWith('.lock'))
      .map((name) => readFileSync(path.join(device.storageDirectory, name), 'latin1'))
      .join('');

  test('leaves no content in the database files or the documents directory', async () => {
    await seedRecordedMeeting();
    await seedTrip(services, { name: 'Lisbon' });
    expect(readDatabaseFiles().includes('Priya')).toBe(true);
    await deleteAllData(services);

    expect(/priya|lisbon|iya/i.test(readDatabaseFiles())).toBe(false);
    expect(device.listDocuments()).toEqual([]);
  });

  test('clears the allergy profile and keeps the install ID and usage', async () => {
    const initialSettings = await getSettings(services);
    await updateSettings(services, { allergens: ['peanuts'] });
    await saveUsage(services, { ...(await getUsage(services)), advancedUsed: 3 });
    await deleteAllData(services);

    expect(await getSettings(services)).toEqual(initialSettings);
    expect((await getUsage(services)).advancedUsed).toBe(3);
  });
});
