import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime } from './render-app';

/** Presses a button of the confirmation dialog that has `title`. */
export const answerDialog = async (title: string, name: string) => {
  fireEvent.press(
    within(screen.getByLabelText(title)).getByRole('button', { name }),
  );
  await advanceTime();
};
