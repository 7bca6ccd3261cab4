import { listSiteOffsets } from '../bayer-cells.ts';
import type { Point } from '../frame.types.ts';
import type { SourceFrame } from '../patch.ts';
import type {
  ReferenceField,
  Registration,
} from '../registration/register-stars.ts';
import { computeAreaRatio, type Transform } from '../registration/transform.ts';
import { isUnsaturated } from '../stars/measure-frame.ts';
import { selectQuantile } from '../statistics.ts';
import type { LoadedLight } from './load-light.ts';

/** The brightness of a frame at positions that are the same for every frame of the stack. */
export interface Photometry {
  /** By reference star; null where the star is missing or saturated. */
  starFluxes: (number | null)[];
  /** By grid cell, the median of each channel; null where the frame does not cover the cell. */
  cellLevels: (number[] | null)[];
}

const CELLS_PER_AXIS = 14;
const SAMPLES_PER_CELL_AXIS = 14;

/** The center of a grid cell, as fractions of the reference's width and height. */
export function getCellCenter(cellIndex: number): Point {
  return {
    x: ((cellIndex % CELLS_PER_AXIS) + 0.5) / CELLS_PER_AXIS,
    y: (Math.floor(cellIndex / CELLS_PER_AXIS) + 0.5) / CELLS_PER_AXIS,
  };
}

/** Offsets in `samples` from a pixel, or from the corner of a Bayer cell, to each channel. */
function getChannelOffsets({
  width,
  height,
  channelCount,
  bayerPattern,
}: SourceFrame): number[] {
  if (!bayerPattern)
    return Array.from(
      { length: channelCount },
      (_, channel) => channel * width * height,
    );
  return listSiteOffsets(bayerPattern, width).map(({ first }) => first);
}

/** Indices in `samples` of a cell's sample points, or null if any of them is outside the frame. */
function locateCellSamples(
  { width, height, bayerPattern }: SourceFrame,
  reference: ReferenceField,
  { xx, xy, yx, yy, shiftX, shiftY }: Transform,
  cellIndex: number,
): number[] | null {
  const center = getCellCenter(cellIndex);
  const spacing = 1 / (CELLS_PER_AXIS * SAMPLES_PER_CELL_AXIS);
  const firstStep = (1 - SAMPLES_PER_CELL_AXIS) / 2;
  const blockSize = bayerPattern ? 2 : 1;
  const indices: number[] = [];
  for (let row = 0; row < SAMPLES_PER_CELL_AXIS; row++) {
    const y = (center.y + (firstStep + row) * spacing) * (reference.height - 1);
    for (let column = 0; column < SAMPLES_PER_CELL_AXIS; column++) {
      const x =
        (center.x + (firstStep + column) * spacing) * (reference.width - 1);
      const left =
        blockSize * Math.floor((xx * x + xy * y + shiftX + 0.5) / blockSize);
      const top =
        blockSize * Math.floor((yx * x + yy * y + shiftY + 0.5) / blockSize);
      if (
        left < 0 ||
        top < 0 ||
        left + blockSize > width ||
        top + blockSize > height
      )
        return null;
      indices.push(top * width + left);
    }
  }
  return indices;
}

function measureCellLevels(
  source: SourceFrame,
  reference: ReferenceField,
  transform: Transform,
) {
  const channelOffsets = getChannelOffsets(source);
  const values = new Float32Array(SAMPLES_PER_CELL_AXIS ** 2);
  return Array.from({ length: CELLS_PER_AXIS ** 2 }, (_, cellIndex) => {
    const indices = locateCellSamples(source, reference, transform, cellIndex);
    if (!indices) return null;
    return channelOffsets.map((channelOffset) => {
      for (let index = 0; index < values.length; index++)
        values[index] = source.samples[indices[index]! + channelOffset]!;
      return selectQuantile(values, 0.5);
    });
  });
}

export function measurePhotometry(
  { source, stars }: LoadedLight,
  reference: ReferenceField,
  { transform, matches }: Registration,
): Photometry {
  const starFluxes: Photometry['starFluxes'] = reference.stars.map(() => null);
  for (const { referenceIndex, frameIndex } of matches) {
    const star = stars[frameIndex]!;
    if (isUnsaturated(star))
      starFluxes[referenceIndex] = star.flux / computeAreaRatio(transform);
  }
  return {
    starFluxes,
    cellLevels: measureCellLevels(source, reference, transform),
  };
}
