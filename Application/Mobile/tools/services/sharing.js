import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import { EXPORT_DIRECTORY } from '../rules/mediaPaths';

const openShareSheet = async (options) => {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success;
};

// On Android, react-native-share's FileProvider exposes only the cache directory.
const shareFile = ({ uri, mimeType }) => openShareSheet({ url: uri, type: mimeType });

/** Each function resolves to false when the user dismisses the share sheet. */
export const createSharing = () => ({
  shareFile,

  shareText: ({ title, text }) => openShareSheet({ title, subject: title, message: text }),

  shareTextFile: async ({ fileName, mimeType, text }) => {
    const file = new File(Paths.cache, EXPORT_DIRECTORY, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    return shareFile({ uri: file.uri, mimeType });
  },
});
