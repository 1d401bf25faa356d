import { randomUUID } from "node:crypto"
import { createWriteStream } from "node:fs"
import { rename, rm } from "node:fs/promises"
import { pipeline } from "node:stream/promises"
import { createGzip } from "node:zlib"
import type pg from "pg"
import { pool } from "../lib/database/connection"
import { OperatorError } from "../lib/operator-error"
import { settings } from "../lib/settings"
import { FORMAT, type Header } from "./format"
import { listTables, type Table } from "./tables"

/** A table's name and some of its rows, each as JSON text. */
type Batch = [table: string, rows: string[]]

const BATCH_ROWS = 2000

function asJson({ name, columns }: Table, where = ""): string {
  return `SELECT to_json(row)::text AS json
          FROM (SELECT ${columns.join(", ")} FROM ${name} ${where}) row`
}

async function* scan(
  client: pg.PoolClient,
  query: string,
): AsyncGenerator<string[]> {
  await client.query(`DECLARE backup NO SCROLL CURSOR FOR ${query}`)
  for (;;) {
    const { rows } = await client.query(`FETCH ${BATCH_ROWS} FROM backup`)
    if (rows.length === 0) break
    yield rows.map((row) => row.json)
  }
  await client.query("CLOSE backup")
}

/**
 * Every row, as of one moment. Files never change, so the snapshot lists only
 * their keys and they are read after it: on the embedded database's single
 * connection, orders wait for the snapshot alone.
 */
async function* everyRow(): AsyncGenerator<Batch> {
  const files: { table: Table; key: string }[] = []
  const client = await pool.connect()
  try {
    await client.query("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY")
    for (const table of await listTables(client)) {
      const { name, has_files, primary_key } = table
      const query = has_files
        ? `SELECT ${primary_key[0]} AS json FROM ${name}`
        : asJson(table)
      for await (const rows of scan(client, query)) {
        if (has_files) files.push(...rows.map((key) => ({ table, key })))
        else yield [name, rows]
      }
    }
  } finally {
    await client.query("ROLLBACK").finally(() => client.release())
  }
  for (const { table, key } of files) {
    const query = asJson(table, `WHERE ${table.primary_key[0]} = $1`)
    const { rows } = await pool.query(query, [key])
    yield [table.name, rows.map((row) => row.json)]
  }
}

async function* lines(): AsyncGenerator<string> {
  const { rows } = await pool.query(
    "SELECT max(version)::int AS version FROM schema_versions",
  )
  const header: Header = {
    format: FORMAT,
    schema_version: rows[0].version,
    kind: settings.mode,
    created_at: new Date().toISOString(),
  }
  yield `${JSON.stringify(header)}\n`
  let row_count = 0
  for await (const [table, batch] of everyRow()) {
    row_count += batch.length
    yield `{"table":${JSON.stringify(table)},"rows":[${batch.join(",")}]}\n`
  }
  yield `${JSON.stringify({ row_count })}\n`
}

/** Writes beside `file` and then renames, so that `file` is always whole. */
export async function writeBackup(file: string): Promise<void> {
  const draft = `${file}.${randomUUID()}.part`
  try {
    const output = createWriteStream(draft, { mode: 0o600, flush: true })
    await pipeline(lines, createGzip({ level: 1 }), output)
    await rename(draft, file)
  } catch (error) {
    await rm(draft, { force: true })
    const { syscall, code } = error as NodeJS.ErrnoException
    throw syscall ? new OperatorError(`Cannot write ${file} (${code}).`) : error
  }
}
