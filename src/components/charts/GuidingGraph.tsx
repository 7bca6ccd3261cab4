import { View } from 'react-native';
import { Line } from 'react-native-svg';

import type { GuiderStatus } from '@/api/types.gen';
import { Text } from '@/components/Text';
import { formatGuidingError } from '@/helpers/descriptions/describe-device';
import { formatQuantity } from '@/helpers/formatting/format-number';
import { computeGuidingLimitArcsec } from '@/helpers/guiding';
import { useColors, useIsRedLight } from '@/theme/use-colors';

import { LinePlot } from './LinePlot';
import { getAxisFraction } from './plot-scale';
import { PlotArea } from './PlotArea';
import { PlotLayer } from './PlotLayer';

const LINE_WIDTH_PT = 1.5;
const RED_LIGHT_RA_DASHES = [3, 4];

interface Props {
  status: GuiderStatus;
  height: number;
}

/** The latest guide steps in right ascension and declination, below their RMS. */
export const GuidingGraph = ({ status, height }: Props) => {
  const colors = useColors();
  const isRedLight = useIsRedLight();
  const limitArcsec = computeGuidingLimitArcsec(status.steps);
  const indexRange = { min: 0, max: status.steps.length - 1 };
  const rows = status.steps.map((step, index) => ({
    ...step,
    x: getAxisFraction(index, indexRange),
  }));
  const legend = [
    {
      label: isRedLight ? 'RA (dashed)' : 'RA',
      color: 'curveSecondary',
      rmsArcsec: status.rmsRaArcsec,
    },
    {
      label: 'Dec',
      color: isRedLight ? 'textMuted' : 'curve',
      rmsArcsec: status.rmsDecArcsec,
    },
    { label: 'Total', color: 'textMuted', rmsArcsec: status.rmsTotalArcsec },
  ] as const;

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-x-3">
        {legend.map(({ label, color, rmsArcsec }) => (
          <Text key={label} variant="small" color={color}>
            {label}{' '}
            <Text variant="smallStrong" isTabular>
              {formatGuidingError(rmsArcsec)}
            </Text>
          </Text>
        ))}
      </View>
      <PlotArea
        height={height}
        axisLabels={[
          `+${formatQuantity(limitArcsec, '″')}`,
          '0',
          formatQuantity(-limitArcsec, '″'),
        ]}
        accessibilityLabel="Guiding graph"
      >
        {(size) => (
          <>
            <PlotLayer size={size}>
              <Line
                x2={size.width}
                y1={size.height / 2}
                y2={size.height / 2}
                stroke={colors.borderStrong}
              />
              {rows
                .filter((row) => row.dither)
                .map(({ x }) => (
                  <Line
                    key={x}
                    x1={x * size.width}
                    x2={x * size.width}
                    y2={size.height}
                    stroke={colors.textMuted}
                    strokeDasharray="1 3"
                  />
                ))}
            </PlotLayer>
            <LinePlot
              {...size}
              data={rows}
              xKey="x"
              series={[
                {
                  yKey: 'raArcsec',
                  color: colors.curveSecondary,
                  strokeWidth: LINE_WIDTH_PT,
                  strokeDasharray: isRedLight ? RED_LIGHT_RA_DASHES : undefined,
                },
                {
                  yKey: 'decArcsec',
                  color: colors.curve,
                  strokeWidth: LINE_WIDTH_PT,
                },
              ]}
              yDomain={[-limitArcsec, limitArcsec]}
            />
          </>
        )}
      </PlotArea>
    </View>
  );
};
