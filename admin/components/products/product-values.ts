// A product's fields in words, wherever a change to one is shown.
import type { ImportValues } from "@chat-orders/common/schemas/product-import"
import { displayCount } from "@/lib/counts"
import { t } from "@/lib/i18n"

export const FIELD_LABELS = {
  name: "products.name",
  variant: "products.variant",
  sku: "products.sku",
  price_minor: "products.field_price",
  stock: "products.onShelf",
  active: "products.field_active",
  aliases: "products.aliases",
  image_url: "products.picture",
} as const

export function inWords(
  values: Omit<ImportValues, "stock"> & Partial<ImportValues>,
  money: (minor: number) => string,
): Record<keyof ImportValues, string> {
  return {
    name: values.name,
    variant: values.variant ?? "",
    sku: values.sku,
    price_minor: money(values.price_minor),
    stock: displayCount(values.stock ?? 0),
    active: t(values.active ? "products.active" : "settings.inactive"),
    aliases: values.aliases.join(", "),
    image_url: values.image_url?.split("/").at(-1)?.slice(-30) ?? "",
  }
}
