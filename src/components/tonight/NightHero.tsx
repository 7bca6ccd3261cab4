import { View } from 'react-native';

import { useLatestFrame } from '@/actions/frames';
import { useTimeZone } from '@/actions/site';
import type { FinishedImage, Night } from '@/api/types.gen';
import { AuthenticatedImage } from '@/components/AuthenticatedImage';
import { DotChip } from '@/components/DotChip';
import { PictureScrim } from '@/components/PictureScrim';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { summarizeCapture } from '@/helpers/descriptions/describe-capture';
import { useHeroHeight } from '@/hooks/tonight/use-hero-height';

import { FrameCounter } from './FrameCounter';
import { selectNightPicture } from './night-picture';
import { NightStateChip } from './NightStateChip';
import { TargetSkyImage } from './TargetSkyImage';

interface Props {
  night: Night;
  runImages: FinishedImage[];
}

/** The night's picture, with its state, target and progress drawn over it. */
export const NightHero = ({ night, runImages }: Props) => {
  const timeZone = useTimeZone();
  const minHeight = useHeroHeight();
  const { data: latestFrame } = useLatestFrame();
  const picture = selectNightPicture(night, runImages, latestFrame);

  return (
    <View>
      {picture ? (
        <Touchable
          aria-label={picture.label}
          onPress={picture.onPress}
          className="absolute inset-0"
        >
          <AuthenticatedImage url={picture.url} className="flex-1" />
        </Touchable>
      ) : (
        <TargetSkyImage night={night} className="absolute inset-0" />
      )}
      <View
        className="pointer-events-none justify-between"
        style={{ minHeight }}
      >
        <View className="flex-row justify-between gap-1.5 p-2.5">
          <NightStateChip state={night.state} />
          {picture && (
            <DotChip
              label={picture.label}
              icon={picture.icon}
              className="shrink"
            />
          )}
        </View>
        <View className="px-4 pt-12">
          <PictureScrim color="surface" className="-bottom-px top-0 h-auto" />
          <Text variant="metric" role="heading" numberOfLines={2}>
            {night.targetName}
          </Text>
          <View className="-mt-1 min-h-[27px] flex-row items-end gap-3">
            <Text
              variant="caption"
              color="textMuted"
              numberOfLines={2}
              className="flex-1 pb-0.5 pt-1"
            >
              {summarizeCapture(night, timeZone)}
            </Text>
            {night.state !== 'planned' && <FrameCounter night={night} />}
          </View>
        </View>
      </View>
    </View>
  );
};
