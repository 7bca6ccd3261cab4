import type { Response } from 'express';

import { getCatalogObject } from '../catalog/catalog.service.ts';
import type { ServerContext } from '../context.ts';
import { sendMediaFile } from '../http/media.ts';
import { defineRoutes } from '../http/route.ts';
import { getThumbnailField } from './sky-field.ts';
import { type SkyField, skyImageOperations } from './sky-image.schemas.ts';
import { describeSkyImage } from './sky-image.service.ts';

async function sendSkyImage(
  context: ServerContext,
  { accountId, response }: { accountId: string; response: Response },
  field: SkyField,
): Promise<void> {
  const imagePath = await context.skyImages.getImagePath({
    accountId,
    field,
    isCancelled: () => response.destroyed,
  });
  if (imagePath !== null) sendMediaFile(response, imagePath);
}

export const skyImageRoutes = defineRoutes(skyImageOperations, {
  describeSkyImage: (context, { query }) => describeSkyImage(context, query),
  getSkyImage: (context, input) => sendSkyImage(context, input, input.query),
  getObjectThumbnail: async (context, input) => {
    const object = getCatalogObject(input.params.objectId);
    await sendSkyImage(
      context,
      input,
      await getThumbnailField(object, context.settings.skyImageDirectory),
    );
  },
});
