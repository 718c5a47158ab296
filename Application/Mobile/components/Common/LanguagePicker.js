import { View } from 'react-native';
import { getLanguageName } from '../../tools/format/languages';
import ModalSheet from './ModalSheet';
import OptionRow from './OptionRow';

/** With `automaticLabel`, the list starts with an option whose value is null. */
const LanguagePicker = ({
  visible,
  title,
  languages,
  value,
  automaticLabel,
  onSelect,
  onClose,
}) => {
  const languageOptions = languages
    .map((code) => ({ code, label: getLanguageName(code) }))
    .sort((first, second) => first.label.localeCompare(second.label));
  const options = automaticLabel
    ? [{ code: null, label: automaticLabel }, ...languageOptions]
    : languageOptions;

  const handleSelect = (code) => {
    onSelect(code);
    onClose();
  };

  return (
    <ModalSheet visible={visible} title={title} onClose={onClose}>
      <View role="radiogroup">
        {options.map(({ code, label }) => (
          <OptionRow
            key={label}
            label={label}
            selected={code === (value ?? null)}
            onPress={() => handleSelect(code)}
          />
        ))}
      </View>
    </ModalSheet>
  );
};

export default LanguagePicker;
