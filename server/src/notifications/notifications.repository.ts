import {
  type Database,
  queryOptionalRow,
  queryRow,
  queryRows,
} from '../database/queries.ts';
import type { AccountNotification } from './notifications.schemas.ts';

export type NewNotification = Pick<
  AccountNotification,
  'cause' | 'title' | 'body' | 'subjectId'
>;

const MAX_LISTED_COUNT = 50;

const SELECT_NOTIFICATIONS =
  'select id, number, cause, title, body, subject_id, created_at from notifications where account_id = $1';

export function insertNotification(
  database: Database,
  accountId: string,
  { cause, title, body, subjectId }: NewNotification,
  createdAt: Date,
): Promise<{ id: string }> {
  return queryRow(
    database,
    `insert into notifications (account_id, number, cause, title, body, subject_id, created_at)
     values ($1, (select coalesce(max(number), 0) + 1 from notifications where account_id = $1), $2, $3, $4, $5, $6)
     returning id`,
    [accountId, cause, title, body, subjectId, createdAt],
  );
}

export function findNotification(
  database: Database,
  accountId: string,
  notificationId: string,
): Promise<AccountNotification | null> {
  return queryOptionalRow(database, `${SELECT_NOTIFICATIONS} and id = $2`, [
    accountId,
    notificationId,
  ]);
}

export async function listNotifications(
  database: Database,
  accountId: string,
  afterNumber: number,
): Promise<AccountNotification[]> {
  const notifications = await queryRows<AccountNotification>(
    database,
    `${SELECT_NOTIFICATIONS} and number > $2::bigint order by number desc limit $3`,
    [accountId, afterNumber, MAX_LISTED_COUNT],
  );
  return notifications.reverse();
}
