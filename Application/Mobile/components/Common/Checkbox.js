import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import Icon from './Icon';
import { requireLabel } from './requireLabel';
import Touchable from './Touchable';

const Checkbox = ({ label, checked, onChange }) => (
  <Touchable
    role="checkbox"
    aria-label={requireLabel(label, 'Checkbox')}
    aria-checked={checked}
    onPress={() => onChange(!checked)}
    style={styles.target}
  >
    <View style={[styles.box, checked && styles.checked]}>
      {checked && <Icon name="checkmark-outline" size={18} tone="title" />}
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.outline,
    borderWidth: 2,
    borderRadius: 7,
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
});

export default Checkbox;
