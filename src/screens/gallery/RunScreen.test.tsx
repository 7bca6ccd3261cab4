import { buildImage } from '@dev/fixtures/images';
import {
  buildCapturingRun,
  buildFailedRun,
  buildRefusedRun,
  buildRun,
  DISK_FULL_MESSAGE,
} from '@dev/fixtures/runs';
import { buildSequence } from '@dev/fixtures/sequences';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';
import { screen } from '@testing-library/react-native';

import type { Run } from '@/api/types.gen';

const DEVELOP_ROUTE = 'POST /api/runs/{id}/develop';

const renderRun = (run: Run, responses = {}) =>
  renderApp(`/runs/${run.id}`, {
    responses: {
      'GET /api/runs/{id}': run,
      [DEVELOP_ROUTE]: run,
      ...responses,
    },
  });

it('gives each step its status, duration and message', async () => {
  await renderRun(buildFailedRun());

  for (const label of [
    'Send to N.I.N.A.: Done · 2 s',
    'Capture: Done · 3 h 14 min · 38 frames · 1 flip',
    `Develop: Failed · 3 s · ${DISK_FULL_MESSAGE}`,
    'Publish: Skipped',
  ]) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
});

it('counts a running step up to the present', async () => {
  await renderRun(buildCapturingRun());

  expect(
    screen.getByLabelText(/^Capture: In progress · 3 h 21 min/),
  ).toBeVisible();
});

it('follows the run as it changes', async () => {
  const run = buildCapturingRun();
  const { api } = await renderRun(run);

  api.emitEvent({ type: 'run', record: buildRun({ id: run.id }) });
  await advanceTime();

  expect(screen.getByLabelText(/^Publish: Done/)).toBeVisible();
});

it('retries a failed processing step', async () => {
  const { api } = await renderRun(buildFailedRun());

  await pressButton('Develop again');

  expect(api.listRequests(DEVELOP_ROUTE)).toHaveLength(1);
});

it('offers to send the sequence again after the rig refused it', async () => {
  const sequence = buildSequence();
  await renderRun(buildRefusedRun({ sequenceId: sequence.id }), {
    'GET /api/sequences': [sequence],
  });

  await pressButton('Send again');

  expect(
    screen.getByRole('heading', { name: `Send ${sequence.name}` }),
  ).toBeVisible();
});

it('shows why a retry was refused', async () => {
  const { api } = await renderRun(buildFailedRun());
  api.failRoute(DEVELOP_ROUTE, 409, {
    code: 'conflict',
    message: 'This run is already being developed.',
  });

  await pressButton('Develop again');

  expect(
    screen.getByText('This run is already being developed.'),
  ).toBeVisible();
});

it('offers no retry without originals', async () => {
  await renderRun(buildFailedRun({ canDevelop: false }));

  expect(screen.queryByRole('button', { name: /^Develop/ })).toBeNull();
});

it('offers to develop the frames of a run whose rig went silent', async () => {
  await renderRun(buildCapturingRun({ canDevelop: true }));

  expect(
    screen.getByRole('button', { name: 'Develop 36 frames' }),
  ).toBeEnabled();
});

it('links to its images', async () => {
  const image = buildImage();
  const { getPathname } = await renderRun(buildRun({ imageIds: [image.id] }), {
    'GET /api/images/{id}': image,
  });

  await pressButton(/^Image of Heart Nebula/);

  expect(getPathname()).toBe(`/images/${image.id}`);
});
