import { StyleSheet } from 'react-native';
import { colors, radii, spacing, toneColors } from '../../constants/theme';
import { formatDayCount } from '../../tools/format/dates';
import { getReviewOutcomes } from '../../tools/rules/reviewSchedule';
import AppText from '../Common/AppText';
import Touchable from '../Common/Touchable';
import WrapRow from '../Common/WrapRow';
import { GRADES } from './grades';

export const GRADE_BUTTON_HEIGHT = 60;

const GradeButtons = ({ flashcard, onGrade }) => {
  const outcomes = getReviewOutcomes(flashcard, new Date());

  return (
    <WrapRow style={styles.row}>
      {GRADES.map(({ grade, label, tone }) => {
        const interval = formatDayCount(outcomes[grade].intervalDays);
        return (
          <Touchable
            key={grade}
            aria-label={`${label}, ${interval}`}
            onPress={() => onGrade(grade)}
            style={[
              styles.button,
              { backgroundColor: toneColors[tone], borderColor: colors[tone] },
            ]}
          >
            <AppText variant="strong" tone={tone} centered>
              {label}
            </AppText>
            <AppText variant="caption" tone="body" centered>
              {interval}
            </AppText>
          </Touchable>
        );
      })}
    </WrapRow>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  button: {
    flexGrow: 1,
    minWidth: '31%',
    justifyContent: 'center',
    minHeight: GRADE_BUTTON_HEIGHT,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});

export default GradeButtons;
