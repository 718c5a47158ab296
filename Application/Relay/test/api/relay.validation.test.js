import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { after, test } from 'node:test';
import * as limits from '@pocketcue/contract/limits.js';
import { errorResponseSchema } from '@pocketcue/contract/responses.js';
import fc from 'fast-check';
import { createClient } from '../support/createClient.js';
import { suspendEngine } from '../support/engineProcesses.js';
import {
  createBlankImage,
  createImageRequest,
  createSilentAudio,
  MEETING_REQUEST,
  readSample,
} from '../support/inputs.js';
import { startTestRelay } from '../support/startTestRelay.js';

const SEED = 20_270_108;

const relay = await startTestRelay();
after(relay.stop);
const smallImage = await createBlankImage(64, 64);

const MALFORMED_REQUESTS = {
  'an install ID that is no UUID': { headers: { 'X-Install-Id': 'device-1' } },
  'an unknown time zone': { headers: { 'X-Time-Zone': 'Mars/Olympus' } },
  'another installId in the body': { fields: { installId: randomUUID() } },
  'an unknown type': { fields: { type: 'recipe' } },
  'no input': { fields: { transcript: undefined } },
  'two inputs': { fields: { images: [smallImage.toString('base64')] } },
  'an impossible capture date': { fields: { capturedOn: '2027-02-30' } },
};

for (const [name, { headers, fields }] of Object.entries(MALFORMED_REQUESTS)) {
  test(`a request with ${name} is malformed`, async () => {
    const client = createClient(relay.url, { headers });
    const { status, body } = await client.postStructure({ ...MEETING_REQUEST, ...fields });
    assert.deepEqual([status, body.code], [400, 'malformed_request']);
  });
}

test('the case of an install ID does not change its allowance', async () => {
  const client = createClient(relay.url);
  await createClient(relay.url, { installId: client.installId.toUpperCase() }).postStructure();
  assert.equal(await client.getUsedCount(), 1);
});

const postImages = (client, images) => client.postStructure(createImageRequest('menu', ...images));

const OVERSIZED_REQUESTS = {
  'image count': (client) => postImages(client, Array(limits.MAX_IMAGE_COUNT + 1).fill(smallImage)),
  'image size': (client) => postImages(client, [Buffer.alloc(limits.MAX_IMAGE_BYTES + 1)]),
  'pixel count': async (client) => postImages(client, [await createBlankImage(5001, 5000)]),
  'transcript length': (client) =>
    client.postStructure({
      type: 'study',
      transcript: 'a'.repeat(limits.MAX_TRANSCRIPT_LENGTH + 1),
    }),
  'audio duration': (client) => client.postAudio(createSilentAudio(limits.MAX_AUDIO_SECONDS + 60)),
  'JSON value count': (client) =>
    client.postStructure({ ...MEETING_REQUEST, padding: Array(1e6).fill(0) }),
};

for (const [name, send] of Object.entries(OVERSIZED_REQUESTS)) {
  test(`the ${name} limit is enforced without an engine`, async (context) => {
    for (const step of ['ocr', 'transcription', 'structuring']) {
      await suspendEngine(context, relay, step);
    }
    const { status, body } = await send(createClient(relay.url));
    assert.deepEqual([status, body.code], [413, 'limit_exceeded']);
  });
}

test('an oversized Content-Length is rejected before the body is sent', async () => {
  const request = createRequest(`${relay.url}/transcribe`, {
    method: 'POST',
    headers: { 'X-Install-Id': randomUUID(), 'Content-Length': limits.MAX_AUDIO_BYTES + 1 },
  });
  request.flushHeaders();
  const [response] = await once(request, 'response');
  request.destroy();
  assert.equal(response.statusCode, 413);
});

const assertNoServerError = (arbitrary, numRuns, send) =>
  fc.assert(
    fc.asyncProperty(arbitrary, async (value) => {
      const { status, body } = await send(createClient(relay.url), value);
      assert.ok(status < 500, `Received HTTP ${status}`);
      if (status >= 400) errorResponseSchema.parse(body);
    }),
    { seed: SEED, numRuns, endOnFailure: true },
  );

const anyText = fc.string({ unit: 'binary' });
const anyType = fc.constantFrom('menu', 'meeting', 'study', 'document', 'email');

test('arbitrary methods, paths, headers and bodies never give a 5xx', () => {
  const headerNames = ['X-Time-Zone', 'Idempotency-Key', 'Prefer', 'Content-Encoding'];
  const anyRequest = fc.record({
    method: fc.constantFrom('POST', 'GET', 'DELETE', 'PUT'),
    path: fc.oneof(
      fc.constantFrom('/structure', '/transcribe', '/usage', '/entitlement/verify'),
      fc.constantFrom('/app-store/notifications', '/jobs/%E0%A4%A', '/jobs/%00'),
      fc.webSegment().map((segment) => `/jobs/${segment}`),
      fc.webQueryParameters().map((query) => `/transcribe?language=${query}`),
    ),
    headers: fc.dictionary(fc.constantFrom(...headerNames), fc.string(), { maxKeys: 1 }),
    contentType: fc.constantFrom(
      'application/json',
      'application/json; charset=x',
      'audio/mp4',
      ';',
    ),
    body: fc.oneof(fc.json(), fc.uint8Array()),
  });
  return assertNoServerError(anyRequest, 300, (client, { method, path, ...request }) =>
    client.sendRequest(method, path, {
      headers: { ...request.headers, 'Content-Type': request.contentType },
      body: method === 'GET' ? undefined : request.body,
    }),
  );
});

test('an arbitrary value in any field never gives a 5xx', () => {
  const fieldNames = ['installId', 'type', 'language', 'sourceLanguage', 'region', 'capturedOn'];
  const anyMutation = fc.record({
    type: anyType,
    name: fc.constantFrom(...fieldNames, 'images', 'pdf', 'transcript', 'title', 'actionItems'),
    value: fc.oneof(
      fc.jsonValue(),
      anyText,
      fc.array(fc.oneof(fc.base64String(), fc.record({ text: anyText, owner: fc.jsonValue() }))),
      fc.constantFrom('xx', 'zzz', '0000-01-01', '9999-12-31', 'constructor', '__proto__'),
    ),
  });
  return assertNoServerError(anyMutation, 300, (client, { type, name, value }) =>
    client.postStructure({ ...MEETING_REQUEST, type, [name]: value }),
  );
});

test('an arbitrary receipt never gives a 5xx', () => {
  const anyJws = fc.array(fc.json(), { minLength: 3, maxLength: 3 }).map((parts) => {
    return parts.map((part) => Buffer.from(part).toString('base64url')).join('.');
  });
  const anyReceipt = fc.tuple(fc.constantFrom('ios', 'android'), fc.oneof(anyText, anyJws));
  return assertNoServerError(anyReceipt, 100, (client, receipt) => client.postReceipt(...receipt));
});

const createCorruptions = (bytes) => {
  const anyIndex = fc.oneof(fc.nat(200), fc.nat(bytes.length - 1));
  const anyEdits = fc.array(fc.tuple(anyIndex, fc.nat(255)), { minLength: 1 });
  return fc.tuple(anyEdits, fc.option(anyIndex, { freq: 2 })).map(([edits, length]) => {
    const copy = Buffer.from(bytes);
    for (const [index, value] of edits) copy[index] = value;
    return copy.subarray(0, length ?? undefined);
  });
};

const CORRUPTIBLE_FILES = {
  image: [smallImage, (client, bytes) => postImages(client, [bytes])],
  recording: [createSilentAudio(1), (client, bytes) => client.postAudio(bytes)],
  PDF: [
    readSample('lease.pdf'),
    (client, bytes) => client.postStructure({ type: 'document', pdf: bytes.toString('base64') }),
  ],
};

for (const [name, [bytes, send]] of Object.entries(CORRUPTIBLE_FILES)) {
  test(`a corrupt ${name} never gives a 5xx`, () =>
    assertNoServerError(createCorruptions(bytes), 12, send));
}
