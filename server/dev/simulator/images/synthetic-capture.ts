import { encodeFits } from '../../../src/imaging/formats/encode-fits.ts';
import type { FrameType } from '../../../src/imaging/frame.types.ts';
import {
  ARCSEC_PER_DEGREE,
  DEGREES_PER_HOUR,
  RADIANS_PER_DEGREE,
} from '../../../src/sky-image/render/vector.ts';
import { synthesizeFrame } from '../../frames/synthesize-frame.ts';
import type {
  SkyConditions,
  SyntheticSensor,
} from '../../frames/synthetic-frame.types.ts';
import { DEFAULT_EQUIPMENT } from '../default-settings.ts';
import { sampleHfrPx } from '../devices/focuser.ts';
import { getJ2000Position } from '../devices/mount-state.ts';
import { getFrameRotationDeg } from '../devices/rotator.ts';
import type { Rig } from '../rig.ts';
import type { EquipmentSettings, ImageType } from '../simulator.types.ts';
import { wrapPositive } from '../sky/angles.ts';
import type { CapturedFrame, FinishedExposure } from './exposure.types.ts';
import { buildFitsKeywords } from './fits-keywords.ts';

const SENSOR_SEED = 1;
const ARCSEC_PER_UM_AT_1_MM = 206.265;
const DEFOCUSED_HFR_FACTOR = 2.6;
const TRAIL_LENGTH_PX = 12;

const FRAME_TYPES: Record<ImageType, FrameType> = {
  LIGHT: 'light',
  SNAPSHOT: 'light',
  FLAT: 'flat',
  DARK: 'dark',
  BIAS: 'bias',
};

function buildSensor(
  equipment: EquipmentSettings,
  binning: number,
): SyntheticSensor {
  const { focalLengthMm } = Number.isNaN(equipment.focalLengthMm)
    ? DEFAULT_EQUIPMENT
    : equipment;
  return {
    widthPx: Math.floor(equipment.sensorWidthPx / binning),
    heightPx: Math.floor(equipment.sensorHeightPx / binning),
    pixelScaleArcsec:
      (ARCSEC_PER_UM_AT_1_MM * equipment.pixelSizeUm * binning) / focalLengthMm,
    bayerPattern: equipment.bayerPattern,
    seed: SENSOR_SEED,
  };
}

function getDitheredPointing(rig: Rig, sensor: SyntheticSensor) {
  const { raHours, decDeg } = getJ2000Position(rig);
  const { x, y } = rig.guider.ditherOffsetPx;
  const pixelScaleDeg = sensor.pixelScaleArcsec / ARCSEC_PER_DEGREE;
  const raOffsetDeg =
    (x * pixelScaleDeg) / Math.cos(decDeg * RADIANS_PER_DEGREE);
  return {
    raHours: wrapPositive(raHours + raOffsetDeg / DEGREES_PER_HOUR, 24),
    decDeg: decDeg + y * pixelScaleDeg,
    rotationDeg: getFrameRotationDeg(rig),
  };
}

function sampleConditions(rig: Rig): SkyConditions {
  const { transparency, isDefocused, isTrailed, hasSatellite } = rig.sky;
  return {
    transparency,
    hfrPx: sampleHfrPx(rig) * (isDefocused ? DEFOCUSED_HFR_FACTOR : 1),
    trailLengthPx: isTrailed ? TRAIL_LENGTH_PX : 0,
    hasSatelliteTrail: hasSatellite,
  };
}

/** A light that is taken behind the flat panel's closed cover shows no sky. */
function getContentType(rig: Rig, imageType: ImageType): FrameType {
  const frameType = FRAME_TYPES[imageType];
  return frameType === 'light' && rig.flatPanel.coverState === 'Closed'
    ? 'dark'
    : frameType;
}

export async function captureSyntheticFrame(
  rig: Rig,
  exposure: FinishedExposure,
): Promise<CapturedFrame> {
  const sensor = buildSensor(rig.settings.equipment, exposure.binning);
  const conditions = sampleConditions(rig);
  const keywords = buildFitsKeywords(rig, exposure);
  const { pixels, starCount } = await synthesizeFrame({
    sensor,
    conditions,
    frameType: getContentType(rig, exposure.imageType),
    pointing: getDitheredPointing(rig, sensor),
    filter: exposure.filter,
    exposureSec: exposure.exposureSec,
    seed: rig.savedFrames.length,
    photographDirectory: rig.settings.photographDirectory,
  });
  return {
    exposure,
    bytes: encodeFits({
      width: sensor.widthPx,
      height: sensor.heightPx,
      planes: [pixels],
      keywords,
    }),
    extension: rig.settings.imageFileExtension,
    pixelsAdu: pixels,
    starCount,
    hfrPx: starCount > 0 ? conditions.hfrPx : 0,
  };
}
