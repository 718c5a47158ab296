import { StyleSheet, View } from 'react-native';
import { columnStyle, sizes, spacing } from '../../constants/theme';
import AppText from './AppText';

const TabHeading = ({ title, trailing }) => (
  <View style={styles.row}>
    <AppText variant="heading" role="heading" style={styles.title}>
      {title}
    </AppText>
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  row: {
    ...columnStyle,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget + spacing.md,
    paddingTop: spacing.md,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
});

export default TabHeading;
