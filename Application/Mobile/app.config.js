/** Adds the relay's URL, which differs between deployments, to the static app.json. */
module.exports = ({ config }) => {
  const relayUrl = process.env.POCKETCUE_RELAY_URL;
  if (relayUrl && !relayUrl.startsWith('https://')) {
    throw new Error(`POCKETCUE_RELAY_URL must be an https:// URL, got "${relayUrl}"`);
  }
  return { ...config, extra: { relayUrl: relayUrl?.replace(/\/$/, '') || undefined } };
};
