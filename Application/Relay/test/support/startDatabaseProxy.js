import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { getConnectionOptions } from '../../db/createDatabase.js';

const getServerAddress = (databaseUrl) => {
  const { host, port } = new pg.Client(getConnectionOptions(databaseUrl));
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
};

/** Starts a TCP proxy to PostgreSQL whose `setAvailable` simulates a stop and a start. */
export const startDatabaseProxy = async (databaseUrl) => {
  const sockets = new Set();
  let isAvailable = true;

  const server = createServer((socket) => {
    if (!isAvailable) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(getServerAddress(databaseUrl)), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', server.address().port);
  return {
    url: url.href,
    setAvailable: (value) => {
      isAvailable = value;
      if (!isAvailable) sockets.forEach((socket) => socket.destroy());
    },
    stop: () => server.close(),
  };
};
