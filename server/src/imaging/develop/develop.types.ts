import type { LinearImage } from '../frame.types.ts';

/** The stack of one filter. All masters of a target share one geometry. */
export interface Master {
  filter: string | null;
  /** Mono, or demosaiced red, green and blue. */
  image: LinearImage;
  /** Per pixel, the count or share of the frames that cover it. */
  coverage: Uint8Array;
  integrationSec: number;
}

export type Band = 'L' | 'R' | 'G' | 'B' | 'Ha' | 'OIII' | 'SII';

/**
 * The image under development, which every step changes in place. Once channels are
 * combined, it holds L, or R, G and B, or all four.
 */
export interface Composite {
  width: number;
  height: number;
  bands: Map<Band, Float32Array>;
  /** Sky noise of L before noise reduction, which still limits how far it can be stretched. */
  originalNoise?: number;
}
