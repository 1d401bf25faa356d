import { beforeAll, expect, test } from "vitest"
import { z } from "zod"
import { Prisma } from "../src/generated/prisma/client"
import { db } from "../src/lib/database/connection"
import { client, ok } from "./support/client"
import { everyRoute, furnishedShop, send } from "./support/samples"
import { serve } from "./support/server"
import { signIn } from "./support/shop"

serve()
let ours, theirs
beforeAll(async () => {
  ours = await furnishedShop("ours")
  theirs = await furnishedShop("their-secret")
})

const guarded = everyRoute.filter(([, route]) => route.access !== "public")
const namesRecords = ([, route]) =>
  /:/.test(route.path) ||
  (/\/(orders|reservations)$/.test(route.path) && route.method === "post")

/** Every row of every table. */
function everything() {
  const models = Object.keys(Prisma.ModelName).map(
    (name) => db[name[0].toLowerCase() + name.slice(1)],
  )
  return Promise.all(models.map((model) => model.findMany()))
}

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
    "/setup",
  ])
})

test.each(guarded)("%s turns away the wrong credentials", async (_, route) => {
  const status = async (caller) =>
    (await send(caller, route, ours.pathOf(route), ours.bodyOf(route))).status
  const wrongKind =
    ours.as[route.access === "storefront" ? "owner" : "storefront"]
  expect([await status(client()), await status(wrongKind)]).toEqual([401, 401])
  if (route.access === "owner") expect(await status(ours.staff)).toBe(403)
})

test("no route finds or changes another shop's records", async () => {
  const before = await everything()
  for (const [name, route] of guarded.filter(namesRecords)) {
    const { status } = await send(
      ours.as[route.access],
      route,
      theirs.pathOf(route),
      theirs.bodyOf(route),
    )
    expect(status, name).toBe(404)
  }
  const edit = {
    ...theirs.bodyOf({ path: "/orders/:id" }),
    delivery_method_id: ours.delivery.id,
    payment_method_id: ours.payment.id,
  }
  expect(
    (await ours.owner.put(`/orders/${ours.ids.orders}`, edit)).status,
  ).toBe(404)
  expect(await everything()).toEqual(before)
})

test.each(guarded)(
  "%s answers as its contract says, with nothing of another shop",
  async (_, route) => {
    const caller =
      route.path === "/auth/sign-out"
        ? await signIn(ours.email)
        : ours.as[route.access]
    const queries =
      route.method === "get"
        ? [
            "?q=1",
            "?q=secret",
            `?q=&ids=${theirs.ids.products}&customer_id=${theirs.ids.customers}`,
            "",
          ]
        : [""]
    for (const query of queries) {
      const body =
        route.path === "/chat/read" ? theirs.bodyOf(route) : ours.bodyOf(route)
      const answer = await send(caller, route, ours.pathOf(route) + query, body)
      expect(answer.status).toBeLessThan(500)
      for (const theirOwn of [theirs.id, ...Object.values(theirs.ids)]) {
        expect(JSON.stringify(answer.body)).not.toContain(theirOwn)
      }
      // Parsing drops unknown fields, so equality shows that none leaked.
      const { returns } = route.action.contract
      if (returns && answer.status < 300)
        expect(z.parse(returns, answer.body)).toEqual(answer.body)
    }
  },
)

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
