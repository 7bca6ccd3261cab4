import { useEffect, useState } from 'react';

import { useAdapters } from '@/services/services-context';
import {
  updatePreferences,
  usePreferencesStore,
} from '@/stores/preferences.store';
import { showToast } from '@/stores/toast.store';

export const stopFollowingPhone = () =>
  updatePreferences({ followPhone: false });

/** Whether Follow phone is on and the sensors exist. Without sensors, it turns the preference off. */
export const useIsFollowingPhone = () => {
  const { orientation } = useAdapters();
  const isRequested = usePreferencesStore(
    (preferences) => preferences.followPhone,
  );
  const [hasSensors, setHasSensors] = useState(false);

  useEffect(() => {
    if (!isRequested) return;
    void orientation.isAvailable().then((isAvailable) => {
      setHasSensors(isAvailable);
      if (isAvailable) return;
      stopFollowingPhone();
      showToast('No motion sensors found. Drag to look around.', 'info');
    });
  }, [isRequested, orientation]);

  return isRequested && hasSensors;
};
