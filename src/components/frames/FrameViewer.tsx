import { useState } from 'react';

import type { Frame } from '@/api/types.gen';
import { ZoomableImage } from '@/components/ZoomableImage';
import { formatFrameName } from '@/helpers/descriptions/describe-frame';

interface Props {
  frame: Frame;
}

/** Loads the full resolution only once the user zooms. The zoom stays when the frame changes, to compare stars. */
export const FrameViewer = ({ frame }: Props) => {
  const [hasZoomed, setHasZoomed] = useState(false);
  const showsFullResolution = hasZoomed && frame.fullUrl !== null;

  return (
    <ZoomableImage
      url={showsFullResolution ? frame.fullUrl : frame.imageUrl}
      placeholderUrl={showsFullResolution ? frame.imageUrl : frame.thumbUrl}
      widthPx={frame.widthPx}
      heightPx={frame.heightPx}
      accessibilityLabel={`Picture of ${formatFrameName(frame).toLowerCase()}`}
      onZoomStart={() => setHasZoomed(true)}
    />
  );
};
