import { randomUUID } from "node:crypto"
import { open, rename, rm } from "node:fs/promises"
import { dirname } from "node:path"
import { promisify } from "node:util"
import { constants, gzip } from "node:zlib"
import { OperatorError } from "../lib/operator-error"
import { settings } from "../lib/settings"
import { FORMAT, type Header } from "./format"
import { shareFile } from "./shared-files"
import type { Snapshot } from "./snapshot"
import { listTables, type Queryable, type Table } from "./tables"

export type Writing = {
  /** Keeps slips and pictures beside the backup, and not in it. */
  shareFiles?: boolean
  signal?: AbortSignal
}

type Line = { json: string; isFile?: boolean }

/** An order's own sync would wait behind gigabytes that were left for the end. */
const BYTES_PER_SYNC = 8 * 2 ** 20

async function headerOf(database: Queryable): Promise<Header> {
  const { rows } = await database.query(
    "SELECT max(version)::int AS version FROM schema_versions",
  )
  return {
    format: FORMAT,
    schema_version: rows[0].version,
    kind: settings.mode,
    created_at: new Date().toISOString(),
  }
}

/** A file's row with its bytes, or with their place in the `sharing` folder. */
async function withBytes(
  database: Queryable,
  { name, file_key }: Table,
  json: string,
  sharing?: string,
): Promise<string> {
  const { bytes: size, ...row } = JSON.parse(json)
  if (typeof size !== "number") return json
  const key: string = row[`${file_key}`]
  const read = async <Bytes>(bytes: string): Promise<Bytes> => {
    const query = `SELECT ${bytes} AS bytes FROM ${name} WHERE ${file_key} = $1`
    return (await database.query(query, [key])).rows[0].bytes
  }
  const bytes = sharing
    ? JSON.stringify(
        await shareFile(sharing, { key, size }, () => read("bytes")),
      )
    : `"\\${await read("bytes::text")}"`
  return `{"bytes":${bytes},${JSON.stringify(row).slice(1)}`
}

async function* lines(
  { database, read }: Snapshot,
  sharing?: string,
): AsyncGenerator<Line> {
  yield { json: JSON.stringify(await headerOf(database)) }
  let row_count = 0
  for (const table of await listTables(database)) {
    const entry = (rows: string): string =>
      `{"table":${JSON.stringify(table.name)},"rows":[${rows}]}`
    for await (const rows of read(table)) {
      row_count += rows.length
      if (!table.file_key) {
        yield { json: entry(rows.join(",")) }
        continue
      }
      for (const row of rows) {
        const json = entry(await withBytes(database, table, row, sharing))
        yield { json, isFile: !sharing }
      }
    }
  }
  yield { json: JSON.stringify({ row_count }) }
}

const compress = promisify(gzip)

/**
 * Each line is a gzip member of its own, packed while the next is read. A
 * picture has no repeats, and looking for them would take most of the time.
 */
async function* packed(source: AsyncIterable<Line>): AsyncGenerator<Buffer> {
  let previous = Promise.resolve(Buffer.alloc(0))
  for await (const { json, isFile } of source) {
    const strategy = isFile ? constants.Z_HUFFMAN_ONLY : undefined
    const chunkSize = 1024 + (json.length >> 2)
    const next = compress(`${json}\n`, { level: 1, strategy, chunkSize })
    yield previous
    previous = next
  }
  yield previous
}

async function save(
  chunks: AsyncIterable<Buffer>,
  path: string,
  signal?: AbortSignal,
): Promise<void> {
  const output = await open(path, "wx", 0o600)
  try {
    let unsynced = 0
    for await (const chunk of chunks) {
      signal?.throwIfAborted()
      await output.appendFile(chunk)
      unsynced += chunk.length
      if (unsynced < BYTES_PER_SYNC) continue
      await output.datasync()
      unsynced = 0
    }
    await output.sync()
  } finally {
    await output.close()
  }
}

/** Writes beside `file` and then renames, so that `file` is always whole. */
export async function writeBackup(
  snapshot: Snapshot,
  file: string,
  { shareFiles, signal }: Writing = {},
): Promise<void> {
  const draft = `${file}.${randomUUID()}.part`
  try {
    const source = lines(snapshot, shareFiles ? dirname(file) : undefined)
    await save(packed(source), draft, signal)
    await rename(draft, file)
  } catch (error) {
    await rm(draft, { force: true })
    const { syscall, code } = error as NodeJS.ErrnoException
    throw syscall ? new OperatorError(`Cannot write ${file} (${code}).`) : error
  }
}
