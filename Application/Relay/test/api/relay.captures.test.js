import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  healthSchema,
  structureResponseSchema,
  transcriptionSchema,
} from '@pocketcue/contract/responses.js';
import { MODELS } from '../../engines/models/manifest.js';
import { createClient } from '../support/createClient.js';
import {
  createBlankImage,
  createImageRequest,
  createSilentAudio,
  MEETING_REQUEST,
  readSample,
} from '../support/inputs.js';
import { startTestRelay } from '../support/startTestRelay.js';

// Late on Wednesday in UTC, and already Thursday in Auckland.
const relay = await startTestRelay({ getCurrentTime: () => new Date('2031-03-05T23:00:00Z') });
after(relay.stop);

const requestCard = async (request, clientOptions) => {
  const { body } = await createClient(relay.url, clientOptions).postStructure(request);
  return JSON.parse(structureResponseSchema.parse(body).resultJson);
};

test('health names the models in use', async () => {
  const response = await fetch(`${relay.url}/health`);
  const { models } = healthSchema.parse(await response.json());
  assert.deepEqual(
    models,
    MODELS.map(({ name }) => name),
  );
});

test('a menu photo becomes dishes with prices', async () => {
  const card = await requestCard(createImageRequest('menu', readSample('menu.jpg')));
  assert.ok(card.dishes.some(({ price, currency }) => price && currency === 'EUR'));
});

test('a PDF becomes key dates', async () => {
  const pdf = readSample('lease.pdf').toString('base64');
  const card = await requestCard({ type: 'document', language: 'en', pdf });
  assert.ok(card.keyDates.length > 0);
});

test('a recording becomes a transcript of timed segments', async () => {
  const { body } = await createClient(relay.url).postAudio(readSample('meeting.m4a'));
  const { transcript, segments } = transcriptionSchema.parse(body);
  assert.equal(transcript, segments.map(({ text }) => text).join('\n'));
});

test('an email is drafted from the checklist alone', async () => {
  const actionItems = [{ text: 'Book the riverside venue', owner: null, dueDate: null }];
  const draft = await requestCard({ type: 'email', title: 'Offsite', actionItems });
  assert.match(draft.body, /riverside venue/);
});

test('capturedOn defaults to the date in the time zone of the device', async () => {
  const request = { ...MEETING_REQUEST, transcript: 'Maria will send the budget tomorrow.' };
  const card = await requestCard(request, { headers: { 'X-Time-Zone': 'Pacific/Auckland' } });
  assert.equal(card.actionItems[0].dueDate, '2031-03-07');
});

const TEXT_BYTES = Buffer.from('This is plain text.');
const UNUSABLE_INPUTS = {
  'a blank photo': {
    expected: [422, 'no_text'],
    send: async (client) =>
      client.postStructure(createImageRequest('menu', await createBlankImage())),
  },
  'a blank text': {
    expected: [422, 'no_text'],
    send: (client) => client.postStructure({ type: 'study', transcript: ' \n' }),
  },
  'a file that is no image': {
    expected: [415, 'unsupported_media'],
    send: (client) => client.postStructure(createImageRequest('menu', TEXT_BYTES)),
  },
  'a file that is no PDF': {
    expected: [415, 'unsupported_media'],
    send: (client) => client.postStructure({ type: 'study', pdf: TEXT_BYTES.toString('base64') }),
  },
  silence: {
    expected: [422, 'no_speech'],
    send: (client) => client.postAudio(createSilentAudio(3)),
  },
  'a file that is no audio': {
    expected: [415, 'unsupported_media'],
    send: (client) => client.postAudio(TEXT_BYTES),
  },
  'an unsupported spoken language': {
    expected: [422, 'unsupported_language'],
    send: (client) => client.postAudio(readSample('meeting.m4a'), { query: '?language=fi' }),
  },
};

for (const [name, { expected, send }] of Object.entries(UNUSABLE_INPUTS)) {
  test(`${name} is rejected without a charge or a file`, async () => {
    const client = createClient(relay.url);
    const { status, body } = await send(client);
    assert.deepEqual([status, body.code], expected);
    assert.equal(await client.getUsedCount(), 0);
    assert.deepEqual(await relay.listUploads(), []);
  });
}
