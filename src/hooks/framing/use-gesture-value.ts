import { useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SNAPSHOT_INTERVAL_MS = 100;

export interface GestureValue<Value> {
  shared: SharedValue<Value>;
  /** For React: at most 100 ms old during a gesture, and exact after it. */
  snapshot: Value;
  /** A worklet for each step of a gesture. */
  updateValue: (value: Value) => void;
  /** A worklet for the end of a gesture, or for a button. */
  commitValue: (value: Value) => void;
}

/** A value that gestures change on the UI thread, without a React render per frame. */
export const useGestureValue = <Value>(
  initialValue: Value,
): GestureValue<Value> => {
  const [snapshot, setSnapshot] = useState(initialValue);
  const shared = useSharedValue(snapshot);
  const snapshotTimeMs = useSharedValue(0);

  const commitValue = (value: Value) => {
    'worklet';
    shared.set(value);
    snapshotTimeMs.set(Date.now());
    scheduleOnRN(setSnapshot, value);
  };

  const updateValue = (value: Value) => {
    'worklet';
    if (Date.now() - snapshotTimeMs.get() < SNAPSHOT_INTERVAL_MS) {
      shared.set(value);
    } else {
      commitValue(value);
    }
  };

  return { shared, snapshot, updateValue, commitValue };
};
