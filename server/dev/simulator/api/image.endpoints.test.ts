import { readFile } from 'node:fs/promises';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import { startTestSimulator } from '../test-simulator.ts';

test.each([
  ['/image-history', 400, 'Index out of range'],
  ['/image/thumbnail/0', 400, 'No thumbnails available'],
  ['/image/0', 500, 'No images available'],
])(
  'answers %s with %i %s before the first frame',
  async (apiPath, expectedStatusCode, expectedError) => {
    const nina = await startTestSimulator();

    expect(await nina.getEnvelope(apiPath)).toMatchObject({
      StatusCode: expectedStatusCode,
      Error: expectedError,
    });
  },
);

test('sends statistics in the live event but not in the event history', async () => {
  const nina = await startTestSimulator();
  const { responses } = await nina.openSocket('/v2/socket');

  await nina.takeFrame({ imageType: 'FLAT' });

  const [entry] = await nina.getResponse('/image-history?index=0');
  expect(entry).toMatchObject({
    ImageType: 'FLAT',
    Stars: -1,
    HFR: 0,
    HFRStDev: 'NaN',
    RmsText: 'Tot: 0.00 (0.00")',
  });
  await expect
    .poll(() => responses)
    .toContainEqual({ Event: 'IMAGE-SAVE', ImageStatistics: entry });
  expect(await nina.getResponse('/event-history')).toEqual([
    { Event: 'IMAGE-SAVE', Time: expect.any(String) },
  ]);
});

test('writes the guiding RMS in the UI language', async () => {
  const nina = await startTestSimulator({ locale: 'de' });
  await nina.getResponse('/equipment/guider/start');

  await nina.takeFrame();

  expect(await nina.getResponse('/image-history')).toMatchObject([
    { RmsText: expect.stringMatching(/^Ges: 0,[23]\d \(0,[56]\d"\)$/) },
  ]);
});

test.each([
  ['/image/thumbnail/0', { format: 'jpeg', width: 256 }],
  [
    '/image/0?stream=true&resize=true&size=80x999&quality=85',
    { format: 'jpeg', width: 80, height: 30 },
  ],
  [
    '/image/0?stream=true&resize=true&size=1600x1200',
    { format: 'png', width: 320 },
  ],
])('renders %s as %o', async (apiPath, expectedMetadata) => {
  const nina = await startTestSimulator({ equipment: { sensorWidthPx: 320 } });
  await nina.takeFrame();

  const response = await nina.fetchApi(apiPath);

  expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject(
    expectedMetadata,
  );
});

test('returns base64 FITS whatever the value of raw_fits', async () => {
  const nina = await startTestSimulator();
  const frame = await nina.takeFrame({ imageType: 'BIAS' });

  const response = await nina.getResponse(
    '/image/0?raw_fits=false&stream=true',
  );

  expect(response).toBe(await readFile(frame.path, 'base64'));
});
