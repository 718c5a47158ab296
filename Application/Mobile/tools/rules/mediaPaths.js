export const CACHE_DIRECTORY = 'cache';
export const EXPORT_DIRECTORY = `${CACHE_DIRECTORY}/exports`;

export const getCaptureDirectory = (captureId) => `captures/${captureId}`;

export const listMediaPaths = ({ imagePaths, audioPath, pdfPath }) =>
  [...imagePaths, audioPath, pdfPath].filter(Boolean);

/** Returns the lower-case extension of `fileName`, without the dot, or null. */
export const getFileExtension = (fileName) =>
  /\.([a-z0-9]{1,5})$/i.exec(fileName)?.[1].toLowerCase() ?? null;
