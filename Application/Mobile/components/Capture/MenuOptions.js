import { MENU_LANGUAGES, TARGET_LANGUAGES } from '@pocketcue/contract/languages.js';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useSettings } from '../../tools/queries/settings';
import { useTrips } from '../../tools/queries/trips';
import LanguageField from '../Common/LanguageField';
import SelectField from '../Common/SelectField';
import TripPicker from '../Common/TripPicker';

const MIN_FIELD_WIDTH = 130;

const MenuOptions = ({ options, onChange }) => {
  const [isTripPickerOpen, setIsTripPickerOpen] = useState(false);
  const { data: trips } = useTrips();
  const { data: settings } = useSettings();
  const { fontScale } = useWindowDimensions();
  const fieldStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };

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
        <View style={fieldStyle}>
          <LanguageField
            label="Menu language"
            languages={MENU_LANGUAGES}
            value={options.sourceLanguage}
            automaticLabel="Automatic"
            onSelect={(sourceLanguage) => onChange({ ...options, sourceLanguage })}
          />
        </View>
        <View style={fieldStyle}>
          <LanguageField
            label="Translate into"
            languages={TARGET_LANGUAGES}
            value={options.language ?? settings?.targetLanguage}
            onSelect={(language) => onChange({ ...options, language })}
          />
        </View>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  languages: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.xs },
});

export default MenuOptions;
