import { dequal } from 'dequal';
import { eq, inArray, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Identified } from '@/domain/collections';

import type { Queries } from './database';

export type IdentifiedTable = SQLiteTable & { id: SQLiteColumn };
export type Row<Table extends IdentifiedTable> = Table['$inferSelect'] & Identified;

export const INSERTION_ORDER = sql`rowid`;

export async function readRows<Table extends IdentifiedTable>(
  queries: Queries,
  table: Table,
): Promise<Table['$inferSelect'][]> {
  return queries.select().from<SQLiteTable>(table).orderBy(INSERTION_ORDER);
}

function getChangedColumns(storedRow: object, row: object): Record<string, unknown> {
  const storedValues = new Map(Object.entries(storedRow));
  return Object.fromEntries(
    Object.entries(row).filter(([name, value]) => !dequal(value, storedValues.get(name))),
  );
}

/** Turns `storedRows` into `rows`, and writes only the rows and columns that differ. */
export async function writeRows<Table extends IdentifiedTable>(
  queries: Queries,
  table: Table,
  storedRows: readonly Row<Table>[],
  rows: readonly Row<Table>[],
): Promise<void> {
  if (storedRows === rows) return;
  const unmatchedRows = new Map(storedRows.map((row) => [row.id, row]));
  for (const row of rows) {
    const storedRow = unmatchedRows.get(row.id);
    unmatchedRows.delete(row.id);
    if (!storedRow) {
      await queries.insert<SQLiteTable>(table).values(row);
    } else if (!dequal(storedRow, row)) {
      await queries
        .update<SQLiteTable>(table)
        .set(getChangedColumns(storedRow, row))
        .where(eq(table.id, row.id));
    }
  }
  if (unmatchedRows.size > 0) await queries.delete(table).where(inArray(table.id, [...unmatchedRows.keys()]));
}
