import { afterAll, beforeAll, expect, test } from "vitest"
import { expectBooksBalance } from "./support/books"
import { everyRoute, furnishedShop, send } from "./support/samples"
import { serve } from "./support/server"

serve()
let shop
beforeAll(async () => {
  shop = await furnishedShop("mark")
})
afterAll(() => expectBooksBalance())

const ODD_TEXT = [
  "",
  "\0",
  "a\ud800",
  "'; --%\\",
  "x".repeat(3000),
  "-1",
  "1e99",
  "99999999999",
]
const ODD_VALUES = [
  ...ODD_TEXT,
  null,
  undefined,
  true,
  -1,
  1.5,
  2 ** 31,
  1e300,
  [],
  [null],
  {},
]

/** Copies of `value` that each have one part replaced by an odd one. */
function* spoiled(value) {
  for (const [key, part] of Object.entries(value)) {
    const nested = part?.constructor === Object || Array.isArray(part)
    for (const odd of [...ODD_VALUES, ...(nested ? spoiled(part) : [])]) {
      yield Array.isArray(value)
        ? value.with(key, odd)
        : { ...value, [key]: odd }
    }
  }
}

const routes = everyRoute
  .filter(([name]) => name !== "POST /auth/sign-out")
  .sort(([, a], [, b]) => (a.method === "delete") - (b.method === "delete"))

test.each(routes)("%s never fails on malformed input", async (_, route) => {
  const caller = shop.as[route.access]
  const [path, body] = [shop.pathOf(route), shop.bodyOf(route)]
  const method = route.method.toUpperCase()
  const check = async (call, what) => {
    const { status } = await call
    expect(status, JSON.stringify(what).slice(0, 400)).toBeLessThan(500)
    expect(status).not.toBe(route.path === "/auth/sign-in" ? 200 : 401)
  }

  const escaped = ODD_TEXT.map((text) =>
    encodeURIComponent(text.toWellFormed()),
  ).concat("%E0%A4%A")
  for (const odd of route.path.includes(":") ? escaped.filter(Boolean) : []) {
    await check(
      send(caller, route, route.path.replace(/:\w+/g, odd), body),
      odd,
    )
  }
  for (const key of Object.keys(route.action.contract.query?.shape ?? {})) {
    for (const odd of [...escaped, `1&${key}=2`, "WyJcdTAwMDAiLDFd"]) {
      await check(send(caller, route, `${path}?${key}=${odd}`, body), [
        key,
        odd,
      ])
    }
  }
  if (!body) return
  for (const odd of spoiled(body))
    await check(send(caller, route, path, odd), odd)
  for (const type of [
    "application/json",
    "application/json; charset=x",
    "multipart/form-data; boundary=b",
    "multipart/form-data",
  ]) {
    for (const text of [
      "{",
      "[]",
      "null",
      "--b\r\nnonsense",
      "[".repeat(50_000) + "]".repeat(50_000),
    ]) {
      await check(caller.call(method, path, text, { "content-type": type }), [
        type,
        text,
      ])
    }
  }
})

test("a body past the limit is refused, and an unknown path is a JSON 404", async () => {
  expect(
    (await shop.owner.post("/orders", { note: "x".repeat(300_000) })).status,
  ).toBe(413)
  expect(await shop.owner.get("/nowhere")).toMatchObject({
    status: 404,
    body: { code: "not_found" },
  })
})
