import { buildSendCheck, buildUnpairedRig } from '../stand-in/dev-modules.ts';
import type { FeatureArea, Step } from './catalog.types.ts';
import {
  ALL_STATES,
  confirmDialog,
  createCommandViews,
  fillField,
  LIST_STATES,
  pressButton,
  RECORD_STATES,
  scrollToText,
  waitForFirstThumbnail,
} from './steps.ts';

const SEQUENCE_PATH = '/sequences/{sequenceId}';

const openSendSheet = pressButton(/^Send /);
const START_DIALOG_STEPS = [openSendSheet, pressButton('Send to N.I.N.A.')];

/** Chromium denies every permission that is not in the granted list. */
const denyLocationAccess: Step = ({ page }) =>
  page.context().grantPermissions([]);

export const PLAN_AREA: FeatureArea = {
  contentViews: [
    {
      name: 'plan',
      path: '/plan',
      expectedText: 'See all',
      commonStates: ALL_STATES,
      isMain: true,
    },
    {
      name: 'search',
      path: '/plan',
      steps: [fillField('Search the catalogue', 'Veil'), waitForFirstThumbnail],
      expectedText: 'Eastern Veil',
      commonStates: ['offline'],
    },
    {
      name: 'search-no-match',
      path: '/plan',
      steps: [fillField('Search the catalogue', 'Qqq')],
      expectedText: 'No object found',
    },
    {
      name: 'best-tonight',
      path: '/best-tonight',
      expectedText: 'Galaxies',
      commonStates: ['loading', 'error', 'empty'],
    },
    {
      name: 'object',
      path: '/objects/M31',
      expectedText: 'Your horizon',
      pictureName: 'Picture of Andromeda Galaxy',
      commonStates: LIST_STATES,
      isMain: true,
    },
    {
      name: 'add-to-sequence-sheet',
      path: '/objects/M31',
      steps: [pressButton('Add to sequence')],
      expectedText: 'Choose a sequence',
      commonStates: LIST_STATES,
    },
    {
      name: 'send-sheet',
      path: '/plan',
      steps: [openSendSheet],
      expectedText: 'Standard',
      isMain: true,
    },
    {
      name: 'sequence',
      path: SEQUENCE_PATH,
      expectedText: 'Add exposures',
      commonStates: RECORD_STATES,
      isMain: true,
    },
    {
      name: 'sequence-options',
      path: SEQUENCE_PATH,
      steps: [scrollToText('Options')],
      expectedText: 'Dither every',
    },
    {
      name: 'sequence-new',
      path: '/sequences/new',
      expectedText: 'No target yet',
    },
    {
      name: 'add-target-sheet',
      path: '/sequences/new',
      steps: [pressButton('Add a target'), waitForFirstThumbnail],
      expectedText: 'Up now',
    },
    {
      name: 'filter-sheet',
      path: SEQUENCE_PATH,
      steps: [pressButton(/^Filter, row 1/)],
      expectedText: 'No filter change',
    },
    {
      name: 'remove-target-dialog',
      path: SEQUENCE_PATH,
      steps: [pressButton('Remove Andromeda Galaxy')],
      expectedText: 'Remove Andromeda Galaxy?',
    },
    {
      name: 'delete-sequence-dialog',
      path: SEQUENCE_PATH,
      steps: [pressButton('Delete sequence')],
      expectedText: 'Its runs and images stay',
    },
    {
      name: 'site',
      path: '/site',
      expectedText: 'Latitude',
      commonStates: LIST_STATES,
    },
    {
      name: 'discard-changes-dialog',
      path: '/site',
      steps: [fillField('Name', 'Hilltop'), pressButton('Back')],
      expectedText: 'Discard your changes?',
      exitSteps: [confirmDialog],
    },
  ],
  standInViews: [
    {
      name: 'start-sequence-dialog',
      path: '/plan',
      steps: START_DIALOG_STEPS,
      expectedText: 'Start sequence',
    },
    ...createCommandViews(
      {
        name: 'send',
        path: '/plan',
        steps: [...START_DIALOG_STEPS, confirmDialog],
      },
      'Sequence is already running',
    ),
    {
      name: 'blocked-send-sheet',
      path: '/plan',
      responses: {
        'POST /api/sequences/{id}/check': [
          buildSendCheck({
            subject: 'dome',
            status: 'blocked',
            message: 'This sequence would not open or close it.',
          }),
          buildSendCheck({
            status: 'blocked',
            message: 'The camera is not connected.',
          }),
        ],
      },
      steps: [openSendSheet],
      expectedText: 'A dome or roof is connected',
    },
    {
      name: 'plan-no-rig',
      path: '/plan',
      responses: { 'GET /api/rig': buildUnpairedRig() },
      expectedText: 'Connect your telescope to send',
    },
    {
      name: 'site-permission-denied',
      path: '/site',
      steps: [denyLocationAccess, pressButton('Use this phone’s location')],
      expectedText: 'Location access is off',
    },
  ],
};
