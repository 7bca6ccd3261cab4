import type { PreviewControls } from '../../dev/browser/preview-controls.types.ts';
import {
  buildHealth,
  buildRig,
  buildSite,
  buildStorageUsage,
  buildUnpairedRig,
} from '../stand-in/dev-modules.ts';
import { applyResponses } from '../stand-in/stand-in-fixtures.ts';
import type { FeatureArea, StandInView, Step } from './catalog.types.ts';
import {
  ALL_STATES,
  LIST_STATES,
  pressButton,
  RECORD_STATES,
} from './steps.ts';

function setPushPermission(
  permission: Parameters<PreviewControls['setPushPermission']>[0],
): Step {
  return ({ page }) =>
    page.evaluate(
      (value) => window.previewControls.setPushPermission(value),
      permission,
    );
}

/** The app does not recover from this view, so it comes last in a pass. */
export const CRASH_VIEW: StandInView = {
  name: 'crash',
  path: '/',
  steps: [
    (context) =>
      applyResponses(context, {
        'GET /api/site': { site: buildSite({ timeZone: 'Invalid/Zone' }) },
      }),
  ],
  expectedText: 'Something went wrong',
};

export const SETTINGS_AREA: FeatureArea = {
  contentViews: [
    {
      name: 'settings',
      path: '/settings',
      expectedText: 'Observatory',
      commonStates: ALL_STATES,
      isMain: true,
    },
    {
      name: 'sign-out-dialog',
      path: '/settings',
      steps: [pressButton('Sign out')],
      expectedText: 'Sign out?',
    },
    {
      name: 'rig',
      path: '/rig',
      expectedText: 'Equipment',
      commonStates: ALL_STATES,
    },
    {
      name: 'unpair-dialog',
      path: '/rig',
      steps: [pressButton('Unpair rig')],
      expectedText: 'Culmina can no longer see',
    },
    {
      name: 'calibration',
      path: '/calibration',
      expectedText: 'Add frames that you already have',
      commonStates: LIST_STATES,
    },
    {
      name: 'storage',
      path: '/storage',
      expectedText: 'Original frames',
      commonStates: LIST_STATES,
    },
    {
      name: 'delete-originals-dialog',
      path: '/storage',
      steps: [pressButton(/^Delete the originals/)],
      expectedText: 'This frees',
    },
    {
      name: 'notifications',
      path: '/notifications',
      expectedText: 'Notifications',
      commonStates: ['loading', 'error'],
    },
    {
      name: 'account',
      path: '/account',
      expectedText: 'Since',
      commonStates: RECORD_STATES,
    },
    {
      name: 'change-password-sheet',
      path: '/account',
      steps: [pressButton(/^Change password/)],
      expectedText: 'Current password',
    },
    {
      name: 'delete-account-sheet',
      path: '/account',
      steps: [pressButton(/^Delete account/)],
      expectedText: 'Delete your account?',
    },
    { name: 'about', path: '/about', expectedText: 'No trackers, no ads' },
  ],
  standInViews: [
    {
      name: 'rig-pairing',
      path: '/rig',
      responses: {
        'GET /api/rig': buildUnpairedRig(),
        'POST /api/rig/pairing-code': {
          code: 'K7QM-4XPD',
          expiresAt: '2026-10-17T21:51:00.000Z',
        },
      },
      steps: [pressButton('Get a pairing code')],
      expectedText: 'Waiting for your rig',
    },
    {
      name: 'rig-nina-unreachable',
      path: '/rig',
      responses: { 'GET /api/rig': buildRig({ state: 'ninaUnreachable' }) },
      expectedText: 'N.I.N.A. is not answering',
    },
    {
      name: 'delete-calibration-dialog',
      path: '/calibration',
      steps: [pressButton(/^Delete /)],
      expectedText: 'you can import them again',
    },
    {
      name: 'delete-standalone-originals-dialog',
      path: '/storage',
      responses: {
        'GET /api/storage': buildStorageUsage({
          standaloneOriginalBytes: 1_400_000_000,
        }),
      },
      steps: [pressButton('Delete the originals outside a run')],
      expectedText: 'This frees',
    },
    {
      name: 'storage-full',
      path: '/storage',
      responses: {
        'GET /api/storage': buildStorageUsage({
          availableBytes: 0,
          quotaBytes: 28_900_000_000,
          blockedBy: 'quota',
        }),
      },
      expectedText: 'Your storage is full',
    },
    {
      name: 'notifications-permission-denied',
      path: '/settings',
      steps: [setPushPermission('denied'), pressButton(/^Notifications/)],
      expectedText: 'Notifications are blocked',
      exitSteps: [setPushPermission('granted'), pressButton('Back')],
    },
    {
      name: 'notifications-permission-undetermined',
      path: '/settings',
      steps: [setPushPermission('undetermined'), pressButton(/^Notifications/)],
      expectedText: 'Your phone needs your permission',
      exitSteps: [setPushPermission('granted'), pressButton('Back')],
    },
    {
      name: 'notifications-not-sent',
      path: '/notifications',
      responses: {
        'GET /api/health': buildHealth({ notificationsEnabled: false }),
      },
      expectedText: 'This server sends no notifications',
    },
  ],
};
