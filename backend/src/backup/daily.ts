import { mkdir, readdir, rm } from "node:fs/promises"
import { join } from "node:path"
import { DateTime } from "luxon"
import { log } from "../lib/log"
import { settings } from "../lib/settings"
import { hasShop } from "../services/accounts/setup.service"
import { writeBackup } from "./write"

const KEPT = 7
const DAILY = /^\d{4}-\d\d-\d\d\.backup/
const PAUSE_AFTER_FAILURE_MS = 3600_000

let notBefore = 0

/** Makes today's backup unless there is one, and keeps the latest seven. */
export async function keepDailyBackup(): Promise<void> {
  const folder = join(settings.dataDir, "backups")
  const today = `${DateTime.now().toISODate()}.backup`
  await mkdir(folder, { recursive: true })
  const names = (await readdir(folder))
    .filter((name) => DAILY.test(name))
    .sort()
  if (names.includes(today) || Date.now() < notBefore || !(await hasShop()))
    return

  // Orders wait for a backup, so one that fails is not tried every minute.
  notBefore = Date.now() + PAUSE_AFTER_FAILURE_MS
  await writeBackup(join(folder, today))
  notBefore = 0
  const kept = names.filter((name) => name.endsWith(".backup")).slice(1 - KEPT)
  for (const name of names.filter((name) => !kept.includes(name))) {
    await rm(join(folder, name))
  }
  log.info({ file: today }, "daily backup written")
}
