import type pg from "pg"

export type Queryable = Pick<pg.Pool, "query">

/** Names are quoted, ready to stand in SQL. */
export type Table = {
  name: string
  /** All that are stored, but for a file's `bytes`. */
  columns: string[]
  identities: string[]
  parents: string[]
  /** The key of a table whose `bytes` are pictures or slips. They never change. */
  file_key: string | null
}

/** The tables that hold a shop's data, each after those that it refers to. */
export async function listTables(database: Queryable): Promise<Table[]> {
  const { rows } = await database.query<Table>(`
    SELECT t.oid::regclass::text AS name,
      array_agg(quote_ident(attname) ORDER BY attnum) FILTER (WHERE attname <> 'bytes')
        AS columns,
      coalesce(array_agg(quote_ident(attname)) FILTER (WHERE attidentity <> ''), '{}')
        AS identities,
      ARRAY(SELECT confrelid::regclass::text FROM pg_constraint
            WHERE conrelid = t.oid AND contype = 'f') AS parents,
      CASE WHEN bool_or(attname = 'bytes')
        THEN min(attname::text) FILTER (WHERE attnum = ANY(k.conkey)) END AS file_key
    FROM pg_class t
    LEFT JOIN pg_constraint k ON k.conrelid = t.oid AND k.contype = 'p'
    JOIN pg_attribute ON attrelid = t.oid
      AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
    WHERE t.relnamespace = 'public'::regnamespace
      AND t.relkind = 'r' AND t.relpersistence = 'p' AND t.relname <> 'schema_versions'
      AND t.oid NOT IN (SELECT objid FROM pg_depend WHERE deptype = 'e')
    GROUP BY t.oid ORDER BY name`)

  const seen = new Set<Table>()
  const withParents = (table: Table): Table[] => {
    if (seen.has(table)) return []
    seen.add(table)
    const parents = rows.filter(({ name }) => table.parents.includes(name))
    return [...parents.flatMap(withParents), table]
  }
  return rows.flatMap(withParents)
}

/** In a database of any version but the empty one. */
export async function holdsShop(database: Queryable): Promise<boolean> {
  return (await database.query("SELECT FROM shops LIMIT 1")).rowCount === 1
}
