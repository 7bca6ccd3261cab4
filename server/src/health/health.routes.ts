import { defineRoutes } from '../http/route.ts';
import { API_VERSION, SERVER_VERSION } from '../version.ts';
import { healthOperations } from './health.schemas.ts';

export const healthRoutes = defineRoutes(healthOperations, {
  getHealth: ({ settings }) => ({
    service: 'culmina' as const,
    version: SERVER_VERSION,
    apiVersion: API_VERSION,
    notificationsEnabled: settings.notificationsEnabled,
    accessRequestsEnabled: settings.accessRequestsEnabled,
  }),
});
