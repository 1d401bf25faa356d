import { beforeAll, expect, test, vi } from "vitest"
import { z } from "zod"
import { successStatus } from "../src/controllers/action"
import { Prisma } from "../src/generated/prisma/client"
import { db } from "../src/lib/database/connection"
import { client, ok } from "./support/client"
import {
  arrange,
  everyRoute,
  furnishedShop,
  samples,
  send,
  serveEveryRoute,
} from "./support/samples"

await serveEveryRoute()

const ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g
const idsIn = (value) => JSON.stringify(value).match(ID) ?? []
const guarded = everyRoute.filter(([, route]) => route.access !== "public")

/** Every row of every table, once no mail is on its way. */
async function everything() {
  await vi.waitUntil(
    async () => !(await db.emailLog.count({ where: { state: "queued" } })),
    20_000,
  )
  const models = Object.keys(Prisma.ModelName).map(
    (name) => db[name[0].toLowerCase() + name.slice(1)],
  )
  return Promise.all(models.map((model) => model.findMany()))
}

let ours, staff, theirs, theirIds
const theirRequests = []
beforeAll(async () => {
  theirs = await furnishedShop("their-secret")
  for (const [name, route] of guarded.filter(([name]) => samples[name])) {
    theirRequests.push([name, route, await arrange(route, theirs)])
  }
  // So far, theirs is the only shop.
  theirIds = new Set((await everything()).flat().map((row) => row.id))
  ours = await furnishedShop("ours")
  staff = await ours.hire()
})

const theirsIn = (value) => idsIn(value).filter((id) => theirIds.has(id))

test("every sample is of a route", () => {
  const routes = everyRoute.map(([name]) => name)
  expect(Object.keys(samples).filter((name) => !routes.includes(name))).toEqual(
    [],
  )
})

test("only these routes are open to all", () => {
  const open = everyRoute.filter(([, route]) => route.access === "public")
  const areas = new Set(
    open.map(([, route]) => route.path.replace(/\/:.*/, "")),
  )
  expect([...areas].sort()).toEqual([
    "/auth/sign-in",
    "/fonts",
    "/health",
    "/images",
    "/invoice",
    "/payments/callback",
    "/plugins/chat-orders-woocommerce.zip",
    "/setup",
  ])
})

// Ahead of the samples that open online payments, whose rows change by themselves.
test("no route finds or changes another shop's records", async () => {
  const before = await everything()
  for (const [name, route, request] of theirRequests) {
    const inPath = route.path.includes(":")
    if (!inPath && theirsIn([request.body]).length === 0) continue
    const caller = ours.as[route.access]
    expect((await send(route, { ...request, caller })).status, name).toBe(404)
  }
  const { id, revision } = ours.someOrder
  const edit = ours.orderBody({ lines: theirs.orderBody().lines, revision })
  expect((await ours.owner.put(`/orders/${id}`, edit)).status).toBe(404)
  expect(await everything()).toEqual(before)
})

test.each(everyRoute)("%s answers as its contract says", async (_, route) => {
  const { contract } = route.action
  const { status, headers, body } = await send(
    route,
    await arrange(route, ours),
  )
  expect(status, JSON.stringify(body).slice(0, 400)).toBe(
    successStatus(contract),
  )
  expect(theirsIn(body)).toEqual([])
  if (contract.returns) {
    // Parsing drops unknown fields, so equality shows that none leaked.
    expect(z.parse(contract.returns, body)).toEqual(body)
  } else if (status === 303) {
    expect(headers.get("location")).toBeTruthy()
  } else if (contract.sends) {
    expect(headers.get("content-type")).toContain(
      contract.sends.replace("*", ""),
    )
  } else {
    expect(body).toBe("")
  }
})

test.each(guarded)("%s turns away the wrong credentials", async (_, route) => {
  const request = await arrange(route, ours)
  const status = async (caller) =>
    (await send(route, { ...request, caller })).status
  const wrongKind =
    ours.as[route.access === "storefront" ? "owner" : "storefront"]
  expect([await status(client()), await status(wrongKind)]).toEqual([401, 401])
  if (route.access === "owner") expect(await status(staff)).toBe(403)
})

test.each(guarded.filter(([, route]) => route.method === "get"))(
  "%s shows nothing of another shop",
  async (_, route) => {
    const request = await arrange(route, ours)
    for (const search of [
      {},
      { q: "1" },
      { q: "secret" },
      { ids: theirs.someProduct.id, customer_id: theirs.someOrder.customer_id },
    ]) {
      const query = { ...request.query, ...search }
      const body = await ok(send(route, { ...request, query }))
      expect(theirsIn(body)).toEqual([])
      expect(JSON.stringify(body)).not.toContain(theirs.mark)
    }
  },
)

test("a chat is read by the shop's own products and customers", async () => {
  const { body } = await samples["POST /chat/read"](theirs)
  const read = async ({ owner }) =>
    theirsIn(await ok(owner.post("/chat/read", body)))
  expect(await read(theirs)).not.toEqual([])
  expect(await read(ours)).toEqual([])
})

test("/openapi.json describes every route", async () => {
  const { paths } = await ok(client().get("/openapi.json"))
  for (const [name, { method, path }] of everyRoute) {
    expect(paths[path.replace(/:(\w+)/g, "{$1}")], name).toHaveProperty(method)
  }
  const placing = paths["/orders"].post.requestBody.content["application/json"]
  expect(placing.schema.required).toEqual(
    expect.arrayContaining(["customer", "lines"]),
  )
})
