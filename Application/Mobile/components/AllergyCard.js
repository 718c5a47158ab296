import { MENU_LANGUAGES } from '@pocketcue/contract/languages.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { useSettings, useUpdateSettings } from '../tools/queries/settings';
import { buildAllergyCard } from '../tools/rules/allergyPhrases';
import Button from './Common/Button';
import EmptyState from './Common/EmptyState';
import LanguageField from './Common/LanguageField';
import Panel from './Common/Panel';
import QueryScreen from './Common/QueryScreen';
import Screen from './Common/Screen';
import Phrase from './SayIt/Phrase';
import SpeakButton from './SayIt/SpeakButton';
import DietSheet from './Settings/DietSheet';

const DEFAULT_LANGUAGE = 'en';

const AllergyCard = ({ route }) => {
  const requestedLanguage = route.params?.language;
  const [language, setLanguage] = useState(
    MENU_LANGUAGES.includes(requestedLanguage) ? requestedLanguage : DEFAULT_LANGUAGE,
  );
  const [isDietSheetOpen, setIsDietSheetOpen] = useState(false);
  const updateSettings = useUpdateSettings();

  const handleEditProfile = () => setIsDietSheetOpen(true);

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
        <LanguageField
          label="Language"
          languages={MENU_LANGUAGES}
          value={language}
          onSelect={setLanguage}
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
      </Screen>
    );
  };

  return (
    <QueryScreen queries={[useSettings()]}>
      {(settings) => (
        <>
          {renderCard(settings)}
          <DietSheet
            visible={isDietSheetOpen}
            settings={settings}
            onChange={updateSettings.mutate}
            onClose={() => setIsDietSheetOpen(false)}
          />
        </>
      )}
    </QueryScreen>
  );
};

const styles = StyleSheet.create({
  phrases: { gap: spacing.xl },
});

export default AllergyCard;
