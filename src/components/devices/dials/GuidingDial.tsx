import { Circle, Path } from 'react-native-svg';

import type { GuideStep } from '@/api/types.gen';
import { formatQuantity } from '@/helpers/formatting/format-number';
import { computeGuidingLimitArcsec } from '@/helpers/guiding';
import { useColors } from '@/theme/use-colors';

import { Dial, DialLabel } from './Dial';

const DISC_RADIUS = 64;
/** An error at the limit on both axes still falls inside the disc. */
const LIMIT_RADIUS = DISC_RADIUS / Math.SQRT2;

interface Props {
  steps: GuideStep[];
}

/** The scatter of the guide star around its lock position; older steps are fainter. */
export const GuidingDial = ({ steps }: Props) => {
  const colors = useColors();
  const limitArcsec = computeGuidingLimitArcsec(steps);
  const scale = LIMIT_RADIUS / limitArcsec;

  return (
    <Dial radius={DISC_RADIUS}>
      <Path
        d={`M${-DISC_RADIUS} 0H${DISC_RADIUS}M0 ${-DISC_RADIUS}V${DISC_RADIUS}`}
        stroke={colors.border}
      />
      <Circle r={LIMIT_RADIUS} fill="none" stroke={colors.border} />
      <Circle r={LIMIT_RADIUS / 2} fill="none" stroke={colors.borderStrong} />
      <DialLabel
        x={12}
        y={-LIMIT_RADIUS - 7}
        text={formatQuantity(limitArcsec, '″')}
      />
      {steps.map(
        ({ raArcsec, decArcsec }, index) =>
          raArcsec !== null &&
          decArcsec !== null && (
            <Circle
              key={index}
              cx={raArcsec * scale}
              cy={-decArcsec * scale}
              r={1.75}
              fill={colors.accent}
              fillOpacity={Math.sqrt((index + 1) / steps.length)}
            />
          ),
      )}
    </Dial>
  );
};
