import { View } from 'react-native';

import { useOverrideFrameQuality } from '@/actions/frames';
import type { Frame, QualityStatus } from '@/api/types.gen';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { getErrorMessage } from '@/helpers/api-error';
import { useIsOffline } from '@/stores/connection.store';

import { describeQuality } from './frame-quality';

const CONSEQUENCES: Record<QualityStatus, string> = {
  accepted: 'Counts towards the stack',
  rejected: 'Not in the stack',
  pending: 'Waiting for the original',
};

interface Props {
  frame: Frame;
}

/** The result of the quality check, and the user's override of it. */
export const QualityCard = ({ frame }: Props) => {
  const isOffline = useIsOffline();
  const override = useOverrideFrameQuality(frame.id);
  const { label, icon, color } = describeQuality(frame);
  const isRejected = frame.qualityStatus === 'rejected';
  const isResetting =
    override.isPending && override.variables.qualityStatus === null;

  return (
    <RowGroup tone={isRejected ? 'warning' : 'neutral'}>
      <Row
        title={label}
        subtitle={CONSEQUENCES[frame.qualityStatus]}
        icon={icon}
        iconColor={color}
        className="pr-2"
        action={
          frame.rejectionCause !== 'unreadable' && (
            <Button
              label={isRejected ? 'Accept' : 'Leave out'}
              variant="secondary"
              isCompact
              isBusy={override.isPending && !isResetting}
              isDisabled={isOffline || isResetting}
              onPress={() =>
                override.mutate({
                  qualityStatus: isRejected ? 'accepted' : 'rejected',
                })
              }
            />
          )
        }
      />
      {frame.isOverridden && (
        <Row
          title="Use the automatic check"
          subtitle="You set this frame’s status yourself"
          icon="undo-variant"
          hasChevron={false}
          isBusy={isResetting}
          isDisabled={isOffline || override.isPending}
          onPress={() => override.mutate({ qualityStatus: null })}
        />
      )}
      {override.error && (
        <View className="p-3.5">
          <InlineMessage
            tone="error"
            message={getErrorMessage(override.error)}
          />
        </View>
      )}
    </RowGroup>
  );
};
