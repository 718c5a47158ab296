import { RelayError } from '@pocketcue/contract/errors.js';
import { ipKeyGenerator } from 'express-rate-limit';
import { DateTime } from 'luxon';
import { z } from 'zod';
import { hashInstallId } from '../../jobs/installKeys.js';
import { parseRequest } from '../parseRequest.js';

// Luxon caches every zone name that it receives, so it is given only canonical ones.
const getCanonicalTimeZone = (timeZone) => {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
};

const headerSchema = z.object({
  'x-install-id': z.guid().toLowerCase(),
  'x-time-zone': z.string().transform(getCanonicalTimeZone).pipe(z.string()).default('UTC'),
  'idempotency-key': z
    .string()
    .regex(/^[\x21-\x7e]{1,200}$/)
    .optional(),
});

/** Sets `request.install` to {id, hash, address, today}; `today` is the date on the device. */
export const identifyInstall = (getCurrentTime) => (request, response, next) => {
  const headers = parseRequest(headerSchema, request.headers);
  const id = headers['x-install-id'];
  const today = DateTime.fromJSDate(getCurrentTime(), { zone: headers['x-time-zone'] }).toISODate();
  request.install = { id, hash: hashInstallId(id), address: ipKeyGenerator(request.ip), today };
  next();
};

export const assertBodyInstallId = (install, installId = install.id) => {
  if (installId.toLowerCase() !== install.id) {
    throw new RelayError('malformed_request', 'installId does not match the X-Install-Id header.');
  }
};
