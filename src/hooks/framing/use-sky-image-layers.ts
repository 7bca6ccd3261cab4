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
  /** Changes on a retry, so that the image mounts and downloads again. */
  key: string;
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
  const [failedUrl, setFailedUrl] = useState<string>();
  const [retryCount, setRetryCount] = useState(0);

  const layers = loadedLayer ? [loadedLayer] : [];
  const isPending =
    skyImage !== undefined &&
    skyImage.imageUrl !== loadedLayer?.skyImage.imageUrl;
  if (isPending)
    layers.push({ key: `${retryCount} ${skyImage.imageUrl}`, field, skyImage });

  const hasDownloadFailed = isPending && skyImage.imageUrl === failedUrl;

  const retryLoading = () => {
    setFailedUrl(undefined);
    setRetryCount(retryCount + 1);
    void refetch();
  };

  return {
    layers,
    loadedLayer,
    hasFailed: isError || hasDownloadFailed,
    setLoadedLayer,
    setFailedUrl,
    retryLoading,
  };
};

export type SkyImageLayers = ReturnType<typeof useSkyImageLayers>;
