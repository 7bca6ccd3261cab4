import { expect, it } from 'vitest';

import { READY_SEQUENCE } from '../../test/test-capture.ts';
import { checkSendConditions } from './send-checks.ts';

const DEVICES = [
  { kind: 'camera', status: { canCool: true } },
  { kind: 'mount' },
  { kind: 'guider' },
];

function addDevice(kind, status) {
  return {
    connectedDevices: [...DEVICES, { kind, status }],
  };
}

function addCalibration(header) {
  return {
    calibrationFrames: [
      { header: { filter: null, exposureSec: 120, gain: 100, ...header } },
    ],
  };
}

it.each([
  ['passed', 'Camera, mount and guider are connected', {}],
  [
    'blocked',
    'Camera is not connected',
    { connectedDevices: [{ kind: 'mount' }] },
  ],
  [
    'warning',
    'Camera and mount are not connected',
    {
      connectedDevices: [],
      sequence: { origin: 'nina', targets: [], options: null },
    },
  ],
  [
    'passed',
    'The filter wheel has L',
    addDevice('filterwheel', { filters: [{ name: 'l' }] }),
  ],
  [
    'blocked',
    'The filter wheel lacks L',
    addDevice('filterwheel', { filters: [{ name: 'Ha' }] }),
  ],
  ['warning', 'No filter wheel is connected', {}],
  ['warning', 'does not open or close your dome', addDevice('dome', {})],
  [
    'warning',
    'reports unsafe conditions',
    addDevice('safetymonitor', { safe: false }),
  ],
  ['passed', '50.0 GB free on the server', {}],
  ['warning', '0.5 GB needed, 0.3 GB free', { availableBytes: 0.3e9 }],
  ['passed', 'Matching darks found', addCalibration({ frameType: 'dark' })],
  [
    'warning',
    'No matching darks (gain 200 instead of 100)',
    addCalibration({ frameType: 'dark', gain: 200 }),
  ],
  [
    'passed',
    'Matching flats found',
    addCalibration({ frameType: 'flat', filter: 'L' }),
  ],
  ['warning', 'No flats yet. You can add them in the morning.', {}],
])('reports as %s: %s', (status, message, conditions) => {
  const checks = checkSendConditions({
    sequence: { ...READY_SEQUENCE, origin: 'app' },
    connectedDevices: DEVICES,
    profile: { optics: { sensorWidthPx: 6248, sensorHeightPx: 4176 } },
    calibrationFrames: [],
    availableBytes: 50e9,
    ...conditions,
  });

  expect(checks).toContainEqual(
    expect.objectContaining({
      status,
      message: expect.stringContaining(message),
    }),
  );
});
