import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { formatDateRange } from '../../tools/format/dates';
import { useUpdateTrip } from '../../tools/queries/trips';
import { getTripDateError } from '../../tools/rules/fieldSchemas';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import IconText from '../Common/IconText';
import InlineDateField from '../Common/InlineEdit/InlineDateField';
import InlineEditForm from '../Common/InlineEdit/InlineEditForm';
import { useIsEditing } from '../Common/InlineEdit/useInlineEditor';
import Panel from '../Common/Panel';
import Touchable from '../Common/Touchable';

const FIELDS = [
  { name: 'name', label: 'Trip name', autoCapitalize: 'words' },
  { name: 'destination', label: 'Destination', autoCapitalize: 'words' },
  { name: 'startDate', label: 'Start date', Field: InlineDateField, isOptional: true },
  { name: 'endDate', label: 'End date', Field: InlineDateField, isOptional: true },
];

const TripSummary = ({ trip, editor }) => {
  const updateTrip = useUpdateTrip();
  const isEditing = useIsEditing(editor, trip.id);
  const dateRange = formatDateRange(trip.startDate, trip.endDate);

  const handleEdit = () =>
    editor.startEdit({
      key: trip.id,
      recordName: 'trip',
      fields: FIELDS,
      record: trip,
      validateRecord: (values) => ({ endDate: getTripDateError(values) }),
      saveChanges: (changes) => updateTrip.mutateAsync({ tripId: trip.id, changes }),
    });

  if (isEditing) return <InlineEditForm editor={editor} fields={FIELDS} />;
  return (
    <Touchable accessibilityHint="Edits this trip" onPress={handleEdit}>
      <Panel hero style={styles.panel}>
        <View style={styles.titleRow}>
          <AppText variant="heading" style={styles.title}>
            {trip.name}
          </AppText>
          <Icon name="create-outline" style={styles.editIcon} />
        </View>
        <IconText icon="location-outline" tone={trip.destination ? 'body' : 'muted'}>
          {trip.destination ?? 'Add a destination'}
        </IconText>
        <IconText icon="calendar-outline" tone={dateRange ? 'body' : 'muted'}>
          {dateRange ?? 'Add dates'}
        </IconText>
      </Panel>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  editIcon: { marginTop: spacing.sm },
});

export default TripSummary;
