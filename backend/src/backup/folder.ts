// The backups that the server makes by itself lie on the data's own disk, so
// they leave room for the data, and give way as it grows.
import { mkdir, readdir, rm, stat, statfs } from "node:fs/promises"
import { join } from "node:path"
import { log } from "../lib/log"
import { OperatorError } from "../lib/operator-error"
import { settings } from "../lib/settings"
import { sharedBytes } from "./shared-files"
import type { Snapshot } from "./snapshot"
import type { Queryable } from "./tables"
import { writeBackup, type Writing } from "./write"

const MB = 2 ** 20
const KEPT = 7
const OURS = /^\d{4}-\d\d-\d\d(-before-upgrade-\d+)?\.backup(\..+\.part)?$/

/** As much stays free as the database takes, within these bounds. */
const RESERVE = { least: 200 * MB, most: 2048 * MB }

function inFolder(name = ""): string {
  return join(settings.dataDir, "backups", name)
}

/** The oldest comes first. */
export async function keptBackups(ending = ".backup"): Promise<string[]> {
  await mkdir(inFolder(), { recursive: true })
  const names = await readdir(inFolder())
  return names.filter((name) => OURS.test(name) && name.endsWith(ending)).sort()
}

async function bytesOf(database: Queryable, query: string): Promise<number> {
  const { rows } = await database.query(`SELECT (${query}) AS bytes`)
  return Number(rows[0].bytes)
}

/** Rows pack to less than their size in the database. Files do not pack. */
async function bytesNeeded(
  database: Queryable,
  { shareFiles }: Writing,
): Promise<number> {
  const whole = await bytesOf(
    database,
    `(SELECT sum(pg_relation_size(oid)) FROM pg_class
      WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace)
     + (SELECT coalesce(sum(octet_length(bytes)), 0) FROM slips)
     + (SELECT coalesce(sum(octet_length(bytes)), 0) FROM pictures)`,
  )
  return Math.max(0, whole - (shareFiles ? await sharedBytes(inFolder()) : 0))
}

/**
 * Deletes the oldest backups, but never the latest, if that makes room for
 * `needed` bytes and the reserve. Returns how many bytes are still lacking.
 */
export async function makeRoom(
  database: Queryable,
  needed = 0,
): Promise<number> {
  const { bavail, bsize } = await statfs(settings.dataDir)
  const left = bavail * bsize - needed
  if (left >= RESERVE.most) return 0
  const data = await bytesOf(database, "pg_database_size(current_database())")
  const lacking = Math.min(Math.max(data, RESERVE.least), RESERVE.most) - left

  const spare: string[] = []
  let freed = 0
  for (const name of (await keptBackups()).slice(0, -1)) {
    if (freed >= lacking) break
    spare.push(name)
    freed += (await stat(inFolder(name))).size
  }
  if (freed < lacking) return lacking - freed
  for (const file of spare) {
    await rm(inFolder(file))
    log.warn({ file }, "old backup deleted, as the disk is nearly full")
  }
  return 0
}

/** Writes a backup where there is room for it, and keeps the latest seven. */
export async function addBackup(
  snapshot: Snapshot,
  file: string,
  writing: Writing,
): Promise<void> {
  for (const draft of await keptBackups(".part")) await rm(inFolder(draft))
  const { database } = snapshot
  const lacking = await makeRoom(database, await bytesNeeded(database, writing))
  if (lacking > 0) {
    throw new OperatorError(
      `There is no room for ${inFolder(file)}. Free ${Math.ceil(lacking / MB)} MB on that disk.`,
    )
  }
  await writeBackup(snapshot, inFolder(file), writing)
  for (const old of (await keptBackups()).slice(0, -KEPT)) {
    if (old !== file) await rm(inFolder(old))
  }
  log.info({ file }, "backup written")
}
