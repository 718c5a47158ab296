import { useState } from 'react';
import { useSaveQuizSession } from '../../tools/queries/study';
import QuestionStep from './QuestionStep';
import QuizScore from './QuizScore';

const selectMissedQuestions = (questions, answerIndexes) =>
  questions.filter(({ correctIndex }, index) => answerIndexes[index] !== correctIndex);

const QuizAttempt = ({ card, onRestart }) => {
  const saveQuizSession = useSaveQuizSession();
  // A snapshot, because regenerating the card may replace its questions during the attempt.
  const [questions] = useState(card.quizQuestions);
  const [startedAt] = useState(() => new Date().toISOString());
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answerIndexes, setAnswerIndexes] = useState([]);
  const total = questions.length;

  const handleAnswer = (answerIndex) => {
    const nextAnswerIndexes = [...answerIndexes, answerIndex];
    setAnswerIndexes(nextAnswerIndexes);
    if (nextAnswerIndexes.length === total) {
      const score = total - selectMissedQuestions(questions, nextAnswerIndexes).length;
      saveQuizSession.mutate({ captureId: card.id, startedAt, score, total });
    }
  };

  if (questionIndex === total) {
    return (
      <QuizScore
        total={total}
        missedQuestions={selectMissedQuestions(questions, answerIndexes)}
        onRestart={onRestart}
      />
    );
  }
  return (
    <QuestionStep
      key={questionIndex}
      question={questions[questionIndex]}
      index={questionIndex}
      count={total}
      answerIndex={answerIndexes[questionIndex]}
      onAnswer={handleAnswer}
      onNext={() => setQuestionIndex(questionIndex + 1)}
    />
  );
};

export default QuizAttempt;
