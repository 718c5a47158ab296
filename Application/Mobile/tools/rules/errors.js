import { RelayError } from '@pocketcue/contract/errors.js';

const DISK_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space/i;

/** An expected failure whose `message` is displayed verbatim. */
export class UserFacingError extends Error {
  constructor(message, options) {
    super(message, options);
    this.name = 'UserFacingError';
  }
}

export const getErrorMessage = (error) => {
  if (error instanceof UserFacingError || error instanceof RelayError) return error.message;
  if (DISK_FULL_PATTERN.test(error?.message)) {
    return 'Your phone is out of storage, so this was not saved. Free up some space and try again.';
  }
  return 'Something went wrong and nothing was changed. Please try again.';
};

export const createInvalidResponseError = (cause) =>
  new RelayError('invalid_response', 'The server’s answer couldn’t be read. Please try again.', {
    cause,
  });

export const createQuotaError = (usage) =>
  Object.assign(new RelayError('quota_exceeded', 'You’ve used this month’s free actions.'), {
    usage,
  });
