import type { ComponentProps } from 'react';

import type { Frame } from '@/api/types.gen';
import type { Metric } from '@/components/Metric';
import { formatGuidingError } from '@/helpers/descriptions/describe-device';
import { formatExposure } from '@/helpers/formatting/format-duration';
import { formatNumber, isKnown } from '@/helpers/formatting/format-number';

/** The props of a Metric for each reading of a frame. */
export const getFrameMetrics = (frame: Frame) =>
  ({
    hfr: { label: 'HFR', value: formatNumber(frame.hfr, 2), unit: 'px' },
    stars: { label: 'Stars', value: formatNumber(frame.stars) },
    guiding: {
      label: 'Guiding',
      value: formatGuidingError(frame.guidingRmsArcsec),
    },
    exposure: {
      label: 'Exposure',
      value: formatExposure(frame.exposureSec).replace(' s', ''),
      unit: 's',
    },
    elongation: {
      label: 'Elongation',
      value: formatNumber(frame.elongation, 2),
    },
    background: {
      label: 'Background',
      value: formatNumber(
        isKnown(frame.background) ? frame.background * 100 : null,
        1,
      ),
      unit: '%',
    },
    gain: { label: 'Gain', value: formatNumber(frame.gain) },
    temperature: {
      label: 'Sensor',
      value: formatNumber(frame.sensorTempC, 1),
      unit: '°C',
    },
    focus: { label: 'Focus', value: formatNumber(frame.focusPos) },
  }) satisfies Record<string, ComponentProps<typeof Metric>>;
