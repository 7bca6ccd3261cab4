import { Fragment } from 'react';
import { Circle } from 'react-native-svg';

import type { FilterWheelStatus } from '@/api/types.gen';
import { FULL_CIRCLE_DEG } from '@/astronomy/angles';
import { useColors } from '@/theme/use-colors';

import { Dial, DialLabel, getDialPoint } from './Dial';

const DISC_RADIUS = 64;
const SLOT_DISTANCE = 42;
const MAX_SLOT_RADIUS = 15;
/** The share of its sector's width that a slot fills. */
const SLOT_FILL_FRACTION = 0.85;

interface Props {
  status: FilterWheelStatus;
}

/** The wheel, turned so that the filter in the light path is at the top. */
export const FilterWheelDial = ({
  status: { filters, filterId, moving },
}: Props) => {
  const colors = useColors();
  const currentIndex = filters.findIndex(({ id }) => id === filterId);
  const slotRadius = Math.min(
    MAX_SLOT_RADIUS,
    (SLOT_FILL_FRACTION * Math.PI * SLOT_DISTANCE) / filters.length,
  );

  return (
    <Dial radius={DISC_RADIUS}>
      <Circle r={5} fill={colors.border} />
      {filters.map(({ id }, index) => {
        const center = getDialPoint(
          ((Math.max(currentIndex, 0) - index) * FULL_CIRCLE_DEG) /
            filters.length,
          SLOT_DISTANCE,
        );
        const isCurrent = index === currentIndex && !moving;
        return (
          <Fragment key={id}>
            <Circle
              cx={center.x}
              cy={center.y}
              r={slotRadius}
              fill={isCurrent ? colors.primary : colors.surface}
              stroke={isCurrent ? colors.accent : colors.borderStrong}
              strokeWidth={isCurrent ? 2 : 1}
            />
            <DialLabel
              {...center}
              text={String(index + 1)}
              color={isCurrent ? 'text' : 'textMuted'}
            />
          </Fragment>
        );
      })}
    </Dial>
  );
};
