// A product or variation of the website, read by the rules of our own products.
import { limits } from "@chat-orders/common/rules/limits"
import { type Currency, parseAmount } from "@chat-orders/common/rules/money"
import { pictureUrlField, UNSTORABLE } from "@chat-orders/common/schemas/fields"
import type { SentItem } from "@chat-orders/common/schemas/website"
import type { WebsiteItem } from "../../../generated/prisma/client"
import { textOf } from "../../catalogue/import/cells"
import { importKey } from "../../catalogue/import/import-key"

export type Item = WebsiteItem
export type LinkedItem = Item & { product_id: string }

type Details = Omit<
  Item,
  "shop_id" | "state" | "problem" | "candidates" | "product_id" | "counted_at"
>

/** These only lead to other products. */
const UNSELLABLE = ["variable", "variable-subscription", "grouped", "external"]

export function isSellable({ type }: SentItem): boolean {
  return !UNSELLABLE.includes(type)
}

export function isLinkedItem(item: Item): item is LinkedItem {
  return item.state === "linked"
}

/** The key that the importer gives this item's row of a WooCommerce export. */
export function importKeyOf({ id, sku }: Pick<Item, "id" | "sku">): string {
  return importKey("woocommerce", id, [sku])
}

function tidy(text: string): string {
  const cut = textOf(text).slice(0, limits.productTextLength)
  return cut.split(UNSTORABLE).join("").trim()
}

function countOf({ stock, in_stock }: SentItem): number | null {
  if (stock === null) return in_stock ? null : 0
  return Math.min(Math.max(Math.floor(stock), 0), limits.stock)
}

export function detailsOf(sent: SentItem, currency: Currency): Details {
  const price = parseAmount(sent.price, currency, ".")
  const options = sent.attributes.map(tidy).filter(Boolean)
  return {
    id: sent.id,
    sku: tidy(sent.sku),
    name: tidy(sent.name),
    variant: tidy(options.join(" / ")) || null,
    price_minor: "minor" in price ? price.minor : null,
    image_url: pictureUrlField.safeParse(sent.image_url).data ?? null,
    stock: countOf(sent),
    published: sent.published,
  }
}
