import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { downloadModels } from '../../engines/models/downloadModels.js';
import { readModelFile } from '../../engines/models/modelFiles.js';

const CONTENT = 'model weights';

const createFixture = async (context, responseBody = CONTENT) => {
  const handleRequest = context.mock.fn((request, response) => response.end(responseBody));
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const modelDirectory = await mkdtemp(path.join(os.tmpdir(), 'pocketcue-models-'));
  context.after(() => {
    server.close();
    return rm(modelDirectory, { recursive: true });
  });
  const model = {
    name: 'Test model',
    urlPrefix: `http://127.0.0.1:${server.address().port}/`,
    files: [{ name: 'test.onnx', sha256: hash('sha256', CONTENT) }],
  };
  return {
    handleRequest,
    modelDirectory,
    filePath: path.join(modelDirectory, 'test.onnx'),
    runDownload: () =>
      downloadModels({ models: [model], modelDirectory, sourceNames: ['url'], log: () => {} }),
  };
};

test('downloads a missing file', async (context) => {
  const { filePath, runDownload } = await createFixture(context);
  await runDownload();
  assert.equal(await readFile(filePath, 'utf8'), CONTENT);
});

test('makes no request for a cached file', async (context) => {
  const { filePath, handleRequest, runDownload } = await createFixture(context);
  await writeFile(filePath, CONTENT);
  await runDownload();
  assert.equal(handleRequest.mock.callCount(), 0);
});

test('replaces a truncated file', async (context) => {
  const { filePath, runDownload } = await createFixture(context);
  await writeFile(filePath, CONTENT.slice(0, 5));
  await runDownload();
  assert.equal(await readFile(filePath, 'utf8'), CONTENT);
});

test('saves nothing when the checksum differs', async (context) => {
  const { modelDirectory, runDownload } = await createFixture(context, 'other weights');
  await assert.rejects(runDownload);
  assert.deepEqual(await readdir(modelDirectory), []);
});

test('names the missing file and the directory when no source provides it', async (context) => {
  const { modelDirectory, runDownload } = await createFixture(context, '');
  await assert.rejects(
    runDownload,
    ({ message }) => message.includes('test.onnx') && message.includes(modelDirectory),
  );
});

test('readModelFile rejects a corrupt file', async (context) => {
  const { modelDirectory } = await createFixture(context);
  await writeFile(path.join(modelDirectory, 'tokenizer.bin'), 'corrupt');
  await assert.rejects(readModelFile(modelDirectory, 'tokenizer.bin'), /SHA-256 mismatch/);
});
