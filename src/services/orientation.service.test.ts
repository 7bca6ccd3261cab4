import { DeviceMotion } from 'expo-sensors';
import { Dimensions, Platform } from 'react-native';

import { computeScreenBasis } from '@/astronomy/sky-map/attitude';

import { nativeOrientation } from './orientation.service';

jest.mock('expo-sensors', () => ({
  DeviceMotion: {
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    setUpdateInterval: jest.fn(),
  },
}));

const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };

const getDirectionName = ({ x, y, z }, sign) =>
  Object.entries({
    east: x,
    west: -x,
    north: y,
    south: -y,
    up: z,
    down: -z,
  }).find(([, component]) => sign * component > 0.9999)?.[0];

const buildEvent = (anglesDeg, orientation = 0) => {
  const [alpha, beta, gamma] = anglesDeg.map(
    (angleDeg) => (angleDeg * Math.PI) / 180,
  );
  return { rotation: { alpha, beta, gamma }, orientation };
};

/** For each reported attitude, the direction of the view and of the screen's top edge. */
const replayEvents = (platform, screenSize, events) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Dimensions, 'get').mockReturnValue(screenSize);
  const listener = jest.fn();
  nativeOrientation.watchAttitude(listener);
  events.forEach(DeviceMotion.addListener.mock.lastCall[0]);
  return listener.mock.calls.map(([attitude]) => {
    const { yAxis, zAxis } = computeScreenBasis(attitude);
    return {
      view: getDirectionName(zAxis, -1),
      top: getDirectionName(yAxis, 1),
    };
  });
};

afterEach(() => jest.restoreAllMocks());

// Alpha is 0 with the phone's top to the north on Android, and with its right edge to the north on iOS.
const PORTRAIT_CASES = [
  {
    attitude: 'flat, top to the north',
    android: [0, 0, 0],
    ios: [-90, 0, 0],
    view: 'down',
    top: 'north',
  },
  {
    attitude: 'flat, top to the west',
    android: [90, 0, 0],
    ios: [0, 0, 0],
    view: 'down',
    top: 'west',
  },
  {
    attitude: 'upright, facing north',
    android: [0, 90, 0],
    ios: [-90, 90, 0],
    view: 'north',
    top: 'up',
  },
  {
    attitude: 'upright, facing east',
    android: [-90, 90, 0],
    ios: [180, 90, 0],
    view: 'east',
    top: 'up',
  },
  {
    attitude: 'overhead, raised from facing north',
    android: [180, 0, 180],
    ios: [90, 0, 180],
    view: 'up',
    top: 'south',
  },
];

const LANDSCAPE_CASES = [
  {
    turn: 'anticlockwise',
    android: buildEvent([90, 0, -90], 90),
    ios: buildEvent([0, 0, -90], -90),
  },
  {
    turn: 'clockwise',
    android: buildEvent([-90, 0, 90], -90),
    ios: buildEvent([180, 0, 90], 90),
  },
];

describe.each(['ios', 'android'])(
  'with the sensor conventions of %s',
  (platform) => {
    it.each(PORTRAIT_CASES)(
      'a phone $attitude looks $view',
      ({ view, top, ...angles }) => {
        expect(
          replayEvents(platform, PORTRAIT, [buildEvent(angles[platform])]),
        ).toEqual([{ view, top }]);
      },
    );

    it.each(LANDSCAPE_CASES)(
      'a phone turned $turn into landscape keeps the sky upright',
      (events) => {
        expect(replayEvents(platform, LANDSCAPE, [events[platform]])).toEqual([
          { view: 'north', top: 'up' },
        ]);
      },
    );
  },
);

describe('nativeOrientation', () => {
  it('keeps the landscape rotation on iOS when the phone is raised overhead', () => {
    const views = replayEvents('ios', LANDSCAPE, [
      buildEvent([180, 0, 90], 90),
      buildEvent([180, 0, 180], 0),
    ]);

    expect(views.at(-1)).toEqual({ view: 'up', top: 'south' });
  });

  it('ignores how the device is held under the rotation lock of iOS', () => {
    expect(
      replayEvents('ios', PORTRAIT, [buildEvent([0, 0, -90], -90)]),
    ).toEqual([{ view: 'north', top: 'west' }]);
  });

  it('skips an event without a rotation', () => {
    expect(replayEvents('android', PORTRAIT, [{ orientation: 0 }])).toEqual([]);
  });

  it('stops the sensors', () => {
    const stopWatching = nativeOrientation.watchAttitude(jest.fn());

    stopWatching();

    expect(
      DeviceMotion.addListener.mock.results[0].value.remove,
    ).toHaveBeenCalled();
  });
});
