import { SkeletonRows } from '@/components/SkeletonRows';
import { TabScreen } from '@/components/TabScreen';

export const GalleryScreen = () => (
  <TabScreen title="Gallery">
    <SkeletonRows />
  </TabScreen>
);
