import { router } from 'expo-router';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { AccountRows } from '@/components/settings/AccountRows';
import { ObservatoryRows } from '@/components/settings/ObservatoryRows';
import { PhoneRows } from '@/components/settings/PhoneRows';
import { TabScreen } from '@/components/TabScreen';
import { APP_VERSION } from '@/helpers/app-version';
import { useRefresh } from '@/hooks/use-refresh';

export const SettingsScreen = () => (
  <TabScreen title="Settings" onRefresh={useRefresh()}>
    <SectionHeader title="Observatory" />
    <ObservatoryRows />
    <SectionHeader title="This phone" />
    <PhoneRows />
    <SectionHeader title="Account" />
    <AccountRows />
    <RowGroup>
      <Row
        icon="information-outline"
        title="About Culmina"
        subtitle={`Version ${APP_VERSION} · Licences and credits`}
        onPress={() => router.push('/about')}
      />
    </RowGroup>
  </TabScreen>
);
