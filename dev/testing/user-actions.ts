import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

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

export const fillFields = async (textByLabel: Record<string, string>) => {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fillField(label, text);
  }
};

/** Sends the app to the background, or brings it back. */
export const changeAppState = async (state: AppStateStatus) => {
  AppState.currentState = state;
  act(() => {
    for (const [eventName, listener] of jest.mocked(AppState.addEventListener)
      .mock.calls) {
      if (eventName === 'change') listener(state);
    }
  });
  await advanceTime();
};
