import {
  IMAGE_JPEG_QUALITY,
  IMAGE_LONG_EDGE_PX,
  MAX_IMAGE_COUNT,
} from '@pocketcue/contract/limits.js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { formatCount } from '../format/text';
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

/**
 * The photo functions resolve to temporary URIs of downscaled JPEGs, or to [] when cancelled.
 * `deleteOriginal(uri)` removes the full-size copy that the system picker leaves in the cache.
 */
export const createImagePicker = ({ deleteOriginal } = {}) => {
  // Sequential, so that one decoded bitmap is in memory at a time.
  const encodePickerResult = async (result, maxCount = MAX_IMAGE_COUNT) => {
    const originalUris = result?.assets?.map(({ uri }) => uri) ?? [];
    try {
      // Android's fallback file chooser ignores selectionLimit.
      if (originalUris.length > maxCount) {
        throw new UserFacingError(`Choose at most ${formatCount(maxCount, 'photo')}.`);
      }
      const jpegUris = [];
      for (const uri of originalUris) jpegUris.push(await encodeJpeg(uri));
      return jpegUris;
    } finally {
      originalUris.forEach((uri) => deleteOriginal?.(uri));
    }
  };

  return {
    requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,

    takePhoto: async () => encodePickerResult(await launchCameraAsync(PICKER_OPTIONS)),

    pickPhotos: async (maxCount) => {
      const result = await launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: maxCount,
      });
      return encodePickerResult(result, maxCount);
    },

    /** The result of a picker that was open when Android killed the app. */
    getPendingPhotos: async () => encodePickerResult(await getPendingResultAsync()),
  };
};
