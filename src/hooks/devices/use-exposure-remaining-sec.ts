import { useDevice } from '@/actions/devices';

import { useRemainingSec } from './use-remaining-sec';

/** The time left in the running exposure, updated each second; null without one. */
export const useExposureRemainingSec = () => {
  const camera = useDevice('camera');
  return useRemainingSec(
    camera?.status?.exposing ? camera.status.exposureRemainingSec : null,
    camera?.updatedAt,
  );
};
