import { useMemo, useState } from 'react';
import { splitIntoBlocks } from '../../tools/format/sourceText';
import { useSourceText } from '../../tools/queries/cards';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import ErrorState from '../Common/ErrorState';
import LoadingState from '../Common/LoadingState';
import TranscriptLine from '../Common/Playback/TranscriptLine';
import SectionLabel from '../Common/SectionLabel';

const renderLines = ({ text, segments }, hasAudio) =>
  hasAudio && segments?.length > 0
    ? segments.map((segment, index) => <TranscriptLine key={`line:${index}`} segment={segment} />)
    : splitIntoBlocks(text).map((block, index) => (
        <AppText key={`line:${index}`} selectable>
          {block}
        </AppText>
      ));

/** Returns the list elements of the collapsible transcript or text, which loads when expanded. */
export const useSourceTextElements = (card) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const { data, isPending, isError, refetch } = useSourceText(card.id, { enabled: isExpanded });
  const hasAudio = card.audioPath !== null;
  const lineElements = useMemo(() => data && renderLines(data, hasAudio), [data, hasAudio]);
  const label = hasAudio ? 'Transcript' : 'Original text';
  const toggleLabel = isExpanded ? 'Hide' : 'Show';

  if (!card.hasSourceText) return [];
  return [
    <SectionLabel
      key="sourceText"
      label={label}
      trailing={
        <Button
          label={toggleLabel}
          accessibilityLabel={`${toggleLabel} ${label.toLowerCase()}`}
          aria-expanded={isExpanded}
          variant="plain"
          icon={isExpanded ? 'chevron-up-outline' : 'chevron-down-outline'}
          compact
          onPress={() => setIsExpanded(!isExpanded)}
        />
      }
    />,
    isExpanded && [
      isPending && <LoadingState key="sourceText:loading" />,
      isError && <ErrorState key="sourceText:error" onRetry={refetch} />,
      lineElements,
    ],
  ];
};
