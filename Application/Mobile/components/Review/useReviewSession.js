import { useState } from 'react';
import { useGradeFlashcard, useUndoGrade } from '../../tools/queries/study';
import { awaitSuccess } from '../Common/awaitSuccess';

/** Moves through `flashcards` without waiting for writes, and reverts a step whose write fails. */
export const useReviewSession = (flashcards) => {
  const gradeFlashcard = useGradeFlashcard();
  const undoGrade = useUndoGrade();
  const [answers, setAnswers] = useState([]);
  const answeredIds = new Set(answers.map(({ flashcard }) => flashcard.id));
  const currentFlashcard = flashcards.find(({ id }) => !answeredIds.has(id));

  const addAnswer = (answer) => setAnswers((previous) => [...previous, answer]);
  const removeAnswer = (answer) =>
    setAnswers((previous) => previous.filter((entry) => entry !== answer));

  const gradeCurrentFlashcard = async (grade) => {
    const answer = { flashcard: currentFlashcard, grade };
    addAnswer(answer);
    if (!(await awaitSuccess(gradeFlashcard.mutateAsync(answer)))) removeAnswer(answer);
  };

  const undoLastAnswer = async () => {
    const answer = answers.at(-1);
    removeAnswer(answer);
    if (!(await awaitSuccess(undoGrade.mutateAsync({ flashcard: answer.flashcard }))))
      addAnswer(answer);
  };

  return { answers, currentFlashcard, gradeCurrentFlashcard, undoLastAnswer };
};
