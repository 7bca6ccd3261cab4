import {
  type CatalogEntry,
  listCatalogEntries,
} from '../../catalog/catalog.repository.ts';
import type { ObjectKind } from '../../catalog/object-kinds.ts';
import { computeSmoothstep } from '../../math/interpolation.ts';
import type { Layer } from '../render/layer.ts';
import {
  forEachPixelInRegion,
  getCoveredFraction,
  getPixelScaleRad,
  getRadiusRad,
  type SkyView,
} from '../render/projection.ts';
import {
  getSeparationRad,
  RADIANS_PER_DEGREE,
  toVector,
} from '../render/vector.ts';
import { createFractalNoise } from './fractal-noise.ts';
import {
  createEllipticalShader,
  createIrregularShader,
  createSpiralShader,
} from './galaxies.ts';
import { createGlobularShader } from './member-stars.ts';
import {
  createObjectRandomGenerator,
  getAxesDeg,
  getObjectRegion,
  getRadius,
  type Sample,
  type Shader,
  type ShaderFactory,
} from './model.ts';
import {
  createClusterHazeShader,
  createDarkShader,
  createEmissionShader,
  createPlanetaryShader,
  createReflectionShader,
  createRemnantShader,
} from './nebulae.ts';

/** A model fades out between its catalogue ellipse and this multiple of it. */
const MODEL_EXTENT = 1.5;
const MIN_DIAMETER_PX = 3;
const MIN_NOISE_PERIOD_PX = 2.5;
/** Bounds the rendering time: the models of a view cover its area at most this many times. */
const MAX_OVERDRAW = 3;
/** Nebulae that are not imaging targets are dimmed, the more the larger they are. */
const MINOR_NEBULA_HALF_BRIGHTNESS_DEG = 0.35;

const SHADER_FACTORIES: Partial<Record<ObjectKind, ShaderFactory>> = {
  spiralGalaxy: createSpiralShader,
  barredSpiralGalaxy: createSpiralShader,
  lenticularGalaxy: createEllipticalShader,
  ellipticalGalaxy: createEllipticalShader,
  irregularGalaxy: createIrregularShader,
  galaxy: createEllipticalShader,
  galaxyGroup: createEllipticalShader,
  emissionNebula: createEmissionShader,
  brightNebula: createEmissionShader,
  reflectionNebula: createReflectionShader,
  darkNebula: createDarkShader,
  planetaryNebula: createPlanetaryShader,
  supernovaRemnant: createRemnantShader,
  globularCluster: createGlobularShader,
  nebulousCluster: createClusterHazeShader,
};

/** The objects that are large enough to see in `view`, the most prominent first. */
export function findObjectsInView(view: SkyView): CatalogEntry[] {
  const minSizeDeg =
    (MIN_DIAMETER_PX * getPixelScaleRad(view)) / RADIANS_PER_DEGREE;
  const radiusDeg = getRadiusRad(view) / RADIANS_PER_DEGREE;
  const centerDecDeg = Math.asin(view.center.z) / RADIANS_PER_DEGREE;

  const objects: CatalogEntry[] = [];
  let overdraw = 0;
  for (const object of listCatalogEntries()) {
    const { majorDeg } = getAxesDeg(object);
    if (
      object.kind === 'star' ||
      majorDeg < minSizeDeg ||
      Math.abs(object.decDeg - centerDecDeg) > radiusDeg + majorDeg
    )
      continue;
    const coveredFraction = getCoveredFraction(
      view,
      getObjectRegion(object, MODEL_EXTENT),
    );
    if (coveredFraction === 0 || overdraw + coveredFraction > MAX_OVERDRAW)
      continue;
    if (objects.some((other) => isPartOfTarget(object, other))) continue;
    overdraw += coveredFraction;
    objects.push(object);
  }
  return objects;
}

/** Dark nebulae are painted last, in front of the objects that they obscure. */
export function paintModels(layer: Layer, objects: CatalogEntry[]): void {
  const getDepthOrder = (object: CatalogEntry) =>
    Number(object.kind === 'darkNebula');
  for (const object of objects.toSorted(
    (first, second) => getDepthOrder(first) - getDepthOrder(second),
  )) {
    const shadePoint = createShader(object, layer.view);
    if (shadePoint) paintModel(layer, object, shadePoint);
  }
}

/** Several catalogues list the parts of a famous nebula, whose own model already stands for them. */
function isPartOfTarget(object: CatalogEntry, target: CatalogEntry): boolean {
  if (!isMinorNebula(object) || target.popularity < 2) return false;
  const reachDeg =
    Math.max(getAxesDeg(target).majorDeg, getAxesDeg(object).majorDeg) / 2;
  return (
    getSeparationRad(toVector(object), toVector(target)) <
    reachDeg * RADIANS_PER_DEGREE
  );
}

function isMinorNebula(object: CatalogEntry): boolean {
  return (
    object.category === 'nebula' &&
    object.kind !== 'planetaryNebula' &&
    object.popularity < 2
  );
}

function createShader(object: CatalogEntry, view: SkyView): Shader | undefined {
  const { majorDeg, minorDeg } = getAxesDeg(object);
  const radiusPx =
    ((majorDeg / 2) * RADIANS_PER_DEGREE) / getPixelScaleRad(view);
  const getRandom = createObjectRandomGenerator(object);
  return SHADER_FACTORIES[object.kind]?.({
    object,
    axisRatio: minorDeg / majorDeg,
    getRandom,
    createNoise: (frequency, maxOctaveCount) =>
      createFractalNoise(getRandom, {
        frequency,
        maxOctaveCount,
        maxFrequency: radiusPx / MIN_NOISE_PERIOD_PX,
      }),
  });
}

function paintModel(
  { view, radiance, starOcclusion }: Layer,
  object: CatalogEntry,
  shadePoint: Shader,
): void {
  const { red, green, blue, ha, oiii, sii } = radiance;
  const brightness = isMinorNebula(object)
    ? 1 / (1 + getAxesDeg(object).majorDeg / MINOR_NEBULA_HALF_BRIGHTNESS_DEG)
    : 1;

  forEachPixelInRegion(
    view,
    getObjectRegion(object, MODEL_EXTENT),
    (index, x, y) => {
      const edgeFade = computeSmoothstep(getRadius(x, y), 1, 1 / MODEL_EXTENT);
      if (edgeFade === 0) return;
      const sample: Sample = {
        red: 0,
        green: 0,
        blue: 0,
        ha: 0,
        oiii: 0,
        sii: 0,
        opacity: 0,
      };
      shadePoint(x * MODEL_EXTENT, y * MODEL_EXTENT, sample);

      const weight = edgeFade * brightness;
      const transmission = 1 - sample.opacity * edgeFade;
      red[index] = red[index]! * transmission + sample.red * weight;
      green[index] = green[index]! * transmission + sample.green * weight;
      blue[index] = blue[index]! * transmission + sample.blue * weight;
      ha[index] = ha[index]! * transmission + sample.ha * weight;
      oiii[index] = oiii[index]! * transmission + sample.oiii * weight;
      sii[index] = sii[index]! * transmission + sample.sii * weight;
      starOcclusion[index] = 1 - (1 - starOcclusion[index]!) * transmission;
    },
  );
}
