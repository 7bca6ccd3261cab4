import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './render-app';

/** Presses a control, then lets the requests and renders that follow finish. */
export const pressButton = async (name: string | RegExp, role = 'button') => {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
};

/** Replaces the text of the field with `label`. */
export const fillField = async (label: string, text: string) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
};
