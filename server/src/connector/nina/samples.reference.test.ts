import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import { buildPlan } from '../../../test/test-connector.ts';
import { getSequenceActivity } from '../capture/sequence-activity.ts';
import { getDeviceReadings } from './device-readings.ts';
import {
  autofocusReportSchema,
  equipmentSchema,
  guideGraphSchema,
} from './equipment.schemas.ts';
import {
  historyEventSchema,
  imageEntrySchema,
  socketEventSchema,
} from './history.schemas.ts';
import { parseNinaResponse } from './nina-client.ts';
import { sequenceTreeSchema } from './sequence.schemas.ts';
import { generatePlanSequence } from './sequence-file/generate-sequence.ts';

const SAMPLES_DIRECTORY = join(
  process.env.REFERENCE_DATA_DIRECTORY,
  'nina-samples',
);

const SCHEMAS = {
  'equipment-info-imaging.json': equipmentSchema,
  'equipment-info-partly-disconnected.json': equipmentSchema,
  'error-sequence-not-initialized.json': sequenceTreeSchema,
  'event-history.json': z.array(historyEventSchema),
  'guider-graph.json': guideGraphSchema,
  'image-history.json': z.array(imageEntrySchema),
  'last-af.json': autofocusReportSchema,
  'sequence-json.json': sequenceTreeSchema,
  'sequence-state.json': sequenceTreeSchema,
  'socket-image-save.json': socketEventSchema,
};
const SEQUENCE_FILE_NAME = 'sequence-file-night.json';

function readSample(fileName) {
  return readFileSync(join(SAMPLES_DIRECTORY, fileName));
}

function parseSample(fileName) {
  return parseNinaResponse(
    fileName,
    { status: 200, body: readSample(fileName) },
    SCHEMAS[fileName],
  );
}

function getStatuses(fileName) {
  const readings = getDeviceReadings(parseSample(fileName), {
    now: new Date('2026-09-05T06:43:30Z'),
    isFlipping: false,
    deviceNames: { mount: '', focuser: '' },
    autofocus: {
      autofocusing: false,
      autofocusPoints: [],
      autofocusResult: null,
    },
    guideGraph: parseSample('guider-graph.json'),
  });
  return Object.fromEntries(readings.map(({ kind, status }) => [kind, status]));
}

function listKeysByType(text) {
  const keysByType = new Map();
  JSON.parse(text, (_key, value) => {
    // N.I.N.A. rebuilds the exposure statistics, and takes a filter's settings from the profile.
    if (value?.$type && !value.$type.includes('FilterInfo')) {
      keysByType.set(
        value.$type,
        Object.keys(value)
          .filter((key) => !key.startsWith('ExposureInfoList'))
          .sort(),
      );
    }
    return value;
  });
  return keysByType;
}

describe('responses of a real N.I.N.A.', () => {
  it('has a schema for every sample', () => {
    const fileNames = readdirSync(SAMPLES_DIRECTORY).filter((name) =>
      name.endsWith('.json'),
    );

    expect(fileNames.sort()).toEqual(
      [...Object.keys(SCHEMAS), SEQUENCE_FILE_NAME].sort(),
    );
  });

  it('reads the devices of an imaging rig', () => {
    const statuses = getStatuses('equipment-info-imaging.json');

    expect(statuses).toMatchObject({
      camera: {
        temperatureC: -5,
        setPointC: -5,
        exposureRemainingSec: expect.closeTo(512, 0),
      },
      mount: {
        decDeg: expect.closeTo(56.56, 1),
        pierSide: 'west',
        timeToFlipSec: 5321,
      },
      guider: { state: 'guiding', rmsTotalArcsec: 0.41 },
      weather: { cloudCoverPercent: null, humidityPercent: 67 },
    });
    expect(statuses.guider.steps[0]).toEqual({
      raArcsec: 0.35,
      decArcsec: -0.05,
      dither: false,
    });
  });

  it('discards the values of disconnected devices', () => {
    expect(
      getStatuses('equipment-info-partly-disconnected.json'),
    ).toMatchObject({
      mount: null,
      focuser: null,
      flatpanel: { cover: 'closed', maxBrightness: 4096 },
      safetymonitor: { safe: false },
    });
  });

  it('reads a refusal', () => {
    expect(() => parseSample('error-sequence-not-initialized.json')).toThrow(
      'Sequence is not initialized',
    );
  });

  it('reads the event history', () => {
    expect(parseSample('event-history.json')).toContainEqual(
      expect.objectContaining({
        Event: 'AUTOFOCUS-POINT-ADDED',
        Position: 2440,
      }),
    );
  });

  it('reads the image history', () => {
    expect(parseSample('image-history.json')[0]).toMatchObject({
      Filename: 'frame_0000.fits',
      Stars: 4847,
      Temperature: 0,
    });
  });

  it('reads an image-saved event', () => {
    expect(
      parseSample('socket-image-save.json').ImageStatistics.ImageType,
    ).toBe('DARK');
  });

  it('reads an autofocus report', () => {
    expect(parseSample('last-af.json')).toMatchObject({
      CalculatedFocusPoint: { Position: 2340 },
      MeasurePoints: { length: 9 },
    });
  });

  it.each(['sequence-json.json', 'sequence-state.json'])(
    'finds the running wait in %s',
    (fileName) => {
      expect(getSequenceActivity(parseSample(fileName), null)).toMatchObject({
        activity: 'Wait if Sun Altitude',
      });
    },
  );

  it('recognizes a wait by the keys of its node', () => {
    expect(
      getSequenceActivity(parseSample('sequence-json.json'), null).isWaiting,
    ).toBe(true);
  });

  it('generates nodes with the same keys as a sequence file that N.I.N.A. wrote', () => {
    const expectedKeys = listKeysByType(
      readSample(SEQUENCE_FILE_NAME).toString(),
    );
    const equipment = {
      ...parseSample('equipment-info-imaging.json'),
      rotator: null,
    };
    const setup = {
      equipment,
      site: null,
      hasCustomHorizon: false,
      now: new Date(0),
      utcOffsetMinutes: 0,
    };

    const generatedKeys = listKeysByType(
      generatePlanSequence(buildPlan({ autofocus: true }), setup),
    );

    const sharedTypes = [...generatedKeys.keys()].filter((type) =>
      expectedKeys.has(type),
    );
    expect(sharedTypes.length).toBeGreaterThan(20);
    expect(sharedTypes.map((type) => [type, generatedKeys.get(type)])).toEqual(
      sharedTypes.map((type) => [type, expectedKeys.get(type)]),
    );
  });
});
