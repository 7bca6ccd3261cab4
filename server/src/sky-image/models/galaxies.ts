// The coefficients in the shaders are chosen for appearance and have no physical unit.
import { computeSmoothstep } from '../../math/interpolation.ts';
import { interpolateLinear } from '../../math/interpolation.ts';
import { sampleRange } from '../../math/random.ts';
import type { Color } from '../render/light.ts';
import {
  addContinuum,
  getGaussian,
  getRadius,
  type ModelParameters,
  type Shader,
} from './model.ts';

const BULGE_COLOR: Color = { red: 1.25, green: 0.88, blue: 0.55 };
const OLD_DISC_COLOR: Color = { red: 1.15, green: 0.9, blue: 0.68 };
const YOUNG_DISC_COLOR: Color = { red: 0.62, green: 0.85, blue: 1.35 };
const MAX_EDGE_ON_AXIS_RATIO = 0.24;
const DEFAULT_SPIRAL_STAGE = 4;

export function createSpiralShader(parameters: ModelParameters): Shader {
  return parameters.axisRatio < MAX_EDGE_ON_AXIS_RATIO
    ? createEdgeOnShader(parameters)
    : createOpenSpiralShader(parameters);
}

export function createEllipticalShader(): Shader {
  return (x, y, sample) => {
    const radius = getRadius(x, y);
    addContinuum(sample, BULGE_COLOR, 0.55 * getSersicProfile(radius, 0.2));
    addContinuum(sample, OLD_DISC_COLOR, 0.7 * Math.exp(-radius / 0.33));
  };
}

export function createIrregularShader({
  axisRatio,
  createNoise,
}: ModelParameters): Shader {
  const getClumps = createNoise(2.2, 8);
  const getKnots = createNoise(9, 4);
  return (x, y, sample) => {
    const envelope = getGaussian(getRadius(x, y), 0.62);
    const clumps = getClumps(x * axisRatio, y);
    addContinuum(
      sample,
      OLD_DISC_COLOR,
      0.9 * getGaussian(getRadius(1.6 * x, y), 0.42) * Math.exp(clumps),
    );
    addContinuum(
      sample,
      YOUNG_DISC_COLOR,
      0.45 * envelope * Math.exp(2 * clumps),
    );
    sample.ha +=
      1.6 *
      envelope *
      computeSmoothstep(getKnots(x * axisRatio, y) + 0.5 * clumps, 0.5, 0.9);
  };
}

function createOpenSpiralShader({
  object,
  axisRatio,
  getRandom,
  createNoise,
}: ModelParameters): Shader {
  // Late types have smaller bulges, looser arms and more young stars.
  const lateness = computeSmoothstep(
    object.spiralStage ?? DEFAULT_SPIRAL_STAGE,
    1,
    7,
  );
  const bulgeRadius = interpolateLinear(0.15, 0.04, lateness);
  const bulgeFlattening = axisRatio / interpolateLinear(axisRatio, 1, 0.35);
  const winding =
    interpolateLinear(4.2, 2, lateness) * (getRandom() < 0.5 ? -1 : 1);
  const barLength = object.kind === 'barredSpiralGalaxy' ? 0.3 : 0.09;
  const barAngleRad = sampleRange(getRandom, 0, Math.PI);
  const getArmOffset = createNoise(1.8, 4);
  const getStarClouds = createNoise(9, 6);
  const getFilaments = createNoise(6, 6);
  const getKnots = createNoise(24, 3);

  return (x, y, sample) => {
    const radius = getRadius(x, y);
    const twistRad = (winding / 4) * Math.log(1 + (radius / barLength) ** 4);
    const angleRad = Math.atan2(y, x) - barAngleRad;
    const armPhase =
      2 * (angleRad - twistRad) + 3 * radius * getArmOffset(x, y);
    const arm =
      getArmProfile(armPhase) +
      0.45 *
        computeSmoothstep(radius, 0.25, 0.6) *
        getArmProfile(2 * armPhase + 0.9 * twistRad);
    const starClouds = getStarClouds(x * Math.sqrt(axisRatio), y);
    const youngDisc =
      computeSmoothstep(radius, 0.05, 0.35) * getGaussian(radius, 0.62);

    addContinuum(
      sample,
      OLD_DISC_COLOR,
      2.6 * Math.exp(-radius / 0.21) * (0.7 + 0.7 * arm),
    );
    addContinuum(
      sample,
      YOUNG_DISC_COLOR,
      youngDisc * (0.24 + 0.9 * arm) * Math.exp((0.6 + arm) * starClouds),
    );
    sample.ha +=
      5 *
      youngDisc *
      arm *
      computeSmoothstep(
        getKnots(x * axisRatio, y) + 0.5 * starClouds,
        0.38,
        0.8,
      );

    // Dust lies along the inner edge of each arm, in filaments that the rotation shears.
    const shearedAngleRad = angleRad - 0.45 * twistRad;
    const filaments = getFilaments(
      radius * Math.cos(shearedAngleRad),
      radius * Math.sin(shearedAngleRad),
    );
    const dustLane = getArmProfile(armPhase - Math.sign(winding));
    const dust =
      computeSmoothstep(filaments + 0.5 * dustLane, 0.1, 0.85) *
      computeSmoothstep(radius, 0.02, 0.14);
    const bulge =
      0.55 * getSersicProfile(getRadius(x * bulgeFlattening, y), bulgeRadius);
    addContinuum(sample, BULGE_COLOR, bulge);
    applyReddening(sample, 1.5 * dust * getGaussian(radius, 0.8));
    addContinuum(sample, BULGE_COLOR, bulge);
  };
}

function createEdgeOnShader({
  axisRatio,
  getRandom,
  createNoise,
}: ModelParameters): Shader {
  const laneOffset = sampleRange(getRandom, -0.08, 0.08);
  const getDust = createNoise(12, 6);
  return (x, y, sample) => {
    const dust = getDust(x * axisRatio, 0.7 * y);
    const disc = getGaussian(y, 0.62) / Math.cosh(x / 0.2);
    addContinuum(
      sample,
      BULGE_COLOR,
      0.9 * getSersicProfile(getRadius(1.5 * x * axisRatio, y), 0.13),
    );
    addContinuum(sample, OLD_DISC_COLOR, 2 * disc * getGaussian(y, 0.55));
    addContinuum(sample, YOUNG_DISC_COLOR, 0.7 * disc * Math.exp(-0.6 * dust));
    applyReddening(
      sample,
      1.7 *
        getGaussian(x - laneOffset + 0.1 * dust, 0.09) *
        Math.exp(1.5 * dust) *
        getGaussian(y, 0.7),
    );
  };
}

/** Sérsic profile of index 2 with a softened core, about 1 at `effectiveRadius`. */
function getSersicProfile(radius: number, effectiveRadius: number): number {
  return Math.exp(
    3.67 * (1 - Math.sqrt(getRadius(radius / effectiveRadius, 0.03))),
  );
}

/** 1 on the ridge of an arm and 0 between two arms. */
function getArmProfile(phaseRad: number): number {
  const wave = 0.5 + 0.5 * Math.cos(phaseRad);
  return wave * wave * wave;
}

/** Dust absorbs more blue light than red. */
function applyReddening(color: Color, opticalDepth: number): void {
  color.red *= Math.exp(-0.75 * opticalDepth);
  color.green *= Math.exp(-opticalDepth);
  color.blue *= Math.exp(-1.25 * opticalDepth);
}
