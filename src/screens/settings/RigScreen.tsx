import { useIsRigReachable, useRig } from '@/actions/rig';
import { DotChip } from '@/components/DotChip';
import { QueryState } from '@/components/QueryState';
import { PairingGuide } from '@/components/settings/PairingGuide';
import { RigDetails } from '@/components/settings/RigDetails';
import { RigProblemCard } from '@/components/settings/RigProblemCard';
import { UnpairButton } from '@/components/settings/UnpairButton';
import { SkeletonRows } from '@/components/SkeletonRows';
import { StackScreen } from '@/components/StackScreen';
import { describeRigState } from '@/helpers/descriptions/describe-rig';
import { useRefresh } from '@/hooks/use-refresh';
import { useIsOffline } from '@/stores/connection.store';

export const RigScreen = () => {
  const rigQuery = useRig();
  const isOffline = useIsOffline();
  const isRigReachable = useIsRigReachable();
  const refreshData = useRefresh();

  return (
    <StackScreen
      title="Rig"
      headerTrailing={
        rigQuery.data && (
          <DotChip
            label={describeRigState(rigQuery.data, isOffline)}
            dot={isRigReachable ? 'on' : 'off'}
          />
        )
      }
      onRefresh={refreshData}
    >
      <QueryState
        query={rigQuery}
        subject="your rig"
        skeleton={<SkeletonRows rowCount={4} />}
      >
        {(rig) =>
          rig.state === 'unpaired' ? (
            <PairingGuide />
          ) : (
            <>
              <RigProblemCard rig={rig} />
              <RigDetails rig={rig} />
              <UnpairButton computerName={rig.connector?.computerName} />
            </>
          )
        }
      </QueryState>
    </StackScreen>
  );
};
