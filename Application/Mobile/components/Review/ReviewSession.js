import HeaderAction from '../Common/HeaderAction';
import FlashcardStep from './FlashcardStep';
import ReviewSummary from './ReviewSummary';
import { useReviewSession } from './useReviewSession';

const ReviewSession = ({ flashcards }) => {
  const { answers, currentFlashcard, gradeCurrentFlashcard, undoLastAnswer } =
    useReviewSession(flashcards);

  return (
    <>
      {answers.length > 0 && (
        <HeaderAction icon="arrow-undo-outline" label="Undo last answer" onPress={undoLastAnswer} />
      )}
      {currentFlashcard ? (
        <FlashcardStep
          key={currentFlashcard.id}
          flashcard={currentFlashcard}
          index={answers.length}
          count={flashcards.length}
          onGrade={gradeCurrentFlashcard}
        />
      ) : (
        <ReviewSummary answers={answers} />
      )}
    </>
  );
};

export default ReviewSession;
