import { SkyImageCredit } from '@/components/catalog/SkyImageCredit';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { SkyImageLayers } from '@/hooks/framing/use-sky-image-layers';
import { useIsOffline } from '@/stores/connection.store';

interface Props {
  images: SkyImageLayers;
}

export const SkyImageCaption = ({
  images: { loadedLayer, hasFailed, retryLoading },
}: Props) => {
  const isOffline = useIsOffline();

  if (hasFailed && !isOffline) {
    return (
      <Touchable onPress={retryLoading} className="-my-3.5 py-3.5">
        <Text variant="small" color="textMuted">
          Couldn’t load the sky image.{' '}
          <Text variant="smallStrong" color="accent">
            Retry
          </Text>
        </Text>
      </Touchable>
    );
  }
  if (loadedLayer) return <SkyImageCredit skyImage={loadedLayer.skyImage} />;

  return (
    <Text variant="small" color="textMuted">
      {isOffline ? 'Outline only while offline' : 'Loading the sky image…'}
    </Text>
  );
};
