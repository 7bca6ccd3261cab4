import {
  buildDevelopment,
  buildFailedRun,
  buildRefusedRun,
  FIXTURE_RUN_ID,
} from '../stand-in/dev-modules.ts';
import { SAMPLE_IDS } from '../stand-in/sample-account.ts';
import type { FeatureArea } from './catalog.types.ts';
import {
  LIST_STATES,
  pressButton,
  RECORD_STATES,
  scrollToText,
} from './steps.ts';

const IMAGE_PATH = '/images/{imageId}';
const RUN_PATH = '/runs/{runId}';

const { imageId, runId, sequenceId } = SAMPLE_IDS;

export const GALLERY_AREA: FeatureArea = {
  contentViews: [
    {
      name: 'gallery',
      path: '/gallery',
      expectedText: 'of light',
      commonStates: LIST_STATES,
      isMain: true,
    },
    {
      name: 'runs',
      path: '/gallery',
      steps: [pressButton('Runs', 'tab')],
      expectedText: 'Capture',
      commonStates: LIST_STATES,
    },
    {
      name: 'image',
      path: IMAGE_PATH,
      expectedText: 'Develop level',
      pictureName: /^Picture of/,
      commonStates: RECORD_STATES,
      isMain: true,
    },
    {
      name: 'image-downloads',
      path: IMAGE_PATH,
      steps: [scrollToText('Downloads')],
      expectedText: '16-bit TIFF',
    },
    {
      name: 'develop-again-sheet',
      path: IMAGE_PATH,
      steps: [pressButton('Develop again')],
      expectedText: 'was developed at',
    },
    {
      name: 'delete-image-dialog',
      path: IMAGE_PATH,
      steps: [pressButton('Delete image')],
      expectedText: 'Delete the image of',
    },
    {
      name: 'run',
      path: RUN_PATH,
      expectedText: 'Median HFR',
      commonStates: RECORD_STATES,
      isMain: true,
    },
  ],
  standInViews: [
    {
      name: 'image-developing',
      path: IMAGE_PATH,
      responses: {
        'GET /api/developments': [
          buildDevelopment({ imageId, runId, targetName: 'Andromeda Galaxy' }),
        ],
      },
      expectedText: 'Removing gradient',
    },
    {
      name: 'run-capturing',
      path: `/runs/${FIXTURE_RUN_ID}`,
      expectedText: 'Waiting',
    },
    {
      name: 'run-failed',
      path: RUN_PATH,
      responses: { 'GET /api/runs/{id}': buildFailedRun({ id: runId }) },
      expectedText: 'disk is full',
    },
    {
      name: 'run-refused',
      path: RUN_PATH,
      responses: {
        'GET /api/runs/{id}': buildRefusedRun({
          id: runId,
          sequenceId,
          integrationSec: 0,
          medianHfr: null,
        }),
      },
      expectedText: 'Camera not connected',
    },
  ],
};
