import { useQuery } from '@tanstack/react-query';
import { getLocalDate } from '../rules/calendarDates';
import { useServices } from '../ServicesContext';

export const CLOCK_REFRESH_INTERVAL_MS = 60_000;

/** Returns `getValue()`, read again periodically and on returning to the foreground. */
const useClockValue = (name, getValue, options) =>
  useQuery({
    queryKey: [name],
    queryFn: () => getValue(),
    initialData: getValue,
    refetchInterval: CLOCK_REFRESH_INTERVAL_MS,
    ...options,
  }).data;

export const useTimeZone = () => useClockValue('timeZone', useServices().locale.getTimeZone);

/** Returns the device's current date. */
export const useToday = () => {
  const { locale } = useServices();
  return useClockValue('today', () => getLocalDate(new Date(), locale.getTimeZone()));
};

/** Returns an ISO timestamp. `staleTime` keeps each new row from rendering the others again. */
export const useCurrentTime = () =>
  useClockValue('currentTime', () => new Date().toISOString(), {
    staleTime: CLOCK_REFRESH_INTERVAL_MS,
  });
