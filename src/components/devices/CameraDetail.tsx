import { useDeviceCommand } from '@/actions/devices';
import { useRig } from '@/actions/rig';
import type { CameraStatus } from '@/api/types.gen';
import { zDeviceCommand } from '@/api/zod.gen';
import { DetailList } from '@/components/DetailList';
import { CHART_METRICS } from '@/components/frames/chart-metrics';
import { NextFrameMetric } from '@/components/frames/NextFrameMetric';
import { Metric } from '@/components/Metric';
import { MetricRow } from '@/components/MetricRow';
import { SectionHeader } from '@/components/SectionHeader';
import { formatFieldOfView } from '@/helpers/descriptions/describe-object';
import {
  formatNumber,
  formatQuantity,
  formatResolution,
} from '@/helpers/formatting/format-number';
import { getRange } from '@/helpers/parsing/field-schemas';
import { useSensorField } from '@/hooks/use-sensor-field';

import { CommandForm } from './CommandForm';
import { CommandRow } from './CommandRow';
import { DeviceActions } from './DeviceActions';
import { LevelDial } from './dials/LevelDial';
import { NightTrend } from './NightTrend';
import { ReadingsCard } from './ReadingsCard';

const SET_POINT_RANGE_C = getRange(zDeviceCommand.options[2].shape.setPointC);
const DEFAULT_SET_POINT_C = -10;
const SET_POINT_PRESETS = [-20, -10, -5, 0].map((setPointC) => ({
  label: formatQuantity(setPointC, '°'),
  getValue: () => setPointC,
}));

interface Props {
  status: CameraStatus;
}

const CoolerControls = ({ status: { coolerOn, setPointC } }: Props) => {
  const coolCamera = useDeviceCommand('coolCamera');
  const warmCamera = useDeviceCommand('warmCamera');

  return (
    <DeviceActions title="Cooling">
      <CommandForm
        label="New set point"
        unit="°C"
        range={SET_POINT_RANGE_C}
        currentValue={coolerOn ? setPointC : DEFAULT_SET_POINT_C}
        presets={SET_POINT_PRESETS}
        submitLabel="Cool"
        submitIcon="snowflake"
        command={coolCamera}
        onSubmit={(value) => coolCamera.sendCommand({ setPointC: value })}
      />
      {(coolerOn || warmCamera.failure) && (
        <CommandRow
          title="Warm up"
          subtitle="Then switch the cooler off"
          icon="thermometer-chevron-up"
          command={warmCamera}
          confirmation={{
            title: 'Warm the camera?',
            message:
              'N.I.N.A. lets the sensor warm up, then switches the cooler off.',
            confirmLabel: 'Warm up',
          }}
          onActivate={() => warmCamera.sendCommand({})}
        />
      )}
    </DeviceActions>
  );
};

const SensorDetails = () => {
  const optics = useRig().data?.profile?.optics;
  const { field } = useSensorField();
  if (!optics) return null;

  return (
    <>
      <SectionHeader title="Sensor" />
      <DetailList
        details={{
          Resolution: formatResolution(
            optics.sensorWidthPx,
            optics.sensorHeightPx,
          ),
          'Pixel size': formatQuantity(optics.pixelSizeUm, 'µm', 2),
          'Field of view': field && formatFieldOfView(field),
        }}
      />
    </>
  );
};

export const CameraDetail = ({ status }: Props) => {
  const { canCool, coolerOn, coolerPowerPercent, binning } = status;

  return (
    <>
      <ReadingsCard
        dial={
          canCool && (
            <LevelDial
              label="Cooler"
              icon="snowflake"
              isOn={coolerOn}
              level={
                coolerPowerPercent === null ? null : coolerPowerPercent / 100
              }
            />
          )
        }
        metrics={[
          {
            label: 'Sensor temperature',
            value: formatNumber(status.temperatureC, 1),
            unit: '°C',
          },
          canCool
            ? {
                label: 'Set point',
                value: formatNumber(coolerOn ? status.setPointC : null, 1),
                unit: '°C',
              }
            : { label: 'Cooler', value: 'None' },
        ]}
      >
        <MetricRow>
          <Metric label="Gain" value={formatNumber(status.gain)} />
          <Metric label="Offset" value={formatNumber(status.offset)} />
          <Metric
            label="Binning"
            value={formatNumber(binning)}
            unit={`× ${binning}`}
          />
          <NextFrameMetric />
        </MetricRow>
      </ReadingsCard>
      {canCool && <CoolerControls status={status} />}
      <NightTrend metrics={[CHART_METRICS.temperature]} />
      <SensorDetails />
    </>
  );
};
