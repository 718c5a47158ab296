import { json, Router } from 'express';
import { z } from 'zod';
import { parseRequest } from './parseRequest.js';

const notificationSchema = z.object({ signedPayload: z.string() });

/** Receives App Store Server Notifications V2, which report refunds that the app never sends. */
export const createAppStoreNotificationsRouter = ({ entitlements }) =>
  Router().post('/app-store/notifications', json(), async ({ body }, response) => {
    const { signedPayload } = parseRequest(notificationSchema, body);
    await entitlements.applyAppStoreNotification(signedPayload);
    response.sendStatus(204);
  });
