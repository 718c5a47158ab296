import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { formatCount } from '../../tools/format/text';
import { useExportBackup, useExportCalendar, useRestoreBackup } from '../../tools/queries/exports';
import { useDeleteAllData, useUpdateSettings } from '../../tools/queries/settings';
import { useServices } from '../../tools/ServicesContext';
import { showToast } from '../Common/toastStore';

const showRestoreSummary = ({ restoredCount, skippedCount }) => {
  const skippedText = skippedCount > 0 ? `, ${skippedCount} already in your library` : '';
  showToast(`Restored ${formatCount(restoredCount, 'capture')}${skippedText}`, { tone: 'success' });
};

export const useDataActions = () => {
  const navigation = useNavigation();
  const { dialogs, documentPicker } = useServices();
  const updateSettings = useUpdateSettings();
  const exportCalendar = useExportCalendar();
  const exportBackup = useExportBackup();
  const restoreBackup = useRestoreBackup();
  const deleteAllData = useDeleteAllData();

  const pickBackup = useMutation({
    mutationFn: () => documentPicker.pickFile('backup'),
    onSuccess: (file) => {
      if (file) restoreBackup.mutate({ uri: file.uri }, { onSuccess: showRestoreSummary });
    },
  });

  const handleRevokeConsent = async () => {
    const isConfirmed = await dialogs.confirm({
      title: 'Turn off uploads?',
      message:
        'New captures stay on this phone, and no cards are made until you turn them on again.',
      confirmLabel: 'Turn off',
    });
    if (isConfirmed) updateSettings.mutate({ uploadConsent: 'declined' });
  };

  const handleDeleteAll = async () => {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete all data?',
      message:
        'This deletes every card, trip, photo, recording and reminder, your settings and allergies, and anything the server still holds. It can’t be undone. Your install ID, usage and subscription are kept.',
      confirmLabel: 'Delete all',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteAllData.mutate(undefined, { onSuccess: () => showToast('All data deleted') });
    }
  };

  return {
    exportCalendar,
    exportBackup,
    restoreBackup,
    deleteAllData,
    handleRestore: pickBackup.mutate,
    handleReviewConsent: () => navigation.navigate('Consent'),
    handleRevokeConsent,
    handleDeleteAll,
  };
};
