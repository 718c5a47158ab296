import { memo } from 'react';
import AppText from '../../Common/AppText';
import LowConfidenceBadge from '../../Common/LowConfidenceBadge';
import EditableItem from '../EditableItem';

const KeyFactRow = ({ item }) => (
  <EditableItem listName="keyFacts" item={item}>
    <AppText variant="caption">{item.label}</AppText>
    <AppText variant="strong">{item.value}</AppText>
    {item.lowConfidence && <LowConfidenceBadge />}
  </EditableItem>
);

export default memo(KeyFactRow);
