import { MAX_IMAGE_COUNT } from '@pocketcue/contract/limits.js';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import {
  addDraftImages,
  discardDraft,
  removeDraftImage,
  submitDraft,
} from '../../tools/queue/drafts';
import { UserFacingError } from '../../tools/rules/errors';
import { useServices } from '../../tools/ServicesContext';
import { useDiscardGuard } from '../Capture/useDiscardGuard';

export const useDraftPages = ({ captureId, imagePaths: initialImagePaths }) => {
  const services = useServices();
  const { imagePicker } = services;
  const navigation = useNavigation();
  const [imagePaths, setImagePaths] = useState(initialImagePaths);
  const { mutate: runTask, isPending: isBusy } = useMutation({ mutationFn: (task) => task() });

  // A draft that is left without pages is deleted at the next launch.
  useDiscardGuard({
    isEnabled: imagePaths.length > 0,
    title: 'Discard these pages?',
    message: 'No card has been made from them yet.',
    onDiscard: () => runTask(() => discardDraft(services, captureId)),
  });

  const addPages = async (imageUris) => {
    if (imageUris.length > 0) setImagePaths(await addDraftImages(services, captureId, imageUris));
  };

  const takePhoto = async () => {
    if (!(await imagePicker.requestCameraPermission())) {
      throw new UserFacingError('Camera access is off. Add the page from Photos instead.');
    }
    await addPages(await imagePicker.takePhoto());
  };

  const pickPhotos = async () =>
    addPages(await imagePicker.pickPhotos(MAX_IMAGE_COUNT - imagePaths.length));

  const removePage = async (path) =>
    setImagePaths(await removeDraftImage(services, captureId, path));

  const submitPages = async () => {
    await submitDraft(services, captureId);
    navigation.replace('Processing', { captureId });
  };

  return {
    imagePaths,
    isBusy,
    takePhoto: () => runTask(takePhoto),
    pickPhotos: () => runTask(pickPhotos),
    removePage: (path) => runTask(() => removePage(path)),
    submitPages: () => runTask(submitPages),
  };
};
