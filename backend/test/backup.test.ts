import { join } from "node:path"
import { expect, test } from "vitest"
import { command } from "../../scripts/program"
import { expectBooksBalance } from "./support/books"
import { ok } from "./support/client"
import {
  demoOwner,
  FIRST_FORMAT,
  inspect,
  restore,
  runServer,
  scratch,
} from "./support/program"

test("a backup in the first format opens, and the shop carries on from it", async () => {
  const env = await scratch()
  expect((await restore(FIRST_FORMAT, env)).code).toBe(0)
  expect((await restore(FIRST_FORMAT, env)).output).toContain(
    "already holds data",
  )

  const server = await runServer(env)
  const { owner, request } = await demoOwner(server)
  const { items } = await ok(owner.get("/orders?limit=100"))
  expect(new Set(items.map((order) => order.status)).size).toBe(5)
  const reviewed = await ok(
    owner.get(
      `/orders/${items.find((order) => order.status === "payment_review").id}`,
    ),
  )
  expect(
    (await owner.get(reviewed.transfer_notices.at(-1).slip_url)).headers.get(
      "content-type",
    ),
  ).toMatch(/^image/)
  const confirmed = await ok(
    owner.post(`/orders/${reviewed.id}/confirm-payment`),
  )
  expect(confirmed.events.at(-1).kind).toBe("payment_confirmed")
  await ok(owner.post(`/orders/${reviewed.id}/ship`))
  expect((await ok(owner.post("/orders", request))).number).toBe(
    items.length + 1,
  )

  // A backup taken amid writes is of one moment.
  let busy = true
  const clerk = (async () => {
    while (busy) await ok(owner.post("/orders", request))
  })()
  await command(["backup", "busy.backup", "--demo"], env)
  busy = false
  await clerk
  const copy = await scratch()
  expect((await restore(join(env.DATA_DIR, "busy.backup"), copy)).code).toBe(0)
  await inspect(copy, expectBooksBalance)
})
