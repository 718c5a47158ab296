import { createServices } from '@pocketcue/mobile/tools/services/createServices';
import { getRelayUrl } from '@pocketcue/mobile/tools/services/relayUrl';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { createReceiptIssuer, createSandboxBilling } from '../sandboxBilling';

const shareFile = async ({ uri, mimeType }) => {
  await shareAsync(uri, { mimeType });
  return true;
};

const sharing = {
  shareFile,
  shareText: async ({ title, text }) =>
    (await Share.share({ title, message: text })).action === Share.sharedAction,
  shareTextFile: ({ fileName, mimeType, text }) => {
    const file = new File(Paths.cache, fileName);
    file.write(text);
    return shareFile({ uri: file.uri, mimeType });
  },
};

/** The production services, except those whose native code Expo Go does not include. */
export const createPhoneServices = async () =>
  createServices({
    billing: createSandboxBilling({ issueReceipt: createReceiptIssuer(getRelayUrl()) }),
    callMonitor: { subscribe: () => () => {} },
    sharing,
  });
