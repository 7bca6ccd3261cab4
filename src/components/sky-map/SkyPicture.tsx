import { createPicture, Picture, Skia } from '@shopify/react-native-skia';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import type { ViewportSize } from '@/astronomy/astronomy.types';
import type { SkyFrame } from '@/astronomy/sky-map/sky-map.types';
import type { LabelFonts } from '@/hooks/sky-map/use-label-fonts';
import type { Palette } from '@/theme/tokens';

import { drawAnnotations } from './draw-annotations';
import { drawSky } from './draw-sky';

interface Props {
  frame: DerivedValue<SkyFrame>;
  fonts: LabelFonts;
  colors: Palette;
  viewport: ViewportSize;
}

/** Records each `frame` on the UI thread; render it inside a Skia Canvas. */
export const SkyPicture = ({
  frame,
  fonts,
  colors,
  viewport: { width, height },
}: Props) => {
  const picture = useDerivedValue(() => {
    const bounds = { x: 0, y: 0, width, height };
    return createPicture((canvas) => {
      const context = { canvas, paint: Skia.Paint(), colors, bounds };
      drawSky(context, frame.get());
      drawAnnotations(context, fonts, frame.get());
      context.paint.dispose();
    }, bounds);
  });

  return <Picture picture={picture} />;
};
