import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { formatConflicts } from '../../tools/format/dietary';
import { formatPrice } from '../../tools/format/prices';
import { joinDetails } from '../../tools/format/text';
import { buildAllergyQuestion } from '../../tools/rules/allergyPhrases';
import AppText from '../Common/AppText';
import Banner from '../Common/Banner';
import Panel from '../Common/Panel';
import Screen from '../Common/Screen';
import SectionLabel from '../Common/SectionLabel';
import Phrase from './Phrase';
import SpeakButton from './SpeakButton';

const DishPhrases = ({ dish, language, profile }) => {
  const orderPhrase = { text: dish.phrase, transliteration: dish.phraseTranslit };
  const allergyQuestion = buildAllergyQuestion(profile, language);
  const conflictText = formatConflicts(dish.conflicts);

  return (
    <Screen
      footer={
        language && (
          <SpeakButton
            phrases={[orderPhrase, allergyQuestion].filter(Boolean)}
            language={language}
          />
        )
      }
    >
      {conflictText && <Banner tone="error" icon="warning-outline" message={conflictText} />}
      <Panel hero style={styles.order}>
        <Phrase phrase={orderPhrase} language={language} />
        <AppText tone="muted">{joinDetails(dish.translatedName, formatPrice(dish))}</AppText>
      </Panel>
      {allergyQuestion && (
        <>
          <SectionLabel label="Then ask" />
          <Panel style={styles.question}>
            <Phrase phrase={allergyQuestion} language={language} variant="title" />
          </Panel>
        </>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  order: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xl },
  question: { padding: spacing.lg },
});

export default DishPhrases;
