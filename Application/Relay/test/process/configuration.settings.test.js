import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import dotenv from 'dotenv';
import { readConfiguration } from '../../configuration.js';

const readSettings = (environment) =>
  readConfiguration({ DATABASE_URL: 'postgres://localhost/pocketcue', ...environment });

const getThreadSplit = (environment) => {
  const { concurrency, threadCount } = readSettings(environment).engines;
  return { concurrency, threadCount };
};

test('on a small host one job gets every thread', () => {
  assert.deepEqual(getThreadSplit({ ENGINE_THREADS: '4' }), { concurrency: 1, threadCount: 4 });
});

test('a large host runs several jobs within the thread budget', () => {
  assert.deepEqual(getThreadSplit({ ENGINE_THREADS: '32' }), { concurrency: 4, threadCount: 8 });
});

test('concurrency never exceeds the thread budget', () => {
  const environment = { ENGINE_THREADS: '2', ENGINE_CONCURRENCY: '6' };
  assert.deepEqual(getThreadSplit(environment), { concurrency: 2, threadCount: 1 });
});

test('an empty variable takes its default', () => {
  assert.equal(readSettings({ PORT: '' }).port, 4000);
});

test('an invalid value is reported with the name of its variable', () => {
  assert.throws(() => readSettings({ PORT: 'http' }), /Invalid PORT/);
});

test('a remote server requires a model', () => {
  assert.throws(() => readSettings({ REWRITING_URL: 'http://127.0.0.1/v1' }), /REWRITING_MODEL/);
});

test('every example in .env.example is valid', () => {
  const text = readFileSync(new URL('../../../../.env.example', import.meta.url), 'utf8');
  const environment = dotenv.parse(text.replace(/^# (?=[A-Z_]+=)/gm, ''));
  assert.equal(readConfiguration(environment).rewritingServer.model, environment.REWRITING_MODEL);
});
