import { defineRoutes } from '../http/route.ts';
import { catalogOperations } from './catalog.schemas.ts';
import { getCatalogObject, searchCatalog } from './catalog.service.ts';

export const catalogRoutes = defineRoutes(catalogOperations, {
  searchCatalog: (_context, { query }) => searchCatalog(query.q),
  getCatalogObject: (_context, { params }) => getCatalogObject(params.objectId),
});
