import { TARGET_LANGUAGES } from '@pocketcue/contract/languages.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { getLanguageName } from '../../tools/format/languages';
import { useUpdateSettings } from '../../tools/queries/settings';
import LanguagePicker from '../Common/LanguagePicker';
import RowGroup from '../Common/RowGroup';
import SectionLabel from '../Common/SectionLabel';
import ValueRow from '../Common/ValueRow';
import DietSheet from './DietSheet';
import { formatHour } from './formatHour';
import ReminderHourSheet from './ReminderHourSheet';

const PreferencesSection = ({ settings }) => {
  const navigation = useNavigation();
  const { mutate: updateSettings } = useUpdateSettings();
  const [openSheet, setOpenSheet] = useState(null);
  const restrictionCount = settings.allergens.length + settings.diets.length;

  const getSheetProps = (name) => ({
    visible: openSheet === name,
    onClose: () => setOpenSheet(null),
  });

  return (
    <>
      <SectionLabel label="Preferences" />
      <RowGroup>
        <ValueRow
          icon="language-outline"
          label="Translate menus into"
          value={getLanguageName(settings.targetLanguage)}
          onPress={() => setOpenSheet('language')}
        />
        <ValueRow
          icon="alarm-outline"
          label="Reminder time"
          value={formatHour(settings.reminderHour)}
          onPress={() => setOpenSheet('reminderHour')}
        />
        <ValueRow
          icon="nutrition-outline"
          label="Allergies and diet"
          value={restrictionCount === 0 ? 'None' : `${restrictionCount} selected`}
          onPress={() => setOpenSheet('diet')}
        />
        <ValueRow
          icon="id-card-outline"
          label="Allergy card"
          onPress={() => navigation.navigate('AllergyCard')}
        />
      </RowGroup>
      <LanguagePicker
        {...getSheetProps('language')}
        title="Translate menus into"
        languages={TARGET_LANGUAGES}
        value={settings.targetLanguage}
        onSelect={(targetLanguage) => updateSettings({ targetLanguage })}
      />
      <ReminderHourSheet
        {...getSheetProps('reminderHour')}
        value={settings.reminderHour}
        onSelect={(reminderHour) => updateSettings({ reminderHour })}
      />
      <DietSheet {...getSheetProps('diet')} settings={settings} onChange={updateSettings} />
    </>
  );
};

export default PreferencesSection;
