import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const METRO_PORT = 8081;
const PINO_WARN_LEVEL = 40;

const children = [];

const stopChildren = () => children.forEach((child) => child.kill());

/** Starts a Node.js program. When one program exits, all are stopped. */
const startProgram = (specifier, programArguments, options) => {
  const child = spawn(
    process.execPath,
    [fileURLToPath(import.meta.resolve(specifier)), ...programArguments],
    options,
  );
  children.push(child);
  child.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
  return child;
};

const startMetro = () =>
  startProgram('expo/bin/cli', ['start', '--go', '--port', String(METRO_PORT)], {
    cwd: import.meta.dirname,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });

process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);

// Metro starts second, so that a relay start-up error is the only line of output.
const relay = startProgram('./relay/index.js', [], {
  env: { ...process.env, LOG_LEVEL: 'info' },
  stdio: ['ignore', 'pipe', 'inherit'],
});
for await (const line of createInterface({ input: relay.stdout })) {
  const { level, msg, port } = JSON.parse(line);
  if (msg === 'Relay is ready') {
    console.log(`Relay:   http://localhost:${port}/health`);
    console.log(`Preview: http://localhost:${METRO_PORT}/?relayPort=${port}`);
    startMetro();
  } else if (level >= PINO_WARN_LEVEL) {
    console.log(line);
  }
}
