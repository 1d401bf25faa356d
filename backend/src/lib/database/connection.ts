import { createSecretKey, type KeyObject } from "node:crypto"
import { PrismaPg } from "@prisma/adapter-pg"
import type pg from "pg"
import { type Prisma, PrismaClient } from "../../generated/prisma/client"
import { log } from "../log"
import { settings } from "../settings"
import { startEmbedded } from "./embedded"
import { migrate, type Opening } from "./migrate"
import { DROP_SCRATCH } from "./options"
import { SteadyPool } from "./pool"
import { PATIENCE_MS, postgresEngine, withCure } from "./postgres"

/** The database, or a transaction in it. Helpers take their caller's. */
export type Tx = Prisma.TransactionClient

// Set by `openDatabase`.
export let db: PrismaClient
export let pool: pg.Pool
export let sessionKey: KeyObject

/** Opens and migrates the database. Returns the function that closes it. */
export async function openDatabase(
  opening: Opening = {},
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
    if (!settings.databaseUrl) await pool.query(DROP_SCRATCH)
    sessionKey = createSecretKey(
      await migrate(pool, settings.mode, opening),
      "utf8",
    )
  } catch (error) {
    await close()
    throw settings.databaseUrl ? withCure(error) : error
  }
  return close
}
