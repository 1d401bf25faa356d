import { rmSync } from "node:fs"
import { join } from "node:path"
import pg from "pg"
import { onTestFinished } from "vitest"
import { command, startProgram } from "../../../scripts/program"
import { startEmbedded } from "../../src/lib/database/embedded"
import { client, ok } from "./client"
import { blankEnvironment } from "./server"
import { ADDRESS } from "./shop"

/** The demo, backed up by the first release. It must open in every later one. */
export const FIRST_FORMAT = join(
  import.meta.dirname,
  "../fixtures/format-1.backup",
)

export const restore = (file, env) => command(["restore", file, "--demo"], env)

/** Settings for a database that lasts as long as the test. */
export async function scratch(mode = "demo") {
  const env = await blankEnvironment(mode)
  onTestFinished(() => rmSync(env.DATA_DIR, { recursive: true, force: true }))
  return env
}

/** The built program in a process of its own, killed when the test ends. */
export async function runServer(env, mode = "demo") {
  const server = await startProgram(mode, env)
  onTestFinished(() => server.stop("SIGKILL"))
  return server
}

/** The demo's owner, and a valid order for a product of their own. */
export async function demoOwner(server, stock_on_hand = 1_000_000) {
  const credentials = { email: "owner@demo.test", password: "demo-password" }
  const { token } = await ok(
    client(undefined, server.origin).post("/auth/sign-in", credentials),
  )
  const owner = client(token, server.origin)
  const first = async (path) => (await ok(owner.get(path))).items[0].id
  const product = await ok(
    owner.post("/products", { name: "Load", price_minor: 100, stock_on_hand }),
  )
  const request = {
    source: "line",
    customer: { name: "Private Person", phone: "0877777777" },
    address: ADDRESS,
    lines: [{ product_id: product.id, qty: 1 }],
    delivery_method_id: await first("/delivery-methods"),
    payment_method_id: await first("/payment-methods"),
  }
  return { owner, product, request }
}

/** Looks into a database that no embedded server has open. */
export async function inspect(env, look) {
  const engine = env.DATABASE_URL
    ? {
        poolConfig: {
          connectionString: env.DATABASE_URL,
          onConnect: (client) => client.query("SET timezone = 'UTC'"),
        },
      }
    : await startEmbedded(`${env.DATA_DIR}/demo`)
  const pool = new pg.Pool(engine.poolConfig)
  try {
    return await look(pool)
  } finally {
    await pool.end()
    await engine.stop?.()
  }
}
