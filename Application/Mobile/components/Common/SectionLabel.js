import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from './AppText';

const SectionLabel = ({ label, count, trailing }) => (
  <View style={[styles.row, !trailing && styles.padded]}>
    <AppText variant="label" role="heading" style={styles.label}>
      {label}
    </AppText>
    <AppText variant="label" tone="body" style={styles.count}>
      {count}
    </AppText>
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  padded: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  count: { flexGrow: 1 },
  label: { flexShrink: 1, letterSpacing: 1, textTransform: 'uppercase' },
});

export default SectionLabel;
