import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useServices } from '../../tools/ServicesContext';

/** Asks before the user leaves unsaved input. Replacing the screen, as submitting does, is allowed. */
export const useDiscardGuard = ({ isEnabled, title, message, onDiscard }) => {
  const navigation = useNavigation();
  const { dialogs } = useServices();

  usePreventRemove(isEnabled, async ({ data: { action } }) => {
    if (action.type !== 'REPLACE') {
      const isConfirmed = await dialogs.confirm({
        title,
        message,
        confirmLabel: 'Discard',
        cancelLabel: 'Keep',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      onDiscard?.();
    }
    navigation.dispatch(action);
  });
};
