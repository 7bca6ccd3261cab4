import { useMutation } from '@tanstack/react-query';

import { useRig } from '@/actions/rig';
import type { Site } from '@/api/types.gen';
import type { Geographic } from '@/astronomy/astronomy.types';
import { NoticeCard } from '@/components/NoticeCard';
import { PermissionNotice } from '@/components/PermissionNotice';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { formatLatLon } from '@/helpers/formatting/format-coordinates';
import { useAdapters } from '@/services/services-context';

export interface SitePosition extends Geographic {
  elevationM: number | null;
}

interface Props {
  onSelect: (position: SitePosition, source: Site['source']) => void;
  onEnterManually: () => void;
}

/** Offers the phone's location and the rig's site as values for the site form. */
export const SiteSources = ({ onSelect, onEnterManually }: Props) => {
  const { location } = useAdapters();
  const rigSite = useRig().data?.profile?.site;
  const locationRequest = useMutation({
    mutationFn: () => location.getPosition(),
    onSuccess: (result) => {
      if (result.status === 'found') onSelect(result, 'gps');
    },
  });

  return (
    <>
      <RowGroup>
        <Row
          icon="crosshairs-gps"
          title="Use this phone’s location"
          hasChevron={false}
          isBusy={locationRequest.isPending}
          onPress={locationRequest.mutate}
        />
        {rigSite && (
          <Row
            icon="telescope"
            title="Use the rig’s site"
            subtitle={formatLatLon(rigSite)}
            hasChevron={false}
            onPress={() => onSelect(rigSite, 'rig')}
          />
        )}
      </RowGroup>
      {locationRequest.data?.status === 'denied' && (
        <PermissionNotice
          icon="map-marker-off-outline"
          title="Location access is off"
          message="Your position gives altitudes and twilight times, and goes only to your server. You can type it below instead."
          alternative={{ label: 'Type it in', onPress: onEnterManually }}
        />
      )}
      {locationRequest.data?.status === 'unavailable' && (
        <NoticeCard
          tone="warning"
          title="No position found"
          message="Switch location services on and try again, or type the coordinates below."
        />
      )}
    </>
  );
};
