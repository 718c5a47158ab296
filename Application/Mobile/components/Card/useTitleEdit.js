import { useRenameCapture } from '../../tools/queries/cards';

const FIELDS = [{ name: 'title', label: 'Title' }];

/** Returns the inline edit that renames `card`. */
export const useTitleEdit = (card) => {
  const renameCapture = useRenameCapture();
  return {
    key: card.id,
    recordName: 'capture',
    fields: FIELDS,
    record: card,
    saveChanges: ({ title }) => renameCapture.mutateAsync({ captureId: card.id, title }),
  };
};
