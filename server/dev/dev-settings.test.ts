import path from 'node:path';

import { expect, it } from 'vitest';

import { parseDevSettings } from './dev-settings.ts';

const INIT_CWD = import.meta.dirname;

it('defaults to the full scenario, also when DEV_SCENARIO is empty', () => {
  expect(parseDevSettings({ DEV_SCENARIO: '' })).toMatchObject({
    scenario: 'full',
    framesDirectory: null,
  });
});

it('resolves input directories from where npm was run', () => {
  const settings = parseDevSettings({
    INIT_CWD,
    SIMULATOR_FRAMES_DIRECTORY: 'frames',
    SKY_IMAGE_DIRECTORY: 'scenario',
  });

  expect(settings.framesDirectory).toBe(path.join(INIT_CWD, 'frames'));
  expect(settings.server.skyImageDirectory).toBe(
    path.join(INIT_CWD, 'scenario'),
  );
});

it('selects the idle scenario for a replay', () => {
  expect(
    parseDevSettings({ INIT_CWD, SIMULATOR_FRAMES_DIRECTORY: 'frames' })
      .scenario,
  ).toBe('idle');
});

it('lists every invalid setting', () => {
  expect(() =>
    parseDevSettings({
      INIT_CWD,
      DEV_SCENARIO: 'busy',
      SIMULATOR_FRAMES_DIRECTORY: 'missing',
    }),
  ).toThrow(/DEV_SCENARIO.*missing is not a directory/s);
});
