import type pg from 'pg';

export type Database = pg.Pool | pg.PoolClient;

function convertToCamelCase(columnName: string): string {
  return columnName.replace(/_(.)/g, (_match, letter: string) =>
    letter.toUpperCase(),
  );
}

/** Runs `text` and returns its rows with camelCase keys. */
export async function queryRows<Row>(
  database: Database,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const result = await database.query<unknown[]>({
    text,
    values,
    rowMode: 'array',
  });
  const keys = result.fields.map((field) => convertToCamelCase(field.name));
  return result.rows.map((columns) => {
    const row: Record<string, unknown> = {};
    keys.forEach((key, index) => {
      row[key] = columns[index];
    });
    return row as Row;
  });
}

export async function queryOptionalRow<Row>(
  database: Database,
  text: string,
  values: unknown[] = [],
): Promise<Row | null> {
  const [row] = await queryRows<Row>(database, text, values);
  return row ?? null;
}

/** For a statement that always returns a row. */
export async function queryRow<Row>(
  database: Database,
  text: string,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, text, values);
  if (row === null) throw new Error(`Expected a row from: ${text}`);
  return row;
}

/** Runs `text` and returns the number of affected rows. */
export async function executeStatement(
  database: Database,
  text: string,
  values: unknown[] = [],
): Promise<number> {
  const result = await database.query(text, values);
  return result.rowCount ?? 0;
}
