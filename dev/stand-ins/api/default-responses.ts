import type * as Api from '@/api/types.gen';

import {
  buildAccount,
  buildHealth,
  SESSION_TOKENS,
} from '../../fixtures/account';
import { buildIdleNight } from '../../fixtures/nights';
import { buildPolarAlignment } from '../../fixtures/polar-alignment';
import { buildRig } from '../../fixtures/rig';
import { buildSite } from '../../fixtures/site';
import { buildStorageUsage } from '../../fixtures/storage';
import type { Route } from './route';

const EMPTY_PAGE = { items: [], nextCursor: null };

/** An account with a site and an online rig, and nothing else. */
export const DEFAULT_RESPONSES: Record<Route, unknown> = {
  'GET /api/health': buildHealth(),
  'POST /api/auth/login': SESSION_TOKENS,
  'POST /api/auth/register': SESSION_TOKENS,
  'POST /api/auth/logout': undefined,
  'POST /api/access-requests': undefined,
  'GET /api/stream': undefined,
  'GET /api/account': buildAccount(),
  'GET /api/site': { site: buildSite() } satisfies Api.SiteSetting,
  'GET /api/rig': buildRig(),
  'GET /api/storage': buildStorageUsage(),
  'GET /api/calibration': { sets: [] } satisfies Api.CalibrationLibrary,
  'GET /api/night': buildIdleNight(),
  'GET /api/weather': { hours: [] } satisfies Api.Weather,
  'GET /api/gallery': {
    imageCount: 0,
    integrationSec: 0,
  } satisfies Api.GallerySummary,
  'GET /api/nights/{id}/series': {
    points: [],
    markers: [],
  } satisfies Api.FrameSeries,
  'GET /api/mount/polar-alignment': buildPolarAlignment(),
  'GET /api/approvals': [],
  'GET /api/catalog': [],
  'GET /api/developments': [],
  'GET /api/devices': [],
  'GET /api/notifications': [],
  'GET /api/sequences': [],
  'GET /api/events': EMPTY_PAGE,
  'GET /api/frames': EMPTY_PAGE,
  'GET /api/images': EMPTY_PAGE,
  'GET /api/nights': EMPTY_PAGE,
  'GET /api/runs': EMPTY_PAGE,
};
