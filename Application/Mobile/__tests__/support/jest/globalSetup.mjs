import { once } from 'node:events';
import { createServer } from 'node:http';

const startRelay = async () => {
  const { startRelayProcess } = await import('@pocketcue/relay/test/support/startRelayProcess.js');
  return startRelayProcess({ hasSandboxStore: true });
};

/**
 * Serves the URL of one real relay to all Jest workers. The relay and its database start at the
 * first request, so a run without relay tests needs neither PostgreSQL nor the models.
 */
export default async function startRelayLauncher() {
  let relayPromise = null;
  const server = createServer(async (_request, response) => {
    try {
      relayPromise ??= startRelay();
      response.end((await relayPromise).url);
    } catch (error) {
      response.writeHead(500).end(error.stack);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.RELAY_LAUNCHER_URL = `http://127.0.0.1:${server.address().port}`;

  globalThis.stopRelayLauncher = async () => {
    server.close();
    server.closeAllConnections();
    // A start-up failure has already been reported by the test that requested the relay.
    const relay = await relayPromise?.catch(() => null);
    await relay?.stop();
  };
}
