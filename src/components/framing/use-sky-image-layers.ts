import { useState } from 'react';

import { useSkyImage } from '@/actions/catalog';
import type { SkyImage } from '@/api/types.gen';
import type { ViewportSize } from '@/astronomy/astronomy.types';
import type { FramingView } from '@/astronomy/framing-view';
import {
  selectSkyImageField,
  type SkyImageField,
} from '@/astronomy/sky-image-field';

const IMAGE_SIZE_PX = 1536;

export interface ImageLayer {
  field: SkyImageField;
  skyImage: SkyImage;
}

/** Requests another sky image when `view` leaves the current one, which stays until the new one has loaded. */
export const useSkyImageLayers = (
  view: FramingView,
  viewport: ViewportSize,
) => {
  const [previousField, setPreviousField] = useState<SkyImageField>();
  const field = selectSkyImageField(view, viewport, previousField);
  if (field !== previousField) setPreviousField(field);

  const {
    data: skyImage,
    isError,
    refetch,
  } = useSkyImage({ ...field, sizePx: IMAGE_SIZE_PX });
  const [loadedLayer, setLoadedLayer] = useState<ImageLayer>();
  const layers = loadedLayer ? [loadedLayer] : [];
  if (skyImage && skyImage.imageUrl !== loadedLayer?.skyImage.imageUrl)
    layers.push({ field, skyImage });

  return { layers, loadedLayer, setLoadedLayer, isError, refetch };
};

export type SkyImageLayers = ReturnType<typeof useSkyImageLayers>;
