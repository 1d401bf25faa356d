import { dirname } from "node:path"
import { openDatabase } from "../lib/database/connection"
import {
  beginAlone,
  type Found,
  requireKnownVersion,
} from "../lib/database/migrate"
import { OperatorError } from "../lib/operator-error"
import { dataPlace, settings } from "../lib/settings"
import { entrySchema, fileRowSchema, headerSchema } from "./format"
import { damaged, readEntries } from "./read"
import { readSharedFile } from "./shared-files"
import { holdsShop, listTables, type Queryable, type Table } from "./tables"

/** The embedded database keeps its whole log until it is told to let go. */
const BYTES_PER_CHECKPOINT = 64 * 2 ** 20

/** Drops what our migrations made, and nothing else that the database holds. */
async function undoMigrations({
  client,
  schema,
  version,
}: Found): Promise<void> {
  const made = (await schema.getMigrations())
    .filter((migration) => migration.version <= version)
    .flatMap((migration) => [
      ...migration
        .getSql()
        .matchAll(
          /^CREATE (?:UNLOGGED )?(TABLE|TYPE|FUNCTION|SEQUENCE) (\w+)/gm,
        ),
    ])
  for (const [, kind, name] of made) {
    await client.query(`DROP ${kind} IF EXISTS ${name} CASCADE`)
  }
  await client.query("DROP TABLE schema_versions")
}

/** Gives a database without a shop the schema that the backup was written in. */
async function prepareSchema(found: Found, version: number): Promise<void> {
  await requireKnownVersion(found.schema, version)
  if (found.version > 0) {
    if (await holdsShop(found.client)) {
      throw new OperatorError(
        `${dataPlace()} already holds data. Move its folder aside, or restore into a new DATA_DIR or an empty DATABASE_URL.`,
      )
    }
    await undoMigrations(found)
  }
  await found.schema.migrate(String(version))
  // A row can use a value that was added to an enum only once that is committed.
  await found.client.query("COMMIT")
  await beginAlone(found.client)
}

/** References are checked once, afterwards, so rows may come in any order. */
async function withoutReferences(
  database: Queryable,
  load: () => Promise<void>,
): Promise<void> {
  const { rows } = await database.query<{ drop: string; add: string }>(`
    SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname) AS drop,
      format('ALTER TABLE %s ADD CONSTRAINT %I %s',
        conrelid::regclass, conname, pg_get_constraintdef(oid)) AS add
    FROM pg_constraint
    WHERE connamespace = 'public'::regnamespace AND contype = 'f' ORDER BY oid`)
  for (const { drop } of rows) await database.query(drop)
  await load()
  await database.query("SET LOCAL maintenance_work_mem = '8MB'; ANALYZE")
  for (const { add } of rows) await database.query(add)
}

/** Returns about how many bytes that was. */
async function insert(
  database: Queryable,
  { name, columns }: Table,
  rows: unknown[],
  bytes?: Buffer,
): Promise<number> {
  const json = JSON.stringify(rows)
  await database.query(
    `INSERT INTO ${name} (${columns.join()} ${bytes ? ", bytes" : ""})
     OVERRIDING SYSTEM VALUE SELECT ${columns.join()} ${bytes ? ", $2" : ""}
     FROM json_populate_recordset(NULL::${name}, $1)`,
    bytes ? [json, bytes] : [json],
  )
  return json.length + (bytes?.length ?? 0)
}

async function insertFile(
  database: Queryable,
  table: Table,
  stored: unknown,
  backup: string,
): Promise<number> {
  const { bytes, ...row } = fileRowSchema.safeParse(stored).data ?? {}
  if (!bytes) throw damaged(backup)
  const content =
    typeof bytes === "string"
      ? Buffer.from(bytes.slice(2), "hex")
      : await readSharedFile(dirname(backup), bytes)
  return insert(database, table, [row], content)
}

async function continueNumbering(
  database: Queryable,
  { name, identities }: Table,
): Promise<void> {
  for (const column of identities) {
    await database.query(
      `SELECT setval(pg_get_serial_sequence($1, $2), max(${column})) FROM ${name}`,
      [name, column.replaceAll('"', "")],
    )
  }
}

async function loadRows(
  database: Queryable,
  entries: AsyncIterable<unknown>,
  file: string,
): Promise<void> {
  const tables = await listTables(database)
  let [logged, rowCount] = [0, 0]
  let promised: number | undefined
  for await (const line of entries) {
    const entry = entrySchema.safeParse(line).data
    if (entry && "row_count" in entry) {
      promised = entry.row_count
      continue
    }
    const table = tables.find(({ name }) => name === entry?.table)
    if (!entry || !table) throw damaged(file)
    if (table.file_key) {
      for (const row of entry.rows)
        logged += await insertFile(database, table, row, file)
    } else {
      logged += await insert(database, table, entry.rows)
    }
    rowCount += entry.rows.length
    if (!settings.databaseUrl && logged > BYTES_PER_CHECKPOINT) {
      await database.query("CHECKPOINT")
      logged = 0
    }
  }
  if (rowCount !== promised) throw damaged(file)
  for (const table of tables) await continueNumbering(database, table)
}

/** All or nothing. The data is then migrated as on any start. */
export async function restoreBackup(file: string): Promise<void> {
  const entries = readEntries(file)
  const header = headerSchema.safeParse((await entries.next()).value).data
  if (!header) throw damaged(file)
  if (header.kind !== settings.mode) {
    throw new OperatorError(
      header.kind === "demo"
        ? "This is a backup of the demo. Restore it with --demo."
        : "This is a backup of a real shop. Restore it without --demo.",
    )
  }
  const close = await openDatabase({
    async prepare(found) {
      const { client } = found
      await prepareSchema(found, header.schema_version)
      await withoutReferences(client, () => loadRows(client, entries, file))
    },
  })
  await close()
}
