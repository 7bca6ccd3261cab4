import { buildCalibrationSet } from '@dev/fixtures/storage';
import { renderApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

const renderLibrary = (...sets) =>
  renderApp('/calibration', {
    responses: { 'GET /api/calibration': { sets } },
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

  it('explains how to fill an empty library', async () => {
    await renderLibrary();

    expect(screen.getByText('No calibration frames yet')).toBeOnTheScreen();
    expect(screen.getByText(/import-calibration/)).toBeOnTheScreen();
  });
});
