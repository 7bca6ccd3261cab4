import { View } from 'react-native';

import { clampValue } from '@/helpers/clamp-value';
import { mergeClasses } from '@/theme/merge-classes';
import type { ColorToken } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

interface Props {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  color?: ColorToken;
  className?: string;
}

export const ProgressBar = ({
  progress,
  accessibilityLabel,
  color = 'accent',
  className,
}: Props) => {
  const colors = useColors();
  const percent = Math.round(clampValue(progress, 0, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={mergeClasses(
        'h-1 overflow-hidden rounded-full bg-borderStrong',
        className,
      )}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
};
