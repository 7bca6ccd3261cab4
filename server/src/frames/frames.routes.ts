import { sendMediaFile } from '../http/media.ts';
import { defineRoutes } from '../http/route.ts';
import { prepareFrameImage } from './frame-images.ts';
import { listFrames } from './frames.repository.ts';
import { frameOperations } from './frames.schemas.ts';
import {
  getFrame,
  getFrameSeries,
  overrideFrameQuality,
} from './frames.service.ts';

export const frameRoutes = defineRoutes(frameOperations, {
  listFrames: ({ database }, { accountId, query }) =>
    listFrames(database, accountId, query),
  getFrameSeries: (context, { accountId, params }) =>
    getFrameSeries(context, accountId, params.id),
  getFrame: (context, { accountId, params }) =>
    getFrame(context, accountId, params.id),
  overrideFrameQuality: (context, { accountId, params, body }) =>
    overrideFrameQuality(context, accountId, params.id, body.qualityStatus),
  getFrameImage: async (context, { accountId, params, response }) =>
    sendMediaFile(
      response,
      await prepareFrameImage(context, accountId, params.id, params.size),
    ),
});
