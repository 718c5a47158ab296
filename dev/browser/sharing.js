import { createElement, dialogs } from './dialogs';

const downloadFile = async (uri, fileName) => {
  createElement('a', { href: uri, download: fileName }).click();
  return true;
};

/** Displays shared text and downloads shared files. */
export const sharing = {
  shareText: async ({ title, text }) => {
    await dialogs.alert({ title: `Share “${title}”`, message: text });
    return true;
  },
  shareTextFile: ({ fileName, mimeType, text }) =>
    downloadFile(URL.createObjectURL(new Blob([text], { type: mimeType })), fileName),
  shareFile: async ({ uri, mimeType }) => {
    // The browser derives the file extension from the blob's type.
    const blob = new Blob([await (await fetch(uri)).blob()], { type: mimeType });
    return downloadFile(URL.createObjectURL(blob), 'Pocketcue');
  },
};
