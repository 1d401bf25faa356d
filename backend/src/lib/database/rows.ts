// Statements whose columns are the keys of a typed object, so that no list of
// columns is kept by hand. The keys are the program's own, never a request's.
import type { Tx } from "./connection"
import { prepared, raw, type Sql, sql } from "./sql"

export function columnsOf(row: object): Sql {
  const given = Object.entries(row).filter(([, value]) => value !== undefined)
  return raw(given.map(([column]) => column).join(", "))
}

/** The rows, typed as the table's own, to stand after FROM. */
export function asRowsOf(table: string, rows: object[]): Sql {
  return sql`json_populate_recordset(NULL::${raw(table)}, ${JSON.stringify(rows)}::json)`
}

/** To stand after SET. An undefined value leaves its column as it is. */
export function assignments(table: string, row: object): Sql {
  const columns = columnsOf(row)
  return sql`(${columns}) = (SELECT ${columns} FROM ${asRowsOf(table, [row])})`
}

/** The first row names the columns. */
export function insertRows(table: string, rows: object[]): Sql {
  const columns = columnsOf(rows[0] ?? {})
  return sql`
    INSERT INTO ${raw(table)} (${columns})
    SELECT ${columns} FROM ${asRowsOf(table, rows)}`
}

/** Until the transaction ends. Rows that refer to it can still be written. */
export async function lockRow(
  tx: Tx,
  table: string,
  id: string,
): Promise<void> {
  await prepared(
    tx,
    sql`SELECT 1 FROM ${raw(table)} WHERE id = ${id}::uuid FOR NO KEY UPDATE`,
  )
}
