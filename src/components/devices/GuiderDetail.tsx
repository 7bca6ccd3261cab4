import { useDeviceCommand } from '@/actions/devices';
import type { GuiderStatus } from '@/api/types.gen';
import { GuidingGraph } from '@/components/charts/GuidingGraph';
import { CHART_METRICS } from '@/components/frames/chart-metrics';
import { InlineMessage } from '@/components/InlineMessage';
import {
  describeGuiderState,
  formatGuidingError,
} from '@/helpers/descriptions/describe-device';
import { findPeakErrorArcsec } from '@/helpers/guiding';

import { CommandRow } from './CommandRow';
import { DeviceActions } from './DeviceActions';
import { GuidingDial } from './dials/GuidingDial';
import { NightTrend } from './NightTrend';
import { ReadingsCard } from './ReadingsCard';

const GRAPH_HEIGHT_PT = 120;
const ACTIVE_STATES: GuiderStatus['state'][] = [
  'calibrating',
  'guiding',
  'starLost',
  'paused',
];

interface Props {
  status: GuiderStatus;
}

export const GuiderDetail = ({ status }: Props) => {
  const startGuiding = useDeviceCommand('startGuiding');
  const stopGuiding = useDeviceCommand('stopGuiding');
  const peakArcsec = findPeakErrorArcsec(status.steps);

  return (
    <>
      <ReadingsCard
        dial={<GuidingDial steps={status.steps} />}
        metrics={[
          {
            label: 'State',
            value: describeGuiderState(status),
            color: status.state === 'starLost' ? 'warning' : 'text',
          },
          {
            label: 'Total RMS',
            value: formatGuidingError(status.rmsTotalArcsec),
            unit:
              peakArcsec === null
                ? undefined
                : `peak ${formatGuidingError(peakArcsec)}`,
          },
        ]}
      >
        {status.steps.length > 0 ? (
          <GuidingGraph status={status} height={GRAPH_HEIGHT_PT} />
        ) : (
          <InlineMessage
            icon="chart-timeline-variant"
            message="The RA and Dec graph appears here once guiding starts."
          />
        )}
      </ReadingsCard>
      <DeviceActions>
        {status.state !== 'guiding' && (
          <CommandRow
            title="Start guiding"
            icon="play"
            command={startGuiding}
            isDeviceBusy={status.state === 'calibrating'}
            confirmation={{
              title: 'Start guiding?',
              message:
                'The guider picks a star, calibrates if it has to, and starts correcting the mount.',
              confirmLabel: 'Start',
            }}
            onActivate={() => startGuiding.sendCommand({})}
          />
        )}
        {ACTIVE_STATES.includes(status.state) && (
          <CommandRow
            title="Stop guiding"
            icon="stop"
            command={stopGuiding}
            confirmation={{
              title: 'Stop guiding?',
              message:
                'The guider stops correcting the mount, which keeps tracking.',
              confirmLabel: 'Stop',
              isDestructive: true,
            }}
            onActivate={() => stopGuiding.sendCommand({})}
          />
        )}
      </DeviceActions>
      <NightTrend metrics={[CHART_METRICS.guiding]} />
    </>
  );
};
