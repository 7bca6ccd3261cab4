import { SkeletonRows } from '@/components/SkeletonRows';
import { TabScreen } from '@/components/TabScreen';

export const TelescopeScreen = () => (
  <TabScreen title="Telescope">
    <SkeletonRows />
  </TabScreen>
);
