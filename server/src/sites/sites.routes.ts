import { defineRoutes } from '../http/route.ts';
import { siteOperations } from './sites.schemas.ts';
import { getSiteSetting, saveSite } from './sites.service.ts';

export const siteRoutes = defineRoutes(siteOperations, {
  getSite: (context, { accountId }) => getSiteSetting(context, accountId),
  saveSite: (context, { accountId, body }) =>
    saveSite(context, accountId, body),
});
