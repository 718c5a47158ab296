import { openSettings, openURL } from 'expo-linking';

export const createLinks = () => ({
  /** Resolves to false when no installed app handles `url`. */
  openUrl: async (url) => {
    try {
      await openURL(url);
      return true;
    } catch {
      return false;
    }
  },

  openSettings: () => openSettings(),
});
