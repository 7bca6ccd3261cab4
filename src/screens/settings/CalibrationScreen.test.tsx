import { buildCalibrationSet } from '@dev/fixtures/storage';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';
import { screen } from '@testing-library/react-native';

const DELETE_ROUTE = 'DELETE /api/calibration/{id}';

const renderLibrary = (...sets) =>
  renderApp('/calibration', {
    responses: {
      'GET /api/calibration': { sets },
      [DELETE_ROUTE]: { sets: [] },
    },
  });

describe('Calibration library', () => {
  it('names darks by exposure and flats by filter', async () => {
    await renderLibrary(
      buildCalibrationSet(),
      buildCalibrationSet({ frameType: 'flat', filter: 'Ha', isMaster: true }),
    );

    expect(screen.getByText('30 frames · 300 s')).toBeOnTheScreen();
    expect(screen.getByText('Master · Ha')).toBeOnTheScreen();
  });

  it('shows a setting of 0 and omits an unknown one', async () => {
    await renderLibrary(
      buildCalibrationSet({ gain: 0, offset: null, sensorTempC: 0 }),
    );

    expect(screen.getByText('Gain 0 · 0 °C')).toBeOnTheScreen();
  });

  it('deletes a set after a confirmation', async () => {
    await renderLibrary(buildCalibrationSet());
    await pressButton(/^Delete 30 darks from/);

    await pressButton('Delete');

    expect(screen.getByText('No calibration frames yet')).toBeOnTheScreen();
  });

  it('keeps a set when the confirmation is cancelled', async () => {
    const { api } = await renderLibrary(buildCalibrationSet());
    await pressButton(/^Delete 30 darks from/);

    await pressButton('Cancel');

    expect(api.listRequests(DELETE_ROUTE)).toEqual([]);
  });

  it('explains how to fill an empty library', async () => {
    await renderLibrary();

    expect(screen.getByText('No calibration frames yet')).toBeOnTheScreen();
    expect(screen.getByText(/import-calibration/)).toBeOnTheScreen();
  });
});
