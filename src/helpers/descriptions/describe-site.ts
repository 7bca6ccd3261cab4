import type { Site } from '@/api/types.gen';
import { formatLatLon } from '@/helpers/formatting/format-coordinates';
import { joinDetails } from '@/helpers/formatting/format-number';

/** "Backyard · 48.00° N, 11.00° E". */
export const summarizeSite = (site: Site) =>
  joinDetails(site.name, formatLatLon(site));
