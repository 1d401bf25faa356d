import {
  cpSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
} from "node:fs"
import disk from "node:fs/promises"
import { syncBuiltinESMExports } from "node:module"
import { join } from "node:path"
import { gunzipSync } from "node:zlib"
import { afterEach, expect, onTestFinished, test, vi } from "vitest"
import { backUpBeforeUpgrade, keepDailyBackup } from "../src/backup/automatic"
import { restoreBackup } from "../src/backup/restore"
import { openDatabase, pool } from "../src/lib/database/connection"
import { paths } from "../src/lib/paths"
import { format1Environment, SHOP_BACKUP, stored } from "./support/format-1"
import { runServer } from "./support/program"

afterEach(() => {
  vi.useRealTimers()
  vi.restoreAllMocks()
  syncBuiltinESMExports()
})

const MB = 2 ** 20

async function firstReleaseFolder() {
  const env = await format1Environment(stored.folder)
  const inFolder = (name = "") => join(env.DATA_DIR, "shop/backups", name)
  mkdirSync(inFolder())
  const list = (pattern) =>
    readdirSync(inFolder(), { recursive: true })
      .filter((name) => pattern.test(name))
      .sort()
  return {
    env,
    inFolder,
    backups: () => list(/backup/),
    files: () => list(/^files.{5}/),
  }
}

/** A backup's version and rows, as the first release's restore reads them. */
function contentsOf(file) {
  const lines = gunzipSync(readFileSync(file)).toString().trim().split("\n")
  const [header, ...entries] = lines.map((line) => JSON.parse(line))
  const rows = entries.flatMap(({ table, rows = [] }) =>
    rows.map((row) => JSON.stringify([table, Object.entries(row).sort()])),
  )
  return {
    version: header.schema_version,
    rows: rows.sort(),
    ...entries.at(-1),
  }
}

function leaveFree(megabytes) {
  vi.spyOn(disk, "statfs").mockResolvedValue({ bavail: megabytes, bsize: MB })
  syncBuiltinESMExports()
}

function backUpOn(day, signal?) {
  vi.setSystemTime(`${day}T12:00Z`)
  return keepDailyBackup(signal)
}

test("an upgrade that fails changes nothing, and one that works is backed up first", async () => {
  const { env, inFolder, backups } = await firstReleaseFolder()
  const broken = join(env.DATA_DIR, "migrations")
  cpSync(paths.migrations, broken, { recursive: true })
  writeFileSync(join(broken, "900.do.fail.sql"), "SELECT 1 / 0")
  vi.spyOn(paths, "migrations", "get").mockReturnValueOnce(broken)
  await expect(openDatabase({ prepare: backUpBeforeUpgrade })).rejects.toThrow(
    "division by zero",
  )
  rmSync(inFolder(), { recursive: true })

  await runServer(env, "start")
  const [name] = backups()
  expect(name).toMatch(/-before-upgrade-1\.backup$/)
  expect(contentsOf(inFolder(name))).toEqual(contentsOf(SHOP_BACKUP))
})

test("seven daily backups are kept, which share each slip and picture", async () => {
  const { inFolder, backups, files } = await firstReleaseFolder()
  writeFileSync(inFolder("mine.backup"), "")
  writeFileSync(inFolder("2030-01-01.backup.left-by-a-crash.part"), "")
  const everyFile = async () =>
    (
      await pool.query(
        "SELECT md5(bytes) FROM slips UNION ALL SELECT md5(bytes) FROM pictures ORDER BY 1",
      )
    ).rows
  const close = await openDatabase()
  const original = await everyFile()

  await backUpOn("2030-01-01")
  const [intact, cut] = files().map((name) => inFolder(name))
  const written = [intact, inFolder("2030-01-01.backup")].map((path) =>
    statSync(path),
  )
  await backUpOn("2030-01-01")
  expect(statSync(inFolder("2030-01-01.backup"))).toEqual(written[1])
  truncateSync(cut, 10)
  await expect(backUpOn("2030-01-02", AbortSignal.abort())).rejects.toThrow(
    "aborted",
  )
  const week = [3, 4, 5, 6, 7, 8, 9].map((day) => `2030-01-0${day}`)
  for (const day of week.slice(0, -1))
    writeFileSync(inFolder(`${day}.backup`), "")
  await backUpOn("2030-01-09")
  await close()

  const latest = inFolder("2030-01-09.backup")
  expect(backups()).toEqual([...week, "mine"].map((name) => `${name}.backup`))
  expect(files()).toHaveLength(original.length)
  expect(statSync(intact)).toEqual(written[0])
  expect(written[0].mode & 0o077).toBe(0)
  expect(contentsOf(latest).rows.join()).not.toContain("\\x")

  await format1Environment(() => {})
  const bytes = readFileSync(intact)
  rmSync(intact)
  await expect(restoreBackup(latest)).rejects.toThrow(`${intact} is missing`)
  writeFileSync(intact, bytes)
  await restoreBackup(latest)
  onTestFinished(await openDatabase())
  expect(await everyFile()).toEqual(original)
})

test("daily backups leave room on the disk, and give way as it fills", async () => {
  const { inFolder, backups, files } = await firstReleaseFolder()
  const days = (...list) => list.map((day) => `2031-01-0${day}.backup`)
  for (const name of days(1, 2, 3, 4)) {
    writeFileSync(inFolder(name), "")
    truncateSync(inFolder(name), 30 * MB)
  }

  leaveFree(100)
  await expect(openDatabase({ prepare: backUpBeforeUpgrade })).rejects.toThrow(
    "Free 11 MB",
  )
  onTestFinished(await openDatabase())
  await expect(backUpOn("2031-01-05")).rejects.toThrow("Free 11 MB")
  expect([backups(), files()]).toEqual([days(1, 2, 3, 4), []])

  leaveFree(200)
  await backUpOn("2031-01-06")
  expect(backups()).toEqual(days(2, 3, 4, 6))

  leaveFree(150)
  await backUpOn("2031-01-06")
  expect(backups()).toEqual(days(4, 6))
})
