import fc from "fast-check"
import { expect, test } from "vitest"
import { withSnapshot } from "../src/backup/snapshot"
import { listTables } from "../src/backup/tables"
import { pool } from "../src/lib/database/connection"
import { serve } from "./support/server"

serve()

const ROWS = 1500
const some = fc
  .tuple(fc.nat(ROWS), fc.nat(ROWS))
  .map(([from, count]) => `SELECT generate_series(${from}, ${from + count})`)

const change = fc.oneof(
  some.map((ids) => `UPDATE things SET n = n + 1 WHERE id IN (${ids})`),
  some.map((ids) => `DELETE FROM things WHERE id IN (${ids})`),
  some.map(
    (ids) => `INSERT INTO things ${ids} ON CONFLICT (id) DO UPDATE SET n = -1`,
  ),
  some.map((ids) => `BEGIN; DELETE FROM things WHERE id IN (${ids}); ROLLBACK`),
  fc.constant("VACUUM things"),
)

async function make(changes = []) {
  for (const statement of changes) await pool.query(statement)
}

test("a snapshot is of one moment, whatever is written while it is read", async () => {
  await pool.query(`CREATE TABLE things (
    id int PRIMARY KEY, n int DEFAULT 0, filler text DEFAULT repeat('ก', 100))`)
  const things = (await listTables(pool)).find(({ name }) => name === "things")
  const rounds = fc.array(fc.array(change, { maxLength: 3 }), {
    minLength: 4,
    maxLength: 4,
  })

  await fc.assert(
    fc.asyncProperty(rounds, async ([before, ...meanwhile]) => {
      await make([
        `TRUNCATE things; INSERT INTO things SELECT generate_series(1, ${ROWS})`,
        ...before,
      ])
      const { rows } = await pool.query("SELECT id, n FROM things ORDER BY id")
      const seen = []
      await withSnapshot(async ({ database, read }) => {
        await database.query("SELECT")
        await make(meanwhile.shift())
        for await (const batch of read(things)) {
          seen.push(...batch.map((row) => JSON.parse(row)))
          await make(meanwhile.shift())
        }
      })
      const brief = (list) => list.map(({ id, n }) => `${id}:${n}`).join()
      expect(brief(seen.sort((a, b) => a.id - b.id))).toBe(brief(rows))
    }),
    {
      seed: 1,
      numRuns: 12,
      examples: [[[[], ["DELETE FROM things", "VACUUM things"]]]],
    },
  )
  const left = await pool.query(
    "SELECT FROM pg_trigger WHERE tgname = 'backup'",
  )
  expect(left.rowCount).toBe(0)
})
