import type pg from "pg"
import Postgrator from "postgrator"
import { OperatorError } from "../operator-error"
import { paths } from "../paths"
import { randomToken } from "../secrets"
import type { Mode } from "../settings"

/** A database as it was found. Version 0 is an empty one. */
export type Found = {
  client: pg.PoolClient
  schema: Postgrator
  version: number
}

export type Opening = {
  /** Runs before the migrations, in their transaction. */
  prepare?: (found: Found) => Promise<void> | void
  /** Leaves the schema at the version that it has. */
  asFound?: boolean
}

const MIGRATION_LOCK = 7_262_001

const WRONG_KIND: Record<Mode, string> = {
  demo: "This database holds a real shop, so the demo will not touch it.",
  shop: "This database holds the demo. Give a real shop an empty one.",
}

/** Servers that start together take turns. */
export async function beginAlone(client: pg.PoolClient): Promise<void> {
  await client.query("BEGIN")
  await client.query("SELECT pg_advisory_xact_lock($1)", [MIGRATION_LOCK])
}

export async function requireKnownVersion(
  schema: Postgrator,
  version: number,
): Promise<void> {
  if (version <= (await schema.getMaxVersion())) return
  throw new OperatorError(
    "This data was written by a newer chat-orders. Upgrade to open it.",
  )
}

async function requireUnicode(client: pg.PoolClient): Promise<void> {
  const { rows } = await client.query("SHOW server_encoding")
  if (rows[0].server_encoding === "UTF8") return
  throw new OperatorError(
    `This database keeps text as ${rows[0].server_encoding}. Make one with: CREATE DATABASE orders ENCODING 'UTF8' TEMPLATE template0;`,
  )
}

/** Marks a new database as the demo's or as real, and refuses the other kind. */
export async function claim(
  client: pg.PoolClient,
  mode: Mode,
): Promise<string> {
  await client.query(
    `INSERT INTO installation (kind, session_secret) VALUES ($1, $2)
     ON CONFLICT DO NOTHING`,
    [mode, randomToken() + randomToken()],
  )
  const { rows } = await client.query("SELECT * FROM installation")
  if (rows[0].kind !== mode) throw new OperatorError(WRONG_KIND[mode])
  return rows[0].session_secret
}

/**
 * Brings the schema up to date and returns the session secret. It is one
 * transaction, so a database that is refused stays untouched.
 */
export async function migrate(
  pool: pg.Pool,
  mode: Mode,
  { prepare, asFound }: Opening = {},
): Promise<string> {
  const client = await pool.connect()
  const schema = new Postgrator({
    driver: "pg",
    currentSchema: "public",
    schemaTable: "schema_versions",
    migrationPattern: `${paths.migrations.replaceAll("\\", "/")}/*.sql`,
    newline: "LF",
    execQuery: (text) => client.query(text),
  })
  try {
    await beginAlone(client)
    await requireUnicode(client)
    const version = await schema.getDatabaseVersion()
    await requireKnownVersion(schema, version)
    if (version > 0) await claim(client, mode)
    await prepare?.({ client, schema, version })
    if (!asFound) await schema.migrate()
    const secret = await claim(client, mode)
    await client.query("COMMIT")
    return secret
  } catch (error) {
    await client.query("ROLLBACK")
    throw error
  } finally {
    client.release()
  }
}
