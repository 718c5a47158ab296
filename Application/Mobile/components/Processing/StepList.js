import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useQueueStore } from '../../tools/queue/queueStore';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import Meter from '../Common/Meter';
import Panel from '../Common/Panel';
import { getStepLabel, listSteps } from './steps';

const ICON_SIZE = 22;

const InactiveStep = ({ label, isCompleted }) => (
  <View
    accessible
    aria-label={label}
    aria-valuetext={isCompleted ? 'Done' : 'Not started'}
    style={styles.row}
  >
    <Icon
      name={isCompleted ? 'checkmark-circle-outline' : 'ellipse-outline'}
      tone={isCompleted ? 'success' : 'muted'}
      size={ICON_SIZE}
    />
    <AppText tone={isCompleted ? 'body' : 'muted'} style={styles.label}>
      {label}
    </AppText>
  </View>
);

const ActiveStep = ({ label, progress }) => (
  <View style={styles.activeStep}>
    <View aria-hidden style={styles.row}>
      <ActivityIndicator color={colors.action} style={styles.spinner} />
      <AppText variant="strong" style={styles.label}>
        {label}
      </AppText>
      {progress > 0 && <AppText variant="detail">{`${Math.round(progress * 100)}%`}</AppText>}
    </View>
    <Meter label={label} value={progress} style={styles.meter} />
  </View>
);

const StepList = ({ capture }) => {
  const { step, progress } = useQueueStore((state) => state.progressByCaptureId[capture.id]) ?? {};
  const steps = listSteps(capture);

  // Never decreases: after transcription, the structuring request reports 'uploading' again.
  const [activeIndex, setActiveIndex] = useState(-1);
  const reportedIndex = step === 'queued' ? 1 : steps.indexOf(step);
  if (reportedIndex > activeIndex) setActiveIndex(reportedIndex);

  return (
    <Panel hero style={styles.panel}>
      {steps.map((name, index) =>
        index === activeIndex ? (
          <ActiveStep
            key={name}
            label={getStepLabel(capture, name)}
            progress={name === step ? progress : 0}
          />
        ) : (
          <InactiveStep
            key={name}
            label={getStepLabel(capture, name)}
            isCompleted={index < activeIndex}
          />
        ),
      )}
      {step === 'queued' && <AppText variant="caption">{getStepLabel(capture, step)}</AppText>}
      {capture.status === 'pending' && (
        <AppText variant="caption">Waiting for earlier captures</AppText>
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { gap: spacing.lg },
  activeStep: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  spinner: { width: ICON_SIZE },
  meter: { marginLeft: ICON_SIZE + spacing.md },
});

export default StepList;
