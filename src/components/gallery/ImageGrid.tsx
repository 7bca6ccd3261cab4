import { useWindowDimensions, View } from 'react-native';

import { useImages } from '@/actions/images';
import { EmptyState } from '@/components/EmptyState';
import { PagedListFooter } from '@/components/PagedListFooter';
import { PLAN_ACTION } from '@/components/plan-action';
import { ScreenList } from '@/components/ScreenList';
import { Skeleton } from '@/components/Skeleton';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useRefresh } from '@/hooks/use-refresh';

import { ImageTile } from './ImageTile';

const COLUMN_GAP_PT = 8;
const THREE_COLUMN_MIN_WIDTH_PT = 600;
const LEAD_TILE_CLASSES = 'mb-2 aspect-[5/3]';

/** Divides the gaps among the cells so that all tiles are equally wide. */
const getCellPadding = (index: number, columnCount: number) => {
  const columnIndex = index % columnCount;
  const stepPt = COLUMN_GAP_PT / columnCount;
  return {
    paddingLeft: columnIndex * stepPt,
    paddingRight: (columnCount - 1 - columnIndex) * stepPt,
  };
};

const GridSkeleton = () => (
  <View accessible aria-label="Loading" aria-busy>
    <Skeleton className={LEAD_TILE_CLASSES} />
    <View className="flex-row gap-2">
      <Skeleton className="aspect-square flex-1" />
      <Skeleton className="aspect-square flex-1" />
    </View>
  </View>
);

export const ImageGrid = () => {
  const refreshData = useRefresh();
  const imagesQuery = useImages();
  const images = imagesQuery.data ?? [];
  const columnCount =
    useWindowDimensions().width < THREE_COLUMN_MIN_WIDTH_PT ? 2 : 3;
  // In landscape a full-width picture would be taller than the screen.
  const leadImage = useIsLandscape() ? undefined : images[0];

  return (
    <ScreenList
      data={leadImage ? images.slice(1) : images}
      numColumns={columnCount}
      keyExtractor={(image) => image.id}
      renderItem={({ item, index }) => (
        <View className="pb-2" style={getCellPadding(index, columnCount)}>
          <ImageTile image={item} className="aspect-square" />
        </View>
      )}
      ListHeaderComponent={
        leadImage && (
          <ImageTile image={leadImage} className={LEAD_TILE_CLASSES} />
        )
      }
      ListFooterComponent={
        <PagedListFooter
          query={imagesQuery}
          itemName="images"
          skeleton={<GridSkeleton />}
          emptyState={
            <EmptyState
              title="No images yet"
              message="Send a sequence tonight, and wake up to its finished image here."
              action={PLAN_ACTION}
            />
          }
        />
      }
      pagedQuery={imagesQuery}
      onRefresh={refreshData}
    />
  );
};
