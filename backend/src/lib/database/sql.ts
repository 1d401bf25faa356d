import { Prisma } from "../../generated/prisma/client"
import { db, pool, type Tx } from "./connection"
import { PREPARED } from "./pool"

export type Sql = Prisma.Sql
export const { sql, raw } = Prisma

/** Planned for its values each time, as searches and filters need. */
export async function select<Row>(tx: Tx, query: Sql): Promise<Row[]> {
  if (tx !== db) return tx.$queryRaw<Row[]>(query)
  // Prisma adds nothing outside a transaction, and would take a third of the time.
  return (await pool.query({ text: query.text }, query.values)).rows
}

/** Planned once. For hot statements whose text never varies. */
export function prepared<Row>(tx: Tx, query: Sql): Promise<Row[]> {
  return select(tx, sql`${raw(PREPARED)} ${query}`)
}

/**
 * To stand after "id =" in a prepared statement. A planner that saw how few the
 * ids are would plan the statement again each time.
 */
export function anyId(ids: string[]): Sql {
  return sql`ANY(ARRAY(SELECT unnest(${ids}::uuid[])))`
}

/** Joins conditions with AND, passing over those that do not apply. */
export function allOf(
  conditions: (Sql | false | "" | null | undefined)[],
): Sql {
  const present = conditions.filter((condition) => !!condition)
  return Prisma.join([sql`true`, ...present], " AND ")
}

export function anyOf(conditions: Sql[]): Sql {
  return Prisma.join(conditions, " OR ", "(", ")")
}

/** The rows of a subquery as one JSON array, in the subquery's order. */
export function jsonList(query: Sql): Sql {
  return sql`(SELECT coalesce(json_agg(item), '[]') FROM (${query}) item)`
}

/** The one row of a subquery as a JSON object, or null. */
export function jsonRow(query: Sql): Sql {
  return sql`(SELECT to_json(item) FROM (${query}) item)`
}
