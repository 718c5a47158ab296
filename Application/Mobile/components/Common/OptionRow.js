import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from './AppText';
import SelectionIcon from './SelectionIcon';
import Touchable from './Touchable';

const OptionRow = ({ label, description, selected, onPress }) => (
  <Touchable role="radio" aria-checked={selected} onPress={onPress} style={styles.row}>
    <View style={styles.content}>
      <AppText variant={selected ? 'strong' : 'body'}>{label}</AppText>
      {Boolean(description) && <AppText variant="caption">{description}</AppText>}
    </View>
    <SelectionIcon selected={selected} />
  </Touchable>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  content: { flex: 1 },
});

export default OptionRow;
