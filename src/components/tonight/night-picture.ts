import { router } from 'expo-router';

import type { FinishedImage, Frame, Night } from '@/api/types.gen';
import type { IconName } from '@/components/Icon';
import { formatFrameName } from '@/helpers/descriptions/describe-frame';
import { formatDuration } from '@/helpers/formatting/format-duration';
import { joinDetails } from '@/helpers/formatting/format-number';
import { openFrame } from '@/helpers/navigation/frame-routes';
import { openImage } from '@/helpers/navigation/gallery-routes';

interface NightPicture {
  url: string | null;
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** The most processed picture of the night's target; null before its first frame. */
export const selectNightPicture = (
  night: Night,
  runImages: FinishedImage[],
  latestFrame: Frame | null | undefined,
): NightPicture | null => {
  const image = runImages.find(({ target }) => target === night.targetName);
  if (image) {
    return {
      url: image.thumbUrl,
      label: joinDetails('Image', formatDuration(image.integrationSec)),
      icon: 'image-check-outline',
      onPress: () => openImage(image.id),
    };
  }
  if (night.liveStack) {
    return {
      url: night.liveStack.imageUrl,
      label: joinDetails(
        'Live stack',
        formatDuration(night.liveStack.integrationSec),
      ),
      icon: 'layers',
      onPress: () => router.push('/live-stack'),
    };
  }
  if (latestFrame?.runId !== night.runId) return null;
  return {
    url: latestFrame.imageUrl,
    label: formatFrameName(latestFrame),
    icon: 'camera-iris',
    onPress: () => openFrame(latestFrame.id),
  };
};
