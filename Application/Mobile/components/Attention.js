import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import {
  useAttentionCounts,
  useOpenTasks,
  useReadyQuizzes,
  useUpcomingDates,
} from '../tools/queries/attention';
import { useToday } from '../tools/queries/clock';
import DueReviewPanel from './Attention/DueReviewPanel';
import OpenTaskRow from './Attention/OpenTaskRow';
import ReadyQuizRow from './Attention/ReadyQuizRow';
import UpcomingDateRow from './Attention/UpcomingDateRow';
import { useGroupElements } from './Attention/useGroupElements';
import ElementList from './Common/ElementList';
import EmptyState from './Common/EmptyState';
import ErrorState from './Common/ErrorState';
import LoadingState from './Common/LoadingState';
import Screen from './Common/Screen';
import TabHeading from './Common/TabHeading';

const Attention = () => {
  const today = useToday();
  const countsQuery = useAttentionCounts();
  const tasksQuery = useOpenTasks();
  const quizzesQuery = useReadyQuizzes();
  const datesQuery = useUpcomingDates();
  const { taskCount, quizCount, dateCount, dueFlashcardCount } = countsQuery.data ?? {};
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const taskElements = useGroupElements({
    label: 'Open tasks',
    query: tasksQuery,
    count: taskCount,
    renderRow: (task) => <OpenTaskRow key={task.id} task={task} today={today} />,
  });
  const quizElements = useGroupElements({
    label: 'Quizzes ready',
    query: quizzesQuery,
    count: quizCount,
    renderRow: (quiz) => <ReadyQuizRow key={quiz.id} quiz={quiz} />,
  });
  const dateElements = useGroupElements({
    label: 'Upcoming dates',
    query: datesQuery,
    count: dateCount,
    renderRow: (keyDate) => <UpcomingDateRow key={keyDate.id} keyDate={keyDate} today={today} />,
  });
  const reviewElement = dueFlashcardCount > 0 && (
    <DueReviewPanel key="review" dueCount={dueFlashcardCount} />
  );

  const queries = [countsQuery, tasksQuery, quizzesQuery, datesQuery];
  const failedQueries = queries.filter(({ isError }) => isError);
  const isLoaded = queries.every(({ isSuccess }) => isSuccess);

  const renderPlaceholder = () => {
    if (failedQueries.length > 0) {
      return <ErrorState onRetry={() => failedQueries.forEach(({ refetch }) => refetch())} />;
    }
    if (!isLoaded) return <LoadingState />;
    return (
      <EmptyState
        icon="checkmark-done-outline"
        tone="success"
        title="All clear"
        hint="Open tasks, quizzes and dates in the next 30 days will show up here."
      />
    );
  };

  return (
    <Screen scrollable={false} edges={['top']}>
      <TabHeading title="Needs Attention" />
      <ElementList
        ref={listRef}
        elements={isLoaded ? [reviewElement, taskElements, quizElements, dateElements] : []}
        contentContainerStyle={styles.list}
        ListEmptyComponent={renderPlaceholder()}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { paddingTop: spacing.sm },
});

export default Attention;
