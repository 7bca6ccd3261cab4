import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/theme/use-colors';

const VIEW_BOX_WIDTH = 84;
const VIEW_BOX_HEIGHT = 60;
const CURVE_PATH = 'M4 57C20 57 24 38 33.5 23M80 57C64 57 60 38 50.5 23';
const STAR_PATH = 'M42 2l3.5 9.5L55 15l-9.5 3.5L42 28l-3.5-9.5L29 15l9.5-3.5z';

/** Culmina's mark: a star at the top of its altitude curve. */
export const Mark = () => {
  const colors = useColors();

  return (
    <Svg
      aria-hidden
      width={VIEW_BOX_WIDTH}
      height={VIEW_BOX_HEIGHT}
      viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
    >
      <Path
        d={CURVE_PATH}
        fill="none"
        stroke={colors.accent}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Path d={STAR_PATH} fill={colors.text} />
    </Svg>
  );
};
