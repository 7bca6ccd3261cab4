import type { Horizontal } from '@/astronomy/astronomy.types';
import { ObjectThumbnail } from '@/components/catalog/ObjectThumbnail';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import {
  formatQuantity,
  joinDetails,
} from '@/helpers/formatting/format-number';
import { preventWrapping } from '@/helpers/formatting/prevent-wrapping';
import { openObject } from '@/helpers/navigation/planning-routes';
import type { SkySubject } from '@/hooks/sky-map/use-telescope-pointing';

interface Props {
  subject: SkySubject;
  direction: Horizontal;
  onLocate: (direction: Horizontal) => void;
}

export const SubjectCard = ({
  subject: { name, objectId, caption },
  direction,
  onLocate,
}: Props) => {
  const altitude =
    direction.altDeg < 0
      ? 'below the horizon'
      : `${formatQuantity(direction.altDeg, '°')} up`;

  return (
    <RowGroup className="bg-surfaceRaised">
      <Row
        title={name}
        subtitle={joinDetails(caption, preventWrapping(altitude))}
        icon="telescope"
        leading={objectId ? <ObjectThumbnail objectId={objectId} /> : undefined}
        onPress={objectId ? () => openObject({ id: objectId }) : undefined}
        action={
          <IconButton
            icon="crosshairs-gps"
            color="accent"
            accessibilityLabel={`Show ${name} on the map`}
            onPress={() => onLocate(direction)}
          />
        }
        className="gap-0 pr-1.5"
      />
    </RowGroup>
  );
};
