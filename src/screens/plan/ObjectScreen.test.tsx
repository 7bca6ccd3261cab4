import {
  buildCatalogObject,
  buildForecast,
  buildSkyImage,
} from '@dev/fixtures/catalog';
import { buildSequence } from '@dev/fixtures/sequences';
import { buildSite } from '@dev/fixtures/site';
import { createStandInApi } from '@dev/stand-ins/api/stand-in-api';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';
import { fireEvent, screen } from '@testing-library/react-native';
import { LineChart } from 'react-native-chart-kit/v2';

describe('ObjectScreen', () => {
  it('shows type, magnitude and size', async () => {
    await renderApp('/objects/M31');

    expect(
      screen.getByText('M31 · NGC 224 · Spiral galaxy in Andromeda'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Magnitude: 3.4')).toBeOnTheScreen();
    expect(screen.getByLabelText('Size: 178′ × 70′')).toBeOnTheScreen();
  });

  it('charts M31 to a peak above 70° in autumn', async () => {
    await renderApp('/objects/M31');

    fireEvent(
      screen.getByLabelText('Altitude curve, highest 83° at 00:14'),
      'layout',
      { nativeEvent: { layout: { width: 326, height: 150 } } },
    );
    await advanceTime();

    const { data } = screen.UNSAFE_getByType(LineChart).props;
    expect(Math.max(...data.map(({ altDeg }) => altDeg))).toBeGreaterThan(70);
  });

  it('shows the observable window and the moon', async () => {
    await renderApp('/objects/M31');

    expect(screen.getByText('Observable 20:07 – 05:56')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Moon: 43 % · sets at 22:28 · 102° away'),
    ).toBeOnTheScreen();
  });

  it('steps to another night', async () => {
    await renderApp('/objects/M31');

    await pressButton('Sun 25 Oct');

    expect(screen.getByLabelText(/^Moon: 100 % · stays up/)).toBeOnTheScreen();
  });

  it('shows the cloud row once a forecast arrives', async () => {
    const { api } = await renderApp('/objects/M31');

    api.emitEvent({
      type: 'weather',
      record: buildForecast([0, 0, 0, 0, 0, 0, 0, 90]),
    });
    await advanceTime();

    expect(
      screen.getByLabelText('Clouds: Clear until 01:00'),
    ).toBeOnTheScreen();
  });

  it('hides the cloud row when the weather call fails', async () => {
    const api = createStandInApi();
    api.failRoute('GET /api/weather', 404);

    await renderApp('/objects/M31', { api });

    expect(screen.getByText('Moon')).toBeOnTheScreen();
    expect(screen.queryByText('Clouds')).toBeNull();
  });

  it.each([
    [buildSkyImage(), 'Illustration'],
    [buildSkyImage({ kind: 'photograph', credits: ['DSS2'] }), 'Photo: DSS2'],
  ])('captions the picture (%#)', async (skyImage, expectedCaption) => {
    await renderApp('/objects/M31', {
      responses: { 'GET /api/sky-image': skyImage },
    });

    expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
  });

  it('names the darkest hours of a night without darkness', async () => {
    const site = buildSite({
      lat: 60.17,
      lon: 24.94,
      timeZone: 'Europe/Helsinki',
    });

    await renderApp('/objects/M31', {
      now: '2027-06-21T20:00:00Z',
      responses: { 'GET /api/site': { site } },
    });

    expect(screen.getByText(/the darkest hours are/)).toBeOnTheScreen();
  });

  it('says that a far southern object from the server never rises', async () => {
    await renderApp('/objects/NGC1003', {
      responses: {
        'GET /api/catalog/{id}': buildCatalogObject({ decDeg: -60 }),
      },
    });

    expect(screen.getByText('Never rises here')).toBeOnTheScreen();
  });

  it('reports an object that the catalogue lacks', async () => {
    await renderApp('/objects/unknown');

    expect(screen.getByText('Couldn’t load this object')).toBeOnTheScreen();
  });

  it('creates a draft for the object and opens its editor', async () => {
    const draft = buildSequence({ state: 'draft' });
    const { api, getPathname } = await renderApp('/objects/M31', {
      responses: { 'POST /api/sequences': draft },
    });

    await pressButton('Add to sequence');
    await pressButton('New sequence');

    expect(api.listRequests('POST /api/sequences')).toMatchObject([
      {
        body: {
          name: 'Andromeda Galaxy',
          state: 'draft',
          targets: [
            {
              objectId: 'M31',
              centerRa: 0.712319,
              centerDec: 41.26906,
              rotationDeg: 0,
            },
          ],
        },
      },
    ]);
    expect(getPathname()).toBe(`/sequences/${draft.id}`);
  });

  it('appends the object to an existing sequence', async () => {
    const sequence = buildSequence({ name: 'Autumn' });
    const { api } = await renderApp('/objects/M42', {
      responses: {
        'GET /api/sequences': [sequence],
        'PUT /api/sequences/{id}': sequence,
      },
    });

    await pressButton('Add to sequence');
    await pressButton(/Autumn/);

    expect(api.listRequests('PUT /api/sequences/{id}')).toMatchObject([
      {
        body: {
          state: 'ready',
          targets: [{ objectId: 'M31' }, { objectId: 'M42' }],
        },
      },
    ]);
  });
});
