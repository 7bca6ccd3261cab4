import { View } from 'react-native';

import type { PolarAlignment } from '@/api/types.gen';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { isAlignmentActive } from '@/helpers/polar-alignment';

import { MEASUREMENT_POINT_COUNT, MeasurementArc } from './MeasurementArc';

const INTRODUCTION =
  'N.I.N.A. solves three pictures while the mount turns in RA, then guides you as you adjust its bolts. The pole need not be in view.';

interface Props {
  alignment: PolarAlignment;
}

/** Explains the procedure, then follows it through the three points. */
export const MeasurementCard = ({ alignment }: Props) => {
  const { measuredPointCount, message } = alignment;
  const isMeasuring = isAlignmentActive(alignment);
  const pointNumber = Math.min(measuredPointCount + 1, MEASUREMENT_POINT_COUNT);

  return (
    <Card className="gap-2 py-6">
      <MeasurementArc
        measuredPointCount={isMeasuring ? measuredPointCount : 0}
        isMeasuring={isMeasuring}
      />
      <View aria-live="polite" className="gap-1.5">
        <Text
          variant={isMeasuring ? 'title' : 'metric'}
          role="heading"
          className="text-center"
        >
          {isMeasuring
            ? `Point ${pointNumber} of ${MEASUREMENT_POINT_COUNT}`
            : 'Three-point alignment'}
        </Text>
        <Text color="textMuted" className="text-center">
          {isMeasuring ? message || 'Measuring…' : INTRODUCTION}
        </Text>
      </View>
    </Card>
  );
};
