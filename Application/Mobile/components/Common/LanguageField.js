import { useState } from 'react';
import { getLanguageName } from '../../tools/format/languages';
import LanguagePicker from './LanguagePicker';
import SelectField from './SelectField';

/** A SelectField that opens a LanguagePicker. */
const LanguageField = ({ label, languages, value, automaticLabel, onSelect }) => {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <SelectField
        label={label}
        value={value ? getLanguageName(value) : automaticLabel}
        onPress={() => setIsPickerOpen(true)}
      />
      <LanguagePicker
        visible={isPickerOpen}
        title={label}
        languages={languages}
        value={value}
        automaticLabel={automaticLabel}
        onSelect={onSelect}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
};

export default LanguageField;
