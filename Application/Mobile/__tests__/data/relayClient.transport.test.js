import Constants from 'expo-constants';
import { createRelayClient } from '../../tools/services/relayClient';
import { getRelayUrl } from '../../tools/services/relayUrl';
import { testRelay } from '../support/testRelay';

const CONTEXT = {
  installId: 'install',
  timeZone: 'Asia/Tokyo',
  idempotencyKey: 'key',
  onProgress: () => {},
};

const requestCard = (baseUrl = testRelay.url) =>
  createRelayClient({ baseUrl }).structure({ type: 'study', transcript: 'Notes' }, CONTEXT);

afterEach(() => jest.restoreAllMocks());

test.each([
  ['a 200 that is not JSON', { body: '<html>Sign in to Wi-Fi</html>' }, 'invalid_response'],
  ['a 200 of the wrong shape', { body: { resultJson: {} } }, 'invalid_response'],
  ['a proxy’s error page', { status: 502, body: 'Bad Gateway' }, 'internal_error'],
  ['a 429 without a body', { status: 429 }, 'quota_exceeded'],
])('%s is rejected with its own code', async (description, response, code) => {
  testRelay.stub('POST /structure', response);

  await expect(requestCard()).rejects.toMatchObject({ code });
});

test('a job request has the install, time zone and idempotency headers', async () => {
  await Promise.allSettled([requestCard(`${testRelay.url}/`)]);

  expect(testRelay.requests[0]).toMatchObject({
    route: 'POST /structure',
    headers: {
      'x-install-id': 'install',
      'x-time-zone': 'Asia/Tokyo',
      'idempotency-key': 'key',
      prefer: 'respond-async',
    },
  });
});

test('a build without a relay URL says so', async () => {
  await expect(requestCard(null)).rejects.toThrow('no server address');
});

const waitForAbort = (url, { signal }) =>
  new Promise((resolve, reject) => signal.addEventListener('abort', reject));

const reportSameProgress = async () => new Response('{"step":"ocr","progress":0}', { status: 202 });

test.each([
  ['never responds', waitForAbort, 'network_error'],
  ['never makes progress', reportSameProgress, 'timeout'],
])('a request to a relay that %s ends', async (description, respond, code) => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockImplementation(respond);
  const request = requestCard().catch((error) => error);
  await jest.runAllTimersAsync();

  expect(await request).toMatchObject({ code });
});

test.each([
  [
    { extra: { relayUrl: 'https://relay.example' }, hostUri: '192.0.2.7:8081' },
    'https://relay.example',
  ],
  [{ hostUri: '192.0.2.7:8081' }, 'http://192.0.2.7:4000'],
  [{}, null],
])('the relay URL for the configuration %j is %s', (expoConfig, expectedUrl) => {
  jest.spyOn(Constants, 'expoConfig', 'get').mockReturnValue(expoConfig);

  expect(getRelayUrl()).toBe(expectedUrl);
});
