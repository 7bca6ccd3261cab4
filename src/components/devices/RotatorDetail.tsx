import { router } from 'expo-router';

import { useDeviceCommand } from '@/actions/devices';
import type { RotatorStatus } from '@/api/types.gen';
import { FULL_CIRCLE_DEG, normalizeDegrees } from '@/astronomy/angles';
import { InlineMessage } from '@/components/InlineMessage';
import { Row } from '@/components/Row';
import {
  formatQuantity,
  type Reading,
} from '@/helpers/formatting/format-number';

import { CommandForm } from './CommandForm';
import { DeviceActions } from './DeviceActions';
import { RotatorDial } from './dials/RotatorDial';
import { ReadingsCard } from './ReadingsCard';

const ANGLE_RANGE_DEG = { min: 0, max: FULL_CIRCLE_DEG };
const STEP_PRESETS = [-90, -5, 5, 90].map((stepDeg) => ({
  label: `${stepDeg > 0 ? '+' : ''}${formatQuantity(stepDeg, '°')}`,
  getValue: (angleDeg: number) => normalizeDegrees(angleDeg + stepDeg),
}));

const formatAngle = (angleDeg: Reading) => formatQuantity(angleDeg, '°', 1);

interface Props {
  status: RotatorStatus;
}

const RotatorState = ({ status: { moving, synced } }: Props) => {
  if (moving) return <InlineMessage icon="rotate-right" message="Rotating…" />;
  return synced ? (
    <InlineMessage
      tone="success"
      message="Synced to the sky by a plate solve"
    />
  ) : (
    <InlineMessage message="Not synced to the sky yet. Slew & centre in Framing does that." />
  );
};

export const RotatorDetail = ({ status }: Props) => {
  const moveRotator = useDeviceCommand('moveRotator');

  return (
    <>
      <ReadingsCard
        dial={<RotatorDial status={status} />}
        metrics={[
          {
            label: status.synced ? 'Position angle' : 'Angle',
            value: formatAngle(status.angleDeg),
          },
          {
            label: 'Mechanical angle',
            value: formatAngle(status.mechanicalAngleDeg),
          },
        ]}
      >
        <RotatorState status={status} />
      </ReadingsCard>
      <DeviceActions>
        <CommandForm
          label="New angle"
          unit="degrees"
          range={ANGLE_RANGE_DEG}
          currentValue={status.angleDeg}
          presets={STEP_PRESETS}
          submitLabel="Rotate"
          submitIcon="rotate-right"
          command={moveRotator}
          getConfirmation={(angleDeg) => ({
            title: `Rotate the camera to ${formatAngle(angleDeg)}?`,
            message: 'Make sure its cables have enough slack.',
            confirmLabel: 'Rotate',
          })}
          onSubmit={(angleDeg) =>
            moveRotator.sendCommand({ angleDeg: angleDeg % FULL_CIRCLE_DEG })
          }
        />
        <Row
          title="Frame a target"
          subtitle="Choose the angle on a sky image"
          icon="crop-rotate"
          onPress={() => router.push('/framing')}
        />
      </DeviceActions>
    </>
  );
};
