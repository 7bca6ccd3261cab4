import { buildDevices, buildFocuser } from '@dev/fixtures/devices';
import { advanceTime, renderAppHook } from '@dev/testing/render-app';
import { changeAppState } from '@dev/testing/user-actions';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { useDevices } from '@/actions/devices';

const WRITE_DELAY_MS = 10_000;
const READING_JSON = '"position":23456';

const receiveDeviceReading = async () => {
  const { api } = await renderAppHook(useDevices, {
    responses: { 'GET /api/devices': buildDevices() },
  });
  await advanceTime(WRITE_DELAY_MS);
  api.emitEvent({ type: 'device', record: buildFocuser({ position: 23_456 }) });
  await advanceTime(WRITE_DELAY_MS);
};

describe('cache persistence', () => {
  it('writes the fetched devices, but not each later reading', async () => {
    await receiveDeviceReading();

    const storedCache = await AsyncStorage.getItem('query-cache');

    expect(storedCache).toContain(buildFocuser().name);
    expect(storedCache).not.toContain(READING_JSON);
  });

  it('writes the latest reading when the app enters the background', async () => {
    await receiveDeviceReading();

    await changeAppState('background');

    expect(await AsyncStorage.getItem('query-cache')).toContain(READING_JSON);
  });
});
