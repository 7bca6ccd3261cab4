import { memo } from 'react';

import type { CatalogObject } from '@/api/types.gen';
import { computeVisibility } from '@/astronomy/visibility';
import { AltitudeSparkline } from '@/components/night/AltitudeSparkline';
import { Row } from '@/components/Row';
import { listOtherDesignations } from '@/helpers/descriptions/describe-object';
import { joinDetails } from '@/helpers/formatting/format-number';
import type { PlanningNight } from '@/hooks/use-planning-night';

import { ObjectThumbnail } from './ObjectThumbnail';

interface Props {
  object: CatalogObject;
  /** Follows the designation; the object's type by default. */
  detail?: string;
  /** Without a site there is no altitude curve. */
  planning: PlanningNight | null;
  isThumbnailQueued?: boolean;
  onThumbnailLoadEnd?: (objectId: string) => void;
  onSelect: (object: CatalogObject) => void;
}

const UnmemoizedObjectRow = ({
  object,
  detail = object.type,
  planning,
  isThumbnailQueued = false,
  onThumbnailLoadEnd,
  onSelect,
}: Props) => (
  <Row
    title={object.name}
    subtitle={joinDetails(listOtherDesignations(object)[0], detail)}
    leading={
      <ObjectThumbnail
        objectId={isThumbnailQueued ? null : object.id}
        onLoadEnd={() => onThumbnailLoadEnd?.(object.id)}
      />
    }
    trailing={
      planning && (
        <AltitudeSparkline
          night={planning.night}
          nowMs={planning.nowMs}
          curve={
            computeVisibility(object, planning.night, planning.horizon).curve
          }
        />
      )
    }
    hasChevron={!planning}
    onPress={() => onSelect(object)}
  />
);

export const ObjectRow = memo(UnmemoizedObjectRow);
