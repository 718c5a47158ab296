import { StyleSheet } from 'react-native';
import Icon from './Icon';
import { requireLabel } from './requireLabel';
import Touchable from './Touchable';

const IconButton = ({ icon, label, tone = 'action', size = 22, style, ...touchableProps }) => (
  <Touchable
    aria-label={requireLabel(label, 'IconButton')}
    style={[styles.button, style]}
    {...touchableProps}
  >
    <Icon name={icon} size={size} tone={tone} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});

export default IconButton;
