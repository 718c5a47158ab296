import { getDocumentAsync } from 'expo-document-picker';

const MIME_TYPE_BY_KIND = {
  pdf: 'application/pdf',
  audio: 'audio/*',
  // Cloud storage providers report inconsistent types for archives.
  backup: '*/*',
};

export const createDocumentPicker = () => ({
  /** Resolves to a temporary copy of the chosen file, or to null when cancelled. */
  pickFile: async (kind) => {
    const { canceled, assets } = await getDocumentAsync({ type: MIME_TYPE_BY_KIND[kind] });
    if (canceled) return null;
    const { uri, name, size, mimeType } = assets[0];
    return { uri, name, size, mimeType };
  },
});
