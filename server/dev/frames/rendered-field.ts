import { LRUCache } from 'lru-cache';

import {
  findObjectsInView,
  paintModels,
} from '../../src/sky-image/models/paint-models.ts';
import type { Photograph } from '../../src/sky-image/photographs/analyze-photograph.ts';
import { paintPhotograph } from '../../src/sky-image/photographs/paint-photograph.ts';
import { getLimitingMag } from '../../src/sky-image/render/faint-stars.ts';
import {
  applyPassband,
  createLayer,
  type Layer,
} from '../../src/sky-image/render/layer.ts';
import {
  COLOR_PASSBANDS,
  type Passband,
} from '../../src/sky-image/render/light.ts';
import {
  createView,
  type Pointing,
  type SkyView,
} from '../../src/sky-image/render/projection.ts';
import type { Star } from '../../src/sky-image/render/star.ts';
import { listVisibleStars } from '../../src/sky-image/render/star-field.ts';
import {
  ARCSEC_PER_DEGREE,
  DEGREES_PER_HOUR,
} from '../../src/sky-image/render/vector.ts';
import { composeScene } from '../../src/sky-image/scene.ts';
import { separateStars } from './photograph-stars.ts';
import type {
  SyntheticFrameRequest,
  SyntheticSensor,
} from './synthetic-frame.types.ts';

/** The sky around a pointing, rendered once for all the frames that are dithered or flipped within it. */
export interface RenderedField {
  view: SkyView;
  stars: Star[];
  getRadiancePlane: (passband: Passband) => Float32Array;
}

type FieldRequest = Pick<
  SyntheticFrameRequest,
  'sensor' | 'pointing' | 'photographDirectory'
>;

// The margin covers the rounding of the pointing. Both it and the step are fractions of the sensor's diagonal.
const POINTING_STEP = 0.06;
const FIELD_MARGIN = 0.07;
const ROTATION_STEP_DEG = 3;
/** Objects are smooth enough to be rendered below the resolution of a large sensor. */
const MAX_FIELD_PIXEL_COUNT = 2_000_000;
/** Stars this much fainter than the reference magnitude are drawn too, and emerge in a stack. */
const STACK_DEPTH_MAG = 2.5;
const STAR_COUNT_FACTOR = 1.1;
const STAR_COUNT_AREA_EXPONENT = 0.42;

const renderedFields = new LRUCache<
  string,
  Promise<RenderedField>,
  FieldRequest
>({
  max: 4,
  memoMethod: (_key, _staleValue, { context }) => renderField(context),
});

export function getRenderedField({
  sensor,
  pointing,
  photographDirectory,
}: FieldRequest): Promise<RenderedField> {
  const request = {
    sensor,
    pointing: roundPointing(pointing, sensor),
    photographDirectory,
  };
  return renderedFields.memo(JSON.stringify(request), { context: request });
}

/**
 * The magnitude that a minute without a filter detects clearly. The star count behind it grows more slowly
 * than the sensor's area, so that a tiny sensor has enough stars to register and a large one is not crowded.
 */
export function getReferenceMag(sensorView: SkyView): number {
  return getLimitingMag(
    sensorView,
    STAR_COUNT_FACTOR *
      (sensorView.widthPx * sensorView.heightPx) ** STAR_COUNT_AREA_EXPONENT,
  );
}

function roundPointing(
  { raHours, decDeg, rotationDeg }: Pointing,
  sensor: SyntheticSensor,
): Pointing {
  const stepDeg =
    (POINTING_STEP *
      Math.hypot(sensor.widthPx, sensor.heightPx) *
      sensor.pixelScaleArcsec) /
    ARCSEC_PER_DEGREE;
  const roundToStep = (value: number, step: number) =>
    Math.round(value / step) * step;
  return {
    raHours: roundToStep(raHours, stepDeg / DEGREES_PER_HOUR),
    decDeg: roundToStep(decDeg, stepDeg),
    rotationDeg: roundToStep(rotationDeg + 360, ROTATION_STEP_DEG) % 180,
  };
}

async function renderField({
  sensor,
  pointing,
  photographDirectory = null,
}: FieldRequest): Promise<RenderedField> {
  const view = createFieldView(pointing, sensor);
  const layer = createLayer(view);
  const { photographs, objects } = await composeScene(
    view,
    photographDirectory,
  );
  const photographedStars =
    photographs.length > 0
      ? await paintStarlessPhotographs(layer, photographs)
      : [];
  paintModels(layer, objects);

  const limitingMag =
    getReferenceMag(createView(pointing, sensor, sensor.pixelScaleArcsec)) +
    STACK_DEPTH_MAG;
  // Too few of a globular cluster's stars survive their separation from a photograph.
  const starSources = findObjectsInView(view).filter(
    (object) => object.kind === 'globularCluster' || objects.includes(object),
  );
  const planes = new LRUCache<string, Float32Array, Passband>({
    max: 8,
    memoMethod: (_key, _staleValue, { context }) =>
      applyPassband(layer, context),
  });
  return {
    view,
    stars: [
      ...listVisibleStars(layer, starSources, limitingMag),
      ...photographedStars.filter((star) => star.mag <= limitingMag),
    ],
    getRadiancePlane: (passband) =>
      planes.memo(JSON.stringify(passband), { context: passband }),
  };
}

function createFieldView(pointing: Pointing, sensor: SyntheticSensor): SkyView {
  const marginPx = FIELD_MARGIN * Math.hypot(sensor.widthPx, sensor.heightPx);
  const widthPx = sensor.widthPx + 2 * marginPx;
  const heightPx = sensor.heightPx + 2 * marginPx;
  const reduction = Math.max(
    1,
    Math.sqrt((widthPx * heightPx) / MAX_FIELD_PIXEL_COUNT),
  );
  const size = {
    widthPx: Math.ceil(widthPx / reduction),
    heightPx: Math.ceil(heightPx / reduction),
  };
  return createView(pointing, size, sensor.pixelScaleArcsec * reduction);
}

/** Returns the stars that were taken out of the photographs. */
async function paintStarlessPhotographs(
  layer: Layer,
  photographs: Photograph[],
): Promise<Star[]> {
  const starLists: Star[][] = [];
  for (const photograph of photographs) {
    const { starlessImage, stars } = await separateStars(photograph);
    await paintPhotograph(layer, photograph, starlessImage);
    starLists.push(stars);
  }
  layer.starOcclusion.fill(0);
  estimateEmissionLines(layer);
  return starLists.flat();
}

/** Attributes a photograph's excess red to Hα and S II and part of its cyan to O III, keeping its colour. */
function estimateEmissionLines({
  radiance: { red, green, blue, ha, oiii, sii },
}: Layer): void {
  for (let index = 0; index < red.length; index++) {
    const cyan = Math.min(green[index]!, blue[index]!);
    const excessRed = Math.max(0, red[index]! - cyan);
    ha[index] = 0.85 * excessRed;
    sii[index] = (0.4 * excessRed) / (1 + 3 * cyan);
    oiii[index] = 0.6 * cyan;
  }
  const subtractLines = (continuum: Float32Array, passband: Passband) => {
    for (let index = 0; index < continuum.length; index++) {
      const lineRadiance =
        passband.ha * ha[index]! +
        passband.oiii * oiii[index]! +
        passband.sii * sii[index]!;
      continuum[index] = Math.max(0, continuum[index]! - lineRadiance);
    }
  };
  subtractLines(red, COLOR_PASSBANDS.red);
  subtractLines(green, COLOR_PASSBANDS.green);
  subtractLines(blue, COLOR_PASSBANDS.blue);
}
