import { CAPTURE_MODES } from '../../constants/captureModes';
import { openCaptureSheet } from '../Capture/captureSheetStore';
import EmptyState from '../Common/EmptyState';
import ErrorState from '../Common/ErrorState';
import LoadingState from '../Common/LoadingState';
import { FILTERS } from './filters';

/** What the Library shows when it has no rows. */
const LibraryPlaceholder = ({ query, filter, isSearching, onClearFilter }) => {
  const { label, captureType, emptyTitle, emptyHint } = FILTERS[filter];

  if (query.isError) {
    return <ErrorState title="Your library could not be loaded" onRetry={query.refetch} />;
  }
  if (query.isPending || (query.isPlaceholderData && !isSearching)) return <LoadingState />;
  if (isSearching) {
    return (
      <EmptyState
        icon="search-outline"
        title={captureType ? `No matches in ${label}` : 'No matches'}
        hint="Check the spelling or try fewer words."
        actionLabel="Search the whole library"
        onAction={captureType && onClearFilter}
      />
    );
  }
  return (
    <EmptyState
      icon={captureType ? CAPTURE_MODES[captureType].icon : 'camera-outline'}
      title={emptyTitle}
      hint={emptyHint}
      actionLabel="Capture"
      onAction={() => openCaptureSheet(captureType && { type: captureType })}
    />
  );
};

export default LibraryPlaceholder;
