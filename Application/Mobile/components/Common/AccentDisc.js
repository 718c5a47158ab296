import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';

const AccentDisc = () => (
  <View style={styles.clip}>
    <View style={styles.disc} />
  </View>
);

const styles = StyleSheet.create({
  clip: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  disc: {
    position: 'absolute',
    top: -110,
    right: -90,
    width: 250,
    height: 250,
    backgroundColor: colors.disc,
    borderRadius: radii.round,
  },
});

export default AccentDisc;
