export default () => globalThis.stopRelayLauncher();
