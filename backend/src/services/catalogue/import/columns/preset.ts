import type {
  ImportField,
  ImportSource,
} from "@chat-orders/common/schemas/product-import"

/** Columns that help to read the others. They are found, never chosen. */
export const supportingRoles = [
  // The platform's own name for a product with all its variants.
  "family",
  "family_sku",
  "variant_image",
  // WooCommerce's kind of row, and the row that a variation belongs to.
  "type",
  "parent",
  // Whether the platform counts this product's stock.
  "tracked",
  // Yes or no, where there is no count.
  "in_stock",
  "currency",
] as const

export type Role = ImportField | (typeof supportingRoles)[number]

/** What a title says of its column. Mapping weighs it against the others'. */
export type Meaning =
  | Role
  // The price before any reduction.
  | "list_price"
  // What is left, which beats a bare "stock" or "quantity".
  | "stock_left"
  // Units sold or received, beside which a quantity need not be what is left.
  | "stock_flow"
  | "cost"
  | "maybe_price"
  | "maybe_stock"
  | "order_number"
  // Known to be of no use.
  | "other"

/** A title as written, or a pattern for its `titleKey`. */
export type Title = string | RegExp

/** All that sets one kind of product file apart from another. */
export type Preset = {
  source: ImportSource
  /** The first title that fits decides, and is preferred to those after it. */
  titles: [Meaning, ...Title[]][]
  /** Columns known by their values, in whatever language they are titled. */
  values?: [Meaning, RegExp][]
  /** A header is this preset's if it has all the meanings of any one list. */
  signs: Meaning[][]
  /** Where a variant's row finds what it leaves blank. */
  inherits: "family" | "parent" | "above"
  /** Lines of instructions stand between the header and the first product. */
  instructions?: true
  /** One cell holds all of a variant's options, as "Black,M". */
  joinedOptions?: true
  /** The stock column bears the name of the shop's warehouse. */
  stockByWarehouse?: true
  /** Counts are written as 12.000. */
  countDecimals?: true
}
