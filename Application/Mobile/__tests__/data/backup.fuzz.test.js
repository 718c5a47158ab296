import * as fc from 'fast-check';
import { getCard } from '../../tools/db/cardStore';
import { deleteAllData } from '../../tools/db/deletion';
import { formatCardText } from '../../tools/export/cardText';
import { reconcileReminders } from '../../tools/queue/reconcileReminders';
import { UserFacingError } from '../../tools/rules/errors';
import { device } from '../support/device';
import {
  createBackupBytes,
  packJsonEntries,
  restoreBackupBytes,
  unpackJsonEntries,
} from './support/backupFiles';
import { createDataServices, readTable } from './support/dataServices';
import { createSampleLibrary, takeSnapshot } from './support/sampleLibrary';

const OPTIONS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 50),
  unbiased: true,
  includeErrorInReport: true,
};
const TIMEOUT_PER_RUN_MS = 3000;

jest.setTimeout(OPTIONS.numRuns * TIMEOUT_PER_RUN_MS);

let services;
let backup;
let fullSnapshot;
let emptySnapshot;

const erasePhone = async () => {
  await deleteAllData(services);
  device.notifications.clear();
};

beforeEach(async () => {
  services = createDataServices();
  await createSampleLibrary(services);
  fullSnapshot = await takeSnapshot(services);
  backup = await createBackupBytes(services);
  await erasePhone();
  emptySnapshot = await takeSnapshot(services);
});

/** Expects either a rejection that explains itself and changes nothing, or `checkRestored()`. */
const expectRejectedOr = async (bytes, checkRestored) => {
  const [{ status, reason }] = await Promise.allSettled([restoreBackupBytes(services, bytes)]);
  if (status === 'rejected') {
    expect(reason).toBeInstanceOf(UserFacingError);
    expect(await takeSnapshot(services)).toEqual(emptySnapshot);
    return;
  }
  try {
    await checkRestored();
  } finally {
    await erasePhone();
  }
};

const expectIntactLibrary = async () => expect(await takeSnapshot(services)).toEqual(fullSnapshot);

const expectUsableLibrary = async () => {
  await reconcileReminders(services);
  for (const { id } of await readTable(services, 'captures')) {
    expect(formatCardText(await getCard(services, id))).not.toMatch(/undefined|\[object/);
  }
};

/** Returns `[parent, key]` for every value nested in `parent`. */
const listProperties = (parent) =>
  Object.entries(parent).flatMap(([key, value]) => [
    [parent, key],
    ...(value && typeof value === 'object' ? listProperties(value) : []),
  ]);

test('a flipped bit is rejected or harmless', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(backup.length - 1), fc.nat(7), (offset, bitIndex) => {
      const bytes = Buffer.from(backup);
      bytes[offset] ^= 1 << bitIndex;
      return expectRejectedOr(bytes, expectIntactLibrary);
    }),
    OPTIONS,
  ));

test('removed or inserted bytes are rejected or harmless', () => {
  const offsetArbitrary = fc.nat(backup.length);
  return fc.assert(
    fc.asyncProperty(offsetArbitrary, fc.uint8Array(), offsetArbitrary, (start, insertion, end) => {
      const bytes = Buffer.concat([backup.subarray(0, start), insertion, backup.subarray(end)]);
      return expectRejectedOr(bytes, expectIntactLibrary);
    }),
    OPTIONS,
  );
});

test('an arbitrary JSON value under a valid checksum is rejected or usable', async () => {
  const entriesText = JSON.stringify(await unpackJsonEntries(backup));
  const existingValues = listProperties(JSON.parse(entriesText)).map(
    ([parent, key]) => parent[key],
  );
  const valueArbitrary = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(...existingValues),
  );
  await fc.assert(
    fc.asyncProperty(fc.nat(existingValues.length - 1), valueArbitrary, async (index, value) => {
      const entries = JSON.parse(entriesText);
      const [parent, key] = listProperties(entries)[index];
      parent[key] = value;
      await expectRejectedOr(await packJsonEntries(entries), expectUsableLibrary);
    }),
    OPTIONS,
  );
});
