import { View } from 'react-native';

import type { FinishedImage } from '@/api/types.gen';
import { AuthenticatedImage } from '@/components/AuthenticatedImage';
import { PictureScrim } from '@/components/PictureScrim';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { summarizeImage } from '@/helpers/descriptions/describe-image';
import { openImage } from '@/helpers/navigation/gallery-routes';

interface Props {
  image: FinishedImage;
  /** Sets the tile's size. */
  className: string;
}

export const ImageTile = ({ image, className }: Props) => {
  const summary = summarizeImage(image);

  return (
    <Touchable
      aria-label={`Image of ${image.target}, ${summary}`}
      onPress={() => openImage(image.id)}
      className={className}
    >
      <AuthenticatedImage
        url={image.thumbUrl}
        recyclingKey={image.id}
        className="flex-1 justify-end rounded-card"
      >
        <View className="px-3 pb-2.5 pt-9">
          <PictureScrim className="top-0 h-auto" />
          <Text variant="bodyStrong" numberOfLines={2}>
            {image.target}
          </Text>
          <Text variant="small" numberOfLines={1}>
            {summary}
          </Text>
        </View>
      </AuthenticatedImage>
    </Touchable>
  );
};
