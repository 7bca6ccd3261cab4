import { buildSite } from '@dev/fixtures/site';
import { renderApp } from '@dev/testing/render-app';
import { fillField, pressButton } from '@dev/testing/user-actions';
import { screen } from '@testing-library/react-native';

const SAVE_ROUTE = 'PUT /api/site';

const renderEmptyForm = (adapters = {}) =>
  renderApp('/site', {
    adapters,
    responses: {
      'GET /api/site': { site: null },
      [SAVE_ROUTE]: { site: buildSite() },
    },
  });

describe('SiteScreen', () => {
  it('saves typed coordinates, with defaults for the rest', async () => {
    const { api } = await renderEmptyForm();

    await fillField('Latitude', '33° 30′ S');
    await fillField('Longitude', '0');
    await pressButton('Save site');

    expect(api.listRequests(SAVE_ROUTE)[0].body).toEqual({
      lat: -33.5,
      lon: 0,
      elevationM: 0,
      horizonAltDeg: 0,
      name: null,
      source: 'manual',
    });
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  it('shows the night of the saved site until its coordinates change', async () => {
    await renderApp('/site');
    expect(screen.getByLabelText('Sunset: 18:23')).toBeOnTheScreen();

    await fillField('Latitude', '20');

    expect(screen.queryByText('Tonight at this site')).toBeNull();
  });

  it('names the range of an impossible latitude', async () => {
    const { api } = await renderEmptyForm();

    await fillField('Latitude', '91');
    await pressButton('Save site');

    expect(
      screen.getByText('Enter a latitude from −90° to 90°'),
    ).toBeOnTheScreen();
    expect(api.listRequests(SAVE_ROUTE)).toEqual([]);
  });

  it.each([
    [
      /this phone’s location/,
      { lat: 48.137, lon: 11.575, elevationM: 519, source: 'gps' },
    ],
    [/the rig’s site/, { lat: 48, lon: 11, elevationM: 520, source: 'rig' }],
  ])('saves %s', async (buttonName, expectedSite) => {
    const { api } = await renderEmptyForm();

    await pressButton(buttonName);
    await pressButton('Save site');

    expect(api.listRequests(SAVE_ROUTE)[0].body).toMatchObject(expectedSite);
  });

  it.each([
    ['denied', 'Location access is off'],
    ['unavailable', 'No position found'],
  ])(
    'points to manual entry when the location is %s',
    async (status, expectedTitle) => {
      await renderEmptyForm({
        location: { getPosition: async () => ({ status }) },
      });

      await pressButton(/this phone’s location/);

      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    },
  );

  it("warns while the typed site is far from the rig's", async () => {
    await renderApp('/site');

    await fillField('Longitude', '11 W');

    expect(
      screen.getByText('Your rig is 1,631 km from this site'),
    ).toBeOnTheScreen();
  });

  it('keeps the form when saving fails', async () => {
    const { api } = await renderApp('/site');
    api.failRoute(SAVE_ROUTE);

    await fillField('Name', 'Hilltop');
    await pressButton('Save site');

    expect(screen.getByText('The server had a problem.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hilltop');
  });
});
