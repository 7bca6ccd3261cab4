import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from 'vitest';

import { DEFAULT_DEVICES } from '../default-settings.ts';
import { startTestSimulator } from '../test-simulator.ts';

function listFailedNames(nodes) {
  return nodes.flatMap((node) =>
    node.Status === 'FAILED' ? [node.Name] : listFailedNames(node.Items ?? []),
  );
}

test('runs a sequence file that N.I.N.A. wrote', async () => {
  const text = await readFile(
    path.join(
      process.env.REFERENCE_DATA_DIRECTORY,
      'nina-samples',
      'sequence-file-night.json',
    ),
    'utf8',
  );
  const filters = ['Red', 'Green', 'Blue'];
  const nina = await startTestSimulator({
    equipment: {
      devices: [...DEFAULT_DEVICES, 'dome'],
      filters,
      startsParked: true,
    },
  });

  await nina.postAndStart(text);
  await nina.waitForSequenceEnd();

  const history = await nina.getResponse('/image-history?all=true');
  expect(
    history.map(({ ImageType, Filter }) => `${ImageType} ${Filter}`),
  ).toEqual([
    ...Array(4)
      .fill(filters)
      .flat()
      .map((filter) => `LIGHT ${filter}`),
    ...filters.flatMap((filter) => Array(10).fill(`FLAT ${filter}`)),
  ]);
  expect(history[0].TargetName).toBe('M 81');
  expect(nina.getLastSlewTarget()).toMatchObject({
    raHours: expect.closeTo(9.9259, 4),
    decDeg: expect.closeTo(69.0653, 4),
  });
  expect(listFailedNames(await nina.getResponse('/sequence/json'))).toEqual([
    expect.stringContaining('StartLivestacking'),
    expect.stringContaining('StopLivestacking'),
  ]);
  expect(await nina.listEventNames()).toEqual(
    expect.arrayContaining([
      'GUIDER-DITHER',
      'MOUNT-PARKED',
      'MOUNT-DISCONNECTED',
    ]),
  );
});
