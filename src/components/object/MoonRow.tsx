import { Polygon } from 'react-native-svg';

import type { NightEphemeris } from '@/astronomy/night-ephemeris';
import { AXIS_SIZE, formatCurvePoints } from '@/components/night/night-axis';
import { describeMoonCourse } from '@/helpers/descriptions/describe-night';
import {
  formatPercent,
  formatQuantity,
  joinDetails,
} from '@/helpers/formatting/format-number';
import { preventWrapping } from '@/helpers/formatting/prevent-wrapping';
import { useColors } from '@/theme/use-colors';

import { ConditionRow } from './ConditionRow';
import { getMoonIcon } from './moon-icon';

const AREA_OPACITY = 0.4;

interface Props {
  night: NightEphemeris;
  nowMs: number;
  separationDeg: number;
}

export const MoonRow = ({ night, nowMs, separationDeg }: Props) => {
  const colors = useColors();
  const { curve, illumination } = night.moon;
  const maxAltDeg = Math.max(...curve.map(({ altDeg }) => altDeg));

  return (
    <ConditionRow
      title="Moon"
      icon={getMoonIcon(night.moon.phaseDeg, night.site)}
      summary={joinDetails(
        formatPercent(illumination),
        describeMoonCourse(night),
        preventWrapping(`${formatQuantity(separationDeg, '°')} away`),
      )}
      note={
        maxAltDeg > 0 ? `Up to ${formatQuantity(maxAltDeg, '°')}` : undefined
      }
      night={night}
      nowMs={nowMs}
      plot={
        <Polygon
          points={`0,${AXIS_SIZE} ${formatCurvePoints(night, curve)} ${AXIS_SIZE},${AXIS_SIZE}`}
          fill={colors.textMuted}
          fillOpacity={AREA_OPACITY}
        />
      }
    />
  );
};
