import { StyleSheet, TextInput, View } from 'react-native';
import { colors, panelStyle, radii, sizes, spacing, typography } from '../../constants/theme';
import Icon from './Icon';
import IconButton from './IconButton';

const SearchField = ({ label, value, onChangeText }) => (
  <View style={styles.field}>
    <Icon name="search-outline" tone="muted" />
    <TextInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      keyboardAppearance="dark"
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
      style={styles.input}
    />
    {value !== '' && (
      <IconButton
        icon="close-circle-outline"
        label="Clear search"
        tone="muted"
        onPress={() => onChangeText('')}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  field: {
    ...panelStyle,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.title,
  },
});

export default SearchField;
