import {
  generateFaintStars,
  getLimitingMag,
} from '../../src/sky-image/render/faint-stars.ts';
import { createView } from '../../src/sky-image/render/projection.ts';
import {
  addFlatPanel,
  addSatelliteTrail,
  addSkyGlow,
  addStars,
  type Exposure,
} from './light-sources.ts';
import { getCellPassbands } from './passbands.ts';
import { readSensor } from './sensor.ts';
import type {
  SyntheticFrame,
  SyntheticFrameRequest,
} from './synthetic-frame.types.ts';

/** Stars this much fainter than the reference magnitude are drawn too, and emerge in a stack. */
const STACK_DEPTH_MAG = 2;

/** Simulates one exposure. The same request always gives the same pixels. */
export async function synthesizeFrame(
  request: SyntheticFrameRequest,
): Promise<SyntheticFrame> {
  const { sensor, frameType } = request;
  const exposure: Exposure = {
    ...request,
    view: createView(request.pointing, sensor, sensor.pixelScaleArcsec),
    cellPassbands: getCellPassbands(request.filter, sensor.bayerPattern),
    signalAdu: new Float32Array(sensor.widthPx * sensor.heightPx),
  };
  if (frameType === 'flat') addFlatPanel(exposure);
  const starCount = frameType === 'light' ? await exposeSky(exposure) : 0;
  return { pixels: readSensor(exposure.signalAdu, request), starCount };
}

/** Returns the number of stars that stand out from the noise. */
async function exposeSky(exposure: Exposure): Promise<number> {
  const referenceMag = getLimitingMag(
    exposure.view,
    getReferenceStarCount(exposure.signalAdu.length),
  );
  addSkyGlow(exposure);
  if (exposure.conditions.hasSatelliteTrail) addSatelliteTrail(exposure);
  return Promise.resolve(
    addStars(
      exposure,
      generateFaintStars(exposure.view, referenceMag + STACK_DEPTH_MAG),
      referenceMag,
    ),
  );
}

/** Grows more slowly than the area, so a tiny sensor has enough stars to register and a large one is not crowded. */
function getReferenceStarCount(pixelCount: number): number {
  return 0.15 * pixelCount ** 0.62;
}
