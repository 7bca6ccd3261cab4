import { View } from 'react-native';

import { useDeviceCommand } from '@/actions/devices';
import type { FocuserStatus } from '@/api/types.gen';
import { zDeviceCommand } from '@/api/zod.gen';
import { AutofocusCurve } from '@/components/charts/AutofocusCurve';
import { CHART_METRICS } from '@/components/frames/chart-metrics';
import { InlineMessage } from '@/components/InlineMessage';
import { Text } from '@/components/Text';
import { describeFocuserActivity } from '@/helpers/descriptions/describe-device';
import { formatCount, formatNumber } from '@/helpers/formatting/format-number';
import { getRange } from '@/helpers/parsing/field-schemas';

import { CommandForm } from './CommandForm';
import { CommandRow } from './CommandRow';
import { DeviceActions } from './DeviceActions';
import { NightTrend } from './NightTrend';
import { ReadingsCard } from './ReadingsCard';

const POSITION_RANGE = getRange(zDeviceCommand.options[4].shape.position);
const STEP_PRESETS = [-100, -10, 10, 100].map((stepCount) => ({
  label: `${stepCount > 0 ? '+' : ''}${formatNumber(stepCount)}`,
  getValue: (position: number) => position + stepCount,
}));

const describeMove = (currentPosition: number | null, position: number) => {
  if (currentPosition === null) return 'Its current position is unknown.';
  const direction = position < currentPosition ? 'in' : 'out';
  return `That is ${formatCount(Math.abs(position - currentPosition), 'step')} ${direction} from ${formatNumber(currentPosition)}.`;
};

const describeAutofocus = ({
  autofocusing,
  autofocusPoints,
  autofocusResult,
}: FocuserStatus) => {
  if (autofocusing)
    return `${formatCount(autofocusPoints.length, 'point')} so far`;
  return autofocusResult
    ? `HFR ${formatNumber(autofocusResult.hfr, 2)} at ${formatNumber(autofocusResult.position)}`
    : 'No focus found';
};

interface Props {
  status: FocuserStatus;
}

const AutofocusSummary = ({ status }: Props) =>
  status.autofocusing || status.autofocusPoints.length > 0 ? (
    <>
      <View className="flex-row items-baseline justify-between">
        <Text variant="caption" color="textMuted">
          {status.autofocusing ? 'Autofocus running' : 'Last autofocus'}
        </Text>
        <Text variant="captionStrong" isTabular>
          {describeAutofocus(status)}
        </Text>
      </View>
      <AutofocusCurve
        points={status.autofocusPoints}
        result={status.autofocusing ? null : status.autofocusResult}
      />
    </>
  ) : (
    <InlineMessage
      icon="chart-bell-curve"
      message="The focus curve appears here with the first autofocus run."
    />
  );

export const FocuserDetail = ({ status }: Props) => {
  const moveFocuser = useDeviceCommand('moveFocuser');
  const runAutofocus = useDeviceCommand('runAutofocus');

  return (
    <>
      <ReadingsCard
        metrics={[
          { label: 'Position', value: formatNumber(status.position) },
          {
            label: 'Temperature',
            value: formatNumber(status.temperatureC, 1),
            unit: '°C',
          },
          {
            label: 'State',
            value: describeFocuserActivity(status) ?? 'At rest',
          },
        ]}
      >
        <AutofocusSummary status={status} />
      </ReadingsCard>
      <DeviceActions>
        <CommandRow
          title="Run autofocus"
          icon="focus-auto"
          command={runAutofocus}
          isDeviceBusy={status.autofocusing}
          confirmation={{
            title: 'Run autofocus?',
            message:
              'The focuser steps through several positions and settles on the sharpest. This takes a few minutes.',
            confirmLabel: 'Run',
          }}
          onActivate={() => runAutofocus.sendCommand({})}
        />
        <CommandForm
          label="New position"
          unit="steps"
          range={POSITION_RANGE}
          currentValue={status.position}
          presets={STEP_PRESETS}
          submitLabel="Move"
          submitIcon="arrow-left-right"
          command={moveFocuser}
          getConfirmation={(position) => ({
            title: `Move the focuser to ${formatNumber(position)}?`,
            message: describeMove(status.position, position),
            confirmLabel: 'Move',
          })}
          onSubmit={(position) => moveFocuser.sendCommand({ position })}
        />
      </DeviceActions>
      <NightTrend metrics={[CHART_METRICS.hfr, CHART_METRICS.focus]} />
    </>
  );
};
