import { RelayError } from '@pocketcue/contract/errors.js';

export const createOverloadedError = (cause) =>
  new RelayError('overloaded', 'Pocketcue is busy right now. Try again in a moment.', { cause });

export const createInterruptedError = () =>
  new RelayError('internal_error', 'Processing was interrupted. Please try again.');

/** Returns `error` if it is an expected failure, or else a generic one that is safe to show. */
export const toRelayError = (error) =>
  error instanceof RelayError
    ? error
    : new RelayError('internal_error', 'Something went wrong on our side. Please try again.', {
        cause: error,
      });

export class QuotaExceededError extends RelayError {
  constructor(usage) {
    super('quota_exceeded', `You have used all ${usage.limit} free actions this month.`);
    this.usage = usage;
  }
}
