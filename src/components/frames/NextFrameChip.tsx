import { useIsSequenceRunning, useNight } from '@/actions/nights';
import { useIsRigReachable } from '@/actions/rig';
import { DotChip } from '@/components/DotChip';
import { formatCountdown } from '@/helpers/formatting/format-duration';
import { useExposureRemainingSec } from '@/hooks/devices/use-exposure-remaining-sec';

/** The countdown to the next frame or, between exposures, what the sequence is doing. */
export const NextFrameChip = () => {
  const remainingSec = useExposureRemainingSec();
  const activity = useNight().data?.activity;
  const isSequenceRunning = useIsSequenceRunning();
  const isRigReachable = useIsRigReachable();

  if (remainingSec !== null) {
    return (
      <DotChip
        label={
          remainingSec > 0
            ? `Next in ${formatCountdown(remainingSec)}`
            : 'Downloading'
        }
        icon="camera-iris"
        iconColor="accent"
      />
    );
  }
  return activity && isSequenceRunning && isRigReachable ? (
    <DotChip
      label={activity}
      icon="play"
      iconColor="accent"
      className="shrink"
    />
  ) : null;
};
