import { View } from 'react-native';

import { useDevice } from '@/actions/devices';
import {
  useEndNight,
  useIsSequenceRunning,
  useNight,
  useStopCapture,
} from '@/actions/nights';
import type { MountStatus } from '@/api/types.gen';
import { Button } from '@/components/Button';
import { CommandFailureCard } from '@/components/CommandFailureCard';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { NightNotice } from '@/components/tonight/NightNotice';
import { describeStop } from '@/helpers/descriptions/describe-night-end';
import { useDisclosure } from '@/hooks/use-disclosure';

import { EndNightDialog } from './EndNightDialog';
import { EndStepsCard } from './EndStepsCard';

/** A mount that cannot park counts as parked once it stops tracking. */
const isMountUnparked = ({ canPark, parked, tracking }: MountStatus) =>
  canPark ? !parked : tracking;

export const NightControls = () => {
  const { data: night } = useNight();
  const mount = useDevice('mount')?.status;
  const isSequenceRunning = useIsSequenceRunning();
  const stopCapture = useStopCapture();
  const endNight = useEndNight();
  const stopDialog = useDisclosure();
  const endDialog = useDisclosure();
  const canEndNight =
    isSequenceRunning ||
    endNight.isRunning ||
    Boolean(mount && isMountUnparked(mount));

  return (
    <>
      {canEndNight && (
        <View className="flex-row gap-2">
          {isSequenceRunning && (
            <Button
              label="Stop sequence"
              variant="destructiveOutline"
              icon="stop"
              isBusy={stopCapture.isRunning}
              isDisabled={stopCapture.isDisabled}
              onPress={stopDialog.openModal}
              className="grow basis-40"
            />
          )}
          <Button
            label="End night"
            variant="destructive"
            icon="weather-sunset-up"
            isBusy={endNight.isRunning}
            isDisabled={endNight.isDisabled}
            onPress={endDialog.openModal}
            className="shrink grow basis-40"
          />
        </View>
      )}
      <CommandFailureCard command={stopCapture} />
      <CommandFailureCard command={endNight} />
      {night?.state === 'failed' && !endNight.failure && (
        <NightNotice night={night} />
      )}
      {night && <EndStepsCard night={night} />}
      <ConfirmDialog
        isOpen={stopDialog.isOpen}
        {...describeStop(night)}
        confirmLabel="Stop"
        isDestructive
        onConfirm={stopCapture.sendCommand}
        onClose={stopDialog.closeModal}
      />
      <EndNightDialog
        isOpen={endDialog.isOpen}
        onConfirm={endNight.sendCommand}
        onClose={endDialog.closeModal}
      />
    </>
  );
};
