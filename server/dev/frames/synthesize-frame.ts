import { createView } from '../../src/sky-image/render/projection.ts';
import {
  addFlatPanel,
  addObjects,
  addSatelliteTrail,
  addSkyGlow,
  addStars,
  type Exposure,
} from './light-sources.ts';
import { getCellPassbands } from './passbands.ts';
import { getReferenceMag, getRenderedField } from './rendered-field.ts';
import { readSensor } from './sensor.ts';
import type {
  SyntheticFrame,
  SyntheticFrameRequest,
} from './synthetic-frame.types.ts';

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
  const field = await getRenderedField(exposure);
  addSkyGlow(exposure);
  addObjects(exposure, field);
  if (exposure.conditions.hasSatelliteTrail) addSatelliteTrail(exposure);
  return addStars(exposure, field.stars, getReferenceMag(exposure.view));
}
