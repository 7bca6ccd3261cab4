import { useMemo } from 'react';

import { addDays } from '@/astronomy/local-time';
import { computeMoonPhaseDeg } from '@/astronomy/moon';
import type { NightEphemeris } from '@/astronomy/night-ephemeris';
import { FilterChips } from '@/components/FilterChips';
import { formatNightDate } from '@/helpers/formatting/format-time';
import { DAY_MS } from '@/helpers/time-units';

import { getMoonIcon } from './moon-icon';

/** One lunar month, so that the next new moon is always on offer. */
const NIGHT_COUNT = 30;

interface Props {
  tonight: NightEphemeris;
  dayOffset: number;
  onChange: (dayOffset: number) => void;
}

export const NightPicker = ({ tonight, dayOffset, onChange }: Props) => {
  const options = useMemo(
    () =>
      Array.from({ length: NIGHT_COUNT }, (_, offset) => ({
        value: String(offset),
        label:
          offset === 0
            ? 'Tonight'
            : formatNightDate(addDays(tonight.date, offset)),
        icon: getMoonIcon(
          computeMoonPhaseDeg(tonight.midpoint.timeMs + offset * DAY_MS),
          tonight.site,
        ),
      })),
    [tonight],
  );

  return (
    <FilterChips
      options={options}
      value={String(dayOffset)}
      onChange={(value) => onChange(Number(value))}
    />
  );
};
