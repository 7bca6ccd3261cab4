import type { Geometry, Keywords } from './formats.types.ts';
import { parseGeometry } from './frame-geometry.ts';
import { getNumber } from './keyword-values.ts';
import { SAMPLE_FORMATS, type SampleFormat } from './sample-formats.ts';
import type { SampleScaling } from './sample-scaling.ts';
import {
  createDamagedError,
  createUnsupportedError,
} from './unreadable-frame-error.ts';

const MAX_AXIS_COUNT = 999;

const FORMATS_BY_BITPIX = new Map<number, SampleFormat>([
  [8, SAMPLE_FORMATS.uint8],
  [16, SAMPLE_FORMATS.int16],
  [32, SAMPLE_FORMATS.int32],
  [64, SAMPLE_FORMATS.int64],
  [-32, SAMPLE_FORMATS.float32],
  [-64, SAMPLE_FORMATS.float64],
]);

/** A tile-compressed image keeps its structural keywords under the prefix Z. */
type KeywordPrefix = '' | 'Z';

export interface FitsLayout {
  geometry: Geometry;
  format: SampleFormat;
  scaling: SampleScaling;
}

/** Returns NAXIS1 to NAXISn; an absent length is NaN. */
export function getAxisLengths(
  keywords: Keywords,
  prefix: KeywordPrefix = '',
): number[] {
  const axisCount = Math.min(
    getNumber(keywords, `${prefix}NAXIS`) ?? 0,
    MAX_AXIS_COUNT,
  );
  return Array.from(
    { length: axisCount },
    (_, index) => getNumber(keywords, `${prefix}NAXIS${index + 1}`) ?? NaN,
  );
}

export function parseFitsLayout(
  keywords: Keywords,
  prefix: KeywordPrefix = '',
): FitsLayout {
  const [width = NaN, height = NaN, ...planeAxes] = getAxisLengths(
    keywords,
    prefix,
  );
  const geometry = parseGeometry(width, height, multiplyLengths(planeAxes));
  const bitpix = getNumber(keywords, `${prefix}BITPIX`);
  if (bitpix === null) {
    throw createDamagedError('its header gives no bit depth');
  }
  const format = FORMATS_BY_BITPIX.get(bitpix);
  if (format === undefined) {
    throw createUnsupportedError(`the bit depth BITPIX = ${bitpix}`);
  }
  // Some programs write BSCALE = 0 for unscaled data.
  const scale = getNumber(keywords, 'BSCALE') || 1;
  const isFloatingPoint = bitpix < 0;
  const scaling = {
    zero: getNumber(keywords, 'BZERO') ?? 0,
    scale,
    fullScale: scale === 1 ? format.fullScale : null,
    blank: isFloatingPoint
      ? null
      : getNumber(keywords, `${prefix}BLANK`, 'BLANK'),
    isFloatingPoint,
  };
  return { geometry, format, scaling };
}

/** Returns the unpadded size of a header-data unit's data. */
export function getDataBytes(keywords: Keywords): number {
  const axisLengths = getAxisLengths(keywords);
  if (axisLengths.length === 0) {
    return 0;
  }
  const elementBytes = Math.abs(getNumber(keywords, 'BITPIX') ?? NaN) / 8;
  return (
    elementBytes *
    (multiplyLengths(axisLengths) + (getNumber(keywords, 'PCOUNT') ?? 0))
  );
}

function multiplyLengths(axisLengths: number[]): number {
  return axisLengths.reduce((product, length) => product * length, 1);
}
