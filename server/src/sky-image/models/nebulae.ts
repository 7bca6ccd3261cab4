// The coefficients in the shaders are chosen for appearance and have no physical unit.
import { computeSmoothstep } from '../../math/interpolation.ts';
import { sampleRange } from '../../math/random.ts';
import type { Color } from '../render/light.ts';
import {
  addContinuum,
  getGaussian,
  getRadius,
  type ModelParameters,
  type Shader,
} from './model.ts';

const SCATTERED_LIGHT_COLOR: Color = { red: 0.42, green: 0.72, blue: 1.5 };
const DUST_COLOR: Color = { red: 1.15, green: 0.9, blue: 0.72 };

export function createEmissionShader({
  axisRatio,
  getRandom,
  createNoise,
}: ModelParameters): Shader {
  // Positive for a bright core, negative for a cavity that the central stars have cleared.
  const coreExcess = sampleRange(getRandom, -0.9, 1.8);
  const oxygenStrength = sampleRange(getRandom, 0.25, 0.7);
  const getXWarp = createNoise(0.9, 3);
  const getYWarp = createNoise(0.9, 3);
  const getGas = createNoise(1.7, 8);
  const getDust = createNoise(1.5, 8);

  return (x, y, sample) => {
    const warpedX = x + 0.22 * getXWarp(x * axisRatio, y);
    const warpedY = y + 0.22 * getYWarp(x * axisRatio, y);
    const gas = getGas(warpedX * axisRatio, warpedY);
    const radius = getRadius(warpedX, warpedY) * (1 - 0.3 * gas);
    const envelope =
      0.85 * getGaussian(radius * radius, 0.62) + 0.2 * getGaussian(radius, 1);
    const core = 1 + coreExcess * getGaussian(radius, 0.32);

    // The gas is brightest at the ionization front, just outside each dust cloud.
    const dust = getDust(x * axisRatio, y);
    const front = getGaussian(dust - 0.2, 0.16);
    const transmission = Math.exp(
      -2.2 * computeSmoothstep(dust, 0.2, 0.65) - 0.6 * dust,
    );
    const emission =
      envelope * core * Math.exp(1.5 * gas) * (1 + 0.5 * front) * transmission;

    sample.ha += 1.45 * emission;
    sample.sii += emission * (0.08 + 0.4 * radius + 0.15 * front);
    sample.oiii +=
      oxygenStrength * getGaussian(radius, 0.42) * Math.exp(gas) * transmission;
    addContinuum(
      sample,
      DUST_COLOR,
      0.02 * envelope + 0.07 * emission * emission,
    );
    sample.opacity = 0.8 * envelope * (1 - transmission);
  };
}

export function createReflectionShader({
  axisRatio,
  createNoise,
}: ModelParameters): Shader {
  const getStriations = createNoise(3, 6);
  const getDust = createNoise(1.3, 8);
  return (x, y, sample) => {
    const dust = getDust(x * axisRatio, y);
    const radius = getRadius(x, y) * (1 + 0.5 * dust);
    const striations = getStriations(
      x * axisRatio + 0.3 * y * y + 0.06 * dust,
      0.3 * y,
    );
    const transmission = Math.exp(
      -2 *
        computeSmoothstep(dust, 0.12, 0.55) *
        computeSmoothstep(radius, 0.05, 0.35),
    );
    const illumination =
      1.1 * getGaussian(radius, 0.55) + 3 * Math.exp(-radius / 0.13);
    addContinuum(
      sample,
      SCATTERED_LIGHT_COLOR,
      illumination * Math.exp(0.9 * striations) * transmission,
    );
    addContinuum(
      sample,
      DUST_COLOR,
      0.1 * getGaussian(radius, 1.1) * Math.exp(1.8 * dust),
    );
  };
}

/** The faint haze between the stars of a young cluster. */
export function createClusterHazeShader({
  createNoise,
}: ModelParameters): Shader {
  const getStriations = createNoise(7, 6);
  const getClouds = createNoise(2, 4);
  return (x, y, sample) => {
    const density = Math.exp(
      1.8 * getClouds(x, y) + getStriations(x + 0.3 * y * y, 0.15 * y),
    );
    addContinuum(
      sample,
      SCATTERED_LIGHT_COLOR,
      0.55 * getGaussian(getRadius(x, y), 0.55) * density,
    );
  };
}

/** An opaque core, inside a halo of dust that reflects enough starlight to outline it. */
export function createDarkShader({
  axisRatio,
  createNoise,
}: ModelParameters): Shader {
  const getDust = createNoise(1, 8);
  return (x, y, sample) => {
    const dust = getDust(x * axisRatio, y);
    const radius = getRadius(x, y);
    const opacity = computeSmoothstep(radius - 0.8 * dust, 1, 0.5);
    sample.opacity = 0.97 * opacity;
    addContinuum(
      sample,
      DUST_COLOR,
      0.3 * getGaussian(radius, 1) * Math.exp(2.2 * dust) * (1 - 0.8 * opacity),
    );
  };
}

export function createPlanetaryShader({
  getRandom,
  createNoise,
}: ModelParameters): Shader {
  const bipolarity = sampleRange(getRandom, 0.4, 0.9);
  const getKnots = createNoise(1.6, 7);
  const getRays = createNoise(5, 5);
  return (x, y, sample) => {
    const knots = getKnots(x, y);
    const distance = getRadius(x, y);
    const rays = getRays(x / (distance + 0.4), y / (distance + 0.4));
    const radius = distance * (1 + 0.16 * knots + 0.07 * rays);
    const density =
      (1 + (bipolarity * (x * x - y * y)) / (x * x + y * y + 0.1)) *
      Math.exp(0.7 * knots);
    sample.oiii +=
      density *
      (0.65 * computeSmoothstep(radius, 0.85, 0.4) +
        1.1 * getGaussian(radius - 0.6, 0.19));
    sample.ha +=
      density *
      (1.3 * getGaussian(radius - 0.74, 0.13) +
        0.08 * getGaussian(radius - 0.7, 0.45)) *
      Math.exp(1.6 * knots + 0.8 * rays);
    sample.sii += 0.6 * density * getGaussian(radius - 0.8, 0.1);
  };
}

/** Shock fronts seen edge-on: thin filaments along the zero lines of noise that is stretched along the shell. */
export function createRemnantShader({
  axisRatio,
  createNoise,
}: ModelParameters): Shader {
  const getPatches = createNoise(1.2, 7);
  const getBends = createNoise(1, 2);
  const getHydrogenFronts = createNoise(1.8, 6);
  const getOxygenFronts = createNoise(1.5, 5);
  // An elongated object is one arc of a larger shell.
  const isArc = axisRatio < 0.5;

  return (x, y, sample) => {
    const patches = getPatches(x * axisRatio, y);
    const radius = getRadius(x, y);
    const shellOffset =
      (isArc ? (x + 0.9 * y * y - 0.3) * 0.35 : radius - 0.8) +
      0.1 * getBends(x * axisRatio, y) +
      0.025 * patches;
    const shell =
      (getGaussian(shellOffset, 0.13) +
        0.08 * getGaussian(shellOffset + 0.2, 0.25)) *
      Math.exp(2.8 * patches);
    const frontX = axisRatio * (0.5 * x + 1.6 * shellOffset);
    const hydrogen =
      shell * getFilamentProfile(getHydrogenFronts(frontX, 0.4 * y));
    sample.ha += 1.3 * hydrogen;
    sample.sii += 0.7 * hydrogen;
    sample.oiii +=
      0.75 *
      shell *
      getFilamentProfile(getOxygenFronts(frontX + 0.2 * y, 0.3 * y));
  };
}

function getFilamentProfile(noise: number): number {
  return 0.05 + 1.2 * Math.exp(-16 * Math.abs(noise));
}
