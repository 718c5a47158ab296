import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import fc from 'fast-check';
import { createLane } from '../../engines/workers/createLane.js';

const createTestLane = (options) =>
  createLane({
    concurrency: 1,
    maxQueuedCount: 100,
    maxQueuedBytes: 100,
    onChange: () => {},
    ...options,
  });

const submitTask = (lane, task, work = yieldToEventLoop) =>
  lane.runTask(
    { owners: ['a', 'a'], byteCount: 1, signal: new AbortController().signal, ...task },
    work,
  );

test('installs take turns, so a backlog does not delay another install', async () => {
  const lane = createTestLane();
  const order = [];
  await Promise.all(
    ['a1', 'a2', 'a3', 'a4', 'b1', 'c1', 'b2'].map((name) =>
      submitTask(lane, { owners: ['hall', name[0]] }, () => order.push(name)),
    ),
  );
  assert.deepEqual(order, ['a1', 'a2', 'b1', 'c1', 'a3', 'b2', 'a4']);
});

test('many installs at one address share the turn of that address', async () => {
  const lane = createTestLane();
  const order = [];
  await Promise.all(
    ['a1', 'a2', 'a3', 'a4', 'b1'].map((name) =>
      submitTask(lane, { owners: [name[0], name] }, () => order.push(name)),
    ),
  );
  assert.deepEqual(order, ['a1', 'a2', 'b1', 'a3', 'a4']);
});

const createLargeTask = (address) => ({ owners: [address, 'install'], byteCount: 40 });

test('one address can fill only half of the queue', async () => {
  const lane = createTestLane();
  const tasks = [submitTask(lane), submitTask(lane, createLargeTask('a'))];
  assert.throws(() => lane.assertCapacity(createLargeTask('a')), { code: 'overloaded' });
  assert.doesNotThrow(() => lane.assertCapacity(createLargeTask('b')));
  await Promise.all(tasks);
});

test('the queue is bounded by the bytes that it holds', async () => {
  const lane = createTestLane();
  const tasks = ['a', 'b', 'c'].map((address) => submitTask(lane, createLargeTask(address)));
  assert.throws(() => lane.assertCapacity(createLargeTask('d')), { code: 'overloaded' });
  await Promise.all(tasks);
});

test('a task that is aborted in the queue never runs', async (context) => {
  const lane = createTestLane();
  const controller = new AbortController();
  const work = context.mock.fn();
  const tasks = [submitTask(lane), submitTask(lane, { signal: controller.signal }, work)];
  controller.abort();
  await Promise.allSettled(tasks);
  assert.equal(work.mock.callCount(), 0);
});

test('failures and aborts neither exceed the concurrency nor leak a slot', () => {
  const anyTask = fc.record({
    owners: fc.tuple(fc.nat(2), fc.nat(2)),
    ending: fc.constantFrom('success', 'failure', 'abort'),
  });
  const runTasks = async (concurrency, tasks) => {
    const lane = createTestLane({ concurrency });
    const runningCounts = [0];
    const results = tasks.map(({ owners, ending }) => {
      const controller = new AbortController();
      if (ending === 'abort') setImmediate(() => controller.abort());
      return submitTask(lane, { owners, signal: controller.signal }, async () => {
        runningCounts.push(lane.getCounts().running);
        await yieldToEventLoop();
        if (ending === 'failure') throw new Error('Task failed');
      });
    });
    await Promise.allSettled(results);
    assert.ok(Math.max(...runningCounts) <= concurrency);
    assert.deepEqual(lane.getCounts(), { running: 0, queued: 0 });
  };
  const anyConcurrency = fc.integer({ min: 1, max: 3 });
  return fc.assert(fc.asyncProperty(anyConcurrency, fc.array(anyTask), runTasks), { seed: 6 });
});
