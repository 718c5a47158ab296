import { FlatList, StyleSheet, View } from 'react-native';
import { columnStyle, spacing } from '../../constants/theme';
import { SCROLL_PROPS } from './scrollProps';

// FlatList does not account for `gap` when it sizes the space of unmounted rows.
const RowSeparator = () => <View style={styles.separator} />;

const ScreenList = ({ contentContainerStyle, ...listProps }) => (
  <FlatList
    {...SCROLL_PROPS}
    ItemSeparatorComponent={RowSeparator}
    // Android's default detaches off-screen views, which takes the focus from a text input.
    removeClippedSubviews={false}
    windowSize={9}
    contentContainerStyle={[styles.content, contentContainerStyle]}
    {...listProps}
  />
);

const styles = StyleSheet.create({
  content: { ...columnStyle, flexGrow: 1, padding: spacing.gutter, paddingBottom: 2 * spacing.xl },
  separator: { height: spacing.sm },
});

export default ScreenList;
