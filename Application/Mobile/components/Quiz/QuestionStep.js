import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { OPTION_LETTERS } from '../../constants/optionLetters';
import { spacing } from '../../constants/theme';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import Screen from '../Common/Screen';
import SourceButton from '../Common/SourceButton';
import StepProgress from '../Common/StepProgress';
import AnswerOption from './AnswerOption';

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

  const footer = (
    <>
      {isAnswered && (
        <View style={styles.feedback}>
          <AppText
            variant="strong"
            tone={answerIndex === question.correctIndex ? 'success' : 'error'}
            style={styles.verdict}
          >
            {getVerdict(question, answerIndex)}
          </AppText>
          <SourceButton item={question} name={question.question} />
        </View>
      )}
      <Button
        label={index === count - 1 ? 'See score' : 'Next question'}
        variant="primary"
        disabled={!isAnswered}
        onPress={onNext}
      />
    </>
  );

  return (
    <Screen footer={footer}>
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
      {isAnswered && question.explanation && (
        <AppText variant="detail">{question.explanation}</AppText>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  question: { marginVertical: spacing.sm },
  options: { gap: spacing.sm },
  feedback: { flexDirection: 'row', alignItems: 'center' },
  verdict: { flex: 1 },
});

export default QuestionStep;
