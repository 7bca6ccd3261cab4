import { useNavigation } from 'expo-router';
import {
  type NavigationAction,
  usePreventRemove,
} from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

export interface UnsavedChangesGuard {
  /** True while a navigation waits for the user's answer. */
  isPrompting: boolean;
  discardChanges: () => void;
  closePrompt: () => void;
  /** Call before navigating away from a form that was saved or deleted. */
  allowNavigation: () => void;
}

/** Intercepts the back button, the back gesture and links while `hasChanges`. */
export const useUnsavedChangesGuard = (
  hasChanges: boolean,
): UnsavedChangesGuard => {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  const isNavigationAllowedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isNavigationAllowedRef.current) {
      navigation.dispatch(action);
    } else {
      setPendingAction(action);
    }
  });

  return {
    isPrompting: pendingAction !== null,
    discardChanges: () => {
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    closePrompt: () => setPendingAction(null),
    allowNavigation: () => {
      isNavigationAllowedRef.current = true;
    },
  };
};
