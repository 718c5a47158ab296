import { useReviewCards } from '../tools/queries/study';
import EmptyState from './Common/EmptyState';
import QueryScreen from './Common/QueryScreen';
import Screen from './Common/Screen';
import ReviewSession from './Review/ReviewSession';

const Review = ({ navigation, route }) => {
  const renderSession = (flashcards) =>
    flashcards.length > 0 ? (
      <ReviewSession flashcards={flashcards} />
    ) : (
      <Screen>
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title="Nothing to review"
          hint="Flashcards come back here when they are due."
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      </Screen>
    );

  return (
    <QueryScreen queries={[useReviewCards(route.params?.captureId)]}>{renderSession}</QueryScreen>
  );
};

export default Review;
