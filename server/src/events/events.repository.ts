import { type Page, queryPage } from '../database/pagination.ts';
import {
  type Database,
  queryOptionalRow,
  queryRows,
} from '../database/queries.ts';
import {
  REJECTION_REASON_SQL,
  selectFrameImageUrl,
} from '../frames/frames.repository.ts';
import type { FrameSeries } from '../frames/frames.schemas.ts';
import type { PageQuery } from '../http/common.schemas.ts';
import type { NightEvent } from './events.schemas.ts';

export interface NewEvent extends Partial<
  Pick<NightEvent, 'id' | 'summary' | 'payload'>
> {
  type: NightEvent['type'];
  at: Date;
  /** Identifies an event that the rig may report again. */
  rigKey?: string;
}

const SELECT_EVENTS = `
  select events.id, events.night_id, events.type, events.at,
    (select date from nights where id = events.night_id) as night_date,
    coalesce(events.summary, (
      select format('Frame %s %s', number, replace(quality_status, 'pending', 'captured'))
      from frames where id = events.id
    )) as summary,
    coalesce(events.payload, (
      select jsonb_build_object(
        'frameId', id, 'thumbUrl', ${selectFrameImageUrl('thumbnail')}, 'filter', filter, 'hfr', hfr, 'stars', stars,
        'qualityStatus', quality_status, 'rejectionReason', ${REJECTION_REASON_SQL})
      from frames where id = events.id
    )) as payload
  from events where events.account_id = $1`;

/** Returns null when the account already has an event with this `rigKey`. */
export function insertEvent(
  database: Database,
  accountId: string,
  nightId: string,
  event: NewEvent,
): Promise<{ id: string } | null> {
  return queryOptionalRow(
    database,
    `insert into events (id, account_id, night_id, rig_key, type, at, summary, payload)
     values (coalesce($1, gen_random_uuid()), $2, $3, $4, $5, $6, $7, $8)
     on conflict do nothing returning id`,
    [
      event.id,
      accountId,
      nightId,
      event.rigKey,
      event.type,
      event.at,
      event.summary,
      event.payload,
    ],
  );
}

export function findEvent(
  database: Database,
  accountId: string,
  eventId: string,
): Promise<NightEvent | null> {
  return queryOptionalRow(database, `${SELECT_EVENTS} and events.id = $2`, [
    accountId,
    eventId,
  ]);
}

export function listEvents(
  database: Database,
  accountId: string,
  query: PageQuery & { type?: NightEvent['type'] },
): Promise<Page<NightEvent>> {
  return queryPage<NightEvent>(
    database,
    {
      text: `${SELECT_EVENTS} and ($2::text is null or events.type = $2)`,
      values: [accountId, query.type],
      table: 'events',
      sortColumn: 'at',
      getSortValue: ({ at }) => at,
    },
    query,
  );
}

export function listChartMarkers(
  database: Database,
  nightId: string,
): Promise<FrameSeries['markers']> {
  return queryRows(
    database,
    `select id, at, type from events where night_id = $1 and type in ('autofocus', 'meridianflip') order by at`,
    [nightId],
  );
}
