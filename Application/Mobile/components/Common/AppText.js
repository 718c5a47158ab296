import { StyleSheet, Text } from 'react-native';
import { colors, typography } from '../../constants/theme';

const AppText = ({ variant = 'body', tone, centered = false, style, ...textProps }) => (
  <Text
    style={[
      typography[variant],
      tone && { color: colors[tone] },
      centered && styles.centered,
      style,
    ]}
    {...textProps}
  />
);

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});

export default AppText;
