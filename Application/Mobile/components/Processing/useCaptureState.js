import { useIsOnline } from '../../tools/queries/connectivity';
import { useSettings } from '../../tools/queries/settings';
import { useQueueStore } from '../../tools/queue/queueStore';

/** Returns the status of a capture or, for a pending one, the reason why it is not processing. */
export const useCaptureState = ({ status, isPaused }) => {
  const isOnline = useIsOnline();
  const { data: settings } = useSettings();
  const isQuotaExceeded = useQueueStore((state) => state.isQuotaExceeded);

  if (status !== 'pending') return status;
  if (isPaused) return 'paused';
  if (settings && settings.uploadConsent !== 'granted') return 'noConsent';
  if (!isOnline) return 'offline';
  return isQuotaExceeded ? 'quotaExceeded' : 'queued';
};
