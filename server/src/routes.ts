import { accountRoutes } from './accounts/accounts.routes.ts';
import { approvalRoutes } from './approvals/approvals.routes.ts';
import { authRoutes } from './auth/auth.routes.ts';
import { calibrationRoutes } from './calibration/calibration.routes.ts';
import { catalogRoutes } from './catalog/catalog.routes.ts';
import { commandRoutes } from './commands/commands.routes.ts';
import { developmentRoutes } from './developments/developments.routes.ts';
import { deviceRoutes } from './devices/devices.routes.ts';
import { eventRoutes } from './events/events.routes.ts';
import { frameRoutes } from './frames/frames.routes.ts';
import { healthRoutes } from './health/health.routes.ts';
import type { Route } from './http/route.ts';
import { imageRoutes } from './images/images.routes.ts';
import { nightRoutes } from './nights/nights.routes.ts';
import { notificationRoutes } from './notifications/notifications.routes.ts';
import { rigRoutes } from './rigs/rigs.routes.ts';
import { runRoutes } from './runs/runs.routes.ts';
import { sequenceRoutes } from './sequences/sequences.routes.ts';
import { siteRoutes } from './sites/sites.routes.ts';
import { skyImageRoutes } from './sky-image/sky-image.routes.ts';
import { storageRoutes } from './storage/storage.routes.ts';
import { streamRoutes } from './stream/stream.routes.ts';
import { uploadRoutes } from './uploads/uploads.routes.ts';
import { weatherRoutes } from './weather/weather.routes.ts';

export const ROUTES: Route[] = [
  ...accountRoutes,
  ...approvalRoutes,
  ...authRoutes,
  ...calibrationRoutes,
  ...catalogRoutes,
  ...commandRoutes,
  ...developmentRoutes,
  ...deviceRoutes,
  ...eventRoutes,
  ...frameRoutes,
  ...healthRoutes,
  ...imageRoutes,
  ...nightRoutes,
  ...notificationRoutes,
  ...rigRoutes,
  ...runRoutes,
  ...sequenceRoutes,
  ...siteRoutes,
  ...skyImageRoutes,
  ...storageRoutes,
  ...streamRoutes,
  ...uploadRoutes,
  ...weatherRoutes,
];
