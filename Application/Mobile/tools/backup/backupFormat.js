import { UserFacingError } from '../rules/errors';
import { getFileExtension, listMediaPaths } from '../rules/mediaPaths';

export const BACKUP_FORMAT = 'pocketcue-backup';
export const BACKUP_VERSION = 1;
export const BACKUP_MIME_TYPE = 'application/x-tar';

export const MANIFEST_ENTRY_NAME = 'manifest.json';
export const LIBRARY_ENTRY_NAME = 'library.json';
export const CHECKSUM_ENTRY_NAME = 'checksum.json';

export const getCaptureEntryName = (captureId) => `captures/${captureId}/capture.json`;

export const isCaptureEntryName = (name) => name.endsWith('/capture.json');

/** Returns the entry `name` and the `path` on the phone of each media file of `capture`. */
export const listMediaEntries = (capture) =>
  listMediaPaths(capture).map((path, index) => ({
    name: `captures/${capture.id}/${index + 1}.${getFileExtension(path) ?? 'bin'}`,
    path,
  }));

export const createCorruptBackupError = () =>
  new UserFacingError('This backup is damaged or incomplete. Nothing was changed.');
