import type pg from "pg"
import Postgrator from "postgrator"
import { OperatorError } from "../operator-error"
import { paths } from "../paths"
import { randomToken } from "../secrets"
import type { Mode } from "../settings"

/** Fills the database before it is migrated, as a restore does. */
export type Loader = (
  client: pg.PoolClient,
  schema: Postgrator,
) => Promise<void>

const MIGRATION_LOCK = 7_262_001

const WRONG_KIND: Record<Mode, string> = {
  demo: "This database holds a real shop, so the demo will not touch it.",
  shop: "This database holds the demo. Give a real shop an empty one.",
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
  load?: Loader,
): Promise<string> {
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `DATABASE_URL leads to no usable database: ${error.message || error.code}`,
    )
  })
  const postgrator = new Postgrator({
    driver: "pg",
    currentSchema: "public",
    schemaTable: "schema_versions",
    migrationPattern: `${paths.migrations.replaceAll("\\", "/")}/*.sql`,
    newline: "LF",
    execQuery: (text) => client.query(text),
  })
  try {
    await client.query("BEGIN")
    await client.query("SELECT pg_advisory_xact_lock($1)", [MIGRATION_LOCK])
    await requireKnownVersion(postgrator, await postgrator.getDatabaseVersion())
    await load?.(client, postgrator)
    await postgrator.migrate()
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
