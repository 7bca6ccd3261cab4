import type { ViewProps } from 'react-native';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Makes a view a slider that a screen reader's swipe moves by one step. */
export const createSliderAccessibilityProps = (
  onStep: (direction: 1 | -1) => void,
): ViewProps => ({
  accessible: true,
  // iOS does not map role="slider" to its adjustable trait.
  accessibilityRole: 'adjustable',
  accessibilityActions: STEP_ACTIONS,
  onAccessibilityAction: ({ nativeEvent }) =>
    onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
});
