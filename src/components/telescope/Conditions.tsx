import { View } from 'react-native';

import { useDevice } from '@/actions/devices';
import type { WeatherStatus } from '@/api/types.gen';
import { Readings } from '@/components/devices/Readings';
import { Dot } from '@/components/Dot';
import { MetricGrid } from '@/components/MetricGrid';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { formatNumber } from '@/helpers/formatting/format-number';

const WEATHER_READINGS: {
  key: keyof WeatherStatus;
  label: string;
  unit: string;
  fractionDigits: number;
}[] = [
  { key: 'temperatureC', label: 'Air', unit: '°C', fractionDigits: 1 },
  { key: 'dewPointC', label: 'Dew point', unit: '°C', fractionDigits: 1 },
  { key: 'humidityPercent', label: 'Humidity', unit: '%', fractionDigits: 0 },
  { key: 'cloudCoverPercent', label: 'Cloud', unit: '%', fractionDigits: 0 },
  { key: 'skyTemperatureC', label: 'Sky', unit: '°C', fractionDigits: 1 },
  {
    key: 'skyQualityMag',
    label: 'Sky quality',
    unit: 'mag',
    fractionDigits: 1,
  },
  { key: 'windSpeedMps', label: 'Wind', unit: 'm/s', fractionDigits: 1 },
  { key: 'windGustMps', label: 'Gusts', unit: 'm/s', fractionDigits: 1 },
  { key: 'pressureHpa', label: 'Pressure', unit: 'hPa', fractionDigits: 0 },
];

const listWeatherMetrics = (weather: WeatherStatus) =>
  WEATHER_READINGS.map(({ key, label, unit, fractionDigits }) => ({
    label,
    unit,
    value: formatNumber(weather[key], fractionDigits),
  }));

/** The safety monitor and the weather station; renders nothing for a rig that has neither connected. */
export const Conditions = () => {
  const safetyMonitor = useDevice('safetymonitor');
  const weather = useDevice('weather')?.status;
  const isSafe = safetyMonitor?.status?.safe;
  if (!safetyMonitor?.status && !weather) return null;

  return (
    <>
      <SectionHeader title="Conditions" />
      <Readings>
        <RowGroup tone={isSafe === false ? 'error' : 'neutral'}>
          {safetyMonitor?.status && (
            <Row
              title={isSafe ? 'Safe to observe' : 'Unsafe to observe'}
              subtitle={safetyMonitor.name}
              icon={isSafe ? 'shield-check-outline' : 'shield-alert'}
              iconColor={isSafe ? 'textMuted' : 'error'}
              trailing={<Dot state={isSafe ? 'on' : 'error'} />}
            />
          )}
          {weather && (
            <View className="p-3.5">
              <MetricGrid metrics={listWeatherMetrics(weather)} />
            </View>
          )}
        </RowGroup>
      </Readings>
    </>
  );
};
