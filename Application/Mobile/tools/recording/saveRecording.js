import { discardDraft, submitDraft } from '../queue/drafts';

// Android can remount the app without restarting JavaScript, so recovery can overlap with a save.
const pendingSaves = new Map();

const finalizeDraft = async (services, { captureId, audioPath }) => {
  const audio = await services.recorder.finalizeRecording(audioPath);
  if (audio) await submitDraft(services, captureId, audio);
  else await discardDraft(services, captureId);
  return audio !== null;
};

/**
 * Turns a stopped recording into a pending capture with seekable audio. Resolves to false, and
 * deletes the draft, when the file holds no audio. After a rejection the draft is intact.
 */
export const saveRecording = (services, draft) => {
  const { captureId } = draft;
  if (!pendingSaves.has(captureId)) {
    const save = finalizeDraft(services, draft).finally(() => pendingSaves.delete(captureId));
    pendingSaves.set(captureId, save);
  }
  return pendingSaves.get(captureId);
};
