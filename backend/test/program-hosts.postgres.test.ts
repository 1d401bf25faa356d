// PostgreSQL as hosts provide it: encrypted, with a password and few rights.
import { chownSync, statSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { afterAll, beforeAll, expect, test } from "vitest"
import { freePort } from "../../scripts/free-port"
import { startCluster } from "../../scripts/throwaway-postgres"
import { operate } from "../src/cli/operate"
import { db, openDatabase } from "../src/lib/database/connection"
import { OperatorError } from "../src/lib/operator-error"
import { configure } from "../src/lib/settings"
import { makeCertificate } from "./support/certificate"
import { inspect } from "./support/program"

const certificate = makeCertificate()
let cluster

const asOwner = (text, database = "postgres") =>
  inspect({ DATABASE_URL: new URL(database, cluster.url).href }, (pool) =>
    pool.query(text),
  )

beforeAll(async () => {
  cluster = await startCluster([
    "fsync=off",
    "timezone=Asia/Bangkok",
    "datestyle=SQL",
  ])
  const data = (await asOwner("SHOW data_directory")).rows[0].data_directory
  for (const [name, content] of Object.entries({
    "server.crt": certificate.cert,
    "server.key": certificate.key,
    "pg_hba.conf":
      "host all postgres all trust\nhostssl all shop all scram-sha-256\n",
  })) {
    writeFileSync(join(data, name), content, { mode: 0o600 })
    chownSync(join(data, name), statSync(data).uid, statSync(data).gid)
  }
  for (const statement of [
    "ALTER SYSTEM SET ssl = on",
    "CREATE USER shop PASSWORD 's3cret'",
    "CREATE DATABASE owned OWNER shop",
    "CREATE DATABASE unused OWNER shop",
    "CREATE DATABASE lent",
    "CREATE DATABASE latin OWNER shop ENCODING LATIN1 LOCALE 'C' TEMPLATE template0",
  ]) {
    await asOwner(statement)
  }
  cluster.stop()
  cluster.start()
})
afterAll(() => cluster?.remove())

function point(changed = {}) {
  const { password, port, database, query } = {
    password: "s3cret",
    port: new URL(cluster.url).port,
    database: "owned",
    query: `sslmode=verify-full&sslrootcert=${certificate.path}`,
    ...changed,
  }
  const DATABASE_URL = `postgres://shop:${password}@localhost:${port}/${database}?${query}`
  configure("shop", { DATABASE_URL })
}

async function refusal(opening) {
  const error = await opening.catch((refused) => refused)
  expect(error).toBeInstanceOf(OperatorError)
  expect(error.message).not.toContain("s3cret")
  return error.message
}

test("moments are right, whatever the host's clock and date style", async () => {
  point()
  const close = await openDatabase()
  const expires_at = new Date("2027-01-06T20:00:00Z")
  const link = await db.setupLink.create({
    data: { token_hash: "a", expires_at },
  })
  await close()
  const { rows } = await asOwner(
    "SELECT iso(expires_at) FROM setup_links",
    "owned",
  )
  expect([link.expires_at, new Date(rows[0].iso)]).toEqual([
    expires_at,
    expires_at,
  ])
})

test.each([
  ["an unknown certificate", { query: "sslmode=verify-full" }, "sslrootcert="],
  ["a missing certificate file", { query: "sslrootcert=none.pem" }, "none.pem"],
  ["no encryption", { query: "" }, "sslmode=verify-full"],
  ["a wrong password", { password: "s3cret2" }, "Check the user and password"],
  ["a password with a bare #", { password: "s3cret#" }, "percent-encode"],
  ["an unknown database", { database: "none" }, "Create the database"],
  ["a closed port", { port: await freePort() }, "Check the host and port"],
  ["another encoding", { database: "latin" }, "ENCODING 'UTF8'"],
])("%s is refused with its cure", async (_fault, changed, cure) => {
  point(changed)
  expect(await refusal(openDatabase())).toContain(cure)
})

test("the cure for a missing permission works", async () => {
  point({ database: "lent" })
  const [grants] = (await refusal(openDatabase())).match(/GRANT.*/)
  await asOwner(
    grants.replace("<database>", "lent").replaceAll("<user>", "shop"),
    "lent",
  )
  await (
    await openDatabase()
  )()
})

test("a command makes no tables, and says where it looked", async () => {
  point({ database: "unused" })
  expect(await refusal(operate({ task: "addShop", argument: "" }))).toMatch(
    /no data in postgres:\/\/localhost:\d+\/unused\./,
  )
  const tables = "SELECT FROM pg_tables WHERE schemaname = 'public'"
  expect((await asOwner(tables, "unused")).rowCount).toBe(0)
})
