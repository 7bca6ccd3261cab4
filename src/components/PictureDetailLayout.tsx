import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useIsLandscape } from '@/hooks/use-is-landscape';
import { mergeClasses } from '@/theme/merge-classes';

import { IconButton } from './IconButton';
import { ScreenScrollView } from './ScreenScrollView';

const MAX_PICTURE_HEIGHT_FRACTION = 0.45;

interface Props {
  /** Fills the space that it is given. */
  picture: ReactNode;
  /** The picture's width divided by its height. */
  aspectRatio: number;
  /** Stays in view, also below the enlarged picture. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A picture that can be enlarged, with scrolling details below it or, in landscape, beside it. */
export const PictureDetailLayout = ({
  picture,
  aspectRatio,
  footer,
  children,
}: Props) => {
  const { width, height } = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const [isExpanded, setIsExpanded] = useState(false);
  const pictureHeight = Math.min(
    width / aspectRatio,
    height * MAX_PICTURE_HEIGHT_FRACTION,
  );

  return (
    <View
      className={mergeClasses(
        'flex-1',
        isLandscape && !isExpanded && 'flex-row',
      )}
    >
      <View
        style={
          isExpanded || isLandscape ? { flex: 1 } : { height: pictureHeight }
        }
      >
        {picture}
        <IconButton
          icon={isExpanded ? 'arrow-collapse' : 'arrow-expand'}
          iconSize={18}
          color="text"
          accessibilityLabel={
            isExpanded ? 'Show the details' : 'Enlarge the picture'
          }
          onPress={() => setIsExpanded(!isExpanded)}
          className="absolute bottom-2.5 right-4 bg-panel"
        />
      </View>
      <View
        className={mergeClasses(
          !isExpanded && (isLandscape ? 'w-[340px]' : 'flex-1'),
        )}
      >
        {!isExpanded && (
          <ScreenScrollView className="flex-1" contentContainerClassName="py-3">
            {children}
          </ScreenScrollView>
        )}
        {footer}
      </View>
    </View>
  );
};
