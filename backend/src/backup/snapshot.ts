// Every row as of one moment, while orders go on.
import type pg from "pg"
import { pool } from "../lib/database/connection"
import { DROP_SCRATCH } from "../lib/database/options"
import { settings } from "../lib/settings"
import { takingTurns } from "../lib/turns"
import { listTables, type Queryable, type Table } from "./tables"

export type Snapshot = {
  database: Queryable
  /** Batches of rows as JSON. A file's `bytes` may be given as their number. */
  read: (table: Table) => AsyncGenerator<string[]>
}

type Use = (snapshot: Snapshot) => Promise<void>

const BATCH_ROWS = 1000
const BATCH_PAGES = 8

function asJson({ name, columns, file_key }: Table, where = ""): string {
  const size = file_key ? ", octet_length(bytes) AS bytes" : ""
  return `SELECT to_json(row)::text AS json
          FROM (SELECT ${columns.join(", ")}${size} FROM ${name} ${where}) row`
}

/** What a transaction sees, which must be one that sees no other's changes. */
export function snapshotOf(client: pg.PoolClient): Snapshot {
  async function* read(table: Table): AsyncGenerator<string[]> {
    await client.query(`DECLARE backup NO SCROLL CURSOR FOR ${asJson(table)}`)
    for (;;) {
      const { rows } = await client.query(`FETCH ${BATCH_ROWS} FROM backup`)
      if (rows.length === 0) break
      yield rows.map((row) => row.json)
    }
    await client.query("CLOSE backup")
  }
  return { database: client, read }
}

async function inTransaction(use: Use): Promise<void> {
  const client = await pool.connect()
  try {
    await client.query("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY")
    await use(snapshotOf(client))
  } finally {
    await client.query("ROLLBACK").finally(() => client.release())
  }
}

/**
 * The first write to a place in a table (a ctid) notes what that place held: a
 * row, or nothing. An update empties one place and fills another.
 */
const NOTE_CHANGES = `
  CREATE SCHEMA scratch;
  CREATE TABLE scratch.changed (
    relation oid, place tid, held text, PRIMARY KEY (relation, place));
  CREATE FUNCTION scratch.note() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
    IF TG_OP <> 'INSERT' THEN
      INSERT INTO scratch.changed VALUES (TG_RELID, OLD.ctid, to_json(OLD))
      ON CONFLICT DO NOTHING;
    END IF;
    IF TG_OP <> 'DELETE' THEN
      INSERT INTO scratch.changed VALUES (TG_RELID, NEW.ctid) ON CONFLICT DO NOTHING;
    END IF;
    RETURN NULL;
  END $$;`

async function* readAsNoted(table: Table): AsyncGenerator<string[]> {
  const unchanged =
    "WHERE ctid >= $2 AND ctid < $3 AND ctid NOT IN (SELECT place FROM changed)"
  const query = `
    WITH changed AS (
      SELECT place, held FROM scratch.changed
      WHERE relation = $1::regclass AND place >= $2 AND place < $3)
    ${asJson(table, unchanged)}
    UNION ALL SELECT held FROM changed WHERE held IS NOT NULL`
  // A vacuum may have cut off pages whose rows have since been changed.
  const size = await pool.query(
    `SELECT greatest(pg_relation_size($1::regclass) / 8192,
       (max(place)::text::point)[0] + 1) AS pages
     FROM scratch.changed WHERE relation = $1::regclass`,
    [table.name],
  )
  for (let page = 0; page < size.rows[0].pages; page += BATCH_PAGES) {
    const range = [`(${page},0)`, `(${page + BATCH_PAGES},0)`]
    const { rows } = await pool.query(query, [table.name, ...range])
    if (rows.length > 0) yield rows.map((row) => row.json)
  }
}

/**
 * A transaction would hold the embedded database's only connection. So tables
 * are read a few pages at a time, with the changes made meanwhile undone.
 */
async function betweenRequests(use: Use): Promise<void> {
  const triggers = (await listTables(pool)).map(
    ({ name }) => `
      CREATE TRIGGER backup AFTER INSERT OR UPDATE OR DELETE ON ${name}
      FOR EACH ROW EXECUTE FUNCTION scratch.note();`,
  )
  // Sent together, these are one transaction.
  await pool.query(DROP_SCRATCH + NOTE_CHANGES + triggers.join(""))
  try {
    await use({ database: pool, read: readAsNoted })
  } finally {
    await pool.query(DROP_SCRATCH)
  }
}

const inTurn = takingTurns()

export function withSnapshot(use: Use): Promise<void> {
  return settings.databaseUrl
    ? inTransaction(use)
    : inTurn(() => betweenRequests(use))
}
