import { storeFiles } from '../db/fileDeletionStore';
import { getCaptureDirectory } from '../rules/mediaPaths';

/** Moves the files at `uris` into a capture's directory, then commits `writeRows(transaction, paths)`. */
export const importFiles = (services, { captureId, uris, extension }, writeRows) => {
  const { createId, mediaFiles } = services;
  const paths = uris.map(() => `${getCaptureDirectory(captureId)}/${createId()}.${extension}`);
  return storeFiles(services, {
    paths,
    writeFiles: async () => {
      for (const [index, uri] of uris.entries()) await mediaFiles.importFile(uri, paths[index]);
    },
    writeRows: (transaction) => writeRows(transaction, paths),
  });
};
