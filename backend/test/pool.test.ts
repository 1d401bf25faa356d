import { randomUUID } from "node:crypto"
import { expect, inject, onTestFinished, test } from "vitest"
import { db, pool } from "../src/lib/database/connection"
import { isOutage, violates } from "../src/lib/database/errors"
import { PREPARED, SteadyPool } from "../src/lib/database/pool"
import { prepared, raw, select, sql } from "../src/lib/database/sql"
import { serve } from "./support/server"
import { openShop } from "./support/shop"

serve()

test("a refused row names its constraint, through the pool and through Prisma", async () => {
  const [shop, other] = [await openShop(), await openShop()]
  const { id } = await shop.product(1)
  const user = await db.user.findUniqueOrThrow({ where: { email: shop.email } })
  for (const [kind, name, model, row, column, value] of [
    ["check", "products_stock_in_bounds", "product", id, "stock_reserved", 2],
    ["check", "products_price_minor_check", "product", id, "price_minor", -1],
    [
      "foreign_key",
      "products_shop_id_fkey",
      "product",
      id,
      "shop_id",
      randomUUID(),
    ],
    ["unique", "users_email_key", "user", user.id, "email", other.email],
  ]) {
    const update = sql`UPDATE ${raw(`${model}s SET ${column} = '${value}' WHERE id = '${row}'`)}`
    const change = { where: { id: row }, data: { [column]: value } }
    for (const write of [
      () => select(db, update),
      () => db.$transaction((tx) => select(tx, update)),
      () => db[model].update(change),
      () => db.$transaction((tx) => tx[model].update(change)),
    ]) {
      const error = await write().catch((refused) => refused)
      expect(violates(error, kind)).toBe(true)
      expect(violates(error, kind, name)).toBe(true)
      expect(violates(error, kind, name.slice(0, -1))).toBe(false)
      expect(violates(error, "check", "products_stock_in_bounds")).toBe(
        column === "stock_reserved",
      )
    }
  }
})

/** A pool of one connection, so that a test can ask it what it holds. */
function onePool() {
  if (!inject("clusterUrl")) return pool
  const single = new SteadyPool({ ...pool.options, max: 1 })
  onTestFinished(() => single.end())
  return single
}

async function plansOf(single, mark) {
  const { rows } = await single.query(
    `SELECT (generic_plans + custom_plans)::int AS runs
     FROM pg_prepared_statements WHERE statement LIKE '%' || $1`,
    [mark],
  )
  return rows
}

test("a marked statement is prepared once, and outlives a refused one", async () => {
  const single = onePool()
  const marked = { text: `${PREPARED} SELECT 6 / $1::int AS marked` }
  expect((await single.query(marked, [2])).rows).toEqual([{ marked: 3 }])
  await single.query(marked, [3])
  await expect(single.query("SELECT 1 / 0")).rejects.toThrow("division")
  await single.query({ text: "SELECT $1::int AS plain" }, [1])

  expect(await plansOf(single, "AS marked")).toEqual([{ runs: 2 }])
  expect(await plansOf(single, "AS plain")).toEqual([])
})

test("a statement is prepared inside Prisma's transactions too", async () => {
  await db.$transaction(async (tx) => {
    await prepared(tx, sql`SELECT ${1}::int AS inside`)
    const held = sql`SELECT name FROM pg_prepared_statements WHERE statement LIKE '%AS inside'`
    expect(await select(tx, held)).toHaveLength(1)
  })
})

test("statements sent together each get their own answer or error", async () => {
  const divisors = Array.from({ length: 1200 }, (_, n) => n % 4)
  const answers = await Promise.all(
    divisors.map((n) =>
      prepared(db, sql`SELECT 12 / ${n}::int AS share`).then(
        ([{ share }]) => share,
        ({ code }) => code,
      ),
    ),
  )
  expect(answers).toEqual(divisors.map((n) => (n ? 12 / n : "22012")))
})

test("no statement joins another's transaction, or keeps it waiting for ever", async () => {
  const single = onePool()
  await single.query("CREATE TEMP TABLE marks (n int)")
  const mark = () => single.query("INSERT INTO marks VALUES (1)")
  let [sent, busy] = [0, true]
  const senders = [1, 2, 3].map(async () => {
    for (; busy; sent++) await mark()
  })

  const client = await single.connect()
  await client.query("BEGIN")
  const meanwhile = mark()
  await client.query("INSERT INTO marks VALUES (1000000)")
  await client.query("ROLLBACK")
  busy = false
  client.release()
  await Promise.all([meanwhile, ...senders])

  const { rows } = await single.query("SELECT sum(n)::int FROM marks")
  expect(rows).toEqual([{ sum: sent + 1 }])
})

test.runIf(inject("clusterUrl"))(
  "a lost connection fails its statement, and the next is set up anew",
  async () => {
    const single = onePool()
    await expect(
      single.query("SELECT pg_terminate_backend(pg_backend_pid())"),
    ).rejects.toSatisfy(isOutage)
    expect((await single.query("SHOW jit")).rows).toEqual([{ jit: "off" }])
  },
)
