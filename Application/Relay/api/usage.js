import { Router } from 'express';

export const createUsageRouter = ({ ledger }) =>
  Router().get('/usage', async ({ install }, response) => {
    response.json(await ledger.getUsage(install));
  });
