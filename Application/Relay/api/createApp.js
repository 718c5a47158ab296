import { RelayError } from '@pocketcue/contract/errors.js';
import express from 'express';
import { createAppStoreNotificationsRouter } from './appStoreNotifications.js';
import { createEntitlementRouter } from './entitlement.js';
import { createHealthRouter } from './health.js';
import { createJobsRouter } from './jobs.js';
import { createMetricsRouter } from './metrics.js';
import { handleError } from './middleware/handleError.js';
import { identifyInstall } from './middleware/identifyInstall.js';
import { limitRates } from './middleware/limitRates.js';
import { observeRequests } from './middleware/observeRequests.js';
import { createStructureRouter } from './structure.js';
import { createTranscribeRouter } from './transcribe.js';
import { createUsageRouter } from './usage.js';

const disableCaching = (request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

const rejectUnknownRoute = () => {
  throw new RelayError('not_found', 'The relay has no such route.');
};

export const createApp = (dependencies) => {
  const { configuration, getCurrentTime, logger } = dependencies;
  const { ratesPerMinute, trustedProxyCount } = configuration;

  return express()
    .disable('x-powered-by')
    .disable('etag')
    .set('trust proxy', trustedProxyCount)
    .use(observeRequests(dependencies), disableCaching)
    .use(limitRates(ratesPerMinute.address))
    .use(createHealthRouter(dependencies))
    .use(createMetricsRouter(dependencies))
    .use(createAppStoreNotificationsRouter(dependencies))
    .use(
      ['/usage', '/structure', '/transcribe', '/jobs', '/entitlement'],
      identifyInstall(getCurrentTime),
      limitRates(ratesPerMinute.install, ({ install }) => install.id),
    )
    .use(createUsageRouter(dependencies))
    .use(createStructureRouter(dependencies))
    .use(createTranscribeRouter(dependencies))
    .use(createJobsRouter(dependencies))
    .use(createEntitlementRouter(dependencies))
    .use(rejectUnknownRoute, handleError(logger));
};
