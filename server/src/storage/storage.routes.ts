import { defineRoutes } from '../http/route.ts';
import { storageOperations } from './storage.schemas.ts';
import {
  deleteStandaloneOriginals,
  getStorageUsage,
} from './storage.service.ts';

export const storageRoutes = defineRoutes(storageOperations, {
  getStorageUsage: (context, { accountId }) =>
    getStorageUsage(context, accountId),
  deleteStandaloneOriginals: (context, { accountId }) =>
    deleteStandaloneOriginals(context, accountId),
});
