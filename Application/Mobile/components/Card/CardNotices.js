import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { formatCount } from '../../tools/format/text';
import { useCancelProcessing } from '../../tools/queries/captures';
import { useDismissJobError } from '../../tools/queries/cards';
import AccuracyBanner from '../Common/AccuracyBanner';
import Banner from '../Common/Banner';

const describeSkippedPages = (pageNumbers) =>
  `Nothing could be read on ${pageNumbers.length === 1 ? 'page' : 'pages'} ${pageNumbers.join(', ')}. Check the original.`;

const CardNotices = ({ card }) => {
  const cancelProcessing = useCancelProcessing();
  const dismissJobError = useDismissJobError();
  const { id: captureId, status, hasSourceText, droppedItemCount, activeJob, jobError } = card;

  return (
    <View style={styles.notices}>
      {(status === 'ready' || hasSourceText) && <AccuracyBanner />}
      {droppedItemCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(droppedItemCount, 'item was', 'items were')} unreadable and left out. Check the original.`}
        />
      )}
      {card.skippedPageNumbers?.length > 0 && (
        <Banner tone="warning" message={describeSkippedPages(card.skippedPageNumbers)} />
      )}
      {activeJob === 'regenerate' && (
        <Banner
          icon="sync-outline"
          message="Regenerating…"
          actionLabel="Cancel"
          onAction={() => cancelProcessing.mutate({ captureId })}
        />
      )}
      {jobError?.kind === 'regenerate' && (
        <Banner
          tone="error"
          message={`This card was not regenerated. ${jobError.message}`}
          actionLabel="Dismiss"
          onAction={() => dismissJobError.mutate({ captureId })}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notices: { gap: spacing.sm },
});

export default CardNotices;
