import { stringify } from 'node:querystring';

import type { ServerContext } from '../context.ts';
import { selectPhotographs } from './scene.ts';
import { toSkyView } from './sky-field.ts';
import {
  type SkyField,
  type SkyImage,
  skyImageOperations,
} from './sky-image.schemas.ts';

export async function describeSkyImage(
  context: ServerContext,
  field: SkyField,
): Promise<SkyImage> {
  const { revision } = context.skyImages;
  const { photographs, coversCenter } = await selectPhotographs(
    toSkyView(field),
    context.settings.skyImageDirectory,
  );
  // Phones cache an image by its URL for good, so the URL carries the revision.
  const query = stringify({ ...field, revision });
  return {
    imageUrl: `${skyImageOperations.getSkyImage.path}?${query}`,
    kind: coversCenter ? 'photograph' : 'illustration',
    credits: [
      ...new Set(photographs.flatMap((photograph) => photograph.credit ?? [])),
    ],
  };
}
