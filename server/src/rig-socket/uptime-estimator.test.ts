import { expect, it } from 'vitest';

import { createUptimeEstimator } from './uptime-estimator.ts';

it("advances the connector's uptime with the server's clock", () => {
  let monotonicMs = 500;
  const estimator = createUptimeEstimator(() => monotonicMs);
  estimator.addSample(90_000);

  monotonicMs += 3000;

  expect(estimator.estimateUptimeMs()).toBe(93_000);
});

it('ignores a heartbeat that was delayed on a slow link', () => {
  let monotonicMs = 0;
  const estimator = createUptimeEstimator(() => monotonicMs);
  estimator.addSample(90_000);

  monotonicMs += 25_000;
  estimator.addSample(100_000);

  expect(estimator.estimateUptimeMs()).toBe(115_000);
});
