import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { APPLICATION_ID } from '@pocketcue/contract/products.js';
import express from 'express';
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';
import { startMockServer } from './startMockServer.js';
import { createTemporaryDirectory } from './startTestRelay.js';

const ACCESS_TOKEN = 'mock-access-token';
const CLIENT_EMAIL = 'relay@example.com';

const createPurchasesRouter = (state) =>
  express
    .Router()
    .use((request, response, next) => {
      if (state.failureStatus) return response.sendStatus(state.failureStatus);
      if (request.get('Authorization') !== `Bearer ${ACCESS_TOKEN}`) {
        return response.sendStatus(401);
      }
      next();
    })
    .get('/subscriptionsv2/tokens/:token', ({ params }, response) => {
      const purchase = state.purchases.get(params.token);
      response.status(purchase ? 200 : 400).json(purchase);
    })
    .post('/subscriptions/:productId/tokens/:token\\:acknowledge', ({ params }, response) => {
      state.purchases.get(params.token).acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      response.sendStatus(204);
    });

/**
 * Mocks Google's token endpoint and the Play Developer API. A test fills `state.purchases` with
 * SubscriptionPurchaseV2 objects by token, and sets `state.failureStatus` for an outage.
 */
export const startGooglePlayMock = async () => {
  const { privateKey, publicKey } = await generateKeyPair('RS256', { extractable: true });
  const state = { purchases: new Map(), failureStatus: null };

  const issueToken = async ({ body }, response) => {
    const options = { issuer: CLIENT_EMAIL, audience: tokenUrl, requiredClaims: ['scope', 'exp'] };
    await jwtVerify(body.assertion, publicKey, options);
    response.json({ access_token: ACCESS_TOKEN, expires_in: 3599, token_type: 'Bearer' });
  };
  const purchasesPath = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;
  const server = await startMockServer(
    express()
      .post('/token', express.urlencoded(), issueToken)
      .use(purchasesPath, createPurchasesRouter(state)),
  );
  const tokenUrl = `${server.url}/token`;

  const directory = await createTemporaryDirectory();
  const serviceAccountFile = path.join(directory.path, 'service-account.json');
  const serviceAccount = {
    client_email: CLIENT_EMAIL,
    private_key: await exportPKCS8(privateKey),
    token_uri: tokenUrl,
  };
  await writeFile(serviceAccountFile, JSON.stringify(serviceAccount));

  const stop = () => Promise.all([server.stop(), directory.remove()]);
  return { url: server.url, serviceAccountFile, state, stop };
};
