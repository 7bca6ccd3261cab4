import { PointMode } from '@shopify/react-native-skia';

import type { ScreenPoint } from '@/astronomy/astronomy.types';
import { MARKER_RADII_PT } from '@/astronomy/sky-map/annotation-layout';
import type {
  AnnotationKind,
  PlacedAnnotation,
  SkyFrame,
} from '@/astronomy/sky-map/sky-map.types';
import type { LabelFonts } from '@/hooks/sky-map/use-label-fonts';

import {
  configurePaint,
  drawCircle,
  drawGlow,
  type DrawingContext,
  drawPoints,
  drawPolygon,
} from './drawing';
import { LABEL_STYLES } from './label-styles';

const ORIGIN = { x: 0, y: 0 };
const MARKER_STROKE_PT = 1.5;
const RETICLE_RADIUS_PT = 11;
const RETICLE_GAP_PT = 7;
const RETICLE_SEGMENTS = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: 1 },
  { x: 0, y: -1 },
].flatMap(({ x, y }) =>
  [RETICLE_GAP_PT, MARKER_RADII_PT.telescope].map((distancePt) => ({
    x: x * distancePt,
    y: y * distancePt,
  })),
);

/** The baseline's distance from a label's top, as a share of its height. */
const BASELINE_SHARE = 0.85;
/** A dark outline separates a label from the lines and stars behind it. */
const LABEL_OUTLINE = { color: 'sky', opacity: 0.6, strokeWidthPt: 3 } as const;

/** Draws around the canvas's origin. */
const drawMarker = (
  context: DrawingContext,
  kind: AnnotationKind,
  moonOutline: ScreenPoint[],
) => {
  'worklet';
  const radiusPt = MARKER_RADII_PT[kind];

  switch (kind) {
    case 'telescope': {
      const options = {
        color: 'accent',
        strokeWidthPt: MARKER_STROKE_PT,
      } as const;
      drawCircle(context, ORIGIN, RETICLE_RADIUS_PT, options);
      drawPoints(context, PointMode.Lines, RETICLE_SEGMENTS, options);
      break;
    }
    case 'target':
      drawCircle(context, ORIGIN, radiusPt, {
        color: 'curve',
        strokeWidthPt: MARKER_STROKE_PT,
      });
      break;
    case 'sun':
    case 'planet':
      drawGlow(context, ORIGIN, radiusPt, 'planet');
      drawCircle(context, ORIGIN, radiusPt, { color: 'planet' });
      break;
    case 'moon':
      drawGlow(context, ORIGIN, radiusPt, 'milkyWay');
      drawCircle(context, ORIGIN, radiusPt, { color: 'skyGrid' });
      drawPolygon(context, moonOutline, { color: 'starYellow' });
      break;
    case 'compass':
      drawCircle(context, ORIGIN, MARKER_STROKE_PT, { color: 'skyLabelMuted' });
      break;
  }
};

const drawLabel = (
  context: DrawingContext,
  fonts: LabelFonts,
  { annotation, labelBounds }: PlacedAnnotation,
) => {
  'worklet';
  if (!labelBounds) return;
  const { font, color } = LABEL_STYLES[annotation.kind];
  const baselineY = labelBounds.top + annotation.labelHeightPt * BASELINE_SHARE;
  for (const options of [LABEL_OUTLINE, { color }]) {
    context.canvas.drawText(
      annotation.label,
      labelBounds.left,
      baselineY,
      configurePaint(context, options),
      fonts[font],
    );
  }
};

export const drawAnnotations = (
  context: DrawingContext,
  fonts: LabelFonts,
  { annotations, moonOutline }: SkyFrame,
) => {
  'worklet';
  for (const placed of annotations) {
    context.canvas.save();
    context.canvas.translate(placed.x, placed.y);
    drawMarker(context, placed.annotation.kind, moonOutline);
    context.canvas.restore();
    drawLabel(context, fonts, placed);
  }
};
