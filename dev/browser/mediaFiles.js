import { createStore, delMany, entries, set } from 'idb-keyval';

const readBlobAsBase64 = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

const createFile = (blob) => ({ blob, uri: URL.createObjectURL(blob) });

/** The mediaFiles interface over blobs in IndexedDB, plus `saveBlob` for the recorder. */
export const openBrowserMediaFiles = async () => {
  const store = createStore('pocketcue-media', 'files');
  const files = new Map((await entries(store)).map(([path, blob]) => [path, createFile(blob)]));

  const saveBlob = async (path, blob) => {
    await set(path, blob, store);
    URL.revokeObjectURL(files.get(path)?.uri);
    files.set(path, createFile(blob));
  };

  return {
    saveBlob,

    getUri: (path) => files.get(path)?.uri ?? '',

    importFile: async (sourceUri, path) => saveBlob(path, await (await fetch(sourceUri)).blob()),

    readBase64: (path) => readBlobAsBase64(files.get(path).blob),

    openReader: async (path) => {
      if (!files.has(path)) return null;
      const { blob } = files.get(path);
      return {
        size: blob.size,
        read: async (offset, length) =>
          new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
        close: async () => {},
      };
    },

    openWriter: async (path) => {
      const parts = [];
      return {
        write: async (bytes) => parts.push(new Blob([bytes])),
        close: () => saveBlob(path, new Blob(parts)),
      };
    },

    upload: async (path, url, { headers, signal }) => {
      const response = await fetch(url, {
        method: 'POST',
        headers,
        signal,
        body: files.get(path).blob,
      });
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        body: await response.text(),
      };
    },

    remove: async (path) => {
      const filePaths = [...files.keys()].filter((filePath) =>
        `${filePath}/`.startsWith(`${path}/`),
      );
      await delMany(filePaths, store);
      for (const filePath of filePaths) files.delete(filePath);
    },
  };
};
