import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { formatDayCount } from '../../tools/format/dates';
import { formatCount } from '../../tools/format/text';
import { getReviewOutcomes } from '../../tools/rules/reviewSchedule';
import Button from '../Common/Button';
import IntroHeading from '../Common/IntroHeading';
import Panel from '../Common/Panel';
import Screen from '../Common/Screen';
import Statistic from '../Common/Statistic';
import WrapRow from '../Common/WrapRow';
import { GRADES } from './grades';

const getShortestInterval = (answers, now) =>
  Math.min(
    ...answers.map(({ flashcard, grade }) => getReviewOutcomes(flashcard, now)[grade].intervalDays),
  );

const ReviewSummary = ({ answers }) => {
  const navigation = useNavigation();

  return (
    <Screen
      contentStyle={styles.content}
      footer={<Button label="Done" variant="primary" onPress={() => navigation.goBack()} />}
    >
      <IntroHeading
        overline="Review complete"
        title={`${formatCount(answers.length, 'card')} reviewed`}
        subtitle={`The first comes back in ${formatDayCount(getShortestInterval(answers, new Date()))}.`}
      />
      <Panel hero>
        <WrapRow>
          {GRADES.map(({ grade, label, tone }) => (
            <Statistic
              key={grade}
              value={answers.filter((answer) => answer.grade === grade).length}
              label={label}
              tone={tone}
            />
          ))}
        </WrapRow>
      </Panel>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xl },
});

export default ReviewSummary;
