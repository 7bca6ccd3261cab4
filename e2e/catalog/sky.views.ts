import { buildUnpairedRig } from '../stand-in/dev-modules.ts';
import type { FeatureArea } from './catalog.types.ts';
import {
  ALL_STATES,
  confirmDialog,
  createCommandViews,
  LIST_STATES,
  pressButton,
  waitForFirstThumbnail,
} from './steps.ts';

const FRAMING_PATH = '/framing?objectId=M31';

export const SKY_AREA: FeatureArea = {
  contentViews: [
    {
      name: 'framing',
      path: FRAMING_PATH,
      expectedText: 'Illustration',
      pictureName: 'Your frame on the sky',
      commonStates: ALL_STATES,
      isMain: true,
    },
    {
      name: 'center-dialog',
      path: FRAMING_PATH,
      steps: [pressButton('Slew & centre')],
      expectedText: 'Slew and centre on',
    },
    {
      name: 'framing-target-sheet',
      path: '/framing',
      steps: [pressButton('Change target'), waitForFirstThumbnail],
      expectedText: 'Up now',
    },
    {
      name: 'sky-map',
      path: '/sky-map',
      expectedText: 'Follow phone',
      pictureName: 'Map of the sky',
      commonStates: LIST_STATES,
      isMain: true,
    },
  ],
  standInViews: [
    ...createCommandViews(
      {
        name: 'center',
        path: FRAMING_PATH,
        steps: [pressButton('Slew & centre'), confirmDialog],
      },
      'Mount parked',
    ),
    {
      name: 'optics-sheet',
      path: FRAMING_PATH,
      responses: { 'GET /api/rig': buildUnpairedRig() },
      steps: [pressButton('Enter your optics')],
      expectedText: 'Sensor width',
    },
  ],
};
