import { buildCapture, insertCapture } from '../db/captureStore';
import { runInTransaction, withConnection } from '../db/connection';
import { deleteCapture } from '../db/deletion';
import { deleteScheduledFiles, scheduleFileDeletions } from '../db/fileDeletionStore';
import { findRows, requireRow, updateRows } from '../db/rows';
import { checkImageCount } from '../rules/inputLimits';
import { listMediaPaths } from '../rules/mediaPaths';
import { importFiles } from './importFiles';
import { unblockQueue } from './queueStore';

// A draft is a capture that is still being photographed or recorded. It is stored from the start
// so that it survives the process, and is hidden from the Library and the queue until submitted.

export const createDraft = async (services, { inputKind, audioPath, ...options }) => {
  const capture = await buildCapture(services, options);
  await runInTransaction(services.database, (transaction) =>
    insertCapture(transaction, { ...capture, inputKind, audioPath, isDraft: true }),
  );
  return capture.id;
};

/** Returns the drafts, newest first. */
export const listDrafts = ({ database }) =>
  withConnection(database, (connection) =>
    findRows(connection, 'captures', { isDraft: true }, 'sortKey DESC'),
  );

/** Appends pages to a draft and returns the paths of all its pages. */
export const addDraftImages = (services, captureId, uris) =>
  importFiles(services, { captureId, uris, extension: 'jpg' }, async (transaction, paths) => {
    const draft = await requireRow(transaction, 'captures', captureId);
    const imagePaths = [...draft.imagePaths, ...paths];
    checkImageCount(imagePaths.length);
    await updateRows(transaction, 'captures', { id: captureId }, { imagePaths });
    return imagePaths;
  });

/** Applies `getChanges(draft)`, and deletes the files that the draft no longer refers to. */
const updateDraft = async (services, captureId, getChanges) => {
  const { draft, obsoletePaths } = await runInTransaction(
    services.database,
    async (transaction) => {
      const previousDraft = await requireRow(transaction, 'captures', captureId);
      const changes = getChanges(previousDraft);
      const draft = { ...previousDraft, ...changes };
      const obsoletePaths = listMediaPaths(previousDraft).filter(
        (path) => !listMediaPaths(draft).includes(path),
      );
      await updateRows(transaction, 'captures', { id: captureId }, changes);
      await scheduleFileDeletions(transaction, obsoletePaths);
      return { draft, obsoletePaths };
    },
  );
  await deleteScheduledFiles(services, obsoletePaths);
  return draft;
};

/** Removes one page and returns the paths of the others. */
export const removeDraftImage = async (services, captureId, removedPath) => {
  const draft = await updateDraft(services, captureId, ({ imagePaths }) => ({
    imagePaths: imagePaths.filter((path) => path !== removedPath),
  }));
  return draft.imagePaths;
};

/** Queues a draft. `audio` is the `{ audioPath, audioDurationSec }` of a finalized recording. */
export const submitDraft = async (services, captureId, audio) => {
  unblockQueue();
  await updateDraft(services, captureId, () => ({
    isDraft: false,
    ...(audio && {
      audioPath: audio.audioPath,
      audioDurationSec: Math.round(audio.audioDurationSec),
    }),
  }));
};

export const discardDraft = (services, captureId) => deleteCapture(services, { captureId });
