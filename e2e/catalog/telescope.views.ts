import {
  buildAdjustingAlignment,
  buildCloudyFrame,
  buildPolarAlignment,
  buildRig,
  buildRigProfile,
} from '../stand-in/dev-modules.ts';
import {
  SAMPLE_FRAME_PICTURE,
  SAMPLE_IDS,
} from '../stand-in/sample-account.ts';
import type { FeatureArea } from './catalog.types.ts';
import {
  ALL_STATES,
  confirmDialog,
  createCommandViews,
  LIST_STATES,
  pressButton,
  RECORD_STATES,
  scrollToText,
} from './steps.ts';

const MEASURING_RESPONSES = {
  'GET /api/mount/polar-alignment': buildPolarAlignment({
    state: 'measuring',
    measuredPointCount: 1,
  }),
};
const ADJUSTING_RESPONSES = {
  'GET /api/mount/polar-alignment': buildAdjustingAlignment(),
};

export const TELESCOPE_AREA: FeatureArea = {
  contentViews: [
    {
      name: 'telescope',
      path: '/telescope',
      expectedText: 'Exposure',
      pictureName: 'Latest frame',
      commonStates: ALL_STATES,
      isMain: true,
    },
    {
      name: 'telescope-devices',
      path: '/telescope',
      steps: [scrollToText('Devices')],
      expectedText: 'Focuser',
    },
    {
      name: 'stop-sequence-dialog',
      path: '/telescope',
      steps: [pressButton('Stop sequence')],
      expectedText: 'Stop the sequence',
    },
    {
      name: 'end-night-dialog',
      path: '/telescope',
      steps: [pressButton('End night')],
      expectedText: 'End the night',
      isMain: true,
    },
    {
      name: 'frames',
      path: '/frames',
      expectedText: 'Focus position',
      commonStates: LIST_STATES,
      isMain: true,
    },
    {
      name: 'frames-list',
      path: '/frames',
      steps: [scrollToText('Drag to inspect')],
      expectedText: /^Frame \d+ · /,
    },
    {
      name: 'nights-sheet',
      path: '/frames',
      steps: [pressButton(/^Night of/)],
      expectedText: /\d+ frames$/,
    },
    {
      name: 'frame',
      path: '/frames/{frameId}',
      expectedText: 'Taken',
      pictureName: /^Picture of frame/,
      commonStates: RECORD_STATES,
      isMain: true,
    },
    {
      name: 'polar-alignment',
      path: '/polar-alignment',
      expectedText: 'Three-point alignment',
      commonStates: ALL_STATES,
    },
    {
      name: 'start-alignment-dialog',
      path: '/polar-alignment',
      steps: [pressButton('Start alignment')],
      expectedText: 'Start polar alignment?',
    },
  ],
  standInViews: [
    ...createCommandViews(
      {
        name: 'end-night',
        path: '/telescope',
        steps: [pressButton('End night'), confirmDialog],
      },
      'Mount not connected',
    ),
    {
      name: 'frame-rejected',
      path: '/frames/{frameId}',
      responses: {
        'GET /api/frames/{id}': buildCloudyFrame({
          id: SAMPLE_IDS.frameId,
          ...SAMPLE_FRAME_PICTURE,
        }),
      },
      expectedText: 'Not in the stack',
    },
    {
      name: 'polar-alignment-measuring',
      path: '/polar-alignment',
      responses: MEASURING_RESPONSES,
      expectedText: 'Point 2 of 3',
    },
    {
      name: 'stop-alignment-dialog',
      path: '/polar-alignment',
      responses: MEASURING_RESPONSES,
      steps: [pressButton('Stop')],
      expectedText: 'Stop polar alignment?',
    },
    {
      name: 'polar-alignment-adjusting',
      path: '/polar-alignment',
      responses: ADJUSTING_RESPONSES,
      expectedText: 'Total error',
    },
    {
      name: 'finish-alignment-dialog',
      path: '/polar-alignment',
      responses: ADJUSTING_RESPONSES,
      steps: [pressButton('Finish')],
      expectedText: 'Finish polar alignment?',
    },
    {
      name: 'polar-alignment-no-plugin',
      path: '/polar-alignment',
      responses: {
        'GET /api/rig': buildRig({
          profile: buildRigProfile({ hasPolarAlignmentPlugin: false }),
        }),
      },
      expectedText: 'N.I.N.A. needs a plugin',
    },
  ],
};
