import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { AccountNotification } from '@/api/types.gen';

import type { ServerChoice } from './session.store';

export type NotificationCause = AccountNotification['cause'];

export interface Preferences {
  redLight: boolean;
  followPhone: boolean;
  notify: Record<NotificationCause, boolean>;
  /** Whether the app has shown the system's notification prompt. */
  hasRequestedNotifications: boolean;
  /** The server of the previous session, which Sign-in offers again. */
  lastServer: ServerChoice | null;
}

const DEFAULT_PREFERENCES: Preferences = {
  redLight: false,
  followPhone: true,
  notify: {
    approval: true,
    imageDone: true,
    runFailed: true,
    nightOver: true,
    rigProblem: true,
  },
  hasRequestedNotifications: false,
  lastServer: null,
};

export const usePreferencesStore = create<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    // Start-up awaits the hydration, so that red light applies to the first frame.
    skipHydration: true,
  }),
);

export const updatePreferences = (changes: Partial<Preferences>) => {
  usePreferencesStore.setState(changes);
};
