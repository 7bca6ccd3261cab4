import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { joinDetails } from '@/helpers/formatting/format-number';
import { formatPolarError, isAxisAligned } from '@/helpers/polar-alignment';

interface Props {
  axisName: string;
  errorArcmin: number;
  direction: 'left' | 'right' | 'up' | 'down';
}

/** Large enough to read from the mount's bolts. */
export const CorrectionCard = ({ axisName, errorArcmin, direction }: Props) => {
  const isAligned = isAxisAligned(errorArcmin);
  const instruction = isAligned ? 'aligned' : `move ${direction}`;
  const errorText = formatPolarError(errorArcmin);

  return (
    <Card
      accessible
      aria-label={`${axisName}: ${errorText}, ${instruction}`}
      className="flex-row items-center gap-3 px-3 py-3"
    >
      <Icon
        name={isAligned ? 'check-bold' : `arrow-${direction}-bold`}
        size={72}
        color={isAligned ? 'accent' : 'warning'}
      />
      <View className="flex-1">
        <Text color="textMuted">{joinDetails(axisName, instruction)}</Text>
        <Text
          variant="display"
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
          className="font-inter-regular text-[54px] tracking-[-1px]"
        >
          {errorText}
        </Text>
      </View>
    </Card>
  );
};
