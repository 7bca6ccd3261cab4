import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { CatalogObject } from '@/api/types.gen';
import type { SensorGeometry } from '@/astronomy/field-of-view';
import { removeRecord } from '@/helpers/record-lists';

const MAX_RECENT_COUNT = 5;

interface PlanningState {
  /** The objects last chosen in a search, newest first. */
  recentObjects: CatalogObject[];
  /** The fallback for a rig that reports no optics. */
  typedGeometry: SensorGeometry | null;
}

const INITIAL_STATE: PlanningState = { recentObjects: [], typedGeometry: null };

export const usePlanningStore = create<PlanningState>()(
  persist(() => INITIAL_STATE, {
    name: 'planning',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const addRecentObject = (object: CatalogObject) => {
  usePlanningStore.setState(({ recentObjects }) => ({
    recentObjects: [object, ...removeRecord(recentObjects, object.id)].slice(
      0,
      MAX_RECENT_COUNT,
    ),
  }));
};

export const saveTypedGeometry = (typedGeometry: SensorGeometry) => {
  usePlanningStore.setState({ typedGeometry });
};

export const resetPlanning = () => {
  usePlanningStore.setState(INITIAL_STATE);
};
