import { fetchUpstream } from '../../fetchUpstream.js';

/** Posts `body` to `path` under an OpenAI-compatible server's base URL and returns its JSON. */
export const postToServer = async ({ url, apiKey }, path, body, signal) => {
  const response = await fetchUpstream(`${url.replace(/\/$/, '')}/${path}`, {
    method: 'POST',
    headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
    body,
    signal,
  });
  return response.json();
};
