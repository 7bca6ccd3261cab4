import { useApproval } from '@/actions/approvals';
import { QueryState } from '@/components/QueryState';
import { Sheet } from '@/components/Sheet';
import { Skeleton } from '@/components/Skeleton';

import { ApprovalAnswer } from './ApprovalAnswer';
import { FrameComparison } from './FrameComparison';
import { RunPreview } from './RunPreview';

interface Props {
  approvalId: string;
  onClose: () => void;
}

export const ApprovalSheet = ({ approvalId, onClose }: Props) => {
  const approvalQuery = useApproval(approvalId);
  const approval = approvalQuery.data;

  return (
    <Sheet
      isOpen
      title={approval?.question ?? 'Approval'}
      subtitle={approval?.context.detail}
      onClose={onClose}
      footer={
        approval && <ApprovalAnswer approval={approval} onClose={onClose} />
      }
    >
      <QueryState
        query={approvalQuery}
        subject="the question"
        skeleton={<Skeleton className="h-80" />}
      >
        {({ runId, context: { frame, typicalFrame } }) =>
          frame ? (
            <FrameComparison frame={frame} typicalFrame={typicalFrame} />
          ) : (
            <RunPreview runId={runId} />
          )
        }
      </QueryState>
    </Sheet>
  );
};
