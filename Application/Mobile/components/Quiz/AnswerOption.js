import { StyleSheet } from 'react-native';
import { colors, panelStyle, radii, spacing, toneColors } from '../../constants/theme';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import Touchable from '../Common/Touchable';

const CORRECT_MARK = { tone: 'success', icon: 'checkmark-circle-outline', label: 'Correct answer' };
const WRONG_MARK = { tone: 'error', icon: 'close-circle-outline', label: 'Wrong answer' };

const getMark = ({ isAnswered, isSelected, isCorrect }) => {
  if (isAnswered && isCorrect) return CORRECT_MARK;
  return isSelected ? WRONG_MARK : null;
};

const AnswerOption = ({ letter, text, isAnswered, isSelected, isCorrect, onPress }) => {
  const mark = getMark({ isAnswered, isSelected, isCorrect });

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-valuetext={mark?.label}
      disabled={isAnswered}
      dimsWhenDisabled={false}
      onPress={onPress}
      style={[
        styles.option,
        isAnswered && styles.answered,
        mark && { backgroundColor: toneColors[mark.tone], borderColor: colors[mark.tone] },
      ]}
    >
      <AppText variant="strong" tone={mark?.tone ?? (isAnswered ? 'muted' : 'action')}>
        {letter}
      </AppText>
      <AppText tone={isAnswered && !mark ? 'muted' : 'title'} style={styles.text}>
        {text}
      </AppText>
      {mark && <Icon name={mark.icon} tone={mark.tone} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  option: {
    ...panelStyle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderColor: colors.outline,
    borderRadius: radii.control,
  },
  answered: { borderColor: colors.border },
  text: { flex: 1 },
});

export default AnswerOption;
