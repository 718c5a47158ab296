import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { withConnection } from '../../../tools/db/connection';
import { listLibraryRows } from '../../../tools/db/libraryStore';
import { findRows } from '../../../tools/db/rows';
import { createUnavailableBilling } from '../../../tools/services/billing';
import { createDatabase } from '../../../tools/services/database';
import { createLocale } from '../../../tools/services/locale';
import { createMediaFiles } from '../../../tools/services/mediaFiles';
import { createNetwork } from '../../../tools/services/network';
import { createRelayClient } from '../../../tools/services/relayClient';
import { createReminders } from '../../../tools/services/reminders';
import { device } from '../../support/device';
import { testRelay } from '../../support/testRelay';

export const FIRST_PAGE = { limit: 50, offset: 0 };

/** Returns the production services that the data layer uses, without loading any screen. */
export const createDataServices = () => {
  const mediaFiles = createMediaFiles();
  return {
    billing: createUnavailableBilling(),
    createId: randomUUID,
    database: createDatabase(),
    keyValueStore: { ...AsyncStorage },
    locale: createLocale(),
    mediaFiles,
    network: createNetwork(),
    relay: createRelayClient({ baseUrl: testRelay.url, mediaFiles }),
    reminders: createReminders(),
  };
};

/** Writes a file to the cache directory, as a picker does, and returns its URI. */
export const createPickedFile = (content) => {
  const filePath = path.join(device.cacheDirectory, randomUUID());
  writeFileSync(filePath, content);
  return pathToFileURL(filePath).href;
};

export const writeDocument = (relativePath, content) => {
  const filePath = path.join(device.documentDirectory, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
};

export const readDocument = (relativePath, encoding = 'utf8') =>
  readFileSync(path.join(device.documentDirectory, relativePath), encoding);

export const readTable = ({ database }, table) =>
  withConnection(database, (connection) => findRows(connection, table, {}));

export const searchLibrary = (services, searchText, filter = 'all') =>
  listLibraryRows(services, { filter, searchText, ...FIRST_PAGE });

/** Fixes the value of `new Date()` and leaves every timer real. */
export const setCurrentTime = (timestamp) =>
  jest.useFakeTimers({
    now: new Date(timestamp),
    doNotFake: [
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
