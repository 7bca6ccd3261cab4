import { create } from 'zustand';

interface ConnectionState {
  /** Whether the event stream has dropped, or its latest attempt has failed. */
  isOffline: boolean;
  /** When the server was last heard from, in milliseconds since the epoch. */
  lastContactMs: number | null;
  /** How often the event stream has opened. */
  connectionCount: number;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
}

/** The link from phone to server. The link from server to rig is in the rig's record. */
export const useConnectionStore = create<ConnectionState>(() => ({
  isOffline: false,
  lastContactMs: null,
  connectionCount: 0,
  clockOffsetMs: 0,
}));

export const useIsOffline = () =>
  useConnectionStore((state) => state.isOffline);

/** The time on the server's clock, so that deadlines hold on a phone whose clock is wrong. */
export const getNowMs = () =>
  Date.now() + useConnectionStore.getState().clockOffsetMs;

export const resetConnection = () =>
  useConnectionStore.setState(useConnectionStore.getInitialState());
