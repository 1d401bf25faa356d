import { afterAll, beforeAll, expect, test } from "vitest"
import { expectBooksBalance } from "./support/books"
import {
  addressOf,
  arrange,
  escaped,
  everyRoute,
  furnishedShop,
  send,
  serveEveryRoute,
} from "./support/samples"

await serveEveryRoute({ TRUST_PROXY: "1" })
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
const ODD_ESCAPES = [
  ...ODD_TEXT.map((text) => encodeURIComponent(text.toWellFormed())),
  "%E0%A4%A",
]
const ODD_TYPES = [
  "application/json",
  "application/json; charset=x",
  "multipart/form-data; boundary=b",
  "multipart/form-data",
]
const ODD_BODIES = [
  "{",
  "[]",
  "null",
  "--b\r\nnonsense",
  "[".repeat(50_000) + "]".repeat(50_000),
]

/** Functions that each replace one part of a value like this with an odd one. */
function* oddParts(example) {
  for (const [key, part] of Object.entries(example)) {
    const nested = part?.constructor === Object || Array.isArray(part)
    const whole = ODD_VALUES.map((odd) => () => odd)
    for (const spoil of [...whole, ...(nested ? oddParts(part) : [])]) {
      yield (value) =>
        Array.isArray(value)
          ? value.with(key, spoil(value[key]))
          : { ...value, [key]: spoil(value[key]) }
    }
  }
}

/** Functions that each give one odd part for a request like this. */
function* faults(route, example) {
  const inAddress = (oddParam, oddField) => (request) => ({
    address: addressOf(
      route,
      { ...escaped(request.params), ...oddParam },
      { ...escaped(request.query), ...oddField },
    ),
  })
  for (const key of Object.keys(example.params ?? {})) {
    for (const odd of ODD_ESCAPES.filter(Boolean))
      yield inAddress({ [key]: odd }, {})
  }
  for (const key of Object.keys(route.action.contract.query?.shape ?? {})) {
    for (const odd of [...ODD_ESCAPES, `1&${key}=2`, "WyJcdTAwMDAiLDFd"])
      yield inAddress({}, { [key]: odd })
  }
  if (["get", "delete"].includes(route.method)) return
  for (const spoil of oddParts(example.body ?? {}))
    yield ({ body }) => ({ body: spoil(body) })
  // A route that reads no body succeeds whatever it is sent.
  const bodies = example.body ? ODD_BODIES : ODD_BODIES.slice(0, 1)
  for (const type of ODD_TYPES) {
    for (const body of bodies)
      yield () => ({ headers: { "content-type": type }, body })
  }
}

let visitors = 0
/** Each comes from an address of its own, to stay under the rate limits. */
function sendAsNewVisitor(route, request, fault) {
  const odd = fault(request)
  const headers = {
    ...request.headers,
    ...odd.headers,
    "x-forwarded-for": `2001:db8:${(++visitors).toString(16)}::1`,
  }
  return send(route, { ...request, ...odd, headers })
}

test.each(everyRoute)("%s never fails on malformed input", async (_, route) => {
  let request = await arrange(route, shop)
  for (const fault of faults(route, request)) {
    let { status } = await sendAsNewVisitor(route, request, fault)
    // A link or an account has a limit of its own, so go on with a new one.
    if (status === 429) {
      request = await arrange(route, shop)
      status = (await sendAsNewVisitor(route, request, fault)).status
    }
    const turnedAway = route.access === "public" ? [429] : [401, 403, 429]
    if (status >= 500 || turnedAway.includes(status)) {
      expect.fail(`${status}: ${JSON.stringify(fault(request)).slice(0, 900)}`)
    }
    if (route.path === "/auth/sign-in") expect(status).not.toBe(200)
    // An order that is now cancelled, say, would refuse all the rest unread.
    if (status < 400 && route.method !== "get")
      request = await arrange(route, shop)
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
