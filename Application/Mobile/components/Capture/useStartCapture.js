import { MAX_IMAGE_COUNT } from '@pocketcue/contract/limits.js';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useImportCapture } from '../../tools/queries/captures';
import { addDraftImages, createDraft, discardDraft, submitDraft } from '../../tools/queue/drafts';
import { useServices } from '../../tools/ServicesContext';
import { closeCaptureSheet } from './captureSheetStore';
import { useInputPermissions } from './useInputPermissions';

// The draft is stored first, because Android may kill the app while the picker is open.
const createImageDraft = async (services, options, pickImages) => {
  const captureId = await createDraft(services, { ...options, inputKind: 'images' });
  let imagePaths = [];
  try {
    const imageUris = await pickImages();
    if (imageUris.length > 0) imagePaths = await addDraftImages(services, captureId, imageUris);
  } finally {
    if (imagePaths.length === 0) await discardDraft(services, captureId);
  }
  return imagePaths.length > 0 ? { captureId, imagePaths } : null;
};

/** `startCapture(inputName)` acquires the input, then replaces the sheet with the next screen. */
export const useStartCapture = (options) => {
  const services = useServices();
  const { documentPicker, imagePicker } = services;
  const navigation = useNavigation();
  const importCapture = useImportCapture();
  const { deniedInputs, requestPermission } = useInputPermissions();

  const openScreen = (routeName, params) => {
    navigation.navigate(routeName, params);
    closeCaptureSheet();
  };

  const takePhoto = async () => {
    if (!(await requestPermission('camera'))) return;
    const draft = await createImageDraft(services, options, imagePicker.takePhoto);
    if (draft) openScreen('CapturePages', draft);
  };

  const importPhotos = async () => {
    const pickImages = () => imagePicker.pickPhotos(MAX_IMAGE_COUNT);
    const draft = await createImageDraft(services, options, pickImages);
    if (!draft) return;
    await submitDraft(services, draft.captureId);
    openScreen('Processing', { captureId: draft.captureId });
  };

  const openRecorder = async () => {
    if (await requestPermission('recording')) openScreen('Recorder', { options });
  };

  const importFile = async (kind) => {
    const file = await documentPicker.pickFile(kind);
    if (!file) return;
    importCapture.mutate(
      { ...options, [kind]: file },
      { onSuccess: (captureId) => openScreen('Processing', { captureId }) },
    );
  };

  const handlerByInput = {
    camera: takePhoto,
    photos: importPhotos,
    recording: openRecorder,
    pdf: () => importFile('pdf'),
    audio: () => importFile('audio'),
    text: () => openScreen('CaptureText', { options }),
  };
  const start = useMutation({ mutationFn: async (inputName) => handlerByInput[inputName]() });

  return {
    startCapture: start.mutate,
    startingInput: start.isPending || importCapture.isPending ? start.variables : null,
    deniedInputs,
  };
};
