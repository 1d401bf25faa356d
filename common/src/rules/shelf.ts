import type { StockCounters } from "./stock"

export type ShelfCounters = StockCounters & { to_ship: number }

/** What a count should find: paid units stay on the shelf until they ship. */
export function onShelf(product: ShelfCounters): number {
  return product.stock_on_hand + product.to_ship
}
