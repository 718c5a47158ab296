import RowGroup from '../Common/RowGroup';
import SectionLabel from '../Common/SectionLabel';
import ValueRow from '../Common/ValueRow';
import { useDataActions } from './useDataActions';

const getProgressProps = ({ isPending, progress }) => ({
  busy: isPending,
  value: isPending ? `${Math.round(progress * 100)}%` : undefined,
});

const DataSection = ({ settings }) => {
  const actions = useDataActions();
  const { exportCalendar, exportBackup, restoreBackup, deleteAllData } = actions;
  const isBusy = exportBackup.isPending || restoreBackup.isPending || deleteAllData.isPending;
  const hasConsent = settings.uploadConsent === 'granted';

  return (
    <>
      <SectionLabel label="Your data" />
      <RowGroup>
        <ValueRow
          icon="cloud-upload-outline"
          label="Uploads for processing"
          value={hasConsent ? 'On' : 'Off'}
          onPress={hasConsent ? actions.handleRevokeConsent : actions.handleReviewConsent}
        />
        <ValueRow
          icon="calendar-outline"
          label="Export dates and tasks"
          busy={exportCalendar.isPending}
          onPress={exportCalendar.mutate}
        />
        <ValueRow
          {...getProgressProps(exportBackup)}
          icon="archive-outline"
          label="Back up library"
          disabled={isBusy}
          onPress={exportBackup.mutate}
        />
        <ValueRow
          {...getProgressProps(restoreBackup)}
          icon="download-outline"
          label="Restore from backup"
          disabled={isBusy}
          onPress={actions.handleRestore}
        />
        <ValueRow
          icon="trash-outline"
          label="Delete all data"
          tone="error"
          busy={deleteAllData.isPending}
          disabled={isBusy}
          onPress={actions.handleDeleteAll}
        />
      </RowGroup>
    </>
  );
};

export default DataSection;
