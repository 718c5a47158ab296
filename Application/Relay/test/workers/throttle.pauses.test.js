import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { createThrottle } from '../../engines/workers/createThrottle.js';

test('a throttled task continues only when it is released', async (context) => {
  const throttle = createThrottle(Infinity);
  const continueTask = context.mock.fn();
  throttle.setThrottled(true);
  const pause = throttle.waitWhileThrottled().then(continueTask);
  await yieldToEventLoop().then(yieldToEventLoop);
  assert.equal(continueTask.mock.callCount(), 0);

  throttle.setThrottled(false);
  await pause;
  assert.equal(continueTask.mock.callCount(), 1);
});

test('a task that is never released continues after the maximum pause', async () => {
  const throttle = createThrottle(1);
  throttle.setThrottled(true);
  assert.equal(await throttle.waitWhileThrottled().then(() => 'continued'), 'continued');
});
