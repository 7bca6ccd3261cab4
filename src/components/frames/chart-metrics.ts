import { formatNumber } from '@/helpers/formatting/format-number';

/** From here on, a label needs the "k" form to fit the axis. */
const MIN_ABBREVIATED_VALUE = 10_000;

export interface ChartMetric {
  key: 'hfr' | 'stars' | 'guidingRmsArcsec' | 'sensorTempC' | 'focusPos';
  label: string;
  /** Follows the value directly, so it includes its own space. */
  unitSuffix: string;
  fractionDigits: number;
  /** The smallest span of the y axis, so that noise does not look like a trend. */
  minAxisStep: number;
  startsAtZero: boolean;
}

export const CHART_METRICS = {
  hfr: {
    key: 'hfr',
    label: 'HFR',
    unitSuffix: ' px',
    fractionDigits: 2,
    minAxisStep: 0.5,
    startsAtZero: false,
  },
  stars: {
    key: 'stars',
    label: 'Stars',
    unitSuffix: '',
    fractionDigits: 0,
    minAxisStep: 10,
    startsAtZero: true,
  },
  guiding: {
    key: 'guidingRmsArcsec',
    label: 'Guiding RMS',
    unitSuffix: '″',
    fractionDigits: 2,
    minAxisStep: 0.5,
    startsAtZero: true,
  },
  temperature: {
    key: 'sensorTempC',
    label: 'Sensor temperature',
    unitSuffix: ' °C',
    fractionDigits: 1,
    minAxisStep: 1,
    startsAtZero: false,
  },
  focus: {
    key: 'focusPos',
    label: 'Focus position',
    unitSuffix: '',
    fractionDigits: 0,
    minAxisStep: 100,
    startsAtZero: false,
  },
} satisfies Record<string, ChartMetric>;

/** "1.5", "−11", "1,800" or "12.6k". */
export const formatAxisValue = (value: number) => {
  const isAbbreviated = value >= MIN_ABBREVIATED_VALUE;
  const digits = formatNumber(isAbbreviated ? value / 1000 : value, 1).replace(
    /\.0$/,
    '',
  );
  return isAbbreviated ? `${digits}k` : digits;
};
