import { PixelRatio, Platform } from 'react-native';

import { AuthenticatedImage } from './AuthenticatedImage';
import { MeasuredView } from './MeasuredView';

/** Android crashes when it draws a bitmap of more than 100 MiB, at 4 bytes a pixel. */
const MAX_ANDROID_PIXEL_COUNT = 26_150_000;

interface Props {
  url: string | null;
  placeholderUrl?: string | null;
  accessibilityLabel: string;
  /** Required for a picture that can be as large as a camera's sensor. */
  widthPx?: number | null;
  heightPx?: number | null;
}

/** Fits a picture into its parent, and keeps as many of its pixels as the platform can draw. */
export const FullResolutionImage = ({
  widthPx,
  heightPx,
  ...imageProps
}: Props) => {
  if (
    Platform.OS !== 'android' ||
    !widthPx ||
    !heightPx ||
    widthPx * heightPx <= MAX_ANDROID_PIXEL_COUNT
  ) {
    return (
      <AuthenticatedImage
        {...imageProps}
        contentFit="contain"
        allowDownscaling={false}
        className="flex-1"
      />
    );
  }

  // The decoder downscales to the view's layout size; a transform then fits the view into the parent.
  const scalePtPerPx =
    Math.sqrt(MAX_ANDROID_PIXEL_COUNT / (widthPx * heightPx)) /
    PixelRatio.get();
  const width = widthPx * scalePtPerPx;
  const height = heightPx * scalePtPerPx;

  return (
    <MeasuredView
      testID="picture-viewport"
      className="flex-1 items-center justify-center"
    >
      {(viewport) => (
        <AuthenticatedImage
          {...imageProps}
          contentFit="contain"
          className="absolute"
          style={{
            width,
            height,
            transform: [
              {
                scale: Math.min(
                  viewport.width / width,
                  viewport.height / height,
                ),
              },
            ],
          }}
        />
      )}
    </MeasuredView>
  );
};
