import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';

/** A row whose children wrap on narrow screens and at large text sizes. */
const WrapRow = ({ style, ...viewProps }) => <View style={[styles.row, style]} {...viewProps} />;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});

export default WrapRow;
