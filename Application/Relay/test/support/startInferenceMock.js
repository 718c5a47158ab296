import express from 'express';
import { startMockServer } from './startMockServer.js';

export const MOCK_API_KEY = 'mock-api-key';

const readForm = (request) =>
  new Response(request, { headers: { 'Content-Type': request.get('Content-Type') } }).formData();

/**
 * Mocks the two OpenAI-compatible routes that the relay calls. A test sets `state.completeChat`,
 * which maps the items of a request to {items, finishReason}, or `state.transcribe`, which
 * returns text. Either may throw for an HTTP 500. `state.requests` records the bodies.
 */
export const startInferenceMock = async () => {
  const state = { requests: [], completeChat: null, transcribe: null };

  const app = express()
    .set('env', 'test')
    .use((request, response, next) =>
      request.get('Authorization') === `Bearer ${MOCK_API_KEY}` ? next() : response.sendStatus(401),
    )
    .post('/v1/chat/completions', express.json(), ({ body }, response) => {
      state.requests.push(body);
      const requestItems = JSON.parse(body.messages.at(-1).content);
      const { items, finishReason = 'stop' } = state.completeChat(requestItems);
      const message = { role: 'assistant', content: JSON.stringify({ items }) };
      response.json({
        object: 'chat.completion',
        choices: [{ index: 0, message, finish_reason: finishReason }],
      });
    })
    .post('/v1/audio/transcriptions', async (request, response) => {
      state.requests.push(Object.fromEntries(await readForm(request)));
      response.json({ text: await state.transcribe() });
    });

  const { url, stop } = await startMockServer(app);
  return { url: `${url}/v1`, state, stop };
};
