import { StyleSheet, View } from 'react-native';
import { ALLERGEN_LABELS, DIET_LABELS } from '../../tools/format/dietary';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import Chip from '../Common/Chip';
import ModalSheet from '../Common/ModalSheet';
import SectionLabel from '../Common/SectionLabel';
import WrapRow from '../Common/WrapRow';

const ChipGroup = ({ title, labels, values, onChange }) => {
  const handleToggle = (value) =>
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );

  return (
    <View>
      <SectionLabel label={title} />
      <WrapRow style={styles.chips}>
        {Object.entries(labels).map(([value, label]) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            selected={values.includes(value)}
            onPress={() => handleToggle(value)}
          />
        ))}
      </WrapRow>
    </View>
  );
};

const DietSheet = ({ visible, settings, onChange, onClose }) => (
  <ModalSheet visible={visible} title="Allergies and diet" onClose={onClose}>
    <AppText variant="detail">
      Dishes that may conflict are flagged and ranked lower. These choices are never uploaded.
      Always confirm with the staff.
    </AppText>
    <ChipGroup
      title="Allergies"
      labels={ALLERGEN_LABELS}
      values={settings.allergens}
      onChange={(allergens) => onChange({ allergens })}
    />
    <ChipGroup
      title="Diet"
      labels={DIET_LABELS}
      values={settings.diets}
      onChange={(diets) => onChange({ diets })}
    />
    <Button label="Done" variant="primary" onPress={onClose} />
  </ModalSheet>
);

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});

export default DietSheet;
