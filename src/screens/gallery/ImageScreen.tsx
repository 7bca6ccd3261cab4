import { useLocalSearchParams } from 'expo-router';

import { useImage } from '@/actions/images';
import { EmptyState } from '@/components/EmptyState';
import { ImageDetail } from '@/components/gallery/ImageDetail';
import { QueryState } from '@/components/QueryState';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonRows } from '@/components/SkeletonRows';
import { StackScreen } from '@/components/StackScreen';
import { navigateBack } from '@/helpers/navigation/navigate-back';

const ImageSkeleton = () => (
  <>
    <Skeleton className="-mx-4 aspect-[3/2] rounded-none" />
    <Skeleton className="h-12" />
    <SkeletonRows />
  </>
);

const DeletedImageState = () => (
  <EmptyState
    icon="image-off-outline"
    title="This image was deleted"
    message="Its run and its frames are still there."
    action={{ label: 'Go back', variant: 'secondary', onPress: navigateBack }}
  />
);

export const ImageScreen = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const imageQuery = useImage(id);

  return (
    <StackScreen
      title={imageQuery.data?.target ?? 'Image'}
      isScrollable={!imageQuery.data}
    >
      <QueryState
        query={imageQuery}
        subject="the image"
        skeleton={<ImageSkeleton />}
      >
        {(image) =>
          image ? <ImageDetail image={image} /> : <DeletedImageState />
        }
      </QueryState>
    </StackScreen>
  );
};
