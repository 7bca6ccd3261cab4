import type { Page } from '@playwright/test';

import type { Route } from '../../dev/stand-ins/api/route.ts';
import type {
  StandInApi,
  StandInResponses,
} from '../../dev/stand-ins/api/stand-in-api.ts';
import {
  buildRig,
  buildStorageUsage,
  buildUnpairedRig,
  DEFAULT_RESPONSES,
} from './dev-modules.ts';
import { SAMPLE_RESPONSES } from './sample-account.ts';

export const NEW_ACCOUNT_RESPONSES: StandInResponses = {
  ...DEFAULT_RESPONSES,
  'GET /api/site': { site: null },
  'GET /api/rig': buildUnpairedRig(),
  'GET /api/storage': buildStorageUsage({
    originalBytes: 0,
    calibrationBytes: 0,
    imageBytes: 0,
  }),
};

export const UNREACHABLE_RIG_RESPONSES: StandInResponses = {
  'GET /api/rig': buildRig({
    state: 'offline',
    lastContactAt: '2026-10-17T21:39:00.000Z',
  }),
};

export function failQueries(api: StandInApi) {
  const routes = Object.keys({ ...DEFAULT_RESPONSES, ...SAMPLE_RESPONSES });
  for (const route of routes)
    if (route.startsWith('GET') && route !== 'GET /api/stream')
      api.failRoute(route as Route);
}

/**
 * From the next start of the app until the next network change, API requests are never sent.
 * Hanging routes would time out, and would use up the browser's six connections to the server.
 */
export function suspendQueries(page: Page) {
  return page.addInitScript(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = () => undefined;
    window.addEventListener('online', () => {
      XMLHttpRequest.prototype.send = send;
    });
  });
}
