import { readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { gunzipSync, gzipSync } from "node:zlib"
import { expect, test } from "vitest"
import { command } from "../../scripts/program"
import { restoreBackup } from "../src/backup/restore"
import { operate } from "../src/cli/operate"
import { openDatabase } from "../src/lib/database/connection"
import { format1Environment, SHOP_BACKUP, stored } from "./support/format-1"
import { FIRST_FORMAT, inspect, restore, scratch } from "./support/program"

async function everyTable(pool) {
  const { rows } = await pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'schema_versions'",
  )
  const tables = {}
  for (const { tablename } of rows) {
    const all = await pool.query(
      `SELECT to_jsonb(t)::text AS row FROM ${tablename} t`,
    )
    tables[tablename] = all.rows.map(({ row }) => row).sort()
  }
  return tables
}

test("a shop moves from PostgreSQL to the embedded database and back, every table equal", async () => {
  const homes = [
    await scratch(),
    { DATA_DIR: (await scratch()).DATA_DIR },
    await scratch(),
  ]
  let file = FIRST_FORMAT
  const contents = []
  for (const env of homes) {
    expect((await restore(file, env)).code).toBe(0)
    file = join(env.DATA_DIR, "moved.backup")
    expect((await command(["backup", file, "--demo"], env)).code).toBe(0)
    contents.push(await inspect(env, everyTable))
  }
  expect(contents[0].slips).not.toEqual([])
  expect(contents[1]).toEqual(contents[0])
  expect(contents[2]).toEqual(contents[0])
})

test("a damaged, foreign or newer backup is refused, and nothing is restored", async () => {
  const env = await scratch()
  const whole = readFileSync(FIRST_FORMAT)
  const text = gunzipSync(whole).toString()
  for (const [bytes, words] of [
    [Buffer.from("sku,name\n"), "not a whole"],
    [whole.subarray(0, whole.length / 2), "not a whole"],
    [gzipSync(text.replace(/.*\n$/, "")), "not a whole"],
    [
      gzipSync(text.replace(/"schema_version":\d+/, '"schema_version":999')),
      "newer",
    ],
    [gzipSync(text.replace('"kind":"demo"', '"kind":"shop"')), "real shop"],
  ]) {
    writeFileSync(join(env.DATA_DIR, "bad"), bytes)
    expect(await restore("bad", env)).toEqual({
      code: 1,
      output: expect.stringContaining(words),
    })
  }
  expect((await restore(FIRST_FORMAT, env)).code).toBe(0)
})

test("an old backup goes into a database that a newer release has started on", async () => {
  const env = await format1Environment(async () => (await openDatabase())())
  const ask = async (text) =>
    (await inspect(env, (pool) => pool.query(text))).rows
  await ask("CREATE TABLE not_ours AS SELECT 1 AS kept")
  await restoreBackup(SHOP_BACKUP)
  expect(await ask("SELECT FROM orders")).toHaveLength(25)
  expect(await ask("TABLE not_ours")).toEqual([{ kept: 1 }])
})

test("a backup leaves an older database as it is", async () => {
  const env = await format1Environment(stored.postgres)
  const before = await inspect(env, everyTable)
  const argument = join(env.DATA_DIR, "old.backup")
  expect(await operate({ task: "backup", argument })).toContain("Backed up")
  expect(await inspect(env, everyTable)).toEqual(before)
})
