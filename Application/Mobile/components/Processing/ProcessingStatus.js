import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CAPTURE_MODES } from '../../constants/captureModes';
import { spacing } from '../../constants/theme';
import { useCancelProcessing, useRetryCapture } from '../../tools/queries/captures';
import { useServices } from '../../tools/ServicesContext';
import AppText from '../Common/AppText';
import Avatar from '../Common/Avatar';
import Banner from '../Common/Banner';
import Button from '../Common/Button';
import Screen from '../Common/Screen';
import { showToast } from '../Common/toastStore';
import { returnToLibrary } from './returnToLibrary';
import StepList from './StepList';
import { useCaptureState } from './useCaptureState';

const NOTICE_BY_STATE = {
  noConsent: { message: 'Nothing is uploaded until you agree.', actionLabel: 'See what is sent' },
  quotaExceeded: { message: 'You’ve used this month’s free actions.', actionLabel: 'See plans' },
};

const ProcessingStatus = ({ capture }) => {
  const navigation = useNavigation();
  const { mediaFiles } = useServices();
  const cancelProcessing = useCancelProcessing();
  const retryCapture = useRetryCapture();
  const notice = NOTICE_BY_STATE[useCaptureState(capture)];
  const { id: captureId, imagePaths } = capture;

  const handleCancelled = () => {
    showToast('Cancelled. Your capture is kept in the Library.');
    returnToLibrary(navigation);
  };

  const footer = (
    <>
      <Button label="Back to Library" onPress={() => returnToLibrary(navigation)} />
      {!notice && (
        <Button
          label="Cancel"
          variant="plain"
          busy={cancelProcessing.isPending}
          onPress={() => cancelProcessing.mutate({ captureId }, { onSuccess: handleCancelled })}
        />
      )}
    </>
  );

  return (
    <Screen footer={footer} contentStyle={styles.content}>
      <View style={styles.summary}>
        <Avatar
          icon={CAPTURE_MODES[capture.type].icon}
          imageUri={imagePaths[0] && mediaFiles.getUri(imagePaths[0])}
          size={88}
        />
        <AppText variant="title" role="heading" centered style={styles.title}>
          {notice ? 'Saved, not processed yet' : 'Making your card'}
        </AppText>
        <AppText tone="muted" centered>
          {notice ? 'Your capture is in the Library.' : 'You can keep using Pocketcue meanwhile.'}
        </AppText>
      </View>
      {notice ? (
        <Banner {...notice} tone="warning" onAction={() => retryCapture.mutate({ captureId })} />
      ) : (
        <StepList capture={capture} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xl },
  summary: { alignItems: 'center', gap: spacing.xs },
  title: { marginTop: spacing.md },
});

export default ProcessingStatus;
