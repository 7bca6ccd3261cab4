import { buildSkyImage } from '@dev/fixtures/catalog';
import { buildMount } from '@dev/fixtures/devices';
import { buildFrame, buildFrameResponses } from '@dev/fixtures/frames';
import { buildDevelopment, buildImage } from '@dev/fixtures/images';
import {
  buildEndedNight,
  buildLiveStack,
  buildRunningNight,
} from '@dev/fixtures/nights';
import { selectPage } from '@dev/fixtures/pages';
import { buildRig, buildUnpairedRig } from '@dev/fixtures/rig';
import { buildRun } from '@dev/fixtures/runs';
import { buildSequence } from '@dev/fixtures/sequences';
import { createId, FIXTURE_RUN_ID } from '@dev/fixtures/values';
import { createStandInApi } from '@dev/stand-ins/api/stand-in-api';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';
import { screen } from '@testing-library/react-native';

const renderNight = (night = buildRunningNight(), responses = {}) =>
  renderApp('/', { responses: { 'GET /api/night': night, ...responses } });

describe('without a session', () => {
  it('describes the darkness and the moon', async () => {
    await renderApp('/');

    expect(screen.getByText('No session tonight')).toBeVisible();
    expect(screen.getByText('Sat 17 Oct · Backyard')).toBeVisible();
    expect(
      screen.getByText(
        /^You have 9 h \d+ min of darkness, and the moon sets at 22:/,
      ),
    ).toBeVisible();
  });

  it('leads to Plan', async () => {
    const { getPathname } = await renderApp('/');

    await pressButton('Plan a target');

    expect(getPathname()).toBe('/plan');
  });

  it('starts the checklist with the site on a new account', async () => {
    const { getPathname } = await renderApp('/', {
      responses: {
        'GET /api/site': { site: null },
        'GET /api/rig': buildUnpairedRig(),
      },
    });
    expect(screen.getByText('0 of 3')).toBeVisible();

    await pressButton(/Set your observing site/);

    expect(getPathname()).toBe('/site');
  });

  it('ticks off the rig once it is paired', async () => {
    const { api } = await renderApp('/', {
      responses: { 'GET /api/rig': buildUnpairedRig() },
    });

    api.emitEvent({ type: 'rig', record: buildRig() });
    await advanceTime();

    expect(screen.getByText('2 of 3')).toBeVisible();
  });

  it('hides the checklist after the first run', async () => {
    await renderApp('/', {
      responses: { 'GET /api/runs': selectPage([buildRun()]) },
    });

    expect(screen.queryByText('Get set up')).toBeNull();
  });
});

describe('the night card', () => {
  it('shows the target and the progress of a running night', async () => {
    await renderNight();

    expect(screen.getByText('Capturing')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Heart Nebula' })).toBeVisible();
    expect(screen.getByText('IC 1805 · 300 s · ends 04:30')).toBeVisible();
    expect(screen.getByLabelText('38 of 92 frames')).toHaveAccessibilityValue({
      now: 41,
    });
  });

  it('marks the coming flip', async () => {
    await renderNight(buildRunningNight(), {
      'GET /api/devices': [buildMount({ timeToFlipSec: 3600 })],
    });

    expect(screen.getByLabelText('Flip: 00:41')).toBeVisible();
  });

  it('opens the live stack', async () => {
    const { getPathname } = await renderNight(
      buildRunningNight({ liveStack: buildLiveStack() }),
    );

    await pressButton('Live stack · 3 h');

    expect(getPathname()).toBe('/live-stack');
  });

  it('shows the latest frame until there is a live stack', async () => {
    await renderNight(buildRunningNight(), buildFrameResponses([buildFrame()]));

    expect(screen.getByRole('button', { name: 'Frame 38' })).toBeVisible();
  });

  it('shows the sky image rather than a frame of an earlier run', async () => {
    const sequence = buildSequence();

    await renderNight(
      buildRunningNight({
        state: 'planned',
        sequenceId: sequence.id,
        targetId: sequence.targetIds[0],
      }),
      {
        ...buildFrameResponses([buildFrame({ runId: createId() })]),
        'GET /api/sequences': [sequence],
        'GET /api/sky-image': buildSkyImage({ kind: 'illustration' }),
      },
    );

    expect(screen.getByText('Illustration')).toBeVisible();
    expect(screen.queryByText('Frame 38')).toBeNull();
  });

  it('says that capture continues while the night is paused', async () => {
    await renderNight(buildRunningNight({ state: 'paused' }));

    expect(screen.getByText('Paused')).toBeVisible();
    expect(screen.getByText(/^Capture continues/)).toBeVisible();
  });

  it('does not claim to be capturing while the rig is unreachable', async () => {
    await renderNight(buildRunningNight(), {
      'GET /api/rig': buildRig({ state: 'offline' }),
    });

    expect(screen.getByText('No contact')).toBeVisible();
    expect(screen.queryByText('Capturing')).toBeNull();
  });

  it('lists the steps while the night is ending', async () => {
    await renderNight(
      buildRunningNight({
        state: 'ending',
        endSteps: [{ name: 'Park Scope', state: 'running' }],
      }),
    );

    expect(screen.getByLabelText('Park Scope: In progress')).toBeVisible();
  });

  it('leads from an ended night to its image', async () => {
    const image = buildImage();
    const { getPathname } = await renderNight(buildEndedNight(), {
      'GET /api/runs/{id}': buildRun({
        id: FIXTURE_RUN_ID,
        imageIds: [image.id],
      }),
      'GET /api/images/{id}': image,
    });

    await pressButton('View image');

    expect(getPathname()).toBe(`/images/${image.id}`);
  });

  it('keeps an ended session on its own night after sunrise', async () => {
    await renderApp('/', {
      responses: { 'GET /api/night': buildEndedNight() },
      now: '2026-10-18T08:00:00Z',
    });

    expect(screen.getByText('Sat 17 Oct · Backyard')).toBeVisible();
    expect(screen.getByLabelText('Sunset: 18:23')).toBeVisible();
  });

  it('leads from a failed night to its run log', async () => {
    const { getPathname } = await renderNight(
      buildEndedNight({ state: 'failed', notice: 'N.I.N.A. closed.' }),
    );
    expect(screen.getByText('N.I.N.A. closed.')).toBeVisible();

    await pressButton('Run log');

    expect(getPathname()).toBe(`/runs/${FIXTURE_RUN_ID}`);
  });

  it('leads from the notice of a stopped sequence to the Telescope tab', async () => {
    const { getPathname } = await renderNight(
      buildEndedNight({
        state: 'idle',
        notice: 'Stopping does not park the mount.',
      }),
    );

    await pressButton(/does not park the mount/);

    expect(getPathname()).toBe('/telescope');
  });

  it('loads on Retry after an error', async () => {
    const api = createStandInApi();
    api.failRoute('GET /api/night');
    await renderApp('/', { api });
    api.setResponse('GET /api/night', buildRunningNight());

    await pressButton('Retry');

    expect(screen.getByText('Capturing')).toBeVisible();
  });
});

describe('developments', () => {
  const development = buildDevelopment();
  const responses = { 'GET /api/developments': [development] };

  it('shows the progress and the time remaining', async () => {
    await renderApp('/', { responses });

    expect(screen.getByText('Removing gradient · 40 s left')).toBeVisible();
    expect(
      screen.getByRole('progressbar', { name: 'Developing Heart Nebula' }),
    ).toHaveAccessibilityValue({ now: 64 });
  });

  it('removes one that is done', async () => {
    const { api } = await renderApp('/', { responses });

    api.emitEvent({
      type: 'development',
      record: { ...development, state: 'done' },
    });
    await advanceTime();

    expect(screen.queryByText('Developing Heart Nebula')).toBeNull();
  });
});
