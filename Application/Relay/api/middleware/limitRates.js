import { RelayError } from '@pocketcue/contract/errors.js';
import { rateLimit } from 'express-rate-limit';

const WINDOW_MS = 60_000;

// 429 is reserved for the allowance, so an exceeded rate is reported as 503.
const rejectRequest = (request, response, next) => {
  const remainingMs = request.rateLimit.resetTime - Date.now();
  response.set('Retry-After', Math.max(1, Math.ceil(remainingMs / 1000)));
  next(new RelayError('overloaded', 'Too many requests. Try again in a minute.'));
};

/** Limits all requests and POST requests per minute, by `keyGenerator` or else by IP address. */
export const limitRates = ({ requests, posts }, keyGenerator) => {
  const options = {
    windowMs: WINDOW_MS,
    keyGenerator,
    handler: rejectRequest,
    legacyHeaders: false,
    // Its checks print to stderr whenever a client sends a forwarding header.
    validate: false,
  };
  return [
    rateLimit({ ...options, limit: requests }),
    rateLimit({ ...options, limit: posts, skip: ({ method }) => method !== 'POST' }),
  ];
};
