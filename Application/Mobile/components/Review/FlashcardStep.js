import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FlipInEasyY } from 'react-native-reanimated';
import { colors, radii, spacing } from '../../constants/theme';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import Panel from '../Common/Panel';
import Screen from '../Common/Screen';
import SourceButton from '../Common/SourceButton';
import StepProgress from '../Common/StepProgress';
import Touchable from '../Common/Touchable';
import GradeButtons, { GRADE_BUTTON_HEIGHT } from './GradeButtons';

const MAX_HEADING_LENGTH = 60;
const FLIP_ANIMATION = FlipInEasyY.duration(180);

const FlashcardStep = ({ flashcard, index, count, onGrade }) => {
  const [flipCount, setFlipCount] = useState(0);
  const isRevealed = flipCount > 0;
  const isBackShown = flipCount % 2 === 1;
  const text = isBackShown ? flashcard.back : flashcard.front;

  const handleFlip = () => {
    setFlipCount(flipCount + 1);
    AccessibilityInfo.announceForAccessibility(isBackShown ? flashcard.front : flashcard.back);
  };

  const footer = isRevealed ? (
    <GradeButtons flashcard={flashcard} onGrade={onGrade} />
  ) : (
    <Button
      label="Show answer"
      variant="primary"
      onPress={handleFlip}
      style={styles.revealButton}
    />
  );

  return (
    <Screen footer={footer}>
      <StepProgress noun="Card" index={index} count={count} />
      <Animated.View
        key={flipCount}
        entering={isRevealed ? FLIP_ANIMATION : undefined}
        style={styles.grow}
      >
        <Touchable accessibilityHint="Flips the card" onPress={handleFlip} style={styles.grow}>
          <Panel hero style={styles.card}>
            <AppText variant="caption" centered numberOfLines={1} style={styles.setName}>
              {flashcard.captureTitle}
            </AppText>
            <View style={styles.face}>
              {isBackShown && (
                <AppText centered style={styles.question}>
                  {flashcard.front}
                </AppText>
              )}
              <AppText
                variant={text.length > MAX_HEADING_LENGTH ? 'title' : 'heading'}
                centered={!text.includes('\n')}
                style={styles.text}
              >
                {text}
              </AppText>
            </View>
            <AppText variant="caption" centered aria-hidden>
              Tap to flip
            </AppText>
          </Panel>
        </Touchable>
        {isBackShown && (
          <SourceButton item={flashcard} name={flashcard.front} style={styles.sourceButton} />
        )}
      </Animated.View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  card: { flexGrow: 1, borderRadius: radii.sheet },
  setName: { paddingHorizontal: spacing.xl },
  face: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  text: { alignSelf: 'center', maxWidth: '100%' },
  question: { paddingBottom: spacing.xl, borderBottomColor: colors.border, borderBottomWidth: 1 },
  sourceButton: { position: 'absolute', top: 0, right: 0 },
  revealButton: { minHeight: GRADE_BUTTON_HEIGHT },
});

export default FlashcardStep;
