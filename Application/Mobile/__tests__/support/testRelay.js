// The app's relay URL points at this proxy, which records requests and serves stubbed responses.
// In *.relay.test.js files it forwards all other requests to the real relay.
import { once } from 'node:events';
import { createServer, request as createRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';

const NOT_STUBBED_RESPONSE = {
  status: 404,
  body: { status: 'error', code: 'not_found', message: 'The test did not stub this route.' },
};

let server;
let upstreamUrl = null;
let stubs = [];

const addStub = (routePrefix, response, isOnce) => stubs.unshift({ routePrefix, response, isOnce });

export const testRelay = {
  url: null,
  /** `{ route, url, headers, body }` of each request, where route is like 'GET /usage'. */
  requests: [],
  /**
   * `response` is `{ status, body, headers }`, `{ disconnect: true }`, or a function from the
   * request to either. The function returns undefined to pass the request on.
   */
  stub: (routePrefix, response) => addStub(routePrefix, response, false),
  stubOnce: (routePrefix, response) => addStub(routePrefix, response, true),
  clearStubs: () => {
    stubs = [];
  },
};

const getStubbedResponse = async (request) => {
  for (const stub of stubs.filter(({ routePrefix }) => request.route.startsWith(routePrefix))) {
    if (stub.isOnce) stubs = stubs.filter((candidate) => candidate !== stub);
    const response =
      typeof stub.response === 'function' ? await stub.response(request) : stub.response;
    if (response) return response;
  }
  return upstreamUrl ? null : NOT_STUBBED_RESPONSE;
};

const sendResponse = (outgoing, { status = 200, body = '', headers, disconnect }) => {
  if (disconnect) {
    outgoing.destroy();
    return;
  }
  outgoing.writeHead(status, { 'Content-Type': 'application/json', ...headers });
  outgoing.end(typeof body === 'string' ? body : JSON.stringify(body));
};

const forwardRequest = ({ method, url, headers }, body, outgoing) => {
  const upstreamRequest = createRequest(`${upstreamUrl}${url}`, { method, headers, agent: false });
  upstreamRequest.on('response', (response) =>
    response.pipe(outgoing.writeHead(response.statusCode, response.headers)),
  );
  upstreamRequest.on('error', () => outgoing.destroy());
  outgoing.on('close', () => upstreamRequest.destroy());
  upstreamRequest.end(body);
};

const handleRequest = async (incoming, outgoing) => {
  // Reading fails when the app aborts an upload.
  const body = await buffer(incoming).catch(() => null);
  if (!body) return;
  const { method, url, headers } = incoming;
  const request = { route: `${method} ${url.split('?')[0]}`, url, headers, body };
  testRelay.requests.push(request);
  const response = await getStubbedResponse(request);
  if (response) sendResponse(outgoing, response);
  else forwardRequest(incoming, body, outgoing);
};

const getRealRelayUrl = async () => {
  const response = await globalThis.nodeFetch(process.env.RELAY_LAUNCHER_URL);
  const text = await response.text();
  if (!response.ok) throw new Error(`The relay failed to start: ${text}`);
  return text;
};

export const startTestRelay = async ({ hasUpstream }) => {
  // An idle timeout would race with the client's reuse of a connection.
  server = createServer({ keepAliveTimeout: 0 }, handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  testRelay.url = `http://127.0.0.1:${server.address().port}`;
  if (hasUpstream) upstreamUrl = await getRealRelayUrl();
};

export const resetTestRelay = () => {
  testRelay.requests = [];
  testRelay.clearStubs();
};

export const stopTestRelay = () => {
  server.close();
  server.closeAllConnections();
};
