import { useQuery } from '@tanstack/react-query';
import { getLocalDate } from '../rules/calendarDates';
import { useServices } from '../ServicesContext';

export const CLOCK_REFRESH_INTERVAL_MS = 60_000;

/** Returns the device's current date, and renders again when it changes. */
export const useToday = () => {
  const { locale } = useServices();
  const getToday = () => getLocalDate(new Date(), locale.getTimeZone());
  return useQuery({
    queryKey: ['today'],
    queryFn: getToday,
    initialData: getToday,
    refetchInterval: CLOCK_REFRESH_INTERVAL_MS,
  }).data;
};
