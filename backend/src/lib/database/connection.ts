import { createSecretKey, type KeyObject } from "node:crypto"
import { PrismaPg } from "@prisma/adapter-pg"
import type pg from "pg"
import { type Prisma, PrismaClient } from "../../generated/prisma/client"
import { log } from "../log"
import { settings } from "../settings"
import { type Engine, startEmbedded } from "./embedded"
import { type Loader, migrate } from "./migrate"
import { SESSION_OPTIONS } from "./options"
import { SteadyPool } from "./pool"

/** The database, or a transaction in it. Helpers take their caller's. */
export type Tx = Prisma.TransactionClient

// Set by `openDatabase`.
export let db: PrismaClient
export let pool: pg.Pool
export let sessionKey: KeyObject

/** Long enough to wait out the largest import on a single connection. */
const PATIENCE_MS = 120_000

function postgresEngine(connectionString: string): Engine {
  return {
    poolConfig: {
      connectionString,
      options: SESSION_OPTIONS.join(" "),
      max: 12,
      keepAlive: true,
      connectionTimeoutMillis: PATIENCE_MS,
    },
    stop: async () => {},
  }
}

/** Opens and migrates the database. Returns the function that closes it. */
export async function openDatabase(
  load?: Loader,
): Promise<() => Promise<void>> {
  const engine = settings.databaseUrl
    ? postgresEngine(settings.databaseUrl)
    : await startEmbedded(settings.dataDir)
  pool = new SteadyPool(engine.poolConfig)
  pool.on("error", (err) => log.warn({ err }, "database connection lost"))
  db = new PrismaClient({
    adapter: new PrismaPg(pool),
    transactionOptions: { maxWait: PATIENCE_MS, timeout: PATIENCE_MS },
  })
  const close = async (): Promise<void> => {
    await db.$disconnect()
    await pool.end()
    await engine.stop()
  }
  try {
    sessionKey = createSecretKey(
      await migrate(pool, settings.mode, load),
      "utf8",
    )
  } catch (error) {
    await close()
    throw error
  }
  return close
}
