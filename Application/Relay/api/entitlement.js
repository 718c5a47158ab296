import { entitlementRequestSchema } from '@pocketcue/contract/requests.js';
import { json, Router } from 'express';
import { assertBodyInstallId } from './middleware/identifyInstall.js';
import { parseRequest } from './parseRequest.js';

export const createEntitlementRouter = ({ entitlements }) =>
  Router().post('/entitlement/verify', json(), async ({ install, body }, response) => {
    const { installId, platform, receipt } = parseRequest(entitlementRequestSchema, body);
    assertBodyInstallId(install, installId);
    response.json(await entitlements.verifyReceipt(install, platform, receipt));
  });
