import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { createNativeFunction } from '../appProcess';
import { assertDiskSpace, deviceState, requestPermission } from '../deviceState';

const CANCELED_RESULT = { canceled: true, assets: null };

const createCachePath = (extension) =>
  path.join(deviceState.cacheDirectory, `${randomUUID()}${extension}`);

const copyToCache = (sourcePath) => {
  const cachePath = createCachePath(path.extname(sourcePath));
  fs.copyFileSync(sourcePath, cachePath);
  return {
    uri: pathToFileURL(cachePath).href,
    name: path.basename(sourcePath),
    size: fs.statSync(cachePath).size,
  };
};

const createPickerResult = (sourcePaths) => ({
  canceled: false,
  assets: sourcePaths.map(copyToCache),
});

// A queued result may be a promise, which keeps the picker open until it resolves.
const launchPicker = createNativeFunction(async () => {
  const sourcePaths = await deviceState.pickerResults.shift();
  return sourcePaths ? createPickerResult(sourcePaths) : CANCELED_RESULT;
});

export const documentPickerFake = { getDocumentAsync: launchPicker };

export const imagePickerFake = {
  requestCameraPermissionsAsync: createNativeFunction(() => requestPermission('camera')),
  launchImageLibraryAsync: launchPicker,
  launchCameraAsync: async () => {
    if (deviceState.permissions.camera !== 'granted') throw new Error('Missing camera permission');
    return launchPicker();
  },
  getPendingResultAsync: createNativeFunction(() => {
    const sourcePaths = deviceState.pendingPickerResult;
    deviceState.pendingPickerResult = null;
    return sourcePaths && createPickerResult(sourcePaths);
  }),
};

const renderImage = async (uri, size) => {
  const { data, info } = await sharp(fileURLToPath(uri))
    .autoOrient()
    .resize(size)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const saveImage = async ({ format, compress }) => {
    assertDiskSpace();
    const outputPath = createCachePath(`.${format}`);
    await sharp(data, { raw: info })
      .toFormat(format, { quality: compress * 100 })
      .toFile(outputPath);
    return { uri: pathToFileURL(outputPath).href };
  };
  const { width, height } = info;
  return { width, height, saveAsync: createNativeFunction(saveImage), release: () => {} };
};

const createManipulatorContext = (uri) => {
  let size = {};
  const context = {
    resize: (requestedSize) => {
      size = requestedSize;
      return context;
    },
    renderAsync: createNativeFunction(() => renderImage(uri, size)),
    release: () => {},
  };
  return context;
};

export const imageManipulatorFake = {
  ImageManipulator: { manipulate: createManipulatorContext },
  SaveFormat: { JPEG: 'jpeg' },
};
