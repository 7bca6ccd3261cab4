import {
  type Database,
  executeStatement,
  queryRow,
  queryRows,
} from '../database/queries.ts';
import type { ForecastHour, Weather } from './weather.schemas.ts';

/** One row per hour, oldest first. The rig's measurement takes precedence over the forecast. */
export function listCloudHours(
  database: Database,
  accountId: string,
  since: Date,
): Promise<Weather['hours']> {
  return queryRows(
    database,
    `select distinct on (at) at, round(cloud_cover_percent) as cloud_cover_percent, source
     from cloud_hours
     where account_id = $1 and at >= $2
     order by at, source = 'rig' desc`,
    [accountId, since],
  );
}

/** Entries within one UTC hour are averaged. Call this in a transaction. */
export async function replaceForecastHours(
  database: Database,
  accountId: string,
  hours: ForecastHour[],
): Promise<void> {
  // Serializes concurrent replacements, which would otherwise insert the same hours.
  await executeStatement(
    database,
    'select from accounts where id = $1 for no key update',
    [accountId],
  );
  await executeStatement(
    database,
    "delete from cloud_hours where account_id = $1 and source = 'forecast'",
    [accountId],
  );
  await executeStatement(
    database,
    `insert into cloud_hours (account_id, at, source, cloud_cover_percent)
     select $1, date_trunc('hour', at, 'UTC') as hour_start, 'forecast', avg(cloud_cover_percent)
     from unnest($2::timestamptz[], $3::double precision[]) as entries (at, cloud_cover_percent)
     group by hour_start`,
    [
      accountId,
      hours.map((hour) => new Date(hour.at)),
      hours.map((hour) => hour.cloudCoverPercent),
    ],
  );
}

/** Adds a reading to the mean of its hour. Returns whether the hour is new or its rounded mean changed. */
export async function addCloudSample(
  database: Database,
  accountId: string,
  at: Date,
  cloudCoverPercent: number,
): Promise<boolean> {
  const { hasChanged } = await queryRow<{ hasChanged: boolean }>(
    database,
    `with previous as (
       select cloud_cover_percent from cloud_hours
       where account_id = $1 and at = date_trunc('hour', $2, 'UTC') and source = 'rig'
     )
     insert into cloud_hours as stored (account_id, at, source, cloud_cover_percent)
     values ($1, date_trunc('hour', $2, 'UTC'), 'rig', $3)
     on conflict (account_id, at, source) do update
     set cloud_cover_percent = (stored.cloud_cover_percent * stored.sample_count + $3) / (stored.sample_count + 1),
         sample_count = stored.sample_count + 1
     returning round(stored.cloud_cover_percent)
       is distinct from (select round(cloud_cover_percent) from previous) as has_changed`,
    [accountId, at, cloudCoverPercent],
  );
  return hasChanged;
}

export async function deleteCloudHoursBefore(
  database: Database,
  accountId: string,
  before: Date,
): Promise<void> {
  await executeStatement(
    database,
    'delete from cloud_hours where account_id = $1 and at < $2',
    [accountId, before],
  );
}
