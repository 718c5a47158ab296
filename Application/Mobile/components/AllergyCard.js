import { MENU_LANGUAGES } from '@pocketcue/contract/languages.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { getLanguageName } from '../tools/format/languages';
import { useSettings } from '../tools/queries/settings';
import { buildAllergyCard } from '../tools/rules/allergyPhrases';
import Button from './Common/Button';
import EmptyState from './Common/EmptyState';
import LanguagePicker from './Common/LanguagePicker';
import Panel from './Common/Panel';
import QueryScreen from './Common/QueryScreen';
import Screen from './Common/Screen';
import SelectField from './Common/SelectField';
import Phrase from './SayIt/Phrase';
import SpeakButton from './SayIt/SpeakButton';

const DEFAULT_LANGUAGE = 'en';

const AllergyCard = ({ navigation, route }) => {
  const requestedLanguage = route.params?.language;
  const [language, setLanguage] = useState(
    MENU_LANGUAGES.includes(requestedLanguage) ? requestedLanguage : DEFAULT_LANGUAGE,
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const handleEditProfile = () => navigation.navigate('Settings', undefined, { pop: true });

  const renderCard = (settings) => {
    const phrases = buildAllergyCard(settings, language);
    if (phrases.length === 0) {
      return (
        <Screen>
          <EmptyState
            icon="medkit-outline"
            title="No allergies or diet set"
            hint="Add yours to get a card to show the waiter, in their language. They stay on this phone."
            actionLabel="Set allergies and diet"
            onAction={handleEditProfile}
          />
        </Screen>
      );
    }
    return (
      <Screen footer={<SpeakButton key={language} phrases={phrases} language={language} />}>
        <SelectField
          label="Language"
          value={getLanguageName(language)}
          onPress={() => setIsPickerOpen(true)}
        />
        <Panel hero style={styles.phrases}>
          {phrases.map((phrase) => (
            <Phrase key={phrase.text} phrase={phrase} language={language} />
          ))}
        </Panel>
        <Button
          label="Change allergies and diet"
          variant="plain"
          compact
          onPress={handleEditProfile}
        />
        <LanguagePicker
          visible={isPickerOpen}
          title="Language"
          languages={MENU_LANGUAGES}
          value={language}
          onSelect={setLanguage}
          onClose={() => setIsPickerOpen(false)}
        />
      </Screen>
    );
  };

  return <QueryScreen queries={[useSettings()]}>{renderCard}</QueryScreen>;
};

const styles = StyleSheet.create({
  phrases: { gap: spacing.xl },
});

export default AllergyCard;
