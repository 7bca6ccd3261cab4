import { defineRoutes } from '../http/route.ts';
import { listDevices } from './devices.repository.ts';
import { deviceOperations } from './devices.schemas.ts';

export const deviceRoutes = defineRoutes(deviceOperations, {
  listDevices: ({ database }, { accountId }) =>
    listDevices(database, accountId),
});
