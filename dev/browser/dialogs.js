export const createElement = (tagName, properties) =>
  Object.assign(document.createElement(tagName), properties);

/** Resolves to the pressed one of `buttonLabels`, or to "" when dismissed with Escape. */
export const showDialog = ({ title, message = '', input = '', buttonLabels }) =>
  new Promise((resolve) => {
    const dialog = createElement('dialog', { ariaLabel: title });
    const form = createElement('form', { method: 'dialog' });
    const buttons = buttonLabels.map((label) =>
      createElement('button', {
        value: label,
        textContent: label,
        formNoValidate: label === 'Cancel',
      }),
    );
    form.append(
      createElement('h2', { textContent: title }),
      createElement('p', { textContent: message }),
      input,
      ...buttons,
    );
    dialog.append(form);
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
    document.body.append(dialog);
    dialog.showModal();
  });

export const dialogs = {
  alert: async ({ title, message }) => {
    await showDialog({ title, message, buttonLabels: ['OK'] });
  },
  confirm: async ({ title, message, confirmLabel, cancelLabel = 'Cancel' }) =>
    (await showDialog({ title, message, buttonLabels: [confirmLabel, cancelLabel] })) ===
    confirmLabel,
};
