import { execFileSync } from "node:child_process"
import { readFileSync, rmSync } from "node:fs"
import { join } from "node:path"
import { brotliDecompressSync } from "node:zlib"
import pg from "pg"
import { onTestFinished } from "vitest"
import { restoreBackup } from "../../src/backup/restore"
import { configure } from "../../src/lib/settings"
import { startServer } from "../../src/server"
import { ok } from "./client"
import { startPaymentCompany } from "./payment-company"
import { blankEnvironment } from "./server"
import { signIn } from "./shop"

const fixture = (name) =>
  join(import.meta.dirname, "../fixtures/format-1", name)
const unpack = (name) => brotliDecompressSync(readFileSync(fixture(name)))

export const SHOP_BACKUP = fixture("shop.backup")

/** What the first release answered about its shop. */
export const recorded = JSON.parse(unpack("answers.json.br"))

/** Each puts the first release's shop into a blank environment. */
export const stored = {
  backup: () => restoreBackup(SHOP_BACKUP),
  folder({ DATA_DIR }) {
    rmSync(join(DATA_DIR, "shop"), { recursive: true, force: true })
    const input = unpack("data-folder.tar.br")
    execFileSync("tar", ["-xf", "-"], { cwd: DATA_DIR, input })
  },
  async postgres({ DATABASE_URL }) {
    const database = new pg.Client(DATABASE_URL)
    await database.connect()
    await database.query(unpack("postgres.sql.br").toString())
    await database.end()
  },
}

/** Settings, now in force, that lead to the first release's shop. */
export async function format1Environment(store = stored.backup) {
  const env = await blankEnvironment()
  onTestFinished(() => rmSync(env.DATA_DIR, { recursive: true, force: true }))
  const company = await startPaymentCompany()
  onTestFinished(company.stop)
  configure("shop", {
    ...env,
    PUBLIC_URL: "https://orders.example.com",
    PAYMENT_PROVIDER: company.path,
  })
  await store(env)
  return env
}

/** Serves that shop for one test. `order` takes a name in `recorded.cases`. */
export async function serveFormat1(store?) {
  const env = await format1Environment(store)
  const stop = await startServer()
  onTestFinished(stop)
  const owner = await signIn("owner@example.com")
  const { items } = recorded.answers["/orders?limit=100"]
  const order = (name) => {
    const { id } = items.find(({ number }) => number === recorded.cases[name])
    return ok(owner.get(`/orders/${id}`))
  }
  return { env, stop, owner, order }
}
