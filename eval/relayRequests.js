import { randomUUID } from 'node:crypto';

/** POSTs under a new install ID. Resolves to the response JSON, or null for a 4xx rejection. */
const postToRelay = async (url, contentType, body) => {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': contentType, 'X-Install-Id': randomUUID() },
    body,
  });
  const json = await response.json();
  if (response.status >= 500) throw new Error(`HTTP ${response.status} from ${url}: ${json.code}`);
  return response.ok ? json : null;
};

export const requestTranscription = (relayUrl, audio) =>
  postToRelay(`${relayUrl}/transcribe`, 'audio/mp4', audio);

export const requestResult = async (relayUrl, request) => {
  const response = await postToRelay(
    `${relayUrl}/structure`,
    'application/json',
    JSON.stringify(request),
  );
  return response && JSON.parse(response.resultJson);
};
