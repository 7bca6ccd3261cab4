import { requireRecord } from '../http/api-error.ts';
import { sendMediaFile } from '../http/media.ts';
import { defineRoutes } from '../http/route.ts';
import { getGallerySummary } from './images.repository.ts';
import { imageOperations } from './images.schemas.ts';
import {
  deleteImage,
  developImage,
  findImage,
  getImageFilePath,
  listImages,
} from './images.service.ts';

export const imageRoutes = defineRoutes(imageOperations, {
  listImages: (context, { accountId, query }) =>
    listImages(context, accountId, query),
  getGallerySummary: ({ database }, { accountId }) =>
    getGallerySummary(database, accountId),
  getImage: async (context, { accountId, params }) =>
    requireRecord(await findImage(context, accountId, params.id), 'image'),
  developImage: (context, { accountId, params, body }) =>
    developImage(context, accountId, params.id, body.developLevel),
  deleteImage: (context, { accountId, params }) =>
    deleteImage(context, accountId, params.id),
  getImageFile: async (context, { accountId, params, response }) =>
    sendMediaFile(response, await getImageFilePath(context, accountId, params)),
});
