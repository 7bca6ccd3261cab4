import { Image } from 'expo-image';
import { Platform } from 'react-native';

import { clearImageCache, limitImageCache } from './image-cache.service';

jest.mock('expo-image', () => ({
  Image: {
    configureCache: jest.fn(),
    clearMemoryCache: jest.fn(),
    clearDiskCache: jest.fn(),
  },
}));

describe('image cache', () => {
  it('sets a limit only on iOS, because Android has no configureCache', () => {
    limitImageCache();

    expect(Image.configureCache.mock.calls).toEqual(
      Platform.select({ ios: [[{ maxDiskSize: 262_144_000 }]], android: [] }),
    );
  });

  it('clears both the memory and the disk', async () => {
    await clearImageCache();

    expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
    expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
  });
});
