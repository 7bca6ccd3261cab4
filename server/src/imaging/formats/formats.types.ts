import type { FrameHeader } from '../frame.types.ts';

export type Geometry = Pick<FrameHeader, 'width' | 'height' | 'channelCount'>;

/** Unquoted, trimmed, non-empty values by upper-case FITS keyword. */
export type Keywords = ReadonlyMap<string, string>;

/** An image whose header is parsed and validated, and whose pixels are still unread. */
export interface FrameDecoder {
  geometry: Geometry;
  keywords: Keywords;
  /** Overwrites every sample of `planes` with finite values, scaled so that full scale is 1. */
  decodePlanes: (planes: Float32Array[]) => Promise<void>;
}
