import { useState } from 'react';
import { View } from 'react-native';

import type { CatalogObject } from '@/api/types.gen';
import { Button } from '@/components/Button';
import { FloatingHeader } from '@/components/FloatingHeader';
import { SafeArea } from '@/components/SafeArea';
import {
  COLUMN_CLASSES,
  ScreenScrollView,
} from '@/components/ScreenScrollView';
import { AddToSequenceSheet } from '@/components/sequence/AddToSequenceSheet';
import { openFraming } from '@/helpers/navigation/planning-routes';
import { useDisclosure } from '@/hooks/use-disclosure';
import { mergeClasses } from '@/theme/merge-classes';

import { ObjectDetails } from './ObjectDetails';
import { HERO_HEIGHT_PT, ObjectHero } from './ObjectHero';

/** From here on the object's name would run under the header, which then turns opaque. */
const OPAQUE_HEADER_OFFSET_PT = HERO_HEIGHT_PT / 2;
const SCROLL_EVENT_INTERVAL_MS = 32;

interface Props {
  object: CatalogObject;
}

export const ObjectPage = ({ object }: Props) => {
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  const addSheet = useDisclosure();

  return (
    <SafeArea
      edges={['left', 'right', 'bottom']}
      className="flex-1 bg-background"
    >
      <ScreenScrollView
        contentContainerClassName="pb-1"
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) =>
          setIsHeaderOpaque(
            nativeEvent.contentOffset.y > OPAQUE_HEADER_OFFSET_PT,
          )
        }
      >
        <ObjectHero object={object} />
        <ObjectDetails object={object} />
      </ScreenScrollView>
      <FloatingHeader
        title={isHeaderOpaque ? object.name : undefined}
        className={mergeClasses(isHeaderOpaque && 'bg-background')}
      />
      <View
        className={mergeClasses(
          COLUMN_CLASSES,
          'flex-row gap-2 border-t border-border px-4 py-3',
        )}
      >
        <Button
          label="Frame"
          icon="crop-rotate"
          variant="secondary"
          onPress={() => openFraming(object.id)}
          className="shrink grow basis-[172px]"
        />
        <Button
          label="Add to sequence"
          icon="plus"
          onPress={addSheet.openModal}
          className="grow basis-[172px]"
        />
      </View>
      <AddToSequenceSheet
        isOpen={addSheet.isOpen}
        object={object}
        onClose={addSheet.closeModal}
      />
    </SafeArea>
  );
};
