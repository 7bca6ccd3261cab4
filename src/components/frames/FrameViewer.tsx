import { useState } from 'react';
import { View } from 'react-native';

import type { Frame } from '@/api/types.gen';
import { IconButton } from '@/components/IconButton';
import { ZoomableImage } from '@/components/ZoomableImage';
import { formatFrameName } from '@/helpers/describe-frame';

interface Props {
  frame: Frame;
  isExpanded: boolean;
  onToggleExpanded: () => void;
  className?: string;
}

/** Loads the full resolution only once the user zooms. The zoom stays when the frame changes, to compare stars. */
export const FrameViewer = ({
  frame,
  isExpanded,
  onToggleExpanded,
  className,
}: Props) => {
  const [hasZoomed, setHasZoomed] = useState(false);
  const showsFullResolution = hasZoomed && frame.fullUrl !== null;

  return (
    <View className={className}>
      <ZoomableImage
        url={showsFullResolution ? frame.fullUrl : frame.imageUrl}
        placeholderUrl={showsFullResolution ? frame.imageUrl : frame.thumbUrl}
        accessibilityLabel={`Picture of ${formatFrameName(frame).toLowerCase()}`}
        onZoomStart={() => setHasZoomed(true)}
      />
      <IconButton
        icon={isExpanded ? 'arrow-collapse' : 'arrow-expand'}
        iconSize={18}
        color="text"
        accessibilityLabel={
          isExpanded ? 'Show the details' : 'Enlarge the picture'
        }
        onPress={onToggleExpanded}
        className="absolute bottom-2.5 right-4 bg-panel"
      />
    </View>
  );
};
