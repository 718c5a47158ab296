import { gradeFlashcard, listReviewCards, saveQuizSession, undoGrade } from '../db/studyStore';
import { useStoreMutation, useStoreQuery } from './storeHooks';

/** A snapshot: grading must not reorder or remove the cards of the review in progress. */
export const useReviewCards = (captureId) =>
  useStoreQuery({
    queryKey: ['reviewCards', captureId ?? null],
    read: (services) => listReviewCards(services, captureId),
    dependsOn: [],
    staleTime: Infinity,
    gcTime: 0,
  });

export const useGradeFlashcard = () => useStoreMutation(gradeFlashcard);

export const useUndoGrade = () => useStoreMutation(undoGrade);

export const useSaveQuizSession = () => useStoreMutation(saveQuizSession);
