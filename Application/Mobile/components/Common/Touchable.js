import { Pressable, StyleSheet } from 'react-native';
import { disabledStyle, pressedStyle, sizes } from '../../constants/theme';

/** Base of every control: minimum touch target, pressed feedback and an accessibility role. */
const Touchable = ({
  role = 'button',
  disabled = false,
  dimsWhenDisabled = true,
  style,
  ...pressableProps
}) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && pressedStyle,
      disabled && dimsWhenDisabled && disabledStyle,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});

export default Touchable;
