import { fireEvent, screen } from '@testing-library/react-native';

/** Waits until the control is enabled, then presses it without awaiting its handler. */
export const press = async (name, { role = 'button' } = {}) => {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
};

/** Replaces the text of the input labelled `label`. */
export const typeText = async (label, text) => {
  fireEvent.changeText(await screen.findByLabelText(label), text);
};
