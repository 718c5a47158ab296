import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { panelStyle, spacing } from '../../constants/theme';
import { joinDetails } from '../../tools/format/text';
import { useSetTaskDone } from '../../tools/queries/items';
import AppText from '../Common/AppText';
import { awaitSuccess } from '../Common/awaitSuccess';
import Checkbox from '../Common/Checkbox';
import DueDateBadge from '../Common/DueDateBadge';
import { showToast } from '../Common/toastStore';
import Touchable from '../Common/Touchable';
import WrapRow from '../Common/WrapRow';

const OpenTaskRow = ({ task, today }) => {
  const navigation = useNavigation();
  const setTaskDone = useSetTaskDone();
  const { id: itemId, captureId } = task;

  const saveDone = (done) => awaitSuccess(setTaskDone.mutateAsync({ captureId, itemId, done }));

  const handleComplete = async () => {
    if (await saveDone(true)) {
      showToast('Task done', {
        tone: 'success',
        actionLabel: 'Undo',
        onAction: () => saveDone(false),
      });
    }
  };

  return (
    <View style={styles.row}>
      <Checkbox label={task.text} checked={false} onChange={handleComplete} />
      <Touchable onPress={() => navigation.navigate('Card', { captureId })} style={styles.content}>
        <AppText variant="strong">{task.text}</AppText>
        <WrapRow>
          {task.dueDate && <DueDateBadge dueDate={task.dueDate} today={today} />}
          <AppText variant="caption" numberOfLines={2}>
            {joinDetails(task.owner, task.captureTitle)}
          </AppText>
        </WrapRow>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { ...panelStyle, flexDirection: 'row', alignItems: 'flex-start' },
  content: { flex: 1, gap: spacing.xs, padding: spacing.md, paddingLeft: 0 },
});

export default memo(OpenTaskRow);
