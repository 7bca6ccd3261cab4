import { useFramePrefetch, useLatestFrame } from '@/actions/frames';
import { useRig } from '@/actions/rig';
import { UnpairedRigState } from '@/components/devices/UnpairedRigState';
import { TabScreen } from '@/components/TabScreen';
import { LandscapeLayout } from '@/components/telescope/LandscapeLayout';
import { LatestFramePanel } from '@/components/telescope/LatestFramePanel';
import { RigChips } from '@/components/telescope/RigChips';
import { RigControls } from '@/components/telescope/RigControls';
import { Shortcuts } from '@/components/telescope/Shortcuts';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useRefresh } from '@/hooks/use-refresh';

export const TelescopeScreen = () => {
  const refreshData = useRefresh();
  const isLandscape = useIsLandscape();
  const isRigUnpaired = useRig().data?.state === 'unpaired';
  const { data: latestFrame } = useLatestFrame();
  useFramePrefetch(latestFrame?.nightId);

  if (isRigUnpaired) {
    return (
      <TabScreen title="Telescope" onRefresh={refreshData}>
        <UnpairedRigState />
        <Shortcuts />
      </TabScreen>
    );
  }

  if (isLandscape && latestFrame)
    return <LandscapeLayout frame={latestFrame} />;

  return (
    <TabScreen title="Telescope" onRefresh={refreshData} dependsOnRig>
      <RigChips className="-mx-4" />
      <LatestFramePanel />
      <RigControls />
    </TabScreen>
  );
};
