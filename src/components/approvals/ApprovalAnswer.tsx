import {
  type Decision,
  isAlreadyDecidedError,
  useAnswerApproval,
} from '@/actions/approvals';
import { useTimeZone } from '@/actions/site';
import type { Approval } from '@/api/types.gen';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { MutationErrorCard } from '@/components/MutationErrorCard';
import { NoticeCard } from '@/components/NoticeCard';
import {
  describeDefault,
  describeOutcome,
} from '@/helpers/descriptions/describe-approval';
import { showToast } from '@/stores/toast.store';

import { DecisionButtons } from './DecisionButtons';

interface Props {
  approval: Approval;
  onClose: () => void;
}

/** The deadline and the buttons of a pending approval, or the outcome of a decided one. */
export const ApprovalAnswer = ({ approval, onClose }: Props) => {
  const timeZone = useTimeZone();
  const answer = useAnswerApproval(approval.id);
  // The stream can report this phone's own answer before the reply does.
  const ownDecision =
    answer.isPending || answer.isSuccess ? answer.variables : null;
  const isAlreadyDecided =
    isAlreadyDecidedError(answer.error) ||
    (approval.state !== 'pending' && ownDecision === null);

  const sendDecision = (decision: Decision) =>
    answer.mutate(decision, {
      onSuccess: () => {
        showToast(decision === 'approve' ? 'Approved' : 'Rejected');
        onClose();
      },
    });

  if (isAlreadyDecided) {
    return (
      <>
        <NoticeCard
          title="Already decided"
          message={describeOutcome(approval, timeZone)}
          className="border border-borderStrong"
        />
        <Button label="Close" variant="secondary" onPress={onClose} />
      </>
    );
  }

  return (
    <>
      <InlineMessage
        icon="clock-outline"
        message={describeDefault(approval, timeZone)}
      />
      <MutationErrorCard title="Couldn’t send your answer" mutation={answer} />
      <DecisionButtons
        kind={approval.kind}
        pendingDecision={ownDecision}
        onDecide={sendDecision}
      />
    </>
  );
};
