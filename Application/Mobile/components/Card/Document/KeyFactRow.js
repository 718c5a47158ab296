import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import AppText from '../../Common/AppText';
import LowConfidenceBadge from '../../Common/LowConfidenceBadge';
import WrapRow from '../../Common/WrapRow';
import EditableItem from '../EditableItem';

const KeyFactRow = ({ item }) => (
  <EditableItem listName="keyFacts" item={item}>
    <WrapRow style={styles.row}>
      <AppText variant="detail" tone="muted" style={styles.label}>
        {item.label}
      </AppText>
      <AppText variant="strong">{item.value}</AppText>
    </WrapRow>
    {item.lowConfidence && <LowConfidenceBadge />}
  </EditableItem>
);

const styles = StyleSheet.create({
  row: { alignItems: 'baseline', marginRight: -spacing.sm },
  label: { minWidth: '42%' },
});

export default memo(KeyFactRow);
