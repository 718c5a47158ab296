import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import IconText from '../Common/IconText';
import IntroHeading from '../Common/IntroHeading';
import Meter from '../Common/Meter';
import Panel from '../Common/Panel';
import Screen from '../Common/Screen';
import ScreenList from '../Common/ScreenList';
import SectionLabel from '../Common/SectionLabel';
import WrapRow from '../Common/WrapRow';

const renderMissedQuestion = ({ item: { question, options, correctIndex } }) => (
  <Panel accessible style={styles.missedQuestion}>
    <AppText tone="title">{question}</AppText>
    <IconText icon="checkmark-circle-outline" tone="success">
      {options[correctIndex]}
    </IconText>
  </Panel>
);

const QuizScore = ({ total, missedQuestions, onRestart }) => {
  const navigation = useNavigation();
  const score = total - missedQuestions.length;

  return (
    <Screen
      scrollable={false}
      footer={
        <WrapRow style={styles.actions}>
          <Button label="Retake quiz" onPress={onRestart} style={styles.action} />
          <Button
            label="Done"
            variant="primary"
            onPress={() => navigation.goBack()}
            style={styles.action}
          />
        </WrapRow>
      }
    >
      <ScreenList
        data={missedQuestions}
        renderItem={renderMissedQuestion}
        contentContainerStyle={styles.content}
        ListHeaderComponentStyle={styles.summary}
        ListHeaderComponent={
          <>
            <IntroHeading
              overline="Quiz complete"
              title={`${score} of ${total} correct`}
              subtitle={
                score === total
                  ? 'A perfect score.'
                  : `That is ${Math.floor((score * 100) / total)}%.`
              }
            />
            <Meter label="Score" value={score / total} />
            {score < total && (
              <SectionLabel label="Worth another look" count={missedQuestions.length} />
            )}
          </>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  summary: { gap: spacing.lg, paddingBottom: spacing.sm },
  missedQuestion: { gap: spacing.xs },
  actions: { rowGap: spacing.sm },
  action: { flexGrow: 1 },
});

export default QuizScore;
