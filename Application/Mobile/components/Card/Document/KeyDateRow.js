import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { formatDate, formatRelativeDate } from '../../../tools/format/dates';
import { joinDetails } from '../../../tools/format/text';
import AppText from '../../Common/AppText';
import DateTile from '../../Common/DateTile';
import LowConfidenceBadge from '../../Common/LowConfidenceBadge';
import ComputedNote from '../ComputedNote';
import EditableItem from '../EditableItem';
import ReminderButton from '../ReminderButton';

const KeyDateRow = ({ item, today }) => {
  const { label, date, computedFrom, lowConfidence } = item;
  const isPast = date < today;

  return (
    <EditableItem
      listName="keyDates"
      item={item}
      actions={!isPast && <ReminderButton listName="keyDates" item={item} name={label} hasDate />}
    >
      <View style={styles.row}>
        <DateTile date={date} isPast={isPast} />
        <View style={styles.text}>
          <AppText variant="strong" tone={isPast ? 'body' : 'title'}>
            {label}
          </AppText>
          <AppText variant="detail" tone={isPast ? 'muted' : 'body'}>
            {joinDetails(formatDate(date), isPast ? 'Past' : formatRelativeDate(date, today))}
          </AppText>
          {computedFrom && <ComputedNote computedFrom={computedFrom} />}
          {lowConfidence && <LowConfidenceBadge />}
        </View>
      </View>
    </EditableItem>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});

export default memo(KeyDateRow);
