import { useState } from 'react';

import type { Frame } from '@/api/types.gen';
import { AuthenticatedImage } from '@/components/AuthenticatedImage';
import { Touchable } from '@/components/Touchable';
import { openFrame } from '@/helpers/navigation/frame-routes';

interface Props {
  frame: Frame;
}

/** Fills its parent. The previous picture stays until the new one has loaded, so a new frame never flashes. */
export const LatestFrameImage = ({ frame: { id, imageUrl } }: Props) => {
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);

  return (
    <Touchable
      aria-label="Open the latest frame"
      onPress={() => openFrame(id)}
      className="absolute inset-0"
    >
      <AuthenticatedImage
        url={imageUrl}
        placeholderUrl={imageUrl && loadedUrl}
        accessibilityLabel="Latest frame"
        onLoad={() => setLoadedUrl(imageUrl)}
        className="flex-1"
      />
    </Touchable>
  );
};
