/** Reports a failed action. Unlike a toast, an alert is visible above modal screens. */
export const showErrorAlert = ({ dialogs }, message) =>
  dialogs.alert({ title: 'That didn’t work', message });
