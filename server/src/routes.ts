import { accountRoutes } from './accounts/accounts.routes.ts';
import { authRoutes } from './auth/auth.routes.ts';
import { commandRoutes } from './commands/commands.routes.ts';
import { deviceRoutes } from './devices/devices.routes.ts';
import { healthRoutes } from './health/health.routes.ts';
import type { Route } from './http/route.ts';
import { rigRoutes } from './rigs/rigs.routes.ts';
import { siteRoutes } from './sites/sites.routes.ts';
import { streamRoutes } from './stream/stream.routes.ts';

export const ROUTES: Route[] = [
  ...accountRoutes,
  ...authRoutes,
  ...commandRoutes,
  ...deviceRoutes,
  ...healthRoutes,
  ...rigRoutes,
  ...siteRoutes,
  ...streamRoutes,
];
