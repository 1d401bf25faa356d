import { cpSync, readdirSync, statSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { expect, test } from "vitest"
import { command } from "../../scripts/program"
import { openDatabase } from "../src/lib/database/connection"
import { configure } from "../src/lib/settings"
import { client, ok } from "./support/client"
import { demoOwner, inspect, runServer, scratch } from "./support/program"

const refusal = (words) => ({ code: 1, output: expect.stringContaining(words) })

test.each([
  ["PORT", "http"],
  ["HOST", "two words"],
  ["DATABASE_URL", "mysql://localhost/shop"],
  ["PUBLIC_URL", "orders.example.com"],
  ["PUBLIC_URL", "https://example.com/orders"],
  ["TRUST_PROXY", "everyone"],
  ["SMTP_URL", "smtp://127.0.0.1"],
  ["MAIL_FROM", "The Shop"],
])("%s=%s stops the start, by name", (name, value) => {
  expect(() => configure("shop", { [name]: value })).toThrow(
    new RegExp(`^${name} `),
  )
})

test("settings are read from .env, and --help names every command", async () => {
  const { DATA_DIR } = await scratch()
  writeFileSync(join(DATA_DIR, ".env"), "PORT=http\n")
  expect(await command(["start"], { DATA_DIR })).toEqual(
    refusal("PORT must be"),
  )
  expect((await command(["--help"], {})).output).toMatch(
    /start.*demo.*backup.*restore.*add-shop.*reset-password/s,
  )
})

test("commands reach a running server, which a second server cannot join", async () => {
  const env = await scratch()
  const server = await runServer(env)
  const { owner } = await demoOwner(server)
  const anyone = client(undefined, server.origin)

  expect(await command(["demo"], env)).toEqual(
    refusal("Another chat-orders process"),
  )
  expect(statSync(join(env.DATA_DIR, "demo/control.sock")).mode & 0o077).toBe(0)

  const link = (await command(["add-shop", "--demo"], env)).output.match(
    /\/setup\/\S+/,
  )[0]
  expect((await anyone.get(link)).status).toBe(200)

  const reset = await command(
    ["reset-password", "Owner@demo.test", "--demo"],
    env,
  )
  const password = reset.output.trim().split(" ").at(-1)
  expect((await owner.get("/me")).status).toBe(401)
  await ok(anyone.post("/auth/sign-in", { email: "owner@demo.test", password }))
  expect(
    await command(["reset-password", "x@demo.test", "--demo"], env),
  ).toEqual(refusal("x@demo.test"))

  expect((await command(["backup", "live.backup", "--demo"], env)).code).toBe(0)
  expect(statSync(join(env.DATA_DIR, "live.backup")).mode & 0o077).toBe(0)
  expect(await command(["backup", "live.backup", "--demo"], env)).toEqual(
    refusal("already exists"),
  )
  expect(await command(["backup", "no/folder", "--demo"], env)).toEqual(
    refusal("Cannot write"),
  )
})

test("the demo's data is not served as a shop, nor a newer version's at all", async () => {
  const env = await scratch()
  configure("demo", env)
  const close = await openDatabase()
  await close()
  cpSync(join(env.DATA_DIR, "demo"), join(env.DATA_DIR, "shop"), {
    recursive: true,
  })
  expect(await command(["start"], env)).toEqual(refusal("holds the demo"))

  await inspect(env, (pool) =>
    pool.query("INSERT INTO schema_versions (version) VALUES (999)"),
  )
  expect(await command(["demo"], env)).toEqual(refusal("newer chat-orders"))
  expect(
    await inspect(
      env,
      async (pool) => (await pool.query("SELECT FROM shops")).rowCount,
    ),
  ).toBe(0)
})

test("in the wrong folder a command makes nothing, and says where it looked", async () => {
  const { DATA_DIR } = await scratch()
  for (const words of [
    ["add-shop"],
    ["backup", "new.backup"],
    ["reset-password", "a@example.com"],
  ]) {
    expect(await command(words, { DATA_DIR })).toEqual(
      refusal(`no data in ${join(DATA_DIR, "shop")}.`),
    )
  }
  expect(await command(["restore", "none.backup"], { DATA_DIR })).toEqual(
    refusal(join(DATA_DIR, "none.backup")),
  )
  expect(readdirSync(DATA_DIR)).toEqual(["demo"])
})
