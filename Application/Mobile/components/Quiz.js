import { useState } from 'react';
import { useCard } from '../tools/queries/cards';
import EmptyState from './Common/EmptyState';
import QueryScreen from './Common/QueryScreen';
import Screen from './Common/Screen';
import QuizAttempt from './Quiz/QuizAttempt';

const Quiz = ({ navigation, route }) => {
  const [attemptIndex, setAttemptIndex] = useState(0);

  const renderAttempt = (card) =>
    card.quizQuestions.length > 0 ? (
      <QuizAttempt
        key={attemptIndex}
        card={card}
        onRestart={() => setAttemptIndex(attemptIndex + 1)}
      />
    ) : (
      <Screen>
        <EmptyState
          icon="help-circle-outline"
          title="No quiz questions"
          hint="Add some on the study card."
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      </Screen>
    );

  return <QueryScreen queries={[useCard(route.params.captureId)]}>{renderAttempt}</QueryScreen>;
};

export default Quiz;
