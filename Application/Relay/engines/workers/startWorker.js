import { fork } from 'node:child_process';
import { RelayError } from '@pocketcue/contract/errors.js';

const WORKER_ENTRY_URL = new URL('./workerMain.js', import.meta.url);
const WORKER_ENVIRONMENT = {
  // With its default of eight arenas per core, glibc retains freed image buffers indefinitely.
  MALLOC_ARENA_MAX: '2',
};

const createExitError = (status) =>
  Object.assign(new Error(`Worker process exited with ${status}`), { code: status });

const restoreError = ({ error, code, isExpected }) =>
  isExpected ? new RelayError(code, error.message) : Object.assign(error, { code });

/**
 * Starts a child process that serves the exports of `moduleUrl` through `call`.
 * `exited` resolves to an Error if the process ended without a call to `kill`.
 */
export const startWorker = (moduleUrl) => {
  const child = fork(WORKER_ENTRY_URL, [moduleUrl], {
    serialization: 'advanced',
    execArgv: [],
    env: { ...WORKER_ENVIRONMENT, ...process.env },
    // Decoders print fragments of their input, which must not reach the logs.
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  const pendingCalls = new Map();
  let nextCallId = 0;
  let terminationError;

  const exited = new Promise((resolve) => {
    const handleExit = (error) => {
      const crashError = terminationError ? undefined : error;
      terminationError ??= error;
      pendingCalls.forEach(({ reject }) => reject(terminationError));
      pendingCalls.clear();
      resolve(crashError);
    };
    child.on('exit', (code, signal) => handleExit(createExitError(signal ?? code)));
    child.on('error', handleExit);
  });

  child.on('message', (message) => {
    const pendingCall = pendingCalls.get(message.callId);
    if (!pendingCall) return;
    if ('progress' in message) return pendingCall.onProgress(message.progress);
    pendingCalls.delete(message.callId);
    if ('error' in message) pendingCall.reject(restoreError(message));
    else pendingCall.resolve(message.result);
  });

  const call = (method, parameters, onProgress) =>
    new Promise((resolve, reject) => {
      if (terminationError) throw terminationError;
      const callId = nextCallId++;
      pendingCalls.set(callId, { resolve, reject, onProgress });
      child.send({ callId, method, parameters });
    });

  // The call fails only if the process has exited, which the running task reports.
  const setThrottled = (value) => call('setThrottled', value).catch(() => {});

  /** Ends the process, even inside native code. Pending calls reject with `reason` on exit. */
  const kill = (reason = new Error('Worker process was stopped')) => {
    terminationError ??= reason;
    child.kill('SIGKILL');
    return exited;
  };

  return { pid: child.pid, call, setThrottled, kill, isAlive: () => !terminationError, exited };
};
