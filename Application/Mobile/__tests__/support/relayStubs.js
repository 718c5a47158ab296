import { DateTime } from 'luxon';
import { device } from './device';
import { testRelay } from './testRelay';

export const createUsage = (fields) => ({
  periodMonth: DateTime.now().setZone(device.locale.timeZone).toFormat('yyyy-MM'),
  advancedUsed: 0,
  limit: 5,
  unlimited: false,
  ...fields,
});

export const createStructureResponse = (result) => ({
  body: { resultJson: JSON.stringify(result), usage: createUsage({ advancedUsed: 1 }) },
});

export const createQuotaResponse = () => ({
  status: 429,
  body: {
    status: 'error',
    code: 'quota_exceeded',
    message: 'Limit reached',
    usage: createUsage({ advancedUsed: 5 }),
  },
});

export const listRequests = (routePrefix) =>
  testRelay.requests.filter(({ route }) => route.startsWith(routePrefix));
