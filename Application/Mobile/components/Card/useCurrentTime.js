import { useQuery } from '@tanstack/react-query';
import { CLOCK_REFRESH_INTERVAL_MS } from '../../tools/queries/today';

const getCurrentTime = () => new Date().toISOString();

/** Returns the time as an ISO string, refreshed periodically and on returning to the foreground. */
export const useCurrentTime = () =>
  useQuery({
    queryKey: ['currentTime'],
    queryFn: getCurrentTime,
    initialData: getCurrentTime,
    staleTime: CLOCK_REFRESH_INTERVAL_MS,
    refetchInterval: CLOCK_REFRESH_INTERVAL_MS,
  }).data;
