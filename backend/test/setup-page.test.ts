import { beforeEach, expect, test } from "vitest"
import { db } from "../src/lib/database/connection"
import { issueSetupLink } from "../src/services/accounts/setup.service"
import { client, ok } from "./support/client"
import { serve } from "./support/server"
import { openShop, PASSWORD, signIn } from "./support/shop"

serve()
const visitor = client()
let path
beforeEach(async () => {
  path = new URL(await issueSetupLink()).pathname
})

const submit = (changed, query = "") =>
  visitor.post(
    path + query,
    new URLSearchParams({
      shop_name: "ร้านดอกไม้",
      currency: "THB",
      country: "TH",
      time_zone: "Asia/Bangkok",
      language: "th",
      name: "Dao",
      email: "dao@example.com",
      password: PASSWORD,
      ...changed,
    }),
  )
const selected = (html) =>
  [...html.matchAll(/<option value="([^"]+)" selected/g)].map(
    (match) => match[1],
  )

test("the form has Thai defaults, either language and no script", async () => {
  const { status, body } = await visitor.get(path)
  expect(status).toBe(200)
  expect(selected(body)).toEqual(["TH", "THB", "Asia/Bangkok", "th"])
  expect(body).toContain("Create shop")
  expect(body).not.toContain("<script")
  const thai = { "accept-language": "th-TH" }
  expect((await visitor.get(path, thai)).body).toContain("สร้างร้าน")
  expect((await visitor.get(`${path}?lang=en`, thai)).body).toContain(
    "Create shop",
  )
})

test("it creates the shop and its owner, and spends the link", async () => {
  const done = await submit({ email: " Dao@Example.com ", currency: "JPY" })
  expect([done.status, done.headers.get("location")]).toEqual([303, "/app"])
  expect(await ok((await signIn("dao@example.com")).get("/me"))).toMatchObject({
    member: { role: "owner", name: "Dao" },
    shop: {
      name: "ร้านดอกไม้",
      currency: "JPY",
      language: "th",
      contact_email: "dao@example.com",
    },
  })
  for (const again of [await visitor.get(path), await submit({ name: "" })]) {
    expect(again.status).toBe(404)
    expect(again.body).toContain("This link was used or has expired")
    expect(again.body).not.toContain("<form")
  }
})

test("an error keeps what was typed, but for the password", async () => {
  const shops = await db.shop.count()
  const { status, body } = await submit(
    { shop_name: '"><b>Bloom', email: "dao@", country: "LA" },
    "?lang=th",
  )
  expect(status).toBe(400)
  expect(body).toContain('id="email-error" class="error">กรอกอีเมลให้ถูกต้อง')
  expect(body).toContain('value="&quot;&gt;&lt;b&gt;Bloom"')
  expect(selected(body)).toContain("LA")
  expect(body).not.toContain(PASSWORD)
  expect(await db.shop.count()).toBe(shops)
})

test("an email that has an account leaves that account and the link alone", async () => {
  const { email } = await openShop()
  const refused = await submit({ email, password: "another-password" })
  expect(refused.status).toBe(409)
  expect(refused.body).toContain("This email already has an account")
  await signIn(email)
  expect((await submit({ email: "free@example.com" })).status).toBe(303)
})

test("a link sent by several people at once makes one shop", async () => {
  const shops = await db.shop.count()
  const answers = await Promise.all(
    [1, 2, 3].map((n) => submit({ email: `racer${n}@example.com` })),
  )
  expect(answers.map((answer) => answer.status).sort()).toEqual([303, 404, 404])
  expect(await db.shop.count()).toBe(shops + 1)
})

test("an expired link opens nothing", async () => {
  await db.setupLink.updateMany({ data: { expires_at: new Date(0) } })
  expect((await submit({ email: "late@example.com" })).status).toBe(404)
})

test("a real shop has nothing of the demo", async () => {
  for (const place of ["/demo/inbox", "/demo/storefront"]) {
    expect((await visitor.get(place)).status).toBe(404)
  }
  expect((await visitor.post("/demo/storefront/checkouts")).status).toBe(404)
  const account = { email: "owner@demo.test", password: "demo-password" }
  expect((await visitor.post("/auth/sign-in", account)).status).toBe(401)
  expect(
    await db.$queryRaw`SELECT 1 FROM pg_namespace WHERE nspname = 'demo'`,
  ).toEqual([])
})
