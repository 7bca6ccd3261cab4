import { useMemo } from 'react';

import { useRig } from '@/actions/rig';
import {
  computeFieldOfView,
  getSensorGeometry,
} from '@/astronomy/field-of-view';
import { usePlanningStore } from '@/stores/planning.store';

/** The field of the rig's optics, else of those that the user typed; `field` is null with neither. */
export const useSensorField = () => {
  const optics = useRig().data?.profile?.optics;
  const typedGeometry = usePlanningStore((state) => state.typedGeometry);

  return useMemo(() => {
    const rigGeometry = optics && getSensorGeometry(optics);
    const geometry = rigGeometry ?? typedGeometry;
    return {
      field: geometry && computeFieldOfView(geometry),
      isFromRig: Boolean(rigGeometry),
    };
  }, [optics, typedGeometry]);
};
