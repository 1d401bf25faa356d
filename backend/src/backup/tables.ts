import type pg from "pg"

/** Names are quoted, ready to stand in SQL. */
export type Table = {
  name: string
  columns: string[]
  primary_key: string[]
  identities: string[]
  parents: string[]
  /** Holds pictures or slips. */
  has_files: boolean
}

/** The tables that hold a shop's data, each after those that it refers to. */
export async function listTables(client: pg.PoolClient): Promise<Table[]> {
  const { rows } = await client.query<Table>(`
    SELECT t.oid::regclass::text AS name,
      array_agg(quote_ident(attname) ORDER BY attnum) AS columns,
      array_agg(quote_ident(attname)) FILTER (WHERE attnum = ANY(k.conkey)) AS primary_key,
      coalesce(array_agg(quote_ident(attname)) FILTER (WHERE attidentity <> ''), '{}')
        AS identities,
      ARRAY(SELECT confrelid::regclass::text FROM pg_constraint
            WHERE conrelid = t.oid AND contype = 'f') AS parents,
      bool_or(atttypid = 'bytea'::regtype) AS has_files
    FROM pg_class t
    JOIN pg_constraint k ON k.conrelid = t.oid AND k.contype = 'p'
    JOIN pg_attribute ON attrelid = t.oid
      AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
    WHERE t.relnamespace = 'public'::regnamespace AND t.relname <> 'schema_versions'
    GROUP BY t.oid ORDER BY name`)

  const ordered = new Set<Table>()
  const add = (table: Table): void => {
    rows.filter(({ name }) => table.parents.includes(name)).forEach(add)
    ordered.add(table)
  }
  rows.forEach(add)
  return [...ordered]
}
