export type StockCounters = { stock_on_hand: number; stock_reserved: number }
export type WantedLine = { product_id: string; qty: number }

export const movementKinds = [
  "open",
  "adjust",
  "reserve",
  "release",
  // Reserved units are paid for. They stay on the shelf, to ship.
  "sell",
  // That payment is undone, and they are reserved again.
  "unsell",
  // Sold units leave the shelf.
  "dispatch",
  // Sold units that never left go back on sale.
  "unpack",
  // Units that had left go back on sale.
  "return",
] as const
export type MovementKind = (typeof movementKinds)[number]

export function availableStock(product: StockCounters): number {
  return product.stock_on_hand - product.stock_reserved
}

/** The same product on two lines is one line, at its first place. */
export function mergeLines(lines: readonly WantedLine[]): WantedLine[] {
  const merged = new Map<string, number>()
  for (const { product_id, qty } of lines) {
    merged.set(product_id, (merged.get(product_id) ?? 0) + qty)
  }
  return [...merged].map(([product_id, qty]) => ({ product_id, qty }))
}

/**
 * The most that one line may ask for. `held` is what the order being edited
 * has reserved already, which it may keep even of a deactivated product.
 */
export function obtainable(
  product: StockCounters & { active: boolean },
  held = 0,
): number {
  return held + (product.active ? availableStock(product) : 0)
}
