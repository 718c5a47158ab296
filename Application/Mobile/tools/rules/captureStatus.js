/** Job kinds that run on a `ready` card and never change its status. */
export const CARD_JOB_KINDS = ['regenerate', 'email'];

const TRANSITIONS = {
  start: { from: ['pending'], changes: { status: 'processing' } },
  defer: { from: ['processing'], changes: { status: 'pending' } },
  succeed: { from: ['processing'], changes: { status: 'ready' } },
  fail: { from: ['processing'], changes: { status: 'failed' } },
  cancel: { from: ['pending', 'processing'], changes: { status: 'pending', isPaused: true } },
  retry: {
    from: ['pending', 'failed'],
    changes: { status: 'pending', isPaused: false, errorMessage: null },
  },
};

/** Returns the changes that `event` makes to a capture in `status`, or null if it does not apply. */
export const getStatusChanges = (status, event) =>
  TRANSITIONS[event].from.includes(status) ? TRANSITIONS[event].changes : null;
