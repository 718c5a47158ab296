import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { CAPTURE_MODES } from '../../constants/captureModes';
import { formatLocalDate } from '../../tools/format/dates';
import { formatCount, joinDetails } from '../../tools/format/text';
import { useTimeZone } from '../../tools/queries/clock';
import AppText from '../Common/AppText';
import Badge from '../Common/Badge';
import HighlightedText from '../Common/HighlightedText';
import ListRow from '../Common/ListRow';
import WrapRow from '../Common/WrapRow';

const STATUS_BADGES = {
  pending: { label: 'Pending', tone: 'warning', icon: 'time-outline' },
  paused: { label: 'Paused', tone: 'warning', icon: 'pause-outline' },
  processing: { label: 'Processing', tone: 'action', icon: 'sync-outline' },
  failed: { label: 'Failed', tone: 'error', icon: 'alert-circle-outline' },
};

const describeEntry = ({ type, createdAt, status, destination, mealCount }, timeZone) => {
  const date = formatLocalDate(createdAt, timeZone);
  return type === 'trip'
    ? joinDetails('Trip', date, formatCount(mealCount, 'meal'), destination)
    : joinDetails(CAPTURE_MODES[type].label, date, status === 'ready' && 'Ready');
};

const LibraryRow = ({ entry }) => {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const isTrip = entry.type === 'trip';
  const statusBadge = STATUS_BADGES[entry.isPaused ? 'paused' : entry.status];

  const handlePress = () =>
    isTrip
      ? navigation.navigate('Trip', { tripId: entry.id })
      : navigation.navigate('Card', { captureId: entry.id });

  return (
    <ListRow
      icon={isTrip ? 'airplane-outline' : CAPTURE_MODES[entry.type].icon}
      title={entry.title}
      onPress={handlePress}
    >
      <WrapRow>
        <AppText variant="caption" numberOfLines={3}>
          {describeEntry(entry, timeZone)}
        </AppText>
        {statusBadge && <Badge {...statusBadge} />}
      </WrapRow>
      {entry.snippet && <HighlightedText variant="detail" numberOfLines={3} {...entry.snippet} />}
    </ListRow>
  );
};

export default memo(LibraryRow);
