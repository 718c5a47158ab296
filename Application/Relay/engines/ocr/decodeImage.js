import { RelayError } from '@pocketcue/contract/errors.js';
import { MAX_IMAGE_PIXELS } from '@pocketcue/contract/limits.js';
import sharp from 'sharp';

const MAX_LONG_EDGE_PX = 3072;

// Process-wide: only the photo decoders may parse uploads, and decoded images are not cached.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
sharp.cache(false);

const rejectUnsupportedMedia = (cause) => {
  throw new RelayError('unsupported_media', 'This file is not a JPEG, PNG or WebP photo.', {
    cause,
  });
};

const convertToBitmap = async (pipeline) => {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
};

/** Validates the header of an uploaded image and returns it as a sharp pipeline. */
export const openImage = async (imageBuffer) => {
  if (imageBuffer.length === 0) rejectUnsupportedMedia();
  const image = sharp(imageBuffer, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(rejectUnsupportedMedia);
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new RelayError(
      'limit_exceeded',
      `A photo can have at most ${MAX_IMAGE_PIXELS / 1e6} megapixels.`,
    );
  }
  return image;
};

/** Decodes an uploaded image to an RGB bitmap `{data, width, height}` in its EXIF orientation. */
export const decodeImage = async (imageBuffer) => {
  const image = await openImage(imageBuffer);
  return convertToBitmap(
    image
      .autoOrient()
      .flatten({ background: 'white' })
      .resize(MAX_LONG_EDGE_PX, MAX_LONG_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
      .toColourspace('srgb'),
  ).catch(rejectUnsupportedMedia);
};

export const resizeBitmap = ({ data, width, height }, size) =>
  convertToBitmap(
    sharp(data, { raw: { width, height, channels: 3 } }).resize({ ...size, fit: 'fill' }),
  );
