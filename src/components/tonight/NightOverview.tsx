import { usePendingApprovals } from '@/actions/approvals';
import { useNight } from '@/actions/nights';
import { ApprovalCard } from '@/components/approvals/ApprovalCard';
import { UploadBacklogNotice } from '@/components/frames/UploadBacklogNotice';
import { QueryState } from '@/components/QueryState';
import { ActiveDevelopments } from '@/components/runs/ActiveDevelopments';
import { EndStepsCard } from '@/components/telescope/EndStepsCard';

import { NightCard } from './NightCard';
import { NightCardSkeleton } from './NightCardSkeleton';
import { NightNotice } from './NightNotice';
import { NoSessionCard } from './NoSessionCard';
import { SetupChecklist } from './SetupChecklist';

/** Everything on Tonight except the events. */
export const NightOverview = () => {
  const nightQuery = useNight();
  const approvalsQuery = usePendingApprovals();

  return (
    <QueryState
      query={nightQuery}
      subject="the night"
      skeleton={<NightCardSkeleton />}
    >
      {(night) => (
        <>
          {night.runId ? (
            <NightCard night={night} runId={night.runId} />
          ) : (
            <NoSessionCard />
          )}
          <NightNotice night={night} />
          <QueryState
            query={approvalsQuery}
            subject="your approvals"
            skeleton={null}
          >
            {(approvals) =>
              approvals.map((approval) => (
                <ApprovalCard key={approval.id} approval={approval} />
              ))
            }
          </QueryState>
          {night.state !== 'ended' && <EndStepsCard night={night} />}
          <ActiveDevelopments />
          <UploadBacklogNotice />
          {!night.runId && <SetupChecklist />}
        </>
      )}
    </QueryState>
  );
};
