// Simulates process death. Code of a killed app cannot be unloaded, so it is deprived of everything
// that could resume it: timers, native events and the results of asynchronous native calls.
import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { deviceState, nativeEvents } from './deviceState';

const timerIds = new Set();
const requestControllers = new Set();
let processId = 0;
let isTerminating = false;

const waitForever = () => new Promise(() => {});

/** Wraps `implementation` as an asynchronous native function, which never settles after a kill. */
export const createNativeFunction =
  (implementation) =>
  async (...parameters) => {
    if (isTerminating) return waitForever();
    const callerProcessId = processId;
    try {
      return await implementation(...parameters);
    } finally {
      if (callerProcessId !== processId) await waitForever();
    }
  };

export const abortRequests = () => {
  for (const controller of requestControllers) {
    controller.abort(new TypeError('The network connection was lost'));
  }
  requestControllers.clear();
};

/** Node's fetch, subject to the device's connectivity. */
export const fetchFromDevice = createNativeFunction(async (url, options = {}) => {
  if (!deviceState.isOnline) throw new TypeError('The device is offline');
  const controller = new AbortController();
  requestControllers.add(controller);
  if (options.signal?.aborted) controller.abort();
  options.signal?.addEventListener('abort', () => controller.abort());

  const response = await globalThis.nodeFetch(String(url), {
    ...options,
    signal: controller.signal,
  });
  response.text = createNativeFunction(response.text.bind(response));
  response.json = createNativeFunction(response.json.bind(response));
  return response;
});

const trackTimers =
  (startTimer) =>
  (...parameters) => {
    const timerId = startTimer(...parameters);
    timerIds.add(timerId);
    return timerId;
  };

export const installProcessGlobals = () => {
  globalThis.fetch = fetchFromDevice;
  globalThis.setTimeout = trackTimers(setTimeout);
  globalThis.setInterval = trackTimers(setInterval);
};

/** Native calls made by `unmount`, which a killed app never runs, have no effect. */
export const terminateProcess = async (unmount) => {
  isTerminating = true;
  processId += 1;
  try {
    unmount();
    abortRequests();
    await waitForNextTask();
  } finally {
    timerIds.forEach((timerId) => clearTimeout(timerId));
    timerIds.clear();
    nativeEvents.removeAllListeners();
    isTerminating = false;
  }
};
