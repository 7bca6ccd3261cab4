import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import { startTestSimulator } from '../../../dev/simulator/test-simulator.ts';
import { createNinaClient } from '../../../test/test-connector.ts';
import { fetchProfile, fetchSequenceTree } from './nina-queries.ts';

describe('NinaClient', () => {
  it('turns an HTML error page into a one-line error', async () => {
    const client = createNinaClient(await startTestSimulator());

    await expect(
      client.requestJson('/no-such-route', z.unknown()),
    ).rejects.toThrow(
      'N.I.N.A. did not understand the request /no-such-route (HTTP 404).',
    );
  });

  it('has no sequence while the sequencer initializes', async () => {
    const simulator = await startTestSimulator();
    simulator.setFaults({ isSequencerInitializing: true });

    expect(await fetchSequenceTree(createNinaClient(simulator))).toBeNull();
  });

  it('discards the API keys in the profile', async () => {
    const simulator = await startTestSimulator();

    const profile = await fetchProfile(createNinaClient(simulator));

    expect(
      JSON.stringify(await simulator.getResponse('/profile/show?active=true')),
    ).toMatch(/APIKey/i);
    expect(JSON.stringify(profile)).not.toMatch(/APIKey/i);
  });
});
