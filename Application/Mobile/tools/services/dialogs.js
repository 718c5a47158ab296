import { Alert } from 'react-native';

export const createDialogs = () => ({
  confirm: ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive = false }) =>
    new Promise((resolve) => {
      const handleCancel = () => resolve(false);
      const buttons = [
        { text: cancelLabel, style: 'cancel', onPress: handleCancel },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ];
      Alert.alert(title, message, buttons, { cancelable: true, onDismiss: handleCancel });
    }),

  alert: ({ title, message }) =>
    new Promise((resolve) => {
      const handleClose = () => resolve();
      const buttons = [{ text: 'OK', onPress: handleClose }];
      Alert.alert(title, message, buttons, { cancelable: true, onDismiss: handleClose });
    }),
});
