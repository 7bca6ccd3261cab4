import { z } from 'zod';

import { ApiError } from '../http/api-error.ts';
import type { PageQuery } from '../http/common.schemas.ts';
import { type Database, queryRows } from './queries.ts';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PagedStatement<Row> {
  /** A select statement that ends in its where clause. */
  text: string;
  values: unknown[];
  table: string;
  /** A date or timestamp column of `table`, with at most millisecond precision. */
  sortColumn: string;
  getSortValue: (row: Row) => string;
}

const CURSOR_SEPARATOR = '_';

/** PostgreSQL has no year 0. */
const sortValueSchema = z
  .union([z.iso.datetime(), z.iso.date()])
  .refine((value) => !value.startsWith('0000'));
const cursorSchema = z.tuple([sortValueSchema, z.uuid()]);

function parseCursor(cursor: string): [string, string] {
  const position = cursorSchema.safeParse(cursor.split(CURSOR_SEPARATOR)).data;
  if (!position)
    throw new ApiError(
      'invalid_request',
      'cursor: Expected the nextCursor of a page',
    );
  return position;
}

/** Keyset pagination, newest first. */
export async function queryPage<Row extends { id: string }>(
  database: Database,
  { text, values, table, sortColumn, getSortValue }: PagedStatement<Row>,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const limitIndex = values.length + 1;
  const cursorCondition = cursor
    ? `and (${table}.${sortColumn}, ${table}.id) < ($${limitIndex + 1}, $${limitIndex + 2})`
    : '';
  const rows = await queryRows<Row>(
    database,
    `${text} ${cursorCondition} order by ${table}.${sortColumn} desc, ${table}.id desc limit $${limitIndex}`,
    [...values, limit + 1, ...(cursor ? parseCursor(cursor) : [])],
  );

  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow
      ? getSortValue(lastRow) + CURSOR_SEPARATOR + lastRow.id
      : null,
  };
}
