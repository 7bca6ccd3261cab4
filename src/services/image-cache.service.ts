import { Image } from 'expo-image';
import { Platform } from 'react-native';

const MAX_DISK_SIZE_BYTES = 250 * 1024 * 1024;

/** The cache of iOS is unlimited by default. That of Android has this size and no setting. */
export const limitImageCache = () => {
  if (Platform.OS === 'ios')
    Image.configureCache({ maxDiskSize: MAX_DISK_SIZE_BYTES });
};

export const clearImageCache = () =>
  Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
