import { useDeviceCommand } from '@/actions/devices';
import type { FlatPanelStatus } from '@/api/types.gen';
import { getAxisFraction } from '@/components/charts/plot-scale';
import { describeCoverState } from '@/helpers/descriptions/describe-device';
import {
  formatNumber,
  formatPercent,
} from '@/helpers/formatting/format-number';

import { CommandForm } from './CommandForm';
import { CommandRow } from './CommandRow';
import { DeviceActions } from './DeviceActions';
import { LevelDial } from './dials/LevelDial';
import { ReadingsCard } from './ReadingsCard';

const PRESET_LEVELS = [0.1, 0.25, 0.5, 1];

const COVER_ROWS = {
  open: {
    title: 'Open cover',
    icon: 'eye-outline',
    confirmation: {
      title: 'Open the cover?',
      message:
        'The flat panel swings away from the telescope. Make sure nothing is in its way.',
      confirmLabel: 'Open cover',
    },
  },
  closed: {
    title: 'Close cover',
    icon: 'eye-off-outline',
    confirmation: {
      title: 'Close the cover?',
      message:
        'The flat panel swings in front of the telescope and blocks the sky.',
      confirmLabel: 'Close cover',
    },
  },
} as const;

/** Null for a panel that cannot be dimmed. */
const getBrightnessRange = ({
  minBrightness,
  maxBrightness: max,
}: FlatPanelStatus) => {
  const min = minBrightness ?? 0;
  return max !== null && max > min ? { min, max, isInteger: true } : null;
};

interface Props {
  status: FlatPanelStatus;
}

const FlatPanelActions = ({ status }: Props) => {
  const setLight = useDeviceCommand('setFlatLight');
  const setBrightness = useDeviceCommand('setFlatBrightness');
  const setCover = useDeviceCommand('setFlatCover');
  const range = getBrightnessRange(status);
  const nextCover = status.cover === 'closed' ? 'open' : 'closed';

  if (!status.canSwitchLight && !status.canMoveCover && !range) return null;

  return (
    <DeviceActions>
      {status.canSwitchLight && (
        <CommandRow
          title="Light"
          icon="lightbulb-outline"
          switchValue={status.lightOn}
          command={setLight}
          onActivate={() => setLight.sendCommand({ lightOn: !status.lightOn })}
        />
      )}
      {status.canMoveCover && (
        <CommandRow
          {...COVER_ROWS[nextCover]}
          title={
            setCover.isRunning
              ? 'Moving the cover'
              : COVER_ROWS[nextCover].title
          }
          command={setCover}

          onActivate={() => setCover.sendCommand({ cover: nextCover })}
        />
      )}
      {range && (
        <CommandForm
          label="New brightness"
          unit={`of ${formatNumber(range.max)}`}
          range={range}
          currentValue={status.brightness}
          presets={PRESET_LEVELS.map((level) => ({
            label: formatPercent(level),
            getValue: () =>
              Math.round(range.min + level * (range.max - range.min)),
          }))}
          submitLabel="Set brightness"
          submitIcon="brightness-6"
          command={setBrightness}
          onSubmit={(brightness) => setBrightness.sendCommand({ brightness })}
        />
      )}
    </DeviceActions>
  );
};

export const FlatPanelDetail = ({ status }: Props) => {
  const range = getBrightnessRange(status);
  const level =
    range && status.brightness !== null
      ? getAxisFraction(status.brightness, range)
      : null;

  return (
    <>
      <ReadingsCard
        dial={
          <LevelDial
            label="Light"
            icon="brightness-6"
            isOn={status.lightOn}
            level={level}
          />
        }
        metrics={[
          {
            label: 'Brightness',
            value: formatNumber(status.brightness),
            unit: range ? `of ${formatNumber(range.max)}` : undefined,
          },
          {
            label: 'Cover',
            value: describeCoverState(status),
            color: status.cover === 'error' ? 'error' : 'text',
          },
        ]}
      />
      <FlatPanelActions status={status} />
    </>
  );
};
