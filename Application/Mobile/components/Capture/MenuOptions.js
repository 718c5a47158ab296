import { MENU_LANGUAGES, TARGET_LANGUAGES } from '@pocketcue/contract/languages.js';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { getLanguageName } from '../../tools/format/languages';
import { useSettings } from '../../tools/queries/settings';
import { useTrips } from '../../tools/queries/trips';
import LanguagePicker from '../Common/LanguagePicker';
import SelectField from '../Common/SelectField';
import TripPicker from '../Common/TripPicker';

const MIN_FIELD_WIDTH = 130;

const LanguageField = ({ label, value, automaticLabel, ...pickerProps }) => {
  const [isOpen, setIsOpen] = useState(false);
  const { fontScale } = useWindowDimensions();
  return (
    <View style={{ flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale }}>
      <SelectField
        label={label}
        value={value ? getLanguageName(value) : automaticLabel}
        onPress={() => setIsOpen(true)}
      />
      <LanguagePicker
        {...pickerProps}
        visible={isOpen}
        title={label}
        value={value}
        automaticLabel={automaticLabel}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
};

const MenuOptions = ({ options, onChange }) => {
  const [isTripPickerOpen, setIsTripPickerOpen] = useState(false);
  const { data: trips } = useTrips();
  const { data: settings } = useSettings();

  return (
    <>
      <SelectField
        label="Trip"
        value={trips?.find(({ id }) => id === options.tripId)?.name}
        placeholder="No trip"
        onPress={() => setIsTripPickerOpen(true)}
      />
      <TripPicker
        visible={isTripPickerOpen}
        value={options.tripId ?? null}
        allowsNone
        onSelect={(trip) => onChange({ ...options, tripId: trip?.id })}
        onClose={() => setIsTripPickerOpen(false)}
      />
      <View style={styles.languages}>
        <LanguageField
          label="Menu language"
          languages={MENU_LANGUAGES}
          value={options.sourceLanguage}
          automaticLabel="Automatic"
          onSelect={(sourceLanguage) => onChange({ ...options, sourceLanguage })}
        />
        <LanguageField
          label="Translate into"
          languages={TARGET_LANGUAGES}
          value={options.language ?? settings?.targetLanguage}
          onSelect={(language) => onChange({ ...options, language })}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  languages: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.xs },
});

export default MenuOptions;
