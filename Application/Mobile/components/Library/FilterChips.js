import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import Chip from '../Common/Chip';
import { FILTERS } from './filters';

const FilterChips = ({ value, onChange }) => (
  <ScrollView
    horizontal
    role="radiogroup"
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    style={styles.scroller}
    contentContainerStyle={styles.chips}
  >
    {Object.entries(FILTERS).map(([filter, { label }]) => (
      <Chip
        key={filter}
        label={label}
        selected={filter === value}
        onPress={() => onChange(filter)}
      />
    ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.xs, paddingHorizontal: spacing.gutter },
});

export default FilterChips;
