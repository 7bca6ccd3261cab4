import {
  type Database,
  executeStatement,
  queryOptionalRow,
} from '../database/queries.ts';
import type { Site } from './sites.schemas.ts';

export function findSite(
  database: Database,
  accountId: string,
): Promise<Site | null> {
  return queryOptionalRow(
    database,
    'select lat, lon, elevation_m, name, horizon_alt_deg, source, time_zone from sites where account_id = $1',
    [accountId],
  );
}

export async function upsertSite(
  database: Database,
  accountId: string,
  site: Site,
): Promise<void> {
  await executeStatement(
    database,
    `insert into sites (account_id, lat, lon, elevation_m, name, horizon_alt_deg, source, time_zone)
     values ($1, $2, $3, $4, $5, $6, $7, $8)
     on conflict (account_id) do update
     set lat = $2, lon = $3, elevation_m = $4, name = $5, horizon_alt_deg = $6, source = $7, time_zone = $8`,
    [
      accountId,
      site.lat,
      site.lon,
      site.elevationM,
      site.name,
      site.horizonAltDeg,
      site.source,
      site.timeZone,
    ],
  );
}
