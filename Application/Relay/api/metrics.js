import { hash, timingSafeEqual } from 'node:crypto';
import { Router } from 'express';

const matchesSecret = (text, secret) =>
  timingSafeEqual(hash('sha256', text, 'buffer'), hash('sha256', secret, 'buffer'));

export const createMetricsRouter = ({ configuration: { metricsToken }, metrics: { registry } }) =>
  Router().get('/metrics', async (request, response) => {
    const authorization = request.get('Authorization') ?? '';
    if (metricsToken && !matchesSecret(authorization, `Bearer ${metricsToken}`)) {
      response.set('WWW-Authenticate', 'Bearer').sendStatus(401);
      return;
    }
    response.set('Content-Type', registry.contentType).end(await registry.metrics());
  });
