import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { addDraftImages, discardDraft, listDrafts } from '../../tools/queue/drafts';
import { saveRecording } from '../../tools/recording/saveRecording';
import { useServices } from '../../tools/ServicesContext';
import { showToast } from '../Common/toastStore';

/** At launch, restores the captures that were in progress when the app was killed. */
export const useDraftRecovery = () => {
  const services = useServices();
  const navigation = useNavigation();

  const recoverRecording = async ({ id: captureId, audioPath }) => {
    const isSaved = await saveRecording(services, { captureId, audioPath });
    if (isSaved) showToast('Your interrupted recording was saved', { tone: 'success' });
  };

  const recoverPages = async (draft) => {
    const captureId = draft.id;
    const pendingUris = await services.imagePicker.getPendingPhotos();
    const imagePaths =
      pendingUris.length > 0
        ? await addDraftImages(services, captureId, pendingUris)
        : draft.imagePaths;
    if (imagePaths.length === 0) await discardDraft(services, captureId);
    else navigation.dispatch(StackActions.push('CapturePages', { captureId, imagePaths }));
  };

  const { mutate: recoverDrafts } = useMutation({
    mutationFn: async () => {
      // The picker's pending result belongs to the newest draft, which is listed first.
      for (const draft of await listDrafts(services)) {
        await (draft.inputKind === 'recording' ? recoverRecording(draft) : recoverPages(draft));
      }
    },
  });

  useEffect(() => recoverDrafts(), [recoverDrafts]);
};
