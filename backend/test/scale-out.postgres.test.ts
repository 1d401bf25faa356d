import { expect, onTestFinished, test } from "vitest"
import { freePort } from "../../scripts/free-port"
import { startCluster } from "../../scripts/throwaway-postgres"
import { expectBooksBalance, expectNoDeadlock } from "./support/books"
import { client, ok } from "./support/client"
import { listen } from "./support/device"
import { demoOwner, inspect, runServer, scratch } from "./support/program"

const twin = async (env) => ({ ...env, PORT: String(await freePort()) })

test("servers that start together on an empty database migrate it once", async () => {
  const env = await scratch()
  const servers = await Promise.all(
    [env, await twin(env), await twin(env)].map((each) =>
      runServer(each, "start"),
    ),
  )
  for (const { origin } of servers)
    expect((await fetch(`${origin}/health`)).status).toBe(204)
})

test("two servers never oversell, expire each order once, and share live updates", async () => {
  const env = await scratch()
  const [one, two] = [await runServer(env), await runServer(await twin(env))]
  const { owner, product, request } = await demoOwner(one, 10)
  const clerks = [owner, client(owner.token, two.origin)]

  const replies = await Promise.all(
    Array.from({ length: 60 }, (_, i) =>
      clerks[i % 2].post("/orders", request),
    ),
  )
  const placed = replies
    .filter(({ status }) => status === 201)
    .map(({ body }) => body.id)
  expect([
    placed.length,
    replies.filter(({ status }) => status === 409).length,
  ]).toEqual([10, 50])

  await inspect(env, async (pool) => {
    await pool.query(
      "UPDATE orders SET expires_at = now() WHERE id = ANY($1)",
      [placed],
    )
    await expect
      .poll(
        async () => (await ok(owner.get(`/products/${product.id}`))).available,
      )
      .toBe(10)
    const expiries = await pool.query(
      "SELECT FROM order_events WHERE kind = 'expired' AND order_id = ANY($1)",
      [placed],
    )
    expect(expiries.rowCount).toBe(10)
    await expectBooksBalance(pool)
    await expectNoDeadlock(pool)
  })

  const device = await listen(owner.token, two.origin)
  await ok(owner.post("/delivery-methods", { name: "New", fee_minor: 1 }))
  await expect.poll(() => device.heard.flat()).toContain("settings")
  await ok(owner.post("/auth/sign-out"))
  await expect.poll(() => device.socket.connected).toBe(false)
})

test("while PostgreSQL is away requests get 503, and then the server recovers", async () => {
  const cluster = await startCluster()
  onTestFinished(cluster.remove)
  const server = await runServer({
    ...(await scratch()),
    DATABASE_URL: cluster.url,
  })
  const { owner, product, request } = await demoOwner(server)
  const statuses = new Set()
  let busy = true
  const clerks = [
    () => owner.post("/orders", request),
    () =>
      owner.post(`/products/${product.id}/stock-adjustments`, {
        delta: 1,
        reason: "Count",
      }),
    () => owner.get("/members"),
    () => owner.get("/health"),
  ].map(async (call) => {
    while (busy) statuses.add((await call()).status)
  })

  for (const mode of ["fast", "immediate"]) {
    await ok(owner.post("/orders", request))
    cluster.stop(mode)
    expect((await owner.post("/orders", request)).body.code).toBe("unavailable")
    cluster.start()
    await expect
      .poll(async () => (await owner.post("/orders", request)).status)
      .toBe(201)
  }
  busy = false
  await Promise.all(clerks)
  expect([...statuses].sort()).toEqual([200, 201, 204, 503])
  await inspect({ DATABASE_URL: cluster.url }, expectBooksBalance)
})
