import { CARD_JOB_KINDS } from '../rules/captureStatus';
import { UserFacingError } from '../rules/errors';
import { applyStatusEvent } from './captureStore';
import { runInTransaction, withConnection } from './connection';
import {
  deleteRows,
  findRow,
  insertRows,
  queryRow,
  queryRows,
  requireRow,
  updateRows,
} from './rows';

// A job row holds an idempotency key from before the request until the relay has deleted it.
// Kinds: transcribe, structure, regenerate, email, and purge (erase every job of the install).
// States:
//   active       to be run or resumed
//   finished     the result or rejection is saved; the relay's copy is to be released
//   cancelled    to be cancelled and refunded on the relay
//   unreachable  as cancelled, but Retry resumes it if the relay has not been told yet

const findActiveJob = (connection, captureId) =>
  findRow(connection, 'jobs', { captureId, state: 'active' });

const closeActiveJobs = (transaction, filter, state) =>
  updateRows(
    transaction,
    'jobs',
    { ...filter, state: 'active' },
    { state, closedAt: new Date().toISOString() },
  );

export const cancelActiveJobs = (transaction, filter) =>
  closeActiveJobs(transaction, filter, 'cancelled');

/**
 * Returns the oldest capture that waits for processing, or null. One whose request the relay may
 * already hold goes first, so that a result which was charged for is collected even at the limit.
 */
export const findNextCapture = ({ database }) =>
  withConnection(database, (connection) =>
    queryRow(
      connection,
      `SELECT id, status,
         EXISTS (SELECT 1 FROM jobs WHERE captureId = captures.id AND state = 'active')
           AS hasSubmittedJob
       FROM captures INDEXED BY queuedCaptures
       WHERE status IN ('pending', 'processing') AND NOT isPaused AND NOT isDraft
       ORDER BY status = 'processing' DESC, hasSubmittedJob DESC, sortKey LIMIT 1`,
    ),
  );

/** Returns the next Regenerate or email job, or null. */
export const findNextCardJob = ({ database }) =>
  withConnection(database, (connection) =>
    queryRow(
      connection,
      `SELECT * FROM jobs WHERE state = 'active' AND kind IN (SELECT value FROM json_each(?))
       ORDER BY isSubmitted, rowid LIMIT 1`,
      [JSON.stringify(CARD_JOB_KINDS)],
    ),
  );

/** Marks a capture `processing` and returns its next job, or null if it is no longer queued. */
export const startCaptureJob = ({ database, createId }, captureId) =>
  runInTransaction(database, async (transaction) => {
    const capture = await findRow(transaction, 'captures', { id: captureId });
    if (!capture || capture.isPaused) return null;
    await applyStatusEvent(transaction, captureId, 'start');

    const activeJob = await findActiveJob(transaction, captureId);
    if (activeJob) return activeJob;
    const needsTranscript =
      capture.audioPath && !(await findRow(transaction, 'sourceTexts', { captureId }));
    const kind = needsTranscript ? 'transcribe' : 'structure';
    const job = {
      idempotencyKey: createId(),
      captureId,
      kind,
      state: 'active',
      isSubmitted: false,
    };
    await insertRows(transaction, 'jobs', [job]);
    return job;
  });

/**
 * Queues a Regenerate or email job for a ready card. An existing email draft is never replaced.
 * `sourceLanguage` replaces the capture's only when the job succeeds.
 */
export const insertCardJob = ({ database, createId }, { captureId, kind, sourceLanguage }) =>
  runInTransaction(database, async (transaction) => {
    const capture = await requireRow(transaction, 'captures', captureId);
    if (kind === 'email' && (await findRow(transaction, 'emailDrafts', { captureId }))) return;
    const activeJob = await findActiveJob(transaction, captureId);
    if (activeJob?.kind === kind) return;
    if (activeJob || capture.status !== 'ready') {
      throw new UserFacingError('This card is still being worked on. Try again when it’s ready.');
    }
    await updateRows(transaction, 'captures', { id: captureId }, { jobError: null });
    await insertRows(transaction, 'jobs', [
      { idempotencyKey: createId(), captureId, kind, state: 'active', sourceLanguage },
    ]);
  });

export const isJobActive = ({ database }, { idempotencyKey }) =>
  withConnection(database, async (connection) =>
    Boolean(await findRow(connection, 'jobs', { idempotencyKey, state: 'active' })),
  );

/** Records that the relay may hold `job`. Returns false when the job is no longer active. */
export const markJobSubmitted = ({ database }, { idempotencyKey }) =>
  runInTransaction(database, async (transaction) => {
    const filter = { idempotencyKey, state: 'active' };
    return (await updateRows(transaction, 'jobs', filter, { isSubmitted: true })).changes > 0;
  });

/**
 * Moves `job` to `state` and commits `writeOutcome(transaction)` with it. Does nothing when the
 * job is no longer active, which drops a late response for a cancelled or deleted capture.
 */
export const finishJob = ({ database }, { idempotencyKey }, state, writeOutcome) =>
  runInTransaction(database, async (transaction) => {
    const { changes } = await closeActiveJobs(transaction, { idempotencyKey }, state);
    if (changes > 0) await writeOutcome(transaction);
  });

export const listClosedJobs = ({ database }) =>
  withConnection(database, (connection) =>
    queryRows(connection, "SELECT * FROM jobs WHERE state <> 'active' ORDER BY rowid"),
  );

export const deleteClosedJob = ({ database }, { idempotencyKey, state }) =>
  runInTransaction(database, (transaction) =>
    deleteRows(transaction, 'jobs', { idempotencyKey, state }),
  );

export const deferCapture = ({ database }, captureId) =>
  runInTransaction(database, (transaction) => applyStatusEvent(transaction, captureId, 'defer'));

/** Queues a capture again, with a new `sourceLanguage` (null to detect it) if one is given. */
export const requeueCapture = ({ database }, { captureId, sourceLanguage }) =>
  runInTransaction(database, async (transaction) => {
    const { status } = await requireRow(transaction, 'captures', captureId);
    if (sourceLanguage !== undefined) {
      await updateRows(transaction, 'captures', { id: captureId }, { sourceLanguage });
    } else if (status === 'failed') {
      const changes = { state: 'active', closedAt: null };
      await updateRows(transaction, 'jobs', { captureId, state: 'unreachable' }, changes);
    }
    await applyStatusEvent(transaction, captureId, 'retry');
  });

export const cancelProcessing = ({ database }, { captureId }) =>
  runInTransaction(database, async (transaction) => {
    await cancelActiveJobs(transaction, { captureId });
    await applyStatusEvent(transaction, captureId, 'cancel');
  });

export const dismissJobError = ({ database }, { captureId }) =>
  runInTransaction(database, (transaction) =>
    updateRows(transaction, 'captures', { id: captureId }, { jobError: null }),
  );
