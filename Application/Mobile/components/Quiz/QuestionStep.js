import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import Screen from '../Common/Screen';
import SourceButton from '../Common/SourceButton';
import StepProgress from '../Common/StepProgress';
import AnswerOption from './AnswerOption';
import { OPTION_LETTERS } from './optionLetters';

const getVerdict = ({ correctIndex }, answerIndex) =>
  answerIndex === correctIndex
    ? 'Correct'
    : `Not quite. The answer is ${OPTION_LETTERS[correctIndex]}.`;

const QuestionStep = ({ question, index, count, answerIndex, onAnswer, onNext }) => {
  const isAnswered = answerIndex !== undefined;

  const handleAnswer = (optionIndex) => {
    onAnswer(optionIndex);
    AccessibilityInfo.announceForAccessibility(getVerdict(question, optionIndex));
  };

  return (
    <Screen
      footer={
        <Button
          label={index === count - 1 ? 'See score' : 'Next question'}
          variant="primary"
          disabled={!isAnswered}
          onPress={onNext}
        />
      }
    >
      <StepProgress noun="Question" index={index} count={count} />
      <AppText variant="title" role="heading" style={styles.question}>
        {question.question}
      </AppText>
      <View role="radiogroup" style={styles.options}>
        {question.options.map((option, optionIndex) => (
          <AnswerOption
            key={optionIndex}
            letter={OPTION_LETTERS[optionIndex]}
            text={option}
            isAnswered={isAnswered}
            isSelected={optionIndex === answerIndex}
            isCorrect={optionIndex === question.correctIndex}
            onPress={() => handleAnswer(optionIndex)}
          />
        ))}
      </View>
      {isAnswered && (
        <View style={styles.feedback}>
          <View style={styles.feedbackText}>
            <AppText
              variant="strong"
              tone={answerIndex === question.correctIndex ? 'success' : 'error'}
            >
              {getVerdict(question, answerIndex)}
            </AppText>
            {question.explanation && <AppText variant="detail">{question.explanation}</AppText>}
          </View>
          <SourceButton item={question} name={question.question} />
        </View>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  question: { marginVertical: spacing.sm },
  options: { gap: spacing.sm },
  feedback: { flexDirection: 'row', alignItems: 'flex-start' },
  feedbackText: { flex: 1, gap: spacing.xs, paddingTop: spacing.md },
});

export default QuestionStep;
