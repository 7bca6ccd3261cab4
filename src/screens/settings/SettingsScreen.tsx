import { SkeletonRows } from '@/components/SkeletonRows';
import { TabScreen } from '@/components/TabScreen';

export const SettingsScreen = () => (
  <TabScreen title="Settings">
    <SkeletonRows />
  </TabScreen>
);
