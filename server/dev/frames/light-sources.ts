import { createRandomGenerator, sampleRange } from '../../src/math/random.ts';
import type { Color, Passband } from '../../src/sky-image/render/light.ts';
import {
  forEachPixelInRegion,
  getRadiusRad,
  type SkyView,
  toPixelCoordinate,
} from '../../src/sky-image/render/projection.ts';
import { sampleBilinear } from '../../src/sky-image/render/sample-bilinear.ts';
import {
  getPeakValue,
  getRelativeFlux,
  type PointSource,
  projectStars,
  spreadPointSource,
  type Star,
} from '../../src/sky-image/render/star.ts';
import { RADIANS_PER_DEGREE } from '../../src/sky-image/render/vector.ts';
import { getCellIndex, getContinuumResponse } from './passbands.ts';
import type { RenderedField } from './rendered-field.ts';
import { getNoiseAdu } from './sensor.ts';
import type { SyntheticFrameRequest } from './synthetic-frame.types.ts';

/** An exposure in progress: each light source adds to `signalAdu`. */
export interface Exposure extends SyntheticFrameRequest {
  view: SkyView;
  cellPassbands: Passband[];
  signalAdu: Float32Array;
}

const WHITE: Color = { red: 1, green: 1, blue: 1 };
const SKY_ADU_PER_SEC: Color = { red: 1.05, green: 1, blue: 0.85 };
/** Relative change of the sky brightness across the width and the height of the frame. */
const SKY_GRADIENT = { x: 0.04, y: 0.08 };
/** Opaque cloud reflects ground light and brightens the sky by this fraction. */
const CLOUD_GLOW = 0.8;
/** Signal of an object whose radiance is 1. */
const OBJECT_ADU_PER_SEC = 1.2;
/** Objects are dimmed in narrower fields, where a galaxy's core would otherwise outshine every star. */
const FULL_BRIGHTNESS_RADIUS_RAD = 0.35 * RADIANS_PER_DEGREE;
const FLAT_LEVEL_ADU = 26_000;
const REFERENCE_STAR_ADU_PER_SEC = 14;
const DETECTION_SIGMA = 6;
const MIN_PROFILE_ADU = 0.1;
const SATELLITE_ADU_PER_PX = 900;

export function addFlatPanel({ signalAdu }: Exposure): void {
  signalAdu.fill(FLAT_LEVEL_ADU);
}

export function addSkyGlow(exposure: Exposure): void {
  const { signalAdu } = exposure;
  const { widthPx, heightPx } = exposure.sensor;
  const cellLevelsAdu = getSkyLevelsAdu(exposure);
  const columnSlope = SKY_GRADIENT.x / widthPx;
  for (let row = 0; row < heightPx; row++) {
    const rowFactor =
      1 + SKY_GRADIENT.y * (row / heightPx - 0.5) - SKY_GRADIENT.x / 2;
    for (let column = 0; column < widthPx; column++) {
      signalAdu[row * widthPx + column]! +=
        cellLevelsAdu[getCellIndex(column, row)]! *
        (rowFactor + column * columnSlope);
    }
  }
}

export function addObjects(exposure: Exposure, field: RenderedField): void {
  const { view, signalAdu } = exposure;
  const cellPlanes = exposure.cellPassbands.map(field.getRadiancePlane);
  const fieldFactor = Math.min(
    1,
    getRadiusRad(view) / FULL_BRIGHTNESS_RADIUS_RAD,
  );
  const aduPerRadiance =
    OBJECT_ADU_PER_SEC *
    fieldFactor *
    exposure.exposureSec *
    exposure.conditions.transparency;
  const { widthPx, heightPx } = field.view;
  const fieldSize = { widthPx, heightPx };
  forEachPixelInRegion(view, field.view, (index, x, y) => {
    const row = (index / view.widthPx) | 0;
    const plane = cellPlanes[getCellIndex(index - row * view.widthPx, row)]!;
    signalAdu[index]! +=
      aduPerRadiance *
      sampleBilinear(
        plane,
        fieldSize,
        toPixelCoordinate(x, widthPx),
        toPixelCoordinate(y, heightPx),
      );
  });
}

/**
 * Adds `stars`, scaled so that one of `referenceMag` is clearly detected in a minute without a filter.
 * Returns the number that stand out from the sky noise.
 */
export function addStars(
  exposure: Exposure,
  stars: Star[],
  referenceMag: number,
): number {
  const { hfrPx, trailLengthPx, transparency } = exposure.conditions;
  const referenceFluxAdu =
    REFERENCE_STAR_ADU_PER_SEC * exposure.exposureSec * transparency;
  const thresholdAdu =
    DETECTION_SIGMA * getNoiseAdu(Math.max(...getSkyLevelsAdu(exposure)));
  // A tracking error moves the stars along right ascension.
  const trailAngleRad = exposure.pointing.rotationDeg * RADIANS_PER_DEGREE;

  let starCount = 0;
  for (const { x, y, mag, color } of projectStars(exposure.view, stars)) {
    const flux = referenceFluxAdu * getRelativeFlux(mag, referenceMag);
    const cellResponses = getCellResponses(exposure, color);
    addTrail(exposure, { x, y, flux, hfrPx }, cellResponses, {
      lengthPx: trailLengthPx,
      angleRad: trailAngleRad,
    });
    const isInFrame =
      x >= 0 &&
      y >= 0 &&
      x < exposure.view.widthPx &&
      y < exposure.view.heightPx;
    if (
      isInFrame &&
      getPeakValue(flux, hfrPx) * Math.max(...cellResponses) > thresholdAdu
    )
      starCount++;
  }
  return starCount;
}

export function addSatelliteTrail(exposure: Exposure): void {
  const { widthPx, heightPx } = exposure.sensor;
  const getRandom = createRandomGenerator(exposure.seed);
  const lengthPx = 2 * Math.hypot(widthPx, heightPx);
  const source = {
    x: widthPx * sampleRange(getRandom, 0.25, 0.75),
    y: heightPx * sampleRange(getRandom, 0.25, 0.75),
    flux: SATELLITE_ADU_PER_PX * lengthPx,
    hfrPx: exposure.conditions.hfrPx,
  };
  addTrail(exposure, source, getCellResponses(exposure, WHITE), {
    lengthPx,
    angleRad: Math.PI * getRandom(),
  });
}

/** Distributes the flux of `source` along a line centred on it, in steps of at most one pixel. */
function addTrail(
  { signalAdu, view }: Exposure,
  source: PointSource,
  cellResponses: number[],
  { lengthPx, angleRad }: { lengthPx: number; angleRad: number },
): void {
  const addValue = (column: number, row: number, value: number) => {
    signalAdu[row * view.widthPx + column]! +=
      value * cellResponses[getCellIndex(column, row)]!;
  };
  const stepCount = Math.max(1, Math.ceil(lengthPx));
  for (let step = 0; step < stepCount; step++) {
    const offsetPx = ((step + 0.5) / stepCount - 0.5) * lengthPx;
    const stepSource = {
      x: source.x + offsetPx * Math.cos(angleRad),
      y: source.y + offsetPx * Math.sin(angleRad),
      flux: source.flux / stepCount,
      hfrPx: source.hfrPx,
    };
    spreadPointSource(view, stepSource, MIN_PROFILE_ADU, addValue);
  }
}

function getSkyLevelsAdu(exposure: Exposure): number[] {
  const cloudFactor = 1 + CLOUD_GLOW * (1 - exposure.conditions.transparency);
  return getCellResponses(exposure, SKY_ADU_PER_SEC).map(
    (aduPerSec) => aduPerSec * exposure.exposureSec * cloudFactor,
  );
}

function getCellResponses({ cellPassbands }: Exposure, color: Color): number[] {
  return cellPassbands.map((passband) => getContinuumResponse(passband, color));
}
