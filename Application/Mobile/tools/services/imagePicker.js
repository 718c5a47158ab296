import { IMAGE_JPEG_QUALITY, IMAGE_LONG_EDGE_PX } from '@pocketcue/contract/limits.js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { UserFacingError } from '../rules/errors';

const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

// Always re-encodes: the picker can return HEIC, and encoding removes EXIF location data.
const encodeJpeg = async (uri) => {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own width and height can be 0 or ignore the EXIF orientation.
  let image = await context.renderAsync().catch((cause) => {
    throw new UserFacingError('One of the files couldn’t be opened as an image.', { cause });
  });
  const longEdge = image.width >= image.height ? 'width' : 'height';
  if (image[longEdge] > IMAGE_LONG_EDGE_PX) {
    const fullSizeImage = image;
    image = await context.resize({ [longEdge]: IMAGE_LONG_EDGE_PX }).renderAsync();
    fullSizeImage.release();
  }
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: IMAGE_JPEG_QUALITY });
  image.release();
  context.release();
  return jpeg.uri;
};

// Sequential, so that one decoded bitmap is in memory at a time.
const encodePickerResult = async (result, maxCount) => {
  const uris = [];
  for (const asset of result?.assets?.slice(0, maxCount) ?? []) {
    uris.push(await encodeJpeg(asset.uri));
  }
  return uris;
};

/** The photo functions resolve to temporary URIs of downscaled JPEGs, or to [] when cancelled. */
export const createImagePicker = () => ({
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,

  takePhoto: async () => encodePickerResult(await launchCameraAsync(PICKER_OPTIONS)),

  pickPhotos: async (maxCount) => {
    const result = await launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    // Android's fallback file chooser ignores selectionLimit.
    return encodePickerResult(result, maxCount);
  },

  /** The result of a picker that was open when Android killed the app. */
  getPendingPhotos: async () => encodePickerResult(await getPendingResultAsync()),
});
