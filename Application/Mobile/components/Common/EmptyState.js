import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import AppText from './AppText';
import Avatar from './Avatar';
import Button from './Button';

const EmptyState = ({ icon, tone, title, hint, actionLabel, onAction }) => (
  <View style={styles.container}>
    <Avatar icon={icon} tone={tone} size={56} />
    <AppText variant="title" role="heading" centered style={styles.title}>
      {title}
    </AppText>
    {Boolean(hint) && (
      <AppText tone="muted" centered style={styles.hint}>
        {hint}
      </AppText>
    )}
    {onAction && <Button label={actionLabel} onPress={() => onAction()} style={styles.action} />}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  title: { marginTop: spacing.sm },
  hint: { maxWidth: 340 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl, borderRadius: radii.round },
});

export default EmptyState;
