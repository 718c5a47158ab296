import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useServices } from '../../tools/ServicesContext';

/**
 * Saves an open edit before the screen closes. `saveEdit` resolves with whether it succeeded; if
 * not, the user decides whether to discard the edit. Returns `finishEdit`, which runs the same steps
 * and resolves with false if the user keeps editing.
 */
export const useEditGuard = ({ hasEdit, saveEdit, discardEdit }) => {
  const navigation = useNavigation();
  const { dialogs } = useServices();

  const finishEdit = async () => {
    if (!hasEdit || (await saveEdit())) return true;
    const shouldDiscard = await dialogs.confirm({
      title: 'Your edit is not saved',
      message: 'Go back to it, or discard it and keep what was there before.',
      confirmLabel: 'Discard edit',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (shouldDiscard) discardEdit();
    return shouldDiscard;
  };

  usePreventRemove(hasEdit, async ({ data }) => {
    if (await finishEdit()) navigation.dispatch(data.action);
  });

  return finishEdit;
};
