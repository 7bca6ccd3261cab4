import type { FrameFailure } from '../frame-samples.ts';
import {
  type ReferenceField,
  registerStars,
} from '../registration/register-stars.ts';
import type { Transform } from '../registration/transform.ts';
import type { LoadedLight } from './load-light.ts';
import { computeNormalization, type Normalization } from './normalization.ts';
import { measurePhotometry, type Photometry } from './photometry.ts';

interface AlignLightTask {
  light: LoadedLight;
  reference: ReferenceField;
  /** The photometry of the filter's first frame; null for that frame itself. */
  baseline: Photometry | null;
}

interface Alignment {
  transform: Transform;
  photometry: Photometry;
  normalization: Normalization;
}

/** Finds the geometry and the brightness of a light relative to its stack. */
export function alignLight({
  light,
  reference,
  baseline,
}: AlignLightTask): Alignment | FrameFailure {
  const registration = registerStars(reference, light.stars);
  if (!registration)
    return {
      reason: 'Could not be aligned: its stars do not match the other frames',
    };

  const photometry = measurePhotometry(light, reference, registration);
  const normalization = computeNormalization(
    light.source,
    photometry,
    baseline ?? photometry,
  );
  if (!normalization)
    return {
      reason: 'Could not be aligned: it barely overlaps the other frames',
    };
  return { transform: registration.transform, photometry, normalization };
}
