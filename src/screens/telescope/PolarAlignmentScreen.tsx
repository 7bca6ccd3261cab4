import { usePolarAlignment } from '@/actions/polar-alignment';
import { useRig } from '@/actions/rig';
import type { PolarAlignment } from '@/api/types.gen';
import { Readings } from '@/components/devices/Readings';
import { UnpairedRigState } from '@/components/devices/UnpairedRigState';
import { DotChip } from '@/components/DotChip';
import { EmptyState } from '@/components/EmptyState';
import { NoticeCard } from '@/components/NoticeCard';
import { AlignmentButton } from '@/components/polar-alignment/AlignmentButton';
import { MeasurementCard } from '@/components/polar-alignment/MeasurementCard';
import { PolarCorrections } from '@/components/polar-alignment/PolarCorrections';
import { ReadinessChecks } from '@/components/polar-alignment/ReadinessChecks';
import { QueryState } from '@/components/QueryState';
import { Skeleton } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import { WakeLock } from '@/components/WakeLock';
import { isAlignmentActive } from '@/helpers/polar-alignment';

const TITLE = 'Polar alignment';

interface Props {
  alignment: PolarAlignment;
}

const StateChip = ({ alignment }: Props) => (
  <Readings>
    {isAlignmentActive(alignment) && <DotChip label="Measuring" dot="on" />}
    {alignment.state === 'finished' && <DotChip label="Finished" dot="off" />}
  </Readings>
);

const AlignmentContent = ({ alignment }: Props) =>
  alignment.correction &&
  (alignment.state === 'adjusting' || alignment.state === 'finished') ? (
    <PolarCorrections correction={alignment.correction} />
  ) : (
    <>
      {alignment.state === 'failed' && (
        <NoticeCard
          tone="error"
          title="Polar alignment failed"
          message={alignment.message}
        />
      )}
      <MeasurementCard alignment={alignment} />
      {isAlignmentActive(alignment) ? (
        <NoticeCard
          icon="hand-back-right-outline"
          title="Leave the bolts alone for now"
          message="Arrows for azimuth and altitude appear after the third point."
        />
      ) : (
        <ReadinessChecks />
      )}
    </>
  );

export const PolarAlignmentScreen = () => {
  const { data: rig } = useRig();
  const alignmentQuery = usePolarAlignment();
  const alignment = alignmentQuery.data;

  if (rig?.state === 'unpaired') {
    return (
      <StackScreen title={TITLE}>
        <UnpairedRigState />
      </StackScreen>
    );
  }

  if (rig?.profile?.hasPolarAlignmentPlugin === false) {
    return (
      <StackScreen title={TITLE} dependsOnRig>
        <EmptyState
          icon="puzzle-outline"
          title="N.I.N.A. needs a plugin"
          message="On the rig’s computer, open Plugins in N.I.N.A., install Three Point Polar Alignment, and restart N.I.N.A."
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={TITLE}
      headerTrailing={alignment && <StateChip alignment={alignment} />}
      footer={alignment && <AlignmentButton alignment={alignment} />}
      dependsOnRig
    >
      <WakeLock />
      <QueryState
        query={alignmentQuery}
        subject="polar alignment"
        skeleton={<Skeleton className="h-[360px]" />}
      >
        {(loadedAlignment) => <AlignmentContent alignment={loadedAlignment} />}
      </QueryState>
    </StackScreen>
  );
};
