import type { SqlValue } from './SqlConnection';
import type { Collection, ListQuery, RecordFilter, RecordOf } from './Store';
import { encodeRecord, listColumns, TABLES } from './tables';

/** Only identifiers are interpolated into `sql`; every value is a bound parameter. */
type Statement = [sql: string, parameters: SqlValue[]];

const NO_LIMIT = -1;

export function buildGet(collection: Collection, key: string): Statement {
  const { fields, keyColumn } = TABLES[collection];
  return [`SELECT ${fields.join(', ')} FROM ${collection} WHERE ${keyColumn} = ?`, [key]];
}

export function buildList<C extends Collection>(collection: C, query: ListQuery<C>): Statement {
  const { fields, keyColumn, orderColumns = [keyColumn] } = TABLES[collection];
  const [whereClause, parameters] = buildWhereClause(collection, query);
  const direction = query.order === 'descending' ? 'DESC' : 'ASC';
  const ordering = orderColumns.map((column) => `${column} ${direction}`).join(', ');
  return [
    `SELECT ${fields.join(', ')} FROM ${collection} ${whereClause} ORDER BY ${ordering} LIMIT ?`,
    [...parameters, query.limit ?? NO_LIMIT],
  ];
}

export function buildCount<C extends Collection>(
  collection: C,
  filter: RecordFilter<C>,
): Statement {
  const [whereClause, parameters] = buildWhereClause(collection, filter);
  return [`SELECT count(*) AS rowCount FROM ${collection} ${whereClause}`, parameters];
}

/** INSERT OR REPLACE would delete the existing row first and trigger ON DELETE CASCADE. */
export function buildUpsert<C extends Collection>(
  collection: C,
  records: RecordOf<C>[],
): Statement {
  const { keyColumn } = TABLES[collection];
  const columns = listColumns(collection);
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  const assignments = columns
    .filter((column) => column !== keyColumn)
    .map((column) => `${column} = excluded.${column}`);
  return [
    `INSERT INTO ${collection} (${columns.join(', ')})
     VALUES ${records.map(() => placeholders).join(', ')}
     ON CONFLICT (${keyColumn}) DO UPDATE SET ${assignments.join(', ')}`,
    records.flatMap((record) => encodeRecord(collection, record)),
  ];
}

export function buildDelete(collection: Collection, key: string): Statement {
  return [`DELETE FROM ${collection} WHERE ${TABLES[collection].keyColumn} = ?`, [key]];
}

function buildWhereClause<C extends Collection>(
  collection: C,
  { range, where }: RecordFilter<C>,
): Statement {
  const conditions: string[] = [];
  const parameters: SqlValue[] = [];
  if (range) {
    const { dateColumn } = TABLES[collection];
    if (!dateColumn) throw new Error(`Collection ${collection} does not support a range filter`);
    conditions.push(`${dateColumn} BETWEEN ? AND ?`);
    parameters.push(range.startDate, range.endDate);
  }
  if (where) {
    conditions.push(`${where.field} ${where.operator} ?`);
    parameters.push(where.value);
  }
  return [conditions.length === 0 ? '' : `WHERE ${conditions.join(' AND ')}`, parameters];
}
