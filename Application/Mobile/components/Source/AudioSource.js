import { View } from 'react-native';
import { formatDuration } from '../../tools/format/dates';
import { findQuoteRange } from '../../tools/format/sourceText';
import { useSourceText } from '../../tools/queries/cards';
import { findSegmentIndexAtOffset, getTimeAtOffset } from '../../tools/rules/transcriptTime';
import PlaybackBar from '../Common/Playback/PlaybackBar';
import PlaybackProvider from '../Common/Playback/PlaybackProvider';
import TranscriptLine from '../Common/Playback/TranscriptLine';
import QueryScreen from '../Common/QueryScreen';
import Screen from '../Common/Screen';
import SectionLabel from '../Common/SectionLabel';
import QuotePanel from './QuotePanel';
import TextSource from './TextSource';

const PRECEDING_SEGMENT_COUNT = 1;
const FOLLOWING_SEGMENT_COUNT = 6;

const AudioSource = ({ card, source }) => {
  const renderExcerpt = ({ text, segments }) => {
    const offset = source.offset ?? findQuoteRange(text, source)?.start;
    if (offset === undefined || !segments?.length)
      return <TextSource card={card} source={source} />;

    const startTime = getTimeAtOffset(segments, offset);
    const segmentIndex = findSegmentIndexAtOffset(segments, offset);
    const excerpt = segments.slice(
      Math.max(0, segmentIndex - PRECEDING_SEGMENT_COUNT),
      segmentIndex + 1 + FOLLOWING_SEGMENT_COUNT,
    );

    return (
      <PlaybackProvider capture={card} startTime={startTime}>
        <Screen footer={<PlaybackBar />}>
          <QuotePanel label={`Heard at ${formatDuration(startTime)}`} quote={source.quote} />
          <SectionLabel label="Around that moment" />
          <View>
            {excerpt.map((segment, index) => (
              <TranscriptLine key={index} segment={segment} />
            ))}
          </View>
        </Screen>
      </PlaybackProvider>
    );
  };

  return <QueryScreen queries={[useSourceText(card.id)]}>{renderExcerpt}</QueryScreen>;
};

export default AudioSource;
