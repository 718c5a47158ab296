import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import AppText from './AppText';

const IntroHeading = ({ overline, title, subtitle }) => (
  <View style={styles.container}>
    <AppText variant="label" tone="action" centered style={styles.overline}>
      {overline}
    </AppText>
    <AppText variant="heading" role="heading" centered>
      {title}
    </AppText>
    <View style={styles.underline} />
    {Boolean(subtitle) && <AppText centered>{subtitle}</AppText>}
  </View>
);

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingVertical: spacing.sm },
  overline: { letterSpacing: 2, textTransform: 'uppercase' },
  underline: {
    alignSelf: 'center',
    width: 56,
    height: 4,
    marginVertical: spacing.sm,
    backgroundColor: colors.solid,
    borderRadius: radii.round,
  },
});

export default IntroHeading;
