import { join } from "node:path"
import { expect, test } from "vitest"
import { command } from "../../scripts/program"
import { inspect, scratch } from "./support/program"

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
  let file = join(import.meta.dirname, "fixtures/format-1.backup")
  const contents = []
  for (const env of homes) {
    expect((await command(["restore", file, "--demo"], env)).code).toBe(0)
    file = join(env.DATA_DIR, "moved.backup")
    expect((await command(["backup", file, "--demo"], env)).code).toBe(0)
    contents.push(await inspect(env, everyTable))
  }
  expect(contents[0].slips).not.toEqual([])
  expect(contents[1]).toEqual(contents[0])
  expect(contents[2]).toEqual(contents[0])
}, 120_000)
