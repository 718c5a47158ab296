import { useState } from 'react';
import { restoreBackup } from '../backup/restoreBackup';
import { shareAnkiDeck, shareBackup, shareCalendar, shareCardText } from '../export/shareExports';
import { useStoreMutation } from './storeHooks';

const useMutationWithProgress = (run) => {
  const [percent, setPercent] = useState(0);
  // Whole percents limit the number of renders.
  const onProgress = (fraction) => setPercent(Math.floor(fraction * 100));
  const mutation = useStoreMutation((services, variables) => {
    setPercent(0);
    return run(services, { ...variables, onProgress });
  });
  return { ...mutation, progress: percent / 100 };
};

export const useShareCardText = () => useStoreMutation(shareCardText);

export const useExportAnki = () => useStoreMutation(shareAnkiDeck);

export const useExportCalendar = () => useStoreMutation(shareCalendar);

export const useExportBackup = () => useMutationWithProgress(shareBackup);

export const useRestoreBackup = () => useMutationWithProgress(restoreBackup);
