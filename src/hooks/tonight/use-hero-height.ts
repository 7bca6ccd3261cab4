import { useWindowDimensions } from 'react-native';

const MIN_HEIGHT_PT = 160;
const WINDOW_HEIGHT_FRACTION = 0.23;

export const useHeroHeight = () =>
  Math.max(
    Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION),
    MIN_HEIGHT_PT,
  );
