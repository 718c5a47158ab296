import Constants from 'expo-constants';

const LOCAL_RELAY_PORT = 4000;

/** Returns the configured URL, else that of a relay on the host serving the bundle, else null. */
export const getRelayUrl = () => {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  if (extra?.relayUrl) return extra.relayUrl;
  return hostUri ? `http://${new URL(`http://${hostUri}`).hostname}:${LOCAL_RELAY_PORT}` : null;
};
