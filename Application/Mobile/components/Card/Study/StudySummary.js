import { useNavigation } from '@react-navigation/native';
import { useCurrentTime } from '../../../tools/queries/clock';
import Button from '../../Common/Button';
import Panel from '../../Common/Panel';
import Statistic from '../../Common/Statistic';
import WrapRow from '../../Common/WrapRow';
import { useCardEditor } from '../CardProvider';

const StudySummary = ({ card }) => {
  const navigation = useNavigation();
  const editor = useCardEditor();
  const currentTime = useCurrentTime();
  const { id: captureId, flashcards, quizQuestions, lastQuizSession } = card;
  const dueCount = flashcards.filter(
    ({ intervalDays, dueAt }) => intervalDays === 0 || dueAt <= currentTime,
  ).length;

  const openScreen = async (routeName) => {
    if (await editor.finishEdit()) navigation.navigate(routeName, { captureId });
  };

  return (
    <Panel hero>
      <WrapRow>
        <Statistic
          value={flashcards.length}
          label={flashcards.length === 1 ? 'flashcard' : 'flashcards'}
          detail={dueCount > 0 ? `${dueCount} due now` : 'None due'}
        />
        <Statistic
          value={quizQuestions.length}
          label={quizQuestions.length === 1 ? 'quiz question' : 'quiz questions'}
          detail={
            lastQuizSession
              ? `Last score ${lastQuizSession.score}/${lastQuizSession.total}`
              : 'Not taken yet'
          }
        />
      </WrapRow>
      <Button
        label="Start review"
        variant="primary"
        icon="albums-outline"
        disabled={flashcards.length === 0}
        onPress={() => openScreen('Review')}
      />
      <Button
        label="Take quiz"
        icon="help-circle-outline"
        disabled={quizQuestions.length === 0}
        onPress={() => openScreen('Quiz')}
      />
    </Panel>
  );
};

export default StudySummary;
