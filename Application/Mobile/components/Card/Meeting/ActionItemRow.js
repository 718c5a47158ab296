import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSetTaskDone } from '../../../tools/queries/items';
import AppText from '../../Common/AppText';
import Badge from '../../Common/Badge';
import Checkbox from '../../Common/Checkbox';
import DueDateBadge from '../../Common/DueDateBadge';
import WrapRow from '../../Common/WrapRow';
import ComputedNote from '../ComputedNote';
import EditableItem from '../EditableItem';
import ReminderButton from '../ReminderButton';

const ActionItemRow = ({ item, today }) => {
  const setTaskDone = useSetTaskDone();
  const { id: itemId, captureId, text, owner, dueDate, computedFrom, done } = item;

  return (
    <EditableItem
      listName="actionItems"
      item={item}
      leading={
        <Checkbox
          label={text}
          checked={done}
          onChange={(checked) => setTaskDone.mutate({ captureId, itemId, done: checked })}
        />
      }
      actions={
        !done && (
          <ReminderButton
            listName="actionItems"
            item={item}
            name={text}
            hasDate={dueDate !== null}
            today={today}
          />
        )
      }
    >
      <AppText variant="strong" tone={done ? 'muted' : 'title'} style={done && styles.completed}>
        {text}
      </AppText>
      {(owner || dueDate) && (
        <WrapRow>
          {owner && <Badge icon="person-outline" label={owner} />}
          {dueDate && <DueDateBadge dueDate={dueDate} today={today} done={done} />}
        </WrapRow>
      )}
      {computedFrom && <ComputedNote computedFrom={computedFrom} />}
    </EditableItem>
  );
};

const styles = StyleSheet.create({
  completed: { textDecorationLine: 'line-through' },
});

export default memo(ActionItemRow);
