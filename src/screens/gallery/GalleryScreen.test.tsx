import { buildImage } from '@dev/fixtures/images';
import { selectPage } from '@dev/fixtures/pages';
import { buildFailedRun } from '@dev/fixtures/runs';
import { createStandInApi } from '@dev/stand-ins/api/stand-in-api';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';
import { screen } from '@testing-library/react-native';

const heartImage = buildImage();
const cometImage = buildImage({ target: 'C/2025 A6' });

const renderImages = () =>
  renderApp('/gallery', {
    responses: { 'GET /api/images': selectPage([heartImage, cometImage]) },
  });

it.each([
  ['Images', 'No images yet'],
  ['Runs', 'No runs yet'],
])('points to Plan while %s is empty', async (section, title) => {
  const { getPathname } = await renderApp('/gallery');
  await pressButton(section, 'tab');
  expect(screen.getByText(title)).toBeVisible();

  await pressButton('Plan a target');

  expect(getPathname()).toBe('/plan');
});

it.each([heartImage, cometImage])(
  'opens the image of $target',
  async ({ id, target }) => {
    const { getPathname } = await renderImages();

    await pressButton(`Image of ${target}, 5 h 12 min · 17 Oct`);

    expect(getPathname()).toBe(`/images/${id}`);
  },
);

it('adds a finished image and updates the totals', async () => {
  const { api } = await renderApp('/gallery');
  api.setResponse('GET /api/gallery', {
    imageCount: 1,
    integrationSec: 18_720,
  });

  api.emitEvent({ type: 'image', record: heartImage });
  await advanceTime();

  expect(screen.getByText('Heart Nebula')).toBeVisible();
  expect(screen.getByText('1 image · 5 h 12 min of light')).toBeVisible();
});

it('removes an image that another phone deleted', async () => {
  const { api } = await renderImages();

  api.emitEvent({ type: 'deleted', recordType: 'image', id: heartImage.id });
  await advanceTime();

  expect(screen.queryByText('Heart Nebula')).toBeNull();
  expect(screen.getByText('C/2025 A6')).toBeVisible();
});

it('loads the images on Retry after an error', async () => {
  const api = createStandInApi();
  api.failRoute('GET /api/images');
  await renderApp('/gallery', { api });
  api.setResponse('GET /api/images', selectPage([heartImage]));

  await pressButton('Retry');

  expect(screen.getByText('Heart Nebula')).toBeVisible();
});

it('opens the log of a run, whose row names the failed step', async () => {
  const run = buildFailedRun();
  const { getPathname } = await renderApp('/gallery', {
    responses: { 'GET /api/runs': selectPage([run]) },
  });
  await pressButton('Runs', 'tab');

  await pressButton(/Failed · Develop/);

  expect(getPathname()).toBe(`/runs/${run.id}`);
});
