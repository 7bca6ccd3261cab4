import { useSkyImage } from '@/actions/catalog';
import type { Equatorial } from '@/astronomy/astronomy.types';
import { AuthenticatedImage } from '@/components/AuthenticatedImage';
import { useSensorField } from '@/hooks/use-sensor-field';

import { SkyImageCredit } from './SkyImageCredit';

const DEFAULT_FIELD_DEG = 2;

interface Props extends Equatorial {
  className: string;
}

/** The sky around a position, as wide as the camera sees it, with its credit. */
export const FieldSkyImage = ({ raHours, decDeg, className }: Props) => {
  const fieldDeg = useSensorField().field?.widthDeg ?? DEFAULT_FIELD_DEG;
  const { data: skyImage } = useSkyImage({ raHours, decDeg, fieldDeg });

  return (
    <AuthenticatedImage url={skyImage?.imageUrl ?? null} className={className}>
      {skyImage && (
        <SkyImageCredit
          skyImage={skyImage}
          className="absolute right-2.5 top-3.5 max-w-[55%] rounded-md bg-backdrop px-1.5 py-0.5"
        />
      )}
    </AuthenticatedImage>
  );
};
