import { getCard } from '../db/cardStore';
import { insertCardJob, requeueCapture } from '../db/jobStore';
import { getSettings } from '../db/settingsStore';
import { requestScreen, unblockQueue } from './queueStore';

// An explicit request asks for consent again even after it was declined.
const prepareUserRequest = async (services) => {
  unblockQueue();
  if ((await getSettings(services)).uploadConsent !== 'granted') requestScreen('Consent');
};

export const retryCapture = async (services, { captureId, sourceLanguage }) => {
  await prepareUserRequest(services);
  await requeueCapture(services, { captureId, sourceLanguage });
};

export const requestRegeneration = async (services, { captureId, sourceLanguage }) => {
  await prepareUserRequest(services);
  await insertCardJob(services, { captureId, kind: 'regenerate', sourceLanguage });
};

/** Queues the generation of a meeting's email draft, unless it already has one. */
export const requestEmailDraft = async (services, { captureId }) => {
  if ((await getCard(services, captureId))?.emailDraft) return;
  await prepareUserRequest(services);
  await insertCardJob(services, { captureId, kind: 'email' });
};
