import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getObjectThumbnailUrl, useSkyImage } from '@/actions/catalog';
import type { CatalogObject } from '@/api/types.gen';
import { ARCMIN_PER_DEGREE } from '@/astronomy/angles';
import { AuthenticatedImage } from '@/components/AuthenticatedImage';
import { SkyImageCredit } from '@/components/catalog/SkyImageCredit';
import { PictureScrim } from '@/components/PictureScrim';
import { Text } from '@/components/Text';
import { clampValue } from '@/helpers/clamp-value';
import { listOtherDesignations } from '@/helpers/descriptions/describe-object';
import { joinDetails } from '@/helpers/formatting/format-number';

/** Below the status bar. */
export const HERO_HEIGHT_PT = 220;

/** What the page needs below the picture. On a tall screen the picture takes the rest. */
const DETAILS_HEIGHT_PT = 566;

/** The wide picture crops the square sky image, so the field leaves room around the object. */
const FIELD_MARGIN_FACTOR = 1.7;
const MIN_FIELD_DEG = 0.15;
const MAX_FIELD_DEG = 30;
const DEFAULT_SIZE_ARCMIN = 30;
const MAX_DESIGNATION_COUNT = 2;

const getFieldDeg = ({ sizeArcmin }: CatalogObject) =>
  clampValue(
    ((sizeArcmin ?? DEFAULT_SIZE_ARCMIN) / ARCMIN_PER_DEGREE) *
      FIELD_MARGIN_FACTOR,
    MIN_FIELD_DEG,
    MAX_FIELD_DEG,
  );

interface Props {
  object: CatalogObject;
}

export const ObjectHero = ({ object }: Props) => {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const minHeight = Math.max(
    insets.top + HERO_HEIGHT_PT,
    windowHeight - insets.bottom - DETAILS_HEIGHT_PT,
  );
  const { data: skyImage } = useSkyImage({
    raHours: object.raHours,
    decDeg: object.decDeg,
    fieldDeg: getFieldDeg(object),
  });

  return (
    <AuthenticatedImage
      url={skyImage?.imageUrl ?? null}
      placeholderUrl={getObjectThumbnailUrl(object.id)}
      accessibilityLabel={`Picture of ${object.name}`}
      className="-mx-4 justify-end px-4"
      style={{ minHeight }}
    >
      <PictureScrim color="background" />
      {skyImage && (
        <View
          className="absolute right-4 h-14 max-w-[65%] justify-center"
          style={{ top: insets.top }}
        >
          <SkyImageCredit
            skyImage={skyImage}
            className="rounded-md bg-backdrop px-1.5 py-0.5"
          />
        </View>
      )}
      <Text variant="title" role="heading">
        {object.name}
      </Text>
      <Text variant="caption" color="textMuted">
        {joinDetails(
          ...listOtherDesignations(object).slice(0, MAX_DESIGNATION_COUNT),
          `${object.type} in ${object.constellation}`,
        )}
      </Text>
    </AuthenticatedImage>
  );
};
