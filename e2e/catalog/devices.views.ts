import {
  buildCamera,
  buildDevices,
  buildDisconnectedDevice,
  buildGuider,
  buildMount,
} from '../stand-in/dev-modules.ts';
import type { FeatureArea } from './catalog.types.ts';
import {
  ALL_STATES,
  confirmDialog,
  createCommandViews,
  fillField,
  pressButton,
  waitForFirstThumbnail,
} from './steps.ts';

const SLEW_DIALOG_STEPS = [
  pressButton('Slew to target'),
  fillField('Search the catalogue', 'M31'),
  pressButton(/^Andromeda Galaxy/),
];
const FOCUSER_DIALOG_STEPS = [pressButton('+100'), pressButton('Move')];

export const DEVICES_AREA: FeatureArea = {
  contentViews: [
    {
      name: 'mount',
      path: '/devices/mount',
      expectedText: 'Pier side',
      commonStates: ALL_STATES,
      isMain: true,
    },
    {
      name: 'slew-target-sheet',
      path: '/devices/mount',
      steps: [pressButton('Slew to target'), waitForFirstThumbnail],
      expectedText: 'Up now',
    },
    {
      name: 'slew-dialog',
      path: '/devices/mount',
      steps: SLEW_DIALOG_STEPS,
      expectedText: 'Slew to Andromeda Galaxy?',
    },
    {
      name: 'tracking-dialog',
      path: '/devices/mount',
      steps: [pressButton('Tracking', 'switch')],
      expectedText: 'the mount’s tracking?',
    },
    {
      name: 'flip-dialog',
      path: '/devices/mount',
      steps: [pressButton('Meridian flip')],
      expectedText: 'Flip the mount now?',
    },
    {
      name: 'park-dialog',
      path: '/devices/mount',
      steps: [pressButton('Park')],
      expectedText: 'Park the mount?',
    },
    {
      name: 'disconnect-dialog',
      path: '/devices/mount',
      steps: [pressButton('Disconnect')],
      expectedText: 'Disconnect the mount?',
    },
    {
      name: 'camera',
      path: '/devices/camera',
      expectedText: 'New set point',
      commonStates: ['rig-unreachable'],
    },
    {
      name: 'warm-camera-dialog',
      path: '/devices/camera',
      steps: [pressButton('Warm up')],
      expectedText: 'Warm the camera?',
    },
    {
      name: 'focuser',
      path: '/devices/focuser',
      expectedText: 'Run autofocus',
    },
    {
      name: 'autofocus-dialog',
      path: '/devices/focuser',
      steps: [pressButton('Run autofocus')],
      expectedText: 'Run autofocus?',
    },
    {
      name: 'move-focuser-dialog',
      path: '/devices/focuser',
      steps: FOCUSER_DIALOG_STEPS,
      expectedText: 'Move the focuser to',
    },
    {
      name: 'filter-wheel',
      path: '/devices/filterwheel',
      expectedText: 'Current filter',
    },
    {
      name: 'change-filter-dialog',
      path: '/devices/filterwheel',
      steps: [pressButton('Change to R')],
      expectedText: 'Change the filter to R?',
    },
    { name: 'guider', path: '/devices/guider', expectedText: 'Total RMS' },
    {
      name: 'stop-guiding-dialog',
      path: '/devices/guider',
      steps: [pressButton('Stop guiding')],
      expectedText: 'Stop guiding?',
    },
    {
      name: 'rotator',
      path: '/devices/rotator',
      expectedText: 'Mechanical angle',
    },
    {
      name: 'rotate-dialog',
      path: '/devices/rotator',
      steps: [pressButton('Rotate')],
      expectedText: 'Rotate the camera to',
    },
    {
      name: 'flat-panel',
      path: '/devices/flatpanel',
      expectedText: 'New brightness',
    },
    {
      name: 'cover-dialog',
      path: '/devices/flatpanel',
      steps: [pressButton(/^(Open|Close) cover/)],
      expectedText: 'the cover?',
    },
  ],
  standInViews: [
    ...createCommandViews(
      {
        name: 'slew',
        path: '/devices/mount',
        steps: [...SLEW_DIALOG_STEPS, confirmDialog],
      },
      'Mount parked',
    ),
    ...createCommandViews(
      {
        name: 'cool-camera',
        path: '/devices/camera',
        steps: [pressButton('Cool')],
      },
      'Camera has no temperature control',
    ),
    {
      name: 'unpark-dialog',
      path: '/devices/mount',
      responses: {
        'GET /api/devices': buildDevices(
          buildMount({ parked: true, tracking: false }),
        ),
      },
      steps: [pressButton('Unpark')],
      expectedText: 'Unpark the mount?',
    },
    {
      name: 'start-guiding-dialog',
      path: '/devices/guider',
      responses: {
        'GET /api/devices': buildDevices(
          buildGuider({ state: 'stopped', steps: [] }),
        ),
      },
      steps: [pressButton('Start guiding')],
      expectedText: 'Start guiding?',
    },
    {
      name: 'camera-disconnected',
      path: '/devices/camera',
      responses: {
        'GET /api/devices': buildDevices(
          buildDisconnectedDevice(buildCamera()),
        ),
      },
      expectedText: 'Connect the camera',
    },
  ],
};
