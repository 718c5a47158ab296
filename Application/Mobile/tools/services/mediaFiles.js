import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { CACHE_DIRECTORY } from '../rules/mediaPaths';

const getRootDirectory = (path) =>
  path.startsWith(`${CACHE_DIRECTORY}/`) ? Paths.cache : Paths.document;

const getFile = (path) => new File(getRootDirectory(path), path);

const createParentDirectory = (file) =>
  file.parentDirectory.create({ intermediates: true, idempotent: true });

/** File access by relative path: the absolute documents path changes when iOS updates the app. */
export const createMediaFiles = () => ({
  getUri: (path) => getFile(path).uri,

  importFile: async (sourceUri, path) => {
    const file = getFile(path);
    createParentDirectory(file);
    await new File(sourceUri).move(file, { overwrite: true });
  },

  readBase64: (path) => getFile(path).base64(),

  openReader: async (path) => {
    const file = getFile(path);
    if (!file.exists) return null;
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: handle.size,
      read: async (offset, length) => {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },

  openWriter: async (path) => {
    const file = getFile(path);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      write: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },

  upload: (path, url, { headers, signal, onProgress }) =>
    getFile(path).upload(url, {
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / Math.max(1, totalBytes)),
    }),

  remove: async (path) => {
    // On iOS, constructing a File for an existing directory can throw.
    const directory = new Directory(getRootDirectory(path), path);
    const entry = directory.exists ? directory : getFile(path);
    if (entry.exists) entry.delete();
  },
});
