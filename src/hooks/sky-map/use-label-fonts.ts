import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Skia, type SkTypeface, useTypeface } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import type {
  Annotation,
  MeasuredAnnotation,
} from '@/astronomy/sky-map/sky-map.types';
import { LABEL_STYLES } from '@/components/sky-map/label-styles';
import { sumBy } from '@/helpers/sum-by';
import { MAX_FONT_SCALE } from '@/theme/tokens';

/** The map's fonts at the system's text size; null while they load. */
export const useLabelFonts = () => {
  const regular = useTypeface(Inter_400Regular);
  const semibold = useTypeface(Inter_600SemiBold);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  return useMemo(() => {
    if (!regular || !semibold) return null;
    const createFont = (typeface: SkTypeface, sizePt: number) => {
      const font = Skia.Font(typeface, sizePt * fontScale);
      // Keeps glyph advances fractional. Native Skia's setSubpixel throws on a boolean.
      font.setLinearMetrics(true);
      return font;
    };
    return {
      large: createFont(semibold, 15),
      medium: createFont(semibold, 12),
      small: createFont(regular, 11),
    };
  }, [regular, semibold, fontScale]);
};

export type LabelFonts = NonNullable<ReturnType<typeof useLabelFonts>>;

/** A label has no size while the fonts load. */
export const measureAnnotation = (
  annotation: Annotation,
  fonts: LabelFonts | null,
): MeasuredAnnotation => {
  const font = fonts?.[LABEL_STYLES[annotation.kind].font];
  const glyphWidthsPt = font?.getGlyphWidths(
    font.getGlyphIDs(annotation.label),
  );
  return {
    ...annotation,
    labelWidthPt: sumBy(glyphWidthsPt ?? [], (widthPt) => widthPt),
    labelHeightPt: font?.getSize() ?? 0,
  };
};
