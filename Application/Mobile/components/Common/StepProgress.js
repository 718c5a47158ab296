import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from './AppText';
import Meter from './Meter';

const StepProgress = ({ noun, index, count }) => {
  const label = `${noun} ${index + 1} of ${count}`;
  return (
    <View style={styles.progress}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <Meter label={label} value={index / count} />
    </View>
  );
};

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
});

export default StepProgress;
