import type { Approval } from '@/api/types.gen';
import { NoticeCard } from '@/components/NoticeCard';
import { describeTimeLeft } from '@/helpers/descriptions/describe-approval';
import { joinDetails } from '@/helpers/formatting/format-number';
import { preventWrapping } from '@/helpers/formatting/prevent-wrapping';
import { openApproval } from '@/helpers/navigation/approval-routes';
import { SECOND_MS } from '@/helpers/time-units';
import { useNowMs } from '@/hooks/use-now-ms';

interface Props {
  approval: Approval;
}

export const ApprovalCard = ({ approval }: Props) => {
  const nowMs = useNowMs(SECOND_MS);

  return (
    <NoticeCard
      tone="warning"
      icon="help-circle-outline"
      title={approval.question}
      message={joinDetails(
        'Needs your answer',
        preventWrapping(describeTimeLeft(approval, nowMs)),
      )}
      onPress={() => openApproval(approval.id)}
    />
  );
};
