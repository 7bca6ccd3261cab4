import { SESSION } from '@dev/fixtures/account';
import { advanceTime, renderComponent } from '@dev/testing/render-app';
import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { AuthenticatedImage } from './AuthenticatedImage';

const renderImage = (options) =>
  renderComponent(
    <AuthenticatedImage url="/api/frames/1/images/thumb" />,
    options,
  );

const findImage = () => screen.UNSAFE_queryByType(Image);

const failLoading = async () => {
  act(() => findImage().props.onError());
  await advanceTime();
};

describe('AuthenticatedImage', () => {
  it('loads from the server of the session with the bearer token', async () => {
    await renderImage();

    expect(findImage().props.source).toMatchObject({
      uri: 'https://culmina.test/api/frames/1/images/thumb',
      headers: { Authorization: 'Bearer access-token' },
    });
  });

  it('reloads with a refreshed token under the same cache key', async () => {
    await renderImage({
      session: { ...SESSION, expiresAt: '2026-10-17T21:00:00Z' },
    });
    const { cacheKey } = findImage().props.source;

    await failLoading();

    expect(findImage().props.source).toMatchObject({
      cacheKey,
      headers: { Authorization: 'Bearer refreshed-access-token' },
    });
  });

  it('does not repeat a failed request by itself', async () => {
    const { api } = await renderImage();

    await failLoading();

    expect(findImage()).toBeNull();
    expect(api.listRequests('POST /api/auth/refresh')).toEqual([]);
  });

  it('tries again after a reconnect', async () => {
    const { api } = await renderImage();
    await failLoading();

    api.closeStreams();
    await advanceTime(2000);

    expect(findImage()).not.toBeNull();
  });

  it('is filtered in red light', async () => {
    await renderImage({ preferences: { redLight: true } });

    expect(screen.getByTestId('red-light-filter')).toHaveStyle({
      mixBlendMode: 'multiply',
    });
  });
});
