import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import { fetchUpstream } from '../fetchUpstream.js';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const EXPIRY_MARGIN_SECONDS = 60;

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});
const tokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** Returns a function that resolves to a cached OAuth 2.0 access token for a service account. */
export const createAccessTokenProvider = async (serviceAccountJson) => {
  const account = serviceAccountSchema.parse(JSON.parse(serviceAccountJson));
  const privateKey = await importPKCS8(account.private_key, 'RS256');
  let cachedToken = { expiresAtMs: 0 };

  const requestToken = async (signal) => {
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(account.client_email)
      .setAudience(account.token_uri)
      .setIssuedAt()
      .setExpirationTime('10 minutes')
      .sign(privateKey);
    const response = await fetchUpstream(account.token_uri, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: GRANT_TYPE, assertion }),
      signal,
    });
    const token = tokenSchema.parse(await response.json());
    const lifetimeMs = (token.expires_in - EXPIRY_MARGIN_SECONDS) * 1000;
    return { value: token.access_token, expiresAtMs: Date.now() + lifetimeMs };
  };

  return async (signal) => {
    if (cachedToken.expiresAtMs <= Date.now()) cachedToken = await requestToken(signal);
    return cachedToken.value;
  };
};
