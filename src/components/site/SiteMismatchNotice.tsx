import { useRig } from '@/actions/rig';
import type { Geographic } from '@/astronomy/astronomy.types';
import { computeDistanceKm } from '@/astronomy/coordinates';
import { NoticeCard } from '@/components/NoticeCard';
import { formatLatLon } from '@/helpers/formatting/format-coordinates';
import { formatQuantity } from '@/helpers/formatting/format-number';

/** Within this distance, altitudes differ by less than 0.1°. */
const MAX_DISTANCE_KM = 10;

interface Props {
  site: Geographic;
  onPress?: () => void;
}

/** Warns when `site` is far from the site in N.I.N.A.'s profile; renders nothing otherwise. */
export const SiteMismatchNotice = ({ site, onPress }: Props) => {
  const rigSite = useRig().data?.profile?.site;
  const distanceKm = rigSite ? computeDistanceKm(site, rigSite) : 0;
  if (!rigSite || distanceKm <= MAX_DISTANCE_KM) return null;

  return (
    <NoticeCard
      tone="warning"
      title={`Your rig is ${formatQuantity(distanceKm, 'km')} from this site`}
      message={`N.I.N.A. is set to ${formatLatLon(rigSite)}, so its altitudes and times differ from those shown here.`}
      onPress={onPress}
    />
  );
};
