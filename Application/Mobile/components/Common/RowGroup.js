import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, panelStyle } from '../../constants/theme';

/** One card with a divider between its rows. */
const RowGroup = ({ children }) => (
  <View style={panelStyle}>
    {Children.toArray(children).map((row, index) => (
      <View key={row.key} style={index > 0 && styles.divided}>
        {row}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  divided: { borderTopColor: colors.border, borderTopWidth: 1 },
});

export default RowGroup;
