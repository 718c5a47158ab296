import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import AppText from './AppText';

const LoadingState = ({ label }) => (
  <View
    accessible
    role="progressbar"
    aria-label={label ?? 'Loading'}
    aria-busy
    style={styles.container}
  >
    <ActivityIndicator color={colors.accent} size="large" />
    {label && (
      <AppText tone="muted" centered>
        {label}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
});

export default LoadingState;
