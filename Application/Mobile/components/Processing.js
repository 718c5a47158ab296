import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useCard } from '../tools/queries/cards';
import { useIsOnline } from '../tools/queries/connectivity';
import QueryScreen from './Common/QueryScreen';
import { showToast } from './Common/toastStore';
import ProcessingStatus from './Processing/ProcessingStatus';
import { returnToLibrary } from './Processing/returnToLibrary';

const Processing = ({ navigation, route }) => {
  const { captureId } = route.params;
  const cardQuery = useCard(captureId);
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const status = cardQuery.data?.status;

  useEffect(() => {
    if (!isFocused) return;
    if (status === 'ready' || status === 'failed') {
      navigation.replace('Card', { captureId });
    } else if (status === 'pending' && !isOnline) {
      showToast('Will process when online', { icon: 'cloud-offline-outline' });
      returnToLibrary(navigation);
    }
  }, [captureId, isFocused, isOnline, navigation, status]);

  return (
    <QueryScreen queries={[cardQuery]}>
      {(capture) => <ProcessingStatus capture={capture} />}
    </QueryScreen>
  );
};

export default Processing;
