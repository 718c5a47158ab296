import { memo } from 'react';
import AppText from '../../Common/AppText';
import EditableItem from '../EditableItem';

const FlashcardRow = ({ item }) => (
  <EditableItem listName="flashcards" item={item}>
    <AppText variant="strong">{item.front}</AppText>
    <AppText variant="detail">{item.back}</AppText>
  </EditableItem>
);

export default memo(FlashcardRow);
