import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { formatDate, formatRelativeDate } from '../../tools/format/dates';
import { joinDetails } from '../../tools/format/text';
import { useCurrentTime } from '../../tools/queries/clock';
import AppText from '../Common/AppText';
import DateTile from '../Common/DateTile';
import ListRow from '../Common/ListRow';
import LowConfidenceBadge from '../Common/LowConfidenceBadge';

const UpcomingDateRow = ({ keyDate, today }) => {
  const navigation = useNavigation();
  const { captureId, captureTitle, label, date, lowConfidence, reminderAt } = keyDate;
  const currentTime = useCurrentTime();
  const hasPendingReminder = reminderAt !== null && reminderAt > currentTime;

  return (
    <ListRow
      leading={<DateTile date={date} />}
      title={label}
      onPress={() => navigation.navigate('Card', { captureId })}
    >
      <AppText variant="detail">
        {joinDetails(formatDate(date), formatRelativeDate(date, today))}
      </AppText>
      <AppText variant="caption" numberOfLines={1}>
        {joinDetails(hasPendingReminder && 'Reminder set', captureTitle)}
      </AppText>
      {lowConfidence && <LowConfidenceBadge />}
    </ListRow>
  );
};

export default memo(UpcomingDateRow);
