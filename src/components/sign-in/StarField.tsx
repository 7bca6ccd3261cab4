import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '@/theme/use-colors';

const STAR_COUNT = 90;

/** A repeatable pseudo-random number from 0 to 1. */
const computeHashFraction = (seed: number) =>
  Math.abs(Math.sin(seed) * 10_000) % 1;

const STARS = Array.from({ length: STAR_COUNT }, (_, index) => {
  const y = computeHashFraction(index * 3 + 1);
  const brightness = computeHashFraction(index * 3 + 2) ** 3;
  return {
    cx: `${computeHashFraction(index * 3 + 3) * 100}%`,
    cy: `${y * 100}%`,
    r: 0.55 + brightness,
    // The stars fade out towards the form.
    opacity: (0.35 + brightness * 0.6) * (1 - y),
  };
});

export const StarField = () => {
  const colors = useColors();

  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-x-0 top-0 h-72"
    >
      <Svg width="100%" height="100%">
        {STARS.map((star, index) => (
          <Circle key={index} {...star} fill={colors.text} />
        ))}
      </Svg>
    </View>
  );
};
