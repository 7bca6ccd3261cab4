import { View } from 'react-native';

import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';

interface Props {
  rowCount?: number;
  hasThumbnail?: boolean;
}

export const SkeletonRows = ({ rowCount = 3, hasThumbnail = false }: Props) => (
  <View accessible aria-label="Loading" aria-busy>
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          className="min-h-[58px] flex-row items-center gap-3 px-3.5 py-2.5"
        >
          <Skeleton
            className={
              hasThumbnail ? 'h-12 w-12 rounded-lg' : 'h-[22px] w-[22px]'
            }
          />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-2/5" />
            <Skeleton className="h-2.5 w-3/5" />
          </View>
        </View>
      ))}
    </RowGroup>
  </View>
);
