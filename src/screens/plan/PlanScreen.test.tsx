import { buildCatalogObject } from '@dev/fixtures/catalog';
import { buildRunningNight } from '@dev/fixtures/nights';
import { buildUnpairedRig } from '@dev/fixtures/rig';
import { buildNinaSequence, buildSequence } from '@dev/fixtures/sequences';
import { buildSite } from '@dev/fixtures/site';
import { createStandInApi } from '@dev/stand-ins/api/stand-in-api';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { fillField, pressButton } from '@dev/testing/user-actions';
import { fireEvent, screen } from '@testing-library/react-native';

const SEARCH_LABEL = 'Search the catalogue';

describe('Plan: sequences', () => {
  it.each([
    ['Ready', '100 × 180 s · 5 h'],
    ['Drafts', 'No target yet'],
    ['In N.I.N.A.', 'Dome night'],
  ])('lists the group %s', async (groupName, expectedText) => {
    const sequences = [
      buildSequence(),
      buildSequence({ state: 'draft', targets: [] }),
      buildNinaSequence('Dome night'),
    ];
    await renderApp('/plan', {
      responses: { 'GET /api/sequences': sequences },
    });

    await pressButton(groupName, 'tab');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('follows a draft that becomes ready', async () => {
    const drafts = [
      buildSequence({ state: 'draft' }),
      buildSequence({ name: 'Orion', state: 'draft' }),
    ];
    const { api } = await renderApp('/plan', {
      responses: { 'GET /api/sequences': drafts },
    });
    await pressButton('Drafts', 'tab');

    api.emitEvent({
      type: 'sequence',
      record: { ...drafts[1], state: 'ready' },
    });
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Send Orion' })).toBeEnabled();
  });

  it('shows the progress of the running sequence', async () => {
    const night = buildRunningNight();
    const sequence = buildSequence({ id: night.sequenceId, state: 'running' });

    await renderApp('/plan', {
      responses: { 'GET /api/night': night, 'GET /api/sequences': [sequence] },
    });

    expect(screen.getByText('38 of 92 frames')).toBeOnTheScreen();
  });

  it('reveals the rest of a long list on request', async () => {
    const sequences = Array.from({ length: 5 }, (_, index) =>
      buildSequence({ name: `Sequence ${index}` }),
    );
    await renderApp('/plan', {
      responses: { 'GET /api/sequences': sequences },
    });

    await pressButton('Show 2 more');

    expect(screen.getAllByText(/^Sequence \d$/)).toHaveLength(5);
  });

  it('asks for a rig when a ready sequence cannot be sent', async () => {
    await renderApp('/plan', {
      responses: {
        'GET /api/rig': buildUnpairedRig(),
        'GET /api/sequences': [buildSequence()],
      },
    });

    expect(
      screen.getByRole('button', { name: 'Send Andromeda' }),
    ).toBeDisabled();
    expect(
      screen.getByText('Connect your telescope to send'),
    ).toBeOnTheScreen();
  });

  it('retries a list that failed to load', async () => {
    const api = createStandInApi();
    api.failRoute('GET /api/sequences');
    await renderApp('/plan', { api });
    api.setResponse('GET /api/sequences', []);

    await pressButton('Retry');

    expect(screen.getByText('No sequence is ready')).toBeOnTheScreen();
  });
});

describe('Plan: Best tonight', () => {
  it.each(['2026-10-10T09:25:00+02:00', '2026-10-11T01:00:00+02:00'])(
    'shows the darkness of 10 October at %s',
    async (now) => {
      await renderApp('/plan', { now });

      expect(
        screen.getByText('Dark 20:20 – 05:46 · Moon 0 %'),
      ).toBeOnTheScreen();
    },
  );

  it('carries the filter over to See all', async () => {
    const { getPathname } = await renderApp('/plan');

    await pressButton('Galaxies');
    await pressButton('See all');

    expect(getPathname()).toBe('/best-tonight');
    expect(screen.getByText('Triangulum Galaxy')).toBeOnTheScreen();
    expect(screen.queryByText('Heart Nebula')).toBeNull();
  });

  it('asks for the optics when "Fits my field" is chosen without a rig', async () => {
    await renderApp('/plan', {
      responses: { 'GET /api/rig': buildUnpairedRig() },
    });

    await pressButton('Fits my field');
    await fillField('Focal length', '400');
    await pressButton('APS-C');
    await pressButton('Save field');

    expect(screen.getByText('3.4° × 2.2°')).toBeOnTheScreen();
  });

  it('says that the night is over between dawn and sunrise', async () => {
    await renderApp('/plan', { now: '2026-10-18T06:30:00+02:00' });

    expect(screen.getByText('The dark hours are over')).toBeOnTheScreen();
  });

  it('leads to the site form while there is no site', async () => {
    const { getPathname } = await renderApp('/plan', {
      responses: { 'GET /api/site': { site: null } },
    });

    await pressButton('Set your site');

    expect(getPathname()).toBe('/site');
  });

  it("warns when the site is far from the rig's", async () => {
    await renderApp('/plan', {
      responses: { 'GET /api/site': { site: buildSite({ lat: 49 }) } },
    });

    expect(
      screen.getByText('Your rig is 111 km from this site'),
    ).toBeOnTheScreen();
  });
});

describe('Plan: search', () => {
  it('shows bundled matches before the server answers', async () => {
    const { api } = await renderApp('/plan');
    api.hangRoute('GET /api/catalog');

    await fillField(SEARCH_LABEL, 'ngc0224');

    expect(screen.getByText('M31 · Spiral galaxy')).toBeOnTheScreen();
  });

  it("puts the server's matches first, and lists each object once", async () => {
    const serverObjects = [
      buildCatalogObject({ name: 'Andromeda II' }),
      buildCatalogObject({ id: 'M31', name: 'Andromeda Galaxy' }),
    ];
    await renderApp('/plan', {
      responses: { 'GET /api/catalog': serverObjects },
    });

    await fillField(SEARCH_LABEL, 'andromeda');

    expect(
      screen.getAllByText(/^Andromeda/).map(({ props }) => props.children),
    ).toEqual(['Andromeda II', 'Andromeda Galaxy']);
  });

  it('searches only the bundled targets while offline', async () => {
    const { api } = await renderApp('/plan');
    api.setReachable(false);
    await advanceTime();

    await fillField(SEARCH_LABEL, 'M1');

    expect(screen.getByText('Crab Nebula')).toBeOnTheScreen();
    expect(screen.getByText('Popular targets only')).toBeOnTheScreen();
    expect(api.listRequests('GET /api/catalog')).toEqual([]);
  });

  it('says so when nothing matches', async () => {
    await renderApp('/plan');

    await fillField(SEARCH_LABEL, '%');

    expect(screen.getByText('No object found')).toBeOnTheScreen();
  });

  it('offers an object that was opened before without typing', async () => {
    await renderApp('/plan', {
      responses: { 'GET /api/catalog': [buildCatalogObject()] },
    });
    await fillField(SEARCH_LABEL, 'ngc 1003');
    await pressButton(/NGC 1003/);
    await pressButton('Back');

    fireEvent(screen.getByLabelText(SEARCH_LABEL), 'focus');
    await advanceTime();

    expect(screen.getByText('Recent')).toBeOnTheScreen();
    expect(screen.getByText('NGC 1003')).toBeOnTheScreen();
  });
});
