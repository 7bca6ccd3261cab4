import type { Approval, Night } from '@/api/types.gen';

import {
  buildEndedNight,
  buildFlatsApproval,
} from '../stand-in/dev-modules.ts';
import {
  SAMPLE_APPROVAL,
  SAMPLE_IDS,
  SAMPLE_NIGHT,
} from '../stand-in/sample-account.ts';
import type { FeatureArea } from './catalog.types.ts';
import { ALL_STATES, LIST_STATES, pressButton, scrollToText } from './steps.ts';

const openApproval = pressButton(/Needs your answer/);

function openEvent(filterLabel: string, summaryPattern: string) {
  return [
    pressButton(filterLabel),
    pressButton(new RegExp(`${summaryPattern}.*\\d\\d:\\d\\d`)),
  ];
}

function buildApprovalResponses(changes: Partial<Approval>) {
  const approval = { ...SAMPLE_APPROVAL, ...changes, id: SAMPLE_APPROVAL.id };
  return {
    'GET /api/approvals': [{ ...approval, state: 'pending' }],
    'GET /api/approvals/{id}': approval,
  };
}

function buildNightResponses(changes: Partial<Night>) {
  return {
    'GET /api/night': { ...SAMPLE_NIGHT, ...changes },
    'GET /api/approvals': [],
    'GET /api/developments': [],
  };
}

export const TONIGHT_AREA: FeatureArea = {
  contentViews: [
    {
      name: 'tonight',
      path: '/',
      expectedText: 'Needs your answer',
      commonStates: ALL_STATES,
      isMain: true,
    },
    {
      name: 'tonight-events',
      path: '/',
      steps: [scrollToText('Events')],
      expectedText: 'Night of',
    },
    {
      name: 'approval-sheet',
      path: '/',
      steps: [openApproval],
      expectedText: 'A typical frame',
      commonStates: ['offline'],
      isMain: true,
    },
    {
      name: 'autofocus-event-sheet',
      path: '/',
      steps: openEvent('Autofocus', 'Autofocus'),
      expectedText: 'Duration',
    },
    {
      name: 'plate-solve-event-sheet',
      path: '/',
      steps: openEvent('Plate solves', 'Plate solve'),
      expectedText: /^Rotation$/,
    },
    {
      name: 'info-event-sheet',
      path: '/',
      steps: openEvent('Info', 'Night ended'),
      expectedText: 'Open the run log',
    },
    {
      name: 'live-stack',
      path: '/live-stack',
      expectedText: 'Integration',
      pictureName: 'Picture of the live stack',
      commonStates: LIST_STATES,
    },
  ],
  standInViews: [
    {
      name: 'flip-event-sheet',
      path: '/',
      steps: openEvent('Flips', 'Meridian flip'),
      expectedText: 'The mount changed sides',
    },
    {
      name: 'error-event-sheet',
      path: '/',
      steps: openEvent('Errors', 'failed'),
      expectedText: 'Open the run log',
    },
    {
      name: 'flats-approval-sheet',
      path: '/',
      responses: buildApprovalResponses(buildFlatsApproval()),
      steps: [openApproval],
      expectedText: 'Median HFR',
    },
    {
      name: 'expired-approval-sheet',
      path: '/',
      responses: buildApprovalResponses({ state: 'expired' }),
      steps: [openApproval],
      expectedText: 'Already decided',
    },
    {
      name: 'tonight-paused',
      path: '/',
      responses: {
        ...buildNightResponses({ state: 'paused' }),
        ...buildApprovalResponses({
          kind: 'keepCapturing',
          question: 'Keep capturing?',
          isBlocking: true,
        }),
      },
      expectedText: 'Paused',
    },
    {
      name: 'tonight-ending',
      path: '/',
      responses: buildNightResponses({
        state: 'ending',
        endSteps: [
          { name: 'Stop capturing', state: 'done' },
          { name: 'Park the mount', state: 'running' },
          { name: 'Warm the camera', state: 'pending' },
        ],
      }),
      expectedText: 'Ending the night',
    },
    {
      name: 'tonight-ended',
      path: '/',
      responses: buildNightResponses(
        buildEndedNight({
          runId: SAMPLE_IDS.runId,
          targetId: 'M31',
          targetName: 'Andromeda Galaxy',
        }),
      ),
      expectedText: 'View image',
    },
    {
      name: 'tonight-failed',
      path: '/',
      responses: buildNightResponses(
        buildEndedNight({
          state: 'failed',
          notice: 'N.I.N.A. closed during the sequence.',
        }),
      ),
      expectedText: 'The night failed',
    },
  ],
};
