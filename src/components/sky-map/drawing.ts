import {
  BlurStyle,
  FillType,
  PaintStyle,
  type PointMode,
  type SkCanvas,
  Skia,
  type SkPaint,
  type SkRect,
  StrokeCap,
} from '@shopify/react-native-skia';

import type { ScreenPoint } from '@/astronomy/astronomy.types';
import type { ColorToken, Palette } from '@/theme/tokens';

const GLOW_RADIUS_RATIO = 1.8;
const GLOW_OPACITY = 0.4;

export interface DrawingContext {
  canvas: SkCanvas;
  /** Configured anew for each call; the canvas copies it. */
  paint: SkPaint;
  colors: Palette;
  /** The whole canvas. */
  bounds: SkRect;
}

interface PaintOptions {
  color: ColorToken;
  opacity?: number;
  /** Without it, shapes are filled. */
  strokeWidthPt?: number;
  blurSigmaPt?: number;
}

export const configurePaint = (
  { paint, colors }: DrawingContext,
  { color, opacity = 1, strokeWidthPt = 0, blurSigmaPt }: PaintOptions,
) => {
  'worklet';
  paint.setColor(Skia.Color(colors[color]));
  paint.setAlphaf(opacity);
  paint.setStyle(strokeWidthPt > 0 ? PaintStyle.Stroke : PaintStyle.Fill);
  paint.setStrokeWidth(strokeWidthPt);
  paint.setStrokeCap(StrokeCap.Round);
  // Despite its type, a native mask filter has no dispose method.
  const blur = blurSigmaPt
    ? Skia.MaskFilter.MakeBlur(BlurStyle.Normal, blurSigmaPt, true)
    : null;
  paint.setMaskFilter(blur);
  return paint;
};

export const drawPoints = (
  context: DrawingContext,
  mode: PointMode,
  points: ScreenPoint[],
  options: PaintOptions,
) => {
  'worklet';
  // Native Skia throws on an empty array.
  if (points.length > 0)
    context.canvas.drawPoints(mode, points, configurePaint(context, options));
};

export const drawCircle = (
  context: DrawingContext,
  { x, y }: ScreenPoint,
  radiusPt: number,
  options: PaintOptions,
) => {
  'worklet';
  context.canvas.drawCircle(x, y, radiusPt, configurePaint(context, options));
};

/** With `isInverse`, the fill covers everything outside the polygon. */
export const drawPolygon = (
  context: DrawingContext,
  points: ScreenPoint[],
  options: PaintOptions & { isInverse?: boolean },
) => {
  'worklet';
  const builder = Skia.PathBuilder.Make();
  builder.addPoly(points, true);
  if (options.isInverse) builder.addRect(context.bounds);
  builder.setFillType(FillType.EvenOdd);
  const path = builder.build();
  context.canvas.drawPath(path, configurePaint(context, options));
  path.dispose();
  builder.dispose();
};

/** A halo for a disc of `radiusPt`. */
export const drawGlow = (
  context: DrawingContext,
  center: ScreenPoint,
  radiusPt: number,
  color: ColorToken,
) => {
  'worklet';
  drawCircle(context, center, radiusPt * GLOW_RADIUS_RATIO, {
    color,
    opacity: GLOW_OPACITY,
    blurSigmaPt: radiusPt,
  });
};
