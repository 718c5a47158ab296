import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, radii } from '../../constants/theme';

const LEFT = { x: 0, y: 0 };
const RIGHT = { x: 1, y: 0 };

/** `value` is a fraction from 0 to 1. */
const Meter = ({ label, value, valueText, style }) => {
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={valueText}
      style={[styles.track, style]}
    >
      <LinearGradient
        colors={gradients.meter}
        start={LEFT}
        end={RIGHT}
        style={[styles.fill, { width: `${percent}%` }]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    height: 8,
    overflow: 'hidden',
    backgroundColor: colors.raised,
    borderRadius: radii.round,
  },
  fill: { height: '100%', borderRadius: radii.round },
});

export default Meter;
