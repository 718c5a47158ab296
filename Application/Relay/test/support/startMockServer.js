import { once } from 'node:events';

/** Serves the Express `app` on an ephemeral loopback port. Resolves to {url, stop}. */
export const startMockServer = async (app) => {
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
};
