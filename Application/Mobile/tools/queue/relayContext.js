import { getSettings } from '../db/settingsStore';

/** Returns what identifies this install to the relay. Nothing else from Settings is sent. */
export const getRelayContext = async (services) => ({
  installId: (await getSettings(services)).installId,
  timeZone: services.locale.getTimeZone(),
});
