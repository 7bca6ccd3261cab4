import { buildDevelopment, buildImage } from '@dev/fixtures/images';
import { selectPage } from '@dev/fixtures/pages';
import {
  buildFailedRun,
  buildRun,
  DISK_FULL_MESSAGE,
} from '@dev/fixtures/runs';
import { FIXTURE_RUN_ID } from '@dev/fixtures/values';
import { answerDialog } from '@dev/testing/answer-dialog';
import { advanceTime, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';
import { screen } from '@testing-library/react-native';

const DEVELOP_ROUTE = 'POST /api/images/{id}/develop';
const DELETE_ROUTE = 'DELETE /api/images/{id}';
const DELETE_TITLE = 'Delete the image of Heart Nebula?';

const image = buildImage();

const renderGallery = (responses = {}) =>
  renderApp('/gallery', {
    responses: {
      'GET /api/images': selectPage([image]),
      'GET /api/images/{id}': image,
      'GET /api/runs/{id}': buildRun({ id: FIXTURE_RUN_ID }),
      [DELETE_ROUTE]: undefined,
      ...responses,
    },
  });

const renderImage = async (responses = {}) => {
  const app = await renderGallery(responses);
  await pressButton(/^Image of/);
  return app;
};

const getPictureUri = () =>
  screen.getByLabelText('Picture of Heart Nebula').props.source[0].uri;

it('shows the full picture with its metadata', async () => {
  await renderImage();

  expect(getPictureUri()).toContain(image.fullUrl);
  expect(screen.getByLabelText('Integration: 5 h 12 min')).toBeVisible();
  expect(screen.getByText('Ha, OIII')).toBeVisible();
  expect(screen.getByText('17 October 2026')).toBeVisible();
});

it('opens offline from the cached list, with its actions disabled', async () => {
  const { api } = await renderGallery();
  api.setReachable(false);
  await advanceTime();

  await pressButton(/^Image of/);

  for (const name of ['Share', 'Develop again', /TIFF/, 'Delete image']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

describe('files', () => {
  it.each([
    ['Share', 'Heart-Nebula.jpg'],
    [/16-bit TIFF/, 'Heart-Nebula.tif'],
    [/FITS master · OIII/, 'Heart-Nebula-OIII.fits'],
  ])('%s passes %s to the share sheet', async (name, fileName) => {
    const { adapters } = await renderImage();

    await pressButton(name);

    expect(adapters.fileSharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName }),
    );
  });

  it('starts no second download while one is in progress', async () => {
    const { adapters } = await renderImage();
    jest
      .mocked(adapters.fileSharing.shareFile)
      .mockReturnValue(new Promise(() => undefined));

    await pressButton(/16-bit TIFF/);

    expect(screen.getByRole('button', { name: /16-bit TIFF/ })).toBeBusy();
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });

  it('reports a failed download', async () => {
    const { adapters } = await renderImage();
    jest
      .mocked(adapters.fileSharing.shareFile)
      .mockRejectedValue(new Error('ENOSPC'));

    await pressButton(/16-bit TIFF/);

    expect(screen.getByText('Couldn’t download the file')).toBeVisible();
  });
});

describe('Develop again', () => {
  it('sends the chosen level and shows the progress', async () => {
    const development = buildDevelopment({ imageId: image.id });
    const { api } = await renderImage({ [DEVELOP_ROUTE]: development });
    api.setResponse('GET /api/developments', [development]);
    await pressButton('Develop again');
    await pressButton(/Full/, 'radio');

    await pressButton('Develop at Full');

    expect(api.listRequests(DEVELOP_ROUTE)).toMatchObject([
      { body: { developLevel: 'full' } },
    ]);
    expect(
      screen.getByRole('progressbar', { name: 'Developing Heart Nebula' }),
    ).toBeVisible();
  });

  it('shows the new picture once it is ready', async () => {
    const { api } = await renderImage();
    const newImage = buildImage({ id: image.id, developLevel: 'full' });

    api.emitEvent({ type: 'image', record: newImage });
    await advanceTime();

    expect(getPictureUri()).toContain(newImage.fullUrl);
    expect(screen.getByLabelText('Develop level: Full')).toBeVisible();
  });

  it('keeps the picture and gives the cause when developing fails', async () => {
    const { api } = await renderImage();

    api.emitEvent({
      type: 'image',
      record: { ...image, failureMessage: DISK_FULL_MESSAGE },
    });
    await advanceTime();

    expect(screen.getByText(DISK_FULL_MESSAGE)).toBeVisible();
    expect(getPictureUri()).toContain(image.fullUrl);
  });

  it('does not report the failure of another target of its run', async () => {
    await renderImage({
      'GET /api/runs/{id}': buildFailedRun({ id: FIXTURE_RUN_ID }),
    });

    expect(screen.queryByText('Developing failed')).toBeNull();
  });

  it('shows a refusal in the sheet', async () => {
    const { api } = await renderImage();
    api.failRoute(DEVELOP_ROUTE, 409, {
      code: 'conflict',
      message: 'This image is being developed.',
    });
    await pressButton('Develop again');

    await pressButton('Develop at Standard');

    expect(screen.getByText('This image is being developed.')).toBeVisible();
  });

  it('says why it is unavailable after the originals were deleted', async () => {
    await renderImage({
      'GET /api/images/{id}': { ...image, canDevelop: false },
      'GET /api/runs/{id}': buildRun({ id: FIXTURE_RUN_ID, originalBytes: 0 }),
    });

    expect(
      screen.getByRole('button', { name: 'Develop again' }),
    ).toBeDisabled();
    expect(screen.getByText(/^Its originals were deleted/)).toBeVisible();
  });
});

describe('Delete', () => {
  it('sends nothing when the confirmation is cancelled', async () => {
    const { api } = await renderImage();
    await pressButton('Delete image');

    await answerDialog(DELETE_TITLE, 'Cancel');

    expect(api.listRequests(DELETE_ROUTE)).toEqual([]);
  });

  it('returns to a Gallery without the image', async () => {
    const { getPathname } = await renderImage();
    await pressButton('Delete image');

    await answerDialog(DELETE_TITLE, 'Delete');

    expect(getPathname()).toBe('/gallery');
    expect(screen.getByText('No images yet')).toBeVisible();
  });

  it('keeps the image when the request fails', async () => {
    const { api } = await renderImage();
    api.failRoute(DELETE_ROUTE);
    await pressButton('Delete image');

    await answerDialog(DELETE_TITLE, 'Delete');

    expect(screen.getByText('Couldn’t delete the image')).toBeVisible();
    expect(getPictureUri()).toContain(image.fullUrl);
  });

  it('tells when a link opens an image that was deleted earlier', async () => {
    await renderApp(`/images/${image.id}`);

    expect(screen.getByText('This image was deleted')).toBeVisible();
  });

  it('tells when another phone deleted the open image', async () => {
    const { api } = await renderImage();

    api.emitEvent({ type: 'deleted', recordType: 'image', id: image.id });
    await advanceTime();

    expect(screen.getByText('This image was deleted')).toBeVisible();
  });
});
