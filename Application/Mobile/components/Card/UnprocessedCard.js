import { MENU_LANGUAGES } from '@pocketcue/contract/languages.js';
import { useCancelProcessing, useRetryCapture } from '../../tools/queries/captures';
import { useQueueStore } from '../../tools/queue/queueStore';
import AppText from '../Common/AppText';
import EmptyState from '../Common/EmptyState';
import LanguageField from '../Common/LanguageField';
import Meter from '../Common/Meter';
import Panel from '../Common/Panel';
import { getStepLabel } from '../Processing/steps';
import { useCaptureState } from '../Processing/useCaptureState';
import CardLayout from './CardLayout';

const STATE_VIEWS = {
  failed: {
    icon: 'alert-circle-outline',
    tone: 'error',
    title: 'Processing failed',
    actionLabel: 'Retry',
  },
  processing: {
    icon: 'sync-outline',
    title: 'Processing',
    hint: 'You can leave this screen. The card appears when it is ready.',
    actionLabel: 'Cancel',
  },
  paused: {
    icon: 'pause-outline',
    tone: 'warning',
    title: 'Paused',
    hint: 'This capture is saved and waits until you start it.',
    actionLabel: 'Process now',
  },
  noConsent: {
    icon: 'lock-closed-outline',
    tone: 'warning',
    title: 'Waiting for your permission',
    hint: 'Making the card needs an upload. Nothing is sent until you agree.',
    actionLabel: 'See what is sent',
  },
  offline: {
    icon: 'cloud-offline-outline',
    tone: 'warning',
    title: 'Will process when online',
    hint: 'This capture is saved. There is nothing more to do.',
  },
  quotaExceeded: {
    icon: 'hourglass-outline',
    tone: 'warning',
    title: 'No free actions left this month',
    hint: 'This capture is saved. It is processed next month, or as soon as you subscribe.',
    actionLabel: 'See plans',
  },
  queued: {
    icon: 'time-outline',
    title: 'Waiting its turn',
    hint: 'Captures are processed oldest first.',
  },
};

const UnprocessedCard = ({ card }) => {
  const captureState = useCaptureState(card);
  const jobProgress = useQueueStore((state) => state.progressByCaptureId[card.id]);
  const retryCapture = useRetryCapture();
  const cancelProcessing = useCancelProcessing();
  const view = STATE_VIEWS[captureState];
  const isProcessing = captureState === 'processing';

  const handleAction = () =>
    (isProcessing ? cancelProcessing : retryCapture).mutate({ captureId: card.id });

  return (
    <CardLayout
      card={card}
      elements={[
        <Panel key="status" hero aria-live="polite">
          <EmptyState
            hint={card.errorMessage}
            {...view}
            onAction={view.actionLabel && handleAction}
          />
          {isProcessing && jobProgress && (
            <>
              <AppText variant="label" aria-hidden>
                {getStepLabel(card, jobProgress.step)}
              </AppText>
              <Meter label={getStepLabel(card, jobProgress.step)} value={jobProgress.progress} />
            </>
          )}
        </Panel>,
        captureState === 'failed' && card.type === 'menu' && (
          <LanguageField
            key="language"
            label="Retry in another language"
            languages={MENU_LANGUAGES}
            value={card.sourceLanguage}
            automaticLabel="Automatic"
            onSelect={(sourceLanguage) =>
              retryCapture.mutate({ captureId: card.id, sourceLanguage })
            }
          />
        ),
      ]}
    />
  );
};

export default UnprocessedCard;
