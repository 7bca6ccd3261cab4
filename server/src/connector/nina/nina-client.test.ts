import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import { startTestSimulator } from '../../../dev/simulator/test-simulator.ts';
import { createNinaClient } from '../../../test/test-connector.ts';
import { NinaProtocolError } from './nina-errors.ts';
import {
  fetchProfile,
  fetchSequenceState,
  fetchSequenceTree,
} from './nina-queries.ts';

describe('NinaClient', () => {
  it('trap 1: turns an HTML error page into a one-line error', async () => {
    const client = createNinaClient(await startTestSimulator());

    await expect(
      client.requestJson('/no-such-route', z.unknown()),
    ).rejects.toThrow(
      'N.I.N.A. did not understand the request /no-such-route (HTTP 404).',
    );
  });

  it('rejects an empty body', async () => {
    const simulator = await startTestSimulator();
    simulator.setFaults({ failsSequenceState: true });

    await expect(
      fetchSequenceState(createNinaClient(simulator)),
    ).rejects.toThrow(NinaProtocolError);
  });

  it('has no sequence while the sequencer initializes', async () => {
    const simulator = await startTestSimulator();
    simulator.setFaults({ isSequencerInitializing: true });

    expect(await fetchSequenceTree(createNinaClient(simulator))).toBeNull();
  });

  it('keeps only the parts of the profile that it needs', async () => {
    const profile = await fetchProfile(
      createNinaClient(await startTestSimulator()),
    );

    expect(Object.keys(profile)).toEqual([
      'AstrometrySettings',
      'TelescopeSettings',
      'FilterWheelSettings',
      'ImageFileSettings',
    ]);
  });
});
