// A shop's link to its one website.
import type {
  Dismissal,
  LinkRequest,
  PollAnswer,
} from "@chat-orders/common/schemas/website"
import { announce } from "../../../lib/changes"
import { db } from "../../../lib/database/connection"
import { prepared, select, sql } from "../../../lib/database/sql"
import { readShop } from "../../accounts/shop.service"
import { noticeCounts, stockToShow } from "./counts"
import {
  notLinked,
  otherCurrency,
  otherWebsite,
  stockUnmanaged,
} from "./refusals"
import { changeLink } from "./website-catalogue.service"
import { handOverOrders, ordersToResend } from "./website-order.service"

/** A site stays the same one when it moves to https or drops its "www". */
function addressOf(site: string): string {
  return site.toLowerCase().replace(/^(https?:\/\/)?(www\.)?|\/$/g, "")
}

/**
 * Notes the call, and returns the site's address. A staging copy has the key
 * and the ids of the real site, so it is refused by its address.
 */
export async function admitSite(shopId: string, site: string): Promise<string> {
  const address = addressOf(site)
  const [linked] = await prepared<{ address: string }>(
    db,
    sql`
      WITH noted AS (
        UPDATE websites SET last_called_at = now()
        WHERE shop_id = ${shopId}::uuid AND address = ${address}
          AND last_called_at < now() - interval '10 seconds'
      )
      SELECT address FROM websites WHERE shop_id = ${shopId}::uuid`,
  )
  if (!linked) throw notLinked()
  if (linked.address !== address) throw otherWebsite(linked.address)
  return address
}

export async function linkWebsite(
  shop_id: string,
  { site, currency, manages_stock }: LinkRequest,
): Promise<void> {
  const shop = await readShop(shop_id)
  if (currency !== shop.currency) throw otherCurrency(currency, shop.currency)
  if (!manages_stock) throw stockUnmanaged()
  await db.website.createMany({
    data: { shop_id, address: addressOf(site) },
    skipDuplicates: true,
  })
  await admitSite(shop_id, site)
  announce(shop_id, "settings")
}

/** The products stay, and are edited here again. */
export function unlinkWebsite(shop_id: string): Promise<void> {
  return changeLink(shop_id, async ({ tx }) => {
    // Waits for the reports that are under way, and holds off later ones.
    await select(
      tx,
      sql`SELECT FROM websites WHERE shop_id = ${shop_id}::uuid FOR UPDATE`,
    )
    await handOverOrders(tx, shop_id)
    await tx.website.delete({ where: { shop_id } })
  })
}

export async function answerPoll(shopId: string): Promise<PollAnswer> {
  await noticeCounts(shopId)
  return {
    stock: await stockToShow(shopId),
    resend: await ordersToResend(shopId),
  }
}

export function dismiss(
  shop_id: string,
  { items, orders }: Dismissal,
): Promise<void> {
  return changeLink(shop_id, async ({ tx }) => {
    await tx.websiteItem.updateMany({
      where: { shop_id, id: { in: items }, problem: "count_differs" },
      data: { problem: null },
    })
    await tx.websiteOrder.updateMany({
      where: { shop_id, id: { in: orders } },
      data: { short_at: null },
    })
  })
}
