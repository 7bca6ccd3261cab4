import { PointMode, Skia, TileMode } from '@shopify/react-native-skia';

import type { SkyFrame } from '@/astronomy/sky-map/sky-map.types';
import { clampValue } from '@/helpers/clamp-value';

import {
  configurePaint,
  drawGlow,
  type DrawingContext,
  drawPoints,
  drawPolygon,
} from './drawing';

/** At magnitude 0 and zoom 1. */
const BASE_STAR_DIAMETER_PT = 7.4;
const DIAMETER_RATIO_PER_MAG = 0.74;
/** Stars grow much more slowly than the map. */
const STAR_ZOOM_EXPONENT = 0.3;
/** Smaller stars fade in proportion. */
const OPAQUE_STAR_DIAMETER_PT = 2.2;
const FAINTEST_GLOWING_MAG = 2;

/** Of one point; about three overlap everywhere. */
const MILKY_WAY_OPACITY_PER_LEVEL = 0.032;
const MILKY_WAY_BLUR_RATIO = 0.7;
const GROUND_OPACITY = 0.94;

const drawMilkyWay = (
  context: DrawingContext,
  { milkyWayLayers, milkyWaySpacingPt }: SkyFrame,
) => {
  'worklet';
  const sigmaPt = milkyWaySpacingPt * MILKY_WAY_BLUR_RATIO;
  const blur = Skia.ImageFilter.MakeBlur(
    sigmaPt,
    sigmaPt,
    TileMode.Decal,
    null,
  );
  const layerPaint = Skia.Paint();
  layerPaint.setImageFilter(blur);
  context.canvas.saveLayer(layerPaint);
  for (const { level, points } of milkyWayLayers) {
    drawPoints(context, PointMode.Points, points, {
      color: 'milkyWay',
      opacity: level * MILKY_WAY_OPACITY_PER_LEVEL,
      strokeWidthPt: 2 * milkyWaySpacingPt,
    });
  }
  context.canvas.restore();
  layerPaint.dispose();
  blur.dispose();
};

const drawStars = (context: DrawingContext, { starLayers, zoom }: SkyFrame) => {
  'worklet';
  for (const { mag, color, points } of starLayers) {
    const diameterPt =
      BASE_STAR_DIAMETER_PT *
      DIAMETER_RATIO_PER_MAG ** mag *
      zoom ** STAR_ZOOM_EXPONENT;
    if (mag <= FAINTEST_GLOWING_MAG) {
      for (const point of points)
        drawGlow(context, point, diameterPt / 2, color);
    }
    drawPoints(context, PointMode.Points, points, {
      color,
      opacity: clampValue(diameterPt / OPAQUE_STAR_DIAMETER_PT, 0, 1),
      strokeWidthPt: diameterPt,
    });
  }
};

export const drawSky = (context: DrawingContext, frame: SkyFrame) => {
  'worklet';
  const { altitudeCircles, constellationLines, horizon } = frame;
  context.canvas.drawPaint(configurePaint(context, { color: 'sky' }));
  drawMilkyWay(context, frame);
  for (const points of altitudeCircles)
    drawPolygon(context, points, { color: 'skyGrid', strokeWidthPt: 1 });
  for (const points of constellationLines) {
    drawPoints(context, PointMode.Polygon, points, {
      color: 'constellationLine',
      strokeWidthPt: 1,
    });
  }
  drawStars(context, frame);
  drawPolygon(context, horizon.points, {
    color: 'skyGround',
    opacity: GROUND_OPACITY,
    isInverse: !horizon.isGroundInside,
  });
  drawPolygon(context, horizon.points, {
    color: 'borderStrong',
    strokeWidthPt: 1,
  });
};
