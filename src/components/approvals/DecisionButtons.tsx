import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';

import type { Decision } from '@/actions/approvals';
import { useIsRigReachable } from '@/actions/rig';
import type { Approval } from '@/api/types.gen';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { EndNightDialog } from '@/components/telescope/EndNightDialog';
import { Text } from '@/components/Text';
import { APPROVAL_EFFECTS } from '@/helpers/descriptions/describe-approval';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useIsOffline } from '@/stores/connection.store';

interface Props {
  kind: Approval['kind'];
  /** The decision that is being sent. */
  pendingDecision: Decision | null;
  onDecide: (decision: Decision) => void;
}

export const DecisionButtons = ({ kind, pendingDecision, onDecide }: Props) => {
  const isOffline = useIsOffline();
  const isRigReachable = useIsRigReachable();
  const endNightDialog = useDisclosure();
  const rejectionEndsNight = kind === 'keepCapturing';
  const isRejectionBlocked = rejectionEndsNight && !isRigReachable;
  const isDisabled = isOffline || pendingDecision !== null;

  const submitDecision = (decision: Decision) => {
    void selectionAsync();
    onDecide(decision);
  };

  return (
    <>
      {(isOffline || isRejectionBlocked) && (
        <InlineMessage
          tone="warning"
          message={
            isOffline
              ? 'You can answer once you are back online.'
              : 'The night can’t be ended while the rig is not reachable.'
          }
        />
      )}
      <View className="flex-row gap-2">
        <View className="flex-1 gap-1.5">
          <Button
            label="Reject"
            variant="secondary"
            isBusy={pendingDecision === 'reject'}
            isDisabled={isDisabled || isRejectionBlocked}
            onPress={
              rejectionEndsNight
                ? endNightDialog.openModal
                : () => submitDecision('reject')
            }
          />
          <Text variant="small" color="textMuted" className="text-center">
            {APPROVAL_EFFECTS[kind].reject}
          </Text>
        </View>
        <View className="flex-1 gap-1.5">
          <Button
            label="Approve"
            isBusy={pendingDecision === 'approve'}
            isDisabled={isDisabled}
            onPress={() => submitDecision('approve')}
          />
          <Text variant="small" color="textMuted" className="text-center">
            {APPROVAL_EFFECTS[kind].approve}
          </Text>
        </View>
      </View>
      <EndNightDialog
        isOpen={endNightDialog.isOpen}
        onConfirm={() => onDecide('reject')}
        onClose={endNightDialog.closeModal}
      />
    </>
  );
};
