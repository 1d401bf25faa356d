import { randomUUID } from "node:crypto"
import { expect, test } from "vitest"
import { db } from "../src/lib/database/connection"
import { violates } from "../src/lib/database/errors"
import { raw, select, sql } from "../src/lib/database/sql"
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
