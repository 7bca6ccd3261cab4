import { router } from 'expo-router';

import { useHealth } from '@/actions/health';
import { useNotificationPermission } from '@/actions/notifications';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import {
  updatePreferences,
  usePreferencesStore,
} from '@/stores/preferences.store';
import { useIsRedLight } from '@/theme/use-colors';

const useNotificationSummary = () => {
  const { data: health } = useHealth();
  const { data: permission } = useNotificationPermission();
  const toggles = Object.values(
    usePreferencesStore((preferences) => preferences.notify),
  );

  if (health?.notificationsEnabled === false) return 'Not sent by this server';
  if (permission === 'denied') return 'Disabled in system settings';
  if (permission === 'undetermined') return 'Not allowed yet';
  return `${toggles.filter(Boolean).length} of ${toggles.length} on`;
};

export const PhoneRows = () => {
  const isRedLight = useIsRedLight();
  const notificationSummary = useNotificationSummary();

  return (
    <RowGroup>
      <SwitchRow
        icon="lightbulb-night-outline"
        title="Red light"
        subtitle="Keeps your night vision"
        value={isRedLight}
        onChange={(redLight) => updatePreferences({ redLight })}
      />
      <Row
        icon="bell-outline"
        title="Notifications"
        subtitle={notificationSummary}
        onPress={() => router.push('/notifications')}
      />
    </RowGroup>
  );
};
