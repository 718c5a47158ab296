import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import AppText from '../../Common/AppText';
import Icon from '../../Common/Icon';
import EditableItem from '../EditableItem';

const AttentionItemRow = ({ item }) => {
  const isWarning = item.severity === 'warning';

  return (
    <EditableItem listName="attentionItems" item={item}>
      <View style={styles.row}>
        <Icon
          name={isWarning ? 'warning-outline' : 'information-circle-outline'}
          tone={isWarning ? 'warning' : 'muted'}
        />
        <AppText
          tone="title"
          aria-label={isWarning ? `Warning: ${item.text}` : undefined}
          style={styles.text}
        >
          {item.text}
        </AppText>
      </View>
    </EditableItem>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});

export default memo(AttentionItemRow);
