import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../Common/AppText';
import IconButton from '../../Common/IconButton';
import LowConfidenceBadge from '../../Common/LowConfidenceBadge';
import { useCopyText } from '../../Common/useCopyText';
import EditableItem from '../EditableItem';

const KeyFactRow = ({ item }) => {
  const copyText = useCopyText();

  return (
    <EditableItem
      listName="keyFacts"
      item={item}
      trailing={
        <IconButton
          icon="copy-outline"
          label={`Copy: ${item.label}`}
          size={18}
          onPress={() => copyText(item.value)}
        />
      }
    >
      <View>
        <AppText variant="caption">{item.label}</AppText>
        <AppText variant="strong">{item.value}</AppText>
      </View>
      {item.lowConfidence && <LowConfidenceBadge />}
    </EditableItem>
  );
};

export default memo(KeyFactRow);
