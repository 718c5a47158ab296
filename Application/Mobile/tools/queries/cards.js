import { getCard, getSourceText, renameCapture, updateEmailDraft } from '../db/cardStore';
import { deleteCapture } from '../db/deletion';
import { dismissJobError } from '../db/jobStore';
import { requestEmailDraft, requestRegeneration } from '../queue/jobRequests';
import { LIST_NAMES } from '../rules/items';
import { useOptimisticMutation, useStoreMutation, useStoreQuery } from './storeHooks';

const CARD_TABLES = ['captures', 'trips', 'jobs', 'emailDrafts', 'quizSessions', ...LIST_NAMES];

const getCardQueryKey = (captureId) => ['card', captureId];

/** Returns an optimistic update that merges `getChanges(card)` into the cached card. */
export const createCardUpdate = (captureId, getChanges) => ({
  queryKey: getCardQueryKey(captureId),
  update: (card) => ({ ...card, ...getChanges(card) }),
});

export const useCard = (captureId) =>
  useStoreQuery({
    queryKey: getCardQueryKey(captureId),
    read: (services) => getCard(services, captureId),
    dependsOn: CARD_TABLES,
    // A closed card is not refreshed, so a cached copy would reopen with outdated content.
    gcTime: 0,
  });

export const useSourceText = (captureId, { enabled = true } = {}) =>
  useStoreQuery({
    queryKey: ['sourceText', captureId],
    read: (services) => getSourceText(services, captureId),
    dependsOn: ['sourceTexts'],
    enabled,
    staleTime: Infinity,
    gcTime: 0,
  });

export const useRenameCapture = () =>
  useOptimisticMutation(renameCapture, ({ captureId, title }) => [
    createCardUpdate(captureId, () => ({ title })),
  ]);

export const useUpdateEmailDraft = () =>
  useOptimisticMutation(updateEmailDraft, ({ captureId, changes }) => [
    createCardUpdate(captureId, (card) => ({ emailDraft: { ...card.emailDraft, ...changes } })),
  ]);

export const useDeleteCapture = () => useStoreMutation(deleteCapture);

export const useRegenerate = () => useStoreMutation(requestRegeneration);

export const useRequestEmailDraft = () => useStoreMutation(requestEmailDraft);

export const useDismissJobError = () => useStoreMutation(dismissJobError);
