import { setTimeout } from "node:timers/promises"
import { rehearse } from "../../chat/rehearsal"
import { db } from "../../lib/database/connection"
import { log } from "../../lib/log"
import type { Stop } from "../../lib/schedule"
import { prepareCatalogue } from "./catalogue-index.service"

const WARMED_SHOPS = 10
/** A start waits no longer for the catalogues. They are finished while it serves. */
const LONGEST_WAIT_MS = 500

async function prepareCatalogues(): Promise<void> {
  const shops = await db.shop.findMany({
    orderBy: { catalogue_version: "desc" },
    take: WARMED_SHOPS,
    select: { id: true },
  })
  for (const { id } of shops) await prepareCatalogue(id)
}

/** Does at the start what the first chat would otherwise wait for. */
export async function warmReader(): Promise<Stop> {
  const preparing = prepareCatalogues().catch((err: unknown) =>
    log.warn({ err }, "catalogues were not indexed ahead"),
  )
  await rehearse()
  await Promise.race([
    preparing,
    setTimeout(LONGEST_WAIT_MS, 0, { ref: false }),
  ])
  return () => preparing
}
