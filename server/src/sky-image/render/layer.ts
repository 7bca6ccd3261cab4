import { type Band, BANDS, type Passband } from './light.ts';
import type { SkyView } from './projection.ts';

/** The extended light of a view, without its stars. All planes are row-major. */
export interface Layer {
  view: SkyView;
  radiance: Record<Band, Float32Array>;
  /** Fraction of a star's light that dust or a photograph hides. */
  starOcclusion: Float32Array;
}

export function createLayer(view: SkyView): Layer {
  const createPlane = () => new Float32Array(view.widthPx * view.heightPx);
  return {
    view,
    radiance: {
      red: createPlane(),
      green: createPlane(),
      blue: createPlane(),
      ha: createPlane(),
      oiii: createPlane(),
      sii: createPlane(),
    },
    starOcclusion: createPlane(),
  };
}

export function applyPassband(layer: Layer, passband: Passband): Float32Array {
  const result = new Float32Array(layer.starOcclusion.length);
  for (const band of BANDS) {
    const weight = passband[band];
    if (weight === 0) continue;
    const plane = layer.radiance[band];
    for (let index = 0; index < result.length; index++)
      result[index]! += weight * plane[index]!;
  }
  return result;
}
