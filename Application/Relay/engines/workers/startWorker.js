import { fork } from 'node:child_process';
import { RelayError } from '@pocketcue/contract/errors.js';

const WORKER_ENVIRONMENT = {
  // With its default of eight arenas per core, glibc retains freed image buffers indefinitely.
  MALLOC_ARENA_MAX: '2',
};

const createExitError = (status) =>
  Object.assign(new Error(`Worker process exited with ${status}`), { code: status });

/**
 * Forks `moduleUrl`, which calls serveMethods, and returns {pid, call, kill, isAlive, exited}.
 * `exited` resolves to an Error if the process ended without a call to `kill`.
 */
export const startWorker = (moduleUrl) => {
  const child = fork(moduleUrl, {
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

  child.on('message', ({ callId, report, result, failure, error }) => {
    const pendingCall = pendingCalls.get(callId);
    if (!pendingCall) return;
    if (report) return pendingCall.onProgress(report);
    pendingCalls.delete(callId);
    if (failure) pendingCall.reject(new RelayError(failure.code, failure.message));
    else if (error) pendingCall.reject(error);
    else pendingCall.resolve(result);
  });

  const call = (method, parameters, onProgress) =>
    new Promise((resolve, reject) => {
      if (terminationError) throw terminationError;
      const callId = nextCallId++;
      pendingCalls.set(callId, { resolve, reject, onProgress });
      child.send({ callId, method, parameters });
    });

  /** Ends the process, even inside native code. Pending calls reject with `reason` on exit. */
  const kill = (reason = new Error('Worker process was stopped')) => {
    terminationError ??= reason;
    child.kill('SIGKILL');
    return exited;
  };

  return { pid: child.pid, call, kill, isAlive: () => !terminationError, exited };
};
