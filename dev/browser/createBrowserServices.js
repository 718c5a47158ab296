import './preview.css';
import { createClipboard } from '@pocketcue/mobile/tools/services/clipboard';
import { createLinks } from '@pocketcue/mobile/tools/services/links';
import { createLocale } from '@pocketcue/mobile/tools/services/locale';
import { createRelayClient } from '@pocketcue/mobile/tools/services/relayClient';
import { createSpeech } from '@pocketcue/mobile/tools/services/speech';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createReceiptIssuer, createSandboxBilling } from '../sandboxBilling';
import { openBrowserDatabase } from './database';
import DatePicker from './DatePicker';
import { dialogs } from './dialogs';
import { openBrowserMediaFiles } from './mediaFiles';
import { network } from './network';
import { documentPicker, imagePicker } from './pickers';
import { createBrowserRecorder } from './recorder';
import { createMemoryReminders } from './reminders';
import { sharing } from './sharing';

const DEFAULT_RELAY_PORT = 4000;

const openSettings = () =>
  dialogs.alert({
    title: 'System settings',
    message: 'On a phone, the system settings open here.',
  });

// expo-speech waits forever for the voice list of a browser that has no voices.
const createBrowserSpeech = () => {
  const speech = createSpeech();
  // The first call starts loading the list.
  speechSynthesis.getVoices();
  return {
    ...speech,
    speak: async (text, language) =>
      speechSynthesis.getVoices().length > 0 && speech.speak(text, language),
  };
};

export const createBrowserServices = async () => {
  const relayPort = Number(
    new URLSearchParams(location.search).get('relayPort') ?? DEFAULT_RELAY_PORT,
  );
  const relayUrl = `http://${location.hostname}:${relayPort}`;
  const database = await openBrowserDatabase();
  const mediaFiles = await openBrowserMediaFiles();
  return {
    billing: createSandboxBilling({ issueReceipt: createReceiptIssuer(relayUrl) }),
    clipboard: createClipboard(),
    createId: randomUUID,
    database,
    DatePicker,
    dialogs,
    documentPicker,
    imagePicker,
    keyValueStore: AsyncStorage,
    links: { ...createLinks(), openSettings },
    locale: createLocale(),
    mediaFiles,
    network,
    recorder: createBrowserRecorder(mediaFiles),
    relay: createRelayClient({ baseUrl: relayUrl, mediaFiles }),
    reminders: createMemoryReminders(),
    sharing,
    speech: createBrowserSpeech(),
  };
};
