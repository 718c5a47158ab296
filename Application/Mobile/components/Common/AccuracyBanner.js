import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import AppText from './AppText';

const AccuracyBanner = () => (
  <View style={styles.banner}>
    <AppText variant="caption" tone="body" centered>
      AI results may contain errors — verify important details
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  banner: { padding: spacing.sm, backgroundColor: colors.raised, borderRadius: radii.card },
});

export default AccuracyBanner;
