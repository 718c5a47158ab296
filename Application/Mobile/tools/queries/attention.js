import {
  getAttentionCounts,
  listOpenTasks,
  listReadyQuizzes,
  listUpcomingDates,
} from '../db/attentionStore';
import { usePagedStoreQuery, useStoreQuery } from './storeHooks';
import { CLOCK_REFRESH_INTERVAL_MS } from './clock';

export const OPEN_TASKS_QUERY_KEY = ['openTasks'];

export const useOpenTasks = () =>
  usePagedStoreQuery({
    queryKey: OPEN_TASKS_QUERY_KEY,
    read: listOpenTasks,
    dependsOn: ['captures', 'actionItems'],
  });

export const useReadyQuizzes = () =>
  usePagedStoreQuery({
    queryKey: ['readyQuizzes'],
    read: listReadyQuizzes,
    dependsOn: ['captures', 'studySets'],
    refetchInterval: CLOCK_REFRESH_INTERVAL_MS,
  });

export const useUpcomingDates = () =>
  usePagedStoreQuery({
    queryKey: ['upcomingDates'],
    read: listUpcomingDates,
    dependsOn: ['captures', 'keyDates'],
    refetchInterval: CLOCK_REFRESH_INTERVAL_MS,
  });

export const useAttentionCounts = () =>
  useStoreQuery({
    queryKey: ['attentionCounts'],
    read: getAttentionCounts,
    dependsOn: ['captures', 'actionItems', 'studySets', 'keyDates'],
    refetchInterval: CLOCK_REFRESH_INTERVAL_MS,
  });
