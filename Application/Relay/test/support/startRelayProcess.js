import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text as collectText } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { createTemporaryDatabase } from './temporaryDatabase.js';

const PRODUCTION_ENTRY_URL = new URL('../../index.js', import.meta.url);
const DEVELOPMENT_ENTRY_URL = new URL('../../../../dev/relay/index.js', import.meta.url);

const waitForPort = (child, logEntries) =>
  new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      const entry = JSON.parse(line);
      logEntries.push(entry);
      if (entry.msg === 'Relay is ready') resolve(entry.port);
    });
    collectText(child.stderr).then((stderr) => reject(new Error(stderr)));
  });

/**
 * Starts a relay as a child process on an ephemeral loopback port and resolves, once it is
 * healthy, to {url, pid, logEntries, stop}. It gets a temporary database unless `environment` sets
 * DATABASE_URL. `hasSandboxStore` selects the development entry point.
 */
export const startRelayProcess = async ({ hasSandboxStore = false, environment = {} } = {}) => {
  const database = 'DATABASE_URL' in environment ? null : await createTemporaryDatabase();
  const entryUrl = hasSandboxStore ? DEVELOPMENT_ENTRY_URL : PRODUCTION_ENTRY_URL;
  const child = spawn(process.execPath, [fileURLToPath(entryUrl)], {
    // This directory has no .env file for the relay to load.
    cwd: import.meta.dirname,
    env: {
      ...process.env,
      DATABASE_URL: database?.url,
      LISTEN_ADDRESS: '127.0.0.1',
      PORT: '0',
      SHUTDOWN_TIMEOUT_SECONDS: '0',
      ...environment,
      LOG_LEVEL: 'info',
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'exit');
  const terminateChild = () => child.kill();
  process.on('exit', terminateChild);

  /** Resolves to the relay's exit code. */
  const stop = async () => {
    process.off('exit', terminateChild);
    terminateChild();
    const [exitCode] = await exited;
    await database?.drop();
    return exitCode;
  };

  try {
    const logEntries = [];
    const port = await waitForPort(child, logEntries);
    return { url: `http://127.0.0.1:${port}`, pid: child.pid, logEntries, stop };
  } catch (error) {
    throw Object.assign(error, { exitCode: await stop() });
  }
};
