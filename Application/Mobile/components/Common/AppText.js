import { StyleSheet, Text } from 'react-native';
import { colors, typography } from '../../constants/theme';

// As in both platforms' type scales, the largest style grows less than body text does.
const MAX_HEADING_SCALE = 1.4;

const AppText = ({ variant = 'body', tone, centered = false, style, ...textProps }) => (
  <Text
    maxFontSizeMultiplier={variant === 'heading' ? MAX_HEADING_SCALE : undefined}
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
