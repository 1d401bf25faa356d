import type { Page } from "@chat-orders/common/schemas/envelope"
import type {
  NewProduct,
  Product,
  ProductPatch,
  StockAdjustment,
  StockCount,
  StockMovement,
} from "@chat-orders/common/schemas/product"
import type {
  ColumnChoices,
  ImportOptions,
  ImportReport,
} from "@chat-orders/common/schemas/product-import"
import { multipart } from "@/lib/files"
import type { PickedFile } from "@/lib/picked-file"
import { api, type PageRequest, readPage } from "./client"

/** What the owner has said about a file so far. */
export type ImportAnswers = Pick<
  ImportOptions,
  "rename" | "set_stock" | "skip_repeats" | "sheet"
> & { columns?: ColumnChoices }

export type FileImport = Pick<ImportOptions, "apply" | "opening_stock"> & {
  file: PickedFile
  answers: ImportAnswers
}

function once(key: string): { headers: Record<string, string> } {
  return { headers: { "Idempotency-Key": key } }
}

/** The owner's upkeep of products and stock. */
export const catalogueApi = {
  add: (product: NewProduct, key: string): Promise<Product> =>
    api.post("/products", product, once(key)),
  edit: (id: string, patch: ProductPatch): Promise<Product> =>
    api.patch(`/products/${id}`, patch),
  remove: (id: string): Promise<void> => api.delete(`/products/${id}`),
  adjust: (
    id: string,
    adjustment: StockAdjustment,
    key: string,
  ): Promise<Product> =>
    api.post(`/products/${id}/stock-adjustments`, adjustment, once(key)),
  count: (id: string, count: StockCount, key: string): Promise<Product> =>
    api.post(`/products/${id}/stock-counts`, count, once(key)),
  ledger: (id: string, page: PageRequest): Promise<Page<StockMovement>> =>
    readPage(`/products/${encodeURIComponent(id)}/stock-movements`, {}, page),
  importFile: async ({
    file,
    answers,
    ...options
  }: FileImport): Promise<ImportReport> => {
    const fields = Object.entries({ ...answers, ...options }).map(
      ([name, value]) => [
        name,
        typeof value === "string" ? value : JSON.stringify(value),
      ],
    )
    return api.upload(
      "/product-imports",
      await multipart({ ...Object.fromEntries(fields), file }),
    )
  },
}
