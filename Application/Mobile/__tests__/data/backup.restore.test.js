import { randomBytes } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { getCard, renameCapture } from '../../tools/db/cardStore';
import { deleteAllData, deleteCapture } from '../../tools/db/deletion';
import { deleteOrphanedFiles } from '../../tools/db/fileDeletionStore';
import { getSettings, updateSettings } from '../../tools/db/settingsStore';
import { deleteTrip } from '../../tools/db/tripStore';
import { device } from '../support/device';
import {
  createBackupBytes,
  packJsonEntries,
  restoreBackupBytes,
  unpackJsonEntries,
} from './support/backupFiles';
import {
  createDataServices,
  readDocument,
  readTable,
  searchLibrary,
  writeDocument,
} from './support/dataServices';
import { createSampleLibrary, takeSnapshot } from './support/sampleLibrary';
import { seedCapture } from './support/seedCapture';

const MEBIBYTE = 1024 * 1024;

let services;

beforeEach(() => {
  services = createDataServices();
});

const erasePhone = async () => {
  await deleteAllData(services);
  device.notifications.clear();
  device.permissions.notifications = 'undetermined';
};

const findId = async (title) => (await searchLibrary(services, title))[0].id;

describe('with a backup of the sample library', () => {
  let snapshot;
  let backup;

  beforeEach(async () => {
    await createSampleLibrary(services);
    snapshot = await takeSnapshot(services);
    backup = await createBackupBytes(services);
  });

  test('the sample has a row in every table, so a new table cannot be left out unnoticed', () => {
    expect(Object.values(snapshot.tables)).not.toContainEqual([]);
  });

  test('restoring an erased phone gives back every row, byte, reminder and setting', async () => {
    await erasePhone();

    expect(await restoreBackupBytes(services, backup)).toEqual({
      restoredCount: 5,
      skippedCount: 0,
    });
    expect(await takeSnapshot(services)).toEqual(snapshot);
  });

  test('restoring adds only what is missing', async () => {
    await deleteCapture(services, { captureId: await findId('Kick-off') });
    await deleteTrip(services, { tripId: await findId('Lisbon') });

    expect(await restoreBackupBytes(services, backup)).toEqual({
      restoredCount: 1,
      skippedCount: 4,
    });
    expect(await takeSnapshot(services)).toEqual(snapshot);
  });

  test('an unfinished deletion does not remove restored media at the next launch', async () => {
    const removeSpy = jest.spyOn(services.mediaFiles, 'remove').mockRejectedValue(new Error('EIO'));
    await deleteCapture(services, { captureId: await findId('Kick-off') });
    removeSpy.mockRestore();
    await restoreBackupBytes(services, backup);
    await deleteOrphanedFiles(services);

    expect(await takeSnapshot(services)).toEqual(snapshot);
  });

  test('restoring keeps an edit made after the backup', async () => {
    await renameCapture(services, { captureId: await findId('Kick-off'), title: 'Retrospective' });
    await restoreBackupBytes(services, backup);

    expect(await searchLibrary(services, 'joining')).toMatchObject([{ title: 'Retrospective' }]);
  });

  test('restoring keeps the phone’s settings and the allergens of both', async () => {
    await updateSettings(services, { reminderHour: 7, allergens: ['milk'] });
    await restoreBackupBytes(services, backup);

    expect(await getSettings(services)).toMatchObject({
      reminderHour: 7,
      allergens: ['milk', 'peanuts'],
    });
  });

  test('the backup does not contain the install ID', async () => {
    expect(backup.includes((await getSettings(services)).installId)).toBe(false);
  });

  const replaceText = (search, replacement) =>
    Buffer.from(backup.toString('latin1').replace(search, replacement), 'latin1');

  test.each([
    ['an empty file', () => '', 'isn’t a Pocketcue backup'],
    ['another kind of file', () => randomBytes(4096), 'isn’t a Pocketcue backup'],
    ['a newer backup', () => replaceText('"version":1', '"version":2'), 'newer Pocketcue'],
    ['a truncated backup', () => backup.subarray(0, backup.length / 2), 'damaged'],
    ['a changed price', () => replaceText('"14.50"', '"74.50"'), 'damaged'],
    ['changed media', () => replaceText('%PDF', '%PDG'), 'damaged'],
  ])('%s is rejected and changes nothing', async (description, getBytes, message) => {
    await erasePhone();
    const emptySnapshot = await takeSnapshot(services);

    await expect(restoreBackupBytes(services, getBytes())).rejects.toThrow(message);
    expect(await takeSnapshot(services)).toEqual(emptySnapshot);
  });

  test('a disk that fills at the last write of a restore changes nothing', async () => {
    await erasePhone();
    const emptySnapshot = await takeSnapshot(services);
    jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));

    await expect(restoreBackupBytes(services, backup)).rejects.toThrow('ENOSPC');
    expect(await takeSnapshot(services)).toEqual(emptySnapshot);
  });

  test.each([
    ['backing up', () => createBackupBytes(services)],
    ['extracting', () => restoreBackupBytes(services, backup)],
  ])(
    'a disk that fills while %s is reported and leaves no file',
    async (description, runAction) => {
      const { openWriter } = services.mediaFiles;
      services.mediaFiles.openWriter = async (path) => ({
        ...(await openWriter(path)),
        write: () => Promise.reject(new Error('ENOSPC')),
      });
      await erasePhone();

      await expect(runAction()).rejects.toThrow('ENOSPC');
      expect(readdirSync(`${device.cacheDirectory}/cache/exports`)).toEqual([]);
    },
  );

  test('a media path in a backup cannot leave its capture’s directory', async () => {
    const captureId = await findId('Kick-off');
    const entries = await unpackJsonEntries(backup);
    entries[`captures/${captureId}/capture.json`].capture.audioPath = '../SQLite/pocketcue.db';
    await erasePhone();
    await restoreBackupBytes(services, await packJsonEntries(entries));

    expect((await getCard(services, captureId)).audioPath).toBe(
      `captures/${captureId}/pocketcue.db`,
    );
  });

  test('a failed backup leaves no partial file', async () => {
    jest.spyOn(services.mediaFiles, 'openReader').mockRejectedValue(new Error('EIO'));

    await expect(createBackupBytes(services)).rejects.toThrow('EIO');
    expect(readdirSync(`${device.cacheDirectory}/cache/exports`)).toEqual([]);
  });
});

test('a long recording is copied intact, in chunks of at most 1 MiB', async () => {
  const audio = randomBytes(3.5 * MEBIBYTE);
  writeDocument('Audio/lecture.m4a', audio);
  await seedCapture(services, { type: 'study', audioPath: 'Audio/lecture.m4a' });
  const readLengths = [];
  const { openReader } = services.mediaFiles;
  services.mediaFiles.openReader = async (path) => {
    const reader = await openReader(path);
    const read = (offset, length) => {
      readLengths.push(length);
      return reader.read(offset, length);
    };
    return { ...reader, read };
  };

  const backup = await createBackupBytes(services);
  await erasePhone();
  await restoreBackupBytes(services, backup);

  const [{ audioPath }] = await readTable(services, 'captures');
  expect(audio.equals(readDocument(audioPath, null))).toBe(true);
  expect(Math.max(...readLengths)).toBe(MEBIBYTE);
});

test('a capture that was processing is restored as pending', async () => {
  await seedCapture(services, { type: 'menu', status: 'processing', imagePaths: ['missing.jpg'] });
  const backup = await createBackupBytes(services);
  await erasePhone();
  await restoreBackupBytes(services, backup);

  expect(await readTable(services, 'captures')).toMatchObject([{ status: 'pending' }]);
});
