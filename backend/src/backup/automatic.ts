// When the embedded database is backed up without being asked.
import { DateTime } from "luxon"
import { pool } from "../lib/database/connection"
import type { Found } from "../lib/database/migrate"
import { log } from "../lib/log"
import { settings } from "../lib/settings"
import { addBackup, keptBackups, makeRoom } from "./folder"
import { snapshotOf, withSnapshot } from "./snapshot"
import { holdsShop } from "./tables"

const PAUSE_AFTER_FAILURE_MS = 3600_000

let notBefore = 0

const today = (): string => DateTime.now().toISODate()

/** Makes today's backup, unless there is one. */
export async function keepDailyBackup(signal?: AbortSignal): Promise<void> {
  await makeRoom(pool)
  const file = `${today()}.backup`
  const made = (await keptBackups()).includes(file)
  if (made || Date.now() < notBefore || !(await holdsShop(pool))) return

  notBefore = Date.now() + PAUSE_AFTER_FAILURE_MS
  await withSnapshot((snapshot) =>
    addBackup(snapshot, file, { shareFiles: true, signal }),
  )
  notBefore = 0
}

/** Leaves a backup that the release which wrote the data can restore. */
export async function backUpBeforeUpgrade(found: Found): Promise<void> {
  const { client, schema, version } = found
  const outdated = version > 0 && version < (await schema.getMaxVersion())
  if (settings.databaseUrl || !outdated || !(await holdsShop(client))) return
  log.info({ version }, "backing up before the upgrade")
  await addBackup(
    snapshotOf(client),
    `${today()}-before-upgrade-${version}.backup`,
    // The first release reads no shared files.
    { shareFiles: version > 1 },
  )
}
