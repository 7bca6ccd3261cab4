import { expect, test } from 'vitest';

import { M31, runTestSequence } from '../test-simulator.ts';
import { buildTargetContainer } from './build-sequence-file.ts';
import { buildContainer, buildNode } from './file-nodes.ts';

test.each([
  ['an unknown type', buildNode('SequenceItem.Telescope.Park')],
  [
    'a bad value',
    buildNode('SequenceItem.Imaging.TakeExposure', { Gain: 1.5 }),
  ],
  [
    'a container without Strategy',
    buildContainer('Container.SequentialContainer', { Strategy: undefined }),
  ],
])('loads %s as a placeholder that fails', async (_description, node) => {
  const nina = await runTestSequence({ start: [node] });

  const [, startArea] = await nina.getResponse('/sequence/state');
  expect(startArea.Items).toEqual([{ Name: node.$type, Status: 'FAILED' }]);
});

test.each([
  ['the target through Parent', {}, M31.decDeg],
  ['declination 0 without Parent', { Parent: undefined }, 0],
])('centres on %s', async (_description, properties, expectedDecDeg) => {
  const nina = await runTestSequence({
    targets: [
      buildTargetContainer(M31, [
        buildNode('SequenceItem.Platesolving.Center', properties),
      ]),
    ],
  });

  expect(nina.getLastSlewTarget().decDeg).toBeCloseTo(expectedDecDeg, 6);
});

test.each([
  [
    { _name: 'Ha', _position: 1 },
    { Filter: 'Ha', Status: 'FINISHED' },
  ],
  [
    { _name: 'HA', _position: 1 },
    { Filter: 'R', Status: 'FINISHED' },
  ],
  [
    { _name: 'HA', _position: -1 },
    { Filter: 'Current', Status: 'SKIPPED' },
  ],
])(
  'matches the filter %o by exact name, then by position',
  async (Filter, expectedItem) => {
    const nina = await runTestSequence({
      start: [buildNode('SequenceItem.FilterWheel.SwitchFilter', { Filter })],
    });

    const [, startArea] = await nina.getResponse('/sequence/json');
    expect(startArea.Items).toMatchObject([expectedItem]);
  },
);
