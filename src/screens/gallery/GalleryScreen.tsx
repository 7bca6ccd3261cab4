import { useState } from 'react';
import { View } from 'react-native';

import { useGallerySummary } from '@/actions/images';
import { ImageGrid } from '@/components/gallery/ImageGrid';
import type { Option } from '@/components/option.types';
import { RunList } from '@/components/runs/RunList';
import { COLUMN_CLASSES } from '@/components/ScreenScrollView';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TabScreen } from '@/components/TabScreen';
import { summarizeGallery } from '@/helpers/descriptions/describe-image';
import { mergeClasses } from '@/theme/merge-classes';

type Section = 'images' | 'runs';

const SECTIONS: Option<Section>[] = [
  { value: 'images', label: 'Images' },
  { value: 'runs', label: 'Runs' },
];

export const GalleryScreen = () => {
  const { data: summary } = useGallerySummary();
  const [section, setSection] = useState<Section>('images');

  return (
    <TabScreen
      title="Gallery"
      subtitle={
        summary?.imageCount
          ? summarizeGallery(summary)
          : 'Finished images and their runs'
      }
      isScrollable={false}
    >
      <View className={mergeClasses(COLUMN_CLASSES, 'px-4 pb-3')}>
        <SegmentedControl
          options={SECTIONS}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'images' ? <ImageGrid /> : <RunList />}
    </TabScreen>
  );
};
