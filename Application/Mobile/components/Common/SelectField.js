import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from './AppText';
import FieldFrame, { getControlStyle } from './FieldFrame';
import Icon from './Icon';
import Touchable from './Touchable';

const SelectField = ({
  label,
  value,
  placeholder,
  error,
  icon = 'chevron-down-outline',
  inline = false,
  onPress,
}) => (
  <FieldFrame label={label} error={error}>
    <Touchable
      aria-label={label}
      aria-valuetext={value ?? placeholder}
      onPress={onPress}
      style={[styles.control, getControlStyle({ inline, error })]}
    >
      <AppText tone={value ? 'title' : 'muted'} style={styles.value}>
        {value ?? placeholder}
      </AppText>
      <Icon name={icon} size={18} />
    </Touchable>
  </FieldFrame>
);

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
});

export default SelectField;
