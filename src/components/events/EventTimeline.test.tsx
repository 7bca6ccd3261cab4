import { buildApproval } from '@dev/fixtures/approvals';
import {
  buildApprovalEvent,
  buildAutofocusEvent,
  buildErrorEvent,
  buildEventResponses,
  buildFlipEvent,
  buildFrameEvent,
  buildInfoEvent,
  buildPlateSolveEvent,
} from '@dev/fixtures/events';
import { buildCloudyFrame, buildFrame } from '@dev/fixtures/frames';
import { selectPage } from '@dev/fixtures/pages';
import { buildSite } from '@dev/fixtures/site';
import { FIXTURE_RUN_ID } from '@dev/fixtures/values';
import type { StandInRequest } from '@dev/stand-ins/api/route';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';
import { screen } from '@testing-library/react-native';

import type { NightEvent } from '@/api/types.gen';

const renderEvents = (events: NightEvent[], responses = {}) =>
  renderApp('/', {
    responses: { ...buildEventResponses(events), ...responses },
  });

const listTexts = (pattern: RegExp) =>
  screen.getAllByText(pattern).map((element) => element.props.children);

it('groups the events by night', async () => {
  await renderEvents([
    buildFrameEvent(),
    buildFlipEvent(),
    buildInfoEvent({ nightDate: '2026-10-14' }),
  ]);

  expect(listTexts(/^Night of/)).toEqual([
    'Night of 17 October',
    'Night of 14 October',
  ]);
});

it('keeps frames on both sides of midnight in one night, on the site’s clock', async () => {
  const events = ['2026-12-10T06:10:00Z', '2026-12-10T05:50:00Z'].map((at) =>
    buildFrameEvent(buildFrame({ at }), '2026-12-09'),
  );

  await renderEvents(events, {
    'GET /api/site': {
      site: buildSite({ lat: 41.9, lon: -87.6, timeZone: 'America/Chicago' }),
    },
  });

  expect(listTexts(/^Night of/)).toEqual(['Night of 9 December']);
  expect(listTexts(/^(00:10|23:50)$/)).toEqual(['00:10', '23:50']);
});

it('replaces the row of a frame whose status changes', async () => {
  const frame = buildFrame();
  const { api } = await renderEvents([buildFrameEvent(frame)]);

  api.emitEvent({
    type: 'event',
    record: buildFrameEvent(buildCloudyFrame({ id: frame.id })),
  });
  await advanceTime();

  expect(listTexts(/^Frame 38/)).toEqual(['Frame 38 rejected']);
  expect(screen.getByText('Cloud: 68 % fewer stars')).toBeVisible();
});

it('loads the next page at the end of the list', async () => {
  const events = [buildFrameEvent(), buildFlipEvent()];

  await renderApp('/', {
    responses: {
      'GET /api/events': ({ query }: StandInRequest) =>
        selectPage(events, { ...query, limit: '1' }),
    },
  });
  await advanceTime();

  expect(screen.getByText('Meridian flip')).toBeVisible();
});

describe('filters', () => {
  const events = [buildFrameEvent(), buildFlipEvent()];

  it('lists only the chosen type', async () => {
    await renderEvents(events);

    await pressButton('Flips');

    expect(screen.getByText('Meridian flip')).toBeVisible();
    expect(screen.queryByText('Frame 38 accepted')).toBeNull();
  });

  it('adds only new events of the chosen type', async () => {
    const { api } = await renderEvents(events);
    await pressButton('Errors');

    api.emitEvent({ type: 'event', record: buildErrorEvent() });
    api.emitEvent({ type: 'event', record: buildInfoEvent() });
    await advanceTime();

    expect(screen.getByText('Heart Nebula failed')).toBeVisible();
    expect(screen.queryByText('Night ended')).toBeNull();
  });

  it('filters the cached events while offline', async () => {
    const { api } = await renderEvents(events);
    api.setReachable(false);
    await advanceTime();

    await pressButton('Flips');

    expect(screen.getByText('Meridian flip')).toBeVisible();
  });

  it('leads back to all events from a type that has none', async () => {
    await renderEvents(events);
    await pressButton('Plate solves');

    await pressButton('Show all events');

    expect(screen.getByText('Frame 38 accepted')).toBeVisible();
  });
});

describe('details', () => {
  it('opens a frame', async () => {
    const event = buildFrameEvent();
    const { getPathname } = await renderEvents([event]);

    await pressButton(/Frame 38 accepted/);

    expect(getPathname()).toBe(`/frames/${event.id}`);
  });

  it.each([
    { event: buildAutofocusEvent(), expectedLabel: /^Autofocus curve/ },
    { event: buildPlateSolveEvent(), expectedLabel: 'Dec: +61° 27′ 00″' },
    { event: buildFlipEvent(), expectedLabel: 'Pier side: East' },
  ])(
    'shows the readings of a $event.type event',
    async ({ event, expectedLabel }) => {
      await renderEvents([event]);

      await pressButton(/23:33/);

      expect(screen.getByLabelText(expectedLabel)).toBeVisible();
    },
  );

  it('shows the outcome of a past approval', async () => {
    const event = buildApprovalEvent();
    await renderEvents([event], {
      'GET /api/approvals/{id}': buildApproval({
        id: event.payload.approvalId,
        state: 'expired',
      }),
    });

    await pressButton(/Leave 2 cloudy frames out/);

    expect(
      screen.getByText('The question expired without an answer.'),
    ).toBeVisible();
  });

  it('leads from an error to its run log', async () => {
    const { getPathname } = await renderEvents([buildErrorEvent()]);
    await pressButton(/Heart Nebula failed/);

    await pressButton('Open the run log');

    expect(getPathname()).toBe(`/runs/${FIXTURE_RUN_ID}`);
  });
});
