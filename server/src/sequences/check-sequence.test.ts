import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { createTestAccount } from '../../test/test-account.ts';
import {
  createSequence,
  createTestObserver,
  settleCommand,
  startRun,
} from '../../test/test-capture.ts';
import { startTestServer } from '../../test/test-server.ts';

let server;
let observer;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

beforeEach(async () => {
  observer = await createTestObserver(server);
});

describe('the check before Send', () => {
  async function checkWithStatus(status) {
    const sequenceId = await createSequence(observer);
    const checks = observer.api
      .post(`/api/sequences/${sequenceId}/check`)
      .then(({ body }) => body);
    await expect.poll(() => observer.rig.receivedCommands).toHaveLength(1);
    await settleCommand(
      observer,
      observer.rig.receivedCommands[0].commandId,
      status,
    );
    return checks;
  }

  it("includes N.I.N.A.'s issues verbatim", async () => {
    const validation = { isSkipped: false, issues: ['Guider not connected'] };

    const checks = await checkWithStatus({ state: 'succeeded', validation });

    expect(checks).toContainEqual({
      subject: 'validation',
      status: 'warning',
      message: 'Guider not connected',
    });
  });

  it.each([
    [
      'is skipped',
      { state: 'succeeded', validation: { isSkipped: true, issues: [] } },
    ],
    ['times out', { state: 'unknown' }],
  ])(
    'offers no issue to ignore when the validation %s',
    async (_outcome, status) => {
      const checks = await checkWithStatus(status);

      expect(checks.at(-1)).toMatchObject({
        subject: 'rig',
        status: 'warning',
      });
      expect(checks.map(({ subject }) => subject)).not.toContain('validation');
    },
  );

  it('blocks while another sequence runs', async () => {
    await startRun(observer);

    const response = await observer.api.post(
      `/api/sequences/${await createSequence(observer)}/check`,
    );

    expect(response.body[0]).toMatchObject({
      subject: 'rig',
      status: 'blocked',
    });
  });

  it('blocks without a rig', async () => {
    const account = await createTestAccount(server);

    const response = await account.api.post(
      `/api/sequences/${await createSequence(account)}/check`,
    );

    expect(response.body).toMatchObject([
      { subject: 'rig', status: 'blocked' },
    ]);
  });
});
