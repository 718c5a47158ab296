import { useMemo, useState } from 'react';
import { findQuoteRange } from '../../tools/format/sourceText';
import Banner from '../Common/Banner';
import Button from '../Common/Button';
import HighlightedText from '../Common/HighlightedText';
import SectionLabel from '../Common/SectionLabel';

const INITIAL_CONTEXT_LENGTH = 240;
const CONTEXT_LENGTH_INCREMENT = 1000;

// An excerpt is cut at a character count, so these match the partial word at either end.
const LEADING_FRAGMENT_PATTERN = /^\S{0,20}\s*/u;
const TRAILING_FRAGMENT_PATTERN = /\s?\S{0,20}$/u;

const SurroundingText = ({ text, source }) => {
  const range = useMemo(() => findQuoteRange(text, source), [text, source]);
  const [contextLength, setContextLength] = useState(INITIAL_CONTEXT_LENGTH);

  if (!range) {
    return (
      <Banner
        tone="warning"
        message="These exact words were not found in the text. Check the original."
      />
    );
  }

  const hasEarlierText = range.start > contextLength;
  const hasLaterText = range.end + contextLength < text.length;
  const before = text.slice(Math.max(0, range.start - contextLength), range.start);
  const after = text.slice(range.end, range.end + contextLength);

  return (
    <>
      <SectionLabel label="In context" />
      <HighlightedText
        selectable
        before={hasEarlierText ? before.replace(LEADING_FRAGMENT_PATTERN, '… ') : before}
        match={text.slice(range.start, range.end)}
        after={hasLaterText ? after.replace(TRAILING_FRAGMENT_PATTERN, ' …') : after}
      />
      {(hasEarlierText || hasLaterText) && (
        <Button
          label="Show more text"
          variant="plain"
          icon="chevron-expand-outline"
          compact
          onPress={() => setContextLength(contextLength + CONTEXT_LENGTH_INCREMENT)}
        />
      )}
    </>
  );
};

export default SurroundingText;
