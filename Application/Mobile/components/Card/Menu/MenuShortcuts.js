import { MENU_LANGUAGES } from '@pocketcue/contract/languages.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { getLanguageName } from '../../../tools/format/languages';
import Chip from '../../Common/Chip';
import LanguagePicker from '../../Common/LanguagePicker';
import WrapRow from '../../Common/WrapRow';
import { useCardEditor } from '../CardProvider';
import { useConfirmRegenerate } from '../useConfirmRegenerate';

const MenuShortcuts = ({ card }) => {
  const navigation = useNavigation();
  const editor = useCardEditor();
  const confirmRegenerate = useConfirmRegenerate(card.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { menuLanguage, tripId, tripName } = card;
  const languageName = menuLanguage ? getLanguageName(menuLanguage) : 'Unknown language';

  const handleSelectLanguage = (sourceLanguage) => {
    if (sourceLanguage === menuLanguage) return;
    confirmRegenerate({
      title: `Read this menu as ${getLanguageName(sourceLanguage)}?`,
      sourceLanguage,
    });
  };

  return (
    <WrapRow style={styles.row}>
      <Chip
        role="button"
        icon="language-outline"
        label={languageName}
        aria-label={`Change menu language: ${languageName}`}
        disabled={card.activeJob !== null}
        onPress={async () => setIsPickerOpen(await editor.finishEdit())}
      />
      <Chip
        role="button"
        icon="medkit-outline"
        label="Allergy card"
        onPress={() => navigation.navigate('AllergyCard', { language: menuLanguage })}
      />
      {tripName && (
        <Chip
          role="button"
          icon="airplane-outline"
          label={tripName}
          aria-label={`Open trip: ${tripName}`}
          onPress={() => navigation.navigate('Trip', { tripId }, { pop: true })}
        />
      )}
      <LanguagePicker
        visible={isPickerOpen}
        title="Menu language"
        languages={MENU_LANGUAGES}
        value={menuLanguage}
        onSelect={handleSelectLanguage}
        onClose={() => setIsPickerOpen(false)}
      />
    </WrapRow>
  );
};

const styles = StyleSheet.create({
  row: { rowGap: 0 },
});

export default MenuShortcuts;
