import { setViewportSize } from '@dev/testing/gestures';
import { renderComponent } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';

import { AuthenticatedImage } from './AuthenticatedImage';
import { FullResolutionImage } from './FullResolutionImage';

const MAX_BITMAP_BYTES = 100 * 1024 * 1024;
const BYTES_PER_PIXEL = 4;

const renderImage = (platform, widthPx, heightPx) => {
  jest.replaceProperty(Platform, 'OS', platform);
  return renderComponent(
    <FullResolutionImage
      url="/api/frames/1/images/full"
      accessibilityLabel="Frame 1"
      widthPx={widthPx}
      heightPx={heightPx}
    />,
  );
};

const getImageProps = () => screen.UNSAFE_getByType(AuthenticatedImage).props;

describe('FullResolutionImage', () => {
  it.each([
    ['android', 6248, 4176],
    ['ios', 9576, 6388],
  ])(
    'keeps every pixel on %s at %i × %i',
    async (platform, widthPx, heightPx) => {
      await renderImage(platform, widthPx, heightPx);

      expect(getImageProps().allowDownscaling).toBe(false);
    },
  );

  it('decodes 61 megapixels within the bitmap limit of Android', async () => {
    await renderImage('android', 9576, 6388);

    await setViewportSize('picture-viewport', { width: 390, height: 600 });

    const { allowDownscaling = true, style } = getImageProps();
    const pixelCount =
      Math.ceil(style.width * PixelRatio.get()) *
      Math.ceil(style.height * PixelRatio.get());
    expect(allowDownscaling).toBe(true);
    expect(pixelCount * BYTES_PER_PIXEL).toBeLessThan(MAX_BITMAP_BYTES);
    expect(style.width * style.transform[0].scale).toBeCloseTo(390);
  });
});
