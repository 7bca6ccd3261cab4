import { Rect } from 'react-native-svg';

import type { NightEphemeris } from '@/astronomy/night-ephemeris';
import { AXIS_SIZE, getAxisExtent } from '@/components/night/night-axis';
import {
  type CloudSpan,
  describeClouds,
} from '@/helpers/descriptions/describe-clouds';
import { useColors } from '@/theme/use-colors';

import { ConditionRow } from './ConditionRow';

const BAR_OPACITY = 0.6;
const BAR_GAP = 0.8;
/** Tells a clear hour from an hour without data. */
const MIN_BAR_HEIGHT = 5;

interface Props {
  night: NightEphemeris;
  nowMs: number;
  cloudSpans: CloudSpan[];
}

export const CloudRow = ({ night, nowMs, cloudSpans }: Props) => {
  const colors = useColors();

  const renderBar = (cloudSpan: CloudSpan) => {
    const { x, width } = getAxisExtent(night, cloudSpan);
    const height = Math.max(cloudSpan.cloudCoverPercent, MIN_BAR_HEIGHT);
    return (
      <Rect
        key={cloudSpan.at}
        x={x + BAR_GAP / 2}
        y={AXIS_SIZE - height}
        width={Math.max(width - BAR_GAP, 0)}
        height={height}
        fill={colors.curveSecondary}
        fillOpacity={BAR_OPACITY}
      />
    );
  };

  return (
    <ConditionRow
      title="Clouds"
      icon="cloud-outline"
      summary={describeClouds(cloudSpans, night)}
      night={night}
      nowMs={nowMs}
      plot={cloudSpans.map(renderBar)}
    />
  );
};
