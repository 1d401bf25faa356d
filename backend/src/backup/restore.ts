import { createReadStream } from "node:fs"
import { createInterface } from "node:readline"
import { pipeline } from "node:stream"
import { createGunzip } from "node:zlib"
import type pg from "pg"
import type Postgrator from "postgrator"
import { openDatabase } from "../lib/database/connection"
import { claim, requireKnownVersion } from "../lib/database/migrate"
import { OperatorError } from "../lib/operator-error"
import { settings } from "../lib/settings"
import { entrySchema, type Header, headerSchema } from "./format"
import { listTables } from "./tables"

function damaged(file: string): OperatorError {
  return new OperatorError(
    `${file} is not a whole chat-orders backup. Nothing was restored.`,
  )
}

async function* readEntries(file: string): AsyncGenerator<unknown> {
  const input = pipeline(createReadStream(file), createGunzip(), () => {})
  try {
    for await (const line of createInterface({ input })) yield JSON.parse(line)
  } catch (error) {
    const { syscall, code } = error as NodeJS.ErrnoException
    throw syscall
      ? new OperatorError(`Cannot read ${file} (${code}).`)
      : damaged(file)
  }
}

/** Gives an empty database the schema that the backup was written in. */
async function makeRoom(
  client: pg.PoolClient,
  schema: Postgrator,
  header: Header,
): Promise<void> {
  await requireKnownVersion(schema, header.schema_version)
  const stored = await schema.getDatabaseVersion()
  const inUse = stored > 0 && (await client.query("SELECT FROM shops")).rowCount
  if (inUse || stored > header.schema_version) {
    throw new OperatorError(
      "This database already holds data. Move its folder aside, or restore into a new DATA_DIR or an empty DATABASE_URL.",
    )
  }
  await schema.migrate(String(header.schema_version))
  await claim(client, settings.mode)
  await client.query("TRUNCATE installation, setup_links")
}

/** False where the footer is missing or disagrees. */
async function loadRows(
  client: pg.PoolClient,
  entries: AsyncIterable<unknown>,
): Promise<boolean> {
  const tables = await listTables(client)
  let loaded = 0
  let promised: number | undefined
  for await (const line of entries) {
    const entry = entrySchema.safeParse(line).data
    if (entry && "row_count" in entry) {
      promised = entry.row_count
      continue
    }
    const table = tables.find(({ name }) => name === entry?.table)
    if (!entry || !table) return false
    const columns = table.columns.join(", ")
    await client.query(
      `INSERT INTO ${table.name} (${columns})
       SELECT ${columns} FROM json_populate_recordset(NULL::${table.name}, $1)`,
      [JSON.stringify(entry.rows)],
    )
    loaded += entry.rows.length
  }
  for (const { name, identities } of tables) {
    for (const column of identities) {
      await client.query(
        `SELECT setval(pg_get_serial_sequence($1, $2), max(${column})) FROM ${name}`,
        [name, column.replaceAll('"', "")],
      )
    }
  }
  return loaded === promised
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
  const close = await openDatabase(async (client, schema) => {
    await makeRoom(client, schema, header)
    if (!(await loadRows(client, entries))) throw damaged(file)
  })
  await close()
}
