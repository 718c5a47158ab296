import { useEffect, useState } from 'react';
import { formatCappedCount } from '../../tools/format/text';
import Button from '../Common/Button';
import SectionLabel from '../Common/SectionLabel';

// A long group is truncated at first, so that the groups after it stay near the viewport.
const INITIAL_ROW_COUNT = 6;
const ROW_COUNT_INCREMENT = 25;

/** Returns the list elements of one group: its label, its visible rows and a "Show more" button. */
export const useGroupElements = ({ label, query, count = 0, renderRow }) => {
  const { data: rows = [], hasNextPage, fetchNextPage } = query;
  const [visibleRowCount, setVisibleRowCount] = useState(INITIAL_ROW_COUNT);

  useEffect(() => {
    if (hasNextPage && rows.length <= visibleRowCount) fetchNextPage();
  }, [hasNextPage, rows.length, visibleRowCount, fetchNextPage]);

  if (rows.length === 0) return [];
  return [
    <SectionLabel key={label} label={label} count={formatCappedCount(count)} />,
    rows.slice(0, visibleRowCount).map(renderRow),
    rows.length > visibleRowCount && (
      <Button
        key={`${label}:more`}
        label="Show more"
        accessibilityLabel={`Show more: ${label}`}
        variant="plain"
        icon="chevron-down-outline"
        compact
        onPress={() => setVisibleRowCount(visibleRowCount + ROW_COUNT_INCREMENT)}
      />
    ),
  ];
};
