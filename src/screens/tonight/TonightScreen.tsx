import { SkeletonRows } from '@/components/SkeletonRows';
import { TabScreen } from '@/components/TabScreen';

export const TonightScreen = () => (
  <TabScreen title="Tonight">
    <SkeletonRows />
  </TabScreen>
);
