import jwt from "jsonwebtoken"
import { expect, test } from "vitest"
import { db } from "../src/lib/database/connection"
import { client, ok } from "./support/client"
import { serve } from "./support/server"
import { openShop, PASSWORD, signIn } from "./support/shop"

serve()
const attempt = (email, password) =>
  client().post("/auth/sign-in", { email, password })
const statusOf = async (member) => (await member.get("/me")).status

test("sign-in ignores the email's case, and does not say which part was wrong", async () => {
  const shop = await openShop()
  const { body } = await attempt(` ${shop.email.toUpperCase()} `, PASSWORD)
  expect(body.member).toMatchObject({ shop_id: shop.id, role: "owner" })
  const wrong = await attempt(shop.email, "wrong")
  expect(wrong.status).toBe(401)
  expect((await attempt("nobody@example.com", PASSWORD)).body).toEqual(
    wrong.body,
  )
})

test("ten failures lock that account from that address, and no other", async () => {
  const [shop, other] = [await openShop(), await openShop()]
  for (let i = 0; i < 10; i++)
    expect((await attempt(shop.email, "wrong")).status).toBe(401)
  expect((await attempt(shop.email, PASSWORD)).status).toBe(429)
  expect((await attempt(other.email, PASSWORD)).status).toBe(200)
})

test("a new password from the owner lifts the lock, and is guarded in its turn", async () => {
  const shop = await openShop()
  const { id, email } = (await shop.hire()).member
  const lockOut = async (password) => {
    for (let i = 0; i < 10; i++) await attempt(email, "wrong")
    expect((await attempt(email, password)).status).toBe(429)
  }
  await lockOut(PASSWORD)
  const password = "a-fresh-one"
  await ok(shop.owner.post(`/members/${id}/password`, { password }))
  expect((await attempt(email, password)).status).toBe(200)
  await lockOut(password)
})

test("only a removal is told as one, to an old token or the right password", async () => {
  const shop = await openShop()
  const staff = await shop.hire()
  const { id, email } = staff.member
  const told = async (call) => (await call).body.removed_members
  await ok(staff.post("/auth/sign-out"))
  expect(await told(staff.get("/me"))).toBeUndefined()
  await ok(shop.owner.delete(`/members/${id}`))
  expect(await told(staff.get("/me"))).toEqual([id])
  expect(await told(attempt(email, PASSWORD))).toEqual([id])
  expect(await told(attempt(email, "wrong"))).toBeUndefined()
})

test("a session ends on sign-out and on expiry, and cannot be made up", async () => {
  const shop = await openShop()
  const second = await signIn(shop.email)
  const { jti } = jwt.decode(second.token)
  expect(await statusOf(client(jwt.sign({ jti }, "secret")))).toBe(401)
  await ok(shop.owner.post("/auth/sign-out"))
  expect([await statusOf(shop.owner), await statusOf(second)]).toEqual([
    401, 200,
  ])
  await db.session.updateMany({
    where: { member_id: second.member.id },
    data: { expires_at: new Date(0) },
  })
  expect(await statusOf(second)).toBe(401)
})

test("a changed password ends that person's sessions at once", async () => {
  const shop = await openShop()
  const staff = await shop.hire()
  const change = (current_password) =>
    staff.post("/auth/password", {
      current_password,
      new_password: "another-one",
    })
  expect((await change("wrong")).body.fields).toHaveProperty("current_password")
  const renewed = client((await ok(change(PASSWORD))).token)
  expect([await statusOf(staff), await statusOf(renewed)]).toEqual([401, 200])

  await ok(
    shop.owner.post(`/members/${staff.member.id}/password`, {
      password: "a-third-one",
    }),
  )
  expect(await statusOf(renewed)).toBe(401)
  expect((await attempt(staff.member.email, "a-third-one")).status).toBe(200)
})

test("a removed member is signed out, has no shop, and can be hired again", async () => {
  const shop = await openShop()
  const staff = await shop.hire()
  const { id, email } = staff.member
  await ok(shop.owner.delete(`/members/${id}`))
  expect(await statusOf(staff)).toBe(401)
  const { status, body } = await attempt(email, PASSWORD)
  expect([status, body.message]).toEqual([
    403,
    "No shop linked to this account",
  ])
  expect(
    (await shop.owner.post("/members", { email, password: PASSWORD })).status,
  ).toBe(201)
  expect(
    (await shop.owner.delete(`/members/${shop.owner.member.id}`)).status,
  ).toBe(409)
})

test("hiring another shop's owner does not take over their account", async () => {
  const [shop, other] = [await openShop(), await openShop()]
  expect(
    (
      await shop.owner.post("/members", {
        email: other.email,
        password: "taken-over",
      })
    ).status,
  ).toBe(409)
  expect((await attempt(other.email, PASSWORD)).status).toBe(200)
})

test("a password that bcrypt would cut short is refused", async () => {
  const shop = await openShop()
  const hire = (password) =>
    shop.owner.post("/members", { email: "thai@example.com", password })
  expect((await hire("ก".repeat(25))).status).toBe(400)
  expect((await hire("ก".repeat(24))).status).toBe(201)
  expect((await attempt("thai@example.com", "ก".repeat(25))).status).toBe(401)
})
