import { createDocumentPicker } from '@pocketcue/mobile/tools/services/documentPicker';
import { createImagePicker } from '@pocketcue/mobile/tools/services/imagePicker';
import { Asset } from 'expo-asset';
import { showDialog } from './dialogs';

const OWN_FILES_LABEL = 'Choose your own…';

const SAMPLES = {
  image: {
    'Portuguese menu': [require('../samples/menu.jpg')],
    'Electricity bill': [require('../samples/bill.jpg')],
    'Biology slides': [
      require('../samples/slide-1.jpg'),
      require('../samples/slide-2.jpg'),
      require('../samples/slide-3.jpg'),
    ],
  },
  audio: {
    'Launch meeting.m4a': [require('../samples/meeting.m4a')],
    'Water cycle lecture.m4a': [require('../samples/lecture.m4a')],
  },
  pdf: { 'Lease.pdf': [require('../samples/lease.pdf')] },
};

/** Resolves to the chosen sample's `name` and `uris`; `uris` is empty when cancelled. */
const chooseSample = async (kind) => {
  const name = await showDialog({
    title: 'Pick a sample',
    buttonLabels: [...Object.keys(SAMPLES[kind]), OWN_FILES_LABEL, 'Cancel'],
  });
  return { name, uris: (SAMPLES[kind][name] ?? []).map((asset) => Asset.fromModule(asset).uri) };
};

const pickPhotos = async (maxCount) => {
  const { name, uris } = await chooseSample('image');
  return name === OWN_FILES_LABEL
    ? createImagePicker().pickPhotos(maxCount)
    : uris.slice(0, maxCount);
};

export const imagePicker = {
  requestCameraPermission: async () => true,
  takePhoto: () => pickPhotos(1),
  pickPhotos,
  getPendingPhotos: async () => [],
};

export const documentPicker = {
  pickFile: async (kind) => {
    const { name, uris } = SAMPLES[kind] ? await chooseSample(kind) : { name: OWN_FILES_LABEL };
    if (name === OWN_FILES_LABEL) return createDocumentPicker().pickFile(kind);
    if (uris.length === 0) return null;
    const { size, type } = await (await fetch(uris[0])).blob();
    return { uri: uris[0], name, size, mimeType: type };
  },
};
