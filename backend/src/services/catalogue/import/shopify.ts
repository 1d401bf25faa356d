import { codeOf, folded, isBlank, textOf } from "./cells"
import type { shopifyTitles } from "./column-titles"
import { importKey } from "./import-key"
import {
  flagOf,
  type Reading,
  skuOf,
  statusWarnings,
  variantOf,
} from "./listing"
import { NO_COUNT, type NumberReader } from "./numbers"
import { skipReasons } from "./reasons"
import type { Entry } from "./table"

type ShopifyEntry = Entry<keyof typeof shopifyTitles>
type Cells = ShopifyEntry["cells"]

/** What Shopify writes once for a product, on the row with its title. */
type Shared = { name: string; active: boolean | undefined; picture: string }

/** Shopify makes a missing handle from the title. */
function handleOf(cells: Cells): string {
  return folded(codeOf(cells.handle) || textOf(cells.name))
}

function isActive(cells: Cells): boolean | undefined {
  const [published, status] = [flagOf(cells.published), flagOf(cells.status)]
  return published === false ? false : (status ?? published)
}

function sharedByHandle(entries: ShopifyEntry[]): Map<string, Shared> {
  const products = new Map<string, Shared>()
  for (const { cells } of entries) {
    const handle = handleOf(cells)
    const known = products.get(handle)
    products.set(handle, {
      name: known?.name || textOf(cells.name),
      active: known?.active ?? isActive(cells),
      picture: known?.picture || textOf(cells.picture),
    })
  }
  return products
}

export function shopifyReader(
  entries: ShopifyEntry[],
  numbers: NumberReader,
): (entry: ShopifyEntry) => Reading {
  const products = sharedByHandle(entries)
  return ({ row, cells }) => {
    const options = [cells.option1, cells.option2, cells.option3]
    const sells = ![cells.price, cells.sku, ...options].every(isBlank)
    if (!sells && isBlank(cells.name) && !isBlank(cells.picture)) {
      return { row, reason: skipReasons.pictureOnly }
    }
    const handle = handleOf(cells)
    const product = products.get(handle)
    if (!handle || !product) return { row, reason: skipReasons.noName }
    const sku = skuOf(cells.sku)
    const written = variantOf(options)
    const variant = /^default title$/i.test(written ?? "") ? null : written
    const untracked = cells.tracker !== undefined && isBlank(cells.tracker)
    return {
      row,
      // With the option columns removed, only SKUs tell variants apart.
      import_key: importKey("shopify", handle, [
        variant === undefined ? sku : variant,
      ]),
      sku,
      name: product.name,
      variant,
      price: numbers.price(cells.price),
      picture: textOf(cells.variantPicture) || product.picture,
      active: product.active,
      stock: untracked ? NO_COUNT : numbers.stock(cells.stock),
      warnings: statusWarnings(cells.published, cells.status),
    }
  }
}
