import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { createClipboard } from './clipboard';
import { createDatabase } from './database';
import DatePicker from './DatePicker';
import { createDialogs } from './dialogs';
import { createDocumentPicker } from './documentPicker';
import { createImagePicker } from './imagePicker';
import { createLinks } from './links';
import { createLocale } from './locale';
import { createMediaFiles } from './mediaFiles';
import { createNetwork } from './network';
import { createRecorder } from './recorder';
import { createRelayClient } from './relayClient';
import { getRelayUrl } from './relayUrl';
import { createReminders } from './reminders';
import { createSpeech } from './speech';

// A content:// URI refers to the user's own file rather than to a copy.
const deleteCachedFile = (uri) => {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
};

/** The parameters are the services whose native code is not part of the Expo SDK. */
export const createServices = ({ billing, callMonitor, sharing }) => {
  const mediaFiles = createMediaFiles();
  return {
    billing,
    clipboard: createClipboard(),
    createId: randomUUID,
    database: createDatabase(),
    DatePicker,
    dialogs: createDialogs(),
    documentPicker: createDocumentPicker(),
    imagePicker: createImagePicker({ deleteOriginal: deleteCachedFile }),
    keyValueStore: AsyncStorage,
    links: createLinks(),
    locale: createLocale(),
    mediaFiles,
    network: createNetwork(),
    recorder: createRecorder({ callMonitor }),
    relay: createRelayClient({ baseUrl: getRelayUrl(), mediaFiles }),
    reminders: createReminders(),
    sharing,
    speech: createSpeech(),
  };
};
